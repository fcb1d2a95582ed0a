import {
  assertTransitionAllowed,
  isRepeatedTransition,
  matchesOrderFilter,
  orderQuerySchema,
  parseInput,
  statusChangeSchema,
  type Order,
  type OrderFilter,
  type StatusChangeInput,
} from "@solewright/domain";
import { v4 as createUuid } from "uuid";
import type { OrderApi } from "../../../app/src/core/api/solewright-api";
import type { Handlers, OrderRow, UserTransaction } from "../database";
import { finalizeDraft } from "./drafts";
import {
  getVisibleOrder,
  listVisibleOrders,
  publishOrderChange,
  toOrder,
  toOrderDetail,
} from "./order-access";
import { selectPage } from "./rows";

function filterOrders(
  transaction: UserTransaction,
  filter: OrderFilter,
): Order[] {
  const searchesClinicName = transaction.user.role === "manufacturer";
  return listVisibleOrders(transaction)
    .map((row) => toOrder(transaction, row))
    .filter((order) =>
      matchesOrderFilter(order, filter, { searchesClinicName }),
    );
}

function applyTransition(
  transaction: UserTransaction,
  order: OrderRow,
  input: StatusChangeInput,
): void {
  const { database, user, now } = transaction;
  assertTransitionAllowed(user, order, input);
  if (input.to === "submitted") finalizeDraft(transaction, order, input);
  if (input.to === "cancelled") order.cancellationReason = input.reason || null;
  if (input.to === "shipped") {
    order.carrier = input.carrier || null;
    order.trackingNumber = input.trackingNumber || null;
  }
  database.statusEvents.push({
    id: createUuid(),
    orderId: order.id,
    from: order.status,
    to: input.to,
    byUserId: user.id,
    byName: user.displayName,
    byRole: user.role,
    at: now.toISOString(),
  });
  order.status = input.to;
  order.updatedAt = now.toISOString();
  publishOrderChange(
    transaction,
    order,
    input.to === "submitted" ? "order" : "status",
  );
}

export const orderHandlers: Handlers<
  Pick<OrderApi, "listOrders" | "getOrderCounts" | "getOrder" | "changeStatus">
> = {
  listOrders(transaction, query) {
    const { cursor, limit, ...filter } = parseInput(orderQuerySchema, query);
    return selectPage(filterOrders(transaction, filter), {
      cursor,
      limit,
      getSortKey: ({ number, createdAt, id }) => number ?? `${createdAt} ${id}`,
      isDescending: transaction.user.role !== "manufacturer",
    });
  },

  getOrderCounts: (transaction) => ({
    submitted: filterOrders(transaction, { status: ["submitted"] }).length,
    inProduction: filterOrders(transaction, { status: ["in_production"] })
      .length,
    unread: filterOrders(transaction, { unread: true }).length,
  }),

  getOrder: (transaction, orderId) =>
    toOrderDetail(transaction, getVisibleOrder(transaction, orderId)),

  changeStatus(transaction, orderId, rawInput) {
    const input = parseInput(statusChangeSchema, rawInput);
    const order = getVisibleOrder(transaction, orderId);
    const { statusEvents } = toOrderDetail(transaction, order);
    if (!isRepeatedTransition(transaction.user, statusEvents, input)) {
      applyTransition(transaction, order, input);
    }
    return toOrderDetail(transaction, order);
  },
};
