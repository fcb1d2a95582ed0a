import type { OrderDetail } from "@solewright/domain";
import type { QueryClient } from "@tanstack/react-query";
import type { UserApi } from "../api/solewright-api";
import type { ConnectivityMonitor } from "../connectivity/connectivity-monitor";
import type { MediaCache } from "../media/media-cache";
import { refreshOrder } from "../query/query-client";
import type { QueryPersistence } from "../query/query-persistence";
import type { DocumentStorage } from "../storage/json-document";

/** What the drafts and the outbox of one user work with. */
export interface SyncDependencies extends DocumentStorage {
  readonly userDirectory: string;
  readonly api: UserApi;
  readonly connectivity: ConnectivityMonitor;
  readonly queryClient: QueryClient;
  readonly queryPersistence: QueryPersistence;
  readonly mediaCache: MediaCache;
}

/**
 * Makes `order` the last known state, so that it can take the place of local
 * work. A refresh alone would skip an order that no screen is showing.
 */
export async function cacheOrder(
  queryClient: QueryClient,
  order: OrderDetail,
): Promise<void> {
  const queryKey = ["order", order.id] as const;
  await queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData(queryKey, order);
  void refreshOrder(queryClient, order.id);
}
