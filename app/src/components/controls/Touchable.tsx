import type { ReactElement, ReactNode, Ref } from "react";
import {
  Platform,
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from "react-native";
import { createBrowserHandlers } from "./browser-handlers";

export interface TouchableProps extends Omit<
  PressableProps,
  "style" | "onPress" | "children"
> {
  readonly ref?: Ref<View>;
  readonly onPress: () => void;
  readonly style?: StyleProp<ViewStyle>;
  readonly children?: ReactNode;
}

/** The base of every control: a role, and pressed and disabled feedback. */
export function Touchable({
  role = "button",
  onPress,
  disabled,
  style,
  ...props
}: TouchableProps): ReactElement {
  const hasBrowserHandlers = Platform.OS === "web" && !disabled;
  return (
    <Pressable
      {...props}
      role={role}
      disabled={disabled}
      onPress={() => onPress()}
      {...(hasBrowserHandlers && createBrowserHandlers(role, onPress))}
      style={({ pressed }) => [
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.45 },
});
