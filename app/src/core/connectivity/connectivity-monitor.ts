import { hasErrorCode } from "@solewright/domain";
import { createStore, type StoreApi } from "zustand/vanilla";
import type { HealthApi } from "../api/solewright-api";
import { getBackoffDelayMs } from "../backoff";
import type { NetworkMonitor } from "../device";

export interface ConnectivityState {
  readonly isOnline: boolean;
}

export interface ConnectivityMonitor {
  readonly store: StoreApi<ConnectivityState>;
  readonly probeServer: () => void;
  readonly close: () => void;
}

/**
 * The app is offline when its own server does not answer. The system's network
 * state is often wrong, so it only prompts a probe.
 */
export function startConnectivityMonitor(
  api: HealthApi,
  network: NetworkMonitor,
): ConnectivityMonitor {
  const store = createStore<ConnectivityState>(() => ({ isOnline: true }));
  let latestProbeId = 0;
  let isProbing = false;
  let failureCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function cancelProbes(): void {
    clearTimeout(retryTimer);
    latestProbeId += 1;
  }

  function recordResult(probeId: number, isOnline: boolean): void {
    if (probeId !== latestProbeId) return;
    isProbing = false;
    failureCount = isOnline ? 0 : failureCount + 1;
    if (!isOnline)
      retryTimer = setTimeout(probeServer, getBackoffDelayMs(failureCount));
    if (isOnline !== store.getState().isOnline) store.setState({ isOnline });
  }

  function probeServer(): void {
    cancelProbes();
    const probeId = latestProbeId;
    isProbing = true;
    api.checkHealth().then(
      () => recordResult(probeId, true),
      (error) => recordResult(probeId, !hasErrorCode(error, "unreachable")),
    );
  }

  const subscriptions = [
    network.onChange(probeServer),
    api.onUnreachable(() => {
      // Requests that time out in turn would supersede each probe before its own timeout.
      if (!isProbing) probeServer();
    }),
  ];

  return {
    store,
    probeServer,
    close() {
      cancelProbes();
      for (const unsubscribe of subscriptions) unsubscribe();
    },
  };
}
