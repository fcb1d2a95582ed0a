import type { Media } from "@solewright/domain";
import type { MediaApi, MediaSize } from "../api/solewright-api";
import type { FileStore } from "../device";
import { removeUnusedFiles } from "../storage/remove-unused-files";

export type MediaReference = Pick<Media, "id" | "orderId" | "mime">;

/** Files of placed orders on this device, in one directory per order. */
export interface MediaCache {
  readonly getOrderDirectory: (orderId: string) => string;
  /** Resolves to a path in the file store. Media never change, so each is downloaded once. */
  readonly fetchMedia: (
    media: MediaReference,
    size: MediaSize,
  ) => Promise<string>;
  /** Copies in a file that this device uploaded, so that it needs no download. Never rejects. */
  readonly addLocalFile: (
    media: MediaReference,
    sourcePath: string,
  ) => Promise<void>;
  readonly listOrderIds: () => Promise<string[]>;
  /** Never rejects. */
  readonly evictOrder: (orderId: string) => Promise<void>;
  readonly close: () => void;
}

export function createMediaCache(
  api: MediaApi,
  files: FileStore,
  directory: string,
): MediaCache {
  const pendingFetches = new Map<string, Promise<string>>();
  const getOrderDirectory = (orderId: string): string =>
    `${directory}/${orderId}`;
  let isClosed = false;

  function getMediaPath(
    { id, orderId, mime }: MediaReference,
    size: MediaSize,
  ): string {
    const extension = mime === "application/pdf" ? "pdf" : "jpg";
    return `${getOrderDirectory(orderId)}/${id}-${size}.${extension}`;
  }

  async function downloadIfMissing(
    media: MediaReference,
    size: MediaSize,
  ): Promise<string> {
    const path = getMediaPath(media, size);
    if (await files.exists(path)) return path;
    const fullSizePath = getMediaPath(media, "full");
    if (size === "thumb" && (await files.exists(fullSizePath)))
      return fullSizePath;

    await api.downloadMedia(media.id, size, path);
    // A download that outlives a sign-out must not leave a photo behind.
    if (isClosed) await files.remove(path);
    return path;
  }

  return {
    getOrderDirectory,

    fetchMedia(media, size) {
      const path = getMediaPath(media, size);
      let pendingFetch = pendingFetches.get(path);
      if (!pendingFetch) {
        pendingFetch = downloadIfMissing(media, size).finally(() =>
          pendingFetches.delete(path),
        );
        pendingFetches.set(path, pendingFetch);
      }
      return pendingFetch;
    },

    async addLocalFile(media, sourcePath) {
      const path = getMediaPath(media, "full");
      try {
        // A kill during an earlier call can have left part of the file.
        await files.remove(path);
        await files.copy(sourcePath, path);
        if (isClosed) await files.remove(path);
      } catch {
        // The file is downloaded instead.
        await removeUnusedFiles(files, [path]);
      }
    },

    listOrderIds: () => files.listDirectory(directory),
    evictOrder: (orderId) =>
      removeUnusedFiles(files, [getOrderDirectory(orderId)]),

    close() {
      isClosed = true;
    },
  };
}
