import {
  LIMITS,
  ServiceError,
  type Actor,
  type Media,
  type mediaUploadSchema,
} from "@solewright/domain";
import type { InferType } from "yup";
import type { Context } from "../context";
import { isDuplicateIdError } from "../db/errors";
import { runTransaction } from "../db/transaction";
import {
  assertDraft,
  assertPlaced,
  lockOrderState,
  requireOrder,
} from "../orders/access";
import { assertSameContent } from "../orders/resend";
import type { FileSummary } from "./file-summary";
import type { MediaStore, TemporaryFile } from "./media-store";
import { normalizeFile } from "./normalize-file";
import {
  deleteMediaRow,
  insertMedia,
  insertMediaIntoEmptySlot,
  listMediaRows,
  type MediaRow,
  type NewMedia,
} from "./queries";
import { generateStorageKey } from "./storage-keys";

interface Upload {
  readonly fields: InferType<typeof mediaUploadSchema>;
  readonly file: TemporaryFile;
  readonly summary: FileSummary;
}

function toMedia({ revision, uploadedBy, ...media }: MediaRow): Media {
  return media;
}

/** Returns the stored record instead when `media` is a resend, or older than the slot's photo. */
function recordMediaInTransaction(
  { pool, clock }: Context,
  actor: Actor,
  media: NewMedia,
): Promise<Media> {
  const {
    id,
    orderId,
    kind,
    revision = Infinity,
    replacesSlot,
    uploadedBy,
  } = media;
  return runTransaction(pool, async (db) => {
    const order = requireOrder(await lockOrderState(db, actor, orderId));
    const rows = await listMediaRows(db, orderId);
    const stored = rows.find((row) => row.id === id);
    if (stored) {
      assertSameContent(stored, { kind, replacesSlot, uploadedBy });
      return toMedia(stored);
    }

    if (kind === "followup") {
      assertPlaced(order);
      if (rows.length >= LIMITS.filesPerOrder)
        throw new ServiceError("file_limit");
    } else {
      assertDraft(order);
      const previous = rows.find((row) => row.kind === kind);
      if (previous && previous.revision > revision) return toMedia(previous);
      if (previous) await deleteMediaRow(db, previous.id);
    }
    return insertMedia(db, actor, media, clock.now());
  });
}

/** Most uploads fill an empty slot, which takes one database round trip instead of five. */
async function recordMedia(
  context: Context,
  actor: Actor,
  media: NewMedia,
): Promise<Media> {
  if (media.kind !== "followup") {
    const { pool, clock } = context;
    const inserted = await insertMediaIntoEmptySlot(
      pool,
      actor,
      media,
      clock.now(),
    );
    if (inserted) return inserted;
  }
  return recordMediaInTransaction(context, actor, media);
}

/** Hashing only on a resend keeps that cost off every first upload. */
async function assertSameBytes(
  mediaStore: MediaStore,
  storedKey: string,
  resentKey: string,
): Promise<void> {
  const storedHash = await mediaStore.hashFile(storedKey);
  const resentHash = await mediaStore.hashFile(resentKey);
  if (storedHash !== resentHash) throw new ServiceError("id_conflict");
}

/** Commits the file before its row, so that a crash never leaves a row without a file. */
export async function storeUpload(
  context: Context,
  actor: Actor,
  orderId: string,
  { fields, file, summary }: Upload,
): Promise<Media> {
  const { mediaStore, clock } = context;
  const { mime, width, height, bytes } = await normalizeFile(
    context,
    file,
    summary,
    fields.kind,
  );
  const storageKey = generateStorageKey(mime);
  await file.commit(storageKey);

  try {
    const media = await recordMedia(context, actor, {
      id: fields.id,
      kind: fields.kind,
      revision: fields.revision,
      mime,
      width,
      height,
      bytes,
      orderId,
      storageKey,
      replacesSlot:
        fields.kind === "followup" ? (fields.replacesSlot ?? null) : null,
      takenAt: (fields.takenAt ?? clock.now()).toISOString(),
      uploadedBy: actor.id,
    });
    if (media.storageKey !== storageKey) {
      if (media.id === fields.id)
        await assertSameBytes(mediaStore, media.storageKey, storageKey);
      await mediaStore.deleteFile(storageKey);
    }
    return media;
  } catch (error) {
    // After any other error the row may have been committed, so its file must stay.
    const isRefusal =
      error instanceof ServiceError || isDuplicateIdError(error);
    if (isRefusal) await mediaStore.deleteFile(storageKey);
    throw error;
  }
}
