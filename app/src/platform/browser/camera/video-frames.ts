import {
  convertToGrayscale,
  getViewfinderCrop,
  PREVIEW_SAMPLE_SIZE,
  RGBA_LAYOUT,
  type DecodedImage,
  type GrayscaleImage,
  type PixelSize,
} from "../../../core/device";
import type { BlobFileStore } from "../blob-file-store";
import { createWhiteCanvas, wrapImageSource } from "../images/canvas-image";

/** Draws the part of the current frame that the viewfinder shows. Null when there is no frame. */
function drawViewfinderArea(
  video: HTMLVideoElement | null,
  size?: PixelSize,
): OffscreenCanvasRenderingContext2D | null {
  if (!video || video.readyState < video.HAVE_CURRENT_DATA) return null;
  const crop = getViewfinderCrop({
    width: video.videoWidth,
    height: video.videoHeight,
  });
  const { width, height } = size ?? crop;
  const context = createWhiteCanvas({ width, height });
  context.drawImage(
    video,
    crop.x,
    crop.y,
    crop.width,
    crop.height,
    0,
    0,
    width,
    height,
  );
  return context;
}

export function captureVideoFrame(
  video: HTMLVideoElement | null,
  files: BlobFileStore,
): Promise<DecodedImage> {
  const context = drawViewfinderArea(video);
  return context
    ? Promise.resolve(wrapImageSource(context.canvas, files))
    : Promise.reject(new Error("The video has no current frame"));
}

export function sampleVideoFrame(
  video: HTMLVideoElement | null,
): GrayscaleImage | null {
  const context = drawViewfinderArea(video, PREVIEW_SAMPLE_SIZE);
  if (!context) return null;
  const { data } = context.getImageData(
    0,
    0,
    PREVIEW_SAMPLE_SIZE.width,
    PREVIEW_SAMPLE_SIZE.height,
  );
  return convertToGrayscale(data, PREVIEW_SAMPLE_SIZE, RGBA_LAYOUT);
}
