import type { KeyboardEvent, MouseEvent } from "react";
import type { GestureResponderEvent, Role } from "react-native";

const ROLES_TOGGLED_BY_SPACE = ["checkbox", "radio", "switch", "tab"];

interface BrowserHandlers {
  readonly onKeyDown: (event: KeyboardEvent) => void;
  readonly onMouseDown: (event: MouseEvent) => void;
  readonly onPress: (event: GestureResponderEvent) => void;
}

function isTextInputFocused(): boolean {
  return document.activeElement?.matches("input, textarea") ?? false;
}

/** What react-native-web's `Pressable` lacks. */
export function createBrowserHandlers(
  role: Role,
  onPress: () => void,
): BrowserHandlers {
  return {
    // It activates only buttons with Space.
    onKeyDown(event) {
      if (event.key !== " " || !ROLES_TOGGLED_BY_SPACE.includes(role)) return;
      event.preventDefault();
      onPress();
    },
    // An input loses the focus on click instead of mousedown. It can show an error on
    // blur, which would move the control from under the pointer and cancel the click.
    onMouseDown(event) {
      if (isTextInputFocused()) event.preventDefault();
    },
    onPress({ currentTarget }) {
      if (isTextInputFocused() && currentTarget instanceof HTMLElement)
        currentTarget.focus({ preventScroll: true });
      onPress();
    },
  };
}
