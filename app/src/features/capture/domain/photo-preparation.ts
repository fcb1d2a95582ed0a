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

export interface SavedPhoto extends PixelSize {
  readonly bytes: number;
  readonly fingerprint: string;
}

/** The destination of one photo, from the shutter or the pick until it is stored. */
export interface PhotoReservation {
  /** Where the JPEG is written, in the file store. */
  readonly path: string;
  /** Called once the file is written and the photo is to be kept. Resolves when that is stored. */
  readonly attach: (photo: SavedPhoto) => Promise<unknown>;
  /** Always called last. Deletes the file unless it was attached. */
  readonly release: () => Promise<void>;
}

export interface PreparedPhoto extends PhotoSample {
  /** Writes the JPEG and frees the pixels. Call it exactly once. */
  readonly save: (path: string) => Promise<SavedPhoto>;
}

const storeMutex = new Mutex();

async function shrinkImage(image: DecodedImage): Promise<DecodedImage> {
  if (Math.max(image.width, image.height) <= PHOTO_LONG_EDGE_PX) return image;
  return image
    .resize(limitLongEdge(image, PHOTO_LONG_EDGE_PX))
    .finally(() => image.dispose());
}

/** Takes ownership of `original`. Encoding is left to `save`, so that the camera can move on first. */
export async function preparePhoto(
  original: DecodedImage,
): Promise<PreparedPhoto> {
  const image = await shrinkImage(original);
  const { width, height } = image;
  const sample = await image
    .readGrayscale(limitLongEdge(image, SAMPLE_LONG_EDGE_PX))
    .catch((error) => {
      image.dispose();
      throw error;
    });
  const fingerprint = computeFingerprint(sample);

  return {
    sample,
    fingerprint,
    async save(path) {
      const bytes = await image
        .saveJpeg(path, PHOTO_JPEG_QUALITY)
        .finally(() => image.dispose());
      return { bytes, width, height, fingerprint };
    },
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
  return storeMutex
    .runExclusive(async () => {
      const photo = await preparePhoto(await loadImage());
      await reservation.attach(await photo.save(reservation.path));
      return photo;
    })
    .finally(reservation.release);
}
