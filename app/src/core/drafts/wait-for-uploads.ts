import { DRAFT_MEDIA_KINDS, ServiceError } from "@solewright/domain";
import type { ConnectivityMonitor } from "../connectivity/connectivity-monitor";
import { isRefusal } from "../sync/failures";
import type { DraftRepository } from "./draft-repository";
import type { SlotMonitor } from "./slot-monitor";

interface WaitDependencies {
  readonly connectivity: ConnectivityMonitor;
  readonly repository: DraftRepository;
  readonly slots: SlotMonitor;
}

/**
 * Resolves when there is nothing to wait for: every file is uploaded, the draft
 * cannot be sent, or `signal` has aborted. Rejects on a refusal and when offline.
 */
export async function waitForUploads(
  { connectivity, repository, slots }: WaitDependencies,
  draftId: string,
  signal: AbortSignal,
): Promise<void> {
  function waitForChange(): Promise<void> {
    return new Promise((resolve) => {
      const subscriptions = [
        slots.subscribeToSlots(handleChange),
        connectivity.store.subscribe(handleChange),
      ];
      signal.addEventListener("abort", handleChange);

      function handleChange(): void {
        for (const unsubscribe of subscriptions) unsubscribe();
        signal.removeEventListener("abort", handleChange);
        resolve();
      }
    });
  }

  while (!signal.aborted) {
    const draft = repository.getDraft(draftId);
    const unfinishedSlots = DRAFT_MEDIA_KINDS.map((kind) =>
      slots.getSlotStatus(draftId, kind),
    ).filter(({ state }) => state !== "done" && state !== "empty");
    if (!draft?.patient || draft.problem || unfinishedSlots.length === 0)
      return;

    const refusedSlot = unfinishedSlots.find(({ error }) => isRefusal(error));
    if (refusedSlot) throw refusedSlot.error;
    if (!connectivity.store.getState().isOnline)
      throw new ServiceError("unreachable");
    await waitForChange();
  }
}
