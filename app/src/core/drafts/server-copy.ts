import {
  collectFieldErrors,
  hasErrorCode,
  orderFieldsSchema,
  type OrderDetail,
  type OrderFields,
} from "@solewright/domain";
import { createStore, type StoreApi } from "zustand/vanilla";
import { refreshPatients } from "../query/query-client";
import { ignoreRefusal } from "../sync/failures";
import { cacheOrder, type SyncDependencies } from "../sync/sync-dependencies";
import type { Draft, DraftPatient } from "./draft";
import { listUnsentPatients, markPatientSent } from "./draft-changes";
import type { DraftRepository } from "./draft-repository";

/** Operations on the server's copy of a draft. */
export interface ServerCopy {
  /** Ids of the drafts that this instance has seen become orders. */
  readonly placedStore: StoreApi<readonly string[]>;
  /** Keeps other tasks and tabs from changing the copy. The calls below need it. */
  readonly runLocked: <T>(
    draftId: string,
    task: () => Promise<T>,
  ) => Promise<T>;
  /** Sends the new patients and then the draft. */
  readonly sendDraft: (draft: Draft, patient: DraftPatient) => Promise<void>;
  /** Sends the draft unless the server already has it with the right patient. */
  readonly ensureCopy: (draftId: string) => Promise<void>;
  /** Sends the new patients of a deleted draft, deletes its copy and removes its record. */
  readonly deleteCopy: (draftId: string) => Promise<void>;
  /** Removes the draft that became `order`, unless it holds later changes. */
  readonly settlePlacedOrder: (order: OrderDetail) => Promise<void>;
}

export function needsServerCopy(draft: Draft): boolean {
  const { patient, serverPatientId, problem } = draft;
  if (!patient || problem) return false;
  return listUnsentPatients(draft).length > 0 || patient.id !== serverPatientId;
}

/** One invalid value would make the server refuse the draft, and its photos with it. */
function omitInvalidFields(fields: OrderFields): Partial<OrderFields> {
  const invalidNames = Object.keys(
    collectFieldErrors(orderFieldsSchema, fields),
  ).map((path) => path.split(/[.[]/)[0]);
  return Object.fromEntries(
    Object.entries(fields).filter(([name]) => !invalidNames.includes(name)),
  );
}

export function createServerCopy(
  { api, instances, queryClient, mediaCache }: SyncDependencies,
  { collection, getDraft, readStoredDraft, storeChange }: DraftRepository,
): ServerCopy {
  const placedStore = createStore<readonly string[]>(() => []);

  async function sendNewPatients(draft: Draft): Promise<void> {
    for (const patient of listUnsentPatients(draft)) {
      const { id, isNew: _isNew, ...fields } = patient;
      const request = api.savePatient(id, fields);
      // The user cannot correct a detached patient, so its refusal must not block the draft.
      await (patient === draft.patient
        ? request
        : request.catch(ignoreRefusal));
      void refreshPatients(queryClient);
      collection.update(draft.id, (current) =>
        markPatientSent(current, patient),
      );
    }
  }

  async function sendDraft(
    storedDraft: Draft,
    patient: DraftPatient,
  ): Promise<void> {
    const { id, fields, revision } = storedDraft;
    try {
      await sendNewPatients(storedDraft);
      const order = await api.saveDraft(id, {
        ...omitInvalidFields(fields),
        patientId: patient.id,
        revision,
      });
      // The server is ahead of a draft that was recovered from damage.
      const minRevision = order.revision > revision ? order.revision + 1 : 0;
      await storeChange(id, (draft) => ({
        ...draft,
        serverPatientId: order.patientId,
        revision: Math.max(draft.revision, minRevision),
      }));
    } catch (error) {
      if (hasErrorCode(error, "patient_not_found")) {
        await storeChange(id, (draft) =>
          draft.patient?.id === patient.id
            ? { ...draft, problem: { type: "patient_missing" } }
            : draft,
        );
      }
      throw error;
    }
  }

  async function cacheDraftFiles(order: OrderDetail): Promise<void> {
    const localFiles = Object.values(getDraft(order.id)?.media ?? {});
    await Promise.all(
      order.media.map(async (media) => {
        const localFile = localFiles.find(({ id }) => id === media.id);
        if (localFile) await mediaCache.addLocalFile(media, localFile.path);
      }),
    );
  }

  return {
    placedStore,
    runLocked: (draftId, task) =>
      instances.runExclusive(`server-draft/${draftId}`, task),
    sendDraft,

    async ensureCopy(draftId) {
      const draft = await readStoredDraft(draftId);
      if (draft?.patient && needsServerCopy(draft))
        await sendDraft(draft, draft.patient);
    },

    async deleteCopy(draftId) {
      await collection.flush(draftId);
      const draft = await collection.reload(draftId);
      if (!draft?.isDeleted) return;
      await sendNewPatients(draft);
      await api.deleteDraft(draftId).catch(ignoreRefusal);
      await collection.commit(draftId, () => null);
    },

    async settlePlacedOrder(order) {
      const { id, revision, number: orderNumber } = order;
      await cacheOrder(queryClient, order);
      await cacheDraftFiles(order);
      void refreshPatients(queryClient);
      if (getDraft(id)) placedStore.setState((ids) => [...ids, id], true);
      await storeChange(id, (draft) =>
        draft.revision === revision
          ? null
          : { ...draft, problem: { type: "already_placed", orderNumber } },
      );
    },
  };
}
