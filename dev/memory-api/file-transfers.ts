import {
  getMediaFileName,
  ServiceError,
  type Media,
  type OrderDetail,
} from "@solewright/domain";
import { zipSync } from "fflate";
import { v4 as createUuid } from "uuid";
import type { MediaApi } from "../../app/src/core/api/solewright-api";
import { addMedia, getVisibleMedia } from "./handlers/media";
import { getPlacedOrder, toOrderDetail } from "./handlers/order-access";
import { inspectFile } from "./inspect-file";
import type { UserConnection } from "./user-connection";
import { renderWorkTicket } from "./work-ticket";

export type FileTransfers = Omit<MediaApi, "deleteMedia">;

async function readBytes(file: Blob): Promise<Uint8Array> {
  return new Uint8Array(await file.arrayBuffer());
}

export function createFileTransfers({
  files,
  storage,
  runQuery,
  runMutation,
}: UserConnection): FileTransfers {
  async function readStoredFile({ storageKey }: Media): Promise<Blob> {
    const file = await storage.getFile(storageKey);
    if (!file) throw new ServiceError("not_found");
    return file;
  }

  async function assertSameBytes(
    media: Media,
    bytes: Uint8Array,
  ): Promise<void> {
    const storedBytes = await readBytes(await readStoredFile(media));
    const isSame =
      storedBytes.length === bytes.length &&
      storedBytes.every((byte, index) => byte === bytes[index]);
    if (!isSame) throw new ServiceError("id_conflict");
  }

  /** A download is the only way to write binary data into a `FileStore`. */
  async function saveToDevice(path: string, file: Blob): Promise<void> {
    const url = URL.createObjectURL(file);
    try {
      await files.download({ url, path, headers: {}, timeoutMs: 60_000 });
    } finally {
      URL.revokeObjectURL(url);
    }
  }

  function fetchPlacedOrder(orderId: string): Promise<OrderDetail> {
    return runQuery((transaction) =>
      toOrderDetail(transaction, getPlacedOrder(transaction, orderId)),
    );
  }

  return {
    async uploadMedia(orderId, upload, { onProgress, signal } = {}) {
      const file = (await files.getUploadPart(
        upload.path,
        upload.mime,
      )) as Blob;
      const bytes = await readBytes(file);
      const metadata = inspectFile(bytes);
      const storageKey = createUuid();
      await storage.setFile(
        storageKey,
        new Blob([file], { type: metadata.mime }),
      );
      const media = await runMutation((transaction) => {
        signal?.throwIfAborted();
        return addMedia(transaction, orderId, upload, {
          ...metadata,
          storageKey,
        });
      });
      const isResend =
        media.id === upload.id && media.storageKey !== storageKey;
      if (isResend) await assertSameBytes(media, bytes);
      onProgress?.(1);
      return media;
    },

    async downloadMedia(mediaId, _size, path) {
      const media = await runQuery((transaction) =>
        getVisibleMedia(transaction, mediaId),
      );
      await saveToDevice(path, await readStoredFile(media));
    },

    async downloadOrderArchive(orderId, path) {
      const order = await fetchPlacedOrder(orderId);
      const entries: Record<string, Uint8Array> = {};
      for (const media of order.media) {
        entries[getMediaFileName(order, media)] = await readBytes(
          await readStoredFile(media),
        );
      }
      const archive = new Uint8Array(zipSync(entries, { level: 0 }));
      await saveToDevice(
        path,
        new Blob([archive], { type: "application/zip" }),
      );
    },

    async downloadWorkTicket(orderId, path) {
      const html = renderWorkTicket(await fetchPlacedOrder(orderId));
      await saveToDevice(path, new Blob([html], { type: "text/html" }));
    },
  };
}
