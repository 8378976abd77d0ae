import type { Fix, Report } from './fix';

export const HISTORY_DAYS = 90;
const HISTORY_MS = HISTORY_DAYS * 86_400_000;
const CLOCK_DRIFT_MS = 5 * 60_000;
const WORST_ACCURACY_METERS = 250;
const TOP_SPEED_KPH = 300;

/** Every reason for which a device's message is dropped, in the words that the office reads. */
export const DROP_REASONS = {
  unreadable: 'Could not be read',
  unknownDevice: 'From a device that is not linked',
  otherDriver: "From a driver who doesn't have that truck",
  noFix: 'No position in it',
  offTheEarth: 'Impossible coordinates',
  inaccurate: `Accurate to less than ${WORST_ACCURACY_METERS} m`,
  future: 'Dated in the future',
  tooOld: `Older than ${HISTORY_DAYS} days`,
  repeat: 'Sent before',
  noMeasurement: 'The sensor measured nothing',
  tilted: 'The sensor was tilted',
  uncalibrated: 'The sensor is not calibrated',
} as const;
export type DropReason = keyof typeof DROP_REASONS;

/** How many were dropped for each reason. */
export type Drops = Partial<Record<DropReason, number>>;

export function countDrop(drops: Drops, reason: DropReason, howMany = 1): void {
  if (howMany > 0) drops[reason] = (drops[reason] ?? 0) + howMany;
}

export function addDrops(drops: Drops, more: Drops): void {
  for (const [reason, howMany] of Object.entries(more)) countDrop(drops, reason as DropReason, howMany);
}

/** Why a message dated `at` cannot be believed at `now`, if it cannot. */
export function misdated(at: number, now: number): DropReason | null {
  if (!Number.isFinite(at)) return 'unreadable';
  if (at > now + CLOCK_DRIFT_MS) return 'future';
  return at < now - HISTORY_MS ? 'tooOld' : null;
}

/** The fix in a report, or the reason for which it has none worth keeping. */
export function filterReport(report: Report, now: number): Fix | DropReason {
  const { lat, lon, speedKph, heading, at } = report;
  // A receiver that has never had a fix reports 0, 0.
  if (lat == null || lon == null || report.valid === false || (lat === 0 && lon === 0)) return 'noFix';
  if (!(Math.abs(lat) <= 90 && Math.abs(lon) <= 180)) return 'offTheEarth';
  if ((report.accuracyMeters ?? 0) > WORST_ACCURACY_METERS) return 'inaccurate';
  return (
    misdated(at, now) ?? {
      lat,
      lon,
      // Devices send -1 or 0xFFFF for "unknown", which takes nothing away from the position.
      speedKph:
        speedKph != null && speedKph >= 0 && speedKph <= TOP_SPEED_KPH
          ? Math.round(speedKph * 10) / 10
          : null,
      heading: heading != null && heading >= 0 && heading <= 360 ? Math.round(heading) % 360 : null,
      at: Math.round(at),
    }
  );
}

/** No truck goes this far this fast, so the step between the two fixes was not driven. */
export function isLeap(meters: number, milliseconds: number): boolean {
  return meters / milliseconds > TOP_SPEED_KPH / 3600;
}
