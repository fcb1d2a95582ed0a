import {
  createValidationError,
  hasErrorCode,
  orderFieldsSchema,
  parseInput,
  ServiceError,
  type OrderDetail,
} from "@solewright/domain";
import { ignoreRefusal } from "../sync/failures";
import type { SyncDependencies } from "../sync/sync-dependencies";
import type { Draft } from "./draft";
import { listMediaIds, markUploaded } from "./draft-changes";
import type { DraftRepository } from "./draft-repository";
import type { ServerCopy } from "./server-copy";
import type { SlotMonitor } from "./slot-monitor";
import { waitForUploads } from "./wait-for-uploads";

const MAX_ATTEMPTS = 5;

interface SubmitDependencies extends SyncDependencies {
  readonly repository: DraftRepository;
  readonly serverCopy: ServerCopy;
  readonly slots: SlotMonitor;
}

function assertNoProblem(draft: Draft | undefined): void {
  if (draft?.problem?.type === "patient_missing")
    throw new ServiceError("patient_not_found");
  if (draft?.problem?.type === "already_placed")
    throw new ServiceError("order_submitted");
}

function assertNotAborted(signal: AbortSignal): void {
  if (signal.aborted) throw new Error("The submit was aborted by its signal");
}

/** Deletes the server's surplus files and queues its missing ones. Resolves to whether it has them all. */
async function reconcileMedia(
  { api, repository }: SubmitDependencies,
  draft: Draft,
): Promise<boolean> {
  const localIds = listMediaIds(draft);
  const serverIds = (await api.getOrder(draft.id)).media.map(({ id }) => id);
  for (const id of serverIds) {
    if (!localIds.includes(id)) await api.deleteMedia(id).catch(ignoreRefusal);
  }
  const missingIds = localIds.filter((id) => !serverIds.includes(id));
  if (missingIds.length === 0) return true;
  await repository.storeChange(draft.id, (current) =>
    markUploaded(current, missingIds, false),
  );
  return false;
}

/** Resolves to null when the server's copy needed a repair first. */
async function sendSubmit(
  dependencies: SubmitDependencies,
  draft: Draft,
  signal: AbortSignal,
): Promise<OrderDetail | null> {
  const { api, repository, serverCopy } = dependencies;
  assertNoProblem(draft);
  if (!draft.patient) throw createValidationError({ patientId: "required" });
  // `sendDraft` leaves out invalid values, which an order must not go without.
  parseInput(orderFieldsSchema, draft.fields);

  await serverCopy.sendDraft(draft, draft.patient);
  if (!(await reconcileMedia(dependencies, draft))) return null;
  await repository.storeChange(draft.id, (current) => ({
    ...current,
    wasSubmitSent: true,
  }));
  if (repository.getDraft(draft.id)?.revision !== draft.revision) return null;
  assertNotAborted(signal);
  return api.changeStatus(draft.id, {
    from: "draft",
    to: "submitted",
    revision: draft.revision,
    mediaIds: listMediaIds(draft),
  });
}

/** For a draft that an earlier request or another tab may have submitted. */
async function fetchPlacedOrder(
  { api }: SubmitDependencies,
  draftId: string,
): Promise<OrderDetail> {
  const order = await api.getOrder(draftId);
  if (order.status === "draft") throw new ServiceError("not_found");
  return order;
}

async function attemptSubmit(
  dependencies: SubmitDependencies,
  draftId: string,
  signal: AbortSignal,
): Promise<OrderDetail | null> {
  const { repository, serverCopy } = dependencies;
  const placeOrder = (
    request: () => Promise<OrderDetail | null>,
  ): Promise<OrderDetail | null> =>
    serverCopy.runLocked(draftId, async () => {
      const order = await request();
      if (order) await serverCopy.settlePlacedOrder(order);
      return order;
    });

  try {
    await waitForUploads(dependencies, draftId, signal);
    assertNotAborted(signal);
    return await placeOrder(async () => {
      const draft = await repository.readStoredDraft(draftId);
      return draft
        ? sendSubmit(dependencies, draft, signal)
        : fetchPlacedOrder(dependencies, draftId);
    });
  } catch (error) {
    if (hasErrorCode(error, "draft_out_of_sync")) return null;
    if (!hasErrorCode(error, "order_submitted")) throw error;
    return placeOrder(() => fetchPlacedOrder(dependencies, draftId));
  }
}

export async function submitDraft(
  dependencies: SubmitDependencies,
  draftId: string,
  signal: AbortSignal,
): Promise<OrderDetail> {
  dependencies.slots.retryUpload(draftId);
  for (let attempt = 1; attempt <= MAX_ATTEMPTS; attempt++) {
    const order = await attemptSubmit(dependencies, draftId, signal);
    assertNoProblem(dependencies.repository.getDraft(draftId));
    if (order) return order;
  }
  throw new ServiceError("draft_out_of_sync");
}
