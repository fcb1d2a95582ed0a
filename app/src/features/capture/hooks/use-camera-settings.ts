import { useState } from "react";
import type { CameraFacing } from "../../../core/device";

export interface CameraSettings {
  readonly facing: CameraFacing;
  readonly isTimerOn: boolean;
  readonly isTorchOn: boolean;
}

const DEFAULT_SETTINGS: Record<"handheld" | "handsFree", CameraSettings> = {
  handheld: { facing: "back", isTimerOn: false, isTorchOn: false },
  handsFree: { facing: "front", isTimerOn: true, isTorchOn: false },
};

/** A change applies to the later slots that are taken the same way. */
export function useCameraSettings(
  isHandsFree: boolean,
): [CameraSettings, (changes: Partial<CameraSettings>) => void] {
  const [settingsByMode, setSettingsByMode] = useState(DEFAULT_SETTINGS);
  const mode = isHandsFree ? "handsFree" : "handheld";
  const settings = settingsByMode[mode];
  return [
    settings,
    (changes) =>
      setSettingsByMode({
        ...settingsByMode,
        [mode]: { ...settings, ...changes },
      }),
  ];
}
