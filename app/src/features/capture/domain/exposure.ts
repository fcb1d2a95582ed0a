import type { GrayscaleImage } from "../../../core/device";

const DIM_LUMA = 70;
const BLACK_LUMA = 16;
const MIDTONE_LUMA = 110;

/**
 * True when almost nothing is lit, or when a lamp or screen is the only bright part
 * of a black frame. The mean would also flag dark skin and dark floors.
 */
export function isUnderexposed({ pixels }: GrayscaleImage): boolean {
  const histogram = new Uint32Array(256);
  for (let index = 0; index < pixels.length; index++)
    histogram[pixels[index]]++;

  const getFractionBelow = (luma: number): number =>
    histogram.subarray(0, luma).reduce((sum, count) => sum + count) /
    pixels.length;

  return (
    getFractionBelow(DIM_LUMA) > 0.95 ||
    (getFractionBelow(BLACK_LUMA) > 0.5 && getFractionBelow(MIDTONE_LUMA) > 0.9)
  );
}
