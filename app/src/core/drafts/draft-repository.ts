import type { CollectionState } from "../storage/collection-view";
import {
  openRecordCollection,
  type RecordCollection,
} from "../storage/record-collection";
import type { SyncDependencies } from "../sync/sync-dependencies";
import type { Draft, DraftPatient } from "./draft";
import { listUnsentPatients } from "./draft-changes";

/** The stored drafts. Only `collection` exposes the deleted ones. */
export interface DraftRepository {
  readonly collection: RecordCollection<Draft>;
  readonly getMediaDirectory: (draftId: string) => string;
  readonly getDraft: (draftId: string) => Draft | undefined;
  readonly changeDraft: (
    draftId: string,
    change: (draft: Draft) => Draft | null,
  ) => void;
  /** Like `changeDraft`, and resolves when the change is stored. */
  readonly storeChange: (
    draftId: string,
    change: (draft: Draft) => Draft | null,
  ) => Promise<void>;
  /** Only stored state is sent, so a revision never has two meanings after a crash. */
  readonly readStoredDraft: (draftId: string) => Promise<Draft | undefined>;
}

function excludeDeleted(draft?: Draft | null): Draft | undefined {
  return draft?.isDeleted === false ? draft : undefined;
}

export function selectDraft(
  { records }: CollectionState<Draft>,
  draftId: string,
): Draft | undefined {
  return excludeDeleted(records[draftId]);
}

/** Most recently changed first. */
export function selectDrafts({ records }: CollectionState<Draft>): Draft[] {
  return Object.values(records)
    .filter(({ isDeleted }) => !isDeleted)
    .sort(
      (left, right) => Date.parse(right.updatedAt) - Date.parse(left.updatedAt),
    );
}

/** Each patient once, including those of deleted drafts. */
export function selectUnsentPatients({
  records,
}: CollectionState<Draft>): DraftPatient[] {
  const patients = Object.values(records).flatMap(listUnsentPatients);
  return [
    ...new Map(patients.map((patient) => [patient.id, patient])).values(),
  ];
}

export async function openDraftRepository(
  dependencies: SyncDependencies,
): Promise<DraftRepository> {
  const directory = `${dependencies.userDirectory}/drafts`;
  const collection = await openRecordCollection<Draft>(
    dependencies,
    directory,
    ({ media }) => Object.values(media).map(({ path }) => path),
  );

  const changeDraft: DraftRepository["changeDraft"] = (draftId, change) =>
    collection.update(draftId, (draft) =>
      draft.isDeleted ? draft : change(draft),
    );

  return {
    collection,
    getMediaDirectory: (draftId) => `${directory}/${draftId}/media`,
    getDraft: (draftId) => selectDraft(collection.store.getState(), draftId),
    changeDraft,
    storeChange(draftId, change) {
      changeDraft(draftId, change);
      return collection.flush(draftId);
    },
    async readStoredDraft(draftId) {
      await collection.flush(draftId);
      return excludeDeleted(await collection.reload(draftId));
    },
  };
}
