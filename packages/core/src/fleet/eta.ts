import { z } from 'zod';

export const ETA_EVERY_MS = 30_000;

/** A straight-line ETA is a rough one, for a place that the map does not cover. */
export const EtaSource = z.enum(['road', 'straightLine']);
export type EtaSource = z.infer<typeof EtaSource>;

/** A drive, and the stay at its end. Times are epoch milliseconds. */
export interface Leg {
  driveSeconds: number;
  source: EtaSource;
  staySeconds: number;
  /** The stop's window opens then. */
  notBefore?: number;
  /** The truck is there already, and has been since then. */
  arrivedAt?: number;
}

export interface Eta {
  at: number;
  source: EtaSource;
}

const MINUTE_MS = 60_000;

/** When each leg ends, to the next whole minute. One rough leg makes all that follow it rough. */
export function carryEtas(now: number, legs: readonly Leg[]): Eta[] {
  let leaves = now;
  let source: EtaSource = 'road';
  return legs.map((leg) => {
    if (leg.source === 'straightLine' && leg.arrivedAt === undefined) source = leg.source;
    const at = leg.arrivedAt ?? Math.max(leaves + leg.driveSeconds * 1000, leg.notBefore ?? 0);
    leaves = Math.max(now, at + leg.staySeconds * 1000);
    return { at: Math.ceil(at / MINUTE_MS) * MINUTE_MS, source };
  });
}
