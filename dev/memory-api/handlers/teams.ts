import { ServiceError } from "@solewright/domain";
import type { TeamApi } from "../../../app/src/core/api/solewright-api";
import type { Handlers, UserRow, UserTransaction } from "../database";
import { listSentInvitations } from "./invitations";
import { deleteDrafts } from "./order-access";
import { listTeamMembers } from "./users";

function getMember(transaction: UserTransaction, userId: string): UserRow {
  const member = listTeamMembers(transaction).find(({ id }) => id === userId);
  if (!member) throw new ServiceError("not_found");
  return member;
}

/** Leaves `member` as a clinician without a clinic, with no drafts, sent invitations or session. */
export function revokeAccess(
  transaction: UserTransaction,
  member: UserRow,
): void {
  const { database } = transaction;
  if (member.isOwner && listTeamMembers(transaction).length > 1) {
    throw new ServiceError("owner_must_transfer");
  }
  deleteDrafts(transaction, ({ createdBy }) => createdBy === member.id);
  database.invitations = database.invitations.filter(
    ({ invitedBy }) => invitedBy !== member.id,
  );
  member.role = "clinician";
  member.clinicId = null;
  member.isOwner = false;
  member.sessionVersion += 1;
  transaction.socketMessages.push({ userId: member.id, payload: "close" });
}

export const teamHandlers: Handlers<
  Pick<TeamApi, "getTeam" | "removeMember" | "transferOwnership">
> = {
  getTeam: (transaction) => ({
    members: listTeamMembers(transaction)
      .sort((left, right) => Number(right.isOwner) - Number(left.isOwner))
      .map(({ id, displayName, email, isOwner }) => ({
        id,
        displayName,
        email,
        isOwner,
      })),
    invitations: listSentInvitations(transaction),
  }),

  removeMember(transaction, userId) {
    const { user } = transaction;
    const member = getMember(transaction, userId);
    if (member !== user && !user.isOwner)
      throw new ServiceError("owner_required");
    revokeAccess(transaction, member);
  },

  transferOwnership(transaction, userId) {
    const { user } = transaction;
    const member = getMember(transaction, userId);
    if (!user.isOwner) throw new ServiceError("owner_required");
    user.isOwner = false;
    member.isOwner = true;
  },
};
