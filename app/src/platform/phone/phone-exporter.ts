import {
  CachesDirectoryPath,
  copyFile,
  mkdir,
  moveFile,
} from "@dr.pogodin/react-native-fs";
import { saveDocuments } from "@react-native-documents/picker";
import { viewDocument } from "@react-native-documents/viewer";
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

export const phoneExporter: FileExporter = {
  async saveFile(file) {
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
  },

  async openFile(file) {
    const uri = convertPathToUri(await copyForExport(file));
    await viewDocument({ uri, mimeType: file.mime });
  },

  /** Renders a PDF for the system's viewer, whose menu prints it. */
  async printPage({ path, fileName }) {
    const html = await phoneFileStore.readText(path);
    const { filePath } = await generatePDF({ html, ...PDF_PAGE });
    const exportPath = await prepareExportPath(
      `${fileName.replace(/\.html$/, "")}.pdf`,
    );
    await moveFile(filePath, exportPath);
    const uri = convertPathToUri(exportPath);
    await viewDocument({ uri, mimeType: "application/pdf" });
  },
};
