import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { colors } from "../../theme/tokens";

export function Divider(): ReactElement {
  return <View style={styles.divider} />;
}

const styles = StyleSheet.create({
  divider: { backgroundColor: colors.cardOutline, height: 1 },
});
