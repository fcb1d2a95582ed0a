import { Children, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText, Card, Divider } from "../../../components";
import { space } from "../../../theme/tokens";

interface SettingsGroupProps {
  readonly title: string;
  /** Rows, which get a divider between them. */
  readonly children: ReactNode;
}

export function SettingsGroup({
  title,
  children,
}: SettingsGroupProps): ReactElement {
  return (
    <View style={styles.group}>
      <AppText variant="heading" headingLevel={2}>
        {title}
      </AppText>
      <Card style={styles.card}>
        {Children.map(children, (row, index) => (
          <>
            {index > 0 && <Divider />}
            {row}
          </>
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: space.sm, marginTop: space.sm },
  card: { paddingVertical: space.md },
});
