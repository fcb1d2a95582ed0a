import type { GrayscaleImage, PixelSize } from "./images";

/** Byte offsets of the color channels within one pixel. */
export interface PixelLayout {
  readonly red: number;
  readonly green: number;
  readonly blue: number;
  readonly bytesPerPixel: number;
}

export const RGBA_LAYOUT: PixelLayout = {
  red: 0,
  green: 1,
  blue: 2,
  bytesPerPixel: 4,
};

/** Converts to Rec. 601 luma. Rows of `data` may be padded, as Core Graphics pads them. */
export function convertToGrayscale(
  data: ArrayLike<number>,
  { width, height }: PixelSize,
  { red, green, blue, bytesPerPixel }: PixelLayout,
): GrayscaleImage {
  const bytesPerRow = Math.floor(data.length / height);
  const pixels = new Uint8Array(width * height);
  for (let row = 0; row < height; row++) {
    for (let column = 0; column < width; column++) {
      const offset = row * bytesPerRow + column * bytesPerPixel;
      pixels[row * width + column] =
        (77 * data[offset + red] +
          150 * data[offset + green] +
          29 * data[offset + blue]) >>
        8;
    }
  }
  return { width, height, pixels };
}
