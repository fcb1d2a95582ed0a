import FileText from "lucide-react-native/icons/file-text";
import Trash from "lucide-react-native/icons/trash";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import {
  AppText,
  Card,
  layoutStyles,
  Row,
  showFailure,
  StoredImage,
  TextButton,
  Touchable,
} from "../../../../components";
import { useDevice } from "../../../../core/device";
import type { DraftMedia, SlotStatus } from "../../../../core/drafts";
import { formatByteCount, joinParts } from "../../../../core/i18n/text-formats";
import { colors, radii, space } from "../../../../theme/tokens";
import { UploadBadge } from "../photos/upload-badge";
import { PhotoViewer } from "../viewer/photo-viewer";

function ImagePreview({ id, path }: DraftMedia): ReactElement {
  const { t } = useTranslation(["capture", "labels"]);
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  const photo = {
    id,
    label: t("labels:mediaKind.pressure_scan"),
    image: { path },
  };
  return (
    <>
      <Touchable
        aria-label={t("scan.view")}
        onPress={() => setIsViewerOpen(true)}
      >
        <StoredImage image={photo.image} style={styles.image} />
      </Touchable>
      {isViewerOpen && (
        <PhotoViewer
          photos={[photo]}
          initialId={id}
          onClose={() => setIsViewerOpen(false)}
        />
      )}
    </>
  );
}

function PdfPreview({ path, mime }: DraftMedia): ReactElement {
  const { t } = useTranslation("capture");
  const { exporter } = useDevice();
  return (
    <Touchable
      onPress={() =>
        void exporter
          .openFile({ path, mime, fileName: "pressure-scan.pdf" })
          .catch(showFailure)
      }
      style={styles.placeholder}
    >
      <FileText size={44} strokeWidth={1.5} color={colors.action} />
      <AppText variant="bodyStrong" color="action">
        {t("scan.openPdf")}
      </AppText>
    </Touchable>
  );
}

interface ScanCardProps {
  readonly status: SlotStatus;
  readonly onRemove: () => void;
}

export function ScanCard({ status, onRemove }: ScanCardProps): ReactElement {
  const { t } = useTranslation(["capture", "common", "labels"]);
  const media = status.state === "preparing" ? undefined : status.media;

  return (
    <Card>
      {status.state === "preparing" && (
        <ActivityIndicator
          aria-hidden
          size="large"
          color={colors.action}
          style={styles.placeholder}
        />
      )}
      {media?.mime === "image/jpeg" && <ImagePreview {...media} />}
      {media?.mime === "application/pdf" && <PdfPreview {...media} />}
      <View>
        <AppText variant="bodyBold" numberOfLines={2}>
          {media?.displayName || t("labels:mediaKind.pressure_scan")}
        </AppText>
        <Row style={styles.statusRow}>
          <UploadBadge status={status} size={18} />
          <AppText
            role="status"
            variant="secondary"
            color="muted"
            style={layoutStyles.fill}
          >
            {joinParts([
              t(`status.${status.state}`),
              media && formatByteCount(media.bytes),
            ])}
          </AppText>
          <TextButton
            icon={Trash}
            color="danger"
            label={t("common:remove")}
            onPress={onRemove}
          />
        </Row>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  image: { height: 220 },
  placeholder: {
    alignItems: "center",
    backgroundColor: colors.actionTint,
    borderRadius: radii.field,
    gap: space.xs,
    justifyContent: "center",
    minHeight: 132,
  },
  statusRow: { marginBottom: -space.sm, marginTop: -space.xs },
});
