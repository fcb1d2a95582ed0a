import type { PathConfigMap } from "@react-navigation/native";

export type WizardRoutes = {
  /** Creates a draft: empty, for `patientId`, or filled in from `sourceOrderId`. */
  NewOrder:
    | { readonly patientId?: string; readonly sourceOrderId?: string }
    | undefined;
  /** Opens a draft at its saved step. */
  ResumeDraft: { readonly draftId: string };
};

export const WIZARD_LINKS: PathConfigMap<WizardRoutes> = {
  NewOrder: "new-order",
  ResumeDraft: "drafts/:draftId",
};
