import type { PixelSize } from "./images";

function scaleSize({ width, height }: PixelSize, scale: number): PixelSize {
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}

/** Keeps the aspect ratio and never enlarges. */
export function limitLongEdge(size: PixelSize, longEdge: number): PixelSize {
  return scaleSize(
    size,
    Math.min(1, longEdge / Math.max(size.width, size.height)),
  );
}

/** The largest size with the aspect ratio of `size` that fits inside `bounds`. */
export function fitInside(size: PixelSize, bounds: PixelSize): PixelSize {
  return scaleSize(
    size,
    Math.min(bounds.width / size.width, bounds.height / size.height),
  );
}
