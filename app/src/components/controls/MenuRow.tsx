import type { LucideIcon } from "lucide-react-native";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { colors, metrics, radii, space } from "../../theme/tokens";
import { AppText } from "../display/AppText";
import { IconTile } from "../display/IconTile";
import { Touchable, type TouchableProps } from "./Touchable";

interface MenuRowProps extends Omit<TouchableProps, "children" | "style"> {
  readonly icon: LucideIcon;
  readonly title: string;
  readonly description?: string;
  readonly isDestructive?: boolean;
}

export function MenuRow({
  icon,
  title,
  description,
  isDestructive,
  ...props
}: MenuRowProps): ReactElement {
  return (
    <Touchable {...props} style={styles.row}>
      <IconTile
        icon={icon}
        size={40}
        tone={isDestructive ? "danger" : "action"}
      />
      <View style={styles.text}>
        <AppText variant="bodyStrong" color={isDestructive ? "danger" : "text"}>
          {title}
        </AppText>
        {description !== undefined && (
          <AppText variant="secondary" color="muted" numberOfLines={2}>
            {description}
          </AppText>
        )}
      </View>
      <ChevronRight size={20} color={colors.muted} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: "center",
    borderRadius: radii.field,
    flexDirection: "row",
    gap: space.md,
    minHeight: metrics.touchTarget,
  },
  text: { flex: 1 },
});
