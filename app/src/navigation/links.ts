import type { LinkingOptions } from "@react-navigation/native";
import type { RootRoutes } from "../core/routes";
import { WIZARD_LINKS } from "../core/wizard-routes";
import type { HomeRoute } from "./home-route";

export function createLinkOptions(
  serverUrl: string,
  homeRoute: HomeRoute,
): LinkingOptions<RootRoutes> {
  return {
    prefixes: ["solewright://", serverUrl],
    config: {
      path: "app",
      initialRouteName: homeRoute,
      screens: {
        Consent: "consent",
        ClinicSetup: "setup",
        ClinicTabs: { screens: { Orders: "orders", Patients: "patients" } },
        PatientHome: "home",
        LabQueue: "queue",
        OrderDetail: "orders/:orderId",
        Retake: "orders/:orderId/retake",
        PatientPage: "patients/:patientId",
        Wizard: { screens: WIZARD_LINKS },
        Settings: "settings",
        Team: "settings/team",
        PrescriptionTexts: "settings/prescription-texts",
      },
    },
  };
}
