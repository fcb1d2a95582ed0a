import type { Actor, draftSchema, Order } from "@solewright/domain";
import type { InferType } from "yup";
import {
  queryRow,
  toActorValues,
  toJsonValue,
  type Queryable,
} from "../db/query";
import { CAN_SEE_ORDER } from "./access";
import { ORDER_COLUMNS } from "./order-row";

export type DraftFields = InferType<typeof draftSchema>;

export async function countUserDrafts(
  db: Queryable,
  userId: string,
): Promise<number> {
  const { count } = await queryRow<{ count: number }>(
    db,
    "SELECT count(*) FROM orders WHERE status = 'draft' AND created_by = $1",
    [userId],
  );
  return count;
}

/** Returns false when `orderId` is taken. */
export async function insertEmptyDraft(
  db: Queryable,
  actor: Actor,
  orderId: string,
  patientId: string,
  now: Date,
): Promise<boolean> {
  const { rowCount } = await db.query(
    `INSERT INTO orders (id, created_by, clinic_id, patient_id, created_at, updated_at)
     VALUES ($1, $2, $3, $4, $5, $5) ON CONFLICT (id) DO NOTHING`,
    [orderId, actor.id, actor.clinicId, patientId, now],
  );
  return rowCount === 1;
}

export function getDraft(
  db: Queryable,
  actor: Actor,
  orderId: string,
): Promise<Order> {
  return queryRow(
    db,
    `SELECT ${ORDER_COLUMNS} FROM orders o WHERE ${CAN_SEE_ORDER} AND o.id = $4`,
    [...toActorValues(actor), orderId],
  );
}

export function updateDraft(
  db: Queryable,
  actor: Actor,
  orderId: string,
  fields: DraftFields,
  now: Date,
): Promise<Order> {
  return queryRow(
    db,
    {
      name: "update-draft",
      text: `UPDATE orders o
             SET updated_at = $5, revision = coalesce($6, revision), patient_id = $7,
                 shoe_size_system = $8, shoe_size = $9, shoe_size_scale = $10, shoe_type = $11,
                 concerns = $12, concern_notes = $13, weight_kg = $14, needed_by = $15,
                 reference = $16, prescription = $17, products = $18, ship_to = $19, ship_address = $20
             WHERE ${CAN_SEE_ORDER} AND o.id = $4
             RETURNING ${ORDER_COLUMNS}`,
    },
    [
      ...toActorValues(actor),
      orderId,
      now,
      fields.revision,
      fields.patientId,
      fields.shoeSizeSystem,
      fields.shoeSize,
      fields.shoeSizeScale,
      fields.shoeType,
      fields.concerns,
      fields.concernNotes,
      fields.weightKg,
      fields.neededBy,
      fields.reference,
      fields.prescription,
      toJsonValue(fields.products),
      fields.shipTo,
      toJsonValue(fields.shipAddress),
    ],
  );
}

const DELETE_DRAFTS = "DELETE FROM orders o WHERE o.status = 'draft'";

export async function deleteDraft(
  db: Queryable,
  orderId: string,
): Promise<void> {
  await db.query(`${DELETE_DRAFTS} AND o.id = $1`, [orderId]);
}

export async function deleteUserDrafts(
  db: Queryable,
  userId: string,
): Promise<void> {
  await db.query(`${DELETE_DRAFTS} AND o.created_by = $1`, [userId]);
}

export async function deleteUserDraftsForPatient(
  db: Queryable,
  userId: string,
  patientId: string,
): Promise<void> {
  await db.query(
    `${DELETE_DRAFTS} AND o.created_by = $1 AND o.patient_id = $2`,
    [userId, patientId],
  );
}

/** Deletes drafts with neither an edit nor an upload since `cutoff`. */
export async function deleteStaleDrafts(
  db: Queryable,
  cutoff: Date,
): Promise<void> {
  await db.query(
    `${DELETE_DRAFTS} AND o.updated_at < $1
       AND NOT EXISTS (SELECT FROM media m WHERE m.order_id = o.id AND m.created_at >= $1)`,
    [cutoff],
  );
}
