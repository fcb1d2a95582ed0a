import type { SocketMessage } from "./database";

/** Where a backend keeps its data. Backends on the same storage act as one server. */
export interface BackendStorage {
  /** Replaces the serialized database atomically. Nothing is written if `update` throws. */
  updateDatabase(update: (json: string | undefined) => string): Promise<void>;
  getFile(storageKey: string): Promise<Blob | undefined>;
  setFile(storageKey: string, file: Blob): Promise<void>;
  publishMessage(message: SocketMessage): void;
  onMessage(listener: (message: SocketMessage) => void): () => void;
}

export function createProcessStorage(): BackendStorage {
  const files = new Map<string, Blob>();
  const listeners = new Set<(message: SocketMessage) => void>();
  let json: string | undefined;

  return {
    updateDatabase: (update) =>
      Promise.resolve().then(() => {
        json = update(json);
      }),
    getFile: (storageKey) => Promise.resolve(files.get(storageKey)),
    setFile(storageKey, file) {
      files.set(storageKey, file);
      return Promise.resolve();
    },
    publishMessage(message) {
      for (const listener of [...listeners]) listener(message);
    },
    onMessage(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
