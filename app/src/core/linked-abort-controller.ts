/** A controller that also aborts when `signal` does. React Native has no `AbortSignal.any`. */
export function createLinkedAbortController(
  signal: AbortSignal | undefined,
): AbortController {
  const controller = new AbortController();
  signal?.addEventListener("abort", () => controller.abort());
  if (signal?.aborted) controller.abort();
  return controller;
}
