import type { Order } from "@solewright/domain";
import { useQuery } from "@tanstack/react-query";
import { useMemo, useState } from "react";
import { useCurrentUser, useSession } from "../../../core/auth/use-session";
import { insertByNumber } from "../domain/list-positions";
import { getOrderQueryOptions } from "./order-queries";
import type { OrderListing } from "./use-order-search";

/**
 * The listing's rows. A selected order that stops matching the filter, because it
 * was read or moved on, keeps its row until the selection or `listKey` changes.
 */
export function useRowsWithSelection(
  { query, orders, listKey }: OrderListing,
  selectedId = "",
): readonly Order[] | undefined {
  const isOldestFirst = useCurrentUser().role === "manufacturer";
  const { data: selectedOrder } = useQuery({
    ...getOrderQueryOptions(useSession().api, selectedId),
    enabled: false,
  });
  const selectionKey = `${listKey}/${selectedId}`;
  const isListed = orders?.some(({ id }) => id === selectedId);

  const [listedSelectionKey, setListedSelectionKey] = useState<string>();
  const wasListed = listedSelectionKey === selectionKey;
  const nextKey =
    wasListed || (isListed && !query.isPlaceholderData)
      ? selectionKey
      : undefined;
  if (nextKey !== listedSelectionKey) setListedSelectionKey(nextKey);

  const retainedOrder = wasListed && !isListed ? selectedOrder : undefined;
  return useMemo(
    () =>
      orders && retainedOrder
        ? insertByNumber(orders, retainedOrder, { isOldestFirst })
        : orders,
    [orders, retainedOrder, isOldestFirst],
  );
}
