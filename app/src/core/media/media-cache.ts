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

  async function downloadIfMissing(
    mediaId: string,
    size: MediaSize,
    path: string,
  ): Promise<string> {
    if (await files.exists(path)) return path;
    await api.downloadMedia(mediaId, size, path);
    // A download that outlives a sign-out must not leave a photo behind.
    if (isClosed) await files.remove(path);
    return path;
  }

  return {
    getOrderDirectory,

    fetchMedia({ id, orderId, mime }, size) {
      const extension = mime === "application/pdf" ? "pdf" : "jpg";
      const path = `${getOrderDirectory(orderId)}/${id}-${size}.${extension}`;
      let pendingFetch = pendingFetches.get(path);
      if (!pendingFetch) {
        pendingFetch = downloadIfMissing(id, size, path).finally(() =>
          pendingFetches.delete(path),
        );
        pendingFetches.set(path, pendingFetch);
      }
      return pendingFetch;
    },

    listOrderIds: () => files.listDirectory(directory),
    evictOrder: (orderId) =>
      removeUnusedFiles(files, [getOrderDirectory(orderId)]),

    close() {
      isClosed = true;
    },
  };
}
