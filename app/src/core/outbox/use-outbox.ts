import type { OrderDetail } from "@solewright/domain";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";
import { useSession } from "../auth/use-session";
import type { CollectionState } from "../storage/collection-view";
import {
  getRecordId,
  selectItems,
  selectStagedRetake,
  type OutboxItem,
  type OutboxPhoto,
} from "./outbox-item";

function useOutboxSelector<T>(
  selector: (state: CollectionState<OutboxItem>) => T,
): T {
  return useStore(useSession().outbox.store, useShallow(selector));
}

/** In sending order: the parked items, and the queued ones that `order` does not show yet. */
export function useOutboxItems(
  order: Pick<OrderDetail, "id" | "payments" | "followUps">,
): readonly OutboxItem[] {
  const shownIds = [...order.payments, ...order.followUps].map(({ id }) => id);
  const isQueued = (item: OutboxItem): boolean =>
    (item.status === "waiting" || item.status === "sent") &&
    !shownIds.includes(getRecordId(item));

  return useOutboxSelector((state) =>
    selectItems(state)
      .filter(({ orderId }) => orderId === order.id)
      .filter((item) => item.status === "parked" || isQueued(item)),
  );
}

/** Why a waiting item's last attempt failed, while its next one is pending. */
export function useOutboxItemError(key: string): unknown {
  return useStore(useSession().outbox.attemptStore, ({ [key]: attempt }) =>
    attempt?.status === "failed" ? attempt.error : undefined,
  );
}

/** Keys of the order's items that can no longer be read, for `discardItem`. */
export function useDamagedOutboxKeys(orderId: string): readonly string[] {
  return useOutboxSelector(({ damagedIds }) =>
    damagedIds.filter((key) => key.startsWith(orderId)),
  );
}

export function useRetakePhotos(orderId: string): readonly OutboxPhoto[] {
  return useOutboxSelector(
    (state) => selectStagedRetake(state, orderId)?.followUp.photos ?? [],
  );
}
