const INITIAL_DELAY_MS = 500;
const MAX_DELAY_MS = 15_000;

/** Exponential backoff with jitter, so that clients do not retry in step. `failureCount` starts at 1. */
export function getBackoffDelayMs(failureCount: number): number {
  const ceilingMs = Math.min(
    INITIAL_DELAY_MS * 2 ** (failureCount - 1),
    MAX_DELAY_MS,
  );
  return ceilingMs * (0.5 + Math.random() / 2);
}
