import {
  emailInputSchema,
  parseInput,
  ServiceError,
  type ReceivedInvitation,
  type SentInvitation,
} from "@solewright/domain";
import { addDays } from "date-fns/addDays";
import { v4 as createUuid } from "uuid";
import type { TeamApi } from "../../../app/src/core/api/solewright-api";
import type {
  Handlers,
  InvitationRow,
  Transaction,
  UserTransaction,
} from "../database";
import { sendMail } from "./mail";
import { deleteDrafts } from "./order-access";
import {
  hasTeam,
  isInTeam,
  listTeamMembers,
  requireTeamKey,
  toUser,
} from "./users";

const INVITATION_LIFETIME_DAYS = 7;

function listOpenInvitations({ database, now }: Transaction): InvitationRow[] {
  return database.invitations.filter(
    ({ expiresAt }) => new Date(expiresAt) > now,
  );
}

function deleteInvitation(
  { database }: Transaction,
  invitationId: string,
): void {
  database.invitations = database.invitations.filter(
    ({ id }) => id !== invitationId,
  );
}

export function listInvitationsTo(
  transaction: Transaction,
  email: string,
): ReceivedInvitation[] {
  return listOpenInvitations(transaction)
    .filter((invitation) => invitation.email === email)
    .map(({ id, role, clinicId }) => ({
      id,
      role,
      clinicName: transaction.database.clinics.find(
        (clinic) => clinic.id === clinicId,
      )?.name,
    }));
}

export function listSentInvitations(
  transaction: UserTransaction,
): SentInvitation[] {
  const team = requireTeamKey(transaction.user);
  return listOpenInvitations(transaction)
    .filter((invitation) => isInTeam(invitation, team))
    .map(({ id, email, expiresAt }) => ({ id, email, expiresAt }));
}

/** Renews the team's earlier invitation to `email`, if there is one. */
export function createInvitation(
  transaction: Transaction,
  { email, invitedBy, ...team }: Omit<InvitationRow, "id" | "expiresAt">,
): SentInvitation {
  const { database, now } = transaction;
  const earlier = database.invitations.find(
    (row) => row.email === email && isInTeam(row, team),
  );
  const invitation = {
    id: earlier?.id ?? createUuid(),
    email,
    expiresAt: addDays(now, INVITATION_LIFETIME_DAYS).toISOString(),
  };
  deleteInvitation(transaction, invitation.id);
  database.invitations.push({ ...invitation, ...team, invitedBy });
  sendMail(transaction, email, "You are invited to Solewright");
  return invitation;
}

export function joinTeam(
  transaction: UserTransaction,
  invitationId: string,
): void {
  const { database, user } = transaction;
  const invitation = listOpenInvitations(transaction).find(
    ({ id, email }) => id === invitationId && email === user.email,
  );
  if (!invitation) throw new ServiceError("invitation_not_found");
  if (hasTeam(user)) throw new ServiceError("already_in_team");

  deleteDrafts(transaction, ({ createdBy }) => createdBy === user.id);
  if (
    database.orders.some(
      ({ channel, createdBy }) => channel === "direct" && createdBy === user.id,
    )
  ) {
    throw new ServiceError("has_direct_orders");
  }
  user.isOwner = !database.users.some((member) => isInTeam(member, invitation));
  user.role = invitation.role;
  user.clinicId = invitation.clinicId;
  deleteInvitation(transaction, invitationId);
}

export const invitationHandlers: Handlers<
  Omit<TeamApi, "getTeam" | "removeMember" | "transferOwnership">
> = {
  sendInvitation(transaction, typedEmail) {
    const { email } = parseInput(emailInputSchema, { email: typedEmail });
    if (listTeamMembers(transaction).some((member) => member.email === email)) {
      throw new ServiceError("already_member");
    }
    return createInvitation(transaction, {
      email,
      invitedBy: transaction.user.id,
      ...requireTeamKey(transaction.user),
    });
  },

  withdrawInvitation(transaction, invitationId) {
    if (
      !listSentInvitations(transaction).some(({ id }) => id === invitationId)
    ) {
      throw new ServiceError("invitation_not_found");
    }
    deleteInvitation(transaction, invitationId);
  },

  listReceivedInvitations: (transaction) =>
    listInvitationsTo(transaction, transaction.user.email),

  acceptInvitation(transaction, invitationId) {
    joinTeam(transaction, invitationId);
    return toUser(transaction.user);
  },
};
