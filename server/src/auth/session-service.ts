import { hash, randomBytes } from "node:crypto";
import { ServiceError, type TokenPair, type User } from "@solewright/domain";
import { addDays } from "date-fns/addDays";
import { addMinutes } from "date-fns/addMinutes";
import type { Context } from "../context";
import type { Queryable } from "../db/query";
import { runTransaction } from "../db/transaction";
import {
  deleteSession,
  findByAccessHash,
  findByRefreshHash,
  insertSession,
  insertTokenPair,
  promotePair,
} from "./session-queries";

const TOKEN_BYTES = 32;
const ACCESS_TOKEN_LIFETIME_MINUTES = 15;
const REFRESH_TOKEN_LIFETIME_DAYS = 30;

interface Authentication {
  readonly sessionId: string;
  readonly user: User;
}

function generateToken(): string {
  return randomBytes(TOKEN_BYTES).toString("base64url");
}

function hashToken(token: string): Buffer {
  return hash("sha256", token, "buffer");
}

async function issueTokenPair(
  db: Queryable,
  sessionId: string,
  parentId: string | null,
  now: Date,
): Promise<TokenPair> {
  const accessToken = generateToken();
  const refreshToken = generateToken();
  await insertTokenPair(db, {
    sessionId,
    parentId,
    accessHash: hashToken(accessToken),
    accessExpiresAt: addMinutes(now, ACCESS_TOKEN_LIFETIME_MINUTES),
    refreshHash: hashToken(refreshToken),
    refreshExpiresAt: addDays(now, REFRESH_TOKEN_LIFETIME_DAYS),
  });
  return { accessToken, refreshToken };
}

export async function startSession(
  db: Queryable,
  userId: string,
  now: Date,
): Promise<TokenPair> {
  const session = await insertSession(db, userId);
  return issueTokenPair(db, session.id, null, now);
}

/** Reads the user's role and clinic afresh, so a change applies to the next request. */
export async function authenticateToken(
  { pool, clock }: Context,
  accessToken: string,
): Promise<Authentication> {
  const row = await findByAccessHash(pool, hashToken(accessToken), clock.now());
  if (!row) throw new ServiceError("unauthenticated");

  const { pairId, sessionId, isSuccessor, user } = row;
  if (isSuccessor) await promotePair(pool, pairId);
  return { sessionId, user };
}

/**
 * A refresh token works until a pair issued for it has been used, so a lost
 * reply costs nothing. Use after that means it was copied, and ends the session.
 */
export async function refreshSession(
  { pool, clock }: Context,
  refreshToken: string,
): Promise<TokenPair> {
  const now = clock.now();
  const tokens = await runTransaction(pool, async (db) => {
    const pair = await findByRefreshHash(db, hashToken(refreshToken), now);
    if (!pair) return null;
    if (!pair.isCurrent && !pair.isSuccessor) {
      await deleteSession(db, pair.sessionId);
      return null;
    }
    if (pair.isSuccessor) await promotePair(db, pair.pairId);
    return issueTokenPair(db, pair.sessionId, pair.pairId, now);
  });

  if (!tokens) throw new ServiceError("unauthenticated");
  return tokens;
}

export async function endSession(
  { pool, clock }: Context,
  refreshToken: string,
): Promise<void> {
  const pair = await findByRefreshHash(
    pool,
    hashToken(refreshToken),
    clock.now(),
  );
  if (pair) await deleteSession(pool, pair.sessionId);
}
