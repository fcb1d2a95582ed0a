import type { SubmitErrors } from "@solewright/domain";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronUp from "lucide-react-native/icons/chevron-up";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import {
  AppText,
  cardStyles,
  DateField,
  FormTextField,
  layoutStyles,
  Touchable,
  useFormField,
} from "../../../components";
import { describeValidationError } from "../../../core/i18n/error-messages";
import { colors, radii, space } from "../../../theme/tokens";
import { toWholePounds } from "../domain/weight-input";
import { useStep } from "../hooks/use-step";
import type { TextFieldsForm } from "../hooks/use-text-fields-form";

interface LabExtrasProps {
  readonly form: TextFieldsForm;
  readonly errors: SubmitErrors;
}

function ExtraFields({
  form: { control },
  errors,
}: LabExtrasProps): ReactElement {
  const { t } = useTranslation("ordering");
  const { channel, draft } = useStep();
  const { weightKg } = draft.fields;
  const { error: neededByError, ...neededBy } = useFormField({
    control,
    name: "neededBy",
  });
  return (
    <>
      <FormTextField
        control={control}
        name="weightKg"
        label={t("extras.weight")}
        // A number pad cannot type a unit, so the conversion exposes pounds that were entered as kilograms.
        hint={
          weightKg === null
            ? t("extras.weightHint")
            : t("extras.weightInPounds", {
                weightKg,
                pounds: toWholePounds(weightKg),
              })
        }
        error={describeValidationError(errors.weightKg)}
        inputMode="decimal"
        autoComplete="off"
      />
      <DateField
        {...neededBy}
        label={t("extras.neededBy")}
        error={neededByError ?? describeValidationError(errors.neededBy)}
      />
      <FormTextField
        control={control}
        name="reference"
        label={t("extras.reference")}
        hint={t(`extras.referenceHint.${channel}`)}
        error={describeValidationError(errors.reference)}
        autoComplete="off"
        autoCorrect={false}
      />
    </>
  );
}

/** "More for the lab": optional fields, collapsed until one has a value. `onExpand` fires once they are laid out. */
export function LabExtras({
  onExpand,
  ...props
}: LabExtrasProps & { readonly onExpand: () => void }): ReactElement {
  const { t } = useTranslation("ordering");
  const [isExpanded, setIsExpanded] = useState(() =>
    props.form.getValues(["weightKg", "neededBy", "reference"]).some(Boolean),
  );
  const [isLayoutPending, setIsLayoutPending] = useState(false);
  const Chevron = isExpanded ? ChevronUp : ChevronDown;

  function toggleFields(): void {
    setIsExpanded(!isExpanded);
    setIsLayoutPending(!isExpanded);
  }

  function handleLayout(): void {
    if (isLayoutPending) onExpand();
    setIsLayoutPending(false);
  }

  return (
    <View style={cardStyles.surface}>
      <Touchable
        aria-expanded={isExpanded}
        onPress={toggleFields}
        style={styles.header}
      >
        <View style={layoutStyles.fill}>
          <AppText variant="bodyBold">{t("extras.title")}</AppText>
          <AppText variant="secondary" color="muted">
            {t("extras.summary")}
          </AppText>
        </View>
        <Chevron size={20} color={colors.text} />
      </Touchable>
      {isExpanded && (
        <View onLayout={handleLayout} style={styles.fields}>
          <ExtraFields {...props} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    alignItems: "center",
    borderRadius: radii.card,
    flexDirection: "row",
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  fields: { gap: space.lg, padding: space.lg, paddingTop: space.xs },
});
