import { useIsFocused } from "@react-navigation/native";
import { useEffect } from "react";
import { Platform } from "react-native";
import type { DraftStep } from "../../../core/drafts";
import { useWizardNavigation } from "../../../core/wizard-routes";
import { listStepsThrough } from "../domain/steps";
import { useResumeStore } from "../store/resume-store";
import { useChannel } from "./use-channel";

/** Returns a function that shows `step` with every earlier step beneath it, so that Back works as usual. */
export function useOpenStepStack(): (draftId: string, step: DraftStep) => void {
  const navigation = useWizardNavigation();
  const channel = useChannel();

  return (draftId, lastStep) => {
    const steps = listStepsThrough(channel, lastStep);
    // A browser gets one history entry per navigation, so there the later steps are pushed one by one.
    const initialCount = Platform.OS === "web" ? 1 : steps.length;
    useResumeStore.setState({ pendingSteps: steps.slice(initialCount) });
    navigation.reset({
      index: initialCount - 1,
      routes: steps
        .slice(0, initialCount)
        .map((step) => ({ name: "Step", params: { draftId, step } })),
    });
  };
}

/** Pushes the next pending step from the focused screen. Returns whether any step is pending. */
export function usePendingStepPush(draftId: string): boolean {
  const navigation = useWizardNavigation();
  const isFocused = useIsFocused();
  const pendingSteps = useResumeStore((state) => state.pendingSteps);

  useEffect(() => {
    const [step, ...laterSteps] = pendingSteps;
    if (!isFocused || !step) return;
    // The timer lets the history record this screen first.
    const timer = setTimeout(() => {
      navigation.push("Step", { draftId, step });
      useResumeStore.setState({ pendingSteps: laterSteps });
    });
    return () => clearTimeout(timer);
  }, [draftId, isFocused, navigation, pendingSteps]);

  return pendingSteps.length > 0;
}
