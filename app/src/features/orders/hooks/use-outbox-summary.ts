import type { Order, PhotoSlot } from "@solewright/domain";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";
import { useSession } from "../../../core/auth/use-session";
import { useDamagedOutboxKeys, type OutboxItem } from "../../../core/outbox";

interface OutboxSummary {
  readonly hasRefusedItem: boolean;
  readonly hasWaitingItem: boolean;
  /** The order's retake slots, less those that a queued photo answers. */
  readonly unansweredSlots: readonly PhotoSlot[];
}

const QUEUED_STATUSES: readonly OutboxItem["status"][] = [
  "waiting",
  "parked",
  "sent",
];

export function useOutboxSummary({
  id,
  retakeSlots,
}: Pick<Order, "id" | "retakeSlots">): OutboxSummary {
  const damagedKeys = useDamagedOutboxKeys(id);
  const items = useStore(
    useSession().outbox.store,
    useShallow(({ records }) =>
      Object.values(records).filter(
        ({ orderId, status }) =>
          orderId === id && QUEUED_STATUSES.includes(status),
      ),
    ),
  );
  const answeredSlots = items
    .flatMap((item) => (item.type === "follow_up" ? item.followUp.photos : []))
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
