import type { Order } from "@solewright/domain";
import { useState } from "react";
import { useDebouncedValue } from "../../../components";
import type { PagedQuery } from "../../../core/query/use-paged-query";
import { toOrderFilter, type FilterName } from "../domain/order-filters";
import { useOrderList } from "./order-queries";

export interface OrderSearch {
  readonly query: PagedQuery<Order>;
  /** Changes whenever `query` becomes a different list. */
  readonly listKey: string;
  readonly text: string;
  readonly filterName: FilterName;
  readonly setText: (text: string) => void;
  readonly setFilterName: (filterName: FilterName) => void;
}

export function useOrderSearch(initialFilterName: FilterName): OrderSearch {
  const [text, setText] = useState("");
  const [filterName, setFilterName] = useState(initialFilterName);
  const searchText = useDebouncedValue(text.trim());
  const query = useOrderList({
    ...toOrderFilter(filterName),
    text: searchText || undefined,
  });
  return {
    query,
    listKey: `${filterName}/${searchText}`,
    text,
    filterName,
    setText,
    setFilterName,
  };
}
