import { ignoreRefusal } from "../sync/failures";
import type { SyncDependencies } from "../sync/sync-dependencies";
import { startTaskRunner, type Task } from "../sync/task-runner";
import type { Draft } from "./draft";
import type { DraftRepository } from "./draft-repository";
import { needsServerCopy, type ServerCopy } from "./server-copy";

export interface DraftSync {
  /** Asks the server whether the draft was placed, if a submit was ever sent for it. */
  readonly checkSubmit: (draftId: string) => void;
  readonly close: () => void;
}

/** Creates and deletes the server's copies, and resolves submits that got no reply. */
export function startDraftSync(
  { api, connectivity }: SyncDependencies,
  { collection, getDraft, readStoredDraft }: DraftRepository,
  serverCopy: ServerCopy,
): DraftSync {
  const checkedDraftIds = new Set<string>();

  async function resolveSubmit(draftId: string): Promise<void> {
    if (!(await readStoredDraft(draftId))) return;
    const order = await api.getOrder(draftId).catch(ignoreRefusal);
    if (order && order.status !== "draft")
      await serverCopy.settlePlacedOrder(order);
    checkedDraftIds.add(draftId);
  }

  function listDraftTasks(draft: Draft): Task[] {
    const { id } = draft;
    const createTask = (
      name: string,
      operation: (draftId: string) => Promise<void>,
    ): Task => ({
      key: `${name}/${id}`,
      run: () => serverCopy.runLocked(id, () => operation(id)),
    });

    if (draft.isDeleted) return [createTask("delete", serverCopy.deleteCopy)];
    if (draft.wasSubmitSent && !draft.problem && !checkedDraftIds.has(id))
      return [createTask("resolve", resolveSubmit)];
    if (needsServerCopy(draft))
      return [createTask(`send/${draft.patient?.id}`, serverCopy.ensureCopy)];
    return [];
  }

  const runner = startTaskRunner({
    source: collection.store,
    listTasks: () =>
      Object.values(collection.store.getState().records).flatMap(
        listDraftTasks,
      ),
    concurrency: 2,
    connectivity,
  });

  return {
    checkSubmit(draftId) {
      if (!getDraft(draftId)?.wasSubmitSent) return;
      // Behind the lock, so that a check already under way cannot count as this one.
      void serverCopy
        .runLocked(draftId, () =>
          Promise.resolve(checkedDraftIds.delete(draftId)),
        )
        .then(runner.scheduleTasks);
    },
    close: runner.close,
  };
}
