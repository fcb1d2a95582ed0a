import {
  LIMITS,
  ServiceError,
  type User,
  type VerifyCodeInput,
} from "@solewright/domain";
import type { Queryable } from "../db/query";
import { insertOwnPatient } from "../patients/own-patient-queries";
import { listReceivedInvitations } from "../teams/invitation-queries";
import { joinInvitedTeam } from "../teams/invitation-service";
import { findUserByEmail, insertUser } from "./queries";

async function createUser(
  db: Queryable,
  input: VerifyCodeInput,
  now: Date,
): Promise<User> {
  const { email, role, invitationId } = input;
  if (!role && !invitationId) {
    const invitations = await listReceivedInvitations(db, email, now);
    throw new ServiceError("role_required", { invitations });
  }

  const displayName =
    input.displayName || email.split("@")[0].slice(0, LIMITS.lineLength);
  const user = await insertUser(
    db,
    { email, displayName, role: role === "patient" ? "patient" : "clinician" },
    now,
  );
  if (user.role === "patient") await insertOwnPatient(db, user);
  return user;
}

/** For a verified address. `input.role` and `input.displayName` apply only to a new account. */
export async function findOrCreateUser(
  db: Queryable,
  input: VerifyCodeInput,
  now: Date,
): Promise<User> {
  const user =
    (await findUserByEmail(db, input.email)) ??
    (await createUser(db, input, now));
  return input.invitationId
    ? joinInvitedTeam(db, user.id, input.invitationId, now)
    : user;
}
