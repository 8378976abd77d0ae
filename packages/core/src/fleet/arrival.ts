import type { Point } from '../contract/fields';
import { type Fix, metersBetween } from './fix';

export const ARRIVAL_METERS = 100;
export const ARRIVAL_MS = 60_000;

/** The one stop that can arrive: the one that the driver has started. */
export interface StartedStop extends Point {
  startedAt: number;
}

export interface Dwell {
  /** Since when every fix has been within the radius. */
  nearSince: number | null;
  /** When the truck got there, once it has stayed long enough to count. */
  arrivedAt: number | null;
}

/** Carries a truck's wait beside its started stop through more fixes, oldest first. */
export function dwell(stop: StartedStop, since: number | null, fixes: readonly Fix[]): Dwell {
  let nearSince = since !== null && since >= stop.startedAt ? since : null;
  for (const fix of fixes) {
    if (fix.at < stop.startedAt) continue;
    nearSince = metersBetween(stop, fix) <= ARRIVAL_METERS ? (nearSince ?? fix.at) : null;
    if (nearSince !== null && fix.at - nearSince >= ARRIVAL_MS) return { nearSince, arrivedAt: nearSince };
  }
  return { nearSince, arrivedAt: null };
}
