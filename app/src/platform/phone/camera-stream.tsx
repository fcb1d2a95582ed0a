import {
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
  useSyncExternalStore,
  type ReactNode,
} from "react";
import { StyleSheet } from "react-native";
import {
  Camera,
  usePhotoOutput,
  type CameraDevice,
  type CameraRef,
} from "react-native-vision-camera";
import type { CameraPreviewProps } from "../../core/device";
import { isAppInForeground, subscribeToAppState } from "./app-state";
import { captureViewfinderPhoto, sampleCameraPreview } from "./camera-capture";

/** The smallest common 3:4 sensor size above the stored size: more pixels only slow the shutter. */
const TARGET_RESOLUTION = { width: 1944, height: 2592 };

interface CameraStreamProps extends Omit<
  CameraPreviewProps,
  "facing" | "onReady"
> {
  readonly device: CameraDevice;
  readonly onStreamStarted: () => void;
}

export function CameraStream({
  ref,
  device,
  isTorchOn,
  onStreamStarted,
  onFailure,
}: CameraStreamProps): ReactNode {
  const cameraRef = useRef<CameraRef>(null);
  const [isStreaming, setIsStreaming] = useState(false);
  const isActive = useSyncExternalStore(subscribeToAppState, isAppInForeground);
  const photoOutput = usePhotoOutput({ targetResolution: TARGET_RESOLUTION });

  useImperativeHandle(
    ref,
    () => ({
      capturePhoto: () => captureViewfinderPhoto(photoOutput),
      samplePreview: () => sampleCameraPreview(cameraRef.current),
    }),
    [photoOutput],
  );

  // Android rejects a torch request that is early, superseded or has no torch to switch.
  // The `torchMode` prop would report each of these as a camera failure.
  useEffect(() => {
    if (!isStreaming || !device.hasTorch) return;
    cameraRef.current?.controller
      ?.setTorchMode(isTorchOn ? "on" : "off")
      .catch((error) => console.warn("setTorchMode failed", error));
  }, [device, isStreaming, isTorchOn]);

  function reportBusy(): void {
    if (isAppInForeground()) onFailure("busy");
  }

  return (
    <Camera
      ref={cameraRef}
      style={StyleSheet.absoluteFill}
      device={device}
      isActive={isActive}
      outputs={[photoOutput]}
      // A 16:9 or stabilized preview would show less than the photo covers.
      constraints={[
        { resolutionBias: photoOutput },
        { previewStabilizationMode: "off" },
      ]}
      resizeMode="cover"
      // The default source is the accelerometer, which is arbitrary when the phone is flat.
      orientationSource="interface"
      // Android's default SurfaceView ignores its parent's rounded corners.
      implementationMode="compatible"
      enableNativeTapToFocusGesture
      onPreviewStarted={() => {
        setIsStreaming(true);
        onStreamStarted();
      }}
      onPreviewStopped={() => setIsStreaming(false)}
      onError={reportBusy}
      onInterruptionStarted={(reason) => {
        if (reason !== "video-device-not-available-in-background") reportBusy();
      }}
    />
  );
}
