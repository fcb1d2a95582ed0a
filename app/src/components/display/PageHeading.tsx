import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { space } from "../../theme/tokens";
import { AppText } from "./AppText";

interface PageHeadingProps {
  readonly title: string;
  readonly description?: ReactNode;
  /** 1 on a screen without a top bar. */
  readonly headingLevel?: 1 | 2;
}

export function PageHeading({
  title,
  description,
  headingLevel = 2,
}: PageHeadingProps): ReactElement {
  return (
    <View style={styles.container}>
      <AppText variant="title" headingLevel={headingLevel}>
        {title}
      </AppText>
      {description !== undefined && (
        <AppText color="muted">{description}</AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: space.xs, marginBottom: space.xs },
});
