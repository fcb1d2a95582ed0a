import { createReadStream } from "node:fs";
import { addAbortSignal, type Readable } from "node:stream";
import { getMediaFileName, type OrderDetail } from "@solewright/domain";
import { ZipFile } from "yazl";
import type { MediaStore } from "../media/media-store";

/** Streams the order's files as a ZIP archive, with one file open at a time. */
export function createArchiveStream(
  mediaStore: MediaStore,
  order: OrderDetail,
): Readable {
  const archive = new ZipFile();
  const output = archive.outputStream as Readable;
  const failOutput = (error: Error): Readable => output.destroy(error);
  archive.on("error", failOutput);

  // yazl leaves the current file open when the download is cancelled.
  const cancellation = new AbortController();
  output.once("close", () => cancellation.abort());

  for (const media of order.media) {
    // JPEG and PDF are compressed already.
    const options = { compress: false, size: media.bytes };
    archive.addReadStreamLazy(
      getMediaFileName(order, media),
      options,
      (callback) => {
        const input = createReadStream(mediaStore.getPath(media.storageKey));
        callback(
          null,
          addAbortSignal(cancellation.signal, input).on("error", failOutput),
        );
      },
    );
  }
  archive.end();
  return output;
}
