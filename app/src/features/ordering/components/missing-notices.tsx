import {
  GUIDED_SLOTS,
  type GuidedSlot,
  type SubmitErrors,
} from "@solewright/domain";
import type { TFunction } from "i18next";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FOOT_VIEWS, Notice } from "../../../components";
import { listStepErrors } from "../domain/draft-errors";
import { STEPS_BY_CHANNEL } from "../domain/steps";
import { useStep } from "../hooks/use-step";
import { useStepNavigation } from "../hooks/use-step-navigation";

function describeMissingPhotos(
  t: TFunction<"ordering">,
  slots: readonly GuidedSlot[],
): string {
  if (slots.length === 1) return t(`missing.photo.${slots[0]}`);
  const sharedView = FOOT_VIEWS.find((view) =>
    slots.every((slot) => slot.includes(view)),
  );
  return sharedView
    ? t(`missing.photoPair.${sharedView}`)
    : t("missing.photos", { photoCount: slots.length });
}

/** Names what blocks the submit, each with a shortcut to where it is entered. */
export function MissingNotices({
  errors,
}: {
  readonly errors: SubmitErrors;
}): ReactElement {
  const { t } = useTranslation("ordering");
  const { channel } = useStep();
  const { editStep } = useStepNavigation();
  const missingSlots = GUIDED_SLOTS.filter((slot) => errors[slot]);
  const unfinishedSteps = STEPS_BY_CHANNEL[channel].filter(
    (step) => step !== "photos" && listStepErrors(errors, step).length > 0,
  );
  const stepNames = unfinishedSteps
    .map((step) => t(`steps.${channel}.${step}`))
    .join(", ");

  return (
    <>
      {missingSlots.length > 0 && (
        <Notice
          tone="danger"
          message={describeMissingPhotos(t, missingSlots)}
          action={{
            label: t("missing.add"),
            onPress: () => editStep("photos"),
          }}
        />
      )}
      {unfinishedSteps.length > 0 && (
        <Notice
          tone="danger"
          message={t("missing.steps", { stepNames })}
          action={{
            label: t("missing.fix"),
            onPress: () => editStep(unfinishedSteps[0]),
          }}
        />
      )}
    </>
  );
}
