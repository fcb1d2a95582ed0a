import { stat } from "@dr.pogodin/react-native-fs";
import { Images, type Image as Bitmap } from "react-native-nitro-image";
import type { DecodedImage, ImageLoader } from "../../core/device";
import {
  mirrorBitmap,
  resizeBitmap,
  sampleGrayscale,
} from "./bitmap-operations";
import { prepareStorePath, resolveStorePath } from "./file-paths";

/** Takes ownership of `bitmap`, which must be upright and opaque. */
export function wrapBitmap(bitmap: Bitmap): DecodedImage {
  return {
    width: bitmap.width,
    height: bitmap.height,
    resize: async (size) => wrapBitmap(await resizeBitmap(bitmap, size)),
    rotateClockwise: async () => wrapBitmap(await bitmap.rotateAsync(90)),
    flipHorizontally: async () => wrapBitmap(await mirrorBitmap(bitmap)),
    readGrayscale: (size) => sampleGrayscale(bitmap, size),
    async saveJpeg(path, quality) {
      const absolutePath = await prepareStorePath(path);
      const qualityPercent = Math.round(quality * 100);
      await bitmap.saveToFileAsync(absolutePath, "jpg", qualityPercent);
      return (await stat(absolutePath)).size;
    },
    dispose: () => bitmap.dispose(),
  };
}

export const phoneImageLoader: ImageLoader = {
  async loadImage(path) {
    return wrapBitmap(await Images.loadFromFileAsync(resolveStorePath(path)));
  },
};
