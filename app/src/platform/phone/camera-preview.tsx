import { useKeepAwake } from "@sayem314/react-native-keep-awake";
import { useEffect, useEffectEvent, useState, type ReactNode } from "react";
import {
  getDefaultCameraDevice,
  type CameraDevice,
} from "react-native-vision-camera";
import type { CameraFailure, CameraPreviewProps } from "../../core/device";
import { ensureCameraPermission } from "./camera-permission";
import { CameraStream } from "./camera-stream";

type CameraAccess = CameraDevice[] | CameraFailure;

async function requestCameraAccess(): Promise<CameraAccess> {
  const defaults = await Promise.all([
    getDefaultCameraDevice("back"),
    getDefaultCameraDevice("front"),
  ]);
  const devices = defaults.filter((device) => device !== undefined);
  if (devices.length === 0) return "absent";
  return (await ensureCameraPermission()) ? devices : "denied";
}

/** Obtains the permission and chooses the device; `CameraStream` runs it. */
export function PhoneCameraPreview({
  facing,
  onReady,
  ...streamProps
}: CameraPreviewProps): ReactNode {
  const [devices, setDevices] = useState<CameraDevice[]>([]);
  useKeepAwake();

  const applyAccess = useEffectEvent((access: CameraAccess) => {
    if (Array.isArray(access)) setDevices(access);
    else streamProps.onFailure(access);
  });

  useEffect(() => {
    let isMounted = true;
    void requestCameraAccess()
      .catch(() => "busy" as const)
      .then((access) => {
        if (isMounted) applyAccess(access);
      });
    return () => {
      isMounted = false;
    };
  }, []);

  if (devices.length === 0) return null;
  const device =
    devices.find(({ position }) => position === facing) ?? devices[0];

  return (
    <CameraStream
      key={device.id}
      {...streamProps}
      device={device}
      onStreamStarted={() =>
        onReady({
          hasTorch: device.hasTorch,
          canSwitchFacing: devices.length > 1,
          isPreviewMirrored: device.position === "front",
        })
      }
    />
  );
}
