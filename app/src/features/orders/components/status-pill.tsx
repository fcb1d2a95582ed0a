import type { OrderStatus } from "@solewright/domain";
import type { LucideIcon } from "lucide-react-native";
import Ban from "lucide-react-native/icons/ban";
import Check from "lucide-react-native/icons/check";
import CircleDashed from "lucide-react-native/icons/circle-dashed";
import Hammer from "lucide-react-native/icons/hammer";
import Send from "lucide-react-native/icons/send";
import Truck from "lucide-react-native/icons/truck";
import type { ReactElement } from "react";
import { Pill } from "../../../components";
import type { Tone } from "../../../theme/tokens";
import { formatStatus } from "../domain/order-formats";

interface StatusAppearance {
  readonly icon: LucideIcon;
  readonly tone: Tone;
}

const APPEARANCES: Readonly<Partial<Record<OrderStatus, StatusAppearance>>> = {
  submitted: { icon: Send, tone: "action" },
  in_production: { icon: Hammer, tone: "warning" },
  shipped: { icon: Truck, tone: "neutral" },
  delivered: { icon: Check, tone: "success" },
  cancelled: { icon: Ban, tone: "danger" },
};

export function getStatusAppearance(status: OrderStatus): StatusAppearance {
  return APPEARANCES[status] ?? { icon: CircleDashed, tone: "neutral" };
}

export function OrderStatusPill({
  status,
}: {
  readonly status: OrderStatus;
}): ReactElement {
  return <Pill label={formatStatus(status)} {...getStatusAppearance(status)} />;
}
