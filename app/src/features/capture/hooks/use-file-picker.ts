import { useTranslation } from "react-i18next";
import { dismissSnackbar, showSnackbar } from "../../../components";
import { useDevice, type PickedFile } from "../../../core/device";

export type PhotoSource = "gallery" | "camera";
export type FileSource = PhotoSource | "files";

type PickFiles = (
  source: FileSource,
  maxCount?: number,
) => Promise<readonly PickedFile[]>;

export function showCaptureProblem(text: string): void {
  showSnackbar({ text, tone: "danger" });
}

/** The result is empty when the user cancels, and after a failure, which it shows. */
export function useFilePicker(): PickFiles {
  const { t } = useTranslation("capture");
  const { pickers } = useDevice();

  return async (source, maxCount = 1) => {
    const openersBySource = {
      gallery: () => pickers.pickFromGallery(maxCount),
      camera: () => pickers.captureWithSystemCamera(),
      files: () => pickers.pickDocument(),
    };
    dismissSnackbar();
    const result = await openersBySource[source]();
    if (result.status === "picked") return result.files;
    if (result.status !== "cancelled")
      showCaptureProblem(t(`picker.${source}.${result.status}`));
    return [];
  };
}
