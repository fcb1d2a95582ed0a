import type { PickedFile } from "../../../core/device";
import { i18n } from "../../../core/i18n/i18n";
import { describeCaptureError } from "../domain/capture-error";
import { decodePickedPhoto } from "../domain/file-import";
import { storePhoto, type PhotoReservation } from "../domain/photo-preparation";
import {
  showCaptureProblem,
  useFilePicker,
  type PhotoSource,
} from "./use-file-picker";

interface PhotoImportRequest {
  readonly source: PhotoSource;
  readonly maxCount: number;
  /** Called once for each picked file, straight after the pick. */
  readonly reservePhoto: () => PhotoReservation;
}

/** Starts `storeFile` for the first `maxCount` files, then names every file that was not added. */
export async function importFiles(
  files: readonly PickedFile[],
  maxCount: number,
  storeFile: (file: PickedFile, index: number) => Promise<unknown>,
): Promise<void> {
  const results = await Promise.allSettled(
    files.slice(0, maxCount).map(storeFile),
  );
  const problems = results.flatMap((result, index) =>
    result.status === "rejected"
      ? describeCaptureError(result.reason, files[index].name)
      : [],
  );
  // A browser's file dialog cannot limit the selection.
  if (files.length > maxCount)
    problems.push(i18n.t("capture:tooManyFiles", { count: maxCount }));
  if (problems.length > 0) showCaptureProblem(problems.join("\n"));
}

/** Picks photos and stores them as prepared JPEGs. It shows each refusal and never rejects. */
export function usePhotoImport(): (
  request: PhotoImportRequest,
) => Promise<void> {
  const pickFiles = useFilePicker();
  return async ({ source, maxCount, reservePhoto }) =>
    importFiles(await pickFiles(source, maxCount), maxCount, (file) =>
      storePhoto(() => decodePickedPhoto(file), reservePhoto()),
    );
}
