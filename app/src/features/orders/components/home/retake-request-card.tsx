import type { Order } from "@solewright/domain";
import Camera from "lucide-react-native/icons/camera";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActionCard } from "../../../../components";
import { joinParts } from "../../../../core/i18n/text-formats";
import { useRetakePhotos } from "../../../../core/outbox";
import { useRootNavigation } from "../../../../core/routes";
import { formatMediaKind } from "../../domain/order-formats";
import { listRetakeReasons } from "../../domain/order-photos";
import { useOrderDetail } from "../../hooks/order-queries";
import { useOutboxSummary } from "../../hooks/use-outbox-summary";

/** Gives the lab's reason, because a press opens the camera without showing the order. */
export function RetakeRequestCard({
  order,
}: {
  readonly order: Order;
}): ReactElement | null {
  const { t } = useTranslation("orders");
  const navigation = useRootNavigation();
  const { data: detail } = useOrderDetail(order.id);
  const { unansweredSlots: slots } = useOutboxSummary(order);
  const hasUnsentPhotos = useRetakePhotos(order.id).length > 0;
  if (slots.length === 0) return null;

  const reasons = detail ? listRetakeReasons(detail, slots) : [];
  const texts = hasUnsentPhotos
    ? { title: t("retake.unsentTitle"), description: t("retake.resume") }
    : {
        title: t("retake.title", { count: slots.length }),
        description:
          reasons.join("\n") || joinParts(slots.map(formatMediaKind)),
      };
  return (
    <ActionCard
      {...texts}
      icon={Camera}
      onPress={() => navigation.navigate("Retake", { orderId: order.id })}
    />
  );
}
