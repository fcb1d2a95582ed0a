import type { Actor, Payment, PaymentInput } from "@solewright/domain";
import { queryRow, type Queryable } from "../db/query";

export const PAYMENT_COLUMNS = `
  p.id, p.currency, p.method, p.reference,
  p.order_id AS "orderId",
  p.amount_minor AS "amountMinor",
  p.paid_on AS "paidOn",
  p.recorded_by AS "recordedBy",
  (SELECT display_name FROM users WHERE id = p.recorded_by) AS "recordedByName",
  p.recorded_by_role AS "recordedByRole",
  to_iso_timestamp(p.created_at) AS "createdAt",
  to_iso_timestamp(p.voided_at) AS "voidedAt",
  (SELECT display_name FROM users WHERE id = p.voided_by) AS "voidedByName",
  p.void_reason AS "voidReason"`;

export function insertPayment(
  db: Queryable,
  actor: Actor,
  orderId: string,
  input: PaymentInput,
  now: Date,
): Promise<Payment> {
  return queryRow(
    db,
    `INSERT INTO payments AS p (id, order_id, amount_minor, currency, method, paid_on, reference,
                                recorded_by, recorded_by_role, created_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10)
     RETURNING ${PAYMENT_COLUMNS}`,
    [
      input.id,
      orderId,
      input.amountMinor,
      input.currency,
      input.method,
      input.paidOn,
      input.reference,
      actor.id,
      actor.role,
      now,
    ],
  );
}

export function markVoided(
  db: Queryable,
  actor: Actor,
  paymentId: string,
  reason: string,
  now: Date,
): Promise<Payment> {
  return queryRow(
    db,
    `UPDATE payments p SET voided_by = $2, void_reason = $3, voided_at = $4
     WHERE p.id = $1 RETURNING ${PAYMENT_COLUMNS}`,
    [paymentId, actor.id, reason, now],
  );
}
