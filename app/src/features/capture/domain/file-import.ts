import { hasPdfHeader, LIMITS, ServiceError } from "@solewright/domain";
import { imageDimensionsFromData } from "image-dimensions";
import { filetypeinfo, register } from "magic-bytes.js";
import type {
  DecodedImage,
  ImageFormat,
  PickedFile,
} from "../../../core/device";
import { CaptureError } from "./capture-error";
import {
  CHUNK_BYTES,
  decodeLatin1,
  isTruncated,
  readTrailingText,
} from "./file-endings";

const FORMATS_BY_MIME: Partial<Record<string, ImageFormat>> = {
  "image/jpeg": "jpeg",
  "image/png": "png",
  "image/webp": "webp",
  "image/gif": "gif",
  "image/avif": "avif",
  "image/heif": "heic",
  "image/bmp": "bmp",
  "image/tiff": "tiff",
};

// The library lacks the brand of 10-bit HEIC, which follows the 4-byte box length.
register(
  "heif",
  Array.from(
    "ftypheix",
    (character) => `0x${character.charCodeAt(0).toString(16)}`,
  ),
  { mime: "image/heif", extension: "heic" },
  4,
);

export type PdfWarning = "encrypted" | "incomplete";

type FileContent =
  | { readonly format: ImageFormat }
  | { readonly format: "pdf"; readonly warning: PdfWarning | null };

function detectFormat(header: Uint8Array): ImageFormat | "pdf" {
  const matches = filetypeinfo(header);
  const imageFormat = matches
    .map(({ mime = "" }) => FORMATS_BY_MIME[mime])
    .find(Boolean);
  if (imageFormat) return imageFormat;
  if (hasPdfHeader(header)) return "pdf";

  // Other signatures are so short that plain text matches them by chance.
  const match = matches.find(({ mime = "" }) => /^(image|video)\//.test(mime));
  throw match
    ? new CaptureError("unsupported", match.extension)
    : new CaptureError("notPicture");
}

/** A linearized PDF has its trailer dictionary at the start; any other has it at the end. */
async function findPdfWarning(
  file: PickedFile,
  header: Uint8Array,
): Promise<PdfWarning | null> {
  const trailer = await readTrailingText(file);
  if (/\/Encrypt[\s<]/.test(decodeLatin1(header) + trailer)) return "encrypted";
  return trailer.includes("%%EOF") ? null : "incomplete";
}

/** Identifies `file` by its bytes, never its name, and rejects with the reason when it is unusable. */
export async function inspectFile(file: PickedFile): Promise<FileContent> {
  if (file.byteCount === 0) throw new ServiceError("file_empty");
  const header = await file.readBytes(0, CHUNK_BYTES).catch(() => {
    throw new CaptureError("unreadable");
  });

  const format = detectFormat(header);
  if (format === "pdf")
    return { format, warning: await findPdfWarning(file, header) };

  const size = imageDimensionsFromData(header);
  if (size && size.width * size.height > LIMITS.imagePixels)
    throw new ServiceError("image_too_large");
  return { format };
}

export async function decodeAs(
  file: PickedFile,
  format: ImageFormat,
): Promise<DecodedImage> {
  const [image, isIncomplete] = await Promise.all([
    file.decodeImage(format).catch(() => null),
    isTruncated(file, format),
  ]);
  if (image && !isIncomplete) return image;
  image?.dispose();
  throw new CaptureError(isIncomplete ? "truncated" : "undecodable", format);
}

/** Takes ownership of `file`. */
export async function decodePickedPhoto(
  file: PickedFile,
): Promise<DecodedImage> {
  try {
    const { format } = await inspectFile(file);
    if (format === "pdf") throw new ServiceError("pdf_not_allowed");
    return await decodeAs(file, format);
  } finally {
    await file.release();
  }
}
