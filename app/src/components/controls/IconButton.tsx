import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { colors, metrics, radii } from "../../theme/tokens";
import { Touchable, type TouchableProps } from "./Touchable";

const VARIANTS = {
  plain: {
    stroke: colors.text,
    fill: colors.transparent,
    outline: colors.transparent,
  },
  outlined: {
    stroke: colors.text,
    fill: colors.card,
    outline: colors.cardOutline,
  },
  tinted: {
    stroke: colors.action,
    fill: colors.actionTint,
    outline: colors.actionTint,
  },
  onDark: {
    stroke: colors.onDark,
    fill: colors.fillOnDark,
    outline: colors.outlineOnDark,
  },
};

interface IconButtonProps extends Omit<TouchableProps, "children"> {
  readonly label: string;
  readonly icon: LucideIcon;
  readonly variant?: keyof typeof VARIANTS;
}

export function IconButton({
  label,
  icon: Icon,
  variant = "plain",
  style,
  ...props
}: IconButtonProps): ReactElement {
  const { stroke, fill, outline } = VARIANTS[variant];
  return (
    <Touchable
      {...props}
      aria-label={label}
      style={[
        styles.button,
        { backgroundColor: fill, borderColor: outline },
        style,
      ]}
    >
      <Icon size={22} color={stroke} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: "center",
    borderRadius: radii.field,
    borderWidth: 1,
    height: metrics.touchTarget,
    justifyContent: "center",
    width: metrics.touchTarget,
  },
});
