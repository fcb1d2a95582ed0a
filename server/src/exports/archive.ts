import type { Readable } from "node:stream";
import { getMediaFileName, type OrderDetail } from "@solewright/domain";
import { ZipFile } from "yazl";
import type { MediaStore } from "../media/media-store";

export function createArchiveStream(
  mediaStore: MediaStore,
  order: OrderDetail,
): Readable {
  const archive = new ZipFile();
  const output = archive.outputStream as Readable;
  archive.on("error", (error: Error) => output.destroy(error));
  for (const media of order.media) {
    // JPEG and PDF are compressed already.
    archive.addFile(
      mediaStore.getPath(media.storageKey),
      getMediaFileName(order, media),
      { compress: false },
    );
  }
  archive.end();
  return output;
}
