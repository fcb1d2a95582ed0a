import { useNavigation, type PathConfigMap } from "@react-navigation/native";
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from "@react-navigation/native-stack";
import type { PhotoSlot } from "@solewright/domain";
import type { DraftStep } from "./drafts";

interface StepParams {
  readonly draftId: string;
  readonly step: DraftStep;
}

export type WizardRoutes = {
  /** Creates a draft: empty, for `patientId`, or filled in from `sourceOrderId`. */
  NewOrder:
    | { readonly patientId?: string; readonly sourceOrderId?: string }
    | undefined;
  /** Opens a draft at its saved step. */
  ResumeDraft: { readonly draftId: string };
  Step: StepParams;
  /** A step opened from Review, which it returns to. */
  EditStep: StepParams;
  /** Without `slot`, runs through every empty guided slot. */
  Camera: { readonly draftId: string; readonly slot?: PhotoSlot };
};

export const WIZARD_LINKS: PathConfigMap<WizardRoutes> = {
  NewOrder: "new-order",
  ResumeDraft: "drafts/:draftId",
  Step: "drafts/:draftId/:step",
  EditStep: "drafts/:draftId/:step/edit",
  Camera: "drafts/:draftId/camera",
};

export type WizardScreenProps<Name extends keyof WizardRoutes> =
  NativeStackScreenProps<WizardRoutes, Name>;

export function useWizardNavigation(): NativeStackNavigationProp<WizardRoutes> {
  return useNavigation();
}
