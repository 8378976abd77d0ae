import type { DropReason } from '../fleet/filter';

export const READY_PCT = 85;
/** A container that reads below this has been emptied. The gap keeps a settling load from alerting twice. */
export const EMPTIED_PCT = 50;
export const OFFLINE_AFTER_MS = 48 * 3_600_000;
export const LOW_BATTERY_PCT = 15;
/** A battery reads higher on a warm afternoon. Only a new one reads above this. */
const NEW_BATTERY_PCT = 30;
/** An echo from this many times the container's depth came from something else. */
const FURTHEST_ECHO = 1.5;

/** The distances from the sensor to the floor, and to the top of a full load. */
export interface Calibration {
  emptyMm: number | null;
  fullMm: number | null;
}

/** What one message from a sensor holds. Any of it may be missing. */
export interface Measurement {
  fillPct?: number | null;
  distanceMm?: number | null;
  tilted?: boolean;
  batteryPct?: number | null;
  /** From a sensor that gives a flag or a voltage in place of a percentage. */
  batteryLow?: boolean | null;
  lat?: number | null;
  lon?: number | null;
}

/** The fill in percent, or why there is none. Error values go before clamping, since 0 mm would read as full. */
export function fillOf(
  { fillPct, distanceMm, tilted }: Measurement,
  { emptyMm, fullMm }: Calibration,
): number | DropReason {
  if (tilted) return 'tilted';
  if (fillPct != null) return fillPct;
  if (!distanceMm) return 'noMeasurement';
  if (emptyMm === null || fullMm === null) return 'uncalibrated';
  if (distanceMm > emptyMm * FURTHEST_ECHO) return 'noMeasurement';
  return Math.min(100, Math.max(0, Math.round((100 * (emptyMm - distanceMm)) / (emptyMm - fullMm))));
}

/** Whether the container counts as ready for pickup after a reading. The alert goes out when this turns true. */
export function isReady(wasReady: boolean, fillPct: number): boolean {
  return fillPct >= (wasReady ? EMPTIED_PCT : READY_PCT);
}

/** Null where the message says nothing of the battery. */
export function isBatteryLow({ batteryPct, batteryLow }: Measurement, wasLow = false): boolean | null {
  if (batteryPct == null) return batteryLow ?? null;
  return batteryPct <= (wasLow ? NEW_BATTERY_PCT : LOW_BATTERY_PCT);
}

/** `silentSince` is its last message, or when it was linked. */
export function isOffline(silentSince: string, now: Date): boolean {
  return now.getTime() - Date.parse(silentSince) >= OFFLINE_AFTER_MS;
}
