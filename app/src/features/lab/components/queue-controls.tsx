import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { AppText, Row, Touchable, useIsWide } from "../../../components";
import { colors, radii, space } from "../../../theme/tokens";
import {
  formatFilterName,
  OrderFilterChips,
  OrderSearchBox,
  useOrderCounts,
  type OrderSearch,
} from "../../orders";

const COUNTED_FILTER_NAMES = [
  "open",
  "unread",
  "submitted",
  "in_production",
] as const;
const UNCOUNTED_FILTER_NAMES = [
  "shipped",
  "delivered",
  "cancelled",
  "all",
] as const;

interface QueueControlsProps {
  readonly search: OrderSearch;
}

/** Each count stands above its label, so that a changing count never rewraps the row and moves the list. */
function CountTiles({ search }: QueueControlsProps): ReactElement {
  const { t } = useTranslation(["lab", "orders"]);
  const counts = useOrderCounts();
  return (
    <Row role="radiogroup" aria-label={t("counts")} wraps>
      {COUNTED_FILTER_NAMES.map((filterName) => {
        const isSelected = filterName === search.filterName;
        const orderCount = counts[filterName];
        return (
          <Touchable
            key={filterName}
            role="radio"
            aria-checked={isSelected}
            onPress={() => search.setFilterName(filterName)}
            style={[styles.tile, isSelected && styles.selectedTile]}
          >
            <AppText variant="pill" color={isSelected ? "onDark" : "muted"}>
              {formatFilterName(filterName)}
            </AppText>
            <AppText variant="figure" color={isSelected ? "onDark" : "text"}>
              {orderCount === undefined ? "–" : t("orderCount", { orderCount })}
            </AppText>
          </Touchable>
        );
      })}
    </Row>
  );
}

export function QueueControls({ search }: QueueControlsProps): ReactElement {
  const { t } = useTranslation("lab");
  const counts = useOrderCounts();
  const searchBox = <OrderSearchBox label={t("search")} search={search} />;

  if (!useIsWide()) {
    return (
      <>
        {searchBox}
        <OrderFilterChips
          search={search}
          filterNames={[...COUNTED_FILTER_NAMES, ...UNCOUNTED_FILTER_NAMES]}
          counts={counts}
        />
      </>
    );
  }
  return (
    <>
      <Row wraps isSpread>
        <AppText variant="title" headingLevel={1}>
          {t("title")}
        </AppText>
        <AppText variant="secondary" color="muted">
          {t("oldestFirst")}
        </AppText>
      </Row>
      {searchBox}
      <CountTiles search={search} />
      <OrderFilterChips search={search} filterNames={UNCOUNTED_FILTER_NAMES} />
    </>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: "center",
    backgroundColor: colors.card,
    borderColor: colors.controlOutline,
    borderRadius: radii.field,
    borderWidth: 1,
    flexDirection: "column-reverse",
    flexGrow: 1,
    minWidth: 66,
    padding: space.xs,
  },
  selectedTile: { backgroundColor: colors.action, borderColor: colors.action },
});
