import { useRef, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { ScrollView } from "react-native";
import { AppText, Notice } from "../../../components";
import { useIsOnline } from "../../../core/connectivity/use-is-online";
import { describeError } from "../../../core/i18n/error-messages";
import { LabProfileCard } from "../../orders";
import { MissingNotices } from "../components/missing-notices";
import { ReviewSummary } from "../components/review-summary";
import { StepBody } from "../components/step-body";
import { StepLayout } from "../components/step-layout";
import { SubmitFooter } from "../components/submit-footer";
import { findTypedValueErrors } from "../domain/draft-errors";
import { useOrderSubmit } from "../hooks/use-order-submit";
import { useStep, useVisibleErrors } from "../hooks/use-step";

export function ReviewStep(): ReactElement {
  const { t } = useTranslation(["ordering", "common"]);
  const { channel, draft } = useStep();
  const errors = useVisibleErrors();
  const isOnline = useIsOnline();
  const scrollRef = useRef<ScrollView>(null);
  const submit = useOrderSubmit(() =>
    scrollRef.current?.scrollTo({ y: 0, animated: false }),
  );

  return (
    <StepLayout footer={<SubmitFooter {...submit} />}>
      <StepBody ref={scrollRef}>
        {submit.error && !draft.problem && (
          <Notice
            tone="danger"
            message={describeError(submit.error)}
            action={
              isOnline
                ? { label: t("common:retry"), onPress: submit.submitOrder }
                : undefined
            }
          />
        )}
        <MissingNotices errors={errors} />
        <ReviewSummary
          errors={
            draft.wizard.wasSubmitAttempted
              ? errors
              : findTypedValueErrors(channel, draft)
          }
        />
        <LabProfileCard />
        {channel === "direct" && (
          <AppText variant="secondary" color="muted" isCentered>
            {t("review.noPayment")}
          </AppText>
        )}
      </StepBody>
    </StepLayout>
  );
}
