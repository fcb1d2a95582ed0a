import type { Pickers, PickResult } from "../../../core/device";
import type { BlobFileStore } from "../blob-file-store";
import { createDropZone } from "./drop-zone";
import { wrapPickedFiles } from "./picked-blob";

/** Desktop browsers leave formats that they cannot show out of `image/*`. */
const IMAGE_TYPES = "image/*,.heic,.heif,.tif,.tiff";

export function createBrowserPickers(files: BlobFileStore): Pickers {
  function openFileInput(
    options: Partial<Pick<HTMLInputElement, "accept" | "multiple" | "capture">>,
  ): Promise<PickResult> {
    const input = document.createElement("input");
    Object.assign(input, { type: "file", hidden: true }, options);

    return new Promise((resolve) => {
      function handleClose(): void {
        input.remove();
        resolve(
          input.files?.length
            ? { status: "picked", files: wrapPickedFiles(input.files, files) }
            : { status: "cancelled" },
        );
      }
      input.addEventListener("change", handleClose);
      input.addEventListener("cancel", handleClose);
      // Safari sends no events to an input outside the document.
      document.body.append(input);
      input.click();
    });
  }

  return {
    pickFromGallery: (maxCount) =>
      openFileInput({ accept: IMAGE_TYPES, multiple: maxCount > 1 }),
    pickDocument: () =>
      openFileInput({ accept: `${IMAGE_TYPES},application/pdf` }),
    captureWithSystemCamera: () =>
      openFileInput({ accept: "image/*", capture: "environment" }),
    DropZone: createDropZone(files),
  };
}
