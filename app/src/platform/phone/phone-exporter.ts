import { copyFile } from "@dr.pogodin/react-native-fs";
import { saveDocuments } from "@react-native-documents/picker";
import { viewDocument } from "@react-native-documents/viewer";
import { Mutex } from "async-mutex";
import type { ExportedFile, FileExporter } from "../../core/device";
import { isCancellation } from "./document-cancellation";
import {
  convertPathToUri,
  getParentDirectory,
  prepareStorePath,
  resolveStorePath,
  unlinkIfPresent,
} from "./file-paths";

/**
 * The system shows a file's name on disk, so it gets a copy called `fileName`.
 * A viewer reads that copy after the call returns. It is stored beside the source,
 * so it is deleted with the draft, the cached order or the user's directory.
 */
async function copyForExport(file: ExportedFile): Promise<string> {
  const exportPath = await prepareStorePath(
    `${getParentDirectory(file.path)}/exports/${file.fileName}`,
  );
  await unlinkIfPresent(exportPath);
  await copyFile(resolveStorePath(file.path), exportPath);
  return exportPath;
}

async function saveFile(file: ExportedFile): Promise<void> {
  const exportPath = await copyForExport(file);
  try {
    const [{ error }] = await saveDocuments({
      sourceUris: [convertPathToUri(exportPath)],
      fileName: file.fileName,
      mimeType: file.mime,
      copy: true,
    });
    if (error) throw new Error(error);
  } catch (error) {
    if (!isCancellation(error)) throw error;
  } finally {
    await unlinkIfPresent(exportPath);
  }
}

async function openFile(file: ExportedFile): Promise<void> {
  const uri = convertPathToUri(await copyForExport(file));
  await viewDocument({ uri, mimeType: file.mime });
}

/** Exports of one file share its copy, and the system shows one dialog at a time. */
const exportMutex = new Mutex();

export const phoneExporter: FileExporter = {
  saveFile: (file) => exportMutex.runExclusive(() => saveFile(file)),
  openFile: (file) => exportMutex.runExclusive(() => openFile(file)),
  // Quick Look and Android browsers print from their share menu.
  printPage: (file) => exportMutex.runExclusive(() => openFile(file)),
};
