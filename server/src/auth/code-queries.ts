import { queryOptionalRow, type Queryable } from "../db/query";

interface SignInCode {
  readonly codeHash: Buffer;
  readonly failedAttempts: number;
}

/** An address has one code at a time: a new one replaces the last. */
export async function upsertCode(
  db: Queryable,
  email: string,
  codeHash: Buffer,
  expiresAt: Date,
): Promise<void> {
  await db.query(
    `INSERT INTO sign_in_codes (email, code_hash, expires_at) VALUES ($1, $2, $3)
     ON CONFLICT (email) DO UPDATE SET code_hash = $2, expires_at = $3, failed_attempts = 0`,
    [email, codeHash, expiresAt],
  );
}

export function lockUnexpiredCode(
  db: Queryable,
  email: string,
  now: Date,
): Promise<SignInCode | undefined> {
  return queryOptionalRow(
    db,
    `SELECT code_hash AS "codeHash", failed_attempts AS "failedAttempts"
     FROM sign_in_codes WHERE email = $1 AND expires_at > $2 FOR UPDATE`,
    [email, now],
  );
}

export async function recordFailedAttempt(
  db: Queryable,
  email: string,
): Promise<void> {
  await db.query(
    "UPDATE sign_in_codes SET failed_attempts = failed_attempts + 1 WHERE email = $1",
    [email],
  );
}

export async function deleteCode(db: Queryable, email: string): Promise<void> {
  await db.query("DELETE FROM sign_in_codes WHERE email = $1", [email]);
}

export async function deleteExpiredCodes(
  db: Queryable,
  now: Date,
): Promise<void> {
  await db.query("DELETE FROM sign_in_codes WHERE expires_at <= $1", [now]);
}
