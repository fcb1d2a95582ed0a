import type { Actor, User } from "@solewright/domain";
import { deleteUserSessions } from "../auth/session-queries";
import type { Context } from "../context";
import { runTransaction } from "../db/transaction";
import { deleteUserDrafts } from "../orders/draft-queries";
import {
  eraseOwnPatient,
  renameOwnPatient,
} from "../patients/own-patient-queries";
import { leaveTeam, lockMembership } from "../teams/member-service";
import { findTeamKey } from "../teams/team-key";
import { eraseUser, updateDisplayName } from "./queries";

export function renameUser(
  { pool }: Context,
  actor: Actor,
  displayName: string,
): Promise<User> {
  return runTransaction(pool, async (db) => {
    const user = await updateDisplayName(db, actor.id, displayName);
    if (user.role === "patient") await renameOwnPatient(db, user);
    return user;
  });
}

/** The login and the drafts go. Placed orders stay. */
export function deleteAccount({ pool }: Context, actor: Actor): Promise<void> {
  return runTransaction(pool, async (db) => {
    const user = await lockMembership(db, actor.id);
    const team = findTeamKey(user);
    if (team) await leaveTeam(db, team, user.id);

    await deleteUserDrafts(db, user.id);
    await deleteUserSessions(db, user.id);
    await eraseOwnPatient(db, user.id);
    await eraseUser(db, user.id);
  });
}
