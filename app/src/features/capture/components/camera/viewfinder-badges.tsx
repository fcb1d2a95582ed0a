import type { PhotoSlot } from "@solewright/domain";
import Camera from "lucide-react-native/icons/camera";
import Moon from "lucide-react-native/icons/moon";
import Sun from "lucide-react-native/icons/sun";
import {
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
  type RefObject,
} from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Svg, { Circle } from "react-native-svg";
import { AppText, Row } from "../../../../components";
import {
  useDevice,
  type CameraHandle,
  type Gravity,
} from "../../../../core/device";
import { colors, radii, space, type ColorName } from "../../../../theme/tokens";
import { isUnderexposed } from "../../domain/exposure";
import { isTakenFromAbove } from "../../domain/guides";
import { readLevel, type LevelReading } from "../../domain/level";

const LIGHT_SAMPLE_INTERVAL_MS = 600;
const ICON_SIZE = 16;
const CORNER_WIDTH_FRACTION = 0.34;

interface BadgeProps {
  readonly label: string;
  readonly color: ColorName;
  readonly corner: "top" | "bottom";
  readonly icon: ReactNode;
  /** Shows only the icon when the label would reach from the corner over the foot. */
  readonly isLabelOptional?: boolean;
}

function Badge({
  label,
  color,
  corner,
  icon,
  isLabelOptional,
}: BadgeProps): ReactElement {
  const [viewfinderWidth, setViewfinderWidth] = useState(Infinity);
  const [labelEnd, setLabelEnd] = useState(0);
  const showsLabel =
    !isLabelOptional || labelEnd <= viewfinderWidth * CORNER_WIDTH_FRACTION;

  return (
    <View
      style={[styles.edge, styles[corner]]}
      onLayout={({ nativeEvent }) =>
        setViewfinderWidth(nativeEvent.layout.width)
      }
    >
      <Row accessible role="img" aria-label={label} style={styles.badge}>
        {icon}
        {showsLabel && (
          <AppText
            variant="pill"
            color={color}
            style={styles.label}
            onLayout={({ nativeEvent: { layout } }) =>
              setLabelEnd(layout.x + layout.width)
            }
          >
            {label}
          </AppText>
        )}
      </Row>
    </View>
  );
}

export function StartingBadge(): ReactElement {
  const { t } = useTranslation("capture");
  return (
    <Badge
      corner="top"
      color="onDark"
      label={t("camera.starting")}
      icon={<Camera size={ICON_SIZE} color={colors.onDark} />}
    />
  );
}

/** Absent on a device that cannot sample its preview. */
export function LightBadge({
  cameraRef,
}: {
  readonly cameraRef: RefObject<CameraHandle | null>;
}): ReactElement | null {
  const { t } = useTranslation("capture");
  const [isDark, setIsDark] = useState<boolean | null>(null);

  useEffect(() => {
    async function measureLight(): Promise<void> {
      const sample = await cameraRef.current?.samplePreview();
      setIsDark(sample ? isUnderexposed(sample) : null);
    }
    const timer = setInterval(
      () => void measureLight(),
      LIGHT_SAMPLE_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [cameraRef]);

  if (isDark === null) return null;
  const color = isDark ? "warningOnDark" : "successOnDark";
  const Icon = isDark ? Moon : Sun;
  return (
    <Badge
      // Each label is measured anew.
      key={String(isDark)}
      corner="top"
      color={color}
      label={t(isDark ? "light.low" : "light.good")}
      isLabelOptional={!isDark}
      icon={<Icon size={ICON_SIZE} color={colors[color]} />}
    />
  );
}

function BubbleLevel({
  slot,
  isLevel,
  x,
  y,
}: LevelReading & { readonly slot: PhotoSlot }): ReactElement {
  const { t } = useTranslation("capture");
  const color = isLevel ? "successOnDark" : "warningOnDark";
  const correction = isTakenFromAbove(slot)
    ? "level.holdFlat"
    : "level.holdUpright";
  return (
    <Badge
      corner="bottom"
      color={color}
      label={t(isLevel ? "level.good" : correction)}
      icon={
        <Svg aria-hidden width={20} height={20} viewBox="-10 -10 20 20">
          <Circle r={9} fill="none" stroke={colors[color]} strokeWidth={1.5} />
          <Circle cx={x * 6} cy={y * 6} r={3} fill={colors[color]} />
        </Svg>
      }
    />
  );
}

/** Absent on a device without a gravity sensor. */
export function LevelBadge({
  slot,
}: {
  readonly slot: PhotoSlot;
}): ReactElement {
  const { GravitySensor } = useDevice().camera;
  const [gravity, setGravity] = useState<Gravity | null>(null);
  return (
    <>
      <GravitySensor onChange={setGravity} />
      {gravity && <BubbleLevel slot={slot} {...readLevel(gravity, slot)} />}
    </>
  );
}

const styles = StyleSheet.create({
  edge: {
    alignItems: "flex-start",
    padding: space.sm,
    pointerEvents: "none",
    position: "absolute",
    width: "100%",
  },
  top: { top: 0 },
  bottom: { bottom: 0 },
  badge: {
    backgroundColor: colors.darkPage,
    borderRadius: radii.card,
    gap: 6,
    maxWidth: "78%",
    padding: 6,
  },
  label: { flexShrink: 1, marginRight: space.xs },
});
