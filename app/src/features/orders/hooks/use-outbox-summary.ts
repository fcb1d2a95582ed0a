import type { Order, PhotoSlot } from "@solewright/domain";
import {
  listPhotos,
  useDamagedOutboxKeys,
  useOutboxItems,
} from "../../../core/outbox";

interface OutboxSummary {
  readonly hasRefusedItem: boolean;
  readonly hasWaitingItem: boolean;
  /** The order's retake slots, less those that a queued photo answers. */
  readonly unansweredSlots: readonly PhotoSlot[];
}

export function useOutboxSummary({
  id,
  retakeSlots,
}: Pick<Order, "id" | "retakeSlots">): OutboxSummary {
  const damagedKeys = useDamagedOutboxKeys(id);
  const items = useOutboxItems({ id, payments: [], followUps: [] });
  const answeredSlots = items
    .flatMap(listPhotos)
    .map(({ replacesSlot }) => replacesSlot);

  return {
    hasRefusedItem:
      damagedKeys.length > 0 || items.some(({ status }) => status === "parked"),
    hasWaitingItem: items.some(({ status }) => status === "waiting"),
    unansweredSlots: retakeSlots.filter(
      (slot) => !answeredSlots.includes(slot),
    ),
  };
}
