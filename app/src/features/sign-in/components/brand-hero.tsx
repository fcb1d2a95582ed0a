import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import Svg, { Defs, LinearGradient, Stop } from "react-native-svg";
import {
  AppText,
  BrandMark,
  FOOT_PATHS,
  LineArt,
  Row,
  useIsWide,
} from "../../../components";
import { colors, space } from "../../../theme/tokens";

/** The part of the medial guide that holds the leg, the foot and the floor. */
const FOOT_BOUNDS = { x: 12, y: 72, width: 276, height: 226 };
const MAX_FOOT_HEIGHT = { narrow: 186, wide: 300 };
const FOOT_TO_WINDOW_HEIGHT = { narrow: 0.22, wide: 0.38 };

function FadingFoot({ height }: { readonly height: number }): ReactElement {
  const { x, y, ...size } = FOOT_BOUNDS;
  return (
    <Svg
      aria-hidden
      width="100%"
      height={height}
      viewBox={`${x} ${y} ${size.width} ${size.height}`}
      preserveAspectRatio="xMaxYMax meet"
    >
      <Defs>
        <LinearGradient
          id="leg-fade"
          gradientUnits="userSpaceOnUse"
          x1={0}
          x2={0}
          y1={y}
          y2={y + size.height / 3}
        >
          <Stop offset={0} stopColor={colors.guide} stopOpacity={0} />
          <Stop offset={1} stopColor={colors.guide} stopOpacity={0.7} />
        </LinearGradient>
      </Defs>
      <LineArt
        paths={FOOT_PATHS.medial}
        color="url(#leg-fade)"
        strokeWidth={2.5}
      />
    </Svg>
  );
}

export function BrandHero(): ReactElement {
  const { t } = useTranslation(["signIn", "common"]);
  const layout = useIsWide() ? "wide" : "narrow";
  const { height } = useWindowDimensions();
  return (
    <View style={styles.hero}>
      <Row style={styles.artwork}>
        <BrandMark size={60} />
        <View style={styles.foot}>
          <FadingFoot
            height={Math.min(
              MAX_FOOT_HEIGHT[layout],
              height * FOOT_TO_WINDOW_HEIGHT[layout],
            )}
          />
        </View>
      </Row>
      <AppText
        variant="display"
        color="onDark"
        allowFontScaling={false}
        style={styles.wordmark}
      >
        {t("common:appName")}
      </AppText>
      <AppText variant="lead" color="mutedOnDark">
        {t("tagline")}
      </AppText>
    </View>
  );
}

export function BrandBar(): ReactElement {
  const { t } = useTranslation();
  return (
    <Row gap="md" style={styles.bar}>
      <BrandMark size={36} />
      <AppText variant="figure" color="onDark">
        {t("appName")}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  hero: { gap: space.xs, paddingBottom: space.xl },
  artwork: { marginBottom: space.md },
  foot: { flex: 1, marginRight: -space.md },
  // The wordmark is a logo: at twice its size it would break mid-word.
  wordmark: { fontSize: 32, lineHeight: 40 },
  bar: { paddingVertical: space.md },
});
