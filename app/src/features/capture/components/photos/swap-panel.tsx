import { PHOTO_SLOTS, type PhotoSlot } from "@solewright/domain";
import X from "lucide-react-native/icons/x";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import {
  AppText,
  cardStyles,
  IconButton,
  layoutStyles,
  Row,
  StoredImage,
  Touchable,
} from "../../../../components";
import type { Draft } from "../../../../core/drafts";
import { colors, radii, space } from "../../../../theme/tokens";
import { useFocusWhen } from "../../hooks/use-focus-when";
import { SlotDrawing } from "../drawings/slot-drawing";

interface SwapPanelProps {
  readonly slot: PhotoSlot;
  readonly media: Draft["media"];
  readonly onSelect: (otherSlot: PhotoSlot) => void;
  readonly onCancel: () => void;
}

export function SwapPanel({
  slot,
  media,
  onSelect,
  onCancel,
}: SwapPanelProps): ReactElement {
  const { t } = useTranslation(["capture", "labels"]);
  const cancelRef = useFocusWhen(true);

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
    <ScrollView style={styles.panel} contentContainerStyle={cardStyles.content}>
      <Row>
        <View style={layoutStyles.fill}>
          <AppText variant="heading" headingLevel={2}>
            {t("swap.title")}
          </AppText>
          <AppText variant="secondary" color="muted">
            {t("swap.message")}
          </AppText>
        </View>
        <IconButton
          ref={cancelRef}
          icon={X}
          label={t("swap.cancel")}
          onPress={onCancel}
        />
      </Row>
      <Row wraps>{PHOTO_SLOTS.map(renderOption)}</Row>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  panel: { backgroundColor: colors.card, borderRadius: radii.card },
  option: {
    alignItems: "center",
    alignSelf: "stretch",
    flexBasis: "45%",
    flexDirection: "row",
    flexGrow: 1,
    gap: space.sm,
    padding: 6,
  },
  thumbnail: { borderRadius: radii.small, height: 48, width: 36 },
  label: { flex: 1 },
});
