import { fileURLToPath } from "node:url";
import { viewDocument } from "@react-native-documents/viewer";
import { fakeDisk } from "../../../../../dev/phone/fake-native-fs";
import { resolveStorePath } from "../file-paths";
import { phoneExporter as exporter } from "../phone-exporter";
import { phoneFileStore } from "../phone-file-store";
import {
  CANCELLATION_ERROR,
  nativeDocumentPicker,
} from "./mock-document-picker";
import { PLATFORMS, selectPlatform } from "./phone-fixtures";

jest.mock("@dr.pogodin/react-native-fs", () =>
  jest.requireActual("../../../../../dev/phone/fake-native-fs"),
);
jest.mock("@react-native-documents/picker", () =>
  jest.requireActual("./mock-document-picker").loadDocumentPicker(),
);
jest.mock("@react-native-documents/viewer", () => ({
  viewDocument: jest.fn(),
}));

const SCAN = {
  path: "user/1",
  fileName: "Fuß #1.pdf",
  mime: "application/pdf",
};

function describeFileUri(uri) {
  const path = fileURLToPath(uri);
  return {
    name: path.split("/").at(-1),
    content: fakeDisk.getFile(path).toString(),
  };
}

function recordSavedFiles() {
  const savedFiles = [];
  nativeDocumentPicker.writeDocuments.mockImplementation(
    async ({ sourceUris }) => {
      // The system reads the file only after the user has chosen a destination.
      await new Promise(setImmediate);
      savedFiles.push(describeFileUri(sourceUris[0]));
      return [{ uri: "content://documents/1", error: null }];
    },
  );
  return savedFiles;
}

describe.each(PLATFORMS)("exporter on %s", (platform) => {
  beforeEach(async () => {
    selectPlatform(platform);
    await phoneFileStore.writeText(SCAN.path, "content");
  });

  it("hands the save dialog a copy called fileName", async () => {
    const savedFiles = recordSavedFiles();

    await exporter.saveFile(SCAN);

    expect(savedFiles).toEqual([{ name: SCAN.fileName, content: "content" }]);
  });

  it("saves two files that are requested together", async () => {
    const savedFiles = recordSavedFiles();

    await Promise.all([exporter.saveFile(SCAN), exporter.saveFile(SCAN)]);

    expect(savedFiles).toHaveLength(2);
  });

  it("resolves a cancelled save and keeps only the stored file", async () => {
    nativeDocumentPicker.writeDocuments.mockRejectedValue(CANCELLATION_ERROR);

    await exporter.saveFile(SCAN);

    expect(fakeDisk.listFiles()).toEqual([resolveStorePath(SCAN.path)]);
  });

  it("rejects when the save dialog resolves with an error", async () => {
    nativeDocumentPicker.writeDocuments.mockResolvedValue([
      { uri: "content://documents/1", error: "No space left" },
    ]);

    await expect(exporter.saveFile(SCAN)).rejects.toThrow("No space left");
  });

  it("opens the same file twice", async () => {
    await exporter.openFile(SCAN);
    await exporter.openFile(SCAN);

    const [{ uri }] = viewDocument.mock.calls[1];
    expect(describeFileUri(uri)).toEqual({
      name: SCAN.fileName,
      content: "content",
    });
  });

  it("leaves no copy of an opened file once its directory is removed", async () => {
    await exporter.openFile(SCAN);

    await phoneFileStore.remove("user");

    expect(fakeDisk.listFiles()).toEqual([]);
  });

  it("opens a printable page in the system viewer", async () => {
    await exporter.printPage({
      path: SCAN.path,
      fileName: "ticket.html",
      mime: "text/html",
    });

    const [{ uri, mimeType }] = viewDocument.mock.lastCall;
    expect(mimeType).toBe("text/html");
    expect(describeFileUri(uri)).toEqual({
      name: "ticket.html",
      content: "content",
    });
  });
});
