import type { Actor } from "@solewright/domain";
import { LRUCache } from "lru-cache";
import { toActorValues, type Queryable } from "../db/query";
import { findOrderState, requireOrder } from "../orders/access";

const MAX_CACHED_ORDERS = 1000;

/** Rejects with `order_not_found` unless `actor` can see the order. */
type AuthorizeUpload = (actor: Actor, orderId: string) => Promise<void>;

/**
 * The check that precedes an upload's body, queried once for an order's run of
 * photos. The key holds every actor value that the access rule reads, so an entry
 * is outdated only by a deleted draft. Recording the file applies the rule again.
 */
export function createUploadAuthorizer(db: Queryable): AuthorizeUpload {
  const authorizedKeys = new LRUCache<string, true>({ max: MAX_CACHED_ORDERS });

  return async (actor, orderId) => {
    const key = [...toActorValues(actor), orderId].join();
    if (authorizedKeys.has(key)) return;
    requireOrder(await findOrderState(db, actor, orderId));
    authorizedKeys.set(key, true);
  };
}
