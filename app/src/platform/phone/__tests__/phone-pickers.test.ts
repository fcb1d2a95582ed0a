import { pathToFileURL } from "node:url";
import { launchCamera, launchImageLibrary } from "react-native-image-picker";
import { VisionCamera } from "react-native-vision-camera";
import { fakeDisk } from "../../../../../dev/phone/fake-native-fs";
import { phoneFileStore } from "../phone-file-store";
import { phonePickers as pickers } from "../phone-pickers";
import { openPickedFile } from "../picked-file";
import {
  CANCELLATION_ERROR,
  nativeDocumentPicker,
} from "./mock-document-picker";
import { PLATFORMS, selectPlatform, writeCacheFile } from "./phone-fixtures";

jest.mock("@dr.pogodin/react-native-fs", () =>
  jest.requireActual("../../../../../dev/phone/fake-native-fs"),
);
jest.mock("@react-native-documents/picker", () =>
  jest.requireActual("./mock-document-picker").loadDocumentPicker(),
);
jest.mock("react-native-nitro-image", () =>
  jest.requireActual("./fake-nitro-image"),
);
jest.mock("react-native-image-picker", () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));
jest.mock("react-native-vision-camera", () => ({
  VisionCamera: {
    cameraPermissionStatus: "not-determined",
    requestCameraPermission: jest.fn(),
  },
}));

function createAsset(fileName) {
  const uri = pathToFileURL(writeCacheFile(fileName, "bytes")).href;
  return { uri, fileName, fileSize: 999 };
}

describe.each(PLATFORMS)("pickers on %s", (platform) => {
  beforeEach(() => selectPlatform(platform));

  it("returns gallery files with their size on disk", async () => {
    const assets = [createAsset("left foot.jpg"), createAsset("Fuß.jpg")];
    launchImageLibrary.mockResolvedValue({ assets });

    expect(await pickers.pickFromGallery(6)).toMatchObject({
      status: "picked",
      files: [
        { name: "", byteCount: 5 },
        { name: "", byteCount: 5 },
      ],
    });
  });

  it("releases gallery files beyond maxCount", async () => {
    const assets = ["1.jpg", "2.jpg", "3.jpg"].map(createAsset);
    launchImageLibrary.mockResolvedValue({ assets });

    const { files } = await pickers.pickFromGallery(2);

    expect(files).toHaveLength(2);
    expect(fakeDisk.listFiles()).toHaveLength(2);
  });

  it.each([
    [{ didCancel: true }, "cancelled"],
    [{ errorCode: "permission" }, "denied"],
    [{ errorCode: "others" }, "failed"],
    [{ assets: [{ uri: "file:///never-downloaded.jpg" }] }, "failed"],
  ])("maps the gallery response %j to %s", async (response, status) => {
    launchImageLibrary.mockResolvedValue(response);

    expect(await pickers.pickFromGallery(1)).toEqual({ status });
  });

  it("opens the system camera once the permission is granted", async () => {
    VisionCamera.requestCameraPermission.mockResolvedValue(true);
    launchCamera.mockResolvedValue({ assets: [createAsset("1.jpg")] });

    expect(await pickers.captureWithSystemCamera()).toMatchObject({
      files: [{ byteCount: 5 }],
    });
  });

  it("keeps the system camera closed without the permission", async () => {
    VisionCamera.requestCameraPermission.mockResolvedValue(false);

    expect(await pickers.captureWithSystemCamera()).toEqual({
      status: "denied",
    });
    expect(launchCamera).not.toHaveBeenCalled();
  });

  it("imports a document through its local copy", async () => {
    nativeDocumentPicker.pick.mockResolvedValue([
      {
        uri: "content://documents/1",
        name: "Fuß 足.pdf",
        type: "application/pdf",
      },
    ]);
    nativeDocumentPicker.keepLocalCopy.mockResolvedValue([
      { status: "success", localUri: createAsset("document.tmp").uri },
    ]);

    const { files } = await pickers.pickDocument();
    await files[0].copyTo("user/scan.pdf");

    expect(files[0].name).toBe("Fuß 足.pdf");
    expect(await phoneFileStore.readText("user/scan.pdf")).toBe("bytes");
  });

  it("reports a document that cannot be copied", async () => {
    nativeDocumentPicker.pick.mockResolvedValue([
      { uri: "content://documents/1", name: null, type: null },
    ]);
    nativeDocumentPicker.keepLocalCopy.mockResolvedValue([
      { status: "error", copyError: "No data was copied" },
    ]);

    expect(await pickers.pickDocument()).toEqual({ status: "failed" });
  });

  it("reports a cancelled document pick", async () => {
    nativeDocumentPicker.pick.mockRejectedValue(CANCELLATION_ERROR);

    expect(await pickers.pickDocument()).toEqual({ status: "cancelled" });
  });

  it.each([
    [0, 2, [0, 128]],
    [1, 100, [128, 255]],
    [3, 1, []],
    [0, 0, []],
  ])(
    "reads from offset %i at most %i bytes",
    async (offset, length, expected) => {
      const file = await openPickedFile(
        writeCacheFile("1", [0, 128, 255]),
        "1",
      );

      expect([...(await file.readBytes(offset, length))]).toEqual(expected);
    },
  );
});
