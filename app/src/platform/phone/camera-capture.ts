import { Platform } from "react-native";
import type { CameraPhotoOutput, CameraRef } from "react-native-vision-camera";
import {
  getViewfinderCrop,
  PREVIEW_SAMPLE_SIZE,
  type DecodedImage,
  type GrayscaleImage,
} from "../../core/device";
import {
  cropBitmap,
  disposeAfter,
  mirrorBitmap,
  sampleGrayscale,
  shrinkToPhotoSize,
} from "./bitmap-operations";
import { wrapBitmap } from "./phone-images";

export async function captureViewfinderPhoto(
  photoOutput: CameraPhotoOutput,
): Promise<DecodedImage> {
  const photo = await photoOutput.capturePhoto({ flashMode: "off" }, {});
  const { isMirrored } = photo;
  const frame = await disposeAfter(photo, () => photo.toImageAsync());
  const scaled = await disposeAfter(frame, shrinkToPhotoSize);
  const cropped = await disposeAfter(scaled, () =>
    cropBitmap(scaled, getViewfinderCrop(scaled)),
  );
  // A mirrored left foot would pass for a right one.
  return wrapBitmap(
    isMirrored ? await disposeAfter(cropped, mirrorBitmap) : cropped,
  );
}

export async function sampleCameraPreview(
  camera: CameraRef | null,
): Promise<GrayscaleImage | null> {
  // The library has no preview snapshot on iOS. Android rejects one until a frame is drawn.
  if (Platform.OS === "ios") return null;
  const snapshot = await camera?.preview?.takeSnapshot().catch(() => null);
  if (!snapshot) return null;
  return disposeAfter(snapshot, () =>
    sampleGrayscale(snapshot, PREVIEW_SAMPLE_SIZE),
  );
}
