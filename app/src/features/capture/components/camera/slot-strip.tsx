import type { PhotoSlot } from "@solewright/domain";
import Check from "lucide-react-native/icons/check";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { StoredImage, Touchable } from "../../../../components";
import { colors, radii, space } from "../../../../theme/tokens";
import type { RunOptions, RunState } from "../../store/run-store";
import { SlotDrawing } from "../drawings/slot-drawing";

interface SlotStripProps extends Pick<RunOptions, "slots" | "photos"> {
  readonly run: RunState;
  readonly isLocked: boolean;
}

export function SlotStrip({
  slots,
  photos,
  run,
  isLocked,
}: SlotStripProps): ReactElement {
  const { t } = useTranslation("capture");

  function renderSlot(slot: PhotoSlot): ReactElement {
    const isCurrent = slot === run.currentSlot;
    const photo = photos[slot];
    const storedState = photo ? "saved" : "empty";
    const state = run.savingShots.some((shot) => shot.slot === slot)
      ? "saving"
      : storedState;

    return (
      <Touchable
        key={slot}
        role="radio"
        aria-checked={isCurrent}
        aria-label={t(`strip.${state}`, { label: t(`slotTitle.${slot}`) })}
        disabled={isLocked}
        onPress={() => run.selectSlot(slot)}
        style={[styles.slot, isCurrent && styles.currentSlot]}
      >
        {state === "empty" && (
          <SlotDrawing
            slot={slot}
            color={isCurrent ? colors.guide : colors.mutedOnDark}
            strokeWidth={10}
          />
        )}
        {state === "saving" && (
          <ActivityIndicator aria-hidden color={colors.onDark} />
        )}
        {state === "saved" && photo && (
          <>
            <StoredImage
              image={{ path: photo.path }}
              style={[StyleSheet.absoluteFill, styles.photo]}
            />
            <View style={styles.check}>
              <Check size={12} strokeWidth={3} color={colors.darkPage} />
            </View>
          </>
        )}
      </Touchable>
    );
  }

  return (
    <View role="radiogroup" aria-label={t("strip.label")} style={styles.strip}>
      {slots.map(renderSlot)}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: "row", gap: "1.6%", justifyContent: "center" },
  slot: {
    backgroundColor: colors.fillOnDark,
    borderColor: colors.outlineOnDark,
    borderRadius: 10,
    borderWidth: 1,
    flexShrink: 1,
    height: 60,
    justifyContent: "center",
    width: 46,
  },
  currentSlot: { borderColor: colors.guide, borderWidth: 2 },
  photo: { backgroundColor: colors.transparent, borderRadius: radii.small },
  check: {
    backgroundColor: colors.successOnDark,
    borderRadius: radii.round,
    padding: 2,
    position: "absolute",
    right: -2,
    top: -space.xs,
  },
});
