import type { GpsPing } from '@haulyard/core/fleet/api';
import type { Report } from '@haulyard/core/fleet/fix';
import type { SpeedUnit } from '@haulyard/core/fleet/sources';

const KPH_PER: Record<SpeedUnit, number> = { knots: 1.852, mph: 1.609344, metersPerSecond: 3.6, kph: 1 };

/** A report and who sent it. Null stands for one that could not be read. */
export type Message = (Report & { deviceId: string; deviceName?: string | null }) | null;

export function fromPing(deviceId: string, ping: GpsPing): Message {
  const { lat, lon, speedKph, heading, accuracyMeters } = ping;
  return { deviceId, lat, lon, speedKph, heading, accuracyMeters, at: Date.parse(ping.recordedAt) };
}

export function toKph(speed: number | null | undefined, unit: SpeedUnit): number | null {
  return speed == null ? null : speed * KPH_PER[unit];
}

/** Undefined for what is not JSON. */
export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}
