import type { TextInputProps } from "react-native";

/** Input props that run `action` on Enter and keep the keyboard open. */
export function bindEnterKey(
  enterKeyHint: TextInputProps["enterKeyHint"],
  action: () => void,
): TextInputProps {
  return {
    enterKeyHint,
    onSubmitEditing: () => action(),
    submitBehavior: "submit",
    // react-native-web does not read `submitBehavior`.
    blurOnSubmit: false,
  };
}
