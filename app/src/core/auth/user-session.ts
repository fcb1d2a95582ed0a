import type { User } from "@solewright/domain";
import type { QueryClient } from "@tanstack/react-query";
import type { StoreApi } from "zustand/vanilla";
import type { UserApi } from "../api/solewright-api";
import type { ConnectivityMonitor } from "../connectivity/connectivity-monitor";
import { openDraftService, type DraftService } from "../drafts/draft-service";
import {
  startLiveConnection,
  type LiveConnection,
} from "../live/live-connection";
import { createMediaCache, type MediaCache } from "../media/media-cache";
import { startOrderEviction } from "../media/order-eviction";
import { openOutbox, type Outbox } from "../outbox/outbox";
import {
  createQueryClient,
  refreshOrder,
  refreshQueries,
} from "../query/query-client";
import { persistQueries } from "../query/query-persistence";
import type { DocumentStorage } from "../storage/json-document";
import type { Preferences } from "./preferences";
import { openStoredState } from "./stored-state";
import { getCacheDirectory, getUserDirectory } from "./user-directories";

/** Everything that belongs to the signed-in user, with one teardown. */
export interface UserSession {
  readonly userId: string;
  readonly api: UserApi;
  readonly userStore: StoreApi<User>;
  readonly preferencesStore: StoreApi<Preferences>;
  readonly queryClient: QueryClient;
  readonly mediaCache: MediaCache;
  readonly drafts: DraftService;
  readonly outbox: Outbox;
  readonly live: LiveConnection;
  readonly refreshUser: () => Promise<void>;
  readonly close: () => Promise<void>;
}

interface UserSessionOptions {
  readonly userId: string;
  /** Given after a sign-in; otherwise the stored record is used. */
  readonly user?: User;
  readonly api: UserApi;
  readonly storage: DocumentStorage;
  readonly connectivity: ConnectivityMonitor;
}

export async function openUserSession({
  userId,
  user,
  api,
  storage,
  connectivity,
}: UserSessionOptions): Promise<UserSession> {
  const directory = getUserDirectory(userId);
  const cacheDirectory = getCacheDirectory(userId);
  const queryClient = createQueryClient();
  const mediaCache = createMediaCache(
    api,
    storage.files,
    `${cacheDirectory}/media`,
  );

  const userState = await openStoredState<User>(
    storage,
    `${cacheDirectory}/user`,
    (storedUser) => user ?? storedUser ?? api.getCurrentUser(),
  );
  const [preferences, queryPersistence] = await Promise.all([
    openStoredState<Preferences>(
      storage,
      `${directory}/preferences`,
      (stored) => stored ?? {},
    ),
    persistQueries(queryClient, storage, `${cacheDirectory}/queries`),
  ]);

  const stopOrderEviction = startOrderEviction(queryClient, mediaCache);

  const syncDependencies = {
    files: storage.files,
    instances: storage.instances,
    userDirectory: directory,
    api,
    connectivity,
    queryClient,
    queryPersistence,
    mediaCache,
  };
  const [drafts, outbox] = await Promise.all([
    openDraftService(syncDependencies),
    openOutbox(syncDependencies),
  ]);

  async function refreshUser(): Promise<void> {
    const userBeforeRequest = userState.store.getState();
    const currentUser = await api.getCurrentUser();
    // A change that was stored during the request may be newer than this reply.
    if (userState.store.getState() !== userBeforeRequest) return refreshUser();
    userState.store.setState(currentUser);
  }

  const live = startLiveConnection({
    api,
    connectivity,
    onEvent({ orderId }) {
      void refreshOrder(queryClient, orderId);
      drafts.checkSubmit(orderId);
    },
    onReady() {
      void Promise.allSettled([refreshQueries(queryClient), refreshUser()]);
      for (const { id } of drafts.listDrafts()) drafts.checkSubmit(id);
    },
  });

  return {
    userId,
    api,
    userStore: userState.store,
    preferencesStore: preferences.store,
    queryClient,
    mediaCache,
    drafts,
    outbox,
    live,
    refreshUser,
    async close() {
      live.close();
      stopOrderEviction();
      mediaCache.close();
      await Promise.all([
        drafts.close(),
        outbox.close(),
        userState.close(),
        preferences.close(),
        queryPersistence.close(),
      ]);
      queryClient.clear();
    },
  };
}
