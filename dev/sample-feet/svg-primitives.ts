/** Scenes use the coordinates of the camera guides, so the feet line up with them. */
export const SCENE_WIDTH = 300;
const SCENE_HEIGHT = 400;

const BLUR_DEVIATIONS = { medium: 2, broad: 6.5 };

export function drawStroke(
  path: string,
  color: string,
  width: number,
  opacity = 1,
): string {
  return `<path d="${path}" fill="none" stroke="${color}" stroke-width="${width}" stroke-opacity="${opacity}"/>`;
}

export function drawShape(path: string, color: string, opacity = 1): string {
  return `<path d="${path}" fill="${color}" fill-opacity="${opacity}"/>`;
}

export function applyBlur(
  blur: keyof typeof BLUR_DEVIATIONS,
  ...elements: string[]
): string {
  return `<g filter="url(#${blur})">${elements.join("")}</g>`;
}

export function applyTransform(
  transform: string,
  ...elements: string[]
): string {
  return `<g transform="${transform}">${elements.join("")}</g>`;
}

/** `id` must be unique within the scene. */
export function applyClip(
  id: string,
  path: string,
  ...elements: string[]
): string {
  return `<clipPath id="${id}"><path d="${path}"/></clipPath><g clip-path="url(#${id})">${elements.join("")}</g>`;
}

export function drawRepeated(
  count: number,
  drawElement: (index: number) => string,
): string {
  return Array.from({ length: count }, (_, index) => drawElement(index)).join(
    "",
  );
}

/** A Park-Miller generator of values from 0 to 1, so that renders are reproducible. */
export function createRandom(seed: number): () => number {
  let state = 48_271 * (seed + 7919);
  return () => {
    state = (state * 48_271) % 2_147_483_647;
    return state / 2_147_483_647;
  };
}

export function createSvgDocument(content: string): string {
  const filters = Object.entries(BLUR_DEVIATIONS).map(
    ([id, deviation]) =>
      `<filter id="${id}" x="-15%" y="-30%" width="130%" height="160%" color-interpolation-filters="sRGB"><feGaussianBlur stdDeviation="${deviation}"/></filter>`,
  );
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${SCENE_WIDTH} ${SCENE_HEIGHT}" width="900" height="1200" stroke-linecap="round" stroke-linejoin="round">${filters.join("")}${content}</svg>`;
}
