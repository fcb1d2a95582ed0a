import { useCallback, useState, type ReactElement } from "react";
import type {
  CameraFailure,
  CameraPreviewProps,
  Device,
} from "../../app/src/core/device";
import { SamplePreview } from "./SamplePreview";

/** Falls back to sample feet when `device` has no camera. A denied or busy camera still fails. */
export function addSampleCamera(device: Device, serverUrl: string): Device {
  const { camera } = device;

  function Preview({ onFailure, ...props }: CameraPreviewProps): ReactElement {
    const [isCameraAbsent, setCameraAbsent] = useState(false);
    const handleFailure = useCallback(
      (failure: CameraFailure) => {
        if (failure === "absent") setCameraAbsent(true);
        else onFailure(failure);
      },
      [onFailure],
    );

    return isCameraAbsent ? (
      <SamplePreview {...props} serverUrl={serverUrl} />
    ) : (
      <camera.Preview {...props} onFailure={handleFailure} />
    );
  }

  return { ...device, camera: { ...camera, Preview } };
}
