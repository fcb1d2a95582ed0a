import {
  createValidationError,
  draftSchema,
  EMPTY_ORDER_FIELDS,
  findSubmitErrors,
  formatOrderNumber,
  LIMITS,
  parseInput,
  ServiceError,
  type StatusChangeInput,
} from "@solewright/domain";
import type { OrderApi } from "../../../app/src/core/api/solewright-api";
import type { Handlers, OrderRow, UserTransaction } from "../database";
import {
  deleteDrafts,
  getCopiedFields,
  getVisibleOrder,
  listVisibleOrders,
  toOrder,
  toOrderDetail,
} from "./order-access";
import { getPatient, updatePatientRow } from "./patients";
import { requireClinicId } from "./users";

function getDraft(transaction: UserTransaction, orderId: string): OrderRow {
  const order = getVisibleOrder(transaction, orderId);
  if (order.status !== "draft") throw new ServiceError("order_submitted");
  return order;
}

function insertDraft(
  transaction: UserTransaction,
  orderId: string,
  patientId: string,
): OrderRow {
  const { database, user, now } = transaction;
  const isDirect = user.role === "patient";
  const clinicId = isDirect ? null : requireClinicId(user);
  const drafts = listVisibleOrders(transaction).filter(
    ({ status }) => status === "draft",
  );
  if (drafts.length >= LIMITS.draftsPerUser)
    throw new ServiceError("draft_limit");

  const draft: OrderRow = {
    id: orderId,
    number: null,
    status: "draft",
    channel: isDirect ? "direct" : "clinic",
    clinicId,
    revision: 0,
    patientId,
    createdBy: user.id,
    createdByName: user.displayName,
    carrier: null,
    trackingNumber: null,
    cancellationReason: null,
    createdAt: now.toISOString(),
    submittedAt: null,
    updatedAt: now.toISOString(),
    ...EMPTY_ORDER_FIELDS,
    ...getCopiedFields(transaction, { patientId, clinicId }),
  };
  database.orders.push(draft);
  return draft;
}

/** Checks the submit requirements, then assigns the order number. */
export function finalizeDraft(
  transaction: UserTransaction,
  draft: OrderRow,
  { revision = draft.revision, mediaIds }: StatusChangeInput,
): void {
  const { media } = toOrderDetail(transaction, draft);
  const hasSameMedia =
    !mediaIds ||
    (mediaIds.length === media.length &&
      media.every(({ id }) => mediaIds.includes(id)));
  if (revision !== draft.revision || !hasSameMedia)
    throw new ServiceError("draft_out_of_sync");

  const errors = findSubmitErrors({
    channel: draft.channel,
    fields: draft,
    mediaKinds: media.map(({ kind }) => kind),
  });
  if (Object.keys(errors).length > 0) throw createValidationError(errors);

  const placedOrders = transaction.database.orders.filter(
    ({ number }) => number !== null,
  );
  Object.assign(draft, getCopiedFields(transaction, draft));
  draft.number = formatOrderNumber(placedOrders.length + 1);
  draft.submittedAt = transaction.now.toISOString();
  if (draft.shipTo === "patient")
    updatePatientRow(transaction, draft.patientId, {
      address: draft.shipAddress,
    });
}

export const draftHandlers: Handlers<
  Pick<OrderApi, "saveDraft" | "deleteDraft">
> = {
  saveDraft(transaction, orderId, input) {
    const { database, now } = transaction;
    const { revision, patientId, ...fields } = parseInput(draftSchema, input);
    const draft = database.orders.some(({ id }) => id === orderId)
      ? getDraft(transaction, orderId)
      : insertDraft(transaction, orderId, patientId);

    if (revision === undefined || revision >= draft.revision) {
      Object.assign(draft, fields);
      draft.patientId = getPatient(transaction, patientId).id;
      draft.revision = revision ?? draft.revision;
      draft.updatedAt = now.toISOString();
    }
    return toOrder(transaction, draft);
  },

  deleteDraft(transaction, orderId) {
    const draft = getDraft(transaction, orderId);
    deleteDrafts(transaction, (row) => row === draft);
  },
};
