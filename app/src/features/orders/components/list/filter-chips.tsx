import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";
import { Chip, Row, useIsWide } from "../../../../components";
import { space } from "../../../../theme/tokens";
import {
  formatFilterName,
  type CountsByFilter,
  type FilterName,
} from "../../domain/order-filters";
import type { OrderSearch } from "../../hooks/use-order-search";

interface OrderFilterChipsProps {
  readonly search: OrderSearch;
  readonly filterNames: readonly FilterName[];
  readonly counts?: CountsByFilter;
}

export function OrderFilterChips({
  search,
  filterNames,
  counts = {},
}: OrderFilterChipsProps): ReactElement {
  const { t } = useTranslation("orders");
  const isWide = useIsWide();

  function getChipLabel(filterName: FilterName): string {
    const label = formatFilterName(filterName);
    const orderCount = counts[filterName];
    return orderCount ? t("filter.withCount", { label, orderCount }) : label;
  }

  const chips = (
    <Row
      role="radiogroup"
      aria-label={t("filter.label")}
      wraps={isWide}
      style={isWide && styles.wrapped}
    >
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

const styles = StyleSheet.create({
  wrapped: { gap: 6 },
  scroller: { flexGrow: 0, marginHorizontal: -space.lg },
  scrollerContent: { paddingHorizontal: space.lg, paddingVertical: space.xs },
});
