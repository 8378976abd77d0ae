import { getDistance, getGreatCircleBearing } from 'geolib';
import type { Point } from '../contract/fields';
import type { TrailPoint } from './api';

/** One position, as every source's message is reduced to. */
export interface Fix extends Point {
  speedKph: number | null;
  heading: number | null;
  /** When the position was measured, in epoch milliseconds. */
  at: number;
}

/** What a device sent, before any filter. A heartbeat has no coordinates. */
export interface Report {
  lat?: number | null;
  lon?: number | null;
  speedKph?: number | null;
  heading?: number | null;
  accuracyMeters?: number | null;
  /** False where the device itself says that it has no fix. */
  valid?: boolean;
  at: number;
}

/** Where a fix came from: the driver's phone, a tracker on our own port, or the id of a connected source. */
export type Origin = 'phone' | 'tracker' | (string & {});

export interface SourcedFix extends Fix {
  origin: Origin;
}

export function shownFix({ lat, lon, speedKph, heading, at }: Fix): TrailPoint {
  return { lat, lon, speedKph, heading, recordedAt: new Date(at).toISOString() };
}

export function metersBetween(from: Point, to: Point): number {
  return getDistance(from, to, 0.1);
}

export function bearingTo(from: Point, to: Point): number {
  return Math.round(getGreatCircleBearing(from, to)) % 360;
}
