import { ServiceError, type Actor, type Order } from "@solewright/domain";
import { queryOptionalRow, toActorValues, type Queryable } from "../db/query";

/** The access rule, for the order aliased `o` and the actor in $1, $2 and $3. */
export const CAN_SEE_ORDER = "can_see_order(o, $1, $2, $3)";

export type OrderState = Pick<Order, "id" | "status" | "revision">;

const SELECT_ORDER_STATE = `SELECT o.id, o.status, o.revision FROM orders o WHERE ${CAN_SEE_ORDER} AND o.id = $4`;

export function requireOrder<Row>(order: Row | undefined): Row {
  if (!order) throw new ServiceError("order_not_found");
  return order;
}

export function assertDraft({ status }: OrderState): void {
  if (status !== "draft") throw new ServiceError("order_submitted");
}

export function assertPlaced({ status }: OrderState): void {
  if (status === "draft") throw new ServiceError("order_not_submitted");
}

export function findOrderState(
  db: Queryable,
  actor: Actor,
  orderId: string,
): Promise<OrderState | undefined> {
  return queryOptionalRow(
    db,
    { name: "find-order-state", text: SELECT_ORDER_STATE },
    [...toActorValues(actor), orderId],
  );
}

/**
 * Begins every write to an order. Read its files, payments and follow-ups in a
 * later statement: this one's snapshot predates the wait for the lock.
 */
export function lockOrderState(
  db: Queryable,
  actor: Actor,
  orderId: string,
): Promise<OrderState | undefined> {
  return queryOptionalRow(
    db,
    { name: "lock-order-state", text: `${SELECT_ORDER_STATE} FOR UPDATE` },
    [...toActorValues(actor), orderId],
  );
}
