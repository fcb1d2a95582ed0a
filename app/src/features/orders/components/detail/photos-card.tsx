import { GUIDED_SLOTS } from "@solewright/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Card, Notice } from "../../../../components";
import { useCurrentUser } from "../../../../core/auth/use-session";
import { useIsOnline } from "../../../../core/connectivity/use-is-online";
import { space } from "../../../../theme/tokens";
import { getPhotoState, listSlotPhotos } from "../../domain/order-photos";
import type { KnownOrder } from "../../hooks/use-known-order";
import { useMediaExport } from "../../hooks/use-media-export";
import { usePhotoViewer } from "./order-photo-viewer";
import { OrderPhotoTile, UnloadedPhotoTile } from "./photo-tile";
import { getCellWidth } from "./scaled-width-view";

/** Even counts keep the left and right photo of each view side by side. */
const COLUMN_COUNTS = [6, 4];
const MIN_COLUMN_COUNT = 2;
const MIN_CELL_WIDTHS = { plain: 72, withDownload: 125 };

interface PhotosCardProps {
  readonly order: KnownOrder;
  readonly scaledWidth: number;
}

export function PhotosCard({
  order,
  scaledWidth,
}: PhotosCardProps): ReactElement {
  const { t } = useTranslation("orders");
  const isLab = useCurrentUser().role === "manufacturer";
  const openPhoto = usePhotoViewer(order.id);
  const exportMedia = useMediaExport(order);
  const isOnline = useIsOnline();
  if (order.isPartial && !isOnline)
    return <Notice tone="neutral" message={t("detail.partial")} />;

  const minCellWidth = isLab
    ? MIN_CELL_WIDTHS.withDownload
    : MIN_CELL_WIDTHS.plain;
  const columnCount =
    COLUMN_COUNTS.find((count) => count * minCellWidth <= scaledWidth) ??
    MIN_COLUMN_COUNT;
  const cellStyle = [styles.cell, { width: getCellWidth(columnCount) }];

  return (
    <Card
      role="region"
      aria-label={t("detail.photos")}
      title={isLab ? undefined : t("detail.photos")}
      style={isLab && styles.labCard}
    >
      <View style={styles.grid}>
        {order.isPartial &&
          GUIDED_SLOTS.map((slot) => (
            <View key={slot} style={cellStyle}>
              <UnloadedPhotoTile slot={slot} reservesDownloadRow={isLab} />
            </View>
          ))}
        {listSlotPhotos(order).map((media) => (
          <View key={media.id} style={cellStyle}>
            <OrderPhotoTile
              media={media}
              state={getPhotoState(order, media)}
              onOpen={() => openPhoto(media.id)}
              onDownload={
                isLab ? () => exportMedia(media, "saveFile") : undefined
              }
            />
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  labCard: { paddingBottom: space.xs },
  grid: {
    flexDirection: "row",
    flexWrap: "wrap",
    marginHorizontal: -space.xs,
    rowGap: space.sm,
  },
  cell: { paddingHorizontal: space.xs },
});
