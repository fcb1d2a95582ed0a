import type { LucideIcon } from "lucide-react-native";
import { useState, type ReactElement, type Ref } from "react";
import { StyleSheet, TextInput, View, type TextInputProps } from "react-native";
import {
  colors,
  getMaxFontScale,
  metrics,
  radii,
  space,
  textStyles,
} from "../../theme/tokens";
import { cardStyles } from "../display/Card";

export interface TextBoxProps extends TextInputProps {
  readonly ref?: Ref<TextInput>;
  readonly icon?: LucideIcon;
  readonly isInvalid?: boolean;
}

/** A styled input without a visible label: give it an `aria-label`. */
export function TextBox({
  icon: Icon,
  isInvalid = false,
  style,
  onFocus,
  onBlur,
  ...props
}: TextBoxProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={styles.container}>
      <TextInput
        aria-invalid={isInvalid}
        maxFontSizeMultiplier={getMaxFontScale(
          StyleSheet.flatten([styles.text, style]),
        )}
        placeholderTextColor={colors.muted}
        {...props}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          inputStyles.box,
          styles.text,
          Icon && styles.withIcon,
          props.multiline && styles.multiline,
          isFocused && cardStyles.selected,
          isInvalid && inputStyles.invalid,
          isFocused && isInvalid && styles.focusedInvalid,
          style,
        ]}
      />
      {Icon && (
        <View style={styles.icon}>
          <Icon size={20} color={colors.muted} />
        </View>
      )}
    </View>
  );
}

export const inputStyles = StyleSheet.create({
  box: {
    backgroundColor: colors.card,
    borderColor: colors.controlOutline,
    borderRadius: radii.field,
    borderWidth: 1,
    minHeight: metrics.fieldHeight,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
  invalid: { borderColor: colors.danger },
});

const styles = StyleSheet.create({
  container: { justifyContent: "center" },
  // A line height would push single-line text off center on iOS.
  text: {
    color: colors.text,
    fontFamily: textStyles.body.fontFamily,
    fontSize: textStyles.body.fontSize,
  },
  focusedInvalid: { boxShadow: `0 0 0 1px ${colors.danger}` },
  withIcon: { paddingLeft: 42 },
  multiline: { minHeight: 96, paddingVertical: space.md, verticalAlign: "top" },
  icon: { left: 14, pointerEvents: "none", position: "absolute" },
});
