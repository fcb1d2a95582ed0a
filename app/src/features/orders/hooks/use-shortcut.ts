import { useIsFocused } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";
import { useIsOverlayOpen } from "../../../components";
import { useDevice } from "../../../core/device";

/** Runs `onPress` for a hardware `key` while the screen is focused and no overlay covers it. */
export function useShortcut(
  key: string,
  onPress: () => void,
  { isEnabled = true } = {},
): void {
  const { keyboard } = useDevice();
  const isCovered = useIsOverlayOpen();
  const isActive = useIsFocused() && !isCovered && isEnabled;
  const handlePress = useEffectEvent(onPress);

  useEffect(() => {
    if (!isActive) return;
    return keyboard.onShortcut((pressedKey) => {
      if (pressedKey === key) handlePress();
      return pressedKey === key;
    });
  }, [keyboard, key, isActive]);
}
