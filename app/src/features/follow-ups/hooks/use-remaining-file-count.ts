import { LIMITS, type OrderDetail } from "@solewright/domain";
import { listPhotos, useOutboxItems } from "../../../core/outbox";

/** How many more files `order` takes once this device's queued photos have arrived. */
export function useRemainingFileCount(order: OrderDetail): number {
  const queuedPhotos = useOutboxItems(order).flatMap(listPhotos);
  const fileIds = new Set(
    [...order.media, ...queuedPhotos].map(({ id }) => id),
  );
  return Math.max(0, LIMITS.filesPerOrder - fileIds.size);
}
