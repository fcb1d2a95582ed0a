import { useIsFocused } from "@react-navigation/native";
import MousePointerClick from "lucide-react-native/icons/mouse-pointer-click";
import type { ComponentType, ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import {
  PageLayout,
  SplitView,
  StateMessage,
  useHardwareBack,
  useIsWide,
} from "../../../../components";
import { space } from "../../../../theme/tokens";
import { useOrderSelection } from "../../hooks/use-order-selection";
import type { OrderViewProps } from "../detail/order-view";
import { OrderOverlayHost } from "../order-overlay-host";

interface OrderBrowserProps {
  readonly header: ReactNode;
  /** Search and filters: in the header on a phone, above the list on a wide screen. */
  readonly controls?: ReactNode;
  readonly footer?: ReactNode;
  readonly list: ReactNode;
  readonly DetailComponent: ComponentType<OrderViewProps>;
  /** Fills the detail pane while no order is selected. */
  readonly placeholder?: ReactNode;
  /** Leaves an order that fills a narrow screen. By default it clears the selection. */
  readonly onBack?: () => void;
}

function NoSelectionMessage(): ReactElement {
  const { t } = useTranslation("orders");
  return (
    <StateMessage
      icon={MousePointerClick}
      title={t("empty.noSelectionTitle")}
      message={t("empty.noSelectionMessage")}
    />
  );
}

function BrowserLayout({
  header,
  controls,
  footer,
  list,
  DetailComponent,
  placeholder = <NoSelectionMessage />,
  onBack,
}: OrderBrowserProps): ReactElement {
  const isWide = useIsWide();
  const { selectedId, clearSelection } = useOrderSelection();
  const leaveOrder = onBack ?? clearSelection;
  useHardwareBack(
    useIsFocused() && !isWide && selectedId ? leaveOrder : undefined,
  );

  if (isWide) {
    return (
      <PageLayout isFullWidth header={header}>
        <SplitView
          list={
            <>
              {controls && <View style={styles.controls}>{controls}</View>}
              {list}
            </>
          }
          detail={
            selectedId ? (
              <DetailComponent key={selectedId} orderId={selectedId} />
            ) : (
              placeholder
            )
          }
        />
      </PageLayout>
    );
  }
  if (selectedId)
    return (
      <DetailComponent
        key={selectedId}
        orderId={selectedId}
        onBack={leaveOrder}
      />
    );
  return (
    <PageLayout
      header={
        <>
          {header}
          {controls}
        </>
      }
      footer={footer}
    >
      {list}
    </PageLayout>
  );
}

/** A list of orders, beside the selected one on a wide screen. */
export function OrderBrowser(props: OrderBrowserProps): ReactElement {
  return (
    <OrderOverlayHost>
      <BrowserLayout {...props} />
    </OrderOverlayHost>
  );
}

const styles = StyleSheet.create({
  controls: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingTop: space.lg,
    paddingBottom: space.xs,
  },
});
