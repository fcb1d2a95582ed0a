import { ServiceError } from "@solewright/domain";
import { i18n, type ENGLISH_STRINGS } from "../../../core/i18n/i18n";

type CaptureErrorCode = keyof typeof ENGLISH_STRINGS.capture.error;

/** A refused file or a failed shot. Its message is fit to show. */
export class CaptureError extends Error {
  override readonly name = "CaptureError";
  readonly code: CaptureErrorCode;

  constructor(code: CaptureErrorCode, formatName = "") {
    super(
      i18n.t(`capture:error.${code}`, { formatName: formatName.toUpperCase() }),
    );
    this.code = code;
  }
}

/** Reading and decoding throw `CaptureError`, so any other error comes from storing. */
export function describeCaptureError(
  error: unknown,
  fileName?: string,
): string {
  const reason =
    error instanceof CaptureError || error instanceof ServiceError
      ? error.message
      : i18n.t("capture:error.notSaved");
  return fileName
    ? i18n.t("capture:fileNotAdded", { fileName, reason })
    : reason;
}
