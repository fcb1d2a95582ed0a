import type { NavigationContainerRef } from "@react-navigation/native";
import { useEffect } from "react";
import { useSession } from "../../../core/auth/use-session";
import { useDevice, type InstanceCoordinator } from "../../../core/device";
import type { DraftService } from "../../../core/drafts";
import type { RootRoutes } from "../../../core/routes";
import { isDraftUntouched } from "../domain/prefilled-draft";

/** Held while a wizard shows the draft, in any browser tab. */
function getLockName(draftId: string): string {
  return `open-draft/${draftId}`;
}

/** Waits until no wizard shows the draft, then marks it closed or, if untouched, deletes it. */
function closeDraft(
  drafts: DraftService,
  instances: InstanceCoordinator,
  draftId: string,
): void {
  instances
    .runExclusive(getLockName(draftId), async () => {
      if (isDraftUntouched(drafts, draftId)) await drafts.deleteDraft(draftId);
      else drafts.updateDraft(draftId, { wizard: { isOpen: false } });
    })
    .catch((error) => console.warn(`Could not close draft ${draftId}`, error));
}

/** Records that the draft is open for as long as the caller is mounted. */
export function useOpenDraft(draftId: string): void {
  const { drafts } = useSession();
  const { instances } = useDevice();

  useEffect(() => {
    let resolveUnmount: () => void;
    const unmount = new Promise<void>((resolve) => (resolveUnmount = resolve));
    drafts.updateDraft(draftId, { wizard: { isOpen: true } });
    void instances
      .runExclusive(getLockName(draftId), () => unmount)
      .then(() => closeDraft(drafts, instances, draftId));
    return () => resolveUnmount();
  }, [draftId, drafts, instances]);
}

/** Returns the start-up handler that reopens the draft that was open when the app was killed. */
export function useInterruptedDraft(
  navigation: NavigationContainerRef<RootRoutes>,
): () => void {
  const { drafts } = useSession();
  const { instances } = useDevice();

  return () => {
    const openDraftIds = drafts
      .listDrafts()
      .filter(({ wizard }) => wizard.isOpen)
      .map(({ id }) => id);
    const wasStartedByLink =
      navigation.canGoBack() ||
      navigation.getCurrentRoute()?.path !== undefined;
    const draftId = wasStartedByLink ? undefined : openDraftIds.shift();

    if (draftId)
      navigation.navigate("Wizard", {
        screen: "ResumeDraft",
        params: { draftId },
      });
    for (const abandonedId of openDraftIds)
      closeDraft(drafts, instances, abandonedId);
  };
}
