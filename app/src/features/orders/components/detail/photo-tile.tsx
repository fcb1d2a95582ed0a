import type { Media, PhotoSlot } from "@solewright/domain";
import Download from "lucide-react-native/icons/download";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import {
  AppText,
  IconButton,
  layoutStyles,
  Row,
  StoredImage,
  Touchable,
} from "../../../../components";
import { colors, metrics, radii, space } from "../../../../theme/tokens";
import { formatMediaKind, formatMediaLabel } from "../../domain/order-formats";
import type { PhotoState } from "../../domain/order-photos";

interface OrderPhotoTileProps {
  readonly media: Media;
  readonly state: PhotoState;
  readonly onOpen: () => void;
  readonly onDownload?: () => void;
}

export function OrderPhotoTile({
  media,
  state,
  onOpen,
  onDownload,
}: OrderPhotoTileProps): ReactElement {
  const { t } = useTranslation("orders");
  const label = formatMediaLabel(media);
  return (
    <View style={styles.tile}>
      <Touchable aria-label={label} onPress={onOpen} style={styles.frame}>
        <StoredImage
          image={{ media, size: "thumb" }}
          style={[styles.image, state === "replaced" && styles.replaced]}
        />
        {state === "retake_asked" && (
          <View
            style={[StyleSheet.absoluteFill, styles.frame, styles.retakeAsked]}
          />
        )}
      </Touchable>
      <Row gap="xs">
        <View style={layoutStyles.fill}>
          <AppText aria-hidden variant="pill" color="muted">
            {label}
          </AppText>
          {state === "replaced" && (
            <AppText variant="pill" color="warning">
              {t("detail.replaced")}
            </AppText>
          )}
          {state === "retake_asked" && (
            <AppText variant="pill" color="danger">
              {t("mark.retake")}
            </AppText>
          )}
        </View>
        {onDownload && (
          <IconButton
            icon={Download}
            label={t("detail.downloadFile", { name: label })}
            onPress={onDownload}
            style={styles.download}
          />
        )}
      </Row>
    </View>
  );
}

interface UnloadedPhotoTileProps {
  readonly slot: PhotoSlot;
  readonly reservesDownloadRow: boolean;
}

/** The size of an `OrderPhotoTile`, so that the layout stays still when the photos load. */
export function UnloadedPhotoTile({
  slot,
  reservesDownloadRow,
}: UnloadedPhotoTileProps): ReactElement {
  return (
    <View style={styles.tile}>
      <View style={[styles.frame, styles.image, styles.unloaded]} />
      <Row style={reservesDownloadRow && styles.downloadRow}>
        <AppText variant="pill" color="muted" style={layoutStyles.fill}>
          {formatMediaKind(slot)}
        </AppText>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { gap: 2 },
  frame: { borderRadius: radii.field },
  image: { aspectRatio: 3 / 4 },
  unloaded: { backgroundColor: colors.quietFill },
  downloadRow: { minHeight: metrics.touchTarget },
  replaced: { opacity: 0.5 },
  retakeAsked: { borderColor: colors.danger, borderWidth: 2 },
  // Aligns the icon, not its touch target, with the photo's edge.
  download: { marginLeft: -space.lg, marginRight: -space.sm },
});
