import Ellipsis from "lucide-react-native/icons/ellipsis";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet } from "react-native";
import {
  IconButton,
  PageLayout,
  QueryContent,
  RefetchFailureNotice,
  ScrollBody,
  TopBar,
  useIsWide,
} from "../../../../components";
import { useCurrentUser } from "../../../../core/auth/use-session";
import { colors } from "../../../../theme/tokens";
import type { OrderActions } from "../../domain/order-action";
import { useKnownOrder } from "../../hooks/use-known-order";
import { FooterButtons } from "./action-buttons";
import { ActionMenu } from "./action-menu";
import { OrderContent } from "./order-content";

export interface OrderViewProps {
  readonly orderId: string;
  /** Given when the order fills the screen; omitted in a pane beside the list. */
  readonly onBack?: () => void;
}

/** One order in any of its loading states. Render it inside an `OrderOverlayHost`. */
export function OrderView({
  orderId,
  onBack,
  actions,
}: OrderViewProps & { readonly actions: OrderActions }): ReactElement {
  const { t } = useTranslation(["orders", "common"]);
  const query = useKnownOrder(orderId);
  const { role } = useCurrentUser();
  const hasPinnedActions = !useIsWide() && query.data !== undefined;
  // Patients see every action as a button, with no menu to discover.
  const hasMenu =
    hasPinnedActions && actions.secondary.length > 0 && role !== "patient";
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  const body = (
    <ScrollBody
      isFullWidth
      // Without photos there may be no control inside, and a keyboard could not scroll it.
      tabIndex={query.data?.isPartial ? 0 : undefined}
      contentContainerStyle={styles.content}
    >
      <RefetchFailureNotice query={query} />
      <QueryContent query={query}>
        {(order) => (
          <OrderContent
            order={order}
            actions={actions}
            hasTopBar={onBack !== undefined}
            hasMenu={hasMenu}
          />
        )}
      </QueryContent>
    </ScrollBody>
  );
  if (!onBack) return body;

  const menuButton = actions.secondary.some(({ isBusy }) => isBusy) ? (
    <ActivityIndicator aria-label={t("common:loading")} color={colors.action} />
  ) : (
    <IconButton
      icon={Ellipsis}
      label={t("detail.moreActions")}
      aria-expanded={isMenuOpen}
      onPress={() => setIsMenuOpen(!isMenuOpen)}
    />
  );
  return (
    <PageLayout
      isFullWidth
      header={
        <TopBar
          title={query.data?.number ?? t("order")}
          onBack={onBack}
          action={hasMenu && menuButton}
        />
      }
      footer={
        hasPinnedActions &&
        actions.main.length > 0 && <FooterButtons actions={actions.main} />
      }
    >
      {hasMenu && isMenuOpen && (
        <ActionMenu actions={actions} onClose={() => setIsMenuOpen(false)} />
      )}
      {body}
    </PageLayout>
  );
}

const styles = StyleSheet.create({
  content: { alignSelf: "center", maxWidth: 1200, width: "100%" },
});
