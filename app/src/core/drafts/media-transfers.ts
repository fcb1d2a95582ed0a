import {
  DRAFT_MEDIA_KINDS,
  hasErrorCode,
  type DraftMediaKind,
} from "@solewright/domain";
import { removeUnusedFiles } from "../storage/remove-unused-files";
import type { SyncDependencies } from "../sync/sync-dependencies";
import {
  startTaskRunner,
  type Task,
  type TaskControls,
  type TaskRunner,
} from "../sync/task-runner";
import { uploadStoredFile } from "../sync/upload-stored-file";
import type { Draft, DraftMedia } from "./draft";
import { listMediaIds, markUploaded, setSlotMedia } from "./draft-changes";
import { copyMediaFile } from "./draft-files";
import { selectDrafts, type DraftRepository } from "./draft-repository";
import { getSlotKey } from "./media-editor";
import type { ServerCopy } from "./server-copy";

const MAX_PARALLEL_TRANSFERS = 2;

/** An upload is keyed by its file, so replacing the file aborts it. */
export function getTransferKey(draft: Draft, kind: DraftMediaKind): string {
  return draft.media[kind]?.id ?? getSlotKey(draft.id, kind);
}

/** Uploads every draft's files, and downloads the photos that "Order again" copies. */
export function startMediaTransfers(
  dependencies: SyncDependencies,
  repository: DraftRepository,
  serverCopy: ServerCopy,
): TaskRunner {
  const { files, instances, mediaCache, connectivity } = dependencies;
  const { collection, readStoredDraft, storeChange } = repository;

  async function uploadIfPending(
    draftId: string,
    { id, kind, mime, path, takenAt }: DraftMedia,
    controls: TaskControls,
  ): Promise<void> {
    await serverCopy.runLocked(draftId, () => serverCopy.ensureCopy(draftId));
    const draft = await readStoredDraft(draftId);
    const stored = draft?.media[kind];
    if (draft?.problem || stored?.id !== id || stored.isUploaded) return;

    const upload = { id, kind, mime, path, takenAt, revision: stored.revision };
    await uploadStoredFile(dependencies, draftId, upload, controls);
    await storeChange(draftId, (current) => markUploaded(current, [id], true));
  }

  async function uploadMedia(
    draftId: string,
    media: DraftMedia,
    controls: TaskControls,
  ): Promise<void> {
    try {
      await uploadIfPending(draftId, media, controls);
    } catch (error) {
      if (!hasErrorCode(error, "order_not_found")) throw error;
      // The server's copy has expired, and its files with it.
      await storeChange(draftId, (draft) => ({
        ...markUploaded(draft, listMediaIds(draft), false),
        serverPatientId: null,
      }));
      await uploadIfPending(draftId, media, controls);
    }
  }

  async function copyPhoto(
    draftId: string,
    kind: DraftMediaKind,
  ): Promise<void> {
    const source = (await readStoredDraft(draftId))?.pendingCopies[kind];
    if (!source) return;
    const { mime, bytes, width, height, takenAt } = source;
    const path = await mediaCache.fetchMedia(source, "full");
    const copy = await copyMediaFile(
      files,
      { path, mime, bytes, width, height, takenAt },
      repository.getMediaDirectory(draftId),
      kind,
    );
    // The user may have filled or emptied the slot during the download.
    await storeChange(draftId, (draft) =>
      draft.pendingCopies[kind] ? setSlotMedia(draft, kind, copy) : draft,
    );
    if ((await readStoredDraft(draftId))?.media[kind]?.id !== copy.id)
      await removeUnusedFiles(files, [copy.path]);
  }

  function listSlotTasks(draft: Draft, kind: DraftMediaKind): Task[] {
    const key = getTransferKey(draft, kind);
    const media = draft.media[kind];
    const createTask = (transfer: Task["run"]): Task => ({
      key,
      run: (controls) =>
        instances.runExclusive(`transfer/${key}`, () => transfer(controls)),
    });

    if (draft.pendingCopies[kind])
      return [createTask(() => copyPhoto(draft.id, kind))];
    if (media && !media.isUploaded && draft.patient && !draft.problem)
      return [createTask((controls) => uploadMedia(draft.id, media, controls))];
    return [];
  }

  return startTaskRunner({
    source: collection.store,
    listTasks: () =>
      selectDrafts(collection.store.getState()).flatMap((draft) =>
        DRAFT_MEDIA_KINDS.flatMap((kind) => listSlotTasks(draft, kind)),
      ),
    concurrency: MAX_PARALLEL_TRANSFERS,
    connectivity,
  });
}
