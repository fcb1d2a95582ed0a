import { AppState } from "react-native";

export function isAppInForeground(): boolean {
  return AppState.currentState !== "background";
}

export function subscribeToAppState(listener: () => void): () => void {
  const subscription = AppState.addEventListener("change", listener);
  return () => subscription.remove();
}
