import Repeat from "lucide-react-native/icons/repeat";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useRootNavigation } from "../../../../core/routes";
import { useKnownOrder } from "../../hooks/use-known-order";
import { useActivityActions } from "../../hooks/use-activity-actions";
import { useCancelAction } from "../../hooks/use-cancel-action";
import { useCancelRequestAction } from "../../hooks/use-cancel-request-action";
import { OrderView, type OrderViewProps } from "./order-view";

/** An order with the actions of a clinician or patient. */
export function OrdererOrderView(props: OrderViewProps): ReactElement {
  const { orderId } = props;
  const { t } = useTranslation("orders");
  const navigation = useRootNavigation();
  const isDraft = useKnownOrder(orderId).data?.status === "draft";
  const { recordPayment, addFollowUp } = useActivityActions(orderId);
  const cancel = useCancelAction(orderId);
  const requestCancellation = useCancelRequestAction(orderId);
  const orderAgain = {
    label: t("orderAgain"),
    icon: Repeat,
    onPress: () =>
      navigation.navigate("Wizard", {
        screen: "NewOrder",
        params: { sourceOrderId: orderId },
      }),
  };

  if (isDraft)
    return <OrderView {...props} actions={{ main: [], secondary: [] }} />;
  return (
    <OrderView
      {...props}
      actions={{
        main: [recordPayment, addFollowUp],
        secondary: [orderAgain],
        cancellation: cancel ?? requestCancellation,
      }}
    />
  );
}
