import {
  GUIDED_SLOTS,
  OPTIONAL_SLOTS,
  type PhotoSlot,
} from "@solewright/domain";
import type { ReactElement } from "react";
import { useCurrentUser, useSession } from "../../../../core/auth/use-session";
import { useDraft, useFilledKinds } from "../../../../core/drafts";
import { toPhotoReservation } from "../../domain/draft-reservation";
import { CameraRun } from "./camera-run";

interface DraftCameraProps {
  readonly draftId: string;
  /** An optional or filled slot is taken alone. From any other, the run covers all empty guided slots. */
  readonly initialSlot?: PhotoSlot;
  readonly onClose: () => void;
  readonly onFinish: () => void;
}

export function DraftCamera({
  draftId,
  initialSlot,
  onClose,
  onFinish,
}: DraftCameraProps): ReactElement | null {
  const { drafts, preferencesStore } = useSession();
  const { role } = useCurrentUser();
  const draft = useDraft(draftId);
  const filledKinds = useFilledKinds(draftId);
  if (!draft) return null;

  const optionalSlot = OPTIONAL_SLOTS.find((slot) => slot === initialSlot);

  function finishRun(): void {
    preferencesStore.setState({ hasSeenCameraHelp: true });
    onFinish();
  }

  return (
    <CameraRun
      slots={optionalSlot ? [optionalSlot] : GUIDED_SLOTS}
      initialSlot={initialSlot}
      photos={draft.media}
      preparingSlots={GUIDED_SLOTS.filter(
        (slot) => filledKinds.includes(slot) && !draft.media[slot],
      )}
      subjectName={role === "patient" ? undefined : draft.patient?.fullName}
      initialPhotographer={draft.wizard.photographer}
      onPhotographerChange={(photographer) =>
        drafts.updateDraft(draftId, { wizard: { photographer } })
      }
      reservePhoto={(slot) =>
        toPhotoReservation(drafts.reserveMedia(draftId, slot))
      }
      onClose={onClose}
      onFinish={finishRun}
    />
  );
}
