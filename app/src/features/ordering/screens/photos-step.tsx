import { GUIDED_SLOTS } from "@solewright/domain";
import Camera from "lucide-react-native/icons/camera";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Button } from "../../../components";
import { useFilledKinds } from "../../../core/drafts";
import { PhotoGrid } from "../../capture";
import { NextButton } from "../components/next-button";
import {
  PhotographerQuestion,
  PhotographerSummary,
} from "../components/photographer-choice";
import { StepBody } from "../components/step-body";
import { StepLayout } from "../components/step-layout";
import { useStep } from "../hooks/use-step";
import { useStepNavigation } from "../hooks/use-step-navigation";

function PhotosFooter(): ReactElement {
  const { t } = useTranslation("ordering");
  const { openCamera } = useStepNavigation();
  const filledKinds = useFilledKinds(useStep().draft.id);
  const missingCount = GUIDED_SLOTS.filter(
    (slot) => !filledKinds.includes(slot),
  ).length;
  if (missingCount === 0) return <NextButton />;

  return (
    <>
      <NextButton variant="outlined" />
      <Button
        icon={Camera}
        label={t(
          missingCount === GUIDED_SLOTS.length
            ? "photos.takeAll"
            : "photos.takeMore",
          { count: missingCount },
        )}
        onPress={openCamera}
        style={styles.cameraButton}
      />
    </>
  );
}

export function PhotosStep(): ReactElement {
  const { channel, draft } = useStep();
  const { openCamera } = useStepNavigation();
  const [isAsking, setIsAsking] = useState(
    channel === "direct" && !draft.wizard.photographer,
  );

  if (isAsking) {
    return (
      <StepLayout>
        <PhotographerQuestion onAnswer={() => setIsAsking(false)} />
      </StepLayout>
    );
  }
  return (
    <StepLayout footer={<PhotosFooter />}>
      <StepBody>
        {channel === "direct" && (
          <PhotographerSummary onPress={() => setIsAsking(true)} />
        )}
        <PhotoGrid
          draftId={draft.id}
          highlightsMissing={draft.wizard.wasSubmitAttempted}
          onOpenCamera={openCamera}
        />
      </StepBody>
    </StepLayout>
  );
}

// Takes most of the spare width beside Next. When large text wraps the footer, each fills its row.
const styles = StyleSheet.create({ cameraButton: { flexGrow: 12 } });
