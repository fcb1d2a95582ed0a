import { useEffect, type ReactElement } from "react";
import { ConfirmationDialog } from "./ConfirmationDialog";
import { useFeedbackState } from "./feedback-state";
import { Snackbar } from "./Snackbar";

/** Shows confirmations and snackbars. A native modal hides the root's host, so every overlay mounts its own. */
export function FeedbackHost({
  hostId = "root",
}: {
  readonly hostId?: string;
}): ReactElement | null {
  const { hostIds, confirmation, snackbar } = useFeedbackState();

  useEffect(() => {
    useFeedbackState.setState((state) => ({
      hostIds: [...state.hostIds, hostId],
    }));
    return () =>
      useFeedbackState.setState((state) => ({
        hostIds: state.hostIds.filter((id) => id !== hostId),
      }));
  }, [hostId]);

  if (hostIds.at(-1) !== hostId) return null;
  return (
    <>
      {snackbar && <Snackbar message={snackbar} />}
      {confirmation && <ConfirmationDialog {...confirmation} />}
    </>
  );
}
