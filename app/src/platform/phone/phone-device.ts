import { Linking } from "react-native";
import type { Device } from "../../core/device";
import { onPermissionGranted } from "./camera-permission";
import { PhoneCameraPreview } from "./camera-preview";
import { playSignal } from "./camera-signals";
import { PhoneGravitySensor } from "./gravity-sensor";
import { phoneExporter } from "./phone-exporter";
import { phoneFileStore } from "./phone-file-store";
import { phoneImageLoader } from "./phone-images";
import { createPhoneInstanceCoordinator } from "./phone-instances";
import { phoneKeyboard } from "./phone-keyboard";
import { createPhoneNetworkMonitor } from "./phone-network";
import { phonePickers } from "./phone-pickers";
import { phoneSecrets } from "./phone-secrets";

export function createPhoneDevice(): Device {
  return {
    camera: {
      Preview: PhoneCameraPreview,
      GravitySensor: PhoneGravitySensor,
      openSettings: () => Linking.openSettings(),
      onPermissionGranted,
      playSignal,
    },
    pickers: phonePickers,
    images: phoneImageLoader,
    files: phoneFileStore,
    secrets: phoneSecrets,
    network: createPhoneNetworkMonitor(),
    instances: createPhoneInstanceCoordinator(),
    keyboard: phoneKeyboard,
    exporter: phoneExporter,
  };
}
