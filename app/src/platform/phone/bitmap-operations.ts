/**
 * nitro-image operations that behave alike on both platforms. Each result owns its
 * pixels and has no orientation flag, which iOS would drop in a crop or a pixel read.
 */
import { PHOTO_LONG_EDGE_PX } from "@solewright/domain";
import { Platform } from "react-native";
import {
  Images,
  type Image as Bitmap,
  type PixelFormat,
} from "react-native-nitro-image";
import {
  convertToGrayscale,
  limitLongEdge,
  type CropRectangle,
  type GrayscaleImage,
  type PixelLayout,
  type PixelSize,
} from "../../core/device";
import { IDENTITY_TRANSFORM, type ImageTransform } from "../exif-orientation";

const WHITE = { r: 1, g: 1, b: 1, a: 1 };

/** Runs `operation`, then frees `resource`: garbage collection is too late for megabytes of pixels. */
export async function disposeAfter<
  Resource extends { dispose(): void },
  Result,
>(
  resource: Resource,
  operation: (resource: Resource) => Promise<Result>,
): Promise<Result> {
  try {
    return await operation(resource);
  } finally {
    resource.dispose();
  }
}

/** iOS mirrors by setting a flag; the rotation redraws the pixels, even for 0 degrees. */
export async function transformBitmap(
  bitmap: Bitmap,
  { isMirrored, degrees }: ImageTransform,
): Promise<Bitmap> {
  if (!isMirrored) return bitmap.rotateAsync(degrees);
  return disposeAfter(await bitmap.mirrorHorizontallyAsync(), (mirrored) =>
    mirrored.rotateAsync(degrees),
  );
}

export function mirrorBitmap(bitmap: Bitmap): Promise<Bitmap> {
  return transformBitmap(bitmap, { isMirrored: true, degrees: 0 });
}

/**
 * Android answers a same-size resize or crop with the source's own pixels, so
 * disposing either image would destroy both. Such calls must copy instead.
 */
function hasSize(bitmap: Bitmap, { width, height }: PixelSize): boolean {
  return bitmap.width === width && bitmap.height === height;
}

export async function resizeBitmap(
  bitmap: Bitmap,
  size: PixelSize,
): Promise<Bitmap> {
  if (hasSize(bitmap, size)) return transformBitmap(bitmap, IDENTITY_TRANSFORM);

  // Android scales bilinearly, which skips pixels beyond a factor of 2 and keeps sensor noise.
  const halfWidth = Math.floor(bitmap.width / 2);
  const halfHeight = Math.floor(bitmap.height / 2);
  if (
    Platform.OS === "android" &&
    halfWidth > size.width &&
    halfHeight > size.height
  ) {
    const halved = await bitmap.resizeAsync(halfWidth, halfHeight);
    return disposeAfter(halved, () => resizeBitmap(halved, size));
  }
  return bitmap.resizeAsync(size.width, size.height);
}

export function cropBitmap(
  bitmap: Bitmap,
  { x, y, width, height }: CropRectangle,
): Promise<Bitmap> {
  return hasSize(bitmap, { width, height })
    ? transformBitmap(bitmap, IDENTITY_TRANSFORM)
    : bitmap.cropAsync(x, y, x + width, y + height);
}

/** Runs first on a full-resolution image, so that later steps copy far fewer pixels. */
export function shrinkToPhotoSize(bitmap: Bitmap): Promise<Bitmap> {
  return resizeBitmap(bitmap, limitLongEdge(bitmap, PHOTO_LONG_EDGE_PX));
}

export async function flattenOnWhite(bitmap: Bitmap): Promise<Bitmap> {
  const { width, height } = bitmap;
  // Without an alpha channel, Android allocates a 16-bit bitmap.
  const hasAlpha = true;
  return disposeAfter(
    await Images.createBlankImageAsync(width, height, hasAlpha, WHITE),
    (background) => background.renderIntoAsync(bitmap, 0, 0, width, height),
  );
}

export async function sampleGrayscale(
  bitmap: Bitmap,
  size: PixelSize,
): Promise<GrayscaleImage> {
  const { buffer, pixelFormat } = await disposeAfter(
    await resizeBitmap(bitmap, size),
    (sample) => sample.toRawPixelDataAsync(),
  );
  const layout = getPixelLayout(pixelFormat);
  return convertToGrayscale(new Uint8Array(buffer), size, layout);
}

/** A format's name spells its byte order, such as "BGRA". */
function getPixelLayout(pixelFormat: PixelFormat): PixelLayout {
  if (pixelFormat === "unknown") throw new Error("Unknown pixelFormat");
  return {
    red: pixelFormat.indexOf("R"),
    green: pixelFormat.indexOf("G"),
    blue: pixelFormat.indexOf("B"),
    bytesPerPixel: pixelFormat.length,
  };
}
