import type { PhotoSlot } from "@solewright/domain";
import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { colors } from "../../../../theme/tokens";
import { SLOT_GUIDES, type GuideOrientation } from "../../domain/guides";
import { FigureGroup, GUIDE_FIGURES, GuideCanvas } from "./slot-drawing";

interface GuideOverlayProps extends GuideOrientation {
  readonly slot: PhotoSlot;
  readonly strokeWidth?: number;
}

/** A bright line over a dark halo, which keeps it visible on white paper. */
export const GuideOverlay = memo(function GuideOverlay({
  slot,
  strokeWidth = 2.5,
  ...orientation
}: GuideOverlayProps): ReactElement {
  const figures = GUIDE_FIGURES[SLOT_GUIDES[slot].view];
  return (
    <View style={[StyleSheet.absoluteFill, styles.overlay]}>
      <GuideCanvas {...orientation}>
        <FigureGroup
          figures={figures}
          color={colors.scrim}
          strokeWidth={strokeWidth * 2}
        />
        <FigureGroup
          figures={figures}
          color={colors.guide}
          strokeWidth={strokeWidth}
        />
      </GuideCanvas>
    </View>
  );
});

const styles = StyleSheet.create({ overlay: { pointerEvents: "none" } });
