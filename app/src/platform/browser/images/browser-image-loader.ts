import type {
  DecodedImage,
  ImageFormat,
  ImageLoader,
} from "../../../core/device";
import type { BlobFileStore } from "../blob-file-store";
import { wrapImageSource } from "./canvas-image";
import { decodeTiff } from "./decode-tiff";

/** Each decoder applies the file's orientation. */
async function decodeBitmap(
  blob: Blob,
  format: ImageFormat,
): Promise<ImageBitmap> {
  if (format === "heic") {
    const { heicTo } = await import(
      /* webpackChunkName: "heic" */ "heic-to/csp"
    );
    return heicTo({ blob, type: "bitmap" });
  }
  if (format === "tiff") return decodeTiff(await blob.arrayBuffer());
  return createImageBitmap(blob);
}

export async function decodeImageBlob(
  blob: Blob,
  format: ImageFormat,
  files: BlobFileStore,
): Promise<DecodedImage> {
  return wrapImageSource(await decodeBitmap(blob, format), files);
}

export function createBrowserImageLoader(files: BlobFileStore): ImageLoader {
  return {
    loadImage: async (path) =>
      decodeImageBlob(await files.readBlob(path), "jpeg", files),
  };
}
