import type { Actor } from "./account-records";
import type { OrderStatus, PlacedStatus } from "./enums";
import { ServiceError } from "./errors";
import type { Order, StatusEvent } from "./order-records";

const NEXT_STATUSES: Readonly<
  Partial<Record<OrderStatus, readonly PlacedStatus[]>>
> = {
  draft: ["submitted"],
  submitted: ["in_production", "cancelled"],
  in_production: ["shipped", "cancelled"],
  shipped: ["delivered"],
};

type OrderState = Pick<Order, "status" | "createdBy">;

function isPermitted(
  actor: Actor,
  order: OrderState,
  to: OrderStatus,
): boolean {
  if (order.status === "draft") return actor.id === order.createdBy;
  if (actor.role === "manufacturer") return true;
  return (
    actor.role === "clinician" &&
    order.status === "submitted" &&
    to === "cancelled"
  );
}

/** The statuses that `actor` may move `order` to. Assumes that `actor` can see `order`. */
export function getAllowedTransitions(
  actor: Actor,
  order: OrderState,
): PlacedStatus[] {
  return (NEXT_STATUSES[order.status] ?? []).filter((to) =>
    isPermitted(actor, order, to),
  );
}

export interface Transition {
  readonly to: OrderStatus;
  readonly from?: OrderStatus;
}

/** True when `actor` already made this transition, so the request is a resend. */
export function isRepeatedTransition(
  actor: Actor,
  events: readonly Pick<StatusEvent, "from" | "to" | "byUserId">[],
  { from, to }: Transition,
): boolean {
  return events.some(
    (event) =>
      event.byUserId === actor.id &&
      event.to === to &&
      (from === undefined || event.from === from),
  );
}

/** Throws the `ServiceError` that refuses the transition, if any does. */
export function assertTransitionAllowed(
  actor: Actor,
  order: OrderState,
  { from, to }: Transition,
): void {
  if (from !== undefined && from !== order.status) {
    throw new ServiceError("status_changed");
  }
  if (!isPermitted(actor, order, to)) {
    throw new ServiceError("transition_forbidden");
  }
  if (!NEXT_STATUSES[order.status]?.some((status) => status === to)) {
    throw new ServiceError("transition_illegal");
  }
}
