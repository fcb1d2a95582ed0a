import {
  hasPdfHeader,
  LIMITS,
  ServiceError,
  type Media,
} from "@solewright/domain";
import { imageDimensionsFromData } from "image-dimensions";

export type FileMetadata = Pick<Media, "mime" | "width" | "height" | "bytes">;

const JPEG_START_MARKER = 0xd8;
const JPEG_END_MARKER = 0xd9;

function hasMarker(bytes: Uint8Array, offset: number, marker: number): boolean {
  return bytes.at(offset) === 0xff && bytes.at(offset + 1) === marker;
}

function inspectJpeg(bytes: Uint8Array): FileMetadata {
  const size = imageDimensionsFromData(bytes);
  if (!size || !hasMarker(bytes, -2, JPEG_END_MARKER))
    throw new ServiceError("file_damaged");
  return {
    mime: "image/jpeg",
    width: size.width,
    height: size.height,
    bytes: bytes.length,
  };
}

/** Accepts JPEG and PDF, the formats that the app uploads. Only the real server converts others. */
export function inspectFile(bytes: Uint8Array): FileMetadata {
  if (bytes.length === 0) throw new ServiceError("file_empty");
  if (bytes.length > LIMITS.fileBytes) throw new ServiceError("file_too_large");
  if (hasMarker(bytes, 0, JPEG_START_MARKER)) return inspectJpeg(bytes);
  if (!hasPdfHeader(bytes)) throw new ServiceError("file_unsupported");
  return {
    mime: "application/pdf",
    width: null,
    height: null,
    bytes: bytes.length,
  };
}
