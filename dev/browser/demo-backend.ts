import { clear, createStore, get, set, update } from "idb-keyval";
import { createAdjustableClock } from "../backends/adjustable-clock";
import { createMemoryDriver } from "../backends/memory-driver";
import { getSamplePhotoUrl } from "../dev-server-address";
import type { BackendStorage } from "../memory-api/backend-storage";
import type { SocketMessage } from "../memory-api/database";
import {
  createMemoryBackend,
  type MemoryBackend,
} from "../memory-api/memory-backend";
import { addSampleData } from "../sample-data/add-sample-data";

/** Names the IndexedDB database, the broadcast channel and the lock. */
const STORAGE_NAME = "solewright-demo-backend";
const IS_SEEDED_KEY = "isSeeded";

const store = createStore(STORAGE_NAME, "records");
const publisher = new BroadcastChannel(STORAGE_NAME);

/** Shared by every tab, and kept across reloads. */
const storage: BackendStorage = {
  updateDatabase: (updateJson) => update("database", updateJson, store),
  getFile: (storageKey) => get<Blob>(storageKey, store),
  setFile: (storageKey, file) => set(storageKey, file, store),
  publishMessage: (message) => publisher.postMessage(message),
  onMessage(listener) {
    const subscriber = new BroadcastChannel(STORAGE_NAME);
    subscriber.onmessage = ({ data }: MessageEvent<SocketMessage>) =>
      listener(data);
    return () => subscriber.close();
  },
};

async function seedBackend(serverUrl: string): Promise<void> {
  const clock = createAdjustableClock();
  const backend = createMemoryBackend({ storage, clock });
  await clear(store);
  await addSampleData(
    createMemoryDriver(backend),
    clock,
    async (kind, options) => {
      const response = await fetch(getSamplePhotoUrl(serverUrl, kind, options));
      return response.blob();
    },
  );
  await backend.runTransaction(({ database }) => {
    database.inbox = [];
  });
  await set(IS_SEEDED_KEY, true, store);
}

export async function openDemoBackend(
  serverUrl: string,
): Promise<MemoryBackend> {
  await navigator.locks.request(STORAGE_NAME, async () => {
    if (!(await get<boolean>(IS_SEEDED_KEY, store)))
      await seedBackend(serverUrl);
  });
  return createMemoryBackend({ storage });
}

export async function resetDemoData(): Promise<void> {
  await clear(store);
  window.location.assign("/app/");
}
