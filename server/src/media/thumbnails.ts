import { pipeline } from "node:stream/promises";
import { encodeThumbnail } from "./images";
import type { MediaStore } from "./media-store";
import { toThumbnailKey } from "./storage-keys";

/** Makes the thumbnail of a stored JPEG on first use, and returns its path. */
export async function ensureThumbnail(
  mediaStore: MediaStore,
  storageKey: string,
): Promise<string> {
  const thumbnailKey = toThumbnailKey(storageKey);
  if (!(await mediaStore.hasFile(thumbnailKey))) {
    const { data } = await encodeThumbnail(mediaStore.getPath(storageKey));
    const file = mediaStore.createTemporaryFile();
    await pipeline([data], file.createWriteStream());
    await file.commit(thumbnailKey);
  }
  return mediaStore.getPath(thumbnailKey);
}
