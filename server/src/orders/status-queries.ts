import {
  toSearchKey,
  type Actor,
  type Order,
  type OrderStatus,
} from "@solewright/domain";
import type { Queryable } from "../db/query";

type OrderProgress = Pick<
  Order,
  | "id"
  | "status"
  | "carrier"
  | "trackingNumber"
  | "cancellationReason"
  | "retakeSlots"
>;

export const STATUS_EVENT_COLUMNS = `
  e.id,
  e.order_id AS "orderId",
  e.from_status AS "from",
  e.to_status AS "to",
  e.by_user_id AS "byUserId",
  (SELECT display_name FROM users WHERE id = e.by_user_id) AS "byName",
  e.by_role AS "byRole",
  to_iso_timestamp(e.created_at) AS "at"`;

/** Numbers the order and copies the patient's and clinic's details onto it. */
export async function markSubmitted(
  db: Queryable,
  { id, patientName, patientDateOfBirth, clinicName }: Order,
  now: Date,
): Promise<void> {
  await db.query(
    `UPDATE orders
     SET status = 'submitted', number = nextval('order_numbers'), submitted_at = $2, updated_at = $2,
         patient_name = $3, patient_date_of_birth = $4, clinic_name = $5,
         orderer_search_key = $6, lab_search_key = $7
     WHERE id = $1`,
    [
      id,
      now,
      patientName,
      patientDateOfBirth,
      clinicName,
      toSearchKey(patientName),
      toSearchKey(`${patientName} ${clinicName ?? ""}`),
    ],
  );
}

export async function updateProgress(
  db: Queryable,
  order: OrderProgress,
  now: Date,
): Promise<void> {
  await db.query(
    `UPDATE orders
     SET status = $2, carrier = $3, tracking_number = $4, cancellation_reason = $5,
         retake_slots = $6, updated_at = $7
     WHERE id = $1`,
    [
      order.id,
      order.status,
      order.carrier,
      order.trackingNumber,
      order.cancellationReason,
      order.retakeSlots,
      now,
    ],
  );
}

export async function insertStatusEvent(
  db: Queryable,
  actor: Actor,
  order: Order,
  to: OrderStatus,
  now: Date,
): Promise<void> {
  await db.query(
    `INSERT INTO status_events (order_id, from_status, to_status, by_user_id, by_role, created_at)
     VALUES ($1, $2, $3, $4, $5, $6)`,
    [order.id, order.status, to, actor.id, actor.role, now],
  );
}
