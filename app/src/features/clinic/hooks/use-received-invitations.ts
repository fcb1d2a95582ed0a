import type { ReceivedInvitation, User } from "@solewright/domain";
import {
  useMutation,
  useQuery,
  type UseMutationResult,
} from "@tanstack/react-query";
import { showFailure } from "../../../components";
import { useSession } from "../../../core/auth/use-session";
import { refreshQueries } from "../../../core/query/query-client";

const QUERY_KEY = ["invitations"] as const;
/** No live event announces an invitation, and a colleague often sends one while the user waits. */
const POLL_INTERVAL_MS = 10_000;

export function useReceivedInvitations(): readonly ReceivedInvitation[] {
  const { api } = useSession();
  const { data = [] } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => api.listReceivedInvitations(),
    refetchInterval: POLL_INTERVAL_MS,
    meta: { isTransient: true },
  });
  return data;
}

export function useAcceptInvitation(): UseMutationResult<User, Error, string> {
  const { api, queryClient, userStore, drafts, live, refreshUser } =
    useSession();
  return useMutation({
    mutationFn: (invitationId) => api.acceptInvitation(invitationId),
    async onSuccess(user) {
      if (userStore.getState().role === "patient") {
        // The server has deleted the account's own patient record and its drafts.
        await Promise.all(
          drafts.listDrafts().map(({ id }) => drafts.deleteDraft(id)),
        );
        queryClient.removeQueries({ queryKey: ["patient"] });
      }
      userStore.setState(user);
      live.reconnect();
    },
    onError(error) {
      showFailure(error);
      // If only the reply was lost, the user has joined.
      void Promise.allSettled([
        refreshUser(),
        refreshQueries(queryClient, QUERY_KEY),
      ]);
    },
  });
}
