import type { LucideIcon } from "lucide-react-native";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Info from "lucide-react-native/icons/info";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactElement } from "react";
import { StyleSheet, type StyleProp, type ViewStyle } from "react-native";
import {
  colors,
  metrics,
  radii,
  space,
  tones,
  type Tone,
} from "../../theme/tokens";
import { TextButton } from "../controls/TextButton";
import { AppText } from "../display/AppText";
import { Row } from "../layout/Row";
import { useAnnouncement } from "./use-announcement";

const ICONS_BY_TONE: Readonly<Record<Tone, LucideIcon>> = {
  action: Info,
  neutral: Info,
  success: CircleCheck,
  warning: TriangleAlert,
  danger: CircleAlert,
};

interface NoticeProps {
  readonly tone: Tone;
  readonly message: string;
  readonly icon?: LucideIcon;
  readonly action?: { readonly label: string; readonly onPress: () => void };
  readonly style?: StyleProp<ViewStyle>;
}

export function Notice({
  tone,
  message,
  icon: Icon = ICONS_BY_TONE[tone],
  action,
  style,
}: NoticeProps): ReactElement {
  const { foreground, background } = tones[tone];
  useAnnouncement(
    tone === "danger" || tone === "success" ? message : undefined,
  );
  return (
    <Row
      role={tone === "danger" ? "alert" : "status"}
      gap="md"
      style={[styles.notice, { backgroundColor: background }, style]}
    >
      <Icon size={20} color={colors[foreground]} />
      <AppText variant="bodyStrong" color={foreground} style={styles.message}>
        {message}
      </AppText>
      {action && <TextButton {...action} color={foreground} isUnderlined />}
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: {
    borderRadius: radii.button,
    minHeight: metrics.touchTarget,
    paddingHorizontal: space.md,
  },
  message: { flex: 1, paddingVertical: 10 },
});
