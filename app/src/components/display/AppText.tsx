import type { ReactElement } from "react";
import { StyleSheet, Text, type TextProps } from "react-native";
import {
  colors,
  getMaxFontScale,
  textStyles,
  type ColorName,
  type TextVariant,
} from "../../theme/tokens";

interface AppTextProps extends TextProps {
  readonly variant?: TextVariant;
  readonly color?: ColorName;
  readonly isCentered?: boolean;
  readonly headingLevel?: 1 | 2 | 3;
}

export function AppText({
  variant = "body",
  color = "text",
  isCentered,
  headingLevel,
  style,
  ...props
}: AppTextProps): ReactElement {
  return (
    <Text
      role={headingLevel && "heading"}
      aria-level={headingLevel}
      maxFontSizeMultiplier={getMaxFontScale(textStyles[variant])}
      {...props}
      style={[
        styles.text,
        variantStyles[variant],
        colorStyles[color],
        isCentered && styles.centered,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  // Yoga's default. In CSS a long word would widen its row instead of wrapping.
  text: { minWidth: 0, textAlign: "left" },
  centered: { textAlign: "center" },
});

// A browser compiles a style sheet once, and any other style object at every render.
const variantStyles = StyleSheet.create(textStyles);
const colorStyles = StyleSheet.create(
  Object.fromEntries(
    Object.entries(colors).map(([name, color]) => [name, { color }]),
  ),
);
