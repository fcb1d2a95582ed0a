import "react-native-get-random-values";
import "intl-pluralrules";
import { AppRegistry } from "react-native";
import { name } from "../../app/app.json";
import { createHttpApi } from "../../app/src/core/api/http-api";
import { createPhoneDevice } from "../../app/src/platform/phone/phone-device";
import { DEV_SERVER_URL as serverUrl } from "../dev-server-address";
import { createDevApp } from "../shell/create-dev-app";
import { createHttpInbox } from "../shell/http-inbox";

const DevApp = createDevApp({
  serverUrl,
  device: createPhoneDevice(),
  inbox: createHttpInbox(serverUrl),
  createApi: (device) => createHttpApi({ serverUrl, device }),
});

AppRegistry.registerComponent(name, () => DevApp);
