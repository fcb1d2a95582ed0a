import {
  getSlotHistory,
  PHOTO_SLOTS,
  type Media,
  type OrderDetail,
} from "@solewright/domain";
import { v4 as createUuid } from "uuid";
import type { FileStore } from "../device";
import type { ByMediaKind, DraftEdit } from "./draft";
import {
  applyEdit,
  createEmptyDraft,
  listUnsentPatients,
  setSlotMedia,
} from "./draft-changes";
import { recoverMediaFiles } from "./draft-files";
import { selectDrafts, type DraftRepository } from "./draft-repository";

export interface DraftEditor {
  /** Returns the draft's id. Each slot's newest photo in `sourceOrder` is copied in the background. */
  readonly createDraft: (edit?: DraftEdit, sourceOrder?: OrderDetail) => string;
  /** Shows at once and is stored in the background. Pass only the keys that changed. */
  readonly updateDraft: (draftId: string, edit: DraftEdit) => void;
  /**
   * Also takes a damaged draft's id. When the server can be reached, its copy is
   * deleted and a patient that was added in the draft is sent.
   */
  readonly deleteDraft: (draftId: string) => Promise<void>;
  /** Adds a deleted patient again from the draft's snapshot. */
  readonly restorePatient: (draftId: string) => void;
  /** Replaces a damaged draft with an empty one that has the same id and its files. */
  readonly recoverDraft: (draftId: string) => Promise<void>;
}

function getNewestPhotos(order: OrderDetail): ByMediaKind<Media> {
  return Object.fromEntries(
    PHOTO_SLOTS.flatMap((slot) => {
      const newestPhoto = getSlotHistory(order, slot).at(-1);
      return newestPhoto ? [[slot, newestPhoto]] : [];
    }),
  );
}

export function createDraftEditor(
  files: FileStore,
  { collection, changeDraft, getDraft, getMediaDirectory }: DraftRepository,
): DraftEditor {
  function updateDraft(draftId: string, edit: DraftEdit): void {
    const now = new Date().toISOString();
    changeDraft(draftId, (draft) => applyEdit(draft, edit, now));
  }

  return {
    updateDraft,

    createDraft(edit = {}, sourceOrder) {
      const emptyDraft = createEmptyDraft(createUuid());
      const draft = {
        ...applyEdit(emptyDraft, edit, emptyDraft.updatedAt),
        pendingCopies: sourceOrder ? getNewestPhotos(sourceOrder) : {},
      };
      collection.apply(draft.id, () => draft);
      return draft.id;
    },

    async deleteDraft(draftId) {
      const tombstone = { ...createEmptyDraft(draftId), isDeleted: true };
      collection.apply(draftId, (draft) => {
        if (!draft) return tombstone;
        const wasNeverSent =
          !draft.isDeleted && !draft.patient && !draft.wasSubmitSent;
        if (wasNeverSent) return null;
        return { ...tombstone, detachedPatients: listUnsentPatients(draft) };
      });
      try {
        await collection.flush(draftId);
      } catch {
        // On a full disk, the photos make room for the tombstone.
        await files.remove(getMediaDirectory(draftId));
        await collection.flushAll();
      }
    },

    restorePatient(draftId) {
      const missingPatient = getDraft(draftId)?.patient;
      if (!missingPatient) return;
      const patient = { ...missingPatient, id: createUuid(), isNew: true };
      for (const draft of selectDrafts(collection.store.getState())) {
        if (draft.patient?.id === missingPatient.id)
          updateDraft(draft.id, { patient });
      }
    },

    async recoverDraft(draftId) {
      const media = await recoverMediaFiles(files, getMediaDirectory(draftId));
      // The lost record may have been submitted, so the server is asked.
      const recoveredDraft = media.reduce(
        (draft, file) => setSlotMedia(draft, file.kind, file),
        { ...createEmptyDraft(draftId), wasSubmitSent: true },
      );
      await collection.commit(draftId, (draft) => draft ?? recoveredDraft);
    },
  };
}
