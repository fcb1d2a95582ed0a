import {
  SHOE_SIZE_RANGES,
  SHOE_SIZE_SCALES,
  SHOE_SIZE_SYSTEMS,
  type ShoeSizeSystem,
  type ValidationKey,
} from "@solewright/domain";
import { useId, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import {
  AppText,
  cardStyles,
  Chip,
  InlineError,
  layoutStyles,
  Row,
  SegmentedControl,
  Stepper,
  TextBox,
  useFormField,
} from "../../../components";
import { useSession } from "../../../core/auth/use-session";
import { describeValidationError } from "../../../core/i18n/error-messages";
import { metrics, space, textStyles } from "../../../theme/tokens";
import {
  DEFAULT_SIZE_SYSTEM,
  getSizeSystemFields,
  parseShoeSize,
  stepShoeSize,
} from "../domain/shoe-size-input";
import { useStep } from "../hooks/use-step";
import type { TextFieldsForm } from "../hooks/use-text-fields-form";
import { FieldGroup } from "./field-group";

interface ShoeSizeFieldProps {
  readonly form: TextFieldsForm;
  readonly errorKey?: ValidationKey;
}

function SizeScaleChips(): ReactElement {
  const { t } = useTranslation(["ordering", "labels"]);
  const { draft, editDraft } = useStep();
  const selectedScale = draft.fields.shoeSizeScale;
  return (
    <Row wraps role="radiogroup" aria-label={t("details.sizeScale")}>
      {SHOE_SIZE_SCALES.map((scale) => (
        <Chip
          key={scale}
          role="radio"
          label={t(`labels:shoeSizeScale.${scale}`)}
          isSelected={scale === selectedScale}
          onPress={() =>
            editDraft({
              fields: { shoeSizeScale: scale === selectedScale ? null : scale },
            })
          }
        />
      ))}
    </Row>
  );
}

export function ShoeSizeField({
  form,
  errorKey,
}: ShoeSizeFieldProps): ReactElement {
  const { t } = useTranslation("ordering");
  const { preferencesStore } = useSession();
  const { channel, draft, editDraft } = useStep();
  const {
    onChange,
    error: formError,
    ...input
  } = useFormField({ control: form.control, name: "shoeSize" });
  const errorId = useId();

  const { shoeSize } = draft.fields;
  const system = draft.fields.shoeSizeSystem ?? DEFAULT_SIZE_SYSTEM;
  const error = formError ?? describeValidationError(errorKey);

  /** Reduces a text such as `UK 8 1/2` to the number that the lab gets, and validates it. */
  function finishTyping(): void {
    const typedSize = parseShoeSize(form.getValues("shoeSize")).shoeSize;
    if (typedSize !== null) onChange(String(typedSize));
    input.onBlur();
  }

  function changeSystem(shoeSizeSystem: ShoeSizeSystem): void {
    editDraft({ fields: getSizeSystemFields(shoeSizeSystem) });
    preferencesStore.setState({ shoeSizeSystem });
    finishTyping();
  }

  return (
    <FieldGroup title={t(`details.sizeTitle.${channel}`)}>
      <Row wraps style={[cardStyles.surface, styles.card]}>
        <View style={layoutStyles.grow}>
          <SegmentedControl
            label={t("details.sizeSystem")}
            options={SHOE_SIZE_SYSTEMS}
            value={system}
            onChange={changeSystem}
          />
        </View>
        <Stepper
          label={t("details.sizeStepper")}
          canDecrease={shoeSize !== SHOE_SIZE_RANGES[system].min}
          canIncrease={shoeSize !== SHOE_SIZE_RANGES[system].max}
          onStep={(direction) =>
            onChange(String(stepShoeSize(system, input.value, direction)))
          }
        >
          <TextBox
            {...input}
            onChangeText={onChange}
            onBlur={finishTyping}
            aria-label={t("details.size")}
            aria-describedby={error && errorId}
            accessibilityHint={error}
            isInvalid={error !== undefined}
            placeholder={t("details.sizePlaceholder")}
            inputMode="decimal"
            autoComplete="off"
            style={[styles.input, input.value !== "" && styles.figure]}
          />
        </Stepper>
      </Row>
      {error ? (
        <InlineError id={errorId} message={error} />
      ) : (
        <AppText variant="secondary" color="muted">
          {t("details.sizeHint")}
        </AppText>
      )}
      {system !== "EU" && <SizeScaleChips />}
    </FieldGroup>
  );
}

const styles = StyleSheet.create({
  card: { justifyContent: "center", padding: space.sm },
  // Wide enough for "39.5" at 200% text.
  input: {
    minHeight: metrics.touchTarget,
    paddingHorizontal: 0,
    paddingVertical: 0,
    textAlign: "center",
    width: 96,
  },
  figure: {
    fontFamily: textStyles.figure.fontFamily,
    fontSize: textStyles.figure.fontSize,
  },
});
