import type { KeyboardEvent, ReactElement, ReactNode, Ref } from "react";
import {
  Platform,
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from "react-native";

const ROLES_TOGGLED_BY_SPACE = ["checkbox", "radio", "switch", "tab"];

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
  // react-native-web activates only buttons with Space.
  function handleKeyDown(event: KeyboardEvent): void {
    if (
      event.key === " " &&
      !disabled &&
      ROLES_TOGGLED_BY_SPACE.includes(role)
    ) {
      event.preventDefault();
      onPress();
    }
  }

  return (
    <Pressable
      {...props}
      {...Platform.select({ web: { onKeyDown: handleKeyDown } })}
      role={role}
      disabled={disabled}
      onPress={() => onPress()}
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
