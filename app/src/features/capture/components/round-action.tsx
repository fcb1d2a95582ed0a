import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText, Touchable, type TouchableProps } from "../../../components";
import { colors, radii, space } from "../../../theme/tokens";

const CIRCLE_SIZE = 46;

interface RoundActionProps extends Omit<TouchableProps, "children"> {
  readonly label: string;
  readonly icon: LucideIcon;
  readonly isActive?: boolean;
}

/** A round icon over its label, for a dark page. */
export function RoundAction({
  label,
  icon: Icon,
  isActive,
  style,
  ...props
}: RoundActionProps): ReactElement {
  return (
    <Touchable {...props} style={[styles.action, style]}>
      <View style={[styles.circle, isActive && styles.activeCircle]}>
        <Icon size={22} color={isActive ? colors.darkPage : colors.onDark} />
      </View>
      <AppText
        variant="secondary"
        color={isActive ? "guide" : "onDark"}
        isCentered
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  action: {
    alignItems: "center",
    borderRadius: radii.field,
    gap: space.xs,
    maxWidth: "100%",
  },
  circle: {
    alignItems: "center",
    backgroundColor: colors.fillOnDark,
    borderColor: colors.outlineOnDark,
    borderRadius: radii.round,
    borderWidth: 1,
    height: CIRCLE_SIZE,
    justifyContent: "center",
    width: CIRCLE_SIZE,
  },
  activeCircle: { backgroundColor: colors.guide, borderColor: colors.guide },
});
