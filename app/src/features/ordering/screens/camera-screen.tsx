import { GUIDED_SLOTS, PHOTO_SLOTS } from "@solewright/domain";
import { useState, type ReactElement } from "react";
import { useDraft, useFilledKinds } from "../../../core/drafts";
import type { WizardScreenProps } from "../../../core/wizard-routes";
import { DraftCamera } from "../../capture";
import { useChannel } from "../hooks/use-channel";
import { useReturnToStep } from "../hooks/use-return-to-step";

export function WizardCameraScreen({
  navigation,
  route,
}: WizardScreenProps<"Camera">): ReactElement | null {
  const { draftId } = route.params;
  const initialSlot = PHOTO_SLOTS.find((slot) => slot === route.params.slot);
  const channel = useChannel();
  const draft = useDraft(draftId);
  const filledKinds = useFilledKinds(draftId);
  const returnToStep = useReturnToStep(draftId);
  const [fillsGuidedSlots] = useState(() =>
    GUIDED_SLOTS.some(
      (slot) =>
        !filledKinds.includes(slot) && (!initialSlot || slot === initialSlot),
    ),
  );
  if (!draft) return null;

  const closeCamera = (): void => {
    if (navigation.isFocused()) returnToStep(draft.step);
  };
  const finishRun = (): void => {
    // A clinician saves a tap by going straight on. A patient first sees all six photos together.
    const opensNextStep =
      channel === "clinic" && draft.step === "photos" && fillsGuidedSlots;
    if (opensNextStep && navigation.isFocused())
      navigation.replace("Step", { draftId, step: "scan" });
    else closeCamera();
  };

  return (
    <DraftCamera
      draftId={draftId}
      initialSlot={initialSlot}
      onClose={closeCamera}
      onFinish={finishRun}
    />
  );
}
