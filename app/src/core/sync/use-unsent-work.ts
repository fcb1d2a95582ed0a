import { useStore } from "zustand";
import { useSession } from "../auth/use-session";
import { selectDrafts } from "../drafts/draft-repository";
import { useUnsentPatients } from "../drafts/use-drafts";
import { selectItems } from "../outbox/outbox-item";

interface UnsentWork {
  readonly draftCount: number;
  readonly patientCount: number;
  /** Payments, follow-ups and sets of retake photos. */
  readonly outboxCount: number;
}

/** What signing out would delete from this device. */
export function useUnsentWork(): UnsentWork {
  const { drafts, outbox } = useSession();
  const draftCount = useStore(
    drafts.store,
    (state) => selectDrafts(state).length + state.damagedIds.length,
  );
  const patientCount = useUnsentPatients().length;
  const outboxCount = useStore(
    outbox.store,
    (state) =>
      selectItems(state).filter(
        ({ status }) => status !== "sent" && status !== "discarded",
      ).length,
  );
  return { draftCount, patientCount, outboxCount };
}
