import { ServiceError, type ErrorCode } from "@solewright/domain";
import type { ErrorRequestHandler } from "express";
import type { Logger } from "pino";
import { isDuplicateIdError, isTransientDatabaseError } from "../db/errors";
import { isStorageFullError } from "../media/media-store";

function getErrorCode(error: Error & { status?: number }): ErrorCode {
  if (isStorageFullError(error)) return "storage_full";
  if (isDuplicateIdError(error)) return "id_conflict";
  if (isTransientDatabaseError(error)) return "unavailable";

  // Express and its middleware set `status` on the errors that they raise.
  const { status = 500 } = error;
  if (status === 413) return "body_too_large";
  // Their only 404 is a stored file that has gone missing, which is our fault.
  return status < 500 && status !== 404 ? "malformed_request" : "internal";
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error: NodeJS.ErrnoException, _request, response, _next) => {
    const isCancelledDownload =
      error.code === "ERR_STREAM_PREMATURE_CLOSE" && response.destroyed;
    if (isCancelledDownload) return;

    const refusal =
      error instanceof ServiceError
        ? error
        : new ServiceError(getErrorCode(error));
    if (refusal.status >= 500) logger.error({ err: error }, "Request failed");

    if (response.headersSent) {
      // Ending the response normally would pass a partial download off as complete.
      response.destroy();
      return;
    }
    const retryAfterSeconds = refusal.details?.retryAfterSeconds;
    if (retryAfterSeconds)
      response.set("Retry-After", String(retryAfterSeconds));
    if (refusal.status === 401) response.set("WWW-Authenticate", "Bearer");
    response.removeHeader("Content-Disposition");
    response.status(refusal.status).type("json").json(refusal.toBody());
  };
}
