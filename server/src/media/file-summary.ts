import type { Readable } from "node:stream";
import { finished } from "node:stream/promises";
import type { Metadata } from "sharp";
import { readImageMetadata } from "./images";
import type { TemporaryFile } from "./media-store";

/** Enough for the file type, and for the header of a JPEG that the app makes. */
const LEADING_BYTE_COUNT = 8 * 1024;
const TRAILING_BYTE_COUNT = 2;

/** What is learned about a file while it streams to disk. */
export interface FileSummary {
  readonly byteCount: number;
  readonly leadingBytes: Buffer;
  readonly trailingBytes: Buffer;
  /** Absent unless the file fills `leadingBytes`, and they hold an image's whole header. */
  readonly imageMetadata?: Metadata;
}

export async function writeAndSummarize(
  source: Readable,
  file: TemporaryFile,
): Promise<FileSummary> {
  let byteCount = 0;
  let leadingBytes = Buffer.alloc(0);
  let trailingBytes = Buffer.alloc(0);
  let pendingMetadata: Promise<Metadata | undefined> | undefined;

  source.on("data", (chunk: Buffer) => {
    if (byteCount < LEADING_BYTE_COUNT) {
      leadingBytes = Buffer.concat([
        leadingBytes,
        chunk.subarray(0, LEADING_BYTE_COUNT - byteCount),
      ]);
      // A worker thread reads the header while the rest arrives.
      if (leadingBytes.length === LEADING_BYTE_COUNT)
        pendingMetadata = readImageMetadata(leadingBytes).catch(
          () => undefined,
        );
    }
    trailingBytes = Buffer.concat([
      trailingBytes,
      chunk.subarray(-TRAILING_BYTE_COUNT),
    ]).subarray(-TRAILING_BYTE_COUNT);
    byteCount += chunk.length;
  });

  // `pipeline` would create and discard an AbortError for every upload.
  const destination = file.createWriteStream();
  source.on("error", (error) => destination.destroy(error));
  await finished(source.pipe(destination));

  const imageMetadata = await pendingMetadata;
  return { byteCount, leadingBytes, trailingBytes, imageMetadata };
}
