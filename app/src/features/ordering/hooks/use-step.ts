import type { Channel, SubmitErrors } from "@solewright/domain";
import {
  useFilledKinds,
  type Draft,
  type DraftEdit,
  type DraftStep,
} from "../../../core/drafts";
import { createRequiredContext } from "../../../core/required-context";
import { findDraftErrors } from "../domain/draft-errors";

interface StepContext {
  readonly channel: Channel;
  readonly draft: Draft;
  readonly step: DraftStep;
  /** The step was opened from Review and returns there. */
  readonly isEditing: boolean;
  /** Applies a change that the user made. */
  readonly editDraft: (edit: DraftEdit) => void;
}

export const [StepProvider, useStep] =
  createRequiredContext<StepContext>("StepProvider");

/** Empty until the first tap on Submit, because any step can be passed unfinished. */
export function useVisibleErrors(): SubmitErrors {
  const { channel, draft } = useStep();
  const mediaKinds = useFilledKinds(draft.id);
  return draft.wizard.wasSubmitAttempted
    ? findDraftErrors(channel, draft, mediaKinds)
    : {};
}
