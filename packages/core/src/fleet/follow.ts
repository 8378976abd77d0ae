import { isLeap } from './filter';
import { bearingTo, metersBetween, type SourcedFix } from './fix';
import { STALE_AFTER_MS } from './staleness';

const HANDOVER_MS = 2 * 60_000;
const MOVING_KPH = 5;
/** A parked receiver wanders by about this much. */
const WANDER_METERS = 25;

/**
 * Whether the marker moves on to `fix`. It follows one source at a time, so that two never tug it back and forth: a
 * unit in the truck takes over from a phone at once, and otherwise the leader must first fall silent.
 */
export function takesOver(latest: SourcedFix | null, fix: SourcedFix): boolean {
  if (!latest) return true;
  if (fix.at <= latest.at) return false;
  if (fix.origin === latest.origin || latest.origin === 'phone') return true;
  // Trackers report seldom while parked, when the driver may well be walking about with the phone.
  const parked = latest.speedKph !== null && latest.speedKph < MOVING_KPH;
  return fix.at - latest.at >= (parked ? STALE_AFTER_MS : HANDOVER_MS);
}

export interface Step {
  fix: SourcedFix;
  /** Driven since the step before. */
  meters: number;
}

/** The steps that the marker takes from `latest` through `fixes`, which may come in any order. */
export function follow(latest: SourcedFix | null, fixes: readonly SourcedFix[]): Step[] {
  const steps: Step[] = [];
  let from = latest;
  for (const fix of [...fixes].sort((one, other) => one.at - other.at)) {
    if (!takesOver(from, fix)) continue;
    const step = from ? stepFrom(from, fix) : { fix, meters: 0 };
    steps.push(step);
    from = step.fix;
  }
  return steps;
}

function stepFrom(from: SourcedFix, fix: SourcedFix): Step {
  const meters = metersBetween(from, fix);
  const milliseconds = fix.at - from.at;
  const speedKph = fix.speedKph ?? (meters / milliseconds) * 3600;
  const moved = meters >= WANDER_METERS || (meters > 0 && speedKph >= MOVING_KPH);
  const heading = fix.heading ?? (moved ? bearingTo(from, fix) : from.heading);
  return {
    fix: heading === fix.heading ? fix : { ...fix, heading },
    meters: moved && !isLeap(meters, milliseconds) ? meters : 0,
  };
}
