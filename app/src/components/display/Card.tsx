import type { ReactElement } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { colors, radii, space } from "../../theme/tokens";
import { AppText } from "./AppText";

interface CardProps extends ViewProps {
  readonly title?: string;
}

export function Card({
  title,
  children,
  style,
  ...props
}: CardProps): ReactElement {
  return (
    <View {...props} style={[cardStyles.surface, cardStyles.content, style]}>
      {title !== undefined && (
        <AppText variant="heading" headingLevel={2}>
          {title}
        </AppText>
      )}
      {children}
    </View>
  );
}

export const cardStyles = StyleSheet.create({
  surface: {
    backgroundColor: colors.card,
    borderColor: colors.cardOutline,
    borderRadius: radii.card,
    borderWidth: 1,
  },
  // A shadow thickens the outline without moving the content.
  selected: {
    borderColor: colors.action,
    boxShadow: `0 0 0 1px ${colors.action}`,
  },
  content: { gap: space.md, padding: space.lg },
});
