import type { ReactElement } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { space } from "../../theme/tokens";

interface RowProps extends ViewProps {
  readonly gap?: keyof typeof space;
  readonly wraps?: boolean;
  /** Pushes the children to both ends. */
  readonly isSpread?: boolean;
}

export function Row({
  gap = "sm",
  wraps,
  isSpread,
  style,
  ...props
}: RowProps): ReactElement {
  return (
    <View
      {...props}
      style={[
        styles.row,
        gapStyles[gap],
        wraps && styles.wrapping,
        isSpread && styles.spread,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  row: { alignItems: "center", flexDirection: "row" },
  wrapping: { flexWrap: "wrap" },
  spread: { justifyContent: "space-between" },
});

const gapStyles = StyleSheet.create(
  Object.fromEntries(
    Object.entries(space).map(([name, gap]) => [name, { gap }]),
  ),
);
