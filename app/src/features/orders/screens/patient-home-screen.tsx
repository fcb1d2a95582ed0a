import Camera from "lucide-react-native/icons/camera";
import Package from "lucide-react-native/icons/package";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import {
  AppText,
  Button,
  layoutStyles,
  ScrollBody,
  StateMessage,
  TitleBar,
  useIsWide,
} from "../../../components";
import { useCurrentUser } from "../../../core/auth/use-session";
import { useRootNavigation } from "../../../core/routes";
import { space } from "../../../theme/tokens";
import { OrdererOrderView } from "../components/detail/orderer-order-view";
import { DraftCards } from "../components/drafts/draft-cards";
import { useHasDraftCards } from "../components/drafts/use-has-draft-cards";
import { RetakeRequestCard } from "../components/home/retake-request-card";
import {
  PreparationCard,
  WelcomeCard,
} from "../components/home/scan-introduction";
import { OrderBrowser } from "../components/list/order-browser";
import { ProductOrderRow } from "../components/list/product-order-row";
import { SelectableOrderList } from "../components/list/selectable-order-list";
import { useOrderSearch } from "../hooks/use-order-search";

export function PatientHomeScreen(): ReactElement {
  const { t } = useTranslation(["orders", "common"]);
  const navigation = useRootNavigation();
  const isWide = useIsWide();
  const { displayName } = useCurrentUser();
  const listing = useOrderSearch("all");
  const orders = listing.orders ?? [];
  const hasDraftCards = useHasDraftCards();
  const isNewUser = orders.length === 0 && !hasDraftCards;

  const scanButton = (
    <Button
      icon={Camera}
      label={t("home.scan")}
      onPress={() => navigation.navigate("Wizard", { screen: "NewOrder" })}
      style={!isWide && layoutStyles.grow}
    />
  );
  const listHeader = (
    <>
      {orders
        .filter(({ retakeSlots }) => retakeSlots.length > 0)
        .map((order) => (
          <RetakeRequestCard key={order.id} order={order} />
        ))}
      <DraftCards />
      {orders.length > 0 && (
        <AppText variant="heading" headingLevel={2} style={styles.section}>
          {t("home.orders")}
        </AppText>
      )}
    </>
  );

  return (
    <OrderBrowser
      header={
        <TitleBar
          title={t("common:appName")}
          overline={t("home.greeting", { name: displayName })}
          accessory={isWide && scanButton}
          onOpenSettings={() => navigation.navigate("Settings")}
        />
      }
      footer={scanButton}
      list={
        <SelectableOrderList
          listing={listing}
          RowComponent={ProductOrderRow}
          header={!isNewUser && listHeader}
          empty={
            isWide ? (
              <StateMessage
                icon={Package}
                title={t("empty.title")}
                message={t("home.noOrders")}
              />
            ) : (
              <WelcomeCard />
            )
          }
          footer={
            isWide ? undefined : (
              <View style={styles.preparation}>
                <PreparationCard />
              </View>
            )
          }
          contentContainerStyle={!isWide && styles.list}
        />
      }
      placeholder={
        <ScrollBody>
          <WelcomeCard />
          <PreparationCard />
        </ScrollBody>
      }
      DetailComponent={OrdererOrderView}
    />
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0 },
  section: { marginTop: space.xs },
  preparation: { marginTop: space.md },
});
