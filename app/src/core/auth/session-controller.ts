import type { User, VerifyCodeInput } from "@solewright/domain";
import { Mutex } from "async-mutex";
import { createStore, type StoreApi } from "zustand/vanilla";
import type { SolewrightApi } from "../api/solewright-api";
import type { ConnectivityMonitor } from "../connectivity/connectivity-monitor";
import type { DocumentStorage } from "../storage/json-document";
import { getUserDirectory, removeCachedRecords } from "./user-directories";
import { openUserSession, type UserSession } from "./user-session";

const BROADCAST_TOPIC = "session";

export type SessionState =
  | { readonly status: "loading" | "signed_out" | "expired" }
  /** Still loading, but credentials have been found. */
  | { readonly status: "opening" }
  | { readonly status: "failed"; readonly error: unknown }
  | {
      readonly status: "signed_in";
      readonly session: UserSession;
      /** False after a chosen sign-out, when the launch link is out of date. */
      readonly followsLaunchLink: boolean;
    };

export interface SessionController {
  readonly store: StoreApi<SessionState>;
  /** Opens or closes the session to match the stored credentials. */
  readonly restoreSession: () => Promise<void>;
  /** `consentVersion` is recorded for a user who consented in the sign-up form. */
  readonly signIn: (
    input: VerifyCodeInput,
    consentVersion?: number,
  ) => Promise<void>;
  /** Deletes everything that the device holds for the user, unsent work included. */
  readonly signOut: () => Promise<void>;
  readonly close: () => Promise<void>;
}

export function createSessionController(
  api: SolewrightApi,
  storage: DocumentStorage,
  connectivity: ConnectivityMonitor,
): SessionController {
  const store = createStore<SessionState>(() => ({ status: "loading" }));
  const mutex = new Mutex();
  let lastUserId: string | undefined;
  let followsLaunchLink = true;

  function getSession(): UserSession | undefined {
    const state = store.getState();
    return state.status === "signed_in" ? state.session : undefined;
  }

  async function closeSession(): Promise<UserSession | undefined> {
    const session = getSession();
    if (session) store.setState({ status: "loading" }, true);
    await session?.close();
    return session;
  }

  async function matchStoredCredentials(user?: User): Promise<void> {
    try {
      const userId = user?.id ?? (await api.getSignedInUserId());
      if (userId === getSession()?.userId) return;
      await closeSession();
      if (userId === null) {
        // Also covers an expiry that a kill interrupted, and this tab's last writes after another's sign-out.
        await removeCachedRecords(storage.files);
        return store.setState({ status: "signed_out" }, true);
      }

      if (store.getState().status === "loading")
        store.setState({ status: "opening" }, true);
      const session = await openUserSession({
        userId,
        user,
        api: api.createUserApi(userId),
        storage,
        connectivity,
      });
      lastUserId = userId;
      store.setState({ status: "signed_in", session, followsLaunchLink }, true);
    } catch (error) {
      store.setState({ status: "failed", error }, true);
    }
  }

  async function signIn(
    input: VerifyCodeInput,
    consentVersion?: number,
  ): Promise<void> {
    let user = await api.verifyCode(input);
    if (consentVersion !== undefined) {
      // The account exists either way; after a failure the app asks for consent again.
      user = await api
        .createUserApi(user.id)
        .recordConsent(consentVersion)
        .catch(() => user);
    }
    await matchStoredCredentials(user);
    storage.instances.broadcast(BROADCAST_TOPIC);
  }

  async function signOut(): Promise<void> {
    followsLaunchLink = false;
    const session = await closeSession();
    try {
      await session?.drafts.deleteServerCopies();
      // First, because the user may kill the app while `api.signOut` waits for the server.
      // Deleting the account can expire the session before this call, hence `lastUserId`.
      if (lastUserId) await storage.files.remove(getUserDirectory(lastUserId));
      await api.signOut();
      storage.instances.broadcast(BROADCAST_TOPIC);
    } finally {
      await matchStoredCredentials();
    }
  }

  /** Unsent work stays on the device until the same user signs in again. */
  async function expireSession(): Promise<void> {
    if (!(await closeSession())) return;
    store.setState({ status: "expired" }, true);
    storage.instances.broadcast(BROADCAST_TOPIC);
    await removeCachedRecords(storage.files);
  }

  const restoreSession = (): Promise<void> =>
    mutex.runExclusive(() => matchStoredCredentials());
  const subscriptions = [
    api.onSessionExpired(() => void mutex.runExclusive(expireSession)),
    storage.instances.onBroadcast(BROADCAST_TOPIC, () => void restoreSession()),
  ];

  return {
    store,
    restoreSession,
    signIn: (input, consentVersion) =>
      mutex.runExclusive(() => signIn(input, consentVersion)),
    signOut: () => mutex.runExclusive(signOut),
    async close() {
      for (const unsubscribe of subscriptions) unsubscribe();
      await mutex.runExclusive(closeSession);
    },
  };
}
