import { SHOE_TYPES } from "@solewright/domain";
import { useRef, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import {
  Keyboard,
  StyleSheet,
  type LayoutChangeEvent,
  type ScrollView,
} from "react-native";
import { Chip, FormTextField, Row } from "../../../components";
import { describeValidationError } from "../../../core/i18n/error-messages";
import { metrics, space } from "../../../theme/tokens";
import { ConcernChips } from "../components/concern-chips";
import { FieldGroup } from "../components/field-group";
import { LabExtras } from "../components/lab-extras";
import { NextButton } from "../components/next-button";
import { ShoeSizeField } from "../components/shoe-size-field";
import { StepBody } from "../components/step-body";
import { StepLayout } from "../components/step-layout";
import { useStep, useVisibleErrors } from "../hooks/use-step";
import { useTextFieldsForm } from "../hooks/use-text-fields-form";

const REQUIRED_FIELDS = ["shoeSize", "shoeType", "concerns"] as const;
type RequiredField = (typeof REQUIRED_FIELDS)[number];

export function DetailsStep(): ReactElement {
  const { t } = useTranslation(["ordering", "labels"]);
  const { channel, draft, editDraft } = useStep();
  const form = useTextFieldsForm();
  const errors = useVisibleErrors();
  const scrollRef = useRef<ScrollView>(null);
  const shoeTypeTitle = t(`details.shoeTypeTitle.${channel}`);
  const [firstInvalidField] = useState(() =>
    REQUIRED_FIELDS.find((name) => errors[name]),
  );

  /** Chips cannot take the focus on a phone, and large text puts their error below the viewport. */
  function scrollToError(
    name: RequiredField,
    { nativeEvent }: LayoutChangeEvent,
  ): void {
    if (name === firstInvalidField && errors[name])
      scrollRef.current?.scrollTo({
        y: nativeEvent.layout.y - space.md,
        animated: false,
      });
  }

  return (
    <StepLayout footer={<NextButton />}>
      <StepBody ref={scrollRef}>
        <ShoeSizeField form={form} errorKey={errors.shoeSize} />
        <FieldGroup
          title={shoeTypeTitle}
          errorKey={errors.shoeType}
          onLayout={(event) => scrollToError("shoeType", event)}
        >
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
          onLayout={(event) => scrollToError("concerns", event)}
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
