import type { FileStore } from "../../core/device";

/** A key-value store of Blobs, keyed by path. */
export interface BlobRecords {
  getBlob(path: string): Promise<Blob | undefined>;
  setBlob(path: string, blob: Blob): Promise<void>;
  deleteBlobs(paths: string[]): Promise<void>;
  listPaths(prefix: string): Promise<string[]>;
}

export interface BlobFileStore extends FileStore {
  readBlob(path: string): Promise<Blob>;
  writeBlob(path: string, blob: Blob): Promise<void>;
  /** Takes ownership of `objectUrl`, which `getDisplayUri` then returns for `path`. */
  setDisplayUri(path: string, objectUrl: string): void;
}

export function createBlobFileStore(records: BlobRecords): BlobFileStore {
  const objectUrls = new Map<string, string>();

  function revokeObjectUrl(path: string): void {
    const url = objectUrls.get(path);
    if (url) URL.revokeObjectURL(url);
    objectUrls.delete(path);
  }

  async function readBlob(path: string): Promise<Blob> {
    const blob = await records.getBlob(path);
    if (!blob) throw new Error(`No file at path "${path}"`);
    return blob;
  }

  async function writeBlob(path: string, blob: Blob): Promise<void> {
    await records.setBlob(path, blob);
    revokeObjectUrl(path);
  }

  return {
    readBlob,
    writeBlob,
    readText: async (path) => (await readBlob(path)).text(),
    writeText: (path, text) => writeBlob(path, new Blob([text])),
    exists: async (path) => (await records.getBlob(path)) !== undefined,
    copy: async (sourcePath, destinationPath) =>
      writeBlob(destinationPath, await readBlob(sourcePath)),
    getUploadPart: async (path, mime) =>
      new Blob([await readBlob(path)], { type: mime }),

    async listDirectory(directory) {
      const prefix = `${directory}/`;
      const paths = await records.listPaths(prefix);
      return [
        ...new Set(
          paths.map((path) => path.slice(prefix.length).split("/")[0]),
        ),
      ];
    },

    async remove(path) {
      const prefix = `${path}/`;
      await records.deleteBlobs([path, ...(await records.listPaths(prefix))]);
      // An object URL keeps its Blob alive, even after another tab has deleted the record.
      for (const shownPath of objectUrls.keys()) {
        if (shownPath === path || shownPath.startsWith(prefix))
          revokeObjectUrl(shownPath);
      }
    },

    setDisplayUri(path, objectUrl) {
      revokeObjectUrl(path);
      objectUrls.set(path, objectUrl);
    },

    async getDisplayUri(path) {
      const cachedUrl = objectUrls.get(path);
      if (cachedUrl) return cachedUrl;
      const blob = await readBlob(path);
      // A concurrent call may have finished its read first.
      const url = objectUrls.get(path) ?? URL.createObjectURL(blob);
      objectUrls.set(path, url);
      return url;
    },

    async download({ url, headers, path, timeoutMs }) {
      // The HTTP cache would keep a copy that signing out cannot delete.
      const response = await fetch(url, {
        headers,
        cache: "no-store",
        signal: AbortSignal.timeout(timeoutMs),
      });
      const { status } = response;
      if (status !== 200) return { status, errorBody: await response.text() };
      await writeBlob(path, await response.blob());
      return { status };
    },
  };
}
