import type { Actor, FollowUpInput, PhotoSlot } from "@solewright/domain";
import type { Queryable } from "../db/query";

export const FOLLOW_UP_COLUMNS = `
  f.id, f.note,
  f.order_id AS "orderId",
  f.author_id AS "authorId",
  (SELECT display_name FROM users WHERE id = f.author_id) AS "authorName",
  f.author_role AS "authorRole",
  ARRAY(
    SELECT id FROM media WHERE order_id = f.order_id AND follow_up_id = f.id ORDER BY follow_up_index
  ) AS "mediaIds",
  f.retake_slots AS "retakeSlots",
  to_iso_timestamp(f.created_at) AS "createdAt"`;

export async function hasTombstone(
  db: Queryable,
  orderId: string,
  followUpId: string,
): Promise<boolean> {
  const { rowCount } = await db.query(
    "SELECT FROM follow_ups WHERE order_id = $1 AND id = $2 AND deleted_at IS NOT NULL",
    [orderId, followUpId],
  );
  return rowCount === 1;
}

export async function insertFollowUp(
  db: Queryable,
  actor: Actor,
  orderId: string,
  { id, note, retakeSlots }: FollowUpInput,
  now: Date,
): Promise<void> {
  await db.query(
    `INSERT INTO follow_ups (id, order_id, author_id, author_role, note, retake_slots, created_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7)`,
    [id, orderId, actor.id, actor.role, note, retakeSlots, now],
  );
}

/** Attaches those of `mediaIds` that `actor` has staged on the order, and returns their count. */
export async function attachStagedMedia(
  db: Queryable,
  actor: Actor,
  orderId: string,
  { id, mediaIds }: FollowUpInput,
): Promise<number> {
  const { rowCount } = await db.query(
    `UPDATE media SET follow_up_id = $3, follow_up_index = array_position($4::uuid[], id)
     WHERE order_id = $1 AND uploaded_by = $2 AND is_staged AND id = ANY ($4)`,
    [orderId, actor.id, id, mediaIds],
  );
  return rowCount ?? 0;
}

export async function replaceWithTombstone(
  db: Queryable,
  orderId: string,
  followUpId: string,
  now: Date,
): Promise<void> {
  await db.query(
    "DELETE FROM media WHERE order_id = $1 AND follow_up_id = $2",
    [orderId, followUpId],
  );
  await db.query(
    "UPDATE follow_ups SET note = '', retake_slots = '{}', is_read = true, deleted_at = $2 WHERE id = $1",
    [followUpId, now],
  );
}

/** Marks those of `followUpIds` that the other side wrote, and returns how many were unread. */
export async function markRead(
  db: Queryable,
  actor: Actor,
  orderId: string,
  followUpIds: readonly string[],
): Promise<number> {
  const { rowCount } = await db.query(
    `UPDATE follow_ups SET is_read = true
     WHERE order_id = $1 AND id = ANY ($2) AND NOT is_read
       AND (author_role = 'manufacturer') <> ($3 = 'manufacturer')`,
    [orderId, followUpIds, actor.role],
  );
  return rowCount ?? 0;
}

/** Rewrites the columns of the order that are derived from its follow-ups. */
export async function updateOrderMarks(
  db: Queryable,
  orderId: string,
  retakeSlots: readonly PhotoSlot[],
): Promise<void> {
  await db.query(
    `WITH unread AS (SELECT author_role FROM follow_ups WHERE order_id = $1 AND NOT is_read)
     UPDATE orders
     SET retake_slots = $2,
         unread_by_lab = EXISTS (SELECT FROM unread WHERE author_role <> 'manufacturer'),
         unread_by_orderer = EXISTS (SELECT FROM unread WHERE author_role = 'manufacturer')
     WHERE id = $1`,
    [orderId, retakeSlots],
  );
}
