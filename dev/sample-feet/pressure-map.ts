import { drawRepeated, drawShape, drawStroke } from "./svg-primitives";

const CELL_SIZE = 5;
const COLUMN_COUNT = 28;
const ROW_COUNT = 66;
const MIN_PRESSURE = 0.12;
// prettier-ignore
const COLOR_SCALE = [
  "#2c3fa8", "#2568d4", "#1c9be0", "#1cc3c0", "#3fce78",
  "#9ad93f", "#f0df33", "#f9ad28", "#f2711f", "#d92b23",
];

type LoadArea = readonly [
  x: number,
  y: number,
  radiusX: number,
  radiusY: number,
  peak: number,
];

/** A left foot: heel, outer edge, ball, then the five toes. */
const LOAD_AREAS: readonly LoadArea[] = [
  [82, 272, 24, 32, 1],
  [60, 212, 15, 38, 0.36],
  [50, 160, 16, 30, 0.34],
  [48, 126, 17, 20, 0.42],
  [76, 112, 20, 23, 0.68],
  [106, 110, 16, 22, 0.76],
  [108, 50, 12, 17, 0.7],
  [82, 48, 7, 9, 0.42],
  [64, 57, 7, 8, 0.38],
  [48, 69, 6, 8, 0.33],
  [34, 86, 6, 7, 0.28],
];

function getPressure(x: number, y: number): number {
  return LOAD_AREAS.reduce(
    (sum, [centerX, centerY, radiusX, radiusY, peak]) => {
      const distance = Math.hypot(
        (x - centerX) / radiusX,
        (y - centerY) / radiusY,
      );
      return sum + peak * Math.exp(-(distance ** 2));
    },
    0,
  );
}

function drawFootprint(loadFactor: number): string {
  return drawRepeated(COLUMN_COUNT * ROW_COUNT, (index) => {
    const x = (index % COLUMN_COUNT) * CELL_SIZE;
    const y = Math.floor(index / COLUMN_COUNT) * CELL_SIZE;
    const pressure = Math.min(getPressure(x, y) * loadFactor, 0.99);
    if (pressure < MIN_PRESSURE) return "";
    const fraction = (pressure - MIN_PRESSURE) / (1 - MIN_PRESSURE);
    const color = COLOR_SCALE[Math.floor(fraction * COLOR_SCALE.length)];
    return drawShape(`M${x} ${y}h4.5v4.5H${x}Z`, color);
  });
}

/** A pressure mat's printout. It has no text, because fonts differ between machines. */
export function drawPressureMap(variant: number): string {
  const grid = drawRepeated(
    16,
    (index) => `M${index * 25} 0v400M0 ${index * 25}h300`,
  );
  const legend = COLOR_SCALE.map((color, index) =>
    drawShape(`M${50 + index * 20} 368h19.5v8h-19.5Z`, color),
  );
  return [
    drawShape("M0 0h300v400H0Z", "#f8fafc"),
    drawStroke(grid, "#d8e0e8", 0.5),
    drawStroke("M150 25V350M15 200H285", "#8797a8", 0.6),
    `<g transform="translate(0 15)">${drawFootprint(1 - variant * 0.06)}</g>`,
    `<g transform="translate(300 15) scale(-1 1)">${drawFootprint(0.84 + variant * 0.06)}</g>`,
    ...legend,
  ].join("");
}
