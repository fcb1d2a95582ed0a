import {
  ServiceError,
  type Actor,
  type SentInvitation,
  type User,
} from "@solewright/domain";
import { addDays } from "date-fns/addDays";
import type { Context } from "../context";
import type { Queryable } from "../db/query";
import { runTransaction } from "../db/transaction";
import { enqueueJob } from "../jobs/queue";
import { deleteUserDrafts } from "../orders/draft-queries";
import {
  eraseOwnPatient,
  hasDirectOrders,
} from "../patients/own-patient-queries";
import {
  consumeInvitation,
  deleteInvitation,
  upsertInvitation,
  type NewInvitation,
} from "./invitation-queries";
import { listMembers, setMembership } from "./member-queries";
import { lockMembership } from "./member-service";
import { findTeamKey, LAB_TEAM, requireTeamKey } from "./team-key";

const INVITATION_LIFETIME_DAYS = 7;

async function createInvitation(
  db: Queryable,
  input: NewInvitation,
  now: Date,
): Promise<SentInvitation> {
  const members = await listMembers(db, input.team);
  if (members.some(({ email }) => email === input.email))
    throw new ServiceError("already_member");

  const invitation = await upsertInvitation(
    db,
    input,
    addDays(now, INVITATION_LIFETIME_DAYS),
  );
  await enqueueJob(db, "send_invitation", { invitationId: invitation.id });
  return invitation;
}

export async function inviteColleague(
  { pool, clock, rateLimiter }: Context,
  actor: Actor,
  email: string,
): Promise<SentInvitation> {
  await rateLimiter.consume(
    "invitationsPerTeam",
    requireTeamKey(actor).clinicId ?? "lab",
  );
  await rateLimiter.consume("invitationsPerEmail", email);

  return runTransaction(pool, async (db) => {
    const team = requireTeamKey(await lockMembership(db, actor.id));
    return createInvitation(
      db,
      { team, email, invitedBy: actor.id },
      clock.now(),
    );
  });
}

/** The operator's invitation, which needs no account. */
export function inviteLabMember(
  { pool, clock }: Pick<Context, "pool" | "clock">,
  email: string,
): Promise<SentInvitation> {
  return runTransaction(pool, (db) =>
    createInvitation(
      db,
      { team: LAB_TEAM, email, invitedBy: null },
      clock.now(),
    ),
  );
}

export async function withdrawInvitation(
  { pool }: Context,
  actor: Actor,
  invitationId: string,
): Promise<void> {
  const wasDeleted = await deleteInvitation(
    pool,
    requireTeamKey(actor),
    invitationId,
  );
  if (!wasDeleted) throw new ServiceError("invitation_not_found");
}

export async function joinInvitedTeam(
  db: Queryable,
  userId: string,
  invitationId: string,
  now: Date,
): Promise<User> {
  const user = await lockMembership(db, userId);
  const team = await consumeInvitation(db, invitationId, user.email, now);
  if (!team) throw new ServiceError("invitation_not_found");
  if (findTeamKey(user)) throw new ServiceError("already_in_team");

  if (user.role === "patient") {
    // Deleting first waits for a submit in progress, which the check then sees.
    await deleteUserDrafts(db, userId);
    if (await hasDirectOrders(db, userId))
      throw new ServiceError("has_direct_orders");
    await eraseOwnPatient(db, userId);
  }
  return setMembership(db, team, userId);
}

export function acceptInvitation(
  { pool, clock }: Context,
  actor: Actor,
  invitationId: string,
): Promise<User> {
  return runTransaction(pool, (db) =>
    joinInvitedTeam(db, actor.id, invitationId, clock.now()),
  );
}
