import { VisionCamera } from "react-native-vision-camera";
import { subscribeToAppState } from "./app-state";

function hasCameraPermission(): boolean {
  return VisionCamera.cameraPermissionStatus === "authorized";
}

export async function ensureCameraPermission(): Promise<boolean> {
  return hasCameraPermission() || VisionCamera.requestCameraPermission();
}

/** The permission changes only in the system settings, so each return to the app rechecks it. */
export function onPermissionGranted(listener: () => void): () => void {
  let wasGranted = hasCameraPermission();
  return subscribeToAppState(() => {
    const isGranted = hasCameraPermission();
    if (isGranted && !wasGranted) listener();
    wasGranted = isGranted;
  });
}
