import type { User } from "@solewright/domain";
import { USER_COLUMNS } from "../accounts/queries";
import { queryOptionalRow, queryRow, type Queryable } from "../db/query";
import { SESSION_ENDED_CHANNEL } from "../live/queries";

/** A pair that is neither current nor its unused successor has been superseded. */
interface PairState {
  readonly pairId: string;
  readonly sessionId: string;
  readonly isCurrent: boolean;
  readonly isSuccessor: boolean;
}

interface NewTokenPair {
  readonly sessionId: string;
  readonly parentId: string | null;
  readonly accessHash: Buffer;
  readonly accessExpiresAt: Date;
  readonly refreshHash: Buffer;
  readonly refreshExpiresAt: Date;
}

const PAIR_STATE_COLUMNS = `
  t.id AS "pairId",
  s.id AS "sessionId",
  t.id IS NOT DISTINCT FROM s.current_pair_id AS "isCurrent",
  t.parent_id IS NOT DISTINCT FROM s.current_pair_id AS "isSuccessor"`;

/** Makes every process close the sockets of a deleted session. */
const NOTIFY_SESSION_ENDED = `pg_notify('${SESSION_ENDED_CHANNEL}', id::text)`;

export function insertSession(
  db: Queryable,
  userId: string,
): Promise<{ id: string }> {
  return queryRow(
    db,
    "INSERT INTO sessions (user_id) VALUES ($1) RETURNING id",
    [userId],
  );
}

export async function insertTokenPair(
  db: Queryable,
  pair: NewTokenPair,
): Promise<void> {
  await db.query(
    `INSERT INTO token_pairs
       (session_id, parent_id, access_hash, access_expires_at, refresh_hash, refresh_expires_at)
     VALUES ($1, $2, $3, $4, $5, $6)`,
    [
      pair.sessionId,
      pair.parentId,
      pair.accessHash,
      pair.accessExpiresAt,
      pair.refreshHash,
      pair.refreshExpiresAt,
    ],
  );
}

export function findByAccessHash(
  db: Queryable,
  accessHash: Buffer,
  now: Date,
): Promise<(PairState & { readonly user: User }) | undefined> {
  return queryOptionalRow(
    db,
    {
      name: "find-by-access-hash",
      text: `SELECT ${PAIR_STATE_COLUMNS},
               (SELECT to_json(item) FROM (SELECT ${USER_COLUMNS}) item) AS "user"
             FROM token_pairs t
             JOIN sessions s ON s.id = t.session_id
             JOIN users u ON u.id = s.user_id
             WHERE t.access_hash = $1 AND t.access_expires_at > $2 AND u.email IS NOT NULL`,
    },
    [accessHash, now],
  );
}

export function findByRefreshHash(
  db: Queryable,
  refreshHash: Buffer,
  now: Date,
): Promise<PairState | undefined> {
  return queryOptionalRow(
    db,
    `SELECT ${PAIR_STATE_COLUMNS}
     FROM token_pairs t JOIN sessions s ON s.id = t.session_id
     WHERE t.refresh_hash = $1 AND t.refresh_expires_at > $2
     FOR UPDATE OF s`,
    [refreshHash, now],
  );
}

/** Makes a successor the current pair, which supersedes its parent and siblings. */
export async function promotePair(
  db: Queryable,
  pairId: string,
): Promise<void> {
  await db.query(
    `UPDATE sessions s SET current_pair_id = t.id
     FROM token_pairs t
     WHERE t.id = $1 AND s.id = t.session_id AND t.parent_id IS NOT DISTINCT FROM s.current_pair_id`,
    [pairId],
  );
}

export async function deleteSession(
  db: Queryable,
  sessionId: string,
): Promise<void> {
  await db.query(
    `DELETE FROM sessions WHERE id = $1 RETURNING ${NOTIFY_SESSION_ENDED}`,
    [sessionId],
  );
}

export async function deleteUserSessions(
  db: Queryable,
  userId: string,
): Promise<void> {
  await db.query(
    `DELETE FROM sessions WHERE user_id = $1 RETURNING ${NOTIFY_SESSION_ENDED}`,
    [userId],
  );
}

export async function deleteExpiredSessions(
  db: Queryable,
  now: Date,
): Promise<void> {
  await db.query("DELETE FROM token_pairs WHERE refresh_expires_at <= $1", [
    now,
  ]);
  await db.query(
    `DELETE FROM sessions s
     WHERE NOT EXISTS (SELECT FROM token_pairs t WHERE t.session_id = s.id)
     RETURNING ${NOTIFY_SESSION_ENDED}`,
  );
}
