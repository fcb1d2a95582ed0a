export interface PixelSize {
  readonly width: number;
  readonly height: number;
}

/** Row-major luma values, one byte per pixel. */
export interface GrayscaleImage extends PixelSize {
  readonly pixels: Uint8Array;
}

export type ImageFormat =
  "jpeg" | "png" | "webp" | "gif" | "avif" | "heic" | "bmp" | "tiff";

/**
 * Upright, opaque pixels in memory: EXIF orientation is applied and transparency
 * is flattened on white. Each operation returns a new image, and the caller
 * disposes every image that it receives.
 */
export interface DecodedImage extends PixelSize {
  resize(size: PixelSize): Promise<DecodedImage>;
  rotateClockwise(): Promise<DecodedImage>;
  flipHorizontally(): Promise<DecodedImage>;
  /** Samples the whole image at `size`. */
  readGrayscale(size: PixelSize): Promise<GrayscaleImage>;
  /**
   * Writes a JPEG without location data to the file store and resolves to its
   * byte count. `quality` runs from 0 to 1.
   */
  saveJpeg(path: string, quality: number): Promise<number>;
  dispose(): void;
}

export interface ImageLoader {
  /** Decodes a JPEG from the file store. */
  loadImage(path: string): Promise<DecodedImage>;
}
