import { SHOE_TYPES } from "@solewright/domain";
import { useRef, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet, type ScrollView } from "react-native";
import { Chip, FormTextField, Row } from "../../../components";
import { describeValidationError } from "../../../core/i18n/error-messages";
import { metrics } from "../../../theme/tokens";
import { ConcernChips } from "../components/concern-chips";
import { FieldGroup } from "../components/field-group";
import { LabExtras } from "../components/lab-extras";
import { NextButton } from "../components/next-button";
import { ShoeSizeField } from "../components/shoe-size-field";
import { StepBody } from "../components/step-body";
import { StepLayout } from "../components/step-layout";
import { useStep, useVisibleErrors } from "../hooks/use-step";
import { useTextFieldsForm } from "../hooks/use-text-fields-form";

export function DetailsStep(): ReactElement {
  const { t } = useTranslation(["ordering", "labels"]);
  const { channel, draft, editDraft } = useStep();
  const form = useTextFieldsForm();
  const errors = useVisibleErrors();
  const scrollRef = useRef<ScrollView>(null);
  const shoeTypeTitle = t(`details.shoeTypeTitle.${channel}`);

  return (
    <StepLayout footer={<NextButton />}>
      <StepBody ref={scrollRef}>
        <ShoeSizeField form={form} errorKey={errors.shoeSize} />
        <FieldGroup title={shoeTypeTitle} errorKey={errors.shoeType}>
          <Row wraps role="radiogroup" aria-label={shoeTypeTitle}>
            {SHOE_TYPES.map((shoeType) => (
              <Chip
                key={shoeType}
                role="radio"
                label={t(`labels:shoeType.${shoeType}`)}
                isSelected={shoeType === draft.fields.shoeType}
                onPress={() => {
                  // The size's number pad would otherwise keep covering the concerns.
                  Keyboard.dismiss();
                  editDraft({ fields: { shoeType } });
                }}
              />
            ))}
          </Row>
        </FieldGroup>
        <FieldGroup
          title={t(`details.concernsTitle.${channel}`)}
          errorKey={errors.concerns}
        >
          <ConcernChips />
        </FieldGroup>
        <FormTextField
          control={form.control}
          name="concernNotes"
          label={t(`details.concernNotes.${channel}`)}
          error={describeValidationError(errors.concernNotes)}
          multiline
          style={styles.concernNotes}
        />
        <LabExtras
          form={form}
          errors={errors}
          onExpand={() => scrollRef.current?.scrollToEnd()}
        />
      </StepBody>
    </StepLayout>
  );
}

const styles = StyleSheet.create({
  concernNotes: { maxHeight: 160, minHeight: metrics.fieldHeight },
});
