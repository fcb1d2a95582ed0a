import { ServiceError, type Actor } from "@solewright/domain";

/** Identifies a team by the role and clinic id that its members share. */
export type TeamKey = Pick<Actor, "role" | "clinicId">;

export const LAB_TEAM: TeamKey = { role: "manufacturer", clinicId: null };

export function findTeamKey({ role, clinicId }: Actor): TeamKey | undefined {
  return role === "manufacturer" || clinicId !== null
    ? { role, clinicId }
    : undefined;
}

export function requireClinicId({ role, clinicId }: Actor): string {
  if (role !== "clinician") throw new ServiceError("forbidden");
  if (clinicId === null) throw new ServiceError("clinic_required");
  return clinicId;
}

export function requireTeamKey(actor: Actor): TeamKey {
  return actor.role === "manufacturer"
    ? LAB_TEAM
    : { role: "clinician", clinicId: requireClinicId(actor) };
}
