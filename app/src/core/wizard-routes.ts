import type { PathConfigMap } from "@react-navigation/native";

export type WizardRoutes = {
  /** Creates a draft: empty, for `patientId`, or filled in from `sourceOrderId`. */
  NewOrder:
    | { readonly patientId?: string; readonly sourceOrderId?: string }
    | undefined;
};

export const WIZARD_LINKS: PathConfigMap<WizardRoutes> = {
  NewOrder: "new-order",
};
