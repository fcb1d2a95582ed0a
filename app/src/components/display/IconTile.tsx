import type { LucideIcon } from "lucide-react-native";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { colors, metrics, radii, tones, type Tone } from "../../theme/tokens";

interface IconTileProps {
  readonly icon?: LucideIcon;
  /** A drawing or initials in place of `icon`. */
  readonly children?: ReactNode;
  readonly tone?: Tone;
  readonly size?: number;
}

/** A decorative tinted square. */
export function IconTile({
  icon: Icon,
  children,
  tone = "action",
  size = metrics.touchTarget,
}: IconTileProps): ReactElement {
  const { foreground, background } = tones[tone];
  return (
    <View
      aria-hidden
      style={[
        styles.tile,
        { backgroundColor: background, height: size, width: size },
      ]}
    >
      {Icon ? <Icon size={size / 2} color={colors[foreground]} /> : children}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: "center",
    borderRadius: radii.field,
    justifyContent: "center",
  },
});
