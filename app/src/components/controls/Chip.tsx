import Check from "lucide-react-native/icons/check";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { colors, metrics, radii, space } from "../../theme/tokens";
import { AppText } from "../display/AppText";
import { Touchable } from "./Touchable";

interface ChipProps {
  readonly label: string;
  readonly role: "radio" | "checkbox" | "button";
  readonly isSelected?: boolean;
  readonly showsCheck?: boolean;
  readonly onPress: () => void;
}

export function Chip({
  label,
  role,
  isSelected,
  showsCheck = true,
  onPress,
}: ChipProps): ReactElement {
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.chip, isSelected && styles.selected]}
    >
      {isSelected && showsCheck && <Check size={16} color={colors.onDark} />}
      <AppText
        variant="label"
        color={isSelected ? "onDark" : "text"}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    alignItems: "center",
    backgroundColor: colors.card,
    borderColor: colors.controlOutline,
    borderRadius: radii.round,
    borderWidth: 1,
    flexDirection: "row",
    gap: space.xs,
    justifyContent: "center",
    maxWidth: "100%",
    minHeight: metrics.touchTarget,
    minWidth: metrics.fieldHeight,
    paddingHorizontal: 14,
  },
  selected: { backgroundColor: colors.action, borderColor: colors.action },
  label: { flexShrink: 1 },
});
