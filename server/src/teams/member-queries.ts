import type { TeamMember, User } from "@solewright/domain";
import { USER_COLUMNS } from "../accounts/queries";
import { queryRow, queryRows, type Queryable } from "../db/query";
import type { TeamKey } from "./team-key";

/** $1 is the team's clinic id, or null for the lab. */
const IS_MEMBER = "(clinic_id = $1 OR ($1 IS NULL AND role = 'manufacturer'))";

/** Membership changes are rare, so one lock serializes them for all teams. */
export async function lockTeams(db: Queryable): Promise<void> {
  await db.query("SELECT pg_advisory_xact_lock(hashtext('teams'))");
}

export function listMembers(
  db: Queryable,
  team: TeamKey,
): Promise<TeamMember[]> {
  return queryRows(
    db,
    `SELECT id, display_name AS "displayName", email, is_owner AS "isOwner"
     FROM users WHERE ${IS_MEMBER} ORDER BY is_owner DESC, created_at, id`,
    [team.clinicId],
  );
}

/** A team's first member becomes its owner. */
export function setMembership(
  db: Queryable,
  team: TeamKey,
  userId: string,
): Promise<User> {
  return queryRow(
    db,
    `UPDATE users u
     SET clinic_id = $1::uuid, role = $2, is_owner = NOT EXISTS (SELECT FROM users WHERE ${IS_MEMBER})
     WHERE id = $3 RETURNING ${USER_COLUMNS}`,
    [team.clinicId, team.role, userId],
  );
}

export async function clearMembership(
  db: Queryable,
  userId: string,
): Promise<void> {
  await db.query(
    "UPDATE users SET role = 'clinician', clinic_id = NULL, is_owner = false WHERE id = $1",
    [userId],
  );
}

export async function setOwnership(
  db: Queryable,
  userId: string,
  isOwner: boolean,
): Promise<void> {
  await db.query("UPDATE users SET is_owner = $2 WHERE id = $1", [
    userId,
    isOwner,
  ]);
}
