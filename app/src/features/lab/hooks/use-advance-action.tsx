import { getAllowedTransitions } from "@solewright/domain";
import { useTranslation } from "react-i18next";
import { useServerAction } from "../../../components";
import { useCurrentUser, useSession } from "../../../core/auth/use-session";
import {
  getStatusAppearance,
  useOrderDetail,
  useOrderOverlay,
  useOrderWrite,
  type OrderAction,
} from "../../orders";
import { ShipmentSheet } from "../components/shipment-sheet";

const FORWARD_MOVES = ["in_production", "shipped", "delivered"] as const;

/** Moves the order to its next status after a confirmation. Undefined when there is none. */
export function useAdvanceAction(orderId: string): OrderAction | undefined {
  const { t } = useTranslation("lab");
  const { api } = useSession();
  const user = useCurrentUser();
  const { data: order } = useOrderDetail(orderId);
  const openOverlay = useOrderOverlay(orderId);
  const completeWrite = useOrderWrite(orderId);
  const { isBusy, runTask } = useServerAction();
  const to =
    order &&
    FORWARD_MOVES.find((status) =>
      getAllowedTransitions(user, order).includes(status),
    );
  if (!order || !to) return undefined;

  const label = t(`move.${to}`);
  const openShipmentSheet = (): void =>
    openOverlay((props) => <ShipmentSheet {...props} />);
  const confirmMove = (): void =>
    runTask(
      () =>
        completeWrite(api.changeStatus(orderId, { from: order.status, to })),
      {
        title: t("move.confirmTitle", { action: label }),
        message: t("move.confirmMessage", {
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
    onPress: to === "shipped" ? openShipmentSheet : confirmMove,
  };
}
