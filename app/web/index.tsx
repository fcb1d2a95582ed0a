import { createHttpApi } from "../src/core/api/http-api";
import { createBrowserDevice } from "../src/platform/browser/browser-device";
import { createSolewrightApp } from "../src/solewright-app";
import { renderApp } from "./render-app";
import { registerServiceWorker } from "./service-worker-registration";

const serverUrl = window.location.origin;
const device = createBrowserDevice("solewright");
const api = createHttpApi({ serverUrl, device });

renderApp(createSolewrightApp({ api, device, serverUrl }));
registerServiceWorker();
