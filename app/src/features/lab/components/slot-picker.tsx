import {
  getSlotHistory,
  PHOTO_SLOTS,
  type OrderDetail,
  type PhotoSlot,
} from "@solewright/domain";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import {
  AppText,
  cardStyles,
  FieldFrame,
  layoutStyles,
  SelectionMark,
  StoredImage,
  Touchable,
  type FieldTexts,
} from "../../../components";
import { colors, radii, space } from "../../../theme/tokens";
import { SlotDrawing } from "../../capture";
import { formatMediaKind } from "../../orders";

interface SlotPickerProps extends FieldTexts {
  readonly order: OrderDetail;
  readonly value: readonly PhotoSlot[];
  readonly maxCount: number;
  readonly onChange: (slots: PhotoSlot[]) => void;
}

/** Every slot with its newest photo. An empty optional slot can be asked for too. */
export function SlotPicker({
  order,
  value,
  maxCount,
  onChange,
  ...texts
}: SlotPickerProps): ReactElement {
  function toggleSlot(toggledSlot: PhotoSlot): void {
    onChange(
      PHOTO_SLOTS.filter((slot) =>
        slot === toggledSlot ? !value.includes(slot) : value.includes(slot),
      ),
    );
  }

  return (
    <FieldFrame {...texts}>
      <View role="group" aria-label={texts.label} style={styles.grid}>
        {PHOTO_SLOTS.map((slot) => {
          const media = getSlotHistory(order, slot).at(-1);
          const isSelected = value.includes(slot);
          return (
            <Touchable
              key={slot}
              role="checkbox"
              aria-checked={isSelected}
              disabled={!isSelected && value.length >= maxCount}
              onPress={() => toggleSlot(slot)}
              style={[styles.option, isSelected && cardStyles.selected]}
            >
              {media ? (
                <StoredImage
                  image={{ media, size: "thumb" }}
                  style={styles.thumbnail}
                />
              ) : (
                <View style={styles.thumbnail}>
                  <SlotDrawing slot={slot} />
                </View>
              )}
              <AppText variant="label" style={layoutStyles.fill}>
                {formatMediaKind(slot)}
              </AppText>
              <SelectionMark shape="checkbox" isSelected={isSelected} />
            </Touchable>
          );
        })}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
  option: {
    alignItems: "center",
    borderColor: colors.cardOutline,
    borderRadius: radii.field,
    borderWidth: 1,
    flexBasis: 160,
    flexDirection: "row",
    flexGrow: 1,
    gap: space.sm,
    minWidth: "40%",
    padding: space.xs,
    paddingRight: space.sm,
  },
  thumbnail: {
    backgroundColor: colors.actionTint,
    borderRadius: radii.small,
    height: 52,
    width: 39,
  },
});
