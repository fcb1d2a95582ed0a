import { useEffect, useEffectEvent, useState } from "react";
import {
  useDevice,
  type CameraCapabilities,
  type CameraFacing,
  type CameraFailure,
} from "../../../core/device";
import { useAppStateChange } from "./use-app-state-change";

export interface CameraStatus {
  /** Null until the camera for the current facing has started. */
  readonly capabilities: CameraCapabilities | null;
  /** The preview is unmounted while this is set, so clearing it restarts the camera. */
  readonly failure: CameraFailure | null;
  readonly reportReady: (capabilities: CameraCapabilities) => void;
  readonly reportFailure: (failure: CameraFailure) => void;
  readonly restart: () => void;
}

export function useCameraStatus(facing: CameraFacing): CameraStatus {
  const { camera } = useDevice();
  const [started, setStarted] = useState<
    (CameraCapabilities & { facing: CameraFacing }) | null
  >(null);
  const [failure, setFailure] = useState<CameraFailure | null>(null);

  const restart = (): void => setFailure(null);
  const handlePermissionGranted = useEffectEvent(restart);
  useEffect(
    () => camera.onPermissionGranted(() => handlePermissionGranted()),
    [camera],
  );

  // Not after a denial: Android's permission dialog changes the app state too, which would loop.
  useAppStateChange("active", () => {
    if (failure === "busy") restart();
  });

  // A device with one camera keeps it running when the facing changes.
  const isCurrent = started?.facing === facing || !started?.canSwitchFacing;

  return {
    capabilities: isCurrent ? started : null,
    failure,
    reportReady: (capabilities) => setStarted({ ...capabilities, facing }),
    reportFailure(reportedFailure) {
      setStarted(null);
      setFailure(reportedFailure);
    },
    restart,
  };
}
