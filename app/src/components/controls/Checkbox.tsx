import type { ReactElement, Ref } from "react";
import { StyleSheet, View } from "react-native";
import { metrics, radii, space } from "../../theme/tokens";
import { AppText } from "../display/AppText";
import { InlineError } from "../forms/InlineError";
import { useFocusHandle, type FocusHandle } from "../forms/use-focus-handle";
import { SelectionMark } from "./SelectionMark";
import { Touchable } from "./Touchable";

interface CheckboxProps {
  readonly ref?: Ref<FocusHandle>;
  readonly label: string;
  readonly isChecked: boolean;
  readonly onChange: (isChecked: boolean) => void;
  readonly error?: string;
}

export function Checkbox({
  ref,
  label,
  isChecked,
  onChange,
  error,
}: CheckboxProps): ReactElement {
  const controlRef = useFocusHandle(ref);
  return (
    <View style={styles.field}>
      <Touchable
        ref={controlRef}
        role="checkbox"
        aria-checked={isChecked}
        onPress={() => onChange(!isChecked)}
        style={styles.row}
      >
        <SelectionMark shape="checkbox" isSelected={isChecked} />
        <AppText style={styles.label}>{label}</AppText>
      </Touchable>
      <InlineError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.xs },
  row: {
    alignItems: "flex-start",
    borderRadius: radii.small,
    flexDirection: "row",
    gap: space.md,
    minHeight: metrics.touchTarget,
    paddingTop: space.xs,
  },
  label: { flex: 1, paddingTop: 2 },
});
