import type { Actor } from "./account-records";
import {
  OPEN_STATUSES,
  PHOTO_SLOTS,
  type OrderStatus,
  type PhotoSlot,
} from "./enums";
import { FOLLOW_UP_DELETE_WINDOW_MS } from "./limits";
import type { FollowUp, Media, OrderDetail, Payment } from "./order-records";

type OrderHistory = Pick<OrderDetail, "status" | "media" | "followUps">;

export function isOpenStatus(status: OrderStatus): boolean {
  return OPEN_STATUSES.some((openStatus) => openStatus === status);
}

export function getFollowUpMedia(
  followUp: FollowUp,
  media: readonly Media[],
): Media[] {
  return followUp.mediaIds.flatMap((mediaId) =>
    media.filter(({ id }) => id === mediaId),
  );
}

/** Slots that the lab asked for and that no later follow-up photo replaces. */
export function getOpenRetakeSlots({
  status,
  media,
  followUps,
}: OrderHistory): PhotoSlot[] {
  if (status === "cancelled") return [];
  const openSlots = new Set<PhotoSlot>();
  for (const followUp of followUps) {
    for (const { replacesSlot } of getFollowUpMedia(followUp, media)) {
      if (replacesSlot) openSlots.delete(replacesSlot);
    }
    for (const slot of followUp.retakeSlots) openSlots.add(slot);
  }
  return PHOTO_SLOTS.filter((slot) => openSlots.has(slot));
}

/** The original photo of `slot`, if any, followed by its retakes, oldest first. */
export function getSlotHistory(
  { media, followUps }: OrderHistory,
  slot: PhotoSlot,
): Media[] {
  const retakes = followUps
    .flatMap((followUp) => getFollowUpMedia(followUp, media))
    .filter(({ replacesSlot }) => replacesSlot === slot);
  return [...media.filter(({ kind }) => kind === slot), ...retakes];
}

/** Milliseconds left in which the author can delete `followUp`; 0 afterwards. */
export function getDeleteTimeLeftMs(
  followUp: Pick<FollowUp, "createdAt">,
  now: Date,
): number {
  const deadline = Date.parse(followUp.createdAt) + FOLLOW_UP_DELETE_WINDOW_MS;
  return Math.max(0, deadline - now.getTime());
}

/**
 * The recorder, a colleague or the lab may void. Assumes that `actor` can see
 * the order, so an equal role means the same person or the same team.
 */
export function canVoidPayment(
  actor: Actor,
  payment: Pick<Payment, "recordedByRole">,
): boolean {
  return actor.role === "manufacturer" || actor.role === payment.recordedByRole;
}
