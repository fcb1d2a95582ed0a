import { sumPayments, type Actor, type OrderDetail } from "@solewright/domain";
import { queryOptionalRow, toActorValues, type Queryable } from "../db/query";
import { FOLLOW_UP_COLUMNS } from "../follow-ups/queries";
import { MEDIA_COLUMNS } from "../media/queries";
import { PAYMENT_COLUMNS } from "../payments/queries";
import { CAN_SEE_ORDER, lockOrderState, requireOrder } from "./access";
import { ORDER_COLUMNS, toOrderNumber, type OrderRow } from "./order-row";
import { STATUS_EVENT_COLUMNS } from "./status-queries";

type DetailRow = Omit<OrderRow<OrderDetail>, "paidTotals">;

const SELECT_ORDER_DETAIL = `
  SELECT ${ORDER_COLUMNS},
    (SELECT coalesce(json_agg(item), '[]') FROM (
      SELECT ${MEDIA_COLUMNS} FROM media m
      WHERE m.order_id = o.id AND NOT m.is_staged ORDER BY m.position
    ) item) AS media,
    (SELECT coalesce(json_agg(item), '[]') FROM (
      SELECT ${PAYMENT_COLUMNS} FROM payments p
      WHERE p.order_id = o.id ORDER BY p.position
    ) item) AS payments,
    (SELECT coalesce(json_agg(item), '[]') FROM (
      SELECT ${FOLLOW_UP_COLUMNS} FROM follow_ups f
      WHERE f.order_id = o.id AND f.deleted_at IS NULL ORDER BY f.position
    ) item) AS "followUps",
    (SELECT coalesce(json_agg(item), '[]') FROM (
      SELECT ${STATUS_EVENT_COLUMNS} FROM status_events e
      WHERE e.order_id = o.id ORDER BY e.position
    ) item) AS "statusEvents"
  FROM orders o
  WHERE ${CAN_SEE_ORDER} AND o.id = $4`;

/** One statement, so every part comes from the same snapshot. */
export async function getOrderDetail(
  db: Queryable,
  actor: Actor,
  orderId: string,
): Promise<OrderDetail> {
  const row = requireOrder(
    await queryOptionalRow<DetailRow>(
      db,
      { name: "get-order-detail", text: SELECT_ORDER_DETAIL },
      [...toActorValues(actor), orderId],
    ),
  );
  return {
    ...row,
    number: toOrderNumber(row.number),
    paidTotals: sumPayments(row.payments),
  };
}

export async function lockOrderDetail(
  db: Queryable,
  actor: Actor,
  orderId: string,
): Promise<OrderDetail> {
  requireOrder(await lockOrderState(db, actor, orderId));
  return getOrderDetail(db, actor, orderId);
}
