import { PLACED_STATUSES } from "@solewright/domain";
import Plus from "lucide-react-native/icons/plus";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import {
  Button,
  ProductDrawing,
  StateMessage,
  TitleBar,
} from "../../../components";
import { useRootNavigation } from "../../../core/routes";
import { space } from "../../../theme/tokens";
import { useClinic } from "../../clinic";
import { OrdererOrderView } from "../components/detail/orderer-order-view";
import { DraftCards } from "../components/drafts/draft-cards";
import { useHasDraftCards } from "../components/drafts/use-has-draft-cards";
import { EmptySearchMessage } from "../components/list/empty-search-message";
import { OrderFilterChips } from "../components/list/filter-chips";
import { OrderBrowser } from "../components/list/order-browser";
import { ClinicOrderRow } from "../components/list/order-row";
import { OrderSearchBox } from "../components/list/order-search-box";
import { SelectableOrderList } from "../components/list/selectable-order-list";
import { useOrderCounts } from "../hooks/order-queries";
import { useOrderSearch } from "../hooks/use-order-search";

const FILTER_NAMES = ["all", "unread", ...PLACED_STATUSES] as const;

function NoOrdersMessage(): ReactElement {
  const { t } = useTranslation(["orders", "common"]);
  const navigation = useRootNavigation();
  return (
    <StateMessage
      illustration={<ProductDrawing product="insole" size={88} />}
      title={t("empty.title")}
      message={t("empty.message")}
    >
      <Button
        icon={Plus}
        label={t("common:tabs.newOrder")}
        onPress={() => navigation.navigate("Wizard", { screen: "NewOrder" })}
      />
    </StateMessage>
  );
}

export function OrdersScreen(): ReactElement {
  const { t } = useTranslation("orders");
  const navigation = useRootNavigation();
  const { data: clinic } = useClinic();
  const search = useOrderSearch("all");
  const hasDraftCards = useHasDraftCards(search.text);
  const { unread } = useOrderCounts();
  const showsDrafts = search.filterName === "all" && hasDraftCards;

  return (
    <OrderBrowser
      header={
        <TitleBar
          title={t("title")}
          overline={clinic?.name ?? " "}
          onOpenSettings={() => navigation.navigate("Settings")}
        />
      }
      controls={
        <>
          <OrderSearchBox label={t("search")} search={search} />
          <OrderFilterChips
            search={search}
            filterNames={FILTER_NAMES}
            counts={{ unread }}
          />
        </>
      }
      list={
        <SelectableOrderList
          listing={search}
          RowComponent={ClinicOrderRow}
          header={showsDrafts && <DraftCards searchText={search.text} />}
          empty={
            search.isInitialList ? (
              <NoOrdersMessage />
            ) : (
              !showsDrafts && <EmptySearchMessage search={search} />
            )
          }
          contentContainerStyle={styles.list}
        />
      }
      DetailComponent={OrdererOrderView}
    />
  );
}

// Clears the tab bar's "New order" button.
const styles = StyleSheet.create({ list: { paddingBottom: space.xl } });
