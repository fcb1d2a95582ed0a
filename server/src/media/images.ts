import {
  LIMITS,
  PHOTO_JPEG_QUALITY,
  PHOTO_LONG_EDGE_PX,
} from "@solewright/domain";
import exifr from "exifr";
import pLimit from "p-limit";
import sharp, {
  type Metadata,
  type OutputInfo,
  type SharpOptions,
} from "sharp";

const THUMBNAIL_LONG_EDGE_PX = 480;
const JPEG_END_MARKER = Buffer.from([0xff, 0xd9]);
const EXIF_HEADER = "Exif\0\0";

// The cache would keep deleted files open, and no image is decoded twice.
sharp.cache(false);
sharp.block({ operation: ["VipsForeignLoadSvg"] });

// Converting a large image takes tens of megabytes, and is rare because the app
// sends clean JPEGs. Together, these limits leave a worker thread for file access.
sharp.concurrency(1);
const limitConversions = pLimit(1);
const limitThumbnails = pLimit(2);

interface EncodedJpeg {
  readonly data: Buffer;
  readonly info: OutputInfo;
}

/** Reads the header only. */
export function readImageMetadata(path: string): Promise<Metadata> {
  return sharp(path, { failOn: "error", limitInputPixels: false }).metadata();
}

/** An EXIF block that cannot be parsed counts as holding a location. */
async function mayHoldLocation(exif: Buffer): Promise<boolean> {
  try {
    return (await exifr.gps(exif.subarray(EXIF_HEADER.length))) !== undefined;
  } catch {
    return true;
  }
}

/** True for a JPEG as the app makes it, which is stored without being decoded. */
export async function isCleanJpeg(
  metadata: Metadata,
  trailingBytes: Buffer,
): Promise<boolean> {
  const {
    format,
    space,
    width,
    height,
    orientation = 1,
    exif,
    xmp,
    iptc,
  } = metadata;
  return (
    format === "jpeg" &&
    space === "srgb" &&
    orientation === 1 &&
    Math.max(width, height) <= PHOTO_LONG_EDGE_PX &&
    trailingBytes.equals(JPEG_END_MARKER) &&
    !xmp &&
    !iptc &&
    !(exif && (await mayHoldLocation(exif)))
  );
}

/** The result is upright, sRGB, flattened on white, never enlarged and free of metadata. */
function encodeJpeg(
  path: string,
  longEdgePx: number,
  failOn: SharpOptions["failOn"],
): Promise<EncodedJpeg> {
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
    .toBuffer({ resolveWithObject: true });
}

/** Tolerates decoder warnings, which intact photos from some phones raise. */
export function encodePhoto(path: string): Promise<EncodedJpeg> {
  return limitConversions(() => encodeJpeg(path, PHOTO_LONG_EDGE_PX, "error"));
}

/** Tolerates damaged pixel data, as the viewers of the stored original do. */
export function encodeThumbnail(path: string): Promise<EncodedJpeg> {
  return limitThumbnails(() =>
    encodeJpeg(path, THUMBNAIL_LONG_EDGE_PX, "none"),
  );
}
