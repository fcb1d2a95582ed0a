import type { PaymentInput, PhotoSlot } from "@solewright/domain";
import { v4 as createUuid } from "uuid";
import type { StoreApi } from "zustand/vanilla";
import type { CollectionState } from "../storage/collection-view";
import { openRecordCollection } from "../storage/record-collection";
import type { SyncDependencies } from "../sync/sync-dependencies";
import type { TaskRunner } from "../sync/task-runner";
import {
  createOutboxItem,
  listPhotos,
  selectItems,
  selectStagedRetake,
  type OutboxContent,
  type OutboxFollowUp,
  type OutboxItem,
  type OutboxPhoto,
} from "./outbox-item";
import { startOutboxSender } from "./outbox-sender";
import { createPhotoStaging, type PhotoStaging } from "./photo-staging";

/** Each promise resolves once its change is stored, and rejects, changing nothing, when it cannot be. */
export interface Outbox extends Omit<PhotoStaging, "removeAbandonedPhotos"> {
  readonly store: StoreApi<CollectionState<OutboxItem>>;
  /** The state of the latest sending attempt, by item key. */
  readonly attemptStore: TaskRunner["store"];
  readonly enqueuePayment: (
    orderId: string,
    payment: PaymentInput,
  ) => Promise<void>;
  readonly enqueueFollowUp: (
    orderId: string,
    followUp: OutboxFollowUp,
  ) => Promise<void>;
  /** Keeps `photo` as the order's retake of `slot`, across restarts. Null removes it. */
  readonly setRetakePhoto: (
    orderId: string,
    slot: PhotoSlot,
    photo: OutboxPhoto | null,
  ) => Promise<void>;
  /** Turns the order's retake photos into a queued follow-up. */
  readonly enqueueRetake: (orderId: string, note: string) => Promise<void>;
  /** Sends a parked item again, or a waiting one without its backoff. */
  readonly retryItem: (key: string) => void;
  /** Only for a parked or damaged item: a waiting one may already have arrived. */
  readonly discardItem: (key: string) => void;
  readonly close: () => Promise<void>;
}

export async function openOutbox(
  dependencies: SyncDependencies,
): Promise<Outbox> {
  const { files, instances } = dependencies;
  const directory = `${dependencies.userDirectory}/outbox`;
  const collection = await openRecordCollection<OutboxItem>(
    dependencies,
    `${directory}/items`,
    (item) => listPhotos(item).map(({ path }) => path),
  );
  const { store } = collection;
  const staging = createPhotoStaging(files, `${directory}/photos`, collection);
  await staging.removeAbandonedPhotos();
  const sender = startOutboxSender(dependencies, collection);

  /** Runs `task` on the current queue, which no other tab adds to meanwhile. */
  function changeQueue(task: () => Promise<void>): Promise<void> {
    return instances.runExclusive(directory, async () => {
      await collection.reloadAll();
      await task();
    });
  }

  function appendItem(orderId: string, content: OutboxContent): Promise<void> {
    const item: OutboxItem = {
      ...createOutboxItem(orderId, content),
      status: "waiting",
      sequence: (selectItems(store.getState()).at(-1)?.sequence ?? 0) + 1,
    };
    return collection.commit(item.key, (existing) =>
      existing && existing.status !== "staged" ? existing : item,
    );
  }

  return {
    store,
    attemptStore: sender.store,
    reservePhoto: staging.reservePhoto,
    // Behind the lock, so that the photos of an item that is being stored are kept.
    releasePhotos: (photos) =>
      instances.runExclusive(directory, () => staging.releasePhotos(photos)),

    enqueuePayment: (orderId, payment) =>
      changeQueue(() => appendItem(orderId, { type: "payment", payment })),
    enqueueFollowUp: (orderId, followUp) =>
      changeQueue(() => appendItem(orderId, { type: "follow_up", followUp })),

    setRetakePhoto: (orderId, slot, photo) =>
      changeQueue(() => {
        const staged = selectStagedRetake(store.getState(), orderId)?.followUp;
        const photos = (staged?.photos ?? []).filter(
          ({ replacesSlot }) => replacesSlot !== slot,
        );
        if (photo) photos.push({ ...photo, replacesSlot: slot });
        const id = staged?.id ?? createUuid();
        const item = createOutboxItem(orderId, {
          type: "follow_up",
          followUp: { id, note: "", photos, retakeSlots: [] },
        });
        return collection.commit(item.key, () =>
          photos.length > 0 ? item : null,
        );
      }),

    enqueueRetake: (orderId, note) =>
      changeQueue(async () => {
        const staged = selectStagedRetake(store.getState(), orderId);
        if (!staged) return;
        const followUp = { ...staged.followUp, note };
        await appendItem(orderId, { type: "follow_up", followUp });
      }),

    retryItem(key) {
      collection.update(key, (item) =>
        item.status === "parked"
          ? {
              ...item,
              status: "waiting",
              parkedReason: null,
              internalErrorCount: 0,
            }
          : item,
      );
      sender.retryTask(key);
    },

    discardItem: (key) =>
      collection.apply(key, (item) =>
        item?.status === "parked" ? { ...item, status: "discarded" } : item,
      ),

    close() {
      sender.close();
      return collection.close();
    },
  };
}
