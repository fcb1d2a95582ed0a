import type { Order } from "@solewright/domain";
import {
  useEffect,
  type ComponentType,
  type ReactElement,
  type ReactNode,
} from "react";
import type { StyleProp, ViewStyle } from "react-native";
import { PagedList } from "../../../../components";
import type { PagedQuery } from "../../../../core/query/use-paged-query";
import { space } from "../../../../theme/tokens";
import { useListShortcuts } from "../../hooks/use-list-shortcuts";
import { useOrderSelection } from "../../hooks/use-order-selection";
import { useRowsWithSelection } from "../../hooks/use-rows-with-selection";
import type { OrderRowProps } from "./order-row";

/** Keeps the visible rows still when others come or go above them. Browsers do this by scroll anchoring. */
const SCROLL_ANCHOR = {
  minIndexForVisible: 0,
  autoscrollToTopThreshold: space.lg,
};

interface SelectableOrderListProps {
  readonly query: PagedQuery<Order>;
  /** A new value returns the list to its top. */
  readonly listKey?: string;
  readonly RowComponent: ComponentType<OrderRowProps>;
  readonly header?: ReactNode;
  readonly footer?: ReactElement;
  readonly empty: ReactNode;
  readonly contentContainerStyle?: StyleProp<ViewStyle>;
}

export function SelectableOrderList({
  query,
  listKey = "",
  RowComponent,
  footer,
  ...props
}: SelectableOrderListProps): ReactElement {
  const { selectedId, openOrder } = useOrderSelection();
  const orders = useRowsWithSelection(query, listKey, selectedId);
  const { listRef, selectedRowRef } = useListShortcuts({
    items: orders,
    selectedId,
    onSelect: openOrder,
  });

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [listRef, listKey]);

  return (
    <PagedList
      {...props}
      {...(footer && { ListFooterComponent: footer })}
      ref={listRef}
      query={query}
      items={orders}
      maintainVisibleContentPosition={SCROLL_ANCHOR}
      renderRow={(order) => (
        <RowComponent
          ref={order.id === selectedId ? selectedRowRef : undefined}
          order={order}
          isSelected={order.id === selectedId}
          onOpen={openOrder}
        />
      )}
    />
  );
}
