import type { GrayscaleImage } from "../../../core/device";

const BLACK_LUMA = 16;
const SHADOW_LUMA = 40;
const DIM_LUMA = 78;
const MIDTONE_LUMA = 110;
const CLIPPED_LUMA = 240;

/**
 * Judges by the highlights, which lit skin of any tone has. The mean would also
 * flag dark skin and dark floors.
 */
export function isUnderexposed({ pixels }: GrayscaleImage): boolean {
  const histogram = new Uint32Array(256);
  for (let index = 0; index < pixels.length; index++)
    histogram[pixels[index]]++;

  const getFractionBelow = (luma: number): number =>
    histogram.subarray(0, luma).reduce((sum, count) => sum + count) /
    pixels.length;

  const lacksHighlights =
    getFractionBelow(DIM_LUMA) > 0.99 || getFractionBelow(SHADOW_LUMA) > 0.95;
  const showsOnlyLightSource =
    getFractionBelow(BLACK_LUMA) > 0.5 &&
    getFractionBelow(MIDTONE_LUMA) > 0.9 &&
    getFractionBelow(CLIPPED_LUMA) < 0.99;
  return lacksHighlights || showsOnlyLightSource;
}
