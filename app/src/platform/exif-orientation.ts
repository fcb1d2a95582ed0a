import { createReader } from "exifreader/core";
import { avif, heic, jpeg, png, tiff, webp } from "exifreader/formats";
import { Orientation } from "exifreader/tags/exif";

/** A horizontal mirror, if any, followed by a clockwise rotation. */
export interface ImageTransform {
  readonly isMirrored: boolean;
  readonly degrees: 0 | 90 | 180 | 270;
}

export const IDENTITY_TRANSFORM: ImageTransform = {
  isMirrored: false,
  degrees: 0,
};

const TRANSFORMS_BY_ORIENTATION: Partial<Record<number, ImageTransform>> = {
  2: { isMirrored: true, degrees: 0 },
  3: { isMirrored: false, degrees: 180 },
  4: { isMirrored: true, degrees: 180 },
  5: { isMirrored: true, degrees: 270 },
  6: { isMirrored: false, degrees: 90 },
  7: { isMirrored: true, degrees: 90 },
  8: { isMirrored: false, degrees: 270 },
};

const orientationReader = createReader({
  formats: [jpeg, heic, avif, png, webp, tiff],
  tags: [Orientation],
});

/** The transform that makes the stored pixels upright, from the first bytes of an image file. */
export async function readUprightTransform(
  header: Uint8Array,
): Promise<ImageTransform> {
  // The reader rejects formats that have no EXIF block, such as BMP and GIF.
  const metadata = await orientationReader.load(header).catch(() => null);
  const orientation = metadata?.exif?.Orientation?.value ?? 1;
  return TRANSFORMS_BY_ORIENTATION[orientation] ?? IDENTITY_TRANSFORM;
}
