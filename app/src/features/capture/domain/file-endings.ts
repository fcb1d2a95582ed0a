import type { ImageFormat, PickedFile } from "../../../core/device";

export const CHUNK_BYTES = 16 * 1024;

const JPEG_MARKER_PREFIX = 0xff;
const JPEG_START_OF_SCAN = 0xda;
const JPEG_SCAN_HEADER_BYTES = 5;

export function decodeLatin1(bytes: Uint8Array): string {
  return String.fromCharCode(...bytes);
}

export async function readTrailingText(file: PickedFile): Promise<string> {
  return decodeLatin1(
    await file.readBytes(
      Math.max(0, file.byteCount - CHUNK_BYTES),
      CHUNK_BYTES,
    ),
  );
}

/** Within compressed data, the prefix is followed only by stuffing, padding or a restart code. */
function isSegmentMarker(code: number): boolean {
  return code > 0 && code < JPEG_MARKER_PREFIX && (code < 0xd0 || code > 0xd7);
}

/** The length must fit too, because an appended video can hold any marker code by chance. */
function isScanHeader([
  ,
  code,
  lengthHigh,
  lengthLow,
  componentCount,
]: Uint8Array): boolean {
  return (
    code === JPEG_START_OF_SCAN &&
    lengthHigh === 0 &&
    lengthLow === 6 + 2 * componentCount
  );
}

/**
 * True when the last marker opens compressed data that nothing closes. A complete
 * JPEG need not end in its end marker: phones append videos and metadata.
 */
async function endsInsideJpegScan(file: PickedFile): Promise<boolean> {
  for (let end = file.byteCount; end > 0; end -= CHUNK_BYTES) {
    const start = Math.max(0, end - CHUNK_BYTES);
    const bytes = await file.readBytes(
      start,
      end - start + JPEG_SCAN_HEADER_BYTES,
    );
    for (let index = end - start - 1; index >= 0; index--) {
      if (
        bytes[index] === JPEG_MARKER_PREFIX &&
        isSegmentMarker(bytes[index + 1])
      )
        return isScanHeader(bytes.subarray(index));
    }
  }
  return false;
}

/** Phone decoders fill the missing part of these formats with gray and report success. */
export async function isTruncated(
  file: PickedFile,
  format: ImageFormat,
): Promise<boolean> {
  if (format === "jpeg") return endsInsideJpegScan(file);
  return format === "png" && !(await readTrailingText(file)).includes("IEND");
}
