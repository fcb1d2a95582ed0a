import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { colors, radii, space, tones, type Tone } from "../../theme/tokens";
import { AppText } from "./AppText";

interface PillProps {
  readonly label: string;
  readonly icon?: LucideIcon;
  readonly tone?: Tone;
}

export function Pill({
  label,
  icon: Icon,
  tone = "action",
}: PillProps): ReactElement {
  const { foreground, background } = tones[tone];
  return (
    <View style={[styles.pill, { backgroundColor: background }]}>
      {Icon && <Icon size={14} color={colors[foreground]} />}
      <AppText variant="pill" color={foreground} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    alignItems: "center",
    borderRadius: radii.round,
    flexDirection: "row",
    gap: space.xs,
    maxWidth: "100%",
    paddingHorizontal: 10,
    paddingVertical: space.xs,
  },
  label: { flexShrink: 1 },
});
