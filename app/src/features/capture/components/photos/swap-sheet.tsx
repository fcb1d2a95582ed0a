import { PHOTO_SLOTS, type PhotoSlot } from "@solewright/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import {
  AppText,
  cardStyles,
  Row,
  Sheet,
  StoredImage,
  Touchable,
} from "../../../../components";
import type { Draft } from "../../../../core/drafts";
import { radii, space } from "../../../../theme/tokens";
import { SlotDrawing } from "../drawings/slot-drawing";

interface SwapSheetProps {
  readonly slot: PhotoSlot;
  readonly media: Draft["media"];
  readonly onSelect: (otherSlot: PhotoSlot) => void;
  readonly onClose: () => void;
}

export function SwapSheet({
  slot,
  media,
  onSelect,
  onClose,
}: SwapSheetProps): ReactElement {
  const { t } = useTranslation(["capture", "labels"]);

  function renderOption(option: PhotoSlot): ReactElement {
    const photo = media[option];
    return (
      <Touchable
        key={option}
        disabled={option === slot}
        onPress={() => onSelect(option)}
        style={[cardStyles.surface, styles.option]}
      >
        {photo ? (
          <StoredImage image={{ path: photo.path }} style={styles.thumbnail} />
        ) : (
          <View style={styles.thumbnail}>
            <SlotDrawing slot={option} strokeWidth={10} />
          </View>
        )}
        <AppText variant="label" style={styles.label}>
          {t(`labels:mediaKind.${option}`)}
        </AppText>
      </Touchable>
    );
  }

  return (
    <Sheet title={t("swap.title")} onClose={onClose}>
      <AppText color="muted">
        {t("swap.message", { label: t(`labels:mediaKind.${slot}`) })}
      </AppText>
      <Row wraps>{PHOTO_SLOTS.map(renderOption)}</Row>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  option: {
    alignItems: "center",
    alignSelf: "stretch",
    flexBasis: "45%",
    flexDirection: "row",
    flexGrow: 1,
    gap: space.sm,
    padding: space.sm,
  },
  thumbnail: { borderRadius: radii.small, height: 56, width: 42 },
  label: { flex: 1 },
});
