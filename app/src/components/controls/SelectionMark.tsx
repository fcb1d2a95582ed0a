import Check from "lucide-react-native/icons/check";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { colors, radii } from "../../theme/tokens";

interface SelectionMarkProps {
  readonly shape: "checkbox" | "radio";
  readonly isSelected: boolean;
}

export function SelectionMark({
  shape,
  isSelected,
}: SelectionMarkProps): ReactElement {
  return (
    <View
      style={[
        styles.mark,
        shape === "radio" && styles.round,
        isSelected && styles.selected,
      ]}
    >
      {isSelected && <Check size={18} color={colors.onDark} />}
    </View>
  );
}

const styles = StyleSheet.create({
  mark: {
    alignItems: "center",
    backgroundColor: colors.card,
    borderColor: colors.controlOutline,
    borderRadius: radii.small,
    borderWidth: 1,
    height: 26,
    justifyContent: "center",
    width: 26,
  },
  round: { borderRadius: radii.round },
  selected: { backgroundColor: colors.action, borderColor: colors.action },
});
