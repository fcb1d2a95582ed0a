import { PRODUCTS } from "@solewright/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import Svg, { Defs, LinearGradient, Stop } from "react-native-svg";
import {
  AppText,
  BrandMark,
  FOOT_PATHS,
  LineArt,
  ProductDrawing,
  Row,
} from "../../../components";
import { colors, space } from "../../../theme/tokens";

/** The part of the medial guide that holds the leg, the foot and the floor. */
const FOOT_BOUNDS = { x: 12, y: 72, width: 276, height: 226 };
const MAX_HERO_FOOT_HEIGHT = 186;
const MAX_PANEL_FOOT_HEIGHT = 340;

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

/** Its tracking keeps the word on one line with large text. */
function Wordmark(): ReactElement {
  const { t } = useTranslation();
  return (
    <AppText variant="display" color="onDark" style={styles.wordmark}>
      {t("appName")}
    </AppText>
  );
}

function Tagline(): ReactElement {
  const { t } = useTranslation("signIn");
  return (
    <AppText variant="lead" color="mutedOnDark">
      {t("tagline")}
    </AppText>
  );
}

/** Above the form on a narrow screen. */
export function BrandHero(): ReactElement {
  const { height } = useWindowDimensions();
  return (
    <View style={styles.hero}>
      <Row style={styles.artwork}>
        <BrandMark size={60} />
        <View style={styles.foot}>
          <FadingFoot height={Math.min(MAX_HERO_FOOT_HEIGHT, height * 0.22)} />
        </View>
      </Row>
      <Wordmark />
      <Tagline />
    </View>
  );
}

/** Beside the form on a wide screen. */
export function BrandPanel(): ReactElement {
  const { height } = useWindowDimensions();
  return (
    <View style={styles.panel}>
      <FadingFoot height={Math.min(MAX_PANEL_FOOT_HEIGHT, height * 0.42)} />
      <Row wraps gap="lg">
        <BrandMark size={52} />
        <Wordmark />
      </Row>
      <Tagline />
      <Row gap="xl">
        {PRODUCTS.map((product) => (
          <ProductDrawing
            key={product}
            product={product}
            size={72}
            color={colors.guide}
          />
        ))}
      </Row>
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
  panel: { gap: space.lg },
  wordmark: { letterSpacing: -1 },
  bar: { paddingVertical: space.md },
});
