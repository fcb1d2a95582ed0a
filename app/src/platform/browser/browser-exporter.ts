import type { ExportedFile, FileExporter, FileStore } from "../../core/device";

const PRINT_FRAME_ID = "print-frame";

function clickLink(attributes: Partial<HTMLAnchorElement>): void {
  Object.assign(document.createElement("a"), attributes).click();
}

export function createBrowserExporter(files: FileStore): FileExporter {
  async function saveFile({ path, fileName }: ExportedFile): Promise<void> {
    clickLink({ href: await files.getDisplayUri(path), download: fileName });
  }

  return {
    saveFile,

    // A download reaches the system's PDF viewer; a new tab would meet the pop-up blocker.
    openFile: saveFile,

    async printPage({ path, fileName }) {
      const frame = document.createElement("iframe");
      frame.id = PRINT_FRAME_ID;
      frame.title = fileName;
      frame.style.cssText = "position: fixed; visibility: hidden";
      frame.sandbox.add("allow-modals", "allow-same-origin");
      frame.srcdoc = await files.readText(path);

      document.getElementById(PRINT_FRAME_ID)?.remove();
      await new Promise((resolve) => {
        frame.onload = resolve;
        document.body.append(frame);
      });
      frame.contentWindow?.print();
    },
  };
}
