import { useRef, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, type TextInput } from "react-native";
import { Chip, Row, SearchBox, useIsWide } from "../../../../components";
import { space } from "../../../../theme/tokens";
import {
  formatFilterName,
  getCountsByFilter,
  type FilterName,
} from "../../domain/order-filters";
import { useOrderCounts } from "../../hooks/order-queries";
import { useShortcut } from "../../hooks/use-list-shortcuts";
import type { OrderSearch } from "../../hooks/use-order-search";

interface FilterChipsProps {
  readonly search: OrderSearch;
  readonly filterNames: readonly FilterName[];
  /** The filters that show their number of orders. */
  readonly countedFilterNames: readonly FilterName[];
}

function FilterChips({
  search,
  filterNames,
  countedFilterNames,
}: FilterChipsProps): ReactElement {
  const { t } = useTranslation("orders");
  const isWide = useIsWide();
  const { data: counts } = useOrderCounts();

  function getChipLabel(filterName: FilterName): string {
    const label = formatFilterName(filterName);
    const orderCount = counts && getCountsByFilter(counts)[filterName];
    return orderCount && countedFilterNames.includes(filterName)
      ? t("filter.withCount", { label, orderCount })
      : label;
  }

  const chips = (
    <Row role="radiogroup" aria-label={t("filter.label")} wraps={isWide}>
      {filterNames.map((filterName) => (
        <Chip
          key={filterName}
          role="radio"
          label={getChipLabel(filterName)}
          isSelected={filterName === search.filterName}
          showsCheck={false}
          onPress={() => search.setFilterName(filterName)}
        />
      ))}
    </Row>
  );

  // A mouse wheel cannot scroll sideways.
  if (isWide) return chips;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.scrollerContent}
    >
      {chips}
    </ScrollView>
  );
}

export function OrderSearchControls({
  searchLabel,
  ...props
}: FilterChipsProps & { readonly searchLabel: string }): ReactElement {
  const inputRef = useRef<TextInput>(null);
  useShortcut((key) => {
    if (key === "/") inputRef.current?.focus();
    return key === "/";
  });

  return (
    <>
      <SearchBox
        ref={inputRef}
        label={searchLabel}
        value={props.search.text}
        onChangeText={props.search.setText}
      />
      <FilterChips {...props} />
    </>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, marginHorizontal: -space.lg },
  scrollerContent: { paddingHorizontal: space.lg, paddingVertical: space.xs },
});
