import type { Actor, Media } from "@solewright/domain";
import {
  queryOptionalRow,
  queryRow,
  queryRows,
  toActorValues,
  type Queryable,
} from "../db/query";
import { CAN_SEE_ORDER } from "../orders/access";

/** What is stored about an upload but not sent to clients. */
interface UploadFields {
  readonly revision: number;
  readonly uploadedBy: string;
}

export type MediaRow = Media & UploadFields;
export type NewMedia = Omit<
  MediaRow,
  "uploadState" | "followUpId" | "revision"
> & { readonly revision?: number };

/** A row exists only once its file is on disk, so `uploadState` is constant. */
export const MEDIA_COLUMNS = `
  m.id, m.kind, m.mime, m.width, m.height, m.bytes,
  m.order_id AS "orderId",
  m.storage_key AS "storageKey",
  'done' AS "uploadState",
  m.follow_up_id AS "followUpId",
  m.replaces_slot AS "replacesSlot",
  to_iso_timestamp(m.taken_at) AS "takenAt"`;

/** Includes everyone's staged photos, which count towards the file limit. */
export function listMediaRows(
  db: Queryable,
  orderId: string,
): Promise<MediaRow[]> {
  return queryRows(
    db,
    {
      name: "list-media-rows",
      text: `SELECT ${MEDIA_COLUMNS}, m.revision, m.uploaded_by AS "uploadedBy"
             FROM media m WHERE m.order_id = $1`,
    },
    [orderId],
  );
}

/** The file `mediaId` and the others of its order and kind, as far as `actor` can see them. */
export function listMediaOfSameKind(
  db: Queryable,
  actor: Actor,
  mediaId: string,
): Promise<(Media & { orderNumber: number | null })[]> {
  return queryRows(
    db,
    {
      name: "list-media-of-same-kind",
      text: `SELECT ${MEDIA_COLUMNS}, o.number AS "orderNumber"
             FROM media target
             JOIN orders o ON o.id = target.order_id
             JOIN media m ON m.order_id = target.order_id AND m.kind = target.kind
             WHERE ${CAN_SEE_ORDER} AND target.id = $4
               AND (NOT m.is_staged OR (m.id = $4 AND m.uploaded_by = $1))
             ORDER BY m.position`,
    },
    [...toActorValues(actor), mediaId],
  );
}

/** Takes the values of `toInsertValues`. */
const INSERT_MEDIA = `
  INSERT INTO media AS m
    (uploaded_by, order_id, id, kind, revision, storage_key, mime, width, height, bytes,
     replaces_slot, taken_at, created_at)
  SELECT $1::uuid, o.id, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15
  FROM orders o WHERE ${CAN_SEE_ORDER} AND o.id = $4`;

function toInsertValues(actor: Actor, media: NewMedia, now: Date): unknown[] {
  return [
    ...toActorValues(actor),
    media.orderId,
    media.id,
    media.kind,
    media.revision ?? 0,
    media.storageKey,
    media.mime,
    media.width,
    media.height,
    media.bytes,
    media.replacesSlot,
    media.takenAt,
    now,
  ];
}

export function insertMedia(
  db: Queryable,
  actor: Actor,
  media: NewMedia,
  now: Date,
): Promise<Media> {
  return queryRow(
    db,
    {
      name: "insert-media",
      text: `${INSERT_MEDIA} RETURNING ${MEDIA_COLUMNS}`,
    },
    toInsertValues(actor, media, now),
  );
}

/**
 * Inserts nothing unless the order is a draft, its slot is empty and the id is new.
 * One statement is safe because nothing is read from its snapshot: PostgreSQL
 * rechecks the status once it has the lock, and unique indexes guard slot and id.
 */
export function insertMediaIntoEmptySlot(
  db: Queryable,
  actor: Actor,
  media: NewMedia,
  now: Date,
): Promise<Media | undefined> {
  return queryOptionalRow(
    db,
    {
      name: "insert-media-into-empty-slot",
      text: `${INSERT_MEDIA} AND o.status = 'draft' FOR UPDATE
             ON CONFLICT DO NOTHING RETURNING ${MEDIA_COLUMNS}`,
    },
    toInsertValues(actor, media, now),
  );
}

/** A trigger records the file of every deleted row in `garbage_files`. */
export async function deleteMediaRow(
  db: Queryable,
  mediaId: string,
): Promise<void> {
  await db.query("DELETE FROM media WHERE id = $1", [mediaId]);
}

export async function deleteStagedMedia(
  db: Queryable,
  cutoff: Date,
): Promise<void> {
  await db.query("DELETE FROM media WHERE is_staged AND created_at < $1", [
    cutoff,
  ]);
}

export function listGarbageFiles(
  db: Queryable,
  cutoff: Date,
): Promise<{ storageKey: string }[]> {
  return queryRows(
    db,
    `SELECT storage_key AS "storageKey" FROM garbage_files WHERE discarded_at < $1`,
    [cutoff],
  );
}

export async function deleteGarbageRow(
  db: Queryable,
  storageKey: string,
): Promise<void> {
  await db.query("DELETE FROM garbage_files WHERE storage_key = $1", [
    storageKey,
  ]);
}
