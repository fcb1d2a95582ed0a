import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import {
  AppText,
  Row,
  Touchable,
  type TouchableProps,
} from "../../app/src/components";
import { colors, metrics, radii, space } from "../../app/src/theme/tokens";

interface BarButtonProps extends TouchableProps {
  readonly label?: string;
  readonly icon?: LucideIcon;
  readonly isActive?: boolean;
}

export function BarButton({
  label,
  icon: Icon,
  isActive,
  ...props
}: BarButtonProps): ReactElement {
  const color = isActive ? "darkPage" : "mutedOnDark";
  return (
    <Touchable {...props} style={styles.target}>
      <Row gap="xs" style={[styles.pill, isActive && styles.activePill]}>
        {Icon && <Icon size={15} color={colors[color]} />}
        {label && (
          <AppText variant="pill" color={color}>
            {label}
          </AppText>
        )}
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    justifyContent: "center",
    minHeight: metrics.touchTarget,
    minWidth: metrics.touchTarget,
  },
  pill: {
    borderRadius: radii.small,
    justifyContent: "center",
    minHeight: 26,
    paddingHorizontal: space.sm,
  },
  activePill: { backgroundColor: colors.cardOutline },
});
