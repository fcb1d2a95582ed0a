import { useEffect, useRef, useState } from "react";
import { useSession } from "../../../core/auth/use-session";
import type { OutboxPhoto } from "../../../core/outbox";
import { usePhotoImport, type PhotoReservation } from "../../capture";

export interface StagedPhotos {
  readonly photos: readonly OutboxPhoto[];
  /** Photos whose files are still being written. */
  readonly preparingIds: readonly string[];
  readonly addPhotos: (source: "camera" | "gallery", maxCount: number) => void;
  readonly removePhoto: (photo: OutboxPhoto) => void;
}

/** The photos of an unsent follow-up. On unmount, the files that the outbox has not taken are deleted. */
export function useStagedPhotos(): StagedPhotos {
  const { outbox } = useSession();
  const importPhotos = usePhotoImport();
  const [photos, setPhotos] = useState<readonly OutboxPhoto[]>([]);
  const [preparingIds, setPreparingIds] = useState<readonly string[]>([]);
  const finishedWritesRef = useRef<Promise<OutboxPhoto>[]>([]);

  useEffect(() => {
    const finishedWrites = finishedWritesRef.current;
    return () => void Promise.all(finishedWrites).then(outbox.releasePhotos);
  }, [outbox]);

  function removePhoto(photo: OutboxPhoto): void {
    setPhotos((current) => current.filter((other) => other !== photo));
  }

  function reservePhoto(): PhotoReservation {
    const photo = outbox.reservePhoto();
    let isAttached = false;
    let finishWrite: (photo: OutboxPhoto) => void;
    finishedWritesRef.current.push(
      new Promise((resolve) => (finishWrite = resolve)),
    );
    setPhotos((current) => [...current, photo]);
    setPreparingIds((ids) => [...ids, photo.id]);

    return {
      path: photo.path,
      attach() {
        isAttached = true;
        return Promise.resolve();
      },
      release() {
        if (!isAttached) removePhoto(photo);
        setPreparingIds((ids) => ids.filter((id) => id !== photo.id));
        finishWrite(photo);
        return Promise.resolve();
      },
    };
  }

  return {
    photos,
    preparingIds,
    removePhoto,
    addPhotos: (source, maxCount) =>
      void importPhotos({ source, maxCount, reservePhoto }),
  };
}
