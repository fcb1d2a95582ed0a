import {
  CachesDirectoryPath,
  copyFile,
  mkdir,
  moveFile,
} from "@dr.pogodin/react-native-fs";
import { saveDocuments } from "@react-native-documents/picker";
import { viewDocument } from "@react-native-documents/viewer";
import { Mutex } from "async-mutex";
import { generatePDF } from "react-native-html-to-pdf";
import type { ExportedFile, FileExporter } from "../../core/device";
import { isCancellation } from "./document-cancellation";
import {
  convertPathToUri,
  resolveStorePath,
  unlinkIfPresent,
} from "./file-paths";
import { phoneFileStore } from "./phone-file-store";

/** A4 in points. Padding and color apply to iOS, which ignores the page's `@page` rule. */
const PDF_PAGE = {
  width: 595,
  height: 842,
  padding: 34,
  bgColor: "#FFFFFF",
  shouldPrintBackgrounds: true,
};

/**
 * The system shows a file's name on disk, so it gets a copy called `fileName`.
 * A viewer reads that copy after the call returns: the next export deletes it.
 */
async function prepareExportPath(fileName: string): Promise<string> {
  const directory = `${CachesDirectoryPath}/export`;
  await unlinkIfPresent(directory);
  await mkdir(directory);
  return `${directory}/${fileName}`;
}

async function copyForExport(file: ExportedFile): Promise<string> {
  const exportPath = await prepareExportPath(file.fileName);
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

/** Renders a PDF for the system's viewer, whose menu prints it. */
async function printPage({ path, fileName }: ExportedFile): Promise<void> {
  const html = await phoneFileStore.readText(path);
  const { filePath } = await generatePDF({ html, ...PDF_PAGE });
  const exportPath = await prepareExportPath(
    `${fileName.replace(/\.html$/, "")}.pdf`,
  );
  await moveFile(filePath, exportPath);
  const uri = convertPathToUri(exportPath);
  await viewDocument({ uri, mimeType: "application/pdf" });
}

/** Exports share one directory, and the system shows one dialog at a time. */
const exportMutex = new Mutex();

export const phoneExporter: FileExporter = {
  saveFile: (file) => exportMutex.runExclusive(() => saveFile(file)),
  openFile: (file) => exportMutex.runExclusive(() => openFile(file)),
  printPage: (file) => exportMutex.runExclusive(() => printPage(file)),
};
