import { randomUUID } from "node:crypto";
import type { MediaMime } from "@solewright/domain";

/**
 * Random instead of the media id, so that a resend never overwrites a stored
 * file. The two-character prefix spreads the files over 256 directories.
 */
export function generateStorageKey(mime: MediaMime): string {
  const name = randomUUID();
  const extension = mime === "application/pdf" ? "pdf" : "jpg";
  return `originals/${name.slice(0, 2)}/${name}.${extension}`;
}

export function toThumbnailKey(storageKey: string): string {
  return `thumbnails/${storageKey.replace(/^originals\//, "")}`;
}
