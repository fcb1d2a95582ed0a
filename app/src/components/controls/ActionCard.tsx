import type { LucideIcon } from "lucide-react-native";
import ArrowRight from "lucide-react-native/icons/arrow-right";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { colors, radii, space } from "../../theme/tokens";
import { AppText } from "../display/AppText";
import { Touchable } from "./Touchable";

interface ActionCardProps {
  readonly icon: LucideIcon;
  readonly title: string;
  readonly description: string;
  readonly onPress: () => void;
  /** A second control, shown in place of the arrow. */
  readonly accessory?: ReactNode;
}

export function ActionCard({
  icon: Icon,
  title,
  description,
  onPress,
  accessory,
}: ActionCardProps): ReactElement {
  return (
    <View
      style={[styles.card, accessory !== undefined && styles.withAccessory]}
    >
      <Touchable onPress={onPress} style={styles.action}>
        <View style={styles.iconTile}>
          <Icon size={22} color={colors.onDark} />
        </View>
        <View style={styles.text}>
          <AppText variant="heading" color="onDark">
            {title}
          </AppText>
          <AppText variant="secondary" color="onDark">
            {description}
          </AppText>
        </View>
        {accessory === undefined && (
          <ArrowRight size={20} color={colors.onDark} />
        )}
      </Touchable>
      {accessory}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: "center",
    backgroundColor: colors.action,
    borderRadius: radii.card,
    flexDirection: "row",
  },
  withAccessory: { paddingRight: space.md },
  action: {
    alignItems: "center",
    borderRadius: radii.card,
    flex: 1,
    flexDirection: "row",
    gap: space.md,
    padding: 15,
  },
  iconTile: {
    backgroundColor: colors.fillOnDark,
    borderRadius: radii.field,
    padding: 11,
  },
  text: { flex: 1 },
});
