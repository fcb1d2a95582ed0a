import type { OrderDetail } from "@solewright/domain";
import Download from "lucide-react-native/icons/download";
import FileText from "lucide-react-native/icons/file-text";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import {
  AppText,
  Card,
  IconButton,
  IconTile,
  layoutStyles,
  Row,
  StoredImage,
  Touchable,
} from "../../../../components";
import { formatByteCount } from "../../../../core/i18n/text-formats";
import { radii, space } from "../../../../theme/tokens";
import { formatMediaLabel } from "../../domain/order-formats";
import { isImage } from "../../domain/order-photos";
import { useMediaExport } from "../../hooks/use-media-export";
import { usePhotoViewer } from "./order-photo-viewer";

export function PressureScanCard({
  order,
}: {
  readonly order: OrderDetail;
}): ReactElement | null {
  const { t } = useTranslation("orders");
  const openPhoto = usePhotoViewer(order.id);
  const exportMedia = useMediaExport(order);
  const media = order.media.find(({ id }) => id === order.pressureScanId);
  if (!media) return null;

  const label = formatMediaLabel(media);
  const isImageScan = isImage(media);
  return (
    <Card>
      <Row>
        <Touchable
          onPress={() =>
            isImageScan ? openPhoto(media.id) : exportMedia(media, "openFile")
          }
          style={styles.file}
        >
          {isImageScan ? (
            <StoredImage
              image={{ media, size: "thumb" }}
              style={styles.thumbnail}
            />
          ) : (
            <IconTile icon={FileText} size={60} />
          )}
          <View style={layoutStyles.fill}>
            <AppText variant="heading">{label}</AppText>
            <AppText variant="secondary" color="muted">
              {t(isImageScan ? "detail.scanImage" : "detail.scanPdf", {
                size: formatByteCount(media.bytes),
              })}
            </AppText>
          </View>
        </Touchable>
        <IconButton
          icon={Download}
          label={t("detail.downloadFile", { name: label })}
          onPress={() => exportMedia(media, "saveFile")}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  file: {
    alignItems: "center",
    borderRadius: radii.field,
    flex: 1,
    flexDirection: "row",
    gap: space.md,
  },
  thumbnail: { height: 80, width: 60 },
});
