import { GUIDED_SLOTS, OPTIONAL_SLOTS } from "@solewright/domain";
import Images from "lucide-react-native/icons/images";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Card, MenuRow } from "../../../components";
import { useFilledKinds } from "../../../core/drafts";
import { PressureScanPicker } from "../../capture";
import { NextButton } from "../components/next-button";
import { StepBody } from "../components/step-body";
import { StepLayout } from "../components/step-layout";
import { useStep } from "../hooks/use-step";
import { useStepNavigation } from "../hooks/use-step-navigation";

export function ScanStep(): ReactElement {
  const { t } = useTranslation("ordering");
  const { channel, draft, isEditing } = useStep();
  const { openPreviousStep } = useStepNavigation();
  const filledKinds = useFilledKinds(draft.id);

  // A clinician's camera run leads straight here, past the optional photos.
  const offersOptionalPhotos =
    channel === "clinic" &&
    !isEditing &&
    GUIDED_SLOTS.every((slot) => filledKinds.includes(slot)) &&
    !OPTIONAL_SLOTS.every((slot) => filledKinds.includes(slot));

  return (
    <StepLayout
      footer={
        <NextButton
          label={
            filledKinds.includes("pressure_scan") ? undefined : t("scan.skip")
          }
        />
      }
    >
      <StepBody
        question={t(`scan.question.${channel}`)}
        explanation={t(`scan.explanation.${channel}`)}
      >
        <PressureScanPicker draftId={draft.id} />
        {offersOptionalPhotos && (
          <Card>
            <MenuRow
              icon={Images}
              title={t("scan.optionalPhotos")}
              description={t("scan.optionalPhotosHint")}
              onPress={openPreviousStep}
            />
          </Card>
        )}
      </StepBody>
    </StepLayout>
  );
}
