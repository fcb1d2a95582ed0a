/** The part of react-native-vision-camera that the app uses, as its native source behaves. */
import { createElement, useImperativeHandle } from "react";
import { Platform, View } from "react-native";
import sharp from "sharp";
import { decodeBitmap } from "./fake-nitro-image";
import { createQuadrantJpeg } from "./phone-fixtures";

export const cameraMocks = {
  capturePhoto: jest.fn(),
  setTorchMode: jest.fn(async () => {}),
  takeSnapshot: jest.fn(),
};

export const VisionCamera = {
  cameraPermissionStatus: "authorized",
  requestCameraPermission: jest.fn(),
};

export const getDefaultCameraDevice = jest.fn();

export const usePhotoOutput = () => cameraMocks;

export function Camera({ ref, ...props }) {
  useImperativeHandle(ref, () => ({
    controller: cameraMocks,
    preview: cameraMocks,
  }));
  return createElement(View, { testID: "camera", ...props });
}

/** A photo from a landscape sensor: Android rotates its pixels, and iOS only sets a flag. */
export async function createPhoto({ width, height, isMirrored = false }) {
  const orientation = isMirrored ? 5 : 6;
  const jpeg = await createQuadrantJpeg({ width, height, orientation });
  const bytes =
    Platform.OS === "ios" ? jpeg : await sharp(jpeg).autoOrient().toBuffer();
  return {
    isMirrored,
    toImageAsync: () => decodeBitmap(bytes),
    dispose: jest.fn(),
  };
}
