import {
  ServiceError,
  type DraftMediaKind,
  type MediaMime,
  type PhotoSlot,
  type Timestamp,
} from "@solewright/domain";
import { v4 as createUuid } from "uuid";
import { createStore, type StoreApi } from "zustand/vanilla";
import type { FileStore } from "../device";
import { removeUnusedFiles } from "../storage/remove-unused-files";
import type { MediaFileInfo } from "./draft";
import { setSlotMedia, type NewMedia } from "./draft-changes";
import { copyMediaFile, getMediaPath } from "./draft-files";
import type { DraftRepository } from "./draft-repository";

export interface MediaReservation {
  /** Where the caller writes the file. */
  readonly getPath: (mime: MediaMime) => string;
  /**
   * Puts the written file in its slot, replacing any other, and resolves when the
   * draft is stored. Resolves to false when a later change to the slot has won.
   */
  readonly attach: (file: MediaFileInfo) => Promise<boolean>;
  /** Ends "preparing" and deletes the file unless it was attached. Call it in `finally`. */
  readonly release: () => Promise<void>;
}

interface SlotClaim {
  readonly slotKey: string;
  readonly sequence: number;
}

export interface MediaEditor {
  /** One claim for each file that is being prepared. */
  readonly claimStore: StoreApi<readonly SlotClaim[]>;
  /** Marks the slot as preparing. Pass `takenAt` to keep the date of an edited photo. */
  readonly reserveMedia: (
    draftId: string,
    kind: DraftMediaKind,
    takenAt?: Timestamp,
  ) => MediaReservation;
  readonly removeMedia: (draftId: string, kind: DraftMediaKind) => void;
  /** Either slot can be empty. */
  readonly swapMedia: (
    draftId: string,
    first: PhotoSlot,
    second: PhotoSlot,
  ) => Promise<void>;
}

export function getSlotKey(draftId: string, kind: DraftMediaKind): string {
  return `${draftId}/${kind}`;
}

export function createMediaEditor(
  files: FileStore,
  { collection, changeDraft, getDraft, getMediaDirectory }: DraftRepository,
): MediaEditor {
  const claimStore = createStore<readonly SlotClaim[]>(() => []);
  const appliedSequences = new Map<string, number>();
  let lastSequence = 0;

  function claimSlot(draftId: string, kind: DraftMediaKind): SlotClaim {
    const claim = {
      slotKey: getSlotKey(draftId, kind),
      sequence: ++lastSequence,
    };
    claimStore.setState((claims) => [...claims, claim], true);
    return claim;
  }

  function releaseClaim(claim: SlotClaim): void {
    claimStore.setState(
      (claims) => claims.filter((other) => other !== claim),
      true,
    );
  }

  /** Returns false, and changes nothing, when a later claim on one of the slots was applied first. */
  function applyClaims(
    draftId: string,
    claims: readonly SlotClaim[],
    slots: readonly (readonly [DraftMediaKind, NewMedia | null])[],
  ): boolean {
    if (!getDraft(draftId)) throw new ServiceError("not_found");
    const isSuperseded = claims.some(
      ({ slotKey, sequence }) =>
        sequence < (appliedSequences.get(slotKey) ?? 0),
    );
    if (isSuperseded) return false;
    const updatedAt = new Date().toISOString();
    changeDraft(draftId, (draft) =>
      slots.reduce(
        (current, [kind, media]) => setSlotMedia(current, kind, media),
        { ...draft, updatedAt },
      ),
    );
    for (const claim of claims) {
      appliedSequences.set(claim.slotKey, claim.sequence);
      releaseClaim(claim);
    }
    return true;
  }

  return {
    claimStore,

    reserveMedia(draftId, kind, takenAt = new Date().toISOString()) {
      const claim = claimSlot(draftId, kind);
      const identity = { id: createUuid(), kind, takenAt };
      const reservedPaths = new Set<string>();
      let attachedPath: string | undefined;

      function getPath(mime: MediaMime): string {
        const path = getMediaPath(getMediaDirectory(draftId), {
          ...identity,
          mime,
        });
        reservedPaths.add(path);
        return path;
      }

      return {
        getPath,
        async attach(file) {
          const media = { ...file, ...identity, path: getPath(file.mime) };
          if (!applyClaims(draftId, [claim], [[kind, media]])) return false;
          attachedPath = media.path;
          await collection.flush(draftId);
          return true;
        },
        release() {
          releaseClaim(claim);
          return removeUnusedFiles(
            files,
            [...reservedPaths].filter((path) => path !== attachedPath),
          );
        },
      };
    },

    removeMedia(draftId, kind) {
      if (!getDraft(draftId)) return;
      applyClaims(draftId, [claimSlot(draftId, kind)], [[kind, null]]);
    },

    async swapMedia(draftId, first, second) {
      const media = getDraft(draftId)?.media ?? {};
      const claims = [claimSlot(draftId, first), claimSlot(draftId, second)];
      const copiedPaths: string[] = [];

      // A file's id and name are tied to its slot, so each photo moves as a copy.
      async function copyPhoto(
        from: PhotoSlot,
        to: PhotoSlot,
      ): Promise<[PhotoSlot, NewMedia | null]> {
        const source = media[from];
        if (!source) return [to, null];
        const directory = getMediaDirectory(draftId);
        const copy = await copyMediaFile(files, source, directory, to);
        copiedPaths.push(copy.path);
        return [to, copy];
      }

      let isApplied = false;
      try {
        isApplied = applyClaims(draftId, claims, [
          await copyPhoto(first, second),
          await copyPhoto(second, first),
        ]);
        await collection.flush(draftId);
      } finally {
        claims.forEach(releaseClaim);
        if (!isApplied) await removeUnusedFiles(files, copiedPaths);
      }
    },
  };
}
