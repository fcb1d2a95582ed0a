import {
  copyFile,
  exists,
  readdir,
  readFile,
  writeFile,
} from "@dr.pogodin/react-native-fs";
import type { FileStore } from "../../core/device";
import { downloadToStore } from "./file-download";
import {
  convertPathToUri,
  prepareStorePath,
  resolveStorePath,
  unlinkIfPresent,
} from "./file-paths";

/** Rejects for a missing file, which an upload would misreport as a network failure. */
async function getExistingFileUri(path: string): Promise<string> {
  const absolutePath = resolveStorePath(path);
  if (!(await exists(absolutePath))) throw new Error(`No file at ${path}`);
  return convertPathToUri(absolutePath);
}

export const phoneFileStore: FileStore = {
  readText: (path) => readFile(resolveStorePath(path), "utf8"),

  async writeText(path, text) {
    await writeFile(await prepareStorePath(path), text, "utf8");
  },

  async listDirectory(directory) {
    const absolutePath = resolveStorePath(directory);
    return (await exists(absolutePath)) ? readdir(absolutePath) : [];
  },

  exists: (path) => exists(resolveStorePath(path)),

  async copy(sourcePath, destinationPath) {
    await copyFile(
      resolveStorePath(sourcePath),
      await prepareStorePath(destinationPath),
    );
  },

  remove: (path) => unlinkIfPresent(resolveStorePath(path)),

  getDisplayUri: getExistingFileUri,

  async getUploadPart(path, mime) {
    return { uri: await getExistingFileUri(path), name: "upload", type: mime };
  },

  download: downloadToStore,
};
