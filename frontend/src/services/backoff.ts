const INITIAL_DELAY_MS = 1000;
const MAX_DELAY_MS = 30_000;

/** Exponential, with jitter so that phones do not all return to a restarted server at once. */
export function getBackoffDelayMs(failureCount: number): number {
  return Math.min(INITIAL_DELAY_MS * 2 ** failureCount, MAX_DELAY_MS) * (0.5 + Math.random() / 2);
}
