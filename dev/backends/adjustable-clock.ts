export interface AdjustableClock {
  readonly now: () => Date;
  /** Stops the clock at `time`. With null, it follows the system clock again. */
  readonly setTime: (time: Date | null) => void;
}

export function createAdjustableClock(): AdjustableClock {
  let fixedTime: Date | null = null;
  return {
    now: () => fixedTime ?? new Date(),
    setTime(time) {
      fixedTime = time;
    },
  };
}
