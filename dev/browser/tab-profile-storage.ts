import { PROFILE_STORAGE_KEY, type ProfileStorage } from "../shell/profiles";

/** Each tab has its own profile. A new tab starts with the one selected last. */
export const tabProfileStorage: ProfileStorage = {
  loadProfile() {
    const profile =
      sessionStorage.getItem(PROFILE_STORAGE_KEY) ??
      localStorage.getItem(PROFILE_STORAGE_KEY) ??
      "other";
    sessionStorage.setItem(PROFILE_STORAGE_KEY, profile);
    return profile;
  },

  saveProfile(profile) {
    sessionStorage.setItem(PROFILE_STORAGE_KEY, profile);
    localStorage.setItem(PROFILE_STORAGE_KEY, profile);
    // The previous user's page may not exist for the next user.
    history.replaceState(null, "", "/app/");
  },
};
