import { useWindowDimensions } from "react-native";
import { metrics } from "../../theme/tokens";

export function useIsWide(): boolean {
  return useWindowDimensions().width >= metrics.wideBreakpoint;
}
