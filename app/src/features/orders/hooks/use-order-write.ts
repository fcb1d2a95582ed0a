import { useQueryClient } from "@tanstack/react-query";
import { refreshOrder } from "../../../core/query/query-client";

/**
 * Returns a function that awaits a write to the order and then refetches it.
 * It also refetches after a failure: a refusal means that the screen is stale,
 * and a timed-out request may have succeeded.
 */
export function useOrderWrite(
  orderId: string,
): (request: Promise<unknown>) => Promise<void> {
  const queryClient = useQueryClient();
  return async (request) => {
    try {
      await request;
    } catch (error) {
      void refreshOrder(queryClient, orderId);
      throw error;
    }
    await refreshOrder(queryClient, orderId);
  };
}
