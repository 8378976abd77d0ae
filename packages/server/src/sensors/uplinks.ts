import { DeviceId, DeviceName } from '@haulyard/core/fleet/device-id';
import type { Measurement } from '@haulyard/core/sensors/fill';
import { z } from 'zod';

/** One message from a sensor: its raw bytes, or values that need no decoder. */
export interface Uplink {
  deviceId: string;
  deviceName?: string | null;
  /** In epoch milliseconds. Left out where the message does not say. */
  at?: number;
  frame?: { payload: Buffer; port: number };
  measurement?: Measurement;
}

/** Null is a message that could not be read. A message of a kind that holds no news gives an empty list. */
export type Uplinks = (Uplink | null)[];

const Payload = z
  .base64()
  .max(400)
  .nullish()
  .transform((text) => Buffer.from(text ?? '', 'base64'));
const Moment = z.iso.datetime({ offset: true }).transform(Date.parse).optional();
// Both networks leave out a field whose value is zero.
const Port = z.int().default(0);

const Percentage = z.number().min(0).max(100).transform(Math.round);

const OwnReading = z.object({
  deviceId: DeviceId,
  recordedAt: Moment,
  fillPct: Percentage.nullish(),
  distanceMm: z.number().min(0).max(65_535).transform(Math.round).nullish(),
  battery: Percentage.nullish().catch(null),
  lat: z.number().nullish().catch(null),
  lon: z.number().nullish().catch(null),
});

export function readOwnReading(item: unknown): Uplink | null {
  const reading = OwnReading.safeParse(item).data;
  if (!reading) return null;
  const { deviceId, recordedAt, battery, ...measured } = reading;
  return { deviceId, at: recordedAt, measurement: { ...measured, batteryPct: battery } };
}

const ThingsStackMessage = z.object({
  end_device_ids: z.object({ dev_eui: DeviceId, device_id: DeviceName }),
  received_at: Moment,
  uplink_message: z.object({ f_port: Port, frm_payload: Payload }).optional(),
});

export function readThingsStack(body: unknown): Uplinks {
  const message = ThingsStackMessage.safeParse(body).data;
  if (!message) return [null];
  const { end_device_ids: ids, uplink_message: uplink } = message;
  if (!uplink) return [];
  const frame = { payload: uplink.frm_payload, port: uplink.f_port };
  return [{ deviceId: ids.dev_eui, deviceName: ids.device_id, at: message.received_at, frame }];
}

const ChirpStackEvent = z.object({
  deviceInfo: z.object({ devEui: DeviceId, deviceName: DeviceName }),
  time: Moment,
  fPort: Port,
  data: Payload,
  batteryLevel: z.number().min(0).max(100).default(0),
  batteryLevelUnavailable: z.boolean().default(false),
  externalPowerSource: z.boolean().default(false),
});

/** The kind of event is only in the URL. */
export function readChirpStack(kind: string, body: unknown): Uplinks {
  if (kind !== 'up' && kind !== 'status') return [];
  const event = ChirpStackEvent.safeParse(body).data;
  if (!event) return [null];
  const sender = {
    deviceId: event.deviceInfo.devEui,
    deviceName: event.deviceInfo.deviceName,
    at: event.time,
  };
  if (kind === 'up') return [{ ...sender, frame: { payload: event.data, port: event.fPort } }];
  const known = !event.batteryLevelUnavailable && !event.externalPowerSource;
  return [{ ...sender, measurement: { batteryPct: known ? Math.round(event.batteryLevel) : null } }];
}
