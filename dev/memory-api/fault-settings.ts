import { createStore, type StoreApi } from "zustand/vanilla";

export interface FaultSettings {
  /** Added before every call. */
  readonly delayMs: number;
  /** Fails every call, with no response or with a 503, and drops the socket. */
  readonly failure: "unreachable" | "unavailable" | null;
  /** Refuses every call that changes a record, with a 403. */
  readonly refusesWrites: boolean;
}

export type FaultStore = StoreApi<FaultSettings>;

export function createFaultStore(): FaultStore {
  return createStore<FaultSettings>(() => ({
    delayMs: 0,
    failure: null,
    refusesWrites: false,
  }));
}
