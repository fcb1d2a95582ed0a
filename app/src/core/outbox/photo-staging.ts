import { v4 as createUuid } from "uuid";
import type { FileStore } from "../device";
import { removeUnusedFiles } from "../storage/remove-unused-files";
import type { RecordCollection } from "../storage/record-collection";
import {
  listPhotos,
  selectItems,
  type OutboxItem,
  type OutboxPhoto,
} from "./outbox-item";

/** A younger file may belong to a sheet that is open in another tab. */
const ABANDONED_AFTER_MS = 24 * 60 * 60 * 1000;

export interface PhotoStaging {
  /** The caller writes a JPEG at the photo's `path`. */
  readonly reservePhoto: () => OutboxPhoto;
  /** Deletes the files of `photos`, except those that an item holds. */
  readonly releasePhotos: (
    photos: readonly Pick<OutboxPhoto, "path">[],
  ) => Promise<void>;
  readonly removeAbandonedPhotos: () => Promise<void>;
}

export function createPhotoStaging(
  files: FileStore,
  directory: string,
  { store }: RecordCollection<OutboxItem>,
): PhotoStaging {
  const releasePhotos: PhotoStaging["releasePhotos"] = (photos) => {
    const unusedPaths = new Set(photos.map(({ path }) => path));
    for (const { path } of selectItems(store.getState()).flatMap(listPhotos))
      unusedPaths.delete(path);
    return removeUnusedFiles(files, unusedPaths);
  };

  return {
    reservePhoto() {
      const id = createUuid();
      const now = new Date();
      const path = `${directory}/${now.getTime()}.${id}.jpg`;
      return { id, path, takenAt: now.toISOString() };
    },
    releasePhotos,
    async removeAbandonedPhotos() {
      const names = await files.listDirectory(directory);
      await releasePhotos(
        names
          .filter(
            (name) => Date.now() - parseInt(name, 10) > ABANDONED_AFTER_MS,
          )
          .map((name) => ({ path: `${directory}/${name}` })),
      );
    },
  };
}
