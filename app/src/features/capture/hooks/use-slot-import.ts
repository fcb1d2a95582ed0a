import type { PhotoSlot } from "@solewright/domain";
import { useState } from "react";
import { useSession } from "../../../core/auth/use-session";
import type { PickedFile } from "../../../core/device";
import { useDraft } from "../../../core/drafts";
import { toPhotoReservation } from "../domain/draft-reservation";
import { decodePickedPhoto } from "../domain/file-import";
import { findDefect, type PhotoDefect } from "../domain/photo-defects";
import { storePhoto } from "../domain/photo-preparation";
import { useFilePicker } from "./use-file-picker";
import { importFiles } from "./use-photo-import";

export interface DefectHint {
  readonly slot: PhotoSlot;
  readonly path: string;
  readonly defect: PhotoDefect;
}

export interface SlotImport {
  /** Only for photos that are still in their slot. */
  readonly hints: readonly DefectHint[];
  readonly dismissHint: (hint: DefectHint) => void;
  /** Pairs `files` with `slots` by index. */
  readonly fillSlots: (
    slots: readonly PhotoSlot[],
    files: readonly PickedFile[],
  ) => Promise<void>;
  readonly fillFromGallery: (slots: readonly PhotoSlot[]) => Promise<void>;
}

/** A picked photo is stored even when it has a defect, which becomes a hint. */
export function useSlotImport(draftId: string): SlotImport {
  const { drafts } = useSession();
  const media = useDraft(draftId)?.media;
  const pickFiles = useFilePicker();
  const [hints, setHints] = useState<readonly DefectHint[]>([]);

  async function fillSlot(slot: PhotoSlot, file: PickedFile): Promise<void> {
    const reservation = toPhotoReservation(drafts.reserveMedia(draftId, slot));
    const photo = await storePhoto(() => decodePickedPhoto(file), reservation);
    const defect = findDefect(
      photo,
      slot,
      drafts.getDraft(draftId)?.media ?? {},
    );
    if (defect)
      setHints((others) => [
        ...others,
        { slot, path: reservation.path, defect },
      ]);
  }

  const fillSlots: SlotImport["fillSlots"] = (slots, files) =>
    importFiles(files, slots.length, (file, index) =>
      fillSlot(slots[index], file),
    );

  return {
    hints: hints.filter(({ slot, path }) => media?.[slot]?.path === path),
    dismissHint: (hint) => setHints(hints.filter((other) => other !== hint)),
    fillSlots,
    fillFromGallery: async (slots) =>
      fillSlots(slots, await pickFiles("gallery", slots.length)),
  };
}
