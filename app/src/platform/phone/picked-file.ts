import { copyFile, read, stat } from "@dr.pogodin/react-native-fs";
import { Mutex } from "async-mutex";
import { Platform } from "react-native";
import { Images } from "react-native-nitro-image";
import type { DecodedImage, ImageFormat, PickedFile } from "../../core/device";
import {
  disposeAfter,
  flattenOnWhite,
  shrinkToPhotoSize,
  transformBitmap,
} from "./bitmap-operations";
import {
  IDENTITY_TRANSFORM,
  readUprightTransform,
  type ImageTransform,
} from "../exif-orientation";
import { prepareStorePath, unlinkIfPresent } from "./file-paths";
import { wrapBitmap } from "./phone-images";

const METADATA_HEADER_BYTES = 128 * 1024;

/** A 50 MP photo decodes to 200 MB, so only one is at full resolution at a time. */
const decodeMutex = new Mutex();

/** Wraps a picker's temporary copy at `absolutePath`. */
export async function openPickedFile(
  absolutePath: string,
  name: string,
): Promise<PickedFile> {
  const { size: byteCount } = await stat(absolutePath);

  async function readBytes(
    offset: number,
    maxLength: number,
  ): Promise<Uint8Array> {
    const length = Math.min(maxLength, byteCount - offset);
    // Android rejects a read at the end of the file, and iOS reads everything for length 0.
    if (length <= 0) return new Uint8Array();
    return decodeBase64(await read(absolutePath, length, offset, "base64"));
  }

  return {
    name,
    byteCount,
    readBytes,
    async decodeImage(format) {
      // iOS applies the EXIF orientation itself when it draws.
      const transform =
        Platform.OS === "ios"
          ? IDENTITY_TRANSFORM
          : await readUprightTransform(
              await readBytes(0, METADATA_HEADER_BYTES),
            );
      return decodeImageFile(absolutePath, format, transform);
    },
    async copyTo(path) {
      await copyFile(absolutePath, await prepareStorePath(path));
    },
    release: () => unlinkIfPresent(absolutePath),
  };
}

async function decodeImageFile(
  absolutePath: string,
  format: ImageFormat,
  transform: ImageTransform,
): Promise<DecodedImage> {
  const scaled = await decodeMutex.runExclusive(async () =>
    disposeAfter(
      await Images.loadFromFileAsync(absolutePath),
      shrinkToPhotoSize,
    ),
  );
  const upright =
    transform === IDENTITY_TRANSFORM
      ? scaled
      : await disposeAfter(scaled, () => transformBitmap(scaled, transform));
  return wrapBitmap(
    format === "jpeg" ? upright : await disposeAfter(upright, flattenOnWhite),
  );
}

function decodeBase64(base64: string): Uint8Array {
  return Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
}
