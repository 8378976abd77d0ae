import { ApiError } from '@haulyard/core/contract/errors';
import { GpsPing, MAX_PINGS } from '@haulyard/core/fleet/api';
import { DeviceId } from '@haulyard/core/fleet/device-id';
import type { Report } from '@haulyard/core/fleet/fix';
import type { SpeedUnit } from '@haulyard/core/fleet/sources';

const KPH_PER: Record<SpeedUnit, number> = { knots: 1.852, mph: 1.609344, metersPerSecond: 3.6, kph: 1 };

/** A report and who sent it. Null stands for one that could not be read. */
export type Message = (Report & { deviceId: string; deviceName?: string | null }) | null;

export function fromPing(deviceId: string, ping: GpsPing): Message {
  const { lat, lon, speedKph, heading, accuracyMeters } = ping;
  return { deviceId, lat, lon, speedKph, heading, accuracyMeters, at: Date.parse(ping.recordedAt) };
}

const DevicePing = GpsPing.extend({ deviceId: DeviceId });

/** One item of our own JSON post. */
export function readOwnPing(item: unknown): Message {
  const ping = DevicePing.safeParse(item).data;
  return ping ? fromPing(ping.deviceId, ping) : null;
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

const utf8 = new TextDecoder();

export function jsonIn(body: Buffer): unknown {
  return parseJson(utf8.decode(body));
}

/** A body's one message, or its list of them. */
export function itemsOf(json: unknown): unknown[] {
  if (!Array.isArray(json)) return [json];
  if (json.length <= MAX_PINGS) return json;
  throw new ApiError(413, { code: 'tooLarge', message: `Send at most ${MAX_PINGS} messages at a time.` });
}
