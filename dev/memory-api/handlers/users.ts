import { ServiceError, type User } from "@solewright/domain";
import type { InvitationRow, UserRow, UserTransaction } from "../database";

/** Identifies one clinic, or the lab. */
type TeamKey = Pick<InvitationRow, "role" | "clinicId">;

export function toUser({ isOwner, sessionVersion, ...user }: UserRow): User {
  return user;
}

export function requireClinicId({ role, clinicId }: User): string {
  if (role !== "clinician") throw new ServiceError("forbidden");
  if (clinicId === null) throw new ServiceError("clinic_required");
  return clinicId;
}

export function requireTeamKey(user: User): TeamKey {
  return user.role === "manufacturer"
    ? { role: "manufacturer", clinicId: null }
    : { role: "clinician", clinicId: requireClinicId(user) };
}

export function hasTeam({ role, clinicId }: User): boolean {
  return role === "manufacturer" || clinicId !== null;
}

export function isInTeam(
  row: Pick<User, "role" | "clinicId">,
  team: TeamKey,
): boolean {
  return row.role === team.role && row.clinicId === team.clinicId;
}

export function listTeamMembers({
  database,
  user,
}: UserTransaction): UserRow[] {
  const team = requireTeamKey(user);
  return database.users.filter((member) => isInTeam(member, team));
}
