import { createHmac, randomInt, timingSafeEqual } from "node:crypto";
import {
  ServiceError,
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MS,
  SIGN_IN_CODE_MAX_ATTEMPTS,
  type SignInResult,
  type VerifyCodeInput,
} from "@solewright/domain";
import { addMilliseconds } from "date-fns/addMilliseconds";
import { findOrCreateUser } from "../accounts/sign-up";
import type { Context } from "../context";
import { runTransaction } from "../db/transaction";
import { composeCodeMail } from "../mail/messages";
import {
  deleteCode,
  lockUnexpiredCode,
  recordFailedAttempt,
  upsertCode,
} from "./code-queries";
import { startSession } from "./session-service";

function generateCode(): string {
  return String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(
    SIGN_IN_CODE_LENGTH,
    "0",
  );
}

/** Keyed, because a plain hash of eight digits is reversed in seconds. */
function hashCode(appSecret: string, email: string, code: string): Buffer {
  return createHmac("sha256", appSecret).update(`${email} ${code}`).digest();
}

export async function sendSignInCode(
  { pool, mailer, clock, logger, rateLimiter, appSecret }: Context,
  email: string,
  ipAddress: string,
): Promise<void> {
  const emailAndIp = `${email} ${ipAddress}`;
  // In this order, one IP address cannot use up the limit of someone else's e-mail address.
  await rateLimiter.consume("codesPerEmailAndIp", emailAndIp);
  await rateLimiter.consume("codesPerIp", ipAddress);
  await rateLimiter.consume("codesPerEmail", email);

  const code = generateCode();
  try {
    await mailer.send({ to: email, ...composeCodeMail(code) });
  } catch (error) {
    logger.error({ err: error }, "Sign-in code not sent");
    // Retries during a mail outage must not lock the address out afterwards.
    await rateLimiter.refund("codesPerEmailAndIp", emailAndIp);
    await rateLimiter.refund("codesPerEmail", email);
    throw new ServiceError("mail_unavailable");
  }

  // Stored after sending, so that a failed resend leaves the previous code valid.
  const expiresAt = addMilliseconds(clock.now(), SIGN_IN_CODE_LIFETIME_MS);
  await upsertCode(pool, email, hashCode(appSecret, email, code), expiresAt);
}

/** A refused sign-up, such as `role_required`, rolls back and leaves the code usable. */
export async function verifySignInCode(
  { pool, clock, appSecret }: Context,
  input: VerifyCodeInput,
): Promise<SignInResult> {
  const { email, code } = input;
  const now = clock.now();

  const result = await runTransaction(pool, async (db) => {
    const stored = await lockUnexpiredCode(db, email, now);
    if (!stored || stored.failedAttempts >= SIGN_IN_CODE_MAX_ATTEMPTS) {
      throw new ServiceError("code_expired");
    }
    if (!timingSafeEqual(stored.codeHash, hashCode(appSecret, email, code))) {
      await recordFailedAttempt(db, email);
      return null;
    }
    await deleteCode(db, email);
    const user = await findOrCreateUser(db, input, now);
    return { ...(await startSession(db, user.id, now)), user };
  });

  // Thrown after the commit, which keeps the failed attempt.
  if (!result) throw new ServiceError("code_invalid");
  return result;
}
