import type { Report } from '@haulyard/core/fleet/fix';

export const KPH_PER = { knots: 1.852, mph: 1.609344, metersPerSecond: 3.6, kph: 1 };
export type SpeedUnit = keyof typeof KPH_PER;

/** A report and who sent it. Null stands for one that could not be read. */
export type Message = (Report & { deviceId: string; deviceName?: string | null }) | null;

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
