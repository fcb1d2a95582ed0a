import {
  DRAFT_MEDIA_KINDS,
  type DraftMediaKind,
  type UploadState,
} from "@solewright/domain";
import type { TaskRunner } from "../sync/task-runner";
import type { DraftMedia } from "./draft";
import type { DraftRepository } from "./draft-repository";
import { getSlotKey, type MediaEditor } from "./media-editor";
import { getTransferKey } from "./media-transfers";

export interface SlotStatus {
  readonly state: "empty" | "preparing" | UploadState;
  /** While preparing, the file that is about to be replaced. */
  readonly media?: DraftMedia;
  /** From 0 to 1. */
  readonly progress: number;
  /** Why the slot is "failed". Unless it is a refusal, a retry follows by itself. */
  readonly error?: unknown;
}

export interface SlotMonitor {
  readonly getSlotStatus: (draftId: string, kind: DraftMediaKind) => SlotStatus;
  /** Calls `listener` whenever any slot's status may have changed. */
  readonly subscribeToSlots: (listener: () => void) => () => void;
  /** Without `kind`, retries every failed slot of the draft. */
  readonly retryUpload: (draftId: string, kind?: DraftMediaKind) => void;
}

/** "Uploading" and "failed" are never stored, so after a restart both are "pending". */
export function createSlotMonitor(
  { collection, getDraft }: DraftRepository,
  claimStore: MediaEditor["claimStore"],
  transfers: TaskRunner,
): SlotMonitor {
  return {
    getSlotStatus(draftId, kind) {
      const draft = getDraft(draftId);
      if (!draft) return { state: "empty", progress: 0 };
      const media = draft.media[kind];
      const task = transfers.store.getState()[getTransferKey(draft, kind)];
      const isClaimed = claimStore
        .getState()
        .some(({ slotKey }) => slotKey === getSlotKey(draftId, kind));

      if (isClaimed) return { state: "preparing", media, progress: 0 };
      if (media?.isUploaded) return { state: "done", media, progress: 1 };
      if (task?.status === "failed")
        return { state: "failed", media, progress: 0, error: task.error };
      if (draft.pendingCopies[kind]) return { state: "preparing", progress: 0 };
      if (!media) return { state: "empty", progress: 0 };
      return task
        ? { state: "uploading", media, progress: task.progress }
        : { state: "pending", media, progress: 0 };
    },

    subscribeToSlots(listener) {
      const subscriptions = [collection.store, claimStore, transfers.store].map(
        (store) => store.subscribe(listener),
      );
      return () => subscriptions.forEach((unsubscribe) => unsubscribe());
    },

    retryUpload(draftId, kind) {
      const draft = getDraft(draftId);
      if (!draft) return;
      for (const retriedKind of kind ? [kind] : DRAFT_MEDIA_KINDS)
        transfers.retryTask(getTransferKey(draft, retriedKind));
    },
  };
}
