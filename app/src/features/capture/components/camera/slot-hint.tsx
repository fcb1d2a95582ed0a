import type { PhotoSlot } from "@solewright/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../../../components";
import { SLOT_GUIDES, type Photographer } from "../../domain/guides";
import { getSideNames } from "./side-names";

interface SlotHintProps {
  readonly slot: PhotoSlot;
  readonly photographer: Photographer;
  readonly isCountingDown: boolean;
}

export function SlotHint({
  slot,
  photographer,
  isCountingDown,
}: SlotHintProps): ReactElement {
  const { t } = useTranslation("capture");
  const { view } = SLOT_GUIDES[slot];
  return (
    <View style={styles.hint}>
      <AppText color="onDark" isCentered>
        {isCountingDown
          ? t("timer.hint")
          : t(`guide.${view}.${photographer}.hint`, getSideNames(slot))}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  // Two lines high, so that the viewfinder keeps its size from one slot to the next.
  hint: {
    justifyContent: "center",
    minHeight: 56,
    paddingVertical: 6,
  },
});
