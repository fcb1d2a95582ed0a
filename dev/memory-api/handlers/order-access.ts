import {
  getOpenRetakeSlots,
  ServiceError,
  sumPayments,
  type Actor,
  type FollowUp,
  type LiveEvent,
  type Media,
  type Order,
  type OrderDetail,
  type Payment,
} from "@solewright/domain";
import type {
  FollowUpRow,
  MediaRow,
  OrderRow,
  PaymentRow,
  Transaction,
  UserTransaction,
} from "../database";

function canSeeOrder(user: Actor, order: OrderRow): boolean {
  if (order.status === "draft") return order.createdBy === user.id;
  if (user.role === "manufacturer") return true;
  return order.channel === "direct"
    ? order.createdBy === user.id
    : order.clinicId === user.clinicId;
}

export function listVisibleOrders({
  database,
  user,
}: UserTransaction): OrderRow[] {
  return database.orders.filter((order) => canSeeOrder(user, order));
}

export function getVisibleOrder(
  transaction: UserTransaction,
  orderId: string,
): OrderRow {
  const order = listVisibleOrders(transaction).find(({ id }) => id === orderId);
  if (!order) throw new ServiceError("order_not_found");
  return order;
}

export function getPlacedOrder(
  transaction: UserTransaction,
  orderId: string,
): OrderRow {
  const order = getVisibleOrder(transaction, orderId);
  if (order.status === "draft") throw new ServiceError("order_not_submitted");
  return order;
}

export function deleteDrafts(
  { database }: Transaction,
  shouldDelete: (draft: OrderRow) => boolean,
): void {
  const draftIds = database.orders
    .filter((order) => order.status === "draft" && shouldDelete(order))
    .map(({ id }) => id);
  database.orders = database.orders.filter(({ id }) => !draftIds.includes(id));
  database.media = database.media.filter(
    ({ orderId }) => !draftIds.includes(orderId),
  );
}

/** Queues an event for every user who can see `order`. */
export function publishOrderChange(
  { database, socketMessages }: Transaction,
  order: OrderRow,
  type: LiveEvent["type"],
): void {
  for (const user of database.users) {
    if (canSeeOrder(user, order)) {
      socketMessages.push({
        userId: user.id,
        payload: { type, orderId: order.id },
      });
    }
  }
}

/** Whether the other side, lab or orderer, wrote `followUp` and the side of `user` has not read it. */
export function isUnreadBy(user: Actor, followUp: FollowUpRow): boolean {
  const isFromLab = followUp.authorRole === "manufacturer";
  return !followUp.isRead && isFromLab !== (user.role === "manufacturer");
}

export function isUnattached({ kind, followUpId }: Media): boolean {
  return kind === "followup" && followUpId === null;
}

export function toMedia({ revision, uploadedBy, ...media }: MediaRow): Media {
  return media;
}

export function toPayment({ voidedBy, ...payment }: PaymentRow): Payment {
  return payment;
}

export function toFollowUp({
  isRead,
  isDeleted,
  ...followUp
}: FollowUpRow): FollowUp {
  return followUp;
}

/** A draft shows the current values of these fields; a placed order, the copies made at submit. */
export function getCopiedFields(
  { database }: Transaction,
  { patientId, clinicId }: Pick<Order, "patientId" | "clinicId">,
): Pick<Order, "patientName" | "patientDateOfBirth" | "clinicName"> {
  const patient = database.patients.find(({ id }) => id === patientId);
  if (!patient) throw new ServiceError("patient_not_found");
  return {
    patientName: patient.fullName,
    patientDateOfBirth: patient.dateOfBirth,
    clinicName:
      database.clinics.find(({ id }) => id === clinicId)?.name ?? null,
  };
}

export function toOrderDetail(
  transaction: UserTransaction,
  order: OrderRow,
): OrderDetail {
  const { database, user } = transaction;
  const isInOrder = ({ orderId }: { orderId: string }): boolean =>
    orderId === order.id;
  const media = database.media.filter(
    (row) => isInOrder(row) && !isUnattached(row),
  );
  const followUps = database.followUps.filter(
    (row) => isInOrder(row) && !row.isDeleted,
  );
  const payments = database.payments.filter(isInOrder);
  return {
    ...order,
    ...(order.status === "draft" && getCopiedFields(transaction, order)),
    pressureScanId:
      media.find(({ kind }) => kind === "pressure_scan")?.id ?? null,
    hasUnreadFollowUp: followUps.some((followUp) => isUnreadBy(user, followUp)),
    retakeSlots: getOpenRetakeSlots({ status: order.status, media, followUps }),
    media: media.map(toMedia),
    payments: payments.map(toPayment),
    paidTotals: sumPayments(payments),
    followUps: followUps.map(toFollowUp),
    statusEvents: database.statusEvents.filter(isInOrder),
  };
}

export function toOrder(transaction: UserTransaction, row: OrderRow): Order {
  const { media, payments, paidTotals, followUps, statusEvents, ...order } =
    toOrderDetail(transaction, row);
  return order;
}
