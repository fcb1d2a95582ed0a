import Check from "lucide-react-native/icons/check";
import Clock from "lucide-react-native/icons/clock";
import CloudOff from "lucide-react-native/icons/cloud-off";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle } from "react-native-svg";
import type { SlotStatus } from "../../../../core/drafts";
import { colors, radii } from "../../../../theme/tokens";
import { ProgressArc } from "../drawings/progress-arc";

const BADGES = {
  pending: { Icon: Clock, backgroundColor: colors.muted },
  done: { Icon: Check, backgroundColor: colors.success },
  failed: { Icon: CloudOff, backgroundColor: colors.danger },
  defective: { Icon: TriangleAlert, backgroundColor: colors.warning },
};

interface UploadBadgeProps {
  readonly status: SlotStatus;
  readonly hasDefect?: boolean;
  readonly size: number;
}

/** Decorative: the control or text beside it names the state. */
export function UploadBadge({
  status: { state, progress },
  hasDefect,
  size,
}: UploadBadgeProps): ReactElement | null {
  if (state === "empty" || state === "preparing") return null;
  if (state === "uploading") {
    return (
      <Svg aria-hidden width={size} height={size} viewBox="-11 -11 22 22">
        <Circle r={11} fill={colors.card} />
        <ProgressArc
          radius={7}
          fraction={1}
          color={colors.cardOutline}
          strokeWidth={3}
        />
        <ProgressArc
          radius={7}
          fraction={progress}
          color={colors.action}
          strokeWidth={3}
        />
      </Svg>
    );
  }

  const { Icon, backgroundColor } =
    BADGES[hasDefect && state !== "failed" ? "defective" : state];
  return (
    <View
      style={[styles.badge, { backgroundColor, height: size, width: size }]}
    >
      <Icon size={size * 0.62} strokeWidth={2.5} color={colors.onDark} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignItems: "center",
    borderRadius: radii.round,
    justifyContent: "center",
  },
});
