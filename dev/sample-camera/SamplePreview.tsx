import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  type ReactElement,
} from "react";
import { Image, StyleSheet } from "react-native";
import { v4 as createUuid } from "uuid";
import {
  useDevice,
  type CameraCapabilities,
  type CameraPreviewProps,
  type DecodedImage,
  type Device,
} from "../../app/src/core/device";
import { getSamplePhotoUrl } from "../dev-server-address";

const DOWNLOAD_TIMEOUT_MS = 30_000;

const CAPABILITIES: CameraCapabilities = {
  hasTorch: false,
  canSwitchFacing: false,
  isPreviewMirrored: false,
};

async function downloadImage(
  { files, images }: Device,
  url: string,
): Promise<DecodedImage> {
  const path = `sample-camera/${createUuid()}.jpg`;
  try {
    await files.download({
      url,
      path,
      headers: {},
      timeoutMs: DOWNLOAD_TIMEOUT_MS,
    });
    return await images.loadImage(path);
  } finally {
    await files.remove(path);
  }
}

interface SamplePreviewProps extends Pick<
  CameraPreviewProps,
  "ref" | "framing" | "onReady"
> {
  readonly serverUrl: string;
}

export function SamplePreview({
  ref,
  framing: { slot, isRotated },
  onReady,
  serverUrl,
}: SamplePreviewProps): ReactElement {
  const device = useDevice();
  const url = getSamplePhotoUrl(serverUrl, slot, { isRotated });

  const reportReady = useEffectEvent(() => onReady(CAPABILITIES));
  useEffect(() => reportReady(), []);

  useImperativeHandle(ref, () => ({
    capturePhoto: () => downloadImage(device, url),
    samplePreview: () => Promise.resolve(null),
  }));

  return (
    <Image
      aria-label="Sample photo, shown because this device has no camera"
      source={{ uri: url }}
      style={StyleSheet.absoluteFill}
    />
  );
}
