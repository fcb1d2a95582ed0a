import type { SubmitErrors, ValidationKey } from "@solewright/domain";
import { Fragment, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import {
  AppText,
  Card,
  Divider,
  InlineError,
  layoutStyles,
  Row,
  TextButton,
} from "../../../components";
import type { DraftStep } from "../../../core/drafts";
import { describeValidationError } from "../../../core/i18n/error-messages";
import { space } from "../../../theme/tokens";
import { PhotoStrip } from "../../capture";
import { listStepErrors } from "../domain/draft-errors";
import { STEPS_BY_CHANNEL } from "../domain/steps";
import { useStep } from "../hooks/use-step";
import { useStepNavigation } from "../hooks/use-step-navigation";
import {
  useStepSummaries,
  type StepSummary,
} from "../hooks/use-step-summaries";

interface StepRowProps extends StepSummary {
  readonly step: DraftStep;
  readonly errorKeys: readonly ValidationKey[];
}

function StepSummaryRow({
  step,
  label,
  value,
  note,
  errorKeys,
}: StepRowProps): ReactElement {
  const { t } = useTranslation(["ordering", "common"]);
  const { channel, draft } = useStep();
  const { editStep, openCamera } = useStepNavigation();
  const stepName = t(`steps.${channel}.${step}`);

  return (
    <View style={styles.row}>
      <Row gap="md" style={styles.heading}>
        <View style={layoutStyles.fill}>
          <AppText variant="secondary" color="muted">
            {label ?? stepName}
          </AppText>
          {value !== "" && <AppText variant="bodyStrong">{value}</AppText>}
          {value === "" && errorKeys.length === 0 && (
            <AppText variant="bodyStrong" color="warning">
              {t("review.notEntered")}
            </AppText>
          )}
          {step !== "photos" &&
            errorKeys.map((key) => (
              <InlineError key={key} message={describeValidationError(key)} />
            ))}
        </View>
        <TextButton
          label={t("common:edit")}
          aria-label={t("review.edit", { stepName })}
          onPress={() => editStep(step)}
          style={styles.edit}
        />
      </Row>
      {step === "photos" && (
        <PhotoStrip
          draftId={draft.id}
          highlightsMissing={errorKeys.length > 0}
          onOpenCamera={openCamera}
        />
      )}
      {Boolean(note) && (
        <AppText variant="secondary" color="muted">
          {note}
        </AppText>
      )}
    </View>
  );
}

export function ReviewSummary({
  errors,
}: {
  readonly errors: SubmitErrors;
}): ReactElement {
  const { channel } = useStep();
  const summaries = useStepSummaries();
  const steps = STEPS_BY_CHANNEL[channel].filter((step) => step !== "review");
  return (
    <Card style={styles.card}>
      {steps.map((step, index) => (
        <Fragment key={step}>
          {index > 0 && <Divider />}
          <StepSummaryRow
            step={step}
            errorKeys={listStepErrors(errors, step)}
            {...summaries[step]}
          />
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm, paddingVertical: space.sm },
  row: { gap: space.sm, paddingBottom: 2 },
  heading: { alignItems: "flex-start" },
  edit: { justifyContent: "flex-end" },
});
