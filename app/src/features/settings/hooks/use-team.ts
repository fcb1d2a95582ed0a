import type { Team } from "@solewright/domain";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import type { TeamApi } from "../../../core/api/solewright-api";
import { useSession } from "../../../core/auth/use-session";
import { refreshQueries } from "../../../core/query/query-client";

const QUERY_KEY = ["team"] as const;
/** No live event announces that a colleague has joined. */
const POLL_INTERVAL_MS = 10_000;

export function useTeam(): UseQueryResult<Team> {
  const { api } = useSession();
  return useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => api.getTeam(),
    staleTime: 0,
    refetchInterval: POLL_INTERVAL_MS,
  });
}

type TeamRequest = (api: TeamApi) => Promise<unknown>;

/** The team is refetched after a refusal too, which usually means that it was out of date. */
export function useChangeTeam(): (sendRequest: TeamRequest) => Promise<void> {
  const { api, queryClient } = useSession();
  return async (sendRequest) => {
    try {
      await sendRequest(api);
    } finally {
      void refreshQueries(queryClient, QUERY_KEY);
    }
  };
}
