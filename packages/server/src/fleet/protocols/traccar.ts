import { DeviceId, DeviceName } from '@haulyard/core/fleet/device-id';
import { z } from 'zod';
import { type Message, toKph } from './message';

const Forwarded = z.object({
  position: z.object({
    fixTime: z.string(),
    valid: z.boolean().optional(),
    latitude: z.number().nullish(),
    longitude: z.number().nullish(),
    speed: z.number().nullish(),
    course: z.number().nullish(),
    accuracy: z.number().nullish(),
  }),
  // `position.deviceId` is only a row number in Traccar's own database.
  device: z.object({ uniqueId: DeviceId, name: DeviceName }),
});

/** What a Traccar server posts with `forward.type=json`. */
export function readTraccar(body: unknown): Message {
  const forwarded = Forwarded.safeParse(body).data;
  if (!forwarded) return null;
  const { position, device } = forwarded;
  return {
    deviceId: device.uniqueId,
    deviceName: device.name,
    lat: position.latitude,
    lon: position.longitude,
    speedKph: toKph(position.speed, 'knots'),
    heading: position.course,
    accuracyMeters: position.accuracy,
    valid: position.valid,
    at: Date.parse(position.fixTime),
  };
}
