import type { LiveEvent } from "@solewright/domain";
import { queryRows, type Queryable } from "../db/query";

export const ORDER_EVENT_CHANNEL = "order_event";
export const SESSION_ENDED_CHANNEL = "session_ended";

/** PostgreSQL delivers `event` to every process if and when the transaction commits. */
export async function publishEvent(
  db: Queryable,
  event: LiveEvent,
): Promise<void> {
  await db.query("SELECT pg_notify($1, $2)", [
    ORDER_EVENT_CHANNEL,
    JSON.stringify(event),
  ]);
}

/** The sessions of everyone who may see the order now. */
export function listAudienceSessions(
  db: Queryable,
  orderId: string,
): Promise<{ id: string }[]> {
  return queryRows(
    db,
    `SELECT s.id
     FROM orders o
     JOIN users u ON can_see_order(o, u.id, u.role, u.clinic_id)
     JOIN sessions s ON s.user_id = u.id
     WHERE o.id = $1`,
    [orderId],
  );
}
