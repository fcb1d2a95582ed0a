import {
  dehydrate,
  hydrate,
  type DehydratedState,
  type InfiniteData,
  type QueryClient,
} from "@tanstack/react-query";
import {
  createJsonDocument,
  type DocumentStorage,
  type JsonDocument,
} from "../storage/json-document";
import { QUERY_GROUPS, type AppQueryKey, type QueryGroup } from "./query-keys";

const SAVE_DELAY_MS = 250;
export const MAX_QUERIES_PER_GROUP = 60;

export interface QueryPersistence {
  /** Saves `group` without the usual delay. Never rejects. */
  readonly saveGroup: (group: QueryGroup) => Promise<void>;
  readonly close: () => Promise<void>;
}

type StoredQuery = DehydratedState["queries"][number];

function toStoredQuery(query: StoredQuery): StoredQuery {
  let { data } = query.state;
  if (query.meta?.storesFirstPageOnly) {
    const { pages, pageParams } = data as InfiniteData<unknown>;
    data = { pages: pages.slice(0, 1), pageParams: pageParams.slice(0, 1) };
  }
  // A failed refetch leaves the last known data beside an error that cannot be serialized.
  return {
    ...query,
    state: {
      ...query.state,
      data,
      status: "success",
      error: null,
      fetchFailureReason: null,
      isInvalidated: true,
    },
  };
}

function dehydrateGroup(
  queryClient: QueryClient,
  group: QueryGroup,
): StoredQuery[] {
  const { queries } = dehydrate(queryClient, {
    shouldDehydrateQuery: ({ queryKey, state, meta }) =>
      queryKey[0] === group && state.data !== undefined && !meta?.isTransient,
  });
  return queries
    .sort((left, right) => right.state.dataUpdatedAt - left.state.dataUpdatedAt)
    .slice(0, MAX_QUERIES_PER_GROUP)
    .map(toStoredQuery);
}

/** Restores the last known server records and keeps them stored. */
export async function persistQueries(
  queryClient: QueryClient,
  storage: DocumentStorage,
  directory: string,
): Promise<QueryPersistence> {
  const getDocument = (group: QueryGroup): JsonDocument<StoredQuery[]> =>
    createJsonDocument(storage, `${directory}/${group}`);
  const saveTimers = new Map<QueryGroup, ReturnType<typeof setTimeout>>();
  let lastSave = Promise.resolve();
  let isClosed = false;

  function saveGroup(group: QueryGroup): Promise<void> {
    // A request that outlives a sign-out must not store its reply.
    if (isClosed) return lastSave;
    clearTimeout(saveTimers.get(group));
    saveTimers.delete(group);
    lastSave = lastSave
      .then(() => getDocument(group).save(dehydrateGroup(queryClient, group)))
      .catch((error) =>
        console.warn(`Could not cache query group "${group}"`, error),
      );
    return lastSave;
  }

  const storedGroups = await Promise.all(
    QUERY_GROUPS.map((group) => getDocument(group).load()),
  );
  hydrate(queryClient, {
    queries: storedGroups.flatMap((queries) => queries ?? []),
  });

  const unsubscribe = queryClient.getQueryCache().subscribe((event) => {
    const [group] = event.query.queryKey as AppQueryKey;
    const hasDataChanged =
      event.type === "removed" ||
      (event.type === "updated" && event.action.type === "success");
    if (
      hasDataChanged &&
      !event.query.meta?.isTransient &&
      !saveTimers.has(group)
    ) {
      saveTimers.set(
        group,
        setTimeout(() => void saveGroup(group), SAVE_DELAY_MS),
      );
    }
  });

  return {
    saveGroup,
    close() {
      isClosed = true;
      unsubscribe();
      for (const timer of saveTimers.values()) clearTimeout(timer);
      return lastSave;
    },
  };
}
