import { ROLES } from "@solewright/domain";
import type { SecretStore } from "../../app/src/core/device";

/** Each profile keeps its own sign-in: one per test login, and one for any other address. */
export const PROFILES = [...ROLES, "other"] as const;
export type Profile = (typeof PROFILES)[number];

export const PROFILE_STORAGE_KEY = "solewright-dev-profile";

/** Remembers the selected profile. */
export interface ProfileStorage {
  loadProfile(): Promise<string | null> | string | null;
  saveProfile(profile: Profile): Promise<void> | void;
}

export function createSecretProfileStorage(
  secrets: SecretStore,
): ProfileStorage {
  return {
    loadProfile: () => secrets.getSecret(PROFILE_STORAGE_KEY),
    saveProfile: (profile) => secrets.setSecret(PROFILE_STORAGE_KEY, profile),
  };
}

export function scopeSecrets(
  secrets: SecretStore,
  profile: Profile,
): SecretStore {
  return {
    getSecret: (key) => secrets.getSecret(`${profile}.${key}`),
    setSecret: (key, value) => secrets.setSecret(`${profile}.${key}`, value),
    deleteSecret: (key) => secrets.deleteSecret(`${profile}.${key}`),
  };
}
