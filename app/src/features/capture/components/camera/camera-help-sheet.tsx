import type { PhotoSlot } from "@solewright/domain";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import {
  AppText,
  Button,
  layoutStyles,
  SegmentedControl,
  Sheet,
} from "../../../../components";
import { colors, radii, space } from "../../../../theme/tokens";
import {
  getGuideOrientation,
  PHOTOGRAPHERS,
  SLOT_GUIDES,
  type Photographer,
} from "../../domain/guides";
import { GuideOverlay } from "../drawings/guide-overlay";
import { PositionDrawing } from "../drawings/position-drawing";
import { PreparationTips } from "../preparation-tips";
import { NumberedSteps } from "./numbered-steps";
import { getSideNames } from "./side-names";

interface IllustrationProps {
  readonly caption: string;
  readonly backgroundColor: string;
  readonly children: ReactNode;
}

function Illustration({
  caption,
  backgroundColor,
  children,
}: IllustrationProps): ReactElement {
  return (
    <View style={styles.illustration}>
      <View style={[styles.drawing, { backgroundColor }]}>{children}</View>
      <AppText variant="secondary" color="muted" isCentered>
        {caption}
      </AppText>
    </View>
  );
}

interface CameraHelpSheetProps {
  readonly slot: PhotoSlot;
  readonly photographer: Photographer;
  readonly onPhotographerChange: (photographer: Photographer) => void;
  readonly onClose: () => void;
}

export function CameraHelpSheet({
  slot,
  photographer,
  onPhotographerChange,
  onClose,
}: CameraHelpSheetProps): ReactElement {
  const { t } = useTranslation("capture");
  const { view } = SLOT_GUIDES[slot];
  const steps = t(`guide.${view}.${photographer}.steps`, {
    returnObjects: true,
    ...getSideNames(slot),
  });

  return (
    <Sheet
      title={t(`slotTitle.${slot}`)}
      onClose={onClose}
      footer={
        <Button
          label={t("help.close")}
          onPress={onClose}
          style={layoutStyles.grow}
        />
      }
    >
      <SegmentedControl
        label={t("photographer.label")}
        options={PHOTOGRAPHERS}
        getOptionLabel={(option) => t(`photographer.${option}`)}
        value={photographer}
        onChange={onPhotographerChange}
      />
      <View style={styles.illustrations}>
        <Illustration
          caption={t("help.position")}
          backgroundColor={colors.page}
        >
          <PositionDrawing slot={slot} />
        </Illustration>
        <Illustration
          caption={t("help.result")}
          backgroundColor={colors.darkPage}
        >
          <GuideOverlay
            slot={slot}
            {...getGuideOrientation(slot, photographer, false)}
            strokeWidth={4}
          />
        </Illustration>
      </View>
      <NumberedSteps steps={steps} />
      {view !== "shoe" && <PreparationTips />}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  illustrations: { flexDirection: "row", gap: space.md },
  illustration: { flex: 1, gap: space.xs },
  drawing: { borderRadius: radii.card, height: 200 },
});
