import { QueryClient } from "@tanstack/react-query";
import { isRefusal } from "../sync/failures";
import type { AppQueryKey } from "./query-keys";

const STALE_TIME_MS = 10_000;
const CACHE_TIME_MS = 7 * 24 * 60 * 60 * 1000;

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: STALE_TIME_MS,
        gcTime: CACHE_TIME_MS,
        retry: (failureCount, error) => failureCount < 1 && !isRefusal(error),
      },
      // Only the outbox queues writes. Any other mutation fails at once when offline.
      mutations: { networkMode: "always", gcTime: 0 },
    },
  });
}

/**
 * Refetches the queries under `queryKey`. A request already in flight may predate
 * the change, so it is awaited and repeated; cancelling it instead would starve a
 * long list under a steady stream of events.
 */
export async function refreshQueries(
  queryClient: QueryClient,
  queryKey?: AppQueryKey,
): Promise<void> {
  const wasFetching = queryClient.isFetching({ queryKey }) > 0;
  await queryClient.invalidateQueries({ queryKey }, { cancelRefetch: false });
  if (wasFetching)
    await queryClient.invalidateQueries({ queryKey }, { cancelRefetch: false });
}

/** Refetches everything that shows the order. Resolves when its detail is current. */
export function refreshOrder(
  queryClient: QueryClient,
  orderId: string,
): Promise<void> {
  const detailRefresh = refreshQueries(queryClient, ["order", orderId]);
  void refreshQueries(queryClient, ["order-list"]);
  void refreshQueries(queryClient, ["order-counts"]);
  return detailRefresh;
}

export async function refreshPatients(queryClient: QueryClient): Promise<void> {
  await Promise.all([
    refreshQueries(queryClient, ["patient"]),
    refreshQueries(queryClient, ["patient-list"]),
  ]);
}
