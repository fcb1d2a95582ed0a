import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { space } from "../../theme/tokens";
import { AppText } from "../display/AppText";
import { cardStyles } from "../display/Card";
import { InitialsAvatar } from "../display/InitialsAvatar";
import { Row } from "../layout/Row";
import { Touchable, type TouchableProps } from "./Touchable";

interface PersonRowProps extends Omit<TouchableProps, "style"> {
  readonly name: string;
  /** Short text at the end of the name's line, such as a date. */
  readonly caption?: string;
  readonly isSelected?: boolean;
  readonly trailing?: ReactNode;
}

/** A list card for a patient or a patient's order. `children` form the second line. */
export function PersonRow({
  name,
  caption,
  isSelected = false,
  trailing,
  children,
  ...props
}: PersonRowProps): ReactElement {
  return (
    <Touchable
      {...props}
      aria-current={isSelected}
      accessibilityState={{ selected: isSelected }}
      style={[
        cardStyles.surface,
        styles.row,
        isSelected && cardStyles.selected,
      ]}
    >
      <InitialsAvatar name={name} />
      <View style={styles.lines}>
        <Row>
          <AppText variant="bodyBold" numberOfLines={2} style={styles.name}>
            {name}
          </AppText>
          {caption !== undefined && (
            <AppText variant="secondary" color="muted" style={styles.caption}>
              {caption}
            </AppText>
          )}
        </Row>
        {children}
      </View>
      {trailing}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: "center",
    flexDirection: "row",
    gap: space.md,
    paddingHorizontal: 14,
    paddingVertical: space.md,
  },
  lines: { flex: 1, gap: 2 },
  name: { flex: 1 },
  caption: { flexShrink: 0 },
});
