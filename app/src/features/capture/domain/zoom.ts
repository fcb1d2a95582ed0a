import { fitInside, type PixelSize } from "../../../core/device";

export const MAX_SCALE = 8;

export interface Vector {
  readonly x: number;
  readonly y: number;
}

/** A scale of 1 shows the whole image. `x` and `y` move its center from the frame's center. */
export interface Zoom extends Vector {
  readonly scale: number;
}

export const NO_ZOOM: Zoom = { scale: 1, x: 0, y: 0 };

export function subtractVectors(left: Vector, right: Vector): Vector {
  return { x: left.x - right.x, y: left.y - right.y };
}

function clamp(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

/** Scales by `factor`, keeping still the point at `anchor` from the frame's center. */
export function scaleAround(zoom: Zoom, factor: number, anchor: Vector): Zoom {
  const scale = clamp(zoom.scale * factor, 1, MAX_SCALE);
  const ratio = scale / zoom.scale;
  return {
    scale,
    x: anchor.x + (zoom.x - anchor.x) * ratio,
    y: anchor.y + (zoom.y - anchor.y) * ratio,
  };
}

/** Stops a pan where the image's edge meets the frame's. */
export function limitPan(
  { scale, x, y }: Zoom,
  imageSize: PixelSize,
  frameSize: PixelSize,
): Zoom {
  const { width, height } = fitInside(imageSize, frameSize);
  const maxX = Math.max(0, (width * scale - frameSize.width) / 2);
  const maxY = Math.max(0, (height * scale - frameSize.height) / 2);
  return { scale, x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY) };
}
