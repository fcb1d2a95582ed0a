import { hasErrorCode } from "@solewright/domain";
import type { ComponentType } from "react";
import { createStore, type StoreApi } from "zustand/vanilla";
import type { AuthApi } from "../../app/src/core/api/solewright-api";
import type { SecretStore } from "../../app/src/core/device";
import type { Inbox, InboxMessage } from "../inbox";
import { signInByCode, TEST_LOGINS } from "../test-logins";
import { PROFILES, type Profile, type ProfileStorage } from "./profiles";

const TEST_USER_ID_KEY = "test-user-id";

/** The app, bound to the credentials of one profile. */
export interface AppInstance {
  readonly profile: Profile;
  readonly App: ComponentType;
  readonly api: AuthApi;
  readonly secrets: SecretStore;
}

interface ShellState {
  readonly instance: AppInstance | null;
  /** Null after a test login has signed out inside the app. */
  readonly activeProfile: Profile | null;
  readonly isSwitching: boolean;
  readonly errorMessage: string | null;
  readonly messages: readonly InboxMessage[];
  readonly restoreProfile: () => Promise<void>;
  readonly switchProfile: (profile: Profile) => Promise<void>;
  readonly refreshStatus: () => Promise<void>;
}

export type ShellStore = StoreApi<ShellState>;

interface ShellStoreOptions {
  readonly inbox: Inbox;
  readonly profileStorage: ProfileStorage;
  readonly createInstance: (profile: Profile) => AppInstance;
}

async function getActiveProfile({
  profile,
  api,
  secrets,
}: AppInstance): Promise<Profile | null> {
  if (profile === "other") return profile;
  const testUserId = await secrets.getSecret(TEST_USER_ID_KEY);
  return testUserId === (await api.getSignedInUserId()) ? profile : null;
}

async function signInTestUser(
  { profile, api, secrets }: AppInstance,
  inbox: Inbox,
): Promise<void> {
  if (profile === "other") return;
  const { id } = await signInByCode(api, inbox, TEST_LOGINS[profile]);
  await secrets.setSecret(TEST_USER_ID_KEY, id);
}

function describeFailure(error: unknown): string {
  return hasErrorCode(error, "role_required")
    ? "This test account was deleted. Reset the sample data to get it back."
    : `Test login failed. ${(error as Error).message}`;
}

export function createShellStore({
  inbox,
  profileStorage,
  createInstance,
}: ShellStoreOptions): ShellStore {
  return createStore<ShellState>((setState, getState) => ({
    instance: null,
    activeProfile: null,
    isSwitching: false,
    errorMessage: null,
    messages: [],

    async restoreProfile() {
      const storedProfile = await profileStorage.loadProfile();
      const instance = createInstance(
        PROFILES.find((profile) => profile === storedProfile) ?? "other",
      );
      setState({ instance, activeProfile: await getActiveProfile(instance) });
    },

    async switchProfile(profile) {
      setState({ isSwitching: true, errorMessage: null });
      try {
        const instance = createInstance(profile);
        await signInTestUser(instance, inbox);
        await profileStorage.saveProfile(profile);
        setState({ instance, activeProfile: profile });
      } catch (error) {
        setState({
          errorMessage: describeFailure(error),
        });
      } finally {
        setState({ isSwitching: false });
      }
    },

    async refreshStatus() {
      // While the server is down, the app shows its offline banner and the last messages stay.
      const messages = await inbox
        .listMessages()
        .catch(() => getState().messages);
      const { instance } = getState();
      setState({
        messages,
        activeProfile: instance && (await getActiveProfile(instance)),
      });
    },
  }));
}
