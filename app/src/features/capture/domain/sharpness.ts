import type { GrayscaleImage } from "../../../core/device";

/** The constants below are calibrated for a sample of this size. */
export const SAMPLE_LONG_EDGE_PX = 256;

const TILE_PX = 32;
const COARSE_STEP_PX = 4;
/** The fine curvature that rounding and compression leave in a smooth area. */
const NOISE_LUMA = 4;
/** Keeps a tile without any edge from scoring on its noise. */
const MIN_CONTRAST_LUMA = 20;
/** Sharp photos score over 0.4; a blur of 0.6% of the long edge scores under 0.17. */
const MIN_SHARPNESS = 0.2;

/**
 * The peak curvature over one pixel, relative to that over `COARSE_STEP_PX`. It is
 * near 1 for a crisp edge and near 0 for a soft one, whatever the edge's contrast.
 * `stride` is the index distance between neighbors along the measured axis.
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

function hasSharpTile(image: GrayscaleImage, stride: number): boolean {
  for (let top = COARSE_STEP_PX; top < image.height; top += TILE_PX) {
    for (let left = COARSE_STEP_PX; left < image.width; left += TILE_PX) {
      if (measureTile(image, left, top, stride) >= MIN_SHARPNESS) return true;
    }
  }
  return false;
}

/**
 * One sharp tile is enough, so a plain floor or a soft background does not count
 * against a photo. Each axis is tested, because camera shake can blur only one.
 */
export function isBlurred(image: GrayscaleImage): boolean {
  return !hasSharpTile(image, 1) || !hasSharpTile(image, image.width);
}
