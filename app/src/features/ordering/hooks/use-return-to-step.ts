import { Platform } from "react-native";
import type { DraftStep } from "../../../core/drafts";
import { useWizardNavigation } from "../../../core/wizard-routes";

/** The browser's Navigation API, which TypeScript 5 does not declare. */
interface BrowserNavigation {
  readonly currentEntry: { readonly index: number };
  entries(): readonly { readonly url: string | null }[];
}

function getPreviousHistoryUrl(): string | null | undefined {
  const { navigation } = window as { navigation?: BrowserNavigation };
  return navigation?.entries()[navigation.currentEntry.index - 1]?.url;
}

/** Returns a function that goes back to `step`. After a link or a reload, the stack does not hold its screen. */
export function useReturnToStep(draftId: string): (step: DraftStep) => void {
  const navigation = useWizardNavigation();

  return (step) => {
    if (navigation.getState().index > 0) return navigation.goBack();

    // The browser's history outlives a reload, and `replace` would put `step` in it twice.
    const isPreviousHistoryEntry =
      Platform.OS === "web" &&
      getPreviousHistoryUrl()?.endsWith(`/${draftId}/${step}`);
    if (isPreviousHistoryEntry) window.history.back();
    else navigation.replace("Step", { draftId, step });
  };
}
