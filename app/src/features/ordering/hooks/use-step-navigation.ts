import type { PhotoSlot } from "@solewright/domain";
import { Keyboard } from "react-native";
import { useSession } from "../../../core/auth/use-session";
import type { DraftStep } from "../../../core/drafts";
import { useWizardNavigation } from "../../../core/wizard-routes";
import { getAdjacentStep } from "../domain/steps";
import { useReturnToStep } from "./use-return-to-step";
import { useStep } from "./use-step";

interface StepNavigation {
  readonly openNextStep: () => void;
  readonly openPreviousStep: () => void;
  readonly editStep: (step: DraftStep) => void;
  readonly openCamera: (slot?: PhotoSlot) => void;
  readonly closeWizard: () => void;
}

export function useStepNavigation(): StepNavigation {
  const navigation = useWizardNavigation();
  const { drafts } = useSession();
  const { channel, draft, step, isEditing } = useStep();
  const draftId = draft.id;
  const returnToStep = useReturnToStep(draftId);

  /** Ignores the second tap of a double tap, which arrives during the transition. */
  function leaveStep(navigate: () => void): void {
    if (!navigation.isFocused()) return;
    Keyboard.dismiss();
    navigate();
  }

  function openPreviousStep(): void {
    const previousStep = isEditing
      ? "review"
      : getAdjacentStep(channel, step, -1);
    if (previousStep) leaveStep(() => returnToStep(previousStep));
  }

  function openNextStep(): void {
    const nextStep = getAdjacentStep(channel, step, 1);
    if (!nextStep) return;
    leaveStep(() => {
      // Saving in the same batch spares both screens a second render.
      drafts.updateDraft(draftId, { step: nextStep });
      navigation.push("Step", { draftId, step: nextStep });
    });
  }

  return {
    openNextStep: isEditing ? openPreviousStep : openNextStep,
    openPreviousStep,
    editStep: (editedStep) =>
      leaveStep(() =>
        navigation.push("EditStep", { draftId, step: editedStep }),
      ),
    openCamera: (slot) =>
      leaveStep(() => navigation.push("Camera", { draftId, slot })),
    closeWizard: () => leaveStep(() => navigation.getParent()?.goBack()),
  };
}
