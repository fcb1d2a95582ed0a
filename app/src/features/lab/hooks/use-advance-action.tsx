import { getAllowedTransitions } from "@solewright/domain";
import { useTranslation } from "react-i18next";
import { useServerAction } from "../../../components";
import { useCurrentUser, useSession } from "../../../core/auth/use-session";
import {
  getStatusAppearance,
  useKnownOrder,
  useOrderOverlay,
  useOrderWrite,
  type OrderAction,
} from "../../orders";
import { ShipmentSheet } from "../components/shipment-sheet";

const FORWARD_STATUSES = ["in_production", "shipped", "delivered"] as const;

/** Moves the order to its next status after a confirmation. Undefined when there is none. */
export function useAdvanceAction(orderId: string): OrderAction | undefined {
  const { t } = useTranslation("lab");
  const { api } = useSession();
  const user = useCurrentUser();
  const { data: order } = useKnownOrder(orderId);
  const openOverlay = useOrderOverlay(orderId);
  const completeWrite = useOrderWrite(orderId);
  const { isBusy, runTask } = useServerAction();
  const to =
    order &&
    FORWARD_STATUSES.find((status) =>
      getAllowedTransitions(user, order).includes(status),
    );
  if (!order || !to) return undefined;

  const label = t(`transition.${to}`);
  const openShipmentSheet = (): void =>
    openOverlay((props) => <ShipmentSheet {...props} />);
  const confirmTransition = (): void =>
    runTask(
      () =>
        completeWrite(api.changeStatus(orderId, { from: order.status, to })),
      {
        title: t("transition.confirmTitle", { action: label }),
        message: t("transition.confirmMessage", {
          number: order.number,
          name: order.patientName,
        }),
        confirmLabel: label,
      },
    );

  return {
    label,
    icon: getStatusAppearance(to).icon,
    isBusy,
    onPress: to === "shipped" ? openShipmentSheet : confirmTransition,
  };
}
