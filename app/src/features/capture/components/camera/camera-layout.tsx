import { useState, type ReactElement, type ReactNode } from "react";
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { layoutStyles } from "../../../../components";
import { fitInside, VIEWFINDER_ASPECT_RATIO } from "../../../../core/device";
import { colors, radii, space } from "../../../../theme/tokens";

/** On a shorter screen the mode switch would shrink the viewfinder, and is only in the help. */
const TALL_SCREEN_MIN_HEIGHT = 740;
const PANEL_WIDTH = 360;

interface CameraLayoutProps {
  readonly hint: ReactNode;
  readonly strip: ReactNode;
  readonly modeSwitch: ReactNode;
  /** Pinned, while large text makes the three above scroll. */
  readonly controls: ReactNode;
  /** Replaces all four of the above. */
  readonly review: ReactNode;
  /** Layers of the viewfinder. */
  readonly children: ReactNode;
}

/** The controls go below the viewfinder, or beside it on a landscape screen. */
export function CameraLayout({
  hint,
  strip,
  modeSwitch,
  controls,
  review,
  children,
}: CameraLayoutProps): ReactElement {
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const [stageSize, setStageSize] = useState({ width: 0, height: 0 });
  const isLandscape = width > height;
  const isTall = height - insets.top - insets.bottom >= TALL_SCREEN_MIN_HEIGHT;
  const viewfinderSize = fitInside(
    { width: VIEWFINDER_ASPECT_RATIO, height: 1 },
    stageSize,
  );
  const stageBasis = isLandscape
    ? height * VIEWFINDER_ASPECT_RATIO
    : (width - 2 * space.lg) / VIEWFINDER_ASPECT_RATIO;

  return (
    <View style={[styles.layout, isLandscape && styles.landscapeLayout]}>
      <View
        style={[styles.stage, { flexBasis: stageBasis }]}
        onLayout={({ nativeEvent }) => setStageSize(nativeEvent.layout)}
      >
        <View style={[styles.viewfinder, viewfinderSize]}>{children}</View>
      </View>
      <View style={isLandscape ? styles.sidePanel : styles.bottomPanel}>
        <ScrollView
          alwaysBounceVertical={false}
          contentContainerStyle={[
            styles.column,
            layoutStyles.grow,
            isTall && styles.tallColumn,
          ]}
        >
          {review || (
            <>
              {hint}
              {strip}
              {isTall && <View style={styles.modeSwitch}>{modeSwitch}</View>}
            </>
          )}
        </ScrollView>
        {!review && <View style={styles.column}>{controls}</View>}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  layout: { flex: 1 },
  landscapeLayout: { flexDirection: "row", justifyContent: "center" },
  stage: {
    alignItems: "center",
    flexShrink: 1,
    justifyContent: "center",
    marginHorizontal: space.lg,
  },
  viewfinder: {
    backgroundColor: colors.fillOnDark,
    borderRadius: radii.card,
    overflow: "hidden",
    position: "absolute",
  },
  bottomPanel: { flexGrow: 1, maxHeight: "55%" },
  sidePanel: { alignSelf: "center", maxHeight: "100%", width: PANEL_WIDTH },
  column: {
    alignSelf: "center",
    maxWidth: 440,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    width: "100%",
  },
  tallColumn: { gap: space.sm },
  modeSwitch: { flexGrow: 1, justifyContent: "center" },
});
