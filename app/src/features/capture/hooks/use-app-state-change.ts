import { useEffect, useEffectEvent } from "react";
import { AppState, type AppStateStatus } from "react-native";

/** Calls `listener` each time that the app enters `expectedState`. */
export function useAppStateChange(
  expectedState: AppStateStatus,
  listener: () => void,
): void {
  const notify = useEffectEvent(listener);
  useEffect(() => {
    const subscription = AppState.addEventListener("change", (state) => {
      if (state === expectedState) notify();
    });
    return () => subscription.remove();
  }, [expectedState]);
}
