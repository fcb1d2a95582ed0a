import { useKeepAwake } from "@sayem314/react-native-keep-awake";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { createRef } from "react";
import { onPermissionGranted } from "../camera-permission";
import { PhoneCameraPreview } from "../camera-preview";
import { decodeBitmap, liveBitmaps } from "./fake-nitro-image";
import {
  cameraMocks,
  createPhoto,
  getDefaultCameraDevice,
  VisionCamera,
} from "./fake-vision-camera";
import {
  createQuadrantJpeg,
  emitAppState,
  PLATFORMS,
  readQuadrants,
  selectPlatform,
  UPRIGHT_QUADRANTS,
} from "./phone-fixtures";

jest.mock("@dr.pogodin/react-native-fs", () =>
  jest.requireActual("../../../../../dev/phone/fake-native-fs"),
);
jest.mock("@sayem314/react-native-keep-awake", () => ({
  useKeepAwake: jest.fn(),
}));
jest.mock("react-native-nitro-image", () =>
  jest.requireActual("./fake-nitro-image"),
);
jest.mock("react-native-vision-camera", () =>
  jest.requireActual("./fake-vision-camera"),
);

const BACK_DEVICE = { id: "0", position: "back", hasTorch: true };
const FRONT_DEVICE = { id: "1", position: "front", hasTorch: false };

async function renderPreview({
  devices = [BACK_DEVICE, FRONT_DEVICE],
  ...overrides
} = {}) {
  getDefaultCameraDevice.mockImplementation(async (facing) =>
    devices.find(({ position }) => position === facing),
  );
  const props = {
    ref: createRef(),
    facing: "back",
    isTorchOn: false,
    onReady: jest.fn(),
    onFailure: jest.fn(),
    ...overrides,
  };
  render(<PhoneCameraPreview {...props} />);
  await act(async () => {});
  return props;
}

function emitCameraEvent(eventName, ...eventArguments) {
  fireEvent(screen.getByTestId("camera"), eventName, ...eventArguments);
}

afterEach(() => {
  VisionCamera.cameraPermissionStatus = "authorized";
  liveBitmaps.clear();
});

describe.each(PLATFORMS)("camera on %s", (platform) => {
  beforeEach(() => selectPlatform(platform));

  it("keeps the screen awake", async () => {
    await renderPreview();

    expect(useKeepAwake).toHaveBeenCalled();
  });

  it("reports its capabilities when the preview starts", async () => {
    const { onReady } = await renderPreview();
    expect(onReady).not.toHaveBeenCalled();

    emitCameraEvent("previewStarted");

    expect(onReady).toHaveBeenCalledWith({
      hasTorch: true,
      canSwitchFacing: true,
      isPreviewMirrored: false,
    });
  });

  it("uses the front camera when it is the only one", async () => {
    const { onReady } = await renderPreview({ devices: [FRONT_DEVICE] });

    emitCameraEvent("previewStarted");

    expect(onReady).toHaveBeenCalledWith({
      hasTorch: false,
      canSwitchFacing: false,
      isPreviewMirrored: true,
    });
  });

  it("reports an absent camera without requesting the permission", async () => {
    VisionCamera.cameraPermissionStatus = "not-determined";

    const { onFailure } = await renderPreview({ devices: [] });

    expect(onFailure).toHaveBeenCalledWith("absent");
    expect(VisionCamera.requestCameraPermission).not.toHaveBeenCalled();
  });

  it("reports a denied permission", async () => {
    VisionCamera.cameraPermissionStatus = "not-determined";
    VisionCamera.requestCameraPermission.mockResolvedValue(false);

    const { onFailure } = await renderPreview();

    expect(onFailure).toHaveBeenCalledWith("denied");
  });

  it("announces a permission granted in the settings once", () => {
    const listener = jest.fn();
    VisionCamera.cameraPermissionStatus = "denied";
    onPermissionGranted(listener);
    emitAppState("background");

    VisionCamera.cameraPermissionStatus = "authorized";
    emitAppState("active");
    emitAppState("active");

    expect(listener).toHaveBeenCalledTimes(1);
  });

  it.each([
    ["error", new Error("Camera is disabled"), [["busy"]]],
    [
      "interruptionStarted",
      "video-device-in-use-by-another-client",
      [["busy"]],
    ],
    ["interruptionStarted", "video-device-not-available-in-background", []],
  ])(
    "maps %s with %s to the failures %j",
    async (eventName, cause, expectedCalls) => {
      const { onFailure } = await renderPreview();

      emitCameraEvent(eventName, cause);

      expect(onFailure.mock.calls).toEqual(expectedCalls);
    },
  );

  it("stops in the background", async () => {
    await renderPreview();

    act(() => emitAppState("background"));

    expect(screen.getByTestId("camera")).toHaveProp("isActive", false);
  });

  it("orients photos by the interface, not the accelerometer", async () => {
    await renderPreview();

    expect(screen.getByTestId("camera")).toHaveProp(
      "orientationSource",
      "interface",
    );
  });

  it.each([
    ["back", [["on"]]],
    ["front", []],
  ])(
    "sends the started %s camera the torch modes %j",
    async (facing, expectedCalls) => {
      await renderPreview({ facing, isTorchOn: true });
      expect(cameraMocks.setTorchMode).not.toHaveBeenCalled();

      emitCameraEvent("previewStarted");

      expect(cameraMocks.setTorchMode.mock.calls).toEqual(expectedCalls);
    },
  );

  it.each([
    [{ width: 72, height: 96 }, UPRIGHT_QUADRANTS],
    [{ width: 72, height: 128 }, UPRIGHT_QUADRANTS],
    [{ width: 72, height: 96, isMirrored: true }, [80, 0, 240, 160]],
  ])(
    "turns the frame %j into an upright, unmirrored 3:4 photo",
    async (frame, expectedQuadrants) => {
      cameraMocks.capturePhoto.mockResolvedValue(await createPhoto(frame));
      const { ref } = await renderPreview();

      const image = await ref.current.capturePhoto();

      expect(image).toMatchObject({ width: 72, height: 96 });
      expect(await readQuadrants(image)).toEqual(expectedQuadrants);
    },
  );

  it("frees the photo and every intermediate bitmap", async () => {
    const photo = await createPhoto({
      width: 72,
      height: 128,
      isMirrored: true,
    });
    cameraMocks.capturePhoto.mockResolvedValue(photo);
    const { ref } = await renderPreview();

    await ref.current.capturePhoto();

    expect(photo.dispose).toHaveBeenCalled();
    expect(liveBitmaps.size).toBe(1);
  });
});

describe("preview sample", () => {
  it.each([
    ["android", expect.objectContaining({ width: 48, height: 64 })],
    ["ios", null],
  ])(
    "follows the library's snapshot support on %s",
    async (platform, expected) => {
      selectPlatform(platform);
      const frame = await createQuadrantJpeg({ width: 300, height: 400 });
      cameraMocks.takeSnapshot.mockImplementation(() => decodeBitmap(frame));
      const { ref } = await renderPreview();

      expect(await ref.current.samplePreview()).toEqual(expected);
    },
  );

  it("is null before Android draws the first frame", async () => {
    selectPlatform("android");
    cameraMocks.takeSnapshot.mockRejectedValue(
      new Error("PreviewView isn't ready yet!"),
    );
    const { ref } = await renderPreview();

    expect(await ref.current.samplePreview()).toBeNull();
  });
});
