import { useIsFocused } from "@react-navigation/native";
import {
  PHOTO_SLOTS,
  type OrderDetail,
  type PhotoSlot,
} from "@solewright/domain";
import CheckCheck from "lucide-react-native/icons/check-check";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import {
  Button,
  PageLayout,
  ScrollBody,
  showFailure,
  showSuccess,
  StateMessage,
  TopBar,
  useHardwareBack,
} from "../../../../components";
import { useCurrentUser, useSession } from "../../../../core/auth/use-session";
import { useRetakePhotos } from "../../../../core/outbox";
import { CameraRun, type PhotoReservation } from "../../../capture";
import { useRemainingFileCount } from "../../../follow-ups";
import { useOutboxSummary } from "../../hooks/use-outbox-summary";
import { RetakeReview, type PhotosBySlot } from "./retake-review";

interface RetakeStage {
  readonly name: "camera" | "review";
  readonly initialSlot?: PhotoSlot;
}

interface RetakeFlowProps {
  readonly order: OrderDetail;
  readonly onClose: () => void;
}

function NothingToRetake({
  onClose,
}: Pick<RetakeFlowProps, "onClose">): ReactElement {
  const { t } = useTranslation(["orders", "common"]);
  return (
    <PageLayout
      header={<TopBar title={t("retake.screenTitle")} onBack={onClose} />}
    >
      <ScrollBody>
        <StateMessage
          icon={CheckCheck}
          tone="success"
          title={t("retake.noneTitle")}
          message={t("retake.noneMessage")}
        >
          <Button label={t("common:done")} onPress={onClose} />
        </StateMessage>
      </ScrollBody>
    </PageLayout>
  );
}

/** Each shot is stored in the outbox at once, so leaving at any point loses nothing. */
export function RetakeFlow({ order, onClose }: RetakeFlowProps): ReactElement {
  const { t } = useTranslation("orders");
  const { outbox } = useSession();
  const isOwnOrder = useCurrentUser().role === "patient";
  const { unansweredSlots } = useOutboxSummary(order);
  const stagedPhotos = useRetakePhotos(order.id);
  const photos: PhotosBySlot = Object.fromEntries(
    PHOTO_SLOTS.flatMap((slot) =>
      stagedPhotos
        .filter(({ replacesSlot }) => replacesSlot === slot)
        .map((photo) => [slot, photo]),
    ),
  );
  const slots = PHOTO_SLOTS.filter(
    (slot) => unansweredSlots.includes(slot) || photos[slot],
  );
  const fitsFileLimit = slots.length <= useRemainingFileCount(order);
  const [stage, setStage] = useState<RetakeStage>({
    name: stagedPhotos.length === 0 && fitsFileLimit ? "camera" : "review",
  });
  const showReview = (): void => setStage({ name: "review" });
  const closeCamera = stagedPhotos.length > 0 ? showReview : onClose;
  useHardwareBack(
    useIsFocused() && stage.name === "camera" ? closeCamera : undefined,
  );

  function reservePhoto(slot: PhotoSlot): PhotoReservation {
    const photo = outbox.reservePhoto();
    return {
      path: photo.path,
      attach: () => outbox.setRetakePhoto(order.id, slot, photo),
      release: () => outbox.releasePhotos([photo]),
    };
  }

  async function sendPhotos(): Promise<void> {
    await outbox.enqueueRetake(order.id, "");
    showSuccess(t("retake.saved"));
    onClose();
  }

  if (slots.length === 0) return <NothingToRetake onClose={onClose} />;
  if (stage.name === "camera") {
    return (
      <CameraRun
        slots={
          fitsFileLimit || !stage.initialSlot ? slots : [stage.initialSlot]
        }
        initialSlot={stage.initialSlot}
        photos={photos}
        subjectName={isOwnOrder ? undefined : order.patientName}
        initialPhotographer={isOwnOrder ? "self" : "helper"}
        reservePhoto={reservePhoto}
        onClose={closeCamera}
        onFinish={showReview}
      />
    );
  }
  return (
    <RetakeReview
      order={order}
      slots={slots}
      photos={photos}
      onCapture={(initialSlot) => setStage({ name: "camera", initialSlot })}
      onSend={() => void sendPhotos().catch(showFailure)}
      onBack={onClose}
    />
  );
}
