import { consentSchema, parseInput, profileSchema } from "@solewright/domain";
import type { AccountApi } from "../../../app/src/core/api/solewright-api";
import type { Handlers } from "../database";
import { listVisiblePatients, updatePatientRow } from "./patients";
import { revokeAccess } from "./teams";
import { toUser } from "./users";

export const accountHandlers: Handlers<AccountApi> = {
  getCurrentUser: ({ user }) => toUser(user),

  updateProfile(transaction, input) {
    const { user } = transaction;
    user.displayName = parseInput(profileSchema, input).displayName;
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
