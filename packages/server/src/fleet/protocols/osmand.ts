import { DeviceId } from '@haulyard/core/fleet/device-id';
import type { SpeedUnit } from '@haulyard/core/fleet/sources';
import { DateTime } from 'luxon';
import { z } from 'zod';
import { itemsOf, type Message, parseJson, toKph } from './message';

const LAST_SECOND = 2_147_483_647;

const Figure = z
  .union([z.number(), z.string().transform((text) => (text ? Number(text) : null))])
  .pipe(z.number().nullable())
  .nullish();
const Extra = Figure.catch(undefined);

/** The fields of a query, a form, or one item of a JSON list. */
const Fields = z.object({
  id: DeviceId.optional(),
  deviceid: DeviceId.optional(),
  lat: Figure,
  lon: Figure,
  location: z.string().optional(),
  timestamp: z.union([z.string().max(50), z.number()]).optional(),
  speed: Extra,
  bearing: Extra,
  heading: Extra,
  accuracy: Extra,
  valid: z.union([z.string(), z.boolean(), z.number()]).optional(),
});

/** What Traccar Client 9 posts. */
const ClientJson = z.object({
  device_id: DeviceId,
  location: z.object({
    timestamp: z.string().max(50),
    coords: z
      .object({ latitude: Figure, longitude: Figure, speed: Extra, heading: Extra, accuracy: Extra })
      .optional(),
  }),
});

export interface OsmAndRequest {
  query: object;
  body: string;
  /** Of the query and the form, which do not say. JSON is always in metres a second. */
  speedUnit: SpeedUnit;
  now: number;
}

/** Reads every form that the OsmAnd app and the versions of Traccar Client send. */
export function readOsmAnd({ query, body, speedUnit, now }: OsmAndRequest): Message[] {
  const fromFields = (fields: unknown): Message => readFields(fields, speedUnit, now);
  if (!/^\s*[[{]/.test(body))
    return [fromFields({ ...Object.fromEntries(new URLSearchParams(body)), ...query })];
  const json = parseJson(body);
  return Array.isArray(json) ? itemsOf(json).map(fromFields) : [readClientJson(json)];
}

function readFields(input: unknown, speedUnit: SpeedUnit, now: number): Message {
  const fields = Fields.safeParse(input).data;
  const deviceId = fields?.id ?? fields?.deviceid;
  if (!fields || !deviceId) return null;
  const [lat, lon] = fields.location
    ? fields.location.split(',', 2).map(Number.parseFloat)
    : [fields.lat, fields.lon];
  return {
    deviceId,
    lat,
    lon,
    speedKph: toKph(fields.speed, speedUnit),
    heading: fields.bearing ?? fields.heading,
    accuracyMeters: fields.accuracy,
    valid: /^(true|1)$/i.test(String(fields.valid ?? true)),
    at: fields.timestamp ? readTime(String(fields.timestamp)) : now,
  };
}

function readClientJson(input: unknown): Message {
  const json = ClientJson.safeParse(input).data;
  if (!json) return null;
  const { coords, timestamp } = json.location;
  return {
    deviceId: json.device_id,
    lat: coords?.latitude,
    lon: coords?.longitude,
    speedKph: toKph(coords?.speed, 'metersPerSecond'),
    heading: coords?.heading,
    accuracyMeters: coords?.accuracy,
    at: readTime(timestamp),
  };
}

/** Unix seconds or milliseconds, ISO 8601, or "yyyy-MM-dd HH:mm:ss" in UTC. NaN for anything else. */
function readTime(text: string): number {
  const number = Number(text);
  if (Number.isFinite(number)) return number < LAST_SECOND ? number * 1000 : number;
  return (text.includes('T') ? DateTime.fromISO : DateTime.fromSQL)(text, { zone: 'utc' }).toMillis();
}
