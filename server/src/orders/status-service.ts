import {
  assertTransitionAllowed,
  createValidationError,
  findSubmitErrors,
  getOpenRetakeSlots,
  isRepeatedTransition,
  ServiceError,
  type Actor,
  type OrderDetail,
  type StatusChangeInput,
} from "@solewright/domain";
import type { Context } from "../context";
import type { Queryable } from "../db/query";
import { runTransaction } from "../db/transaction";
import { enqueueJob } from "../jobs/queue";
import { publishEvent } from "../live/queries";
import { updatePatientAddress } from "../patients/queries";
import { getOrderDetail, lockOrderDetail } from "./detail-queries";
import {
  insertStatusEvent,
  markSubmitted,
  updateProgress,
} from "./status-queries";

/** Refuses to submit anything other than what the orderer's screen shows. */
function assertInSync(draft: OrderDetail, input: StatusChangeInput): void {
  const storedIds = draft.media.map(({ id }) => id);
  const { revision = draft.revision, mediaIds = storedIds } = input;
  const hasSameMedia =
    mediaIds.length === storedIds.length &&
    storedIds.every((id) => mediaIds.includes(id));
  if (revision !== draft.revision || !hasSameMedia)
    throw new ServiceError("draft_out_of_sync");
}

function assertComplete(draft: OrderDetail): void {
  const errors = findSubmitErrors({
    channel: draft.channel,
    fields: draft,
    mediaKinds: draft.media.map(({ kind }) => kind),
  });
  if (Object.keys(errors).length > 0) throw createValidationError(errors);
}

async function submitDraft(
  db: Queryable,
  draft: OrderDetail,
  input: StatusChangeInput,
  now: Date,
): Promise<void> {
  assertInSync(draft, input);
  assertComplete(draft);
  await markSubmitted(db, draft, now);
  if (draft.shipTo === "patient")
    await updatePatientAddress(db, draft.patientId, draft.shipAddress);
}

function movePlacedOrder(
  db: Queryable,
  order: OrderDetail,
  input: StatusChangeInput,
  now: Date,
): Promise<void> {
  const status = input.to;
  const shipment = status === "shipped" ? input : order;
  const progress = {
    id: order.id,
    status,
    carrier: shipment.carrier || null,
    trackingNumber: shipment.trackingNumber || null,
    cancellationReason: status === "cancelled" ? input.reason || null : null,
    retakeSlots: getOpenRetakeSlots({ ...order, status }),
  };
  return updateProgress(db, progress, now);
}

export function changeStatus(
  { pool, clock }: Context,
  actor: Actor,
  orderId: string,
  input: StatusChangeInput,
): Promise<OrderDetail> {
  return runTransaction(pool, async (db) => {
    const order = await lockOrderDetail(db, actor, orderId);
    if (isRepeatedTransition(actor, order.statusEvents, input)) return order;
    assertTransitionAllowed(actor, order, input);

    const { to } = input;
    const now = clock.now();
    if (to === "submitted") await submitDraft(db, order, input, now);
    else await movePlacedOrder(db, order, input, now);
    await insertStatusEvent(db, actor, order, to, now);

    await publishEvent(db, {
      type: to === "submitted" ? "order" : "status",
      orderId,
    });
    if (
      actor.role === "manufacturer" &&
      (to === "shipped" || to === "cancelled")
    ) {
      await enqueueJob(db, "send_order_notice", { orderId, notice: to });
    }
    return getOrderDetail(db, actor, orderId);
  });
}
