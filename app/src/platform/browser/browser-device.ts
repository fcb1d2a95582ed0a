import type { Device } from "../../core/device";
import { createBlobFileStore, type BlobFileStore } from "./blob-file-store";
import { createBrowserExporter } from "./browser-exporter";
import { browserKeyboard } from "./browser-keyboard";
import { browserNetwork } from "./browser-network";
import { createBrowserCamera } from "./camera/browser-camera";
import { createBrowserImageLoader } from "./images/browser-image-loader";
import { openBlobRecords, openSecretStore } from "./indexed-db";
import { createBrowserPickers } from "./pickers/browser-pickers";
import { createTabCoordinator } from "./tab-coordinator";

export interface BrowserDevice extends Device {
  readonly files: BlobFileStore;
}

/** Tabs that use the same `storageName` share one sign-in and one set of files. */
export function createBrowserDevice(storageName: string): BrowserDevice {
  const files = createBlobFileStore(openBlobRecords(`${storageName}-files`));
  return {
    files,
    camera: createBrowserCamera(files),
    pickers: createBrowserPickers(files),
    images: createBrowserImageLoader(files),
    secrets: openSecretStore(`${storageName}-secrets`),
    network: browserNetwork,
    instances: createTabCoordinator(storageName),
    keyboard: browserKeyboard,
    exporter: createBrowserExporter(files),
  };
}
