import { useRef, useState, type ReactElement, type Ref } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View, type TextInput } from "react-native";
import { AppText } from "../display/AppText";
import { Row } from "../layout/Row";
import {
  isAmbiguousDate,
  joinDateParts,
  splitDateParts,
  updateDateParts,
  type DatePartName,
} from "./date-parts";
import { bindEnterKey } from "./enter-key";
import { FieldFrame, type FieldTexts } from "./FieldFrame";
import { TextBox, type TextBoxProps } from "./TextBox";

interface DateFieldProps extends FieldTexts {
  readonly ref?: Ref<TextInput>;
  /** See `joinDateParts`. */
  readonly value: string;
  readonly onChange: (value: string) => void;
  readonly onBlur?: () => void;
  /** Called on Enter in the year. */
  readonly onSubmitEditing?: () => void;
}

interface DatePartInputProps extends TextBoxProps {
  readonly fieldLabel: string;
  readonly name: DatePartName;
  readonly onNext?: () => void;
}

function DatePartInput({
  fieldLabel,
  name,
  onNext,
  ...props
}: DatePartInputProps): ReactElement {
  const { t } = useTranslation();
  const part = t(`date.${name}`);
  return (
    <View style={[styles.part, name === "year" && styles.year]}>
      <AppText variant="secondary" color="muted" numberOfLines={1}>
        {part}
      </AppText>
      <TextBox
        aria-label={t("date.partLabel", { label: fieldLabel, part })}
        placeholder={t(`date.${name}Example`)}
        inputMode="numeric"
        {...(onNext && bindEnterKey("next", onNext))}
        {...props}
      />
    </View>
  );
}

/** A date typed as day, month and year. */
export function DateField({
  ref,
  value,
  onChange,
  onBlur,
  onSubmitEditing,
  ...texts
}: DateFieldProps): ReactElement {
  const { t } = useTranslation();
  const monthRef = useRef<TextInput>(null);
  const yearRef = useRef<TextInput>(null);
  const [typedParts, setTypedParts] = useState(() => splitDateParts(value));
  const [isPasteAmbiguous, setIsPasteAmbiguous] = useState(false);
  // `value` pads "1" to "01", which must not rewrite what is being typed.
  const parts =
    joinDateParts(typedParts) === value ? typedParts : splitDateParts(value);

  const focusMonth = (): void => monthRef.current?.focus();
  const focusYear = (): void => yearRef.current?.focus();

  function changePart(name: DatePartName, text: string): void {
    const nextParts = updateDateParts(parts, name, text);
    setTypedParts(nextParts);
    setIsPasteAmbiguous(isAmbiguousDate(text));
    onChange(joinDateParts(nextParts));

    const isComplete = nextParts[name] !== "" && text.length >= 2;
    if (isComplete && name === "day" && !nextParts.month) focusMonth();
    if (isComplete && name === "month" && !nextParts.year) focusYear();
  }

  const error = isPasteAmbiguous ? t("date.ambiguous") : texts.error;
  const shared = { fieldLabel: texts.label, isInvalid: Boolean(error) };
  return (
    <FieldFrame {...texts} error={error}>
      <Row style={styles.parts}>
        <DatePartInput
          {...shared}
          ref={ref}
          name="day"
          onNext={focusMonth}
          value={parts.day}
          onChangeText={(text) => changePart("day", text)}
        />
        <DatePartInput
          {...shared}
          ref={monthRef}
          name="month"
          onNext={focusYear}
          value={parts.month}
          onChangeText={(text) => changePart("month", text)}
        />
        <DatePartInput
          {...shared}
          ref={yearRef}
          name="year"
          value={parts.year}
          onChangeText={(text) => changePart("year", text)}
          onBlur={onBlur}
          onNext={onSubmitEditing}
        />
      </Row>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  parts: { maxWidth: 360 },
  part: { flex: 2, gap: 2 },
  year: { flex: 3 },
});
