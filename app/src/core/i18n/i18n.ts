import { ENUM_LABELS, VALIDATION_MESSAGES } from "@solewright/domain";
import { createInstance } from "i18next";
import capture from "./en/capture.json";
import clinic from "./en/clinic.json";
import common from "./en/common.json";
import followUps from "./en/follow-ups.json";
import lab from "./en/lab.json";
import ordering from "./en/ordering.json";
import orders from "./en/orders.json";
import patients from "./en/patients.json";
import payments from "./en/payments.json";
import settings from "./en/settings.json";
import signIn from "./en/sign-in.json";

export const ENGLISH_STRINGS = {
  common,
  labels: ENUM_LABELS,
  validation: VALIDATION_MESSAGES,
  capture,
  clinic,
  followUps,
  lab,
  ordering,
  orders,
  patients,
  payments,
  settings,
  signIn,
};

declare module "i18next" {
  interface CustomTypeOptions {
    defaultNS: "common";
    resources: typeof ENGLISH_STRINGS;
  }
}

export const i18n = createInstance();

void i18n.init({
  lng: "en",
  resources: { en: ENGLISH_STRINGS },
  defaultNS: "common",
  initAsync: false,
  // React renders interpolated values as text.
  interpolation: { escapeValue: false },
});
