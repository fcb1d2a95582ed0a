import Images from "lucide-react-native/icons/images";
import Timer from "lucide-react-native/icons/timer";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Row, Touchable } from "../../../../components";
import { colors, radii } from "../../../../theme/tokens";
import { TIMER_SECONDS, type Countdown } from "../../hooks/use-countdown";
import { useFocusWhen } from "../../hooks/use-focus-when";
import { RoundAction } from "../round-action";

interface ShutterControlsProps {
  readonly isReady: boolean;
  readonly isTimerOn: boolean;
  readonly countdown: Countdown;
  readonly onTakePhoto: () => void;
  readonly onOpenGallery: () => void;
  readonly onTimerChange: (isTimerOn: boolean) => void;
}

export function ShutterControls({
  isReady,
  isTimerOn,
  countdown,
  onTakePhoto,
  onOpenGallery,
  onTimerChange,
}: ShutterControlsProps): ReactElement {
  const { t } = useTranslation("capture");
  const shutterRef = useFocusWhen(isReady);
  const isCountingDown = countdown.secondsLeft !== null;
  const timerAction = isCountingDown
    ? { label: t("timer.stop"), onPress: countdown.cancel }
    : { label: t("timer.start"), onPress: countdown.start };
  const shutterAction = isTimerOn
    ? timerAction
    : { label: t("camera.shutter"), onPress: onTakePhoto };

  return (
    <Row>
      <View style={styles.side}>
        <RoundAction
          icon={Images}
          label={t("gallery")}
          disabled={isCountingDown}
          onPress={onOpenGallery}
        />
      </View>
      <Touchable
        ref={shutterRef}
        aria-label={shutterAction.label}
        disabled={!isReady}
        onPress={shutterAction.onPress}
        style={styles.shutterRing}
      >
        <View style={isCountingDown ? styles.stopSquare : styles.shutterDisc}>
          {isTimerOn && !isCountingDown && (
            <Timer size={28} color={colors.darkPage} />
          )}
        </View>
      </Touchable>
      <View style={styles.side}>
        <RoundAction
          role="switch"
          aria-checked={isTimerOn}
          icon={Timer}
          label={
            isTimerOn
              ? t("timer.on", { seconds: TIMER_SECONDS })
              : t("timer.off")
          }
          isActive={isTimerOn}
          disabled={isCountingDown}
          onPress={() => onTimerChange(!isTimerOn)}
        />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  side: { alignItems: "center", flex: 1 },
  shutterRing: {
    alignItems: "center",
    borderColor: colors.onDark,
    borderRadius: radii.round,
    borderWidth: 4,
    height: 78,
    justifyContent: "center",
    width: 78,
  },
  shutterDisc: {
    alignItems: "center",
    backgroundColor: colors.guide,
    borderRadius: radii.round,
    height: 60,
    justifyContent: "center",
    width: 60,
  },
  stopSquare: {
    backgroundColor: colors.dangerOnDark,
    borderRadius: 6,
    height: 30,
    width: 30,
  },
});
