import {
  collectFieldErrors,
  LIMITS,
  orderFieldsSchema,
} from "@solewright/domain";
import Mic from "lucide-react-native/icons/mic";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions } from "react-native";
import { FormTextField, Notice } from "../../../components";
import { describeValidationError } from "../../../core/i18n/error-messages";
import { NextButton } from "../components/next-button";
import { SavedTexts } from "../components/saved-texts";
import { StepBody } from "../components/step-body";
import { StepLayout } from "../components/step-layout";
import { useStep, useVisibleErrors } from "../hooks/use-step";
import { useTextFieldsForm } from "../hooks/use-text-fields-form";

/** The whole field fits above the keyboard. Longer text scrolls inside it. */
const INPUT_HEIGHTS = { short: 116, tall: 192 };
const TALL_WINDOW_HEIGHT = 740;

export function PrescriptionStep(): ReactElement {
  const { t } = useTranslation("ordering");
  const { channel, draft } = useStep();
  const form = useTextFieldsForm();
  const isTallWindow = useWindowDimensions().height >= TALL_WINDOW_HEIGHT;
  const { prescription } = draft.fields;
  // Text over the limit is reported at once, not on blur.
  const errorKey =
    useVisibleErrors().prescription ??
    collectFieldErrors(orderFieldsSchema, { prescription }).prescription;

  return (
    <StepLayout footer={<NextButton />}>
      <StepBody
        question={t(`prescription.question.${channel}`)}
        explanation={
          channel === "direct" ? t("prescription.directExplanation") : undefined
        }
      >
        <FormTextField
          control={form.control}
          name="prescription"
          label={t(`prescription.label.${channel}`)}
          error={describeValidationError(errorKey)}
          characterLimit={LIMITS.noteLength}
          multiline
          style={{
            height: isTallWindow ? INPUT_HEIGHTS.tall : INPUT_HEIGHTS.short,
          }}
        />
        <Notice
          tone="action"
          icon={Mic}
          message={t(`prescription.dictationHint.${channel}`)}
        />
        {channel === "clinic" && (
          <SavedTexts
            prescription={prescription}
            onChange={(text) =>
              form.setValue("prescription", text, { shouldValidate: true })
            }
          />
        )}
      </StepBody>
    </StepLayout>
  );
}
