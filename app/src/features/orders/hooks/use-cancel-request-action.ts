import { isOpenStatus } from "@solewright/domain";
import Ban from "lucide-react-native/icons/ban";
import { useTranslation } from "react-i18next";
import { v4 as createUuid } from "uuid";
import {
  requestConfirmation,
  showFailure,
  showSuccess,
} from "../../../components";
import { useCurrentUser, useSession } from "../../../core/auth/use-session";
import type { OrderAction } from "../domain/order-action";
import { useKnownOrder } from "./use-known-order";

/** A patient cannot cancel, so this action asks the lab in a follow-up. */
export function useCancelRequestAction(
  orderId: string,
): OrderAction | undefined {
  const { t } = useTranslation("orders");
  const { outbox } = useSession();
  const { role } = useCurrentUser();
  const { data: order } = useKnownOrder(orderId);
  if (role !== "patient" || !order || !isOpenStatus(order.status))
    return undefined;

  async function sendRequestIfConfirmed(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t("askToCancel.title"),
      message: t("askToCancel.message"),
      confirmLabel: t("askToCancel.confirm"),
      cancelLabel: t("askToCancel.keep"),
    });
    if (!isConfirmed) return;
    await outbox.enqueueFollowUp(orderId, {
      id: createUuid(),
      note: t("askToCancel.note"),
      photos: [],
      retakeSlots: [],
    });
    showSuccess(t("askToCancel.saved"));
  }

  return {
    label: t("askToCancel.action"),
    icon: Ban,
    onPress: () => void sendRequestIfConfirmed().catch(showFailure),
  };
}
