import { z } from 'zod';
import { ADMIN, OFFICE } from '../accounts/roles';
import { endpoint } from '../contract/endpoint';
import { Id, Instant, Nothing, ref, text } from '../contract/fields';
import { Order } from '../orders/api';
import { ServiceType } from '../orders/service';

export const FILL_HISTORY_DAYS = 30;

export const SensorMake = z.enum(['haulyard', 'milesight', 'dragino', 'dingtek'], 'Choose a make');
export type SensorMake = z.infer<typeof SensorMake>;

export const MAKE_NAMES: Record<SensorMake, string> = {
  haulyard: 'Haulyard',
  milesight: 'Milesight EM400',
  dragino: 'Dragino LDDS75 or DDS75-LB',
  dingtek: 'Dingtek DF703',
};

/** Networks write a DevEUI in either case, and labels print it in groups. */
export function sensorKey(deviceId: string): string {
  const digits = deviceId.replace(/[\s:-]/g, '');
  return (/^[\da-f]{16}$/i.test(digits) ? digits : deviceId).toUpperCase();
}

export const Sensor = z.object({
  id: Id,
  deviceId: z.string(),
  /** What the sensor network calls it. */
  name: z.string().nullable(),
  provider: z.enum(['builtin', 'external']),
  make: SensorMake.nullable(),
  containerId: Id.nullable(),
  containerCode: z.string().nullable(),
  linkedAt: Instant.nullable(),
  emptyMm: z.int().nullable(),
  fullMm: z.int().nullable(),
  lastSeenAt: Instant.nullable(),
  lastDistanceMm: z.int().nullable(),
  lastFillPct: z.int().nullable(),
  lastFillAt: Instant.nullable(),
  lastBattery: z.int().nullable(),
  ready: z.boolean(),
  batteryLow: z.boolean(),
  offline: z.boolean(),
});
export type Sensor = z.infer<typeof Sensor>;

export const SensorReading = z.object({
  sensorId: Id,
  fillPct: z.int(),
  battery: z.int().nullable(),
  lat: z.number().nullable(),
  lon: z.number().nullable(),
  recordedAt: Instant,
});
export type SensorReading = z.infer<typeof SensorReading>;

const Millimetres = z
  .int('Enter whole millimetres')
  .min(0, 'Enter zero or more')
  .max(9999, 'Enter millimetres, up to 9,999');

export const SensorLink = z.object({
  id: ref('containers', 'Choose a container'),
  deviceId: text(100),
  make: SensorMake.default('haulyard'),
  emptyMm: Millimetres.min(300, 'Enter millimetres: 6 ft is 1,829').nullable().default(null),
  fullMm: Millimetres.nullable().default(null),
});
export type SensorLink = z.infer<typeof SensorLink>;

export const EmptyingService = ServiceType.exclude(['delivery']);
export type EmptyingService = z.infer<typeof EmptyingService>;

const onContainer = z.object({ id: ref('containers') });

/** The open order that will empty a container. */
export const OpenHaul = Order.pick({ id: true, number: true, requestedDate: true });
export type OpenHaul = z.infer<typeof OpenHaul>;

export const sensorsApi = {
  list: endpoint({
    method: 'GET',
    path: '/api/sensors',
    summary: 'List the sensors, with those that have reported and are not yet linked',
    access: OFFICE,
    topics: ['sensors', 'containers'],
    input: Nothing,
    output: z.array(Sensor),
  }),
  ofContainer: endpoint({
    method: 'GET',
    path: '/api/containers/:id/sensor',
    summary: `Get a container's sensor, and its fill over ${FILL_HISTORY_DAYS} days, oldest first`,
    access: OFFICE,
    topics: ['sensors', 'containers', 'orders'],
    input: onContainer,
    output: z.object({
      sensor: Sensor.nullable(),
      readings: z.array(SensorReading),
      onSite: z.boolean(),
      haul: OpenHaul.nullable(),
    }),
  }),
  link: endpoint({
    method: 'PUT',
    path: '/api/containers/:id/sensor',
    summary: 'Link a sensor to a container by its device ID, or change its calibration',
    access: OFFICE,
    input: SensorLink,
    output: Nothing,
  }),
  unlink: endpoint({
    method: 'DELETE',
    path: '/api/containers/:id/sensor',
    summary: "Take the sensor off a container. The container's fill history stays",
    access: OFFICE,
    input: onContainer,
    output: Nothing,
  }),
  forget: endpoint({
    method: 'DELETE',
    path: '/api/sensors/:id',
    summary: 'Take an unlinked sensor off the list, until it reports again',
    access: ADMIN,
    input: z.object({ id: ref('sensors') }),
    output: Nothing,
  }),
  orderHaul: endpoint({
    method: 'POST',
    path: '/api/containers/:id/haul',
    summary: "Order today's haul of a container from the site that it is on",
    access: OFFICE,
    input: onContainer.extend({ serviceType: EmptyingService }),
    output: Order,
  }),
};
