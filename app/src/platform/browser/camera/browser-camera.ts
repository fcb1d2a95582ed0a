import type { CameraAdapter } from "../../../core/device";
import type { BlobFileStore } from "../blob-file-store";
import { OrientationSensor } from "./orientation-sensor";
import { playSignal } from "./tone-signals";
import { createVideoPreview } from "./video-preview";

function onPermissionGranted(listener: () => void): () => void {
  const controller = new AbortController();
  navigator.permissions
    .query({ name: "camera" })
    .then((permission) => {
      function handleChange(): void {
        if (permission.state === "granted") listener();
      }
      permission.addEventListener("change", handleChange, {
        signal: controller.signal,
      });
    })
    .catch((error) =>
      console.warn("Could not watch the camera permission", error),
    );
  return () => controller.abort();
}

export function createBrowserCamera(files: BlobFileStore): CameraAdapter {
  return {
    Preview: createVideoPreview(files),
    GravitySensor: OrientationSensor,
    openSettings: null,
    onPermissionGranted,
    playSignal,
  };
}
