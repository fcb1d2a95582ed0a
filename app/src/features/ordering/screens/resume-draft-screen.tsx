import { useEffect, useEffectEvent } from "react";
import { useSession } from "../../../core/auth/use-session";
import type { WizardScreenProps } from "../../../core/wizard-routes";
import { resolveStep } from "../domain/steps";
import { useChannel } from "../hooks/use-channel";
import { useOpenStepStack } from "../hooks/use-step-stack";

/** Replaces itself with the draft's saved step. `useDraftExit` handles a missing draft. */
export function ResumeDraftScreen({
  route,
}: WizardScreenProps<"ResumeDraft">): null {
  const { drafts } = useSession();
  const channel = useChannel();
  const openStepStack = useOpenStepStack();

  const resumeDraft = useEffectEvent((draftId: string) => {
    const draft = drafts.getDraft(draftId);
    if (draft) openStepStack(draftId, resolveStep(channel, draft, draft.step));
  });

  useEffect(() => resumeDraft(route.params.draftId), [route.params.draftId]);
  return null;
}
