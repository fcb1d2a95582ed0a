import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { radii, space } from "../../theme/tokens";
import { AppText } from "../display/AppText";
import { cardStyles } from "../display/Card";
import { Divider } from "../display/Divider";
import { SelectionMark } from "./SelectionMark";
import { Touchable } from "./Touchable";

interface OptionCardProps {
  readonly role: "checkbox" | "radio";
  readonly title: string;
  readonly description?: string;
  readonly leading?: ReactNode;
  readonly isSelected: boolean;
  readonly onPress: () => void;
  /** Further controls, shown under the option while it is selected. */
  readonly children?: ReactNode;
}

export function OptionCard({
  role,
  title,
  description,
  leading,
  isSelected,
  onPress,
  children,
}: OptionCardProps): ReactElement {
  return (
    <View style={[cardStyles.surface, isSelected && cardStyles.selected]}>
      <Touchable
        role={role}
        aria-checked={isSelected}
        onPress={onPress}
        style={styles.option}
      >
        {leading}
        <View style={styles.text}>
          <AppText variant="heading">{title}</AppText>
          {description !== undefined && (
            <AppText variant="secondary" color="muted">
              {description}
            </AppText>
          )}
        </View>
        <SelectionMark shape={role} isSelected={isSelected} />
      </Touchable>
      {isSelected && children !== undefined && (
        <View style={styles.details}>
          <Divider />
          {children}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  option: {
    alignItems: "center",
    borderRadius: radii.card,
    flexDirection: "row",
    gap: space.md,
    padding: space.md,
    paddingHorizontal: space.lg,
  },
  text: { flex: 1, gap: 2 },
  details: {
    gap: space.md,
    paddingBottom: space.md,
    paddingHorizontal: space.lg,
  },
});
