import {
  createStore,
  del,
  delMany,
  get,
  promisifyRequest,
  set,
} from "idb-keyval";
import type { SecretStore } from "../../core/device";
import type { BlobRecords } from "./blob-file-store";

export function openBlobRecords(databaseName: string): BlobRecords {
  const store = createStore(databaseName, "files");
  return {
    getBlob: (path) => get<Blob>(path, store),
    setBlob: (path, blob) => set(path, blob, store),
    deleteBlobs: (paths) => delMany(paths, store),
    listPaths(prefix) {
      const range = IDBKeyRange.bound(prefix, `${prefix}\uffff`);
      return store("readonly", (files) =>
        promisifyRequest(files.getAllKeys(range) as IDBRequest<string[]>),
      );
    },
  };
}

export function openSecretStore(databaseName: string): SecretStore {
  const store = createStore(databaseName, "secrets");
  return {
    getSecret: async (key) => (await get<string>(key, store)) ?? null,
    setSecret: (key, value) => set(key, value, store),
    deleteSecret: (key) => del(key, store),
  };
}
