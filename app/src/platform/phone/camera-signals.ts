import { Platform, Vibration } from "react-native";
import Sound from "react-native-sound";
import type { CameraSignal } from "../../core/device";

/** Android only: iOS has one fixed duration. */
const VIBRATION_MS: Record<CameraSignal, number> = { tick: 60, shutter: 400 };

/** The native projects bundle app/assets/sounds, which has one file per signal. */
export function playSignal(signal: CameraSignal): void {
  Vibration.vibrate(VIBRATION_MS[signal]);

  // "Playback" is audible with the silent switch on. With `mixWithOthers`, the library
  // adds a Bluetooth option that iOS allows only for recording, and the category is not set.
  const mixWithOthers = Platform.OS !== "ios";
  Sound.setCategory("Playback", mixWithOthers);
  const basePath = Platform.OS === "ios" ? Sound.MAIN_BUNDLE : "asset:";
  const sound = new Sound(`sounds/${signal}.wav`, basePath, () => {
    sound.play(() => sound.release());
  });
}
