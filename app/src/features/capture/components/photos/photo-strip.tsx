import { GUIDED_SLOTS, OPTIONAL_SLOTS } from "@solewright/domain";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useFilledKinds } from "../../../../core/drafts";
import { metrics, space } from "../../../../theme/tokens";
import {
  useDraftPhotos,
  type DraftPhotosProps,
} from "../../hooks/use-draft-photos";
import { DraftPhotoViewer } from "./draft-photo-viewer";
import { PhotoNotices } from "./photo-notices";
import { SlotTile } from "./slot-tile";

const CELL_PADDING = 3;

/** The row of a draft's photos on Review. */
export function PhotoStrip(props: DraftPhotosProps): ReactElement {
  const photos = useDraftPhotos(props);
  const filledKinds = useFilledKinds(props.draftId);
  const slots = [
    ...GUIDED_SLOTS,
    ...OPTIONAL_SLOTS.filter((slot) => filledKinds.includes(slot)),
  ];

  return (
    <View style={styles.content}>
      <View style={styles.cells}>
        {slots.map((slot) => (
          <View key={slot} style={styles.cell}>
            <SlotTile {...photos.getTileProps(slot)} isCompact />
          </View>
        ))}
      </View>
      <PhotoNotices photos={photos} />
      {photos.viewedSlot && (
        <DraftPhotoViewer photos={photos} initialSlot={photos.viewedSlot} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: space.md },
  cells: {
    flexDirection: "row",
    flexWrap: "wrap",
    margin: -CELL_PADDING,
    maxWidth: metrics.dialogWidth,
  },
  cell: { padding: CELL_PADDING, width: "16.6%" },
});
