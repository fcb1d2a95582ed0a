import {
  useNavigation,
  type NavigatorScreenParams,
} from "@react-navigation/native";
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from "@react-navigation/native-stack";
import type { WizardRoutes } from "./wizard-routes";

/** On a wide screen, the optional id selects the record shown beside the list. */
export type ClinicTabRoutes = {
  Orders: { readonly orderId?: string } | undefined;
  Patients: { readonly patientId?: string } | undefined;
};

export type RootRoutes = {
  Consent: undefined;
  ClinicSetup: undefined;
  ClinicTabs: NavigatorScreenParams<ClinicTabRoutes> | undefined;
  PatientHome: { readonly orderId?: string } | undefined;
  LabQueue: { readonly orderId?: string } | undefined;
  OrderDetail: { readonly orderId: string };
  Retake: { readonly orderId: string };
  PatientPage: { readonly patientId: string };
  Wizard: NavigatorScreenParams<WizardRoutes>;
  Settings: undefined;
  Team: undefined;
  PrescriptionTexts: undefined;
};

export type RootScreenProps<Name extends keyof RootRoutes> =
  NativeStackScreenProps<RootRoutes, Name>;

export function useRootNavigation(): NativeStackNavigationProp<RootRoutes> {
  return useNavigation();
}
