import "react-native-get-random-values";
import "intl-pluralrules";
import { AppRegistry } from "react-native";
import { name, serverUrl } from "./app.json";
import { createHttpApi } from "./src/core/api/http-api";
import { createPhoneDevice } from "./src/platform/phone/phone-device";
import { createSolewrightApp } from "./src/solewright-app";

const device = createPhoneDevice();
const api = createHttpApi({ serverUrl, device });
const SolewrightApp = createSolewrightApp({ api, device, serverUrl });

AppRegistry.registerComponent(name, () => SolewrightApp);
