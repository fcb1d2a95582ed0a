import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { colors, metrics, radii, space } from "../../theme/tokens";
import { AppText } from "../display/AppText";
import { Touchable } from "./Touchable";

interface SegmentedControlProps<Value extends string> {
  readonly label: string;
  readonly options: readonly Value[];
  readonly getOptionLabel?: (option: Value) => string;
  readonly value: Value | null;
  readonly onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  getOptionLabel = String,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => (
        <Touchable
          key={option}
          role="radio"
          aria-checked={option === value}
          onPress={() => onChange(option)}
          style={[styles.segment, option === value && styles.selected]}
        >
          <AppText
            variant="bodyStrong"
            color={option === value ? "onDark" : "text"}
            isCentered
          >
            {getOptionLabel(option)}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    backgroundColor: colors.quietFill,
    borderRadius: radii.button,
    flexDirection: "row",
    flexWrap: "wrap",
    maxWidth: "100%",
    padding: 2,
  },
  segment: {
    borderRadius: radii.field,
    flexGrow: 1,
    justifyContent: "center",
    minHeight: metrics.touchTarget,
    minWidth: metrics.touchTarget,
    paddingHorizontal: space.md,
  },
  selected: { backgroundColor: colors.action },
});
