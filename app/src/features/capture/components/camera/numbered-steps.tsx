import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText, layoutStyles } from "../../../../components";
import { space } from "../../../../theme/tokens";

export function NumberedSteps({
  steps,
}: {
  readonly steps: readonly string[];
}): ReactElement {
  return (
    <View role="list" style={styles.list}>
      {steps.map((step, index) => (
        <View key={step} role="listitem" style={styles.step}>
          <AppText aria-hidden variant="bodyBold" color="action">
            {index + 1}
          </AppText>
          <AppText style={layoutStyles.fill}>{step}</AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.sm },
  step: { flexDirection: "row", gap: space.md },
});
