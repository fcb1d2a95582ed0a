import {
  emailInputSchema,
  parseInput,
  patientSchema,
  ServiceError,
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MS,
  SIGN_IN_CODE_MAX_ATTEMPTS,
  verifyCodeSchema,
  type VerifyCodeInput,
} from "@solewright/domain";
import { v4 as createUuid } from "uuid";
import type { Transaction, UserRow } from "../database";
import { joinTeam, listInvitationsTo } from "./invitations";
import { sendMail } from "./mail";
import { insertPatientRow } from "./patients";

function deleteSignInCode({ database }: Transaction, email: string): void {
  database.signInCodes = database.signInCodes.filter(
    (row) => row.email !== email,
  );
}

export function sendSignInCode(
  transaction: Transaction,
  typedEmail: string,
): void {
  const { email } = parseInput(emailInputSchema, { email: typedEmail });
  const digits = Array.from({ length: SIGN_IN_CODE_LENGTH }, () =>
    Math.floor(Math.random() * 10),
  );
  const code = digits.join("");
  deleteSignInCode(transaction, email);
  transaction.database.signInCodes.push({
    email,
    code,
    expiresAtMs: transaction.now.getTime() + SIGN_IN_CODE_LIFETIME_MS,
    attemptCount: 0,
  });
  sendMail(transaction, email, `${code} is your Solewright code`);
}

/** Returns false for a wrong code instead of throwing, so that the failed attempt is committed. */
export function checkSignInCode(
  { database, now }: Transaction,
  input: VerifyCodeInput,
): boolean {
  const { email, code } = parseInput(verifyCodeSchema, input);
  const stored = database.signInCodes.find(
    (row) => row.email === email && row.expiresAtMs > now.getTime(),
  );
  if (!stored || stored.attemptCount >= SIGN_IN_CODE_MAX_ATTEMPTS) {
    throw new ServiceError("code_expired");
  }
  if (stored.code !== code) stored.attemptCount += 1;
  return stored.code === code;
}

function createUser(
  transaction: Transaction,
  { email, role, invitationId, displayName }: VerifyCodeInput,
): UserRow {
  const { database, now } = transaction;
  if (!role && !invitationId) {
    throw new ServiceError("role_required", {
      invitations: listInvitationsTo(transaction, email),
    });
  }
  const user: UserRow = {
    id: createUuid(),
    role: role === "patient" ? "patient" : "clinician",
    email,
    clinicId: null,
    displayName: displayName || email.split("@")[0],
    consentVersion: null,
    consentedAt: null,
    createdAt: now.toISOString(),
    isOwner: false,
    sessionVersion: 0,
  };
  database.users.push(user);
  if (user.role === "patient") {
    insertPatientRow(transaction, {
      ...parseInput(patientSchema, { fullName: user.displayName }),
      id: createUuid(),
      clinicId: null,
      ownerUserId: user.id,
    });
  }
  return user;
}

/** Call after `checkSignInCode`. A refusal rolls back and leaves the code usable. */
export function completeSignIn(
  transaction: Transaction,
  rawInput: VerifyCodeInput,
): UserRow {
  const input = parseInput(verifyCodeSchema, rawInput);
  deleteSignInCode(transaction, input.email);
  const user =
    transaction.database.users.find(({ email }) => email === input.email) ??
    createUser(transaction, input);
  if (input.invitationId)
    joinTeam({ ...transaction, user }, input.invitationId);
  return user;
}
