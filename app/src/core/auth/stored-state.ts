import { createStore, type StoreApi } from "zustand/vanilla";
import {
  createJsonDocument,
  type DocumentStorage,
} from "../storage/json-document";

export interface StoredState<State> {
  readonly store: StoreApi<State>;
  readonly close: () => Promise<void>;
}

/**
 * A store that is saved after each change. It is for state that can be fetched
 * or chosen again, so a failed save is only logged.
 */
export async function openStoredState<State>(
  storage: DocumentStorage,
  directory: string,
  getInitialState: (storedState: State | null) => State | Promise<State>,
): Promise<StoredState<State>> {
  const document = createJsonDocument<State>(storage, directory);
  const storedState = await document.load();
  const initialState = await getInitialState(storedState);
  const store = createStore<State>(() => initialState);
  let lastSave = Promise.resolve();

  function saveState(state: State): void {
    lastSave = document
      .save(state)
      .catch((error) => console.warn(`Could not save ${directory}`, error));
  }

  if (initialState !== storedState) saveState(initialState);
  const unsubscribe = store.subscribe(saveState);

  return {
    store,
    close() {
      unsubscribe();
      return lastSave;
    },
  };
}
