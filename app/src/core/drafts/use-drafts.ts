import { DRAFT_MEDIA_KINDS, type DraftMediaKind } from "@solewright/domain";
import { useSyncExternalStore } from "react";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";
import { useSession } from "../auth/use-session";
import type { Draft, DraftPatient } from "./draft";
import {
  selectDraft,
  selectDrafts,
  selectUnsentPatients,
} from "./draft-repository";
import type { DraftService } from "./draft-service";
import type { SlotStatus } from "./slot-monitor";

export interface UploadSummary {
  /** Includes files that are still being prepared. */
  readonly fileCount: number;
  readonly doneCount: number;
  readonly failedCount: number;
}

/** Most recently changed first. */
export function useDrafts(): readonly Draft[] {
  return useStore(useSession().drafts.store, useShallow(selectDrafts));
}

/** Patients that were added on this device and that the server does not list yet. */
export function useUnsentPatients(): readonly DraftPatient[] {
  return useStore(useSession().drafts.store, useShallow(selectUnsentPatients));
}

/** Undefined once the draft is placed or deleted, in this tab or another. */
export function useDraft(draftId: string): Draft | undefined {
  return useStore(useSession().drafts.store, (state) =>
    selectDraft(state, draftId),
  );
}

/** Whether the draft is gone because it became the order with the same id. */
export function useIsDraftPlaced(draftId: string): boolean {
  const { store, placedStore } = useSession().drafts;
  const isGone = useStore(store, (state) => !selectDraft(state, draftId));
  return useStore(placedStore, (ids) => ids.includes(draftId)) && isGone;
}

export function useDamagedDraftIds(): readonly string[] {
  return useStore(useSession().drafts.store, ({ damagedIds }) => damagedIds);
}

export function useHasDraftSaveFailure(): boolean {
  return useStore(useSession().drafts.store, (state) => state.hasSaveFailure);
}

function useSlotSelector<T>(selector: (drafts: DraftService) => T): T {
  const { drafts } = useSession();
  const stableSelector = useShallow(selector);
  return useSyncExternalStore(drafts.subscribeToSlots, () =>
    stableSelector(drafts),
  );
}

/** Upload progress re-renders only the caller for this slot. */
export function useDraftSlot(
  draftId: string,
  kind: DraftMediaKind,
): SlotStatus {
  return useSlotSelector((drafts) => drafts.getSlotStatus(draftId, kind));
}

/** The kinds that have a file or are preparing one. */
export function useFilledKinds(draftId: string): readonly DraftMediaKind[] {
  return useSlotSelector((drafts) =>
    DRAFT_MEDIA_KINDS.filter(
      (kind) => drafts.getSlotStatus(draftId, kind).state !== "empty",
    ),
  );
}

export function useUploadSummary(draftId: string): UploadSummary {
  return useSlotSelector((drafts) => {
    const states = DRAFT_MEDIA_KINDS.map(
      (kind) => drafts.getSlotStatus(draftId, kind).state,
    );
    return {
      fileCount: states.filter((state) => state !== "empty").length,
      doneCount: states.filter((state) => state === "done").length,
      failedCount: states.filter((state) => state === "failed").length,
    };
  });
}
