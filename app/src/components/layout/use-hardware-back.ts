import { useEffect } from "react";
import { BackHandler, Platform } from "react-native";

/** Runs `onBack` for Android's back button. Without it, the default behavior applies. */
export function useHardwareBack(onBack: (() => void) | undefined): void {
  useEffect(() => {
    if (Platform.OS !== "android" || !onBack) return;
    const subscription = BackHandler.addEventListener(
      "hardwareBackPress",
      () => {
        onBack();
        return true;
      },
    );
    return () => subscription.remove();
  }, [onBack]);
}
