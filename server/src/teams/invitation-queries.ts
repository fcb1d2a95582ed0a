import type { ReceivedInvitation, SentInvitation } from "@solewright/domain";
import {
  queryOptionalRow,
  queryRow,
  queryRows,
  type Queryable,
} from "../db/query";
import type { TeamKey } from "./team-key";

export interface NewInvitation {
  readonly team: TeamKey;
  readonly email: string;
  readonly invitedBy: string | null;
}

const SENT_COLUMNS = `id, email, to_iso_timestamp(expires_at) AS "expiresAt"`;
const INVITED_ROLE =
  "CASE WHEN clinic_id IS NULL THEN 'manufacturer' ELSE 'clinician' END";

/** Inviting an address again renews its invitation. */
export function upsertInvitation(
  db: Queryable,
  { team, email, invitedBy }: NewInvitation,
  expiresAt: Date,
): Promise<SentInvitation> {
  return queryRow(
    db,
    `INSERT INTO invitations (email, clinic_id, invited_by, expires_at) VALUES ($1, $2, $3, $4)
     ON CONFLICT (email, coalesce(clinic_id::text, 'lab'))
       DO UPDATE SET invited_by = $3, expires_at = $4
     RETURNING ${SENT_COLUMNS}`,
    [email, team.clinicId, invitedBy, expiresAt],
  );
}

export function listSentInvitations(
  db: Queryable,
  team: TeamKey,
  now: Date,
): Promise<SentInvitation[]> {
  return queryRows(
    db,
    `SELECT ${SENT_COLUMNS} FROM invitations
     WHERE clinic_id IS NOT DISTINCT FROM $1 AND expires_at > $2 ORDER BY expires_at, id`,
    [team.clinicId, now],
  );
}

export async function listReceivedInvitations(
  db: Queryable,
  email: string,
  now: Date,
): Promise<ReceivedInvitation[]> {
  const rows = await queryRows<
    Omit<ReceivedInvitation, "clinicName"> & { clinicName: string | null }
  >(
    db,
    `SELECT i.id, ${INVITED_ROLE} AS role, c.name AS "clinicName"
     FROM invitations i LEFT JOIN clinics c ON c.id = i.clinic_id
     WHERE i.email = $1 AND i.expires_at > $2 ORDER BY i.expires_at, i.id`,
    [email, now],
  );
  return rows.map((row) => ({
    ...row,
    clinicName: row.clinicName ?? undefined,
  }));
}

export function findInvitee(
  db: Queryable,
  invitationId: string,
): Promise<
  { email: string; clinicName: string | null; expiresAt: Date } | undefined
> {
  return queryOptionalRow(
    db,
    `SELECT i.email, c.name AS "clinicName", i.expires_at AS "expiresAt"
     FROM invitations i LEFT JOIN clinics c ON c.id = i.clinic_id WHERE i.id = $1`,
    [invitationId],
  );
}

/** Deletes the invitation if it is valid for `email`, and returns its team. */
export function consumeInvitation(
  db: Queryable,
  invitationId: string,
  email: string,
  now: Date,
): Promise<TeamKey | undefined> {
  return queryOptionalRow(
    db,
    `DELETE FROM invitations WHERE id = $1 AND email = $2 AND expires_at > $3
     RETURNING ${INVITED_ROLE} AS role, clinic_id AS "clinicId"`,
    [invitationId, email, now],
  );
}

/** Returns whether the team had that invitation. */
export async function deleteInvitation(
  db: Queryable,
  team: TeamKey,
  invitationId: string,
): Promise<boolean> {
  const { rowCount } = await db.query(
    "DELETE FROM invitations WHERE id = $1 AND clinic_id IS NOT DISTINCT FROM $2",
    [invitationId, team.clinicId],
  );
  return rowCount === 1;
}

export async function deleteInvitationsFrom(
  db: Queryable,
  userId: string,
): Promise<void> {
  await db.query("DELETE FROM invitations WHERE invited_by = $1", [userId]);
}

export async function deleteExpiredInvitations(
  db: Queryable,
  now: Date,
): Promise<void> {
  await db.query("DELETE FROM invitations WHERE expires_at <= $1", [now]);
}
