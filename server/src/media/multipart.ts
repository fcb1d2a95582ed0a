import type { Readable } from "node:stream";
import { pipeline } from "node:stream/promises";
import {
  createValidationError,
  LIMITS,
  ServiceError,
} from "@solewright/domain";
import type { Request, Response } from "express";
import multer from "multer";
import type { TemporaryFile } from "./media-store";

const MULTIPART_LIMITS = {
  fileSize: LIMITS.fileBytes,
  files: 1,
  fields: 16,
  fieldSize: 1024,
  fieldNestingDepth: 0,
};
const MAX_REQUEST_BYTES = LIMITS.fileBytes + 64 * 1024;
/** Enough for the file type, and for the header of a JPEG that the app makes. */
const LEADING_BYTE_COUNT = 8 * 1024;
const TRAILING_BYTE_COUNT = 2;

/** What is learned about a file while it streams to disk. */
export interface FileSummary {
  byteCount: number;
  leadingBytes: Buffer;
  trailingBytes: Buffer;
}

async function writeAndSummarize(
  source: Readable,
  file: TemporaryFile,
): Promise<FileSummary> {
  const summary = {
    byteCount: 0,
    leadingBytes: Buffer.alloc(0),
    trailingBytes: Buffer.alloc(0),
  };
  source.on("data", (chunk: Buffer) => {
    if (summary.byteCount < LEADING_BYTE_COUNT) {
      summary.leadingBytes = Buffer.concat([
        summary.leadingBytes,
        chunk.subarray(0, LEADING_BYTE_COUNT - summary.byteCount),
      ]);
    }
    summary.trailingBytes = Buffer.concat([
      summary.trailingBytes,
      chunk.subarray(-TRAILING_BYTE_COUNT),
    ]).subarray(-TRAILING_BYTE_COUNT);
    summary.byteCount += chunk.length;
  });
  await pipeline(source, file.createWriteStream());
  return summary;
}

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
