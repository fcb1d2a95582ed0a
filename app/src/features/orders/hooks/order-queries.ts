import {
  LIMITS,
  type LabProfile,
  type Order,
  type OrderDetail,
  type OrderFilter,
} from "@solewright/domain";
import {
  queryOptions,
  useQuery,
  type UseQueryResult,
} from "@tanstack/react-query";
import type { OrderApi } from "../../../core/api/solewright-api";
import { useSession } from "../../../core/auth/use-session";
import {
  usePagedQuery,
  type PagedQuery,
} from "../../../core/query/use-paged-query";
import {
  getCountsByFilter,
  type CountsByFilter,
} from "../domain/order-filters";

type OrderQueryOptions = ReturnType<typeof queryOptions<OrderDetail>>;

export function getOrderQueryOptions(
  api: OrderApi,
  orderId: string,
): OrderQueryOptions {
  return queryOptions<OrderDetail>({
    queryKey: ["order", orderId],
    queryFn: () => api.getOrder(orderId),
  });
}

export function useOrderDetail(orderId: string): UseQueryResult<OrderDetail> {
  return useQuery(getOrderQueryOptions(useSession().api, orderId));
}

export function useOrderList(
  filter: OrderFilter,
  { enabled = true } = {},
): PagedQuery<Order> {
  const { api } = useSession();
  return usePagedQuery({
    enabled,
    queryKey: ["order-list", filter],
    // A live event refetches every loaded page in turn, so later pages are large.
    fetchPage: (cursor) =>
      api.listOrders({
        ...filter,
        cursor,
        limit: cursor ? LIMITS.maxPageSize : LIMITS.defaultPageSize,
      }),
    meta: { storesFirstPageOnly: true, isTransient: Boolean(filter.text) },
  });
}

export function usePatientOrders(patientId: string): PagedQuery<Order> {
  return useOrderList({ patientId });
}

/** Empty until the counts have loaded. */
export function useOrderCounts(): CountsByFilter {
  const { api } = useSession();
  const { data: counts } = useQuery({
    queryKey: ["order-counts"],
    queryFn: () => api.getOrderCounts(),
  });
  return counts ? getCountsByFilter(counts) : {};
}

export function useLabProfile(): UseQueryResult<LabProfile> {
  const { api } = useSession();
  return useQuery({
    queryKey: ["lab-profile"],
    queryFn: () => api.getLabProfile(),
  });
}
