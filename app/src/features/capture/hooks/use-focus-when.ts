import { useEffect, useRef, type RefObject } from "react";
import type { View } from "react-native";

/** Gives keyboard focus to a control that replaces the focused one. */
export function useFocusWhen(isEnabled: boolean): RefObject<View | null> {
  const ref = useRef<View>(null);
  useEffect(() => {
    if (isEnabled) ref.current?.focus();
  }, [isEnabled]);
  return ref;
}
