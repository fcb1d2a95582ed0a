import {
  LIMITS,
  PHOTO_JPEG_QUALITY,
  PHOTO_LONG_EDGE_PX,
} from "@solewright/domain";
import pLimit from "p-limit";
import sharp, { type Metadata, type SharpOptions } from "sharp";

const THUMBNAIL_LONG_EDGE_PX = 480;

/** sharp decodes neither HEIC nor BMP. The app converts them before it uploads. */
const LOADERS_BY_MIME = {
  "image/jpeg": "VipsForeignLoadJpeg",
  "image/png": "VipsForeignLoadPng",
  "image/webp": "VipsForeignLoadWebp",
  "image/avif": "VipsForeignLoadHeif",
  "image/tiff": "VipsForeignLoadTiff",
  "image/gif": "VipsForeignLoadNsgif",
};

// The cache would keep deleted files open, and no image is decoded twice.
sharp.cache(false);
sharp.block({ operation: ["VipsForeignLoad"] });
sharp.unblock({ operation: Object.values(LOADERS_BY_MIME) });

sharp.concurrency(1);

/** Leaves worker threads free for file access. */
const limitThumbnails = pLimit(2);

export function isDecodableMime(mime: string): boolean {
  return mime in LOADERS_BY_MIME;
}

/** Reads the header only. `source` is a path, or bytes that hold the whole header. */
export function readImageMetadata(source: string | Buffer): Promise<Metadata> {
  return sharp(source, { failOn: "error", limitInputPixels: false }).metadata();
}

/** The result is upright, sRGB, flattened on white, never enlarged and free of metadata. */
function encodeJpeg(
  path: string,
  longEdgePx: number,
  failOn: SharpOptions["failOn"],
): Promise<Buffer> {
  // Optimised coding would hold the whole image in memory.
  const jpegOptions = {
    quality: PHOTO_JPEG_QUALITY * 100,
    optimiseCoding: false,
  };
  return sharp(path, { failOn, limitInputPixels: LIMITS.imagePixels })
    .autoOrient()
    .resize(longEdgePx, longEdgePx, { fit: "inside", withoutEnlargement: true })
    .flatten({ background: "white" })
    .jpeg(jpegOptions)
    .toBuffer();
}

/**
 * Resolves to undefined for a damaged image. Tolerates decoder warnings, which
 * intact photos from some phones raise.
 */
export function convertPhoto(path: string): Promise<Buffer | undefined> {
  return encodeJpeg(path, PHOTO_LONG_EDGE_PX, "error").catch(() => undefined);
}

/** Tolerates damaged pixel data, as the viewers of the stored original do. */
export function encodeThumbnail(path: string): Promise<Buffer> {
  return limitThumbnails(() =>
    encodeJpeg(path, THUMBNAIL_LONG_EDGE_PX, "none"),
  );
}
