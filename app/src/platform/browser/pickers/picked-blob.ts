import type { PickedFile } from "../../../core/device";
import type { BlobFileStore } from "../blob-file-store";
import { decodeImageBlob } from "../images/browser-image-loader";

export function wrapPickedFiles(
  fileList: FileList,
  files: BlobFileStore,
): PickedFile[] {
  return [...fileList].map((file) => ({
    name: file.name,
    byteCount: file.size,
    readBytes: async (offset, length) =>
      new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
    decodeImage: (format) => decodeImageBlob(file, format, files),
    // A stored File can remain a reference to the original, which the user may move or delete.
    copyTo: async (path) =>
      files.writeBlob(path, new Blob([await file.arrayBuffer()])),
    release: () => Promise.resolve(),
  }));
}
