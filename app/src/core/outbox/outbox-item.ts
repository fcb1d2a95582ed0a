import type { PaymentInput, PhotoSlot, Timestamp } from "@solewright/domain";
import type { CollectionState } from "../storage/collection-view";

export interface OutboxPhoto {
  readonly id: string;
  /** Path of a JPEG in the file store. */
  readonly path: string;
  readonly takenAt: Timestamp;
  readonly replacesSlot?: PhotoSlot;
}

export interface OutboxFollowUp {
  readonly id: string;
  readonly note: string;
  readonly photos: readonly OutboxPhoto[];
  readonly retakeSlots: readonly PhotoSlot[];
}

export type OutboxContent =
  | { readonly type: "payment"; readonly payment: PaymentInput }
  | { readonly type: "follow_up"; readonly followUp: OutboxFollowUp };

type OutboxStatus =
  /** Retake photos that the user has not sent yet. */
  | "staged"
  | "waiting"
  /** Waits for Retry or Discard, and holds back the order's later items. */
  | "parked"
  /** Accepted, and kept until the cached order shows it. */
  | "sent"
  /** Kept until its uploaded photos are deleted from the server. */
  | "discarded";

export type OutboxItem = OutboxContent & {
  /** Starts with `orderId`, so that a damaged item can be shown on its order. */
  readonly key: string;
  readonly orderId: string;
  readonly status: OutboxStatus;
  /** Sending order. It does not depend on the device's clock. */
  readonly sequence: number;
  readonly createdAt: Timestamp;
  /** The server's message, while parked. */
  readonly parkedReason: string | null;
  readonly internalErrorCount: number;
  readonly uploadedPhotoIds: readonly string[];
};

/** The id of the payment or follow-up on the server. */
export function getRecordId(content: OutboxContent): string {
  return content.type === "payment" ? content.payment.id : content.followUp.id;
}

export function listPhotos(content: OutboxContent): readonly OutboxPhoto[] {
  return content.type === "follow_up" ? content.followUp.photos : [];
}

export function createOutboxItem(
  orderId: string,
  content: OutboxContent,
): OutboxItem {
  return {
    ...content,
    key: `${orderId}.${getRecordId(content)}`,
    orderId,
    status: "staged",
    sequence: 0,
    createdAt: new Date().toISOString(),
    parkedReason: null,
    internalErrorCount: 0,
    uploadedPhotoIds: [],
  };
}

/** In sending order. */
export function selectItems(state: CollectionState<OutboxItem>): OutboxItem[] {
  return Object.values(state.records).sort(
    (left, right) => left.sequence - right.sequence,
  );
}

export function selectStagedRetake(
  state: CollectionState<OutboxItem>,
  orderId: string,
): (OutboxItem & { readonly type: "follow_up" }) | undefined {
  return selectItems(state)
    .filter((item) => item.type === "follow_up")
    .find((item) => item.orderId === orderId && item.status === "staged");
}
