import { focusManager, onlineManager } from "@tanstack/react-query";
import { AppState } from "react-native";
import type { SolewrightApi } from "./api/solewright-api";
import {
  createSessionController,
  type SessionController,
} from "./auth/session-controller";
import {
  startConnectivityMonitor,
  type ConnectivityMonitor,
} from "./connectivity/connectivity-monitor";
import type { Device } from "./device";
import { createRequiredContext } from "./required-context";

/** What an entry point hands in. */
export interface AppDependencies {
  readonly api: SolewrightApi;
  readonly device: Device;
  /** The server's origin, for links and the privacy page. */
  readonly serverUrl: string;
}

export interface AppServices extends AppDependencies {
  readonly connectivity: ConnectivityMonitor;
  readonly sessions: SessionController;
  readonly close: () => Promise<void>;
}

export const [AppServicesProvider, useAppServices] =
  createRequiredContext<AppServices>("AppServicesProvider");

export function startAppServices(dependencies: AppDependencies): AppServices {
  const { api, device } = dependencies;
  const connectivity = startConnectivityMonitor(api, device.network);
  const sessions = createSessionController(api, device, connectivity);

  onlineManager.setEventListener((setOnline) => {
    setOnline(connectivity.store.getState().isOnline);
    return connectivity.store.subscribe(({ isOnline }) => setOnline(isOnline));
  });

  const appStateSubscription = AppState.addEventListener(
    "change",
    (appState) => {
      focusManager.setFocused(appState === "active");
      if (appState !== "active") return;
      connectivity.probeServer();
      const state = sessions.store.getState();
      if (state.status === "signed_in") state.session.live.reconnect();
    },
  );

  void sessions.restoreSession();

  return {
    ...dependencies,
    connectivity,
    sessions,
    close() {
      appStateSubscription.remove();
      connectivity.close();
      return sessions.close();
    },
  };
}
