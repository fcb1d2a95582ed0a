import type { PhotoSlot } from "@solewright/domain";
import { createStore, type StoreApi } from "zustand/vanilla";
import type { DecodedImage } from "../../../core/device";
import {
  findDefect,
  type BySlot,
  type PhotoDefect,
} from "../domain/photo-defects";
import {
  processImage,
  samplePhoto,
  writeJpeg,
  type PhotoReservation,
} from "../domain/photo-preparation";

interface SlotPhoto {
  readonly path: string;
  readonly fingerprint?: string;
}

export interface RunOptions {
  readonly slots: readonly PhotoSlot[];
  /** When it has a photo already, the run retakes that one only. */
  readonly initialSlot?: PhotoSlot;
  readonly photos: BySlot<SlotPhoto>;
  /** Slots whose photo is still being imported or copied. The run skips them. */
  readonly preparingSlots?: readonly PhotoSlot[];
}

interface ShotRequest {
  readonly loadImage: () => Promise<DecodedImage>;
  readonly reservePhoto: (slot: PhotoSlot) => PhotoReservation;
  /** Stops for a review even when the photo has no defect. */
  readonly needsReview: boolean;
}

export interface ShotReview {
  readonly path: string;
  readonly defect: PhotoDefect | null;
  readonly resolve: (isKept: boolean) => void;
}

export interface RunState {
  readonly currentSlot: PhotoSlot;
  readonly remainingSlots: readonly PhotoSlot[];
  /** Accepted shots that are not stored yet. The run does not wait for them. */
  readonly savingShots: readonly {
    readonly slot: PhotoSlot;
    readonly path: string;
  }[];
  /** From the shutter until the shot is accepted or discarded. */
  readonly isBusy: boolean;
  readonly review: ShotReview | null;
  readonly selectSlot: (slot: PhotoSlot) => void;
  /** Fills the current slot. On rejection, that slot is to be taken again. */
  readonly addShot: (request: ShotRequest) => Promise<void>;
  /** Returns the teardown, which discards a shot that awaits review. */
  readonly open: () => () => void;
}

export function selectIsFinished({
  remainingSlots,
  savingShots,
  isBusy,
}: RunState): boolean {
  return remainingSlots.length === 0 && savingShots.length === 0 && !isBusy;
}

export function createRunStore({
  slots,
  initialSlot,
  photos,
  preparingSlots = [],
}: RunOptions): StoreApi<RunState> {
  const emptySlots = slots.filter(
    (slot) => !photos[slot] && !preparingSlots.includes(slot),
  );
  const firstSlot = initialSlot ?? emptySlots[0] ?? slots[0];
  const knownPhotos = { ...photos };
  let isOpen = false;

  return createStore<RunState>((set, get) => {
    function acceptShot(slot: PhotoSlot, photo: SlotPhoto): void {
      knownPhotos[slot] = photo;
      const remainingSlots = get().remainingSlots.filter(
        (other) => other !== slot,
      );
      const laterSlot = slots
        .slice(slots.indexOf(slot))
        .find((other) => remainingSlots.includes(other));
      set({
        currentSlot: laterSlot ?? remainingSlots[0] ?? slot,
        remainingSlots,
        savingShots: [...get().savingShots, { slot, path: photo.path }],
        isBusy: false,
      });
    }

    function reopenSlot(slot: PhotoSlot): void {
      delete knownPhotos[slot];
      set({ remainingSlots: [slot, ...get().remainingSlots] });
      get().selectSlot(slot);
    }

    async function requestReview(
      path: string,
      defect: PhotoDefect | null,
    ): Promise<boolean> {
      if (!isOpen) return false;
      const isKept = await new Promise<boolean>((resolve) =>
        set({ review: { path, defect, resolve } }),
      );
      set({ review: null });
      return isKept;
    }

    async function storeShot(
      image: DecodedImage,
      slot: PhotoSlot,
      { path, attach }: PhotoReservation,
      needsReview: boolean,
    ): Promise<void> {
      const photo = await samplePhoto(image);
      const { fingerprint } = photo;
      const defect = findDefect(photo, slot, knownPhotos);
      // Only a review waits for the file. A good shot moves on while it is encoded.
      const pendingJpeg = writeJpeg(image, path);
      if (defect || needsReview) {
        await pendingJpeg;
        if (!(await requestReview(path, defect))) return;
      }
      acceptShot(slot, { path, fingerprint });
      await attach({ ...(await pendingJpeg), fingerprint });
    }

    return {
      currentSlot: firstSlot,
      remainingSlots: emptySlots.includes(firstSlot) ? emptySlots : [firstSlot],
      savingShots: [],
      isBusy: false,
      review: null,

      selectSlot(slot) {
        if (!get().isBusy) set({ currentSlot: slot });
      },

      async addShot(request) {
        const { currentSlot: slot, isBusy, remainingSlots } = get();
        if (isBusy || remainingSlots.length === 0) return;
        const reservation = request.reservePhoto(slot);
        const isAccepted = (): boolean =>
          get().savingShots.some(({ path }) => path === reservation.path);
        set({ isBusy: true });
        try {
          await processImage(await request.loadImage(), (image) =>
            storeShot(image, slot, reservation, request.needsReview),
          );
        } catch (error) {
          if (isAccepted()) reopenSlot(slot);
          throw error;
        } finally {
          // After acceptance, `isBusy` belongs to the next shot.
          if (!isAccepted()) set({ isBusy: false });
          set({
            savingShots: get().savingShots.filter(
              ({ path }) => path !== reservation.path,
            ),
          });
          await reservation.release();
        }
      },

      open() {
        isOpen = true;
        return () => {
          isOpen = false;
          get().review?.resolve(false);
        };
      },
    };
  });
}
