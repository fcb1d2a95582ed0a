import { AppState, Platform } from "react-native";
import sharp from "sharp";
import {
  CachesDirectoryPath,
  fakeDisk,
  resetNativeFs,
} from "../../../../../dev/phone/fake-native-fs";

export const PLATFORMS = ["ios", "android"];

/** Luma of the top left, top right, bottom left and bottom right quadrant. */
export const UPRIGHT_QUADRANTS = [0, 80, 160, 240];

/** Where the EXIF standard stores each upright quadrant, for orientations 1 to 8. */
const STORED_QUADRANTS = {
  1: [0, 80, 160, 240],
  2: [80, 0, 240, 160],
  3: [240, 160, 80, 0],
  4: [160, 240, 0, 80],
  5: [0, 160, 80, 240],
  6: [80, 240, 0, 160],
  7: [240, 80, 160, 0],
  8: [160, 0, 240, 80],
};

export function selectPlatform(platform) {
  Platform.OS = platform;
  AppState.currentState = "active";
  resetNativeFs(platform);
  jest.clearAllMocks();
}

export function emitAppState(state) {
  AppState.currentState = state;
  for (const [, listener] of AppState.addEventListener.mock.calls) {
    listener(state);
  }
}

/** A JPEG that shows UPRIGHT_QUADRANTS at `width` by `height` once `orientation` is applied. */
export function createQuadrantJpeg({
  width = 48,
  height = 64,
  orientation = 1,
} = {}) {
  const storedSize = orientation >= 5 ? [height, width] : [width, height];
  return sharp(Buffer.from(STORED_QUADRANTS[orientation]), {
    raw: { width: 2, height: 2, channels: 1 },
  })
    .resize(...storedSize, { fit: "fill", kernel: "nearest" })
    .withMetadata({ orientation })
    .jpeg({ quality: 100 })
    .toBuffer();
}

export async function readQuadrants(image) {
  const { pixels } = await image.readGrayscale({ width: 4, height: 4 });
  return [0, 3, 12, 15].map((index) => Math.round(pixels[index] / 80) * 80);
}

export function writeCacheFile(name, bytes) {
  const path = `${CachesDirectoryPath}/${name}`;
  fakeDisk.putFile(path, Buffer.from(bytes));
  return path;
}
