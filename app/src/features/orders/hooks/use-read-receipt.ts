import { useIsFocused } from "@react-navigation/native";
import type { OrderDetail } from "@solewright/domain";
import { focusManager } from "@tanstack/react-query";
import { useEffect, useState, useSyncExternalStore } from "react";
import { useServerAction } from "../../../components";
import { useSession } from "../../../core/auth/use-session";
import type { UserSession } from "../../../core/auth/user-session";
import { refreshOrder } from "../../../core/query/query-client";
import { getOrderQueryOptions } from "./order-queries";
import type { KnownOrder } from "./use-known-order";

export interface ReadReceipt {
  readonly wasUnreadWhenOpened: boolean;
  /** Given while a follow-up that arrived after the order was opened is unread. */
  readonly markRead?: () => void;
}

async function markFollowUpsRead(
  { api, queryClient }: UserSession,
  order: OrderDetail,
): Promise<void> {
  if (!order.hasUnreadFollowUp) return;
  await api.markFollowUpsRead(
    order.id,
    order.followUps.map(({ id }) => id),
  );
  await refreshOrder(queryClient, order.id);
}

function subscribeToAppFocus(listener: () => void): () => void {
  return focusManager.subscribe(listener);
}

/**
 * Marks the order's follow-ups as read when it is opened. One that arrives later
 * stays unread, because nobody may be at the screen.
 */
export function useReadReceipt(order: KnownOrder): ReadReceipt {
  const session = useSession();
  const { runTask } = useServerAction();
  const isAppActive = useSyncExternalStore(subscribeToAppFocus, () =>
    focusManager.isFocused(),
  );
  const isVisible = useIsFocused() && isAppActive;
  const [wasOpened, setWasOpened] = useState(false);
  const [wasUnreadWhenOpened, setWasUnreadWhenOpened] = useState(false);
  const { id: orderId, hasUnreadFollowUp } = order;
  if (hasUnreadFollowUp && !wasOpened && !wasUnreadWhenOpened)
    setWasUnreadWhenOpened(true);

  useEffect(() => {
    if (!isVisible || wasOpened) return;
    let isCurrent = true;

    async function markCurrentFollowUpsRead(): Promise<void> {
      try {
        // The cached order can predate the unread follow-up.
        const currentOrder = await session.queryClient.fetchQuery(
          getOrderQueryOptions(session.api, orderId),
        );
        if (isCurrent) await markFollowUpsRead(session, currentOrder);
      } catch (error) {
        if (isCurrent)
          console.warn(
            `Could not mark the follow-ups of order ${orderId} as read`,
            error,
          );
      }
      if (isCurrent) setWasOpened(true);
    }

    void markCurrentFollowUpsRead();
    return () => {
      isCurrent = false;
    };
  }, [session, orderId, isVisible, wasOpened]);

  const markRead = (): void => runTask(() => markFollowUpsRead(session, order));
  return {
    wasUnreadWhenOpened,
    markRead:
      wasOpened && hasUnreadFollowUp && !order.isPartial ? markRead : undefined,
  };
}
