import { PHOTO_SLOTS, type PhotoSlot } from "@solewright/domain";
import ArrowLeftRight from "lucide-react-native/icons/arrow-left-right";
import Camera from "lucide-react-native/icons/camera";
import FlipHorizontal from "lucide-react-native/icons/flip-horizontal";
import Images from "lucide-react-native/icons/images";
import RotateCw from "lucide-react-native/icons/rotate-cw";
import Trash from "lucide-react-native/icons/trash";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { requestConfirmation } from "../../../../components";
import { useSession } from "../../../../core/auth/use-session";
import { useDevice, type DecodedImage } from "../../../../core/device";
import type { DraftMedia } from "../../../../core/drafts";
import { describeCaptureError } from "../../domain/capture-error";
import { toPhotoReservation } from "../../domain/draft-reservation";
import { storePhoto } from "../../domain/photo-preparation";
import type { DraftPhotos } from "../../hooks/use-draft-photos";
import { showCaptureProblem } from "../../hooks/use-file-picker";
import { describeDefect } from "../defect-text";
import { PhotoViewer, type ViewerAction } from "../viewer/photo-viewer";
import type { ViewerPhoto } from "../viewer/zoomable-photo";
import { formatEarlierDate } from "./slot-text";
import { SwapPanel } from "./swap-panel";

interface SlotViewerPhoto extends ViewerPhoto {
  readonly id: PhotoSlot;
  readonly media: DraftMedia;
}

interface DraftPhotoViewerProps {
  readonly photos: DraftPhotos;
  readonly initialSlot: PhotoSlot;
}

function showEditFailure(error: unknown): void {
  showCaptureProblem(describeCaptureError(error));
}

export function DraftPhotoViewer({
  photos,
  initialSlot,
}: DraftPhotoViewerProps): ReactElement {
  const { t } = useTranslation(["capture", "common", "labels"]);
  const { drafts } = useSession();
  const { images } = useDevice();
  const { draftId, closeViewer } = photos;
  const [swappedSlot, setSwappedSlot] = useState<PhotoSlot | null>(null);

  function getCaption(slot: PhotoSlot): string | undefined {
    const hint = photos.hints.find((candidate) => candidate.slot === slot);
    const date = formatEarlierDate(photos.media[slot]);
    return hint
      ? describeDefect(hint.defect).title
      : date && t("takenOn", { date });
  }

  function editPhoto(
    { id: slot, media }: SlotViewerPhoto,
    operation: "rotateClockwise" | "flipHorizontally",
  ): void {
    async function loadEditedImage(): Promise<DecodedImage> {
      // An earlier edit may have replaced the file since the tap.
      const { path } = drafts.getDraft(draftId)?.media[slot] ?? media;
      const original = await images.loadImage(path);
      return original[operation]().finally(() => original.dispose());
    }
    const reservation = drafts.reserveMedia(draftId, slot, media.takenAt);
    storePhoto(loadEditedImage, toPhotoReservation(reservation)).catch(
      showEditFailure,
    );
  }

  function retakePhoto(slot: PhotoSlot): void {
    closeViewer();
    photos.onOpenCamera(slot);
  }

  function swapPhotos(first: PhotoSlot, second: PhotoSlot): void {
    closeViewer();
    drafts.swapMedia(draftId, first, second).catch(showEditFailure);
  }

  async function removePhoto({
    id: slot,
    label,
  }: SlotViewerPhoto): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t("removePhoto.title"),
      message: t("removePhoto.message", { label }),
      confirmLabel: t("removePhoto.confirm"),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    closeViewer();
    drafts.removeMedia(draftId, slot);
  }

  const getActions = (photo: SlotViewerPhoto): ViewerAction[] => [
    { label: t("retake"), icon: Camera, onPress: () => retakePhoto(photo.id) },
    {
      label: t("gallery"),
      icon: Images,
      onPress: () => void photos.fillFromGallery([photo.id]),
    },
    {
      label: t("viewer.rotate"),
      icon: RotateCw,
      onPress: () => editPhoto(photo, "rotateClockwise"),
    },
    {
      label: t("viewer.flip"),
      icon: FlipHorizontal,
      onPress: () => editPhoto(photo, "flipHorizontally"),
    },
    {
      label: t("viewer.swap"),
      icon: ArrowLeftRight,
      onPress: () => setSwappedSlot(photo.id),
    },
    {
      label: t("common:remove"),
      icon: Trash,
      onPress: () => void removePhoto(photo),
    },
  ];

  const viewerPhotos = PHOTO_SLOTS.flatMap((slot): SlotViewerPhoto[] => {
    const media = photos.media[slot];
    const label = t(`labels:mediaKind.${slot}`);
    return media
      ? [
          {
            id: slot,
            label,
            caption: getCaption(slot),
            image: { path: media.path },
            media,
          },
        ]
      : [];
  });

  return (
    <PhotoViewer
      photos={viewerPhotos}
      initialId={initialSlot}
      getActions={getActions}
      onClose={closeViewer}
      panel={
        swappedSlot && (
          <SwapPanel
            slot={swappedSlot}
            media={photos.media}
            onSelect={(otherSlot) => swapPhotos(swappedSlot, otherSlot)}
            onCancel={() => setSwappedSlot(null)}
          />
        )
      }
    />
  );
}
