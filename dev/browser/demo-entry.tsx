import { createBrowserDevice } from "../../app/src/platform/browser/browser-device";
import { renderApp } from "../../app/web/render-app";
import { createFaultStore } from "../memory-api/fault-settings";
import { createMemoryApi } from "../memory-api/memory-api";
import { createDevApp } from "../shell/create-dev-app";
import { openDemoBackend, resetDemoData } from "./demo-backend";
import { FaultPanel } from "./FaultPanel";
import { tabProfileStorage } from "./tab-profile-storage";

const serverUrl = window.location.origin;
const backend = await openDemoBackend(serverUrl);
const faults = createFaultStore();

renderApp(
  createDevApp({
    serverUrl,
    device: createBrowserDevice("solewright-demo"),
    inbox: backend.inbox,
    createApi: (device) => createMemoryApi({ backend, device, faults }),
    profileStorage: tabProfileStorage,
    settingsPanel: (
      <FaultPanel faults={faults} onReset={() => void resetDemoData()} />
    ),
  }),
);
