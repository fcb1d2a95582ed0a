import {
  ServiceError,
  type Actor,
  type Team,
  type TeamMember,
  type User,
} from "@solewright/domain";
import { lockUser } from "../accounts/queries";
import { deleteUserSessions } from "../auth/session-queries";
import type { Context } from "../context";
import type { Queryable } from "../db/query";
import { runTransaction } from "../db/transaction";
import { deleteUserDrafts } from "../orders/draft-queries";
import {
  deleteInvitationsFrom,
  listSentInvitations,
} from "./invitation-queries";
import {
  clearMembership,
  listMembers,
  lockTeams,
  setOwnership,
} from "./member-queries";
import { requireTeamKey, type TeamKey } from "./team-key";

function getMember(members: readonly TeamMember[], userId: string): TeamMember {
  const member = members.find(({ id }) => id === userId);
  if (!member) throw new ServiceError("not_found");
  return member;
}

async function assertOwnsTeamOf(
  db: Queryable,
  actor: Actor,
  memberId: string,
): Promise<void> {
  const members = await listMembers(db, requireTeamKey(actor));
  if (!members.some(({ id }) => id === memberId))
    throw new ServiceError("not_found");
  if (!getMember(members, actor.id).isOwner)
    throw new ServiceError("owner_required");
}

/** Begins every membership change. Returns the user as they are once the locks are held. */
export async function lockMembership(
  db: Queryable,
  userId: string,
): Promise<User> {
  await lockTeams(db);
  return lockUser(db, userId);
}

export async function leaveTeam(
  db: Queryable,
  team: TeamKey,
  userId: string,
): Promise<void> {
  const members = await listMembers(db, team);
  if (getMember(members, userId).isOwner && members.length > 1) {
    throw new ServiceError("owner_must_transfer");
  }
  await clearMembership(db, userId);
  // An invitation to a second address of their own would let them back in.
  await deleteInvitationsFrom(db, userId);
}

export async function getTeam(
  { pool, clock }: Context,
  actor: Actor,
): Promise<Team> {
  const team = requireTeamKey(actor);
  return {
    members: await listMembers(pool, team),
    invitations: await listSentInvitations(pool, team, clock.now()),
  };
}

export function removeMember(
  { pool }: Context,
  actor: Actor,
  memberId: string,
): Promise<void> {
  return runTransaction(pool, async (db) => {
    const user = await lockMembership(db, actor.id);
    if (memberId !== user.id) await assertOwnsTeamOf(db, user, memberId);

    await leaveTeam(db, requireTeamKey(user), memberId);
    await deleteUserDrafts(db, memberId);
    await deleteUserSessions(db, memberId);
  });
}

export function transferOwnership(
  { pool }: Context,
  actor: Actor,
  memberId: string,
): Promise<void> {
  return runTransaction(pool, async (db) => {
    const user = await lockMembership(db, actor.id);
    await assertOwnsTeamOf(db, user, memberId);
    await setOwnership(db, user.id, false);
    await setOwnership(db, memberId, true);
  });
}
