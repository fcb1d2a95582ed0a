import type { ReactElement } from "react";
import { View, type StyleProp, type ViewStyle } from "react-native";
import { AppText } from "./AppText";

interface LabeledValueProps {
  readonly label: string;
  readonly value: string;
  readonly style?: StyleProp<ViewStyle>;
}

export function LabeledValue({
  label,
  value,
  style,
}: LabeledValueProps): ReactElement {
  return (
    <View style={style}>
      <AppText variant="secondary" color="muted">
        {label}
      </AppText>
      <AppText variant="bodyStrong" selectable>
        {value}
      </AppText>
    </View>
  );
}
