import type { GrayscaleImage } from "../../../core/device";

const GRID_SIZE = 16;
/** As a fraction of the luma range. A foot and its mirror image differ by 0.2 or more. */
const MAX_CELL_DIFFERENCE = 0.06;

/** The mean luma of each cell of a grid over the image, as hexadecimal pairs. */
export function computeFingerprint({
  pixels,
  width,
  height,
}: GrayscaleImage): string {
  const sums = new Uint32Array(GRID_SIZE ** 2);
  const counts = new Uint32Array(GRID_SIZE ** 2);
  for (let row = 0; row < height; row++) {
    const firstCell = Math.floor((row * GRID_SIZE) / height) * GRID_SIZE;
    for (let column = 0; column < width; column++) {
      const cell = firstCell + Math.floor((column * GRID_SIZE) / width);
      sums[cell] += pixels[row * width + column];
      counts[cell]++;
    }
  }
  return Array.from(sums, (sum, cell) =>
    Math.round(sum / Math.max(1, counts[cell])),
  )
    .map((luma) => luma.toString(16).padStart(2, "0"))
    .join("");
}

function parseCells(fingerprint: string): number[] {
  return (fingerprint.match(/../g) ?? []).map((pair) => parseInt(pair, 16));
}

/** Every cell must match: two heels on the same floor differ in only a few. */
export function isSamePicture(first: string, second: string): boolean {
  const firstCells = parseCells(first);
  const secondCells = parseCells(second);
  const tolerance =
    (Math.max(...firstCells) - Math.min(...firstCells)) * MAX_CELL_DIFFERENCE;
  return firstCells.every(
    (luma, cell) => Math.abs(luma - secondCells[cell]) <= tolerance,
  );
}
