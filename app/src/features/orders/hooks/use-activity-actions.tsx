import Banknote from "lucide-react-native/icons/banknote";
import MessageSquarePlus from "lucide-react-native/icons/message-square-plus";
import { useTranslation } from "react-i18next";
import { AddFollowUpSheet } from "../../follow-ups";
import { RecordPaymentSheet } from "../../payments";
import { useOrderOverlay } from "../components/order-overlay-host";
import type { OrderAction } from "../domain/order-action";

/** What everyone who can see a placed order may add to it. */
export function useActivityActions(
  orderId: string,
): Record<"recordPayment" | "addFollowUp", OrderAction> {
  const { t } = useTranslation(["payments", "followUps"]);
  const openOverlay = useOrderOverlay(orderId);
  return {
    recordPayment: {
      label: t("record"),
      icon: Banknote,
      onPress: () => openOverlay((props) => <RecordPaymentSheet {...props} />),
    },
    addFollowUp: {
      label: t("followUps:add"),
      icon: MessageSquarePlus,
      onPress: () =>
        openOverlay((props) => (
          <AddFollowUpSheet
            {...props}
            isFileCountKnown={!props.order.isPartial}
          />
        )),
    },
  };
}
