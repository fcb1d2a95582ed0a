import type { Context } from "../context";
import { encodeThumbnail } from "./images";
import { toThumbnailKey } from "./storage-keys";

/** Makes the thumbnail of a stored JPEG on first use, and keeps it. */
export async function getThumbnail(
  { mediaStore, logger }: Context,
  storageKey: string,
): Promise<Buffer> {
  const thumbnailKey = toThumbnailKey(storageKey);
  const stored = await mediaStore.readFile(thumbnailKey);
  if (stored) return stored;

  const thumbnail = await encodeThumbnail(mediaStore.getPath(storageKey));
  try {
    await mediaStore.writeFile(thumbnailKey, thumbnail);
  } catch (error) {
    // Orders stay viewable on a full disk.
    logger.warn({ err: error }, "Thumbnail not stored");
  }
  return thumbnail;
}
