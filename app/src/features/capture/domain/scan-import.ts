import { LIMITS, ServiceError } from "@solewright/domain";
import type { ImageFormat, PickedFile } from "../../../core/device";
import type { MediaFileInfo, MediaReservation } from "../../../core/drafts";
import { decodeAs, inspectFile, type PdfWarning } from "./file-import";
import { processImage, writeJpeg } from "./photo-preparation";

async function writePdf(
  file: PickedFile,
  { getPath }: MediaReservation,
): Promise<MediaFileInfo> {
  // Only a PDF is uploaded as picked. A picture of any size compresses to well under the limit.
  if (file.byteCount > LIMITS.fileBytes)
    throw new ServiceError("file_too_large");
  const mime = "application/pdf";
  await file.copyTo(getPath(mime));
  return { mime, bytes: file.byteCount, width: null, height: null };
}

async function writeImage(
  file: PickedFile,
  format: ImageFormat,
  { getPath }: MediaReservation,
): Promise<MediaFileInfo> {
  const mime = "image/jpeg";
  const jpeg = await processImage(await decodeAs(file, format), (image) =>
    writeJpeg(image, getPath(mime)),
  );
  return { ...jpeg, mime };
}

/** Stores `file` as the pressure scan, then releases `file` and `reservation`. */
export async function storeScan(
  file: PickedFile,
  reservation: MediaReservation,
): Promise<PdfWarning | null> {
  try {
    const content = await inspectFile(file);
    const fileInfo =
      content.format === "pdf"
        ? await writePdf(file, reservation)
        : await writeImage(file, content.format, reservation);
    await reservation.attach({ ...fileInfo, displayName: file.name });
    return content.format === "pdf" ? content.warning : null;
  } finally {
    await Promise.all([reservation.release(), file.release()]);
  }
}
