import type { PhotoSlot } from "@solewright/domain";
import { useCallback, useLayoutEffect, useRef, useState } from "react";
import { useDraft, type Draft } from "../../../core/drafts";
import { useSlotImport, type SlotImport } from "./use-slot-import";

export interface DraftPhotosProps {
  readonly draftId: string;
  /** Marks the empty guided slots as errors. */
  readonly highlightsMissing?: boolean;
  readonly onOpenCamera: (slot: PhotoSlot) => void;
}

/** Stable between renders, so that a change to one slot renders only its tile. */
export interface TileProps {
  readonly draftId: string;
  readonly slot: PhotoSlot;
  readonly highlightsMissing?: boolean;
  readonly hasDefect: boolean;
  /** Opens the viewer, or the camera for a slot without a photo. */
  readonly onOpen: (slot: PhotoSlot) => void;
}

export interface DraftPhotos extends DraftPhotosProps, SlotImport {
  readonly media: Draft["media"];
  readonly viewedSlot: PhotoSlot | null;
  readonly getTileProps: (slot: PhotoSlot) => TileProps;
  readonly closeViewer: () => void;
}

/** The state that a draft's tiles, notices and viewer share. */
export function useDraftPhotos(props: DraftPhotosProps): DraftPhotos {
  const { draftId, highlightsMissing, onOpenCamera } = props;
  const slotImport = useSlotImport(draftId);
  const media = useDraft(draftId)?.media ?? {};
  const [viewedSlot, setViewedSlot] = useState<PhotoSlot | null>(null);

  const latestRef = useRef({ media, onOpenCamera });
  useLayoutEffect(() => {
    latestRef.current = { media, onOpenCamera };
  });
  const openSlot = useCallback((slot: PhotoSlot) => {
    if (latestRef.current.media[slot]) setViewedSlot(slot);
    else latestRef.current.onOpenCamera(slot);
  }, []);

  return {
    ...props,
    ...slotImport,
    media,
    viewedSlot,
    getTileProps: (slot) => ({
      draftId,
      slot,
      highlightsMissing,
      hasDefect: slotImport.hints.some((hint) => hint.slot === slot),
      onOpen: openSlot,
    }),
    closeViewer: () => setViewedSlot(null),
  };
}
