const BASE_DELAY_MILLISECONDS = 2_000;
const MAX_DELAY_MILLISECONDS = 300_000;

/** Returns an exponential delay with jitter, so that phones do not all retry at one moment. */
export function getRetryDelay(failureCount: number): number {
  const limit = Math.min(BASE_DELAY_MILLISECONDS * 2 ** failureCount, MAX_DELAY_MILLISECONDS);
  return limit * (0.5 + Math.random() / 2);
}
