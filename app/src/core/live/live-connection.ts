import type { LiveEvent } from "@solewright/domain";
import { createStore, type StoreApi } from "zustand/vanilla";
import type { LiveApi, LiveSocket } from "../api/solewright-api";
import { getBackoffDelayMs } from "../backoff";
import type { ConnectivityMonitor } from "../connectivity/connectivity-monitor";

export interface LiveConnection {
  readonly store: StoreApi<{ readonly isLive: boolean }>;
  /** Replaces the socket, which the system may have killed silently in the background. */
  readonly reconnect: () => void;
  readonly close: () => void;
}

interface LiveConnectionOptions {
  readonly api: LiveApi;
  readonly connectivity: ConnectivityMonitor;
  /** Events sent while disconnected are lost, so the caller refetches here. */
  readonly onReady: () => void;
  readonly onEvent: (event: LiveEvent) => void;
}

export function startLiveConnection({
  api,
  connectivity,
  onReady,
  onEvent,
}: LiveConnectionOptions): LiveConnection {
  const store = createStore(() => ({ isLive: false }));
  let socket: LiveSocket | undefined;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  function disconnect(): void {
    clearTimeout(retryTimer);
    socket?.close();
    store.setState({ isLive: false });
  }

  function reconnect(): void {
    disconnect();
    if (!connectivity.store.getState().isOnline) return;
    socket = api.openLiveSocket({
      onEvent,
      onReady() {
        failureCount = 0;
        store.setState({ isLive: true });
        onReady();
      },
      onClose() {
        failureCount += 1;
        store.setState({ isLive: false });
        retryTimer = setTimeout(reconnect, getBackoffDelayMs(failureCount));
        if (failureCount === 1) connectivity.probeServer();
      },
    });
  }

  const unsubscribe = connectivity.store.subscribe(reconnect);
  reconnect();

  return {
    store,
    reconnect,
    close() {
      unsubscribe();
      disconnect();
    },
  };
}
