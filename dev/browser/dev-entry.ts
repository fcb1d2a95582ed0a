import { createHttpApi } from "../../app/src/core/api/http-api";
import { createBrowserDevice } from "../../app/src/platform/browser/browser-device";
import { renderApp } from "../../app/web/render-app";
import { createDevApp } from "../shell/create-dev-app";
import { createHttpInbox } from "../shell/http-inbox";
import { tabProfileStorage } from "./tab-profile-storage";

const serverUrl = window.location.origin;

renderApp(
  createDevApp({
    serverUrl,
    device: createBrowserDevice("solewright-dev"),
    inbox: createHttpInbox(serverUrl),
    createApi: (device) => createHttpApi({ serverUrl, device }),
    profileStorage: tabProfileStorage,
  }),
);
