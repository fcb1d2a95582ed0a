import {
  createValidationError,
  LIMITS,
  ServiceError,
} from "@solewright/domain";
import type { Request, Response } from "express";
import multer from "multer";
import { writeAndSummarize, type FileSummary } from "./file-summary";
import type { TemporaryFile } from "./media-store";

const MULTIPART_LIMITS = {
  fileSize: LIMITS.fileBytes,
  files: 1,
  fields: 16,
  fieldSize: 1024,
  fieldNestingDepth: 0,
};
const MAX_REQUEST_BYTES = LIMITS.fileBytes + 64 * 1024;

/** A failed system call is the server's fault. Any other error comes from parsing the body. */
function toUploadError(error: NodeJS.ErrnoException): Error {
  if (error.syscall) return error;
  return new ServiceError(
    error.code === "LIMIT_FILE_SIZE" ? "file_too_large" : "malformed_request",
  );
}

/** Streams the `file` part into `file`, and puts the text parts in `request.body`. */
export async function receiveMultipart(
  request: Request,
  response: Response,
  file: TemporaryFile,
): Promise<FileSummary> {
  if (Number(request.headers["content-length"]) > MAX_REQUEST_BYTES) {
    throw new ServiceError("file_too_large");
  }

  let pendingWrite: Promise<FileSummary> | undefined;
  const storage: multer.StorageEngine = {
    _handleFile(_request, { stream }, callback) {
      pendingWrite = writeAndSummarize(stream, file);
      pendingWrite.then(() => callback(), callback);
    },
    // The caller discards `file` after any failure.
    _removeFile: (_request, _file, callback) => callback(null),
  };

  const parseBody = multer({ storage, limits: MULTIPART_LIMITS }).single(
    "file",
  );
  const error = await new Promise(
    (resolve) => void parseBody(request, response, resolve),
  );
  if (error) {
    // A write that is still opening would recreate the file after it is discarded.
    await Promise.allSettled([pendingWrite]);
    throw toUploadError(error as Error);
  }
  if (!pendingWrite) throw createValidationError({ file: "required" });
  return pendingWrite;
}
