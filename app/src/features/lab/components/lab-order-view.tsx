import Camera from "lucide-react-native/icons/camera";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import {
  OrderView,
  useCancelAction,
  useKnownOrder,
  useOrderOverlay,
  type OrderViewProps,
} from "../../orders";
import { useAdvanceAction } from "../hooks/use-advance-action";
import { useExportAction } from "../hooks/use-export-action";
import { RetakeRequestSheet } from "./retake-request-sheet";

/** An order with the lab's actions. */
export function LabOrderView(props: OrderViewProps): ReactElement {
  const { orderId } = props;
  const { t } = useTranslation("lab");
  const isCancelled = useKnownOrder(orderId).data?.status === "cancelled";
  const openOverlay = useOrderOverlay(orderId);
  const advance = useAdvanceAction(orderId);
  const cancellation = useCancelAction(orderId);
  const exportActions = [
    useExportAction(orderId, "workTicket"),
    useExportAction(orderId, "downloadAll"),
  ];
  const requestRetake = {
    label: t("retake.action"),
    icon: Camera,
    onPress: () =>
      openOverlay((overlayProps) => <RetakeRequestSheet {...overlayProps} />),
  };

  return (
    <OrderView
      {...props}
      actions={{
        main: advance ? [advance] : [],
        secondary: isCancelled
          ? exportActions
          : [requestRetake, ...exportActions],
        cancellation,
      }}
    />
  );
}
