import { randomUUID } from "node:crypto";
import sharp from "sharp";
import type { TestApp } from "./test-app";

const START_MARKER_BYTES = 2;
const LABEL_PATTERN = /<label>(.*)<\/label>/;

const baseJpeg = await sharp({
  create: { width: 16, height: 16, channels: 3, background: "tan" },
})
  .jpeg()
  .toBuffer();

/** A JPEG that the server stores unchanged, identified by `label` in a comment segment. */
function createLabelledPhoto(label: string): Buffer<ArrayBuffer> {
  const comment = Buffer.from(`<label>${label}</label>`);
  return Buffer.concat([
    baseJpeg.subarray(0, START_MARKER_BYTES),
    Buffer.from([0xff, 0xfe, 0, comment.length + 2]),
    comment,
    baseJpeg.subarray(START_MARKER_BYTES),
  ]);
}

export async function writePhoto(
  app: TestApp,
  path: string,
  label: string,
): Promise<number> {
  const blob = new Blob([createLabelledPhoto(label)]);
  await app.files.writeBlob(path, blob);
  return blob.size;
}

export async function readPhotoLabel(
  app: TestApp,
  path: string,
): Promise<string> {
  const blob = (await app.files.getUploadPart(path, "image/jpeg")) as Blob;
  const bytes = Buffer.from(await blob.arrayBuffer());
  const label = LABEL_PATTERN.exec(bytes.toString())?.[1] ?? "";
  return bytes.equals(createLabelledPhoto(label)) ? label : "damaged";
}

export async function downloadPhotoLabel(
  app: TestApp,
  mediaId: string,
): Promise<string> {
  const path = `downloads/${randomUUID()}`;
  await app.session.api.downloadMedia(mediaId, "full", path);
  return readPhotoLabel(app, path);
}
