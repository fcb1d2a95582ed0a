import { pipeline } from "node:stream/promises";
import {
  hasPdfHeader,
  LIMITS,
  ServiceError,
  type Media,
  type MediaKind,
} from "@solewright/domain";
import { filetypemime } from "magic-bytes.js";
import pLimit from "p-limit";
import type { Context } from "../context";
import { isCleanJpeg } from "./clean-jpeg";
import type { FileSummary } from "./file-summary";
import { isDecodableMime, readImageMetadata } from "./images";
import type { TemporaryFile } from "./media-store";

/** A conversion takes tens of megabytes, and is rare because the app sends clean JPEGs. */
const limitConversions = pLimit(1);

export type FileProperties = Pick<Media, "mime" | "width" | "height" | "bytes">;

function refuseAsDamaged(): never {
  throw new ServiceError("file_damaged");
}

async function normalizeImage(
  { convertPhoto }: Context,
  file: TemporaryFile,
  summary: FileSummary,
): Promise<FileProperties> {
  const metadata =
    summary.imageMetadata ??
    (await readImageMetadata(file.path).catch(refuseAsDamaged));
  const { width, height } = metadata;
  if (width * height > LIMITS.imagePixels)
    throw new ServiceError("image_too_large");
  if (await isCleanJpeg(metadata, summary)) {
    return { mime: "image/jpeg", width, height, bytes: summary.byteCount };
  }

  const jpeg = await limitConversions(convertPhoto, file.path);
  if (!jpeg) refuseAsDamaged();
  await pipeline([jpeg], file.createWriteStream());
  const converted = await readImageMetadata(jpeg);
  return {
    mime: "image/jpeg",
    width: converted.width,
    height: converted.height,
    bytes: jpeg.length,
  };
}

/** Leaves `file` as a clean JPEG or an untouched PDF, or refuses it. The bytes decide the type. */
export async function normalizeFile(
  context: Context,
  file: TemporaryFile,
  summary: FileSummary,
  kind: MediaKind,
): Promise<FileProperties> {
  const { byteCount, leadingBytes } = summary;
  if (byteCount === 0) throw new ServiceError("file_empty");
  if (filetypemime(leadingBytes).some(isDecodableMime)) {
    return normalizeImage(context, file, summary);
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
