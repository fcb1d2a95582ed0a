import {
  memo,
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
  type Ref,
} from "react";
import {
  FlatList,
  Platform,
  StyleSheet,
  View,
  type FlatListProps,
} from "react-native";
import type { PagedQuery } from "../../core/query/use-paged-query";
import { space } from "../../theme/tokens";
import { layoutStyles } from "../layout/layout-styles";
import { QueryContent, RefetchFailureNotice } from "./QueryContent";
import { SkeletonRows } from "./SkeletonRows";

const ROW_GAP = 10;

interface PagedListProps<Item> extends Omit<
  FlatListProps<Item>,
  "data" | "renderItem"
> {
  readonly ref?: Ref<FlatList<Item>>;
  readonly query: PagedQuery<Item>;
  /** The rows to show, when they are a filtered subset of the query's. */
  readonly items?: readonly Item[];
  readonly renderRow: (item: Item) => ReactNode;
  readonly header?: ReactNode;
  readonly empty: ReactNode;
}

function ListCell<Item>({
  item,
  renderRow,
}: Pick<PagedListProps<Item>, "renderRow"> & {
  readonly item: Item;
}): ReactElement {
  return <View style={styles.row}>{renderRow(item)}</View>;
}

/** `FlatList` renders every mounted cell again whenever its window moves. */
const MemoizedCell = memo(ListCell) as typeof ListCell;

/** A virtualized list that loads the next page near its end and shows the query's states. */
export function PagedList<Item extends { readonly id: string }>({
  ref,
  query,
  items = query.data,
  renderRow,
  header,
  empty,
  contentContainerStyle,
  ...props
}: PagedListProps<Item>): ReactElement {
  const [isPullRefreshing, setIsPullRefreshing] = useState(false);
  const listRef = useRef<FlatList<Item>>(null);
  useImperativeHandle(ref, () => listRef.current!, []);

  function refreshOnPull(): void {
    setIsPullRefreshing(true);
    void query.refetch().then(() => setIsPullRefreshing(false));
  }

  async function loadNextPage(): Promise<void> {
    // Fetching a page cancels a refetch in flight, which would drop a live update.
    if (query.isRefetching) await query.refetch({ cancelRefetch: false });
    if (query.hasNextPage) await query.fetchNextPage({ cancelRefetch: false });
  }

  return (
    <FlatList
      ref={listRef}
      data={items}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => (
        <MemoizedCell item={item} renderRow={renderRow} />
      )}
      ListHeaderComponent={
        <View
          style={
            (Boolean(header) || query.isError) && [styles.header, styles.row]
          }
        >
          <RefetchFailureNotice query={query} />
          {header}
        </View>
      }
      ListEmptyComponent={
        <QueryContent query={query}>{() => empty}</QueryContent>
      }
      ListFooterComponent={
        query.isFetchingNextPage ? <SkeletonRows rowCount={1} /> : null
      }
      onEndReached={() => void loadNextPage()}
      // Also sets how early rows render, so that a fast scroll does not run out of them.
      onEndReachedThreshold={5}
      onScrollToIndexFailed={({ index, averageItemLength }) =>
        listRef.current?.scrollToOffset({
          offset: index * averageItemLength,
          animated: false,
        })
      }
      refreshing={isPullRefreshing && !query.isPaused}
      onRefresh={refreshOnPull}
      windowSize={7}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode={Platform.OS === "web" ? "none" : "on-drag"}
      contentContainerStyle={[
        styles.content,
        layoutStyles.readableColumn,
        contentContainerStyle,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: space.lg },
  header: { gap: ROW_GAP },
  row: { paddingBottom: ROW_GAP },
});
