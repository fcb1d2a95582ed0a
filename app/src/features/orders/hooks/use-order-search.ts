import { matchesOrderFilter, type Order } from "@solewright/domain";
import { useState } from "react";
import { useDebouncedValue } from "../../../components";
import { useCurrentUser } from "../../../core/auth/use-session";
import type { PagedQuery } from "../../../core/query/use-paged-query";
import { toOrderFilter, type FilterName } from "../domain/order-filters";
import { useOrderList } from "./order-queries";

export interface OrderListing {
  readonly query: PagedQuery<Order>;
  /** Until the server answers, and offline, the matches among the last known orders. */
  readonly orders: readonly Order[] | undefined;
  /** Changes whenever `query` becomes a different list. */
  readonly listKey: string;
}

export interface OrderSearch extends OrderListing {
  readonly text: string;
  readonly filterName: FilterName;
  /** Whether `query` is for the initial filter and no text. */
  readonly isInitialList: boolean;
  readonly setText: (text: string) => void;
  readonly setFilterName: (filterName: FilterName) => void;
}

export function useOrderSearch(initialFilterName: FilterName): OrderSearch {
  const searchesClinicName = useCurrentUser().role === "manufacturer";
  const [text, setText] = useState("");
  const [filterName, setFilterName] = useState(initialFilterName);
  const searchText = useDebouncedValue(text.trim());
  const filter = {
    ...toOrderFilter(filterName),
    text: searchText || undefined,
  };
  const query = useOrderList(filter);
  const { data: lastKnownOrders } = useOrderList(
    toOrderFilter(initialFilterName),
    { enabled: false },
  );

  return {
    query,
    orders: query.isPlaceholderData
      ? (lastKnownOrders ?? []).filter((order) =>
          matchesOrderFilter(order, filter, { searchesClinicName }),
        )
      : query.data,
    listKey: `${filterName}/${searchText}`,
    isInitialList: filterName === initialFilterName && searchText === "",
    text,
    filterName,
    setText,
    setFilterName,
  };
}
