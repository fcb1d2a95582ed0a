import ChevronDown from "lucide-react-native/icons/chevron-down";
import { useState, type ReactElement, type Ref } from "react";
import { StyleSheet } from "react-native";
import { colors, space } from "../../theme/tokens";
import { Touchable } from "../controls/Touchable";
import { AppText } from "../display/AppText";
import { layoutStyles } from "../layout/layout-styles";
import { FieldFrame, type FieldTexts } from "./FieldFrame";
import type { PickerOption } from "./option-search";
import { OptionSheet } from "./OptionSheet";
import { inputStyles } from "./TextBox";
import { useFocusHandle, type FocusHandle } from "./use-focus-handle";

interface PickerFieldProps extends FieldTexts {
  readonly ref?: Ref<FocusHandle>;
  readonly placeholder: string;
  readonly options: readonly PickerOption[];
  readonly value: string;
  readonly onChange: (value: string) => void;
}

/** Picks one of many options from a searchable sheet. */
export function PickerField({
  ref,
  placeholder,
  options,
  value,
  onChange,
  label,
  hint,
  error,
}: PickerFieldProps): ReactElement {
  const controlRef = useFocusHandle(ref);
  const [isOpen, setIsOpen] = useState(false);
  const selectedLabel = options.find((option) => option.value === value)?.label;

  function selectOption(selectedValue: string): void {
    setIsOpen(false);
    onChange(selectedValue);
  }

  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <Touchable
        ref={controlRef}
        aria-label={`${label}: ${selectedLabel ?? placeholder}`}
        accessibilityHint={error ?? hint}
        onPress={() => setIsOpen(true)}
        style={[
          inputStyles.box,
          styles.trigger,
          error !== undefined && inputStyles.invalid,
        ]}
      >
        <AppText
          color={selectedLabel ? "text" : "muted"}
          style={layoutStyles.fill}
        >
          {selectedLabel ?? placeholder}
        </AppText>
        <ChevronDown size={20} color={colors.text} />
      </Touchable>
      {isOpen && (
        <OptionSheet
          title={label}
          options={options}
          value={value}
          onSelect={selectOption}
          onClose={() => setIsOpen(false)}
        />
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  trigger: { alignItems: "center", flexDirection: "row", gap: space.sm },
});
