import { pipeline } from "node:stream/promises";
import {
  hasPdfHeader,
  LIMITS,
  ServiceError,
  type Media,
  type MediaKind,
} from "@solewright/domain";
import { filetypemime } from "magic-bytes.js";
import { encodePhoto, isCleanJpeg, readImageMetadata } from "./images";
import type { TemporaryFile } from "./media-store";
import type { FileSummary } from "./multipart";

/** sharp decodes neither HEIC nor BMP. The app converts them before it uploads. */
const DECODABLE_MIMES = [
  "image/jpeg",
  "image/png",
  "image/webp",
  "image/avif",
  "image/tiff",
  "image/gif",
];

export type FileProperties = Pick<Media, "mime" | "width" | "height" | "bytes">;

function refuseAsDamaged(): never {
  throw new ServiceError("file_damaged");
}

async function normalizeImage(
  file: TemporaryFile,
  summary: FileSummary,
): Promise<FileProperties> {
  const metadata = await readImageMetadata(file.path).catch(refuseAsDamaged);
  const { width, height } = metadata;
  if (width * height > LIMITS.imagePixels)
    throw new ServiceError("image_too_large");
  if (await isCleanJpeg(metadata, summary.trailingBytes)) {
    return { mime: "image/jpeg", width, height, bytes: summary.byteCount };
  }

  const { data, info } = await encodePhoto(file.path).catch(refuseAsDamaged);
  await pipeline([data], file.createWriteStream());
  return {
    mime: "image/jpeg",
    width: info.width,
    height: info.height,
    bytes: info.size,
  };
}

/** Leaves `file` as a clean JPEG or an untouched PDF, or refuses it. The bytes decide the type. */
export async function normalizeFile(
  file: TemporaryFile,
  summary: FileSummary,
  kind: MediaKind,
): Promise<FileProperties> {
  const { byteCount, leadingBytes } = summary;
  if (byteCount === 0) throw new ServiceError("file_empty");
  if (
    filetypemime(leadingBytes).some((mime) => DECODABLE_MIMES.includes(mime))
  ) {
    return normalizeImage(file, summary);
  }

  if (!hasPdfHeader(leadingBytes)) throw new ServiceError("file_unsupported");
  if (kind !== "pressure_scan") throw new ServiceError("pdf_not_allowed");
  return {
    mime: "application/pdf",
    width: null,
    height: null,
    bytes: byteCount,
  };
}
