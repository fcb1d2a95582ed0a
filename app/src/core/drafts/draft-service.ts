import type { OrderDetail } from "@solewright/domain";
import type { StoreApi } from "zustand/vanilla";
import { createEmitter } from "../emitter";
import { createLinkedAbortController } from "../linked-abort-controller";
import type { CollectionState } from "../storage/collection-view";
import type { SyncDependencies } from "../sync/sync-dependencies";
import type { Draft } from "./draft";
import { createDraftEditor, type DraftEditor } from "./draft-editor";
import { openDraftRepository, selectDrafts } from "./draft-repository";
import { startDraftSync, type DraftSync } from "./draft-sync";
import { createMediaEditor, type MediaEditor } from "./media-editor";
import { startMediaTransfers } from "./media-transfers";
import { createServerCopy, type ServerCopy } from "./server-copy";
import { createSlotMonitor, type SlotMonitor } from "./slot-monitor";
import { submitDraft } from "./submit-draft";

const DELETE_TIMEOUT_MS = 3000;

export interface DraftService
  extends
    DraftEditor,
    Omit<MediaEditor, "claimStore">,
    SlotMonitor,
    Pick<DraftSync, "checkSubmit">,
    Pick<ServerCopy, "placedStore"> {
  readonly store: StoreApi<CollectionState<Draft>>;
  readonly getDraft: (draftId: string) => Draft | undefined;
  /** Most recently changed first. */
  readonly listDrafts: () => Draft[];
  /** Writes what a full disk refused. `hasSaveFailure` holds the result. */
  readonly retrySave: () => Promise<void>;
  /**
   * Waits for the uploads, places the order and removes the draft. It is safe to
   * call again after any rejection. Aborting `signal` cancels a submit that has
   * not been sent yet.
   */
  readonly submitDraft: (
    draftId: string,
    signal?: AbortSignal,
  ) => Promise<OrderDetail>;
  /** Before a sign-out discards the drafts. Never rejects: a copy that stays expires. */
  readonly deleteServerCopies: () => Promise<void>;
  readonly close: () => Promise<void>;
}

export async function openDraftService(
  dependencies: SyncDependencies,
): Promise<DraftService> {
  const { api, files } = dependencies;
  const repository = await openDraftRepository(dependencies);
  const { collection } = repository;
  const { claimStore, ...mediaEditor } = createMediaEditor(files, repository);
  const serverCopy = createServerCopy(dependencies, repository);
  const sync = startDraftSync(dependencies, repository, serverCopy);
  const transfers = startMediaTransfers(dependencies, repository, serverCopy);
  const slots = createSlotMonitor(repository, claimStore, transfers);
  const submitDependencies = { ...dependencies, repository, serverCopy, slots };
  const closed = createEmitter();

  async function runSubmit(
    draftId: string,
    signal?: AbortSignal,
  ): Promise<OrderDetail> {
    const controller = createLinkedAbortController(signal);
    const unsubscribe = closed.subscribe(() => controller.abort());
    try {
      return await submitDraft(submitDependencies, draftId, controller.signal);
    } finally {
      unsubscribe();
      sync.checkSubmit(draftId);
    }
  }

  function deleteServerCopies(): Promise<void> {
    const requests = Object.values(collection.store.getState().records)
      .filter(({ isDeleted, patient }) => isDeleted || patient)
      .map(({ id }) => api.deleteDraft(id));
    return new Promise((resolve) => {
      const timer = setTimeout(resolve, DELETE_TIMEOUT_MS);
      void Promise.allSettled(requests).then(() => {
        clearTimeout(timer);
        resolve();
      });
    });
  }

  return {
    ...createDraftEditor(files, repository),
    ...mediaEditor,
    ...slots,
    store: collection.store,
    placedStore: serverCopy.placedStore,
    getDraft: repository.getDraft,
    listDrafts: () => selectDrafts(collection.store.getState()),
    retrySave: collection.flushAll,
    checkSubmit: sync.checkSubmit,
    submitDraft: runSubmit,
    deleteServerCopies,
    close() {
      closed.emit();
      sync.close();
      transfers.close();
      return collection.close();
    },
  };
}
