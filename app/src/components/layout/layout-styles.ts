import { StyleSheet } from "react-native";
import { metrics } from "../../theme/tokens";

export const layoutStyles = StyleSheet.create({
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  readableColumn: {
    alignSelf: "center",
    maxWidth: metrics.formWidth,
    width: "100%",
  },
});
