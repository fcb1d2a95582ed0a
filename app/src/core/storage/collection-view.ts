import { replaceEqualDeep } from "@tanstack/react-query";
import { createStore, type StoreApi } from "zustand/vanilla";

/**
 * Null stands for an absent record. A change must be pure, because it is applied
 * again to the stored record, which another tab may have changed.
 */
export type RecordChange<T> = (record: T | null) => T | null;

export interface CollectionState<T> {
  /** The stored records with this instance's pending changes applied. */
  readonly records: Readonly<Record<string, T>>;
  readonly damagedIds: readonly string[];
  /** Whether a write failed and its changes are still only in memory. */
  readonly hasSaveFailure: boolean;
}

interface RecordEntry<T> {
  storedRecord: T | null;
  isDamaged: boolean;
  hasSaveFailure: boolean;
  readonly pendingChanges: RecordChange<T>[];
}

/** The in-memory side of a record collection. */
interface CollectionView<T> {
  readonly store: StoreApi<CollectionState<T>>;
  readonly entries: ReadonlyMap<string, RecordEntry<T>>;
  readonly getEntry: (id: string) => RecordEntry<T>;
  /** Updates the store after a change to the entry of `id`. */
  readonly publishEntry: (id: string) => void;
}

export function createCollectionView<T>(): CollectionView<T> {
  const entries = new Map<string, RecordEntry<T>>();
  const store = createStore<CollectionState<T>>(() => ({
    records: {},
    damagedIds: [],
    hasSaveFailure: false,
  }));

  function getEntry(id: string): RecordEntry<T> {
    const entry = entries.get(id) ?? {
      storedRecord: null,
      isDamaged: false,
      hasSaveFailure: false,
      pendingChanges: [],
    };
    entries.set(id, entry);
    return entry;
  }

  function publishEntry(id: string): void {
    const { storedRecord, pendingChanges, isDamaged } = getEntry(id);
    const record = pendingChanges.reduce<T | null>(
      (current, change) => change(current),
      storedRecord,
    );
    const state = store.getState();
    const records = { ...state.records };
    const damagedIds = new Set(state.damagedIds);
    if (record) records[id] = record;
    else delete records[id];
    if (isDamaged && pendingChanges.length === 0) damagedIds.add(id);
    else damagedIds.delete(id);

    // Unchanged parts keep their identity, so that selectors do not re-render.
    const nextState = replaceEqualDeep(state, {
      records,
      damagedIds: [...damagedIds],
      hasSaveFailure: [...entries.values()].some(
        (entry) => entry.hasSaveFailure,
      ),
    });
    store.setState(nextState, true);
  }

  return { store, entries, getEntry, publishEntry };
}
