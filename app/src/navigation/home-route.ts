import { CONSENT_VERSION, type User } from "@solewright/domain";

export type HomeRoute =
  "Consent" | "ClinicSetup" | "ClinicTabs" | "PatientHome" | "LabQueue";

export function getHomeRoute({
  role,
  clinicId,
  consentVersion,
}: User): HomeRoute {
  if ((consentVersion ?? 0) < CONSENT_VERSION) return "Consent";
  if (role === "manufacturer") return "LabQueue";
  if (role === "patient") return "PatientHome";
  return clinicId === null ? "ClinicSetup" : "ClinicTabs";
}
