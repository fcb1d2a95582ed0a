import type { Order } from "@solewright/domain";
import type { LucideIcon } from "lucide-react-native";
import Camera from "lucide-react-native/icons/camera";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import Clock from "lucide-react-native/icons/clock";
import MessageSquareDot from "lucide-react-native/icons/message-square-dot";
import { useTranslation } from "react-i18next";
import { useOutboxSummary } from "./use-outbox-summary";

const MARKS = {
  refused: { tone: "danger", icon: CircleAlert },
  waiting: { tone: "warning", icon: Clock },
  retake: { tone: "danger", icon: Camera },
  unread: { tone: "action", icon: MessageSquareDot },
} as const;

interface OrderMark {
  readonly name: keyof typeof MARKS;
  readonly label: string;
  readonly tone: "danger" | "warning" | "action";
  readonly icon: LucideIcon;
}

/** What needs attention on `order`, most urgent first. */
export function useOrderMarks(order: Order): OrderMark[] {
  const { t } = useTranslation("orders");
  const { hasRefusedItem, hasWaitingItem, unansweredSlots } =
    useOutboxSummary(order);
  const names: OrderMark["name"][] = [];
  if (hasRefusedItem) names.push("refused");
  else if (hasWaitingItem) names.push("waiting");
  if (unansweredSlots.length > 0) names.push("retake");
  if (order.hasUnreadFollowUp) names.push("unread");
  return names.map((name) => ({
    name,
    label: t(`mark.${name}`),
    ...MARKS[name],
  }));
}
