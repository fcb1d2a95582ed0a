import { Mutex } from "async-mutex";
import type {
  Device,
  InstanceCoordinator,
  SecretStore,
} from "../app/src/core/device";
import { createEmitter } from "../app/src/core/emitter";
import {
  createBlobFileStore,
  type BlobFileStore,
} from "../app/src/platform/browser/blob-file-store";

/** The parts of a device that the app's services need, held in memory. */
export interface MemoryDevice extends Pick<
  Device,
  "secrets" | "instances" | "network"
> {
  readonly files: BlobFileStore;
  /** The content of `files`, by path. */
  readonly blobs: Map<string, Blob>;
  /** Changes what `network` reports. It does not block requests. */
  readonly setConnected: (isConnected: boolean) => void;
  /** The same device as a second browser tab sees it. */
  readonly openTab: () => MemoryDevice;
  /** The same files and secrets, without the locks and listeners of the previous run. */
  readonly restart: () => MemoryDevice;
}

interface BroadcastListener {
  readonly owner: InstanceCoordinator;
  readonly topic: string;
  readonly notify: () => void;
}

function createMemoryFiles(blobs: Map<string, Blob>): BlobFileStore {
  return createBlobFileStore({
    getBlob: (path) => Promise.resolve(blobs.get(path)),
    setBlob: (path, blob) => Promise.resolve(void blobs.set(path, blob)),
    deleteBlobs: (paths) =>
      Promise.resolve(paths.forEach((path) => blobs.delete(path))),
    listPaths: (prefix) =>
      Promise.resolve(
        [...blobs.keys()].filter((path) => path.startsWith(prefix)),
      ),
  });
}

function createMemorySecrets(): SecretStore {
  const secrets = new Map<string, string>();
  return {
    getSecret: (key) => Promise.resolve(secrets.get(key) ?? null),
    setSecret: (key, value) => Promise.resolve(void secrets.set(key, value)),
    deleteSecret: (key) => Promise.resolve(void secrets.delete(key)),
  };
}

/** Returns a factory of coordinators that share their locks and broadcasts. */
function createInstanceGroup(): () => InstanceCoordinator {
  const mutexes = new Map<string, Mutex>();
  const listeners = new Set<BroadcastListener>();

  return () => {
    const instances: InstanceCoordinator = {
      runExclusive(lockName, task) {
        const mutex = mutexes.get(lockName) ?? new Mutex();
        mutexes.set(lockName, mutex);
        return mutex.runExclusive(task);
      },
      broadcast(topic) {
        for (const listener of listeners) {
          if (listener.owner !== instances && listener.topic === topic)
            setTimeout(() => listeners.has(listener) && listener.notify());
        }
      },
      onBroadcast(topic, notify) {
        const listener = { owner: instances, topic, notify };
        listeners.add(listener);
        return () => listeners.delete(listener);
      },
    };
    return instances;
  };
}

export function createMemoryDevice(): MemoryDevice {
  const blobs = new Map<string, Blob>();
  const secrets = createMemorySecrets();
  const networkChanged = createEmitter();
  let isNetworkConnected = true;

  function openDevice(createInstance: () => InstanceCoordinator): MemoryDevice {
    return {
      blobs,
      files: createMemoryFiles(blobs),
      secrets,
      instances: createInstance(),
      network: {
        onChange(listener) {
          listener(isNetworkConnected);
          return networkChanged.subscribe(() => listener(isNetworkConnected));
        },
      },
      setConnected(isConnected) {
        isNetworkConnected = isConnected;
        networkChanged.emit();
      },
      openTab: () => openDevice(createInstance),
      restart: () => openDevice(createInstanceGroup()),
    };
  }

  return openDevice(createInstanceGroup());
}
