import type { NavigationState } from "@react-navigation/native";
import { useEffect, type ReactElement, type ReactNode } from "react";
import { useDraft } from "../../../core/drafts";
import type { WizardRoutes } from "../../../core/wizard-routes";
import { useDraftExit } from "../hooks/use-draft-exit";
import { useOpenDraft } from "../hooks/use-open-draft";
import { useResumeStore } from "../store/resume-store";
import { DraftDefaults } from "./draft-defaults";

interface WizardLifecycleProps {
  readonly state: NavigationState<WizardRoutes>;
  readonly children: ReactNode;
}

function DraftEffects({ draftId }: { readonly draftId: string }): ReactNode {
  const draft = useDraft(draftId);
  useOpenDraft(draftId);
  useDraftExit(draftId);
  return draft && <DraftDefaults draft={draft} />;
}

/** Runs the effects that belong to the open draft and outlive any one screen. */
export function WizardLifecycle({
  state,
  children,
}: WizardLifecycleProps): ReactElement {
  const { params } = state.routes[state.index];
  const draftId = params && "draftId" in params ? params.draftId : undefined;
  useEffect(() => () => useResumeStore.setState({ pendingSteps: [] }), []);

  return (
    <>
      {children}
      {draftId !== undefined && (
        <DraftEffects key={draftId} draftId={draftId} />
      )}
    </>
  );
}
