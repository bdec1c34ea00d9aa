import {getSastDate} from '../dates';

/** The server's latest report of one caller's daily quota. */
export interface Quota {
  /** Null for a guest. */
  userId: string | null;
  remainingMessages: number;
  /** The cap that guests share is reached, so signing in lifts the limit. */
  isGuestLimit: boolean;
  resetsAt: string;
}

/**
 * Returns the next midnight SAST, or the server's `retryAt` if that is earlier. `retryAt` alone
 * would block a phone whose clock is months behind for those months.
 */
export function getQuotaResetTime(now: Date, retryAt?: string | null): string {
  const midnight = Date.parse(`${getSastDate(now)}T22:00:00Z`);
  return new Date(retryAt ? Math.min(midnight, Date.parse(retryAt)) : midnight).toISOString();
}
