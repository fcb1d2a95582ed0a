import type { ComponentType, ReactElement, ReactNode } from "react";
import type { SolewrightApi } from "../../app/src/core/api/solewright-api";
import type { Device } from "../../app/src/core/device";
import { createSolewrightApp } from "../../app/src/solewright-app";
import type { Inbox } from "../inbox";
import { addSampleCamera } from "../sample-camera/add-sample-camera";
import { DevShell } from "./DevShell";
import {
  createSecretProfileStorage,
  scopeSecrets,
  type Profile,
  type ProfileStorage,
} from "./profiles";
import { createShellStore, type AppInstance } from "./shell-store";

interface DevAppOptions {
  readonly device: Device;
  readonly serverUrl: string;
  readonly inbox: Inbox;
  readonly createApi: (device: Device) => SolewrightApi;
  readonly profileStorage?: ProfileStorage;
  /** Adds a button to the bar that shows this panel. */
  readonly settingsPanel?: ReactNode;
}

/** The root component of every dev entry: the app, the test logins, the inbox and the sample camera. */
export function createDevApp({
  device: baseDevice,
  serverUrl,
  inbox,
  createApi,
  profileStorage = createSecretProfileStorage(baseDevice.secrets),
  settingsPanel,
}: DevAppOptions): ComponentType {
  function createInstance(profile: Profile): AppInstance {
    const secrets = scopeSecrets(baseDevice.secrets, profile);
    const device = addSampleCamera({ ...baseDevice, secrets }, serverUrl);
    const client = createApi(device);
    const api: SolewrightApi = {
      ...client,
      // The bar must not show an older code while the app asks for the new one.
      requestCode: (email) =>
        client.requestCode(email).then(store.getState().refreshStatus),
    };
    return {
      profile,
      secrets,
      api,
      App: createSolewrightApp({ api, device, serverUrl }),
    };
  }

  const store = createShellStore({ inbox, profileStorage, createInstance });
  void store.getState().restoreProfile();

  return function DevApp(): ReactElement {
    return <DevShell store={store} settingsPanel={settingsPanel} />;
  };
}
