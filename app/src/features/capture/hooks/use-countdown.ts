import { useEffectEvent, useLayoutEffect, useState } from "react";
import { useDevice } from "../../../core/device";
import { useAppStateChange } from "./use-app-state-change";

export const TIMER_SECONDS = 10;

export interface Countdown {
  /** Null unless it is running. */
  readonly secondsLeft: number | null;
  readonly start: () => void;
  readonly cancel: () => void;
}

export function useCountdown(onElapsed: () => void): Countdown {
  const { camera } = useDevice();
  const [secondsLeft, setSecondsLeft] = useState<number | null>(null);

  function announceSeconds(seconds: number): void {
    camera.playSignal("tick");
    setSecondsLeft(seconds);
  }

  const cancel = (): void => setSecondsLeft(null);
  useAppStateChange("background", cancel);

  const advanceTo = useEffectEvent((seconds: number) => {
    if (seconds > 0) return announceSeconds(seconds);
    cancel();
    onElapsed();
  });

  // A passive effect would start each second late, after the paint.
  useLayoutEffect(() => {
    if (secondsLeft === null) return;
    const timer = setTimeout(() => advanceTo(secondsLeft - 1), 1000);
    return () => clearTimeout(timer);
  }, [secondsLeft]);

  return { secondsLeft, start: () => announceSeconds(TIMER_SECONDS), cancel };
}
