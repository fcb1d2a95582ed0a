import type { QueryClient } from "@tanstack/react-query";
import type { AppQueryKey } from "../query/query-keys";
import { MAX_QUERIES_PER_GROUP } from "../query/query-persistence";
import type { MediaCache } from "./media-cache";

/** The orders beyond the most recently fetched `MAX_QUERIES_PER_GROUP` that no screen shows. */
function listSurplusOrderIds(queryClient: QueryClient): string[] {
  return queryClient
    .getQueryCache()
    .findAll({ queryKey: ["order"] })
    .sort((left, right) => right.state.dataUpdatedAt - left.state.dataUpdatedAt)
    .slice(MAX_QUERIES_PER_GROUP)
    .filter((query) => query.getObserversCount() === 0)
    .map(({ queryKey }) => queryKey[1] as string);
}

/** Bounds the cached orders and their files for as long as the app runs. Returns the teardown function. */
export function startOrderEviction(
  queryClient: QueryClient,
  mediaCache: MediaCache,
): () => void {
  function evictOrder(orderId: string): void {
    queryClient.removeQueries({ queryKey: ["order", orderId] });
    // A display URI is invalid once its file is removed.
    queryClient.removeQueries({ queryKey: ["image-uri", orderId] });
    void mediaCache.evictOrder(orderId);
  }

  async function evictFilesOfUncachedOrders(): Promise<void> {
    for (const orderId of await mediaCache.listOrderIds()) {
      if (!queryClient.getQueryState(["order", orderId]))
        await mediaCache.evictOrder(orderId);
    }
  }

  evictFilesOfUncachedOrders().catch((error) =>
    console.warn("Could not list the cached media", error),
  );

  return queryClient.getQueryCache().subscribe((event) => {
    const [group] = event.query.queryKey as AppQueryKey;
    const hasNewData =
      event.type === "updated" && event.action.type === "success";
    if (group === "order" && hasNewData)
      listSurplusOrderIds(queryClient).forEach(evictOrder);
  });
}
