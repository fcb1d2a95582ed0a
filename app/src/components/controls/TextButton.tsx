import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import {
  colors,
  metrics,
  radii,
  space,
  type ColorName,
} from "../../theme/tokens";
import { AppText } from "../display/AppText";
import { Touchable, type TouchableProps } from "./Touchable";

interface TextButtonProps extends Omit<TouchableProps, "children"> {
  readonly label: string;
  readonly icon?: LucideIcon;
  readonly color?: ColorName;
  readonly isUnderlined?: boolean;
}

export function TextButton({
  label,
  icon: Icon,
  color = "action",
  isUnderlined,
  style,
  ...props
}: TextButtonProps): ReactElement {
  return (
    <Touchable {...props} style={[styles.button, style]}>
      {Icon && <Icon size={18} color={colors[color]} />}
      <AppText
        variant="bodyStrong"
        color={color}
        style={[styles.label, isUnderlined && styles.underlined]}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: "center",
    borderRadius: radii.small,
    flexDirection: "row",
    gap: space.sm,
    justifyContent: "center",
    maxWidth: "100%",
    minHeight: metrics.touchTarget,
    minWidth: metrics.touchTarget,
    paddingVertical: space.sm,
  },
  label: { flexShrink: 1 },
  underlined: { textDecorationLine: "underline" },
});
