import type { Order, OrderDetail, Page } from "@solewright/domain";
import {
  useQueryClient,
  type InfiniteData,
  type QueryClient,
  type UseQueryResult,
} from "@tanstack/react-query";
import { useMemo } from "react";
import { useOrderDetail } from "./order-queries";

export interface KnownOrder extends OrderDetail {
  /** True when only a list row is known. Media, payments, follow-ups and status events are then empty. */
  readonly isPartial: boolean;
}

interface KnownOrderQuery extends Pick<
  UseQueryResult,
  "error" | "isPaused" | "refetch"
> {
  readonly data: KnownOrder | undefined;
}

interface CachedRow {
  readonly order: Order;
  readonly dataUpdatedAt: number;
}

const UNLOADED_DETAIL = {
  media: [],
  payments: [],
  paidTotals: [],
  followUps: [],
  statusEvents: [],
};

function findNewestRow(
  queryClient: QueryClient,
  orderId: string,
): CachedRow | undefined {
  return queryClient
    .getQueryCache()
    .findAll({ queryKey: ["order-list"] })
    .flatMap(({ state: { data, dataUpdatedAt } }) => {
      const order = (data as InfiniteData<Page<Order>> | undefined)?.pages
        .flatMap(({ items }) => items)
        .find(({ id }) => id === orderId);
      return order ? { order, dataUpdatedAt } : [];
    })
    .sort((left, right) => left.dataUpdatedAt - right.dataUpdatedAt)
    .at(-1);
}

/**
 * The order's detail, or its list row until the detail has loaded. A row that is newer
 * than a cached detail overrides its fields, so the list and the order agree offline.
 */
export function useKnownOrder(orderId: string): KnownOrderQuery {
  const queryClient = useQueryClient();
  const {
    data: detail,
    dataUpdatedAt,
    error,
    isPaused,
    refetch,
  } = useOrderDetail(orderId);
  const row = useMemo(
    () => findNewestRow(queryClient, orderId),
    [queryClient, orderId],
  );
  const newerOrder =
    row && row.dataUpdatedAt > dataUpdatedAt ? row.order : undefined;
  const data = detail
    ? { ...detail, ...newerOrder, isPartial: false }
    : newerOrder && { ...UNLOADED_DETAIL, ...newerOrder, isPartial: true };
  return { data, error, isPaused, refetch };
}
