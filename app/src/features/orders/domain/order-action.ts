import type { LucideIcon } from "lucide-react-native";

export interface OrderAction {
  readonly label: string;
  readonly icon: LucideIcon;
  readonly onPress: () => void;
  readonly isBusy?: boolean;
}

/** What the current user can do with one order. */
export interface OrderActions {
  /** Always on screen. The last one is the filled button. */
  readonly main: readonly OrderAction[];
  /** In a menu on a phone, and beside the main actions on a wide screen. */
  readonly secondary: readonly OrderAction[];
  readonly cancellation?: OrderAction;
}
