import { Image } from "react-native";
import {
  convertToGrayscale,
  RGBA_LAYOUT,
  type DecodedImage,
  type PixelSize,
} from "../../../core/device";
import type { BlobFileStore } from "../blob-file-store";

type DrawingContext = OffscreenCanvasRenderingContext2D;

/** Whatever is drawn on the result is flattened on white. */
export function createWhiteCanvas({
  width,
  height,
}: PixelSize): DrawingContext {
  // Every canvas is read back, to be sampled or encoded, which is slow from the GPU.
  const context = new OffscreenCanvas(width, height).getContext("2d", {
    alpha: false,
    willReadFrequently: true,
  });
  if (!context) throw new Error(`Cannot allocate a ${width}x${height} canvas`);
  context.fillStyle = "white";
  context.fillRect(0, 0, width, height);
  return context;
}

/** A saved image is shown next, so it is decoded for display while it is written. */
function writeAndPrefetch(
  files: BlobFileStore,
  path: string,
  blob: Blob,
): Promise<void> {
  const objectUrl = URL.createObjectURL(blob);
  Image.prefetch(objectUrl).catch(() => {
    // The file was removed before it had loaded.
  });
  return files
    .writeBlob(path, blob)
    .finally(() => files.setDisplayUri(path, objectUrl));
}

/** Takes ownership of `source`. */
export function wrapImageSource(
  source: ImageBitmap | OffscreenCanvas,
  files: BlobFileStore,
): DecodedImage {
  const { width, height } = source;

  function drawScaled(size: PixelSize): DrawingContext {
    const context = createWhiteCanvas(size);
    // Bilinear filtering is several times faster, and skips no pixel down to half size.
    context.imageSmoothingQuality = size.width * 2 >= width ? "low" : "high";
    context.drawImage(source, 0, 0, size.width, size.height);
    return context;
  }

  function drawTransformed(size: PixelSize, matrix: number[]): DrawingContext {
    const context = createWhiteCanvas(size);
    context.setTransform(new DOMMatrix(matrix));
    context.drawImage(source, 0, 0);
    return context;
  }

  function wrapResult({ canvas }: DrawingContext): Promise<DecodedImage> {
    return Promise.resolve(wrapImageSource(canvas, files));
  }

  return {
    width,
    height,
    resize: (size) => wrapResult(drawScaled(size)),
    rotateClockwise: () =>
      wrapResult(
        drawTransformed({ width: height, height: width }, [
          0,
          1,
          -1,
          0,
          height,
          0,
        ]),
      ),
    flipHorizontally: () =>
      wrapResult(drawTransformed(source, [-1, 0, 0, 1, width, 0])),

    readGrayscale(size) {
      const { data } = drawScaled(size).getImageData(
        0,
        0,
        size.width,
        size.height,
      );
      return Promise.resolve(convertToGrayscale(data, size, RGBA_LAYOUT));
    },

    async saveJpeg(path, quality) {
      const canvas =
        source instanceof ImageBitmap ? drawScaled(source).canvas : source;
      const blob = await canvas.convertToBlob({ type: "image/jpeg", quality });
      await writeAndPrefetch(files, path, blob);
      return blob.size;
    },

    dispose() {
      if (source instanceof ImageBitmap) source.close();
      else source.width = source.height = 0;
    },
  };
}
