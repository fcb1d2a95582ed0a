import {
  Fragment,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
} from "react";
import { ScrollView, View } from "react-native";
import sharp from "sharp";
import { renderSamplePhoto } from "../../../../dev/sample-feet/render-sample-photo";

async function decodeImage(files, bytes) {
  const { width, height } = await sharp(bytes).metadata();
  const decodeResult = async (pipeline) =>
    decodeImage(files, await pipeline.toBuffer());
  const resize = (size) => sharp(bytes).resize({ ...size, fit: "fill" });
  return {
    width,
    height,
    resize: (size) => decodeResult(resize(size)),
    rotateClockwise: () => decodeResult(sharp(bytes).rotate(90)),
    flipHorizontally: () => decodeResult(sharp(bytes).flop()),
    readGrayscale: async (size) => ({
      ...size,
      pixels: await resize(size).grayscale().raw().toBuffer(),
    }),
    async saveJpeg(path) {
      await files.writeBlob(path, new Blob([bytes]));
      return bytes.length;
    },
    dispose() {},
  };
}

function createCamera(files) {
  function Preview({ ref, framing, onReady }) {
    useImperativeHandle(ref, () => ({
      capturePhoto: async () =>
        decodeImage(files, await renderSamplePhoto(framing.slot)),
      samplePreview: async () => null,
    }));
    const reportReady = useEffectEvent(() =>
      onReady({
        hasTorch: false,
        canSwitchFacing: true,
        isPreviewMirrored: false,
      }),
    );
    useEffect(() => reportReady(), []);
    return null;
  }

  return {
    Preview,
    GravitySensor: () => null,
    openSettings: jest.fn(async () => {}),
    onPermissionGranted: () => () => {},
    playSignal: jest.fn(),
  };
}

/** Completes `memoryDevice` with a camera that shoots sample feet, pickers that are cancelled and a recording exporter. */
export function createTestDevice(memoryDevice) {
  const { files, blobs } = memoryDevice;
  const createPicker = () => jest.fn(async () => ({ status: "cancelled" }));
  return {
    ...memoryDevice,
    camera: createCamera(files),
    images: {
      loadImage: async (path) =>
        decodeImage(files, Buffer.from(await blobs.get(path).arrayBuffer())),
    },
    pickers: {
      pickFromGallery: createPicker(),
      pickDocument: createPicker(),
      captureWithSystemCamera: createPicker(),
      DropZone: null,
    },
    keyboard: {
      Provider: Fragment,
      AvoidingView: View,
      FormScrollView: ScrollView,
      onShortcut: () => () => {},
    },
    exporter: {
      saveFile: jest.fn(async () => {}),
      openFile: jest.fn(async () => {}),
      printPage: jest.fn(async () => {}),
    },
  };
}
