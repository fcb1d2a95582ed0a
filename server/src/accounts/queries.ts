import type { Role, User } from "@solewright/domain";
import { queryOptionalRow, queryRow, type Queryable } from "../db/query";

interface NewUser {
  readonly role: Role;
  readonly email: string;
  readonly displayName: string;
}

export const USER_COLUMNS = `
  u.id, u.role, u.email,
  u.clinic_id AS "clinicId",
  u.display_name AS "displayName",
  u.consent_version AS "consentVersion",
  to_iso_timestamp(u.consented_at) AS "consentedAt",
  to_iso_timestamp(u.created_at) AS "createdAt"`;

export function findUserByEmail(
  db: Queryable,
  email: string,
): Promise<User | undefined> {
  return queryOptionalRow(
    db,
    `SELECT ${USER_COLUMNS} FROM users u WHERE u.email = $1`,
    [email],
  );
}

/** Returns the user as they are now, and keeps their role and clinic fixed until the commit. */
export function lockUser(db: Queryable, userId: string): Promise<User> {
  return queryRow(
    db,
    {
      name: "lock-user",
      text: `SELECT ${USER_COLUMNS} FROM users u WHERE u.id = $1 FOR NO KEY UPDATE`,
    },
    [userId],
  );
}

export function insertUser(
  db: Queryable,
  { role, email, displayName }: NewUser,
  now: Date,
): Promise<User> {
  return queryRow(
    db,
    `INSERT INTO users AS u (role, email, display_name, created_at) VALUES ($1, $2, $3, $4)
     RETURNING ${USER_COLUMNS}`,
    [role, email, displayName, now],
  );
}

export function updateDisplayName(
  db: Queryable,
  userId: string,
  displayName: string,
): Promise<User> {
  return queryRow(
    db,
    `UPDATE users u SET display_name = $2 WHERE id = $1 RETURNING ${USER_COLUMNS}`,
    [userId, displayName],
  );
}

/** Repeating a version keeps the time at which it was first given. */
export function updateConsent(
  db: Queryable,
  userId: string,
  version: number,
  now: Date,
): Promise<User> {
  return queryRow(
    db,
    `UPDATE users u
     SET consent_version = $2,
         consented_at = CASE WHEN consent_version = $2 THEN consented_at ELSE $3 END
     WHERE id = $1 RETURNING ${USER_COLUMNS}`,
    [userId, version, now],
  );
}

/** Erases the e-mail address, and the name too unless it appears on a placed order. */
export async function eraseUser(db: Queryable, userId: string): Promise<void> {
  await db.query(
    `UPDATE users
     SET email = NULL,
         display_name = CASE
           WHEN EXISTS (SELECT FROM status_events WHERE by_user_id = $1)
             OR EXISTS (SELECT FROM follow_ups WHERE author_id = $1)
             OR EXISTS (SELECT FROM payments WHERE $1 IN (recorded_by, voided_by))
           THEN display_name ELSE '' END
     WHERE id = $1`,
    [userId],
  );
}
