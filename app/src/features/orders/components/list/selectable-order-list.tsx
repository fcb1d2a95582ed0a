import {
  useEffect,
  type ComponentType,
  type ReactElement,
  type ReactNode,
} from "react";
import type { StyleProp, ViewStyle } from "react-native";
import { PagedList } from "../../../../components";
import { space } from "../../../../theme/tokens";
import { useListShortcuts } from "../../hooks/use-list-shortcuts";
import type { OrderListing } from "../../hooks/use-order-search";
import { useOrderSelection } from "../../hooks/use-order-selection";
import { useRowsWithSelection } from "../../hooks/use-rows-with-selection";
import { UnloadedState } from "../unloaded-state";
import type { OrderRowProps } from "./order-row";

/** Keeps the visible rows still when others come or go above them. Browsers do this by scroll anchoring. */
const SCROLL_ANCHOR = {
  minIndexForVisible: 0,
  autoscrollToTopThreshold: space.lg,
};

interface SelectableOrderListProps {
  readonly listing: OrderListing;
  readonly RowComponent: ComponentType<OrderRowProps>;
  readonly header?: ReactNode;
  readonly footer?: ReactElement;
  readonly empty: ReactNode;
  readonly contentContainerStyle?: StyleProp<ViewStyle>;
}

export function SelectableOrderList({
  listing,
  RowComponent,
  footer,
  empty,
  ...props
}: SelectableOrderListProps): ReactElement {
  const { query, listKey } = listing;
  const { selectedId, openOrder } = useOrderSelection();
  const orders = useRowsWithSelection(listing, selectedId);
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
      empty={query.isPlaceholderData ? <UnloadedState query={query} /> : empty}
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
