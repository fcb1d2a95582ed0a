import type { PhotoSlot } from "@solewright/domain";
import { useState } from "react";
import { useDraft, type Draft } from "../../../core/drafts";
import { useSlotImport, type SlotImport } from "./use-slot-import";

export interface DraftPhotosProps {
  readonly draftId: string;
  /** Marks the empty guided slots as errors. */
  readonly highlightsMissing?: boolean;
  readonly onOpenCamera: (slot: PhotoSlot) => void;
}

export interface DraftPhotos extends DraftPhotosProps, SlotImport {
  readonly media: Draft["media"];
  readonly viewedSlot: PhotoSlot | null;
  readonly hasDefect: (slot: PhotoSlot) => boolean;
  /** Opens the viewer, or the camera for a slot without a photo. */
  readonly openSlot: (slot: PhotoSlot) => void;
  readonly closeViewer: () => void;
}

/** The state that a draft's tiles, notices and viewer share. */
export function useDraftPhotos(props: DraftPhotosProps): DraftPhotos {
  const slotImport = useSlotImport(props.draftId);
  const media = useDraft(props.draftId)?.media ?? {};
  const [viewedSlot, setViewedSlot] = useState<PhotoSlot | null>(null);

  return {
    ...props,
    ...slotImport,
    media,
    viewedSlot,
    hasDefect: (slot) => slotImport.hints.some((hint) => hint.slot === slot),
    openSlot(slot) {
      if (media[slot]) setViewedSlot(slot);
      else props.onOpenCamera(slot);
    },
    closeViewer: () => setViewedSlot(null),
  };
}
