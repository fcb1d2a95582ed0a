import type { PhotoSlot } from "@solewright/domain";
import Camera from "lucide-react-native/icons/camera";
import Trash from "lucide-react-native/icons/trash";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import {
  AppText,
  Card,
  requestConfirmation,
  Row,
  showFailure,
  StoredImage,
  TextButton,
  Touchable,
} from "../../../../components";
import { useSession } from "../../../../core/auth/use-session";
import type { OutboxPhoto } from "../../../../core/outbox";
import { colors, radii, space } from "../../../../theme/tokens";
import { PhotoViewer, SlotDrawing } from "../../../capture";
import { formatMediaKind } from "../../domain/order-formats";

interface RetakeSlotCardProps {
  readonly orderId: string;
  readonly slot: PhotoSlot;
  readonly photo: OutboxPhoto | undefined;
  readonly onCapture: () => void;
}

function RetakeThumbnail({
  photo,
  label,
}: {
  readonly photo: OutboxPhoto;
  readonly label: string;
}): ReactElement {
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  return (
    <View>
      <Touchable
        aria-label={label}
        onPress={() => setIsViewerOpen(true)}
        style={styles.thumbnail}
      >
        <StoredImage image={photo} style={styles.thumbnail} />
      </Touchable>
      {isViewerOpen && (
        <PhotoViewer
          photos={[{ id: photo.id, label, image: photo }]}
          initialId={photo.id}
          onClose={() => setIsViewerOpen(false)}
        />
      )}
    </View>
  );
}

export function RetakeSlotCard({
  orderId,
  slot,
  photo,
  onCapture,
}: RetakeSlotCardProps): ReactElement {
  const { t } = useTranslation(["orders", "common"]);
  const { outbox } = useSession();
  const label = formatMediaKind(slot);
  const captureLabel = photo ? t("retake.takeAgain") : t("retake.take");

  async function removeIfConfirmed(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t("retake.removeTitle"),
      message: t("retake.removeMessage"),
      confirmLabel: t("common:remove"),
      isDestructive: true,
    });
    if (isConfirmed) await outbox.setRetakePhoto(orderId, slot, null);
  }

  return (
    <Card>
      <Row gap="lg">
        {photo ? (
          <RetakeThumbnail photo={photo} label={label} />
        ) : (
          <View style={[styles.thumbnail, styles.drawing]}>
            <SlotDrawing slot={slot} />
          </View>
        )}
        <View style={styles.details}>
          <AppText variant="heading" headingLevel={2} style={styles.title}>
            {label}
          </AppText>
          <TextButton
            icon={Camera}
            label={captureLabel}
            aria-label={`${captureLabel}: ${label}`}
            onPress={onCapture}
          />
          {photo && (
            <TextButton
              icon={Trash}
              color="muted"
              label={t("common:remove")}
              aria-label={`${t("common:remove")}: ${label}`}
              onPress={() => void removeIfConfirmed().catch(showFailure)}
            />
          )}
        </View>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  thumbnail: { borderRadius: radii.field, height: 148, width: 111 },
  drawing: { backgroundColor: colors.actionTint, padding: space.sm },
  details: { alignItems: "flex-start", flex: 1 },
  title: { alignSelf: "stretch", marginBottom: space.xs },
});
