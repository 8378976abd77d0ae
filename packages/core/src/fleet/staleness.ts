export const STALE_AFTER_MS = 10 * 60_000;

/** Counts from the last fix. A heartbeat without coordinates keeps nothing fresh. */
export function staleFrom(recordedAt: string): Date {
  return new Date(Date.parse(recordedAt) + STALE_AFTER_MS);
}

export function isStale(recordedAt: string, now: Date): boolean {
  return now >= staleFrom(recordedAt);
}
