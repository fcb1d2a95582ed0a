import {
  followUpSchema,
  getDeleteTimeLeftMs,
  parseInput,
  ServiceError,
  type FollowUp,
} from "@solewright/domain";
import type { OrderApi } from "../../../app/src/core/api/solewright-api";
import type { Handlers, UserTransaction } from "../database";
import {
  getPlacedOrder,
  getVisibleOrder,
  isUnattached,
  isUnreadBy,
  publishOrderChange,
  toFollowUp,
} from "./order-access";
import { assertSameContent } from "./rows";

function attachMedia(
  { database, user }: UserTransaction,
  followUp: FollowUp,
): void {
  for (const mediaId of followUp.mediaIds) {
    const media = database.media.find(({ id }) => id === mediaId);
    if (
      media?.orderId !== followUp.orderId ||
      media.uploadedBy !== user.id ||
      !isUnattached(media)
    ) {
      throw new ServiceError("media_missing");
    }
    media.followUpId = followUp.id;
  }
}

export const followUpHandlers: Handlers<
  Pick<OrderApi, "addFollowUp" | "deleteFollowUp" | "markFollowUpsRead">
> = {
  addFollowUp(transaction, orderId, input) {
    const { database, user, now } = transaction;
    const content = {
      ...parseInput(followUpSchema, input),
      orderId,
      authorId: user.id,
    };
    const order = getPlacedOrder(transaction, orderId);
    const stored = database.followUps.find(({ id }) => id === content.id);
    if (stored) {
      if (stored.isDeleted) throw new ServiceError("follow_up_deleted");
      assertSameContent(stored, content);
      return toFollowUp(stored);
    }
    if (content.retakeSlots.length > 0 && user.role !== "manufacturer") {
      throw new ServiceError("forbidden");
    }

    const followUp = {
      ...content,
      authorName: user.displayName,
      authorRole: user.role,
      createdAt: now.toISOString(),
    };
    attachMedia(transaction, followUp);
    database.followUps.push({ ...followUp, isRead: false, isDeleted: false });
    publishOrderChange(transaction, order, "follow_up");
    return followUp;
  },

  deleteFollowUp(transaction, orderId, followUpId) {
    const { database, user, now } = transaction;
    const order = getPlacedOrder(transaction, orderId);
    const followUp = database.followUps.find(({ id }) => id === followUpId);
    if (followUp?.orderId !== orderId) throw new ServiceError("not_found");
    if (followUp.authorId !== user.id) throw new ServiceError("not_author");
    if (followUp.isDeleted) return;
    if (getDeleteTimeLeftMs(followUp, now) === 0)
      throw new ServiceError("delete_window_closed");

    followUp.isDeleted = true;
    database.media = database.media.filter(
      (media) => media.followUpId !== followUpId,
    );
    publishOrderChange(transaction, order, "follow_up");
  },

  markFollowUpsRead(transaction, orderId, followUpIds) {
    const { database, user } = transaction;
    const order = getVisibleOrder(transaction, orderId);
    const unreadFollowUps = database.followUps.filter(
      (row) =>
        row.orderId === orderId &&
        followUpIds.includes(row.id) &&
        isUnreadBy(user, row),
    );
    for (const followUp of unreadFollowUps) followUp.isRead = true;
    if (unreadFollowUps.length > 0)
      publishOrderChange(transaction, order, "order");
  },
};
