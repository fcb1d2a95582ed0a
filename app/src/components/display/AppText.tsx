import type { ReactElement } from "react";
import { StyleSheet, Text, type TextProps } from "react-native";
import {
  colors,
  textStyles,
  type ColorName,
  type TextVariant,
} from "../../theme/tokens";

/** WCAG asks for 200%; iOS's largest setting would more than triple the text. */
export const MAX_FONT_SCALE = 2;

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
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...props}
      style={[
        styles.text,
        textStyles[variant],
        { color: colors[color], textAlign: isCentered ? "center" : "left" },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  // Yoga's default. In CSS a long word would widen its row instead of wrapping.
  text: { minWidth: 0 },
});
