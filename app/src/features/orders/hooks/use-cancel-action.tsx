import { getAllowedTransitions } from "@solewright/domain";
import Ban from "lucide-react-native/icons/ban";
import { useTranslation } from "react-i18next";
import { useCurrentUser } from "../../../core/auth/use-session";
import { useOrderOverlay } from "../components/order-overlay-host";
import { CancelOrderSheet } from "../components/sheets/cancel-order-sheet";
import type { OrderAction } from "../domain/order-action";
import { useKnownOrder } from "./use-known-order";

/** Undefined when the current user may not cancel the order. */
export function useCancelAction(orderId: string): OrderAction | undefined {
  const { t } = useTranslation("orders");
  const user = useCurrentUser();
  const { data: order } = useKnownOrder(orderId);
  const openOverlay = useOrderOverlay(orderId);
  if (!order || !getAllowedTransitions(user, order).includes("cancelled"))
    return undefined;

  return {
    label: t("cancel.action"),
    icon: Ban,
    onPress: () =>
      openOverlay((props) => (
        <CancelOrderSheet {...props} from={order.status} />
      )),
  };
}
