import Ruler from "lucide-react-native/icons/ruler";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import {
  AppText,
  cardStyles,
  IconTile,
  ProductDrawing,
  Touchable,
} from "../../../../components";
import { useDraftSlot } from "../../../../core/drafts";
import { space } from "../../../../theme/tokens";
import type { BySlot } from "../../domain/photo-defects";
import type { TileProps } from "../../hooks/use-draft-photos";
import { describeSlot, formatEarlierDate } from "./slot-text";
import { SlotThumbnail } from "./slot-thumbnail";

const ICONS_BY_SLOT: BySlot<ReactElement> = {
  foot_scale: <IconTile icon={Ruler} />,
  shoe: (
    <IconTile>
      <ProductDrawing product="custom_shoe" size={38} />
    </IconTile>
  ),
};

export const OptionalSlotCard = memo(function OptionalSlotCard({
  draftId,
  slot,
  hasDefect,
  onOpen,
}: TileProps): ReactElement {
  const { t } = useTranslation(["capture", "labels"]);
  const status = useDraftSlot(draftId, slot);
  const { state, media } = status;
  const date = state === "done" ? formatEarlierDate(media) : undefined;

  return (
    <Touchable
      aria-label={describeSlot(slot, state)}
      onPress={() => onOpen(slot)}
      style={[cardStyles.surface, styles.card]}
    >
      {state === "empty" ? (
        ICONS_BY_SLOT[slot]
      ) : (
        <View style={styles.thumbnail}>
          <SlotThumbnail status={status} hasDefect={hasDefect} isCompact />
        </View>
      )}
      <View style={styles.text}>
        <AppText variant="bodyBold">{t(`labels:mediaKind.${slot}`)}</AppText>
        <AppText
          variant="secondary"
          color={state === "failed" ? "danger" : "muted"}
        >
          {date ?? t(`status.${state}`)}
        </AppText>
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  card: {
    alignItems: "center",
    flexDirection: "row",
    flexGrow: 1,
    gap: 10,
    maxWidth: "100%",
    minHeight: 66,
    minWidth: "48%",
    paddingHorizontal: 10,
    paddingVertical: space.xs,
  },
  thumbnail: { height: 52, marginHorizontal: 2.5, width: 39 },
  text: { flexShrink: 1 },
});
