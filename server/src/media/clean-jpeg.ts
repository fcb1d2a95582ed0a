import { PHOTO_LONG_EDGE_PX } from "@solewright/domain";
import exifr from "exifr";
import type { Metadata } from "sharp";
import type { FileSummary } from "./file-summary";

const JPEG_END_MARKER = Buffer.from([0xff, 0xd9]);
const EXIF_HEADER = "Exif\0\0";
const IPTC_HEADER = "Photoshop 3.0\0";
/** Apple's encoder adds this to every JPEG: an empty IPTC resource, then its MD5 digest. */
const EMPTY_IPTC_BLOCK = Buffer.concat([
  Buffer.from(IPTC_HEADER),
  Buffer.from("8BIM\x04\x04\0\0\0\0\0\0"),
  Buffer.from("8BIM\x04\x25\0\0\0\0\0\x10"),
  Buffer.from("d41d8cd98f00b204e9800998ecf8427e", "hex"),
]);

/** An EXIF block that cannot be parsed counts as holding a location. */
async function mayHoldLocation(exif: Buffer): Promise<boolean> {
  try {
    return (await exifr.gps(exif.subarray(EXIF_HEADER.length))) !== undefined;
  } catch {
    return true;
  }
}

/** sharp reports only the first IPTC block, so the header is searched for a second. */
function hasOnlyEmptyIptc({
  imageMetadata,
  leadingBytes,
}: FileSummary): boolean {
  return (
    imageMetadata?.iptc?.equals(EMPTY_IPTC_BLOCK) === true &&
    leadingBytes.indexOf(IPTC_HEADER) === leadingBytes.lastIndexOf(IPTC_HEADER)
  );
}

/** True for a JPEG as the app makes it, which is stored without being decoded. */
export async function isCleanJpeg(
  metadata: Metadata,
  summary: FileSummary,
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
    summary.trailingBytes.equals(JPEG_END_MARKER) &&
    !xmp &&
    (!iptc || hasOnlyEmptyIptc(summary)) &&
    !(exif && (await mayHoldLocation(exif)))
  );
}
