import type { StoreApi } from "zustand/vanilla";
import {
  createCollectionView,
  type CollectionState,
  type RecordChange,
} from "./collection-view";
import {
  readDocument,
  writeDocument,
  type DocumentStorage,
} from "./json-document";
import { removeUnusedFiles } from "./remove-unused-files";

/** Crash-safe records that several app instances can change, each in `<directory>/<id>`. */
export interface RecordCollection<T> {
  readonly store: StoreApi<CollectionState<T>>;
  /** Applies `change` in memory at once and stores it in the background. */
  readonly apply: (id: string, change: RecordChange<T>) => void;
  /** Like `apply`, but does nothing when the record is absent. */
  readonly update: (id: string, change: (record: T) => T | null) => void;
  /** Stores `change` before it shows. After a rejection nothing has changed. */
  readonly commit: (id: string, change: RecordChange<T>) => Promise<void>;
  /** Resolves when the record's pending changes are stored. */
  readonly flush: (id: string) => Promise<void>;
  /** Never rejects: `hasSaveFailure` holds the result. */
  readonly flushAll: () => Promise<void>;
  /** Resolves to the stored record, without pending changes. */
  readonly reload: (id: string) => Promise<T | null>;
  readonly reloadAll: () => Promise<void>;
  readonly close: () => Promise<void>;
}

export async function openRecordCollection<T>(
  { files, instances }: DocumentStorage,
  directory: string,
  /** The files that a record owns. Each is removed once no stored state lists it. */
  listFilePaths: (record: T) => string[],
): Promise<RecordCollection<T>> {
  const { store, entries, getEntry, publishEntry } = createCollectionView<T>();
  const getDocumentDirectory = (id: string): string =>
    `${directory}/${id}/record`;
  const queuedFlushes = new Map<string, Promise<void>>();
  let isClosed = false;

  async function runLocked<Result>(
    id: string,
    task: () => Promise<Result>,
  ): Promise<Result> {
    if (isClosed) throw new Error(`Collection "${directory}" is closed`);
    getEntry(id);
    return instances.runExclusive(`${directory}/${id}`, () =>
      task().finally(() => publishEntry(id)),
    );
  }

  async function readRecord(id: string): Promise<T | null> {
    const entry = getEntry(id);
    const content = await readDocument<T>(files, getDocumentDirectory(id));
    // The copy in memory outlives damage to its file, and the next write repairs it.
    if (!content.isDamaged) entry.storedRecord = content.data;
    entry.isDamaged = content.isDamaged && !entry.storedRecord;
    return entry.storedRecord;
  }

  async function writeChanges(
    id: string,
    changes: readonly RecordChange<T>[],
  ): Promise<T | null> {
    const unusedPaths = new Set<string>();
    let record: T | null = await readRecord(id);
    for (const change of changes) {
      if (record)
        listFilePaths(record).forEach((path) => unusedPaths.add(path));
      record = change(record);
    }

    if (record) {
      await writeDocument(files, getDocumentDirectory(id), record);
      listFilePaths(record).forEach((path) => unusedPaths.delete(path));
    } else {
      await files.remove(getDocumentDirectory(id));
      unusedPaths.add(`${directory}/${id}`);
    }
    getEntry(id).isDamaged = false;
    instances.broadcast(directory);
    await removeUnusedFiles(files, unusedPaths);
    return record;
  }

  async function writePendingChanges(id: string): Promise<void> {
    queuedFlushes.delete(id);
    const entry = getEntry(id);
    const changes = [...entry.pendingChanges];
    if (changes.length === 0) return;
    try {
      entry.storedRecord = await writeChanges(id, changes);
      entry.pendingChanges.splice(0, changes.length);
      entry.hasSaveFailure = false;
    } catch (error) {
      entry.hasSaveFailure = true;
      throw error;
    }
  }

  /** Changes made while a write is under way share the next one. */
  function flush(id: string): Promise<void> {
    const queuedFlush =
      queuedFlushes.get(id) ?? runLocked(id, () => writePendingChanges(id));
    queuedFlushes.set(id, queuedFlush);
    return queuedFlush;
  }

  async function flushAll(): Promise<void> {
    await Promise.allSettled([...entries.keys()].map(flush));
  }

  function apply(id: string, change: RecordChange<T>): void {
    getEntry(id).pendingChanges.push(change);
    flush(id).catch(() => {
      // Reported through `hasSaveFailure`.
    });
    publishEntry(id);
  }

  async function loadRecord(id: string): Promise<void> {
    const isAbsent = !(await readRecord(id)) && !getEntry(id).isDamaged;
    // An interrupted removal leaves files without a record.
    if (isAbsent && getEntry(id).pendingChanges.length === 0)
      await removeUnusedFiles(files, [`${directory}/${id}`]);
  }

  async function reloadAll(): Promise<void> {
    const storedIds = await files.listDirectory(directory);
    const { records, damagedIds } = store.getState();
    const ids = new Set([...storedIds, ...Object.keys(records), ...damagedIds]);
    await Promise.all(
      [...ids].map((id) => runLocked(id, () => loadRecord(id))),
    );
  }

  const unsubscribe = instances.onBroadcast(directory, () => {
    reloadAll().catch((error) => {
      if (!isClosed) console.warn(`Could not reload ${directory}`, error);
    });
  });
  await reloadAll();

  return {
    store,
    apply,
    update(id, change) {
      if (id in store.getState().records)
        apply(id, (record) => record && change(record));
    },
    commit: (id, change) =>
      runLocked(id, async () => {
        getEntry(id).storedRecord = await writeChanges(id, [change]);
      }),
    flush,
    flushAll,
    reload: (id) => runLocked(id, () => readRecord(id)),
    reloadAll,
    close() {
      unsubscribe();
      // Each flush queues behind the record's running write, so none outlives this.
      const lastFlush = flushAll();
      isClosed = true;
      return lastFlush;
    },
  };
}
