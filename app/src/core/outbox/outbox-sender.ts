import { hasErrorCode, ServiceError } from "@solewright/domain";
import type { RecordCollection } from "../storage/record-collection";
import { ignoreRefusal, isRefusal } from "../sync/failures";
import { cacheOrder, type SyncDependencies } from "../sync/sync-dependencies";
import {
  startTaskRunner,
  type Task,
  type TaskRunner,
} from "../sync/task-runner";
import { uploadStoredFile } from "../sync/upload-stored-file";
import {
  listPhotos,
  selectItems,
  type OutboxFollowUp,
  type OutboxItem,
} from "./outbox-item";

const MAX_INTERNAL_ERRORS = 5;

function recordFailure(item: OutboxItem, error: ServiceError): OutboxItem {
  const internalErrorCount =
    item.internalErrorCount + (error.status === 500 ? 1 : 0);
  return isRefusal(error) || internalErrorCount >= MAX_INTERNAL_ERRORS
    ? { ...item, status: "parked", parkedReason: error.message }
    : { ...item, internalErrorCount };
}

/** The first queued item of each order, unless it is parked. */
function listDueItems(items: readonly OutboxItem[]): OutboxItem[] {
  const firstItems = new Map<string, OutboxItem>();
  for (const item of items) {
    if (item.status !== "staged" && !firstItems.has(item.orderId))
      firstItems.set(item.orderId, item);
  }
  return [...firstItems.values()].filter(({ status }) => status !== "parked");
}

export function startOutboxSender(
  dependencies: SyncDependencies,
  collection: RecordCollection<OutboxItem>,
): TaskRunner {
  const { api, files, instances, queryClient, connectivity } = dependencies;

  async function sendFollowUp(
    { key, orderId, uploadedPhotoIds }: OutboxItem,
    { id, note, photos, retakeSlots }: OutboxFollowUp,
    signal: AbortSignal,
  ): Promise<void> {
    for (const photo of photos) {
      if (uploadedPhotoIds.includes(photo.id)) continue;
      await uploadStoredFile(
        dependencies,
        orderId,
        { ...photo, kind: "followup", mime: "image/jpeg" },
        { signal },
      );
      collection.update(key, (item) => ({
        ...item,
        uploadedPhotoIds: [...item.uploadedPhotoIds, photo.id],
      }));
    }
    await api.addFollowUp(orderId, {
      id,
      note,
      mediaIds: photos.map((photo) => photo.id),
      retakeSlots: [...retakeSlots],
    });
  }

  async function sendContent(
    item: OutboxItem,
    signal: AbortSignal,
  ): Promise<void> {
    if (item.type === "payment") {
      await api.recordPayment(item.orderId, item.payment);
      return;
    }
    try {
      await sendFollowUp(item, item.followUp, signal);
    } catch (error) {
      // An earlier attempt arrived, and its author has since deleted it.
      if (hasErrorCode(error, "follow_up_deleted")) return;
      if (!hasErrorCode(error, "media_missing")) throw error;
      // The server removes photos that stay unattached for long.
      const resetItem = { ...item, uploadedPhotoIds: [] };
      await sendFollowUp(resetItem, item.followUp, signal);
    }
  }

  async function sendItem(
    item: OutboxItem,
    signal: AbortSignal,
  ): Promise<void> {
    try {
      await sendContent(item, signal);
      collection.update(item.key, (current) => ({
        ...current,
        status: "sent",
      }));
    } catch (error) {
      if (error instanceof ServiceError)
        collection.update(item.key, (current) => recordFailure(current, error));
      throw error;
    }
  }

  /** The photos go first, so that a kill cannot leave them without their item. */
  async function removeItem(item: OutboxItem): Promise<void> {
    for (const { path } of listPhotos(item)) await files.remove(path);
    collection.update(item.key, () => null);
  }

  async function removeSentItem(item: OutboxItem): Promise<void> {
    const order = await api.getOrder(item.orderId).catch(ignoreRefusal);
    if (order) await cacheOrder(queryClient, order);
    // Otherwise a kill could leave neither copy, and a user who is offline would enter it again.
    await dependencies.queryPersistence.saveGroup("order");
    await removeItem(item);
  }

  /** Unattached photos count toward the order's file limit. */
  async function removeDiscardedItem(item: OutboxItem): Promise<void> {
    for (const { id } of listPhotos(item))
      await api.deleteMedia(id).catch(ignoreRefusal);
    await removeItem(item);
  }

  /** Another tab may have advanced the item while this one waited for the lock. */
  async function advanceItem(key: string, signal: AbortSignal): Promise<void> {
    await collection.reload(key);
    const item = collection.store.getState().records[key];
    try {
      if (item?.status === "waiting") await sendItem(item, signal);
      if (item?.status === "sent") await removeSentItem(item);
      if (item?.status === "discarded") await removeDiscardedItem(item);
    } finally {
      // Sending continues on a full disk: a lost status only causes a harmless resend.
      await collection.flushAll();
    }
  }

  function createTask({ key }: OutboxItem): Task {
    return {
      key,
      run: ({ signal }) =>
        instances.runExclusive(`outbox/${key}`, () => advanceItem(key, signal)),
    };
  }

  return startTaskRunner({
    source: collection.store,
    listTasks: () =>
      listDueItems(selectItems(collection.store.getState())).map(createTask),
    concurrency: 1,
    connectivity,
  });
}
