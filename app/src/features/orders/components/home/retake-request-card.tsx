import type { Order } from "@solewright/domain";
import Camera from "lucide-react-native/icons/camera";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActionCard } from "../../../../components";
import { useRootNavigation } from "../../../../core/routes";
import { useOutboxSummary } from "../../hooks/use-outbox-summary";

export function RetakeRequestCard({
  order,
}: {
  readonly order: Order;
}): ReactElement | null {
  const { t } = useTranslation("orders");
  const navigation = useRootNavigation();
  const count = useOutboxSummary(order).unansweredSlots.length;
  if (count === 0) return null;
  return (
    <ActionCard
      icon={Camera}
      title={t("retake.title", { count })}
      description={t("retake.openCamera")}
      onPress={() => navigation.navigate("Retake", { orderId: order.id })}
    />
  );
}
