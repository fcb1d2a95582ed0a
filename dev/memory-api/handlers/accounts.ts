import { consentSchema, parseInput, profileSchema } from "@solewright/domain";
import type { AccountApi } from "../../../app/src/core/api/solewright-api";
import type { Handlers, UserTransaction } from "../database";
import { listVisiblePatients, updatePatientRow } from "./patients";
import { revokeAccess } from "./teams";
import { toUser } from "./users";

/** The server joins these names from the user's row, so they follow a rename. */
function updateNameCopies({ database, user }: UserTransaction): void {
  const { id, displayName } = user;
  for (const order of database.orders) {
    if (order.createdBy === id) order.createdByName = displayName;
  }
  for (const event of database.statusEvents) {
    if (event.byUserId === id) event.byName = displayName;
  }
  for (const followUp of database.followUps) {
    if (followUp.authorId === id) followUp.authorName = displayName;
  }
  for (const payment of database.payments) {
    if (payment.recordedBy === id) payment.recordedByName = displayName;
    if (payment.voidedBy === id) payment.voidedByName = displayName;
  }
}

export const accountHandlers: Handlers<AccountApi> = {
  getCurrentUser: ({ user }) => toUser(user),

  updateProfile(transaction, input) {
    const { user } = transaction;
    user.displayName = parseInput(profileSchema, input).displayName;
    updateNameCopies(transaction);
    if (user.role === "patient") {
      const [{ id }] = listVisiblePatients(transaction);
      updatePatientRow(transaction, id, { fullName: user.displayName });
    }
    return toUser(user);
  },

  recordConsent({ user, now }, version) {
    user.consentVersion = parseInput(consentSchema, { version }).version;
    user.consentedAt ??= now.toISOString();
    return toUser(user);
  },

  deleteAccount(transaction) {
    const { database, user } = transaction;
    revokeAccess(transaction, user);
    database.users = database.users.filter((row) => row !== user);
  },
};
