import { PHOTO_JPEG_QUALITY, PHOTO_LONG_EDGE_PX } from "@solewright/domain";
import { Mutex } from "async-mutex";
import {
  limitLongEdge,
  type DecodedImage,
  type PixelSize,
} from "../../../core/device";
import { computeFingerprint } from "./fingerprint";
import type { PhotoSample } from "./photo-defects";
import { SAMPLE_LONG_EDGE_PX } from "./sharpness";

interface JpegInfo extends PixelSize {
  readonly bytes: number;
}

/** The destination of one photo, from the shutter or the pick until it is stored. */
export interface PhotoReservation {
  /** Where the JPEG is written, in the file store. */
  readonly path: string;
  /** Called once the file is written and the photo is to be kept. Resolves when that is stored. */
  readonly attach: (
    photo: JpegInfo & { readonly fingerprint: string },
  ) => Promise<unknown>;
  /** Always called last. Deletes the file unless it was attached. */
  readonly release: () => Promise<void>;
}

const storeMutex = new Mutex();

async function shrinkImage(image: DecodedImage): Promise<DecodedImage> {
  if (Math.max(image.width, image.height) <= PHOTO_LONG_EDGE_PX) return image;
  return image
    .resize(limitLongEdge(image, PHOTO_LONG_EDGE_PX))
    .finally(() => image.dispose());
}

/** Calls `operation` with `original` at its stored size, then frees the pixels. */
export async function processImage<Result>(
  original: DecodedImage,
  operation: (image: DecodedImage) => Promise<Result>,
): Promise<Result> {
  const image = await shrinkImage(original);
  return operation(image).finally(() => image.dispose());
}

export async function samplePhoto(image: DecodedImage): Promise<PhotoSample> {
  const sample = await image.readGrayscale(
    limitLongEdge(image, SAMPLE_LONG_EDGE_PX),
  );
  return { sample, fingerprint: computeFingerprint(sample) };
}

export async function writeJpeg(
  image: DecodedImage,
  path: string,
): Promise<JpegInfo> {
  const { width, height } = image;
  return {
    bytes: await image.saveJpeg(path, PHOTO_JPEG_QUALITY),
    width,
    height,
  };
}

/**
 * Resizes, writes and attaches the image of `loadImage`, then releases `reservation`.
 * Calls run in order, so a second rotation starts from the result of the first.
 */
export function storePhoto(
  loadImage: () => Promise<DecodedImage>,
  reservation: PhotoReservation,
): Promise<PhotoSample> {
  async function storeImage(image: DecodedImage): Promise<PhotoSample> {
    const jpeg = await writeJpeg(image, reservation.path);
    const photo = await samplePhoto(image);
    await reservation.attach({ ...jpeg, fingerprint: photo.fingerprint });
    return photo;
  }

  return storeMutex
    .runExclusive(async () => processImage(await loadImage(), storeImage))
    .finally(reservation.release);
}
