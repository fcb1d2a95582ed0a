import type { PhotoSlot } from "@solewright/domain";
import Check from "lucide-react-native/icons/check";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { StoredImage, Touchable } from "../../../../components";
import { colors, radii, space } from "../../../../theme/tokens";
import type { RunOptions, RunState } from "../../store/run-store";
import { SlotDrawing } from "../drawings/slot-drawing";

interface StripSlotProps {
  readonly slot: PhotoSlot;
  readonly path: string | undefined;
  readonly isSaving: boolean;
  readonly isCurrent: boolean;
  readonly disabled: boolean;
  readonly onSelect: (slot: PhotoSlot) => void;
}

const StripSlot = memo(function StripSlot({
  slot,
  path,
  isSaving,
  isCurrent,
  disabled,
  onSelect,
}: StripSlotProps): ReactElement {
  const { t } = useTranslation("capture");
  const storedState = path ? "saved" : "empty";
  const state = isSaving ? "saving" : storedState;

  return (
    <Touchable
      role="radio"
      aria-checked={isCurrent}
      aria-label={t(`strip.${state}`, { label: t(`slotTitle.${slot}`) })}
      disabled={disabled}
      onPress={() => onSelect(slot)}
      style={[styles.slot, isCurrent && styles.currentSlot]}
    >
      {state === "empty" && (
        <SlotDrawing
          slot={slot}
          color={isCurrent ? colors.guide : colors.mutedOnDark}
          strokeWidth={10}
        />
      )}
      {isSaving && <ActivityIndicator aria-hidden color={colors.onDark} />}
      {!isSaving && path !== undefined && (
        <>
          <StoredImage
            image={{ path }}
            style={[StyleSheet.absoluteFill, styles.photo]}
          />
          <View style={styles.check}>
            <Check size={12} strokeWidth={3} color={colors.darkPage} />
          </View>
        </>
      )}
    </Touchable>
  );
});

interface SlotStripProps extends Omit<RunOptions, "initialSlot"> {
  readonly run: RunState;
  readonly disabled: boolean;
}

export function SlotStrip({
  slots,
  photos,
  preparingSlots = [],
  run,
  disabled,
}: SlotStripProps): ReactElement {
  const { t } = useTranslation("capture");
  const savingSlots = [
    ...preparingSlots,
    ...run.savingShots.map(({ slot }) => slot),
  ];
  return (
    <View role="radiogroup" aria-label={t("strip.label")} style={styles.strip}>
      {slots.map((slot) => (
        <StripSlot
          key={slot}
          slot={slot}
          path={photos[slot]?.path}
          isSaving={savingSlots.includes(slot)}
          isCurrent={slot === run.currentSlot}
          disabled={disabled}
          onSelect={run.selectSlot}
        />
      ))}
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
