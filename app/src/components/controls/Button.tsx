import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";
import { colors, metrics, radii, space } from "../../theme/tokens";
import { AppText } from "../display/AppText";
import { Touchable, type TouchableProps } from "./Touchable";

const VARIANTS = {
  filled: { text: "onDark", fill: colors.action, outline: colors.action },
  outlined: { text: "text", fill: colors.card, outline: colors.controlOutline },
  danger: { text: "danger", fill: colors.card, outline: colors.danger },
  filledDanger: { text: "onDark", fill: colors.danger, outline: colors.danger },
  filledOnDark: { text: "darkPage", fill: colors.guide, outline: colors.guide },
  outlinedOnDark: {
    text: "onDark",
    fill: colors.fillOnDark,
    outline: colors.outlineOnDark,
  },
} as const;

interface ButtonProps extends Omit<TouchableProps, "children"> {
  readonly label: string;
  readonly icon?: LucideIcon;
  readonly variant?: keyof typeof VARIANTS;
  readonly isCompact?: boolean;
  /** Shows a spinner and ignores presses, but keeps keyboard focus. */
  readonly isBusy?: boolean;
}

export function Button({
  label,
  icon: Icon,
  variant = "filled",
  isCompact,
  isBusy = false,
  onPress,
  style,
  ...props
}: ButtonProps): ReactElement {
  const { text, fill, outline } = VARIANTS[variant];
  return (
    <Touchable
      {...props}
      aria-busy={isBusy}
      onPress={() => {
        if (!isBusy) onPress();
      }}
      style={[
        styles.button,
        isCompact && styles.compact,
        { backgroundColor: fill, borderColor: outline },
        style,
      ]}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors[text]} />
      ) : (
        Icon && <Icon size={20} color={colors[text]} />
      )}
      <AppText variant="heading" color={text} isCentered style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: "center",
    borderRadius: radii.button,
    borderWidth: 1,
    flexDirection: "row",
    gap: space.sm,
    justifyContent: "center",
    maxWidth: "100%",
    minHeight: metrics.buttonHeight,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  compact: { minHeight: metrics.touchTarget, paddingHorizontal: space.md },
  label: { flexShrink: 1 },
});
