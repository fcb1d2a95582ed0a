import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { colors, metrics } from "../../theme/tokens";
import { layoutStyles } from "./layout-styles";
import { useIsWide } from "./use-is-wide";

interface SplitViewProps {
  readonly list: ReactNode;
  /** Rendered only on a wide screen. */
  readonly detail: ReactNode;
}

export function SplitView({ list, detail }: SplitViewProps): ReactElement {
  const isWide = useIsWide();
  return (
    <View style={styles.container}>
      <View style={isWide ? styles.listPane : layoutStyles.fill}>{list}</View>
      {isWide && <View style={layoutStyles.fill}>{detail}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { backgroundColor: colors.page, flex: 1, flexDirection: "row" },
  listPane: {
    borderColor: colors.cardOutline,
    borderRightWidth: 1,
    maxWidth: "40%",
    width: metrics.listPaneWidth,
  },
});
