import {
  getDeleteTimeLeftMs,
  getOpenRetakeSlots,
  ServiceError,
  type Actor,
  type FollowUp,
  type FollowUpInput,
  type OrderDetail,
} from "@solewright/domain";
import type { Context } from "../context";
import type { Queryable } from "../db/query";
import { runTransaction } from "../db/transaction";
import { enqueueJob } from "../jobs/queue";
import { publishEvent } from "../live/queries";
import { assertPlaced } from "../orders/access";
import { getOrderDetail, lockOrderDetail } from "../orders/detail-queries";
import { assertSameContent } from "../orders/resend";
import {
  attachStagedMedia,
  hasTombstone,
  insertFollowUp,
  markRead,
  replaceWithTombstone,
  updateOrderMarks,
} from "./queries";

/** Completes adding or deleting a follow-up, and returns the order's follow-ups. */
async function publishFollowUps(
  db: Queryable,
  actor: Actor,
  orderId: string,
): Promise<OrderDetail["followUps"]> {
  const order = await getOrderDetail(db, actor, orderId);
  await updateOrderMarks(db, orderId, getOpenRetakeSlots(order));
  await publishEvent(db, { type: "follow_up", orderId });
  return order.followUps;
}

export function addFollowUp(
  { pool, clock }: Context,
  actor: Actor,
  orderId: string,
  input: FollowUpInput,
): Promise<FollowUp> {
  return runTransaction(pool, async (db) => {
    const order = await lockOrderDetail(db, actor, orderId);
    const stored = order.followUps.find(({ id }) => id === input.id);
    if (stored) {
      assertSameContent(stored, { ...input, authorId: actor.id });
      return stored;
    }
    if (await hasTombstone(db, orderId, input.id))
      throw new ServiceError("follow_up_deleted");

    assertPlaced(order);
    const isRetakeRequest = input.retakeSlots.length > 0;
    if (isRetakeRequest && actor.role !== "manufacturer")
      throw new ServiceError("forbidden");

    await insertFollowUp(db, actor, orderId, input, clock.now());
    const attachedCount = await attachStagedMedia(db, actor, orderId, input);
    if (attachedCount < input.mediaIds.length)
      throw new ServiceError("media_missing");

    if (isRetakeRequest)
      await enqueueJob(db, "send_order_notice", { orderId, notice: "retake" });
    const followUps = await publishFollowUps(db, actor, orderId);
    return followUps[followUps.length - 1];
  });
}

export function removeFollowUp(
  { pool, clock }: Context,
  actor: Actor,
  orderId: string,
  followUpId: string,
): Promise<void> {
  return runTransaction(pool, async (db) => {
    const order = await lockOrderDetail(db, actor, orderId);
    if (await hasTombstone(db, orderId, followUpId)) return;

    const now = clock.now();
    const followUp = order.followUps.find(({ id }) => id === followUpId);
    if (!followUp) throw new ServiceError("not_found");
    if (followUp.authorId !== actor.id) throw new ServiceError("not_author");
    if (getDeleteTimeLeftMs(followUp, now) === 0)
      throw new ServiceError("delete_window_closed");

    await replaceWithTombstone(db, orderId, followUpId, now);
    await publishFollowUps(db, actor, orderId);
  });
}

export function markFollowUpsRead(
  { pool }: Context,
  actor: Actor,
  orderId: string,
  followUpIds: readonly string[],
): Promise<void> {
  return runTransaction(pool, async (db) => {
    const order = await lockOrderDetail(db, actor, orderId);
    const changedCount = await markRead(db, actor, orderId, followUpIds);
    if (changedCount === 0) return;

    await updateOrderMarks(db, orderId, order.retakeSlots);
    await publishEvent(db, { type: "order", orderId });
  });
}
