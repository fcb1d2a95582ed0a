import { useEffect, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import Svg, { Circle, Text as SvgText } from "react-native-svg";
import { useDebouncedValue } from "../../../../components";
import { colors, textStyles } from "../../../../theme/tokens";
import { TIMER_SECONDS } from "../../hooks/use-countdown";
import { ProgressArc } from "../drawings/progress-arc";

const FLASH_DURATION_MS = 120;

/** Scales with the viewfinder, so that it can be read from standing height. */
export function CountdownDigits({
  secondsLeft,
}: {
  readonly secondsLeft: number | null;
}): ReactElement | null {
  const { t } = useTranslation("capture");
  if (secondsLeft === null) return null;
  return (
    <View
      accessible
      role="timer"
      aria-label={t("timer.secondsLeft", { count: secondsLeft })}
      style={styles.countdown}
    >
      <Svg aria-hidden width="100%" height="100%" viewBox="-50 -50 100 100">
        <Circle r={50} fill={colors.darkPage} opacity={0.85} />
        <ProgressArc
          radius={44}
          fraction={secondsLeft / TIMER_SECONDS}
          color={colors.guide}
          strokeWidth={4}
        />
        <SvgText
          y={19}
          textAnchor="middle"
          fontSize={54}
          fontFamily={textStyles.display.fontFamily}
          fill={colors.onDark}
        >
          {secondsLeft}
        </SvgText>
      </Svg>
    </View>
  );
}

/**
 * Dims the viewfinder at the shutter, and adds a spinner when the photo is slow to
 * arrive. It does not fade: in Chromium, a scripted animation delays JPEG encoding.
 */
export function ShutterFlash({
  isBusy,
}: {
  readonly isBusy: boolean;
}): ReactElement | null {
  const [isVisible, setIsVisible] = useState(false);
  const isSlow = useDebouncedValue(isBusy) && isBusy;
  if (isBusy && !isVisible) setIsVisible(true);

  useEffect(() => {
    if (isBusy) return;
    const timer = setTimeout(() => setIsVisible(false), FLASH_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isBusy]);

  if (!isVisible) return null;
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.flash]}>
      {isSlow && <ActivityIndicator size="large" color={colors.onDark} />}
    </View>
  );
}

const styles = StyleSheet.create({
  countdown: {
    height: "38%",
    pointerEvents: "none",
    position: "absolute",
    top: "3%",
    width: "100%",
  },
  flash: {
    backgroundColor: colors.scrim,
    justifyContent: "center",
    pointerEvents: "none",
  },
});
