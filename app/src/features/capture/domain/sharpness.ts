import type { GrayscaleImage } from "../../../core/device";

/** The constants below are calibrated for a sample of this size. */
export const SAMPLE_LONG_EDGE_PX = 256;

const TILE_PX = 32;
const COARSE_STEP_PX = 4;
/** The fine curvature that rounding and compression leave in a smooth area. */
const NOISE_LUMA = 4;
/** Keeps a tile without any edge from scoring on its noise. */
const MIN_CONTRAST_LUMA = 20;
/** Usable photos score over 0.25; a blur of 0.6% of the long edge scores under 0.17. */
const MIN_SHARPNESS = 0.2;

const DIRECTIONS = [
  { x: 1, y: 0 },
  { x: 0, y: 1 },
  { x: 1, y: 1 },
  { x: -1, y: 1 },
];
type Direction = (typeof DIRECTIONS)[number];

/**
 * The peak curvature over one pixel, relative to that over `COARSE_STEP_PX`. It is
 * near 1 for a crisp edge and near 0 for a soft one, whatever the edge's contrast.
 * `stride` is the index distance between neighbors in the measured direction.
 */
function measureTile(
  { pixels, width, height }: GrayscaleImage,
  left: number,
  top: number,
  stride: number,
): number {
  const right = Math.min(left + TILE_PX, width - COARSE_STEP_PX);
  const bottom = Math.min(top + TILE_PX, height - COARSE_STEP_PX);
  const coarseStride = stride * COARSE_STEP_PX;
  let finePeak = 0;
  let coarsePeak = MIN_CONTRAST_LUMA;

  for (let row = top; row < bottom; row++) {
    for (let column = left; column < right; column++) {
      const index = row * width + column;
      const center = 2 * pixels[index];
      const fine = Math.abs(
        center - pixels[index - stride] - pixels[index + stride],
      );
      const coarse = Math.abs(
        center - pixels[index - coarseStride] - pixels[index + coarseStride],
      );
      if (fine > finePeak) finePeak = fine;
      if (coarse > coarsePeak) coarsePeak = coarse;
    }
  }
  return (finePeak - NOISE_LUMA) / coarsePeak;
}

function hasSharpTile(image: GrayscaleImage, { x, y }: Direction): boolean {
  const stride = y * image.width + x;
  // A diagonal step is longer, so the same blur scores higher.
  const threshold = MIN_SHARPNESS * Math.hypot(x, y);
  for (let top = COARSE_STEP_PX; top < image.height; top += TILE_PX) {
    for (let left = COARSE_STEP_PX; left < image.width; left += TILE_PX) {
      if (measureTile(image, left, top, stride) >= threshold) return true;
    }
  }
  return false;
}

/**
 * One sharp tile is enough, so a plain floor or a soft background does not count
 * against a photo. Each direction is tested, because camera shake blurs only one.
 */
export function isBlurred(image: GrayscaleImage): boolean {
  return !DIRECTIONS.every((direction) => hasSharpTile(image, direction));
}
