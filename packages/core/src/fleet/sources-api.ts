import { z } from 'zod';
import { ADMIN, OFFICE } from '../accounts/roles';
import { endpoint } from '../contract/endpoint';
import { Id, Instant, Nothing, ref, text } from '../contract/fields';
import { DropCounts } from './api';
import { Credentials, SourceKind, SourceSettings } from './sources';

export const Source = z.object({
  id: Id,
  kind: SourceKind,
  name: z.string(),
  lastDataAt: Instant.nullable(),
  /** Why the last poll failed. */
  error: z.string().nullable(),
  errorAt: Instant.nullable(),
  accepted: z.int(),
  dropped: DropCounts,
});
export type Source = z.infer<typeof Source>;

/** The key is given this once. It and `url` are null for a provider that we poll. */
export const KeyedSource = Source.extend({ key: z.string().nullable(), url: z.string().nullable() });
export type KeyedSource = z.infer<typeof KeyedSource>;

export const NewSource = z.object({ name: text(60), settings: SourceSettings });
export type NewSource = z.infer<typeof NewSource>;

export const GpsDevice = z.object({
  id: Id,
  /** Null for a tracker on our own port. */
  sourceId: Id.nullable(),
  sourceName: z.string().nullable(),
  deviceId: z.string(),
  name: z.string().nullable(),
  truckId: Id.nullable(),
  truckName: z.string().nullable(),
  lastHeardAt: Instant.nullable(),
  dropped: DropCounts,
});
export type GpsDevice = z.infer<typeof GpsDevice>;

export const DeviceLink = z.object({
  /** Null for a tracker on our own port, whose `deviceId` is its IMEI. */
  sourceId: ref('sources').nullable(),
  deviceId: text(100),
  truckId: ref('trucks', 'Choose a truck'),
});
export type DeviceLink = z.infer<typeof DeviceLink>;

const onSource = z.object({ id: ref('sources') });

export const sourcesApi = {
  list: endpoint({
    method: 'GET',
    path: '/api/sources',
    summary: 'List the systems that send positions or sensor readings, with the last data or error of each',
    access: ADMIN,
    topics: ['integrations'],
    input: Nothing,
    output: z.object({
      sources: z.array(Source),
      /** Null while the operator has not opened it. */
      trackerPort: z.object({ host: z.string(), port: z.int() }).nullable(),
    }),
  }),
  add: endpoint({
    method: 'POST',
    path: '/api/sources',
    summary: 'Connect a GPS system or a sensor network',
    access: ADMIN,
    input: NewSource,
    output: KeyedSource,
  }),
  replaceKey: endpoint({
    method: 'POST',
    path: '/api/sources/:id/key',
    summary: "Revoke a source's key and issue another, or give a polled provider's new credentials",
    access: ADMIN,
    input: onSource.extend({ credentials: Credentials.optional() }),
    output: KeyedSource,
  }),
  remove: endpoint({
    method: 'DELETE',
    path: '/api/sources/:id',
    summary: 'Disconnect a source and revoke its key. What it sent is kept',
    access: ADMIN,
    input: onSource,
    output: Nothing,
  }),
  devices: endpoint({
    method: 'GET',
    path: '/api/gps/devices',
    summary: 'List the GPS devices, with those that have reported and are not yet linked',
    access: OFFICE,
    topics: ['integrations', 'trucks'],
    input: z.object({ truckId: ref('trucks').optional() }),
    output: z.array(GpsDevice),
  }),
  linkDevice: endpoint({
    method: 'PUT',
    path: '/api/gps/devices',
    summary: 'Say which truck a GPS device is in',
    access: ADMIN,
    input: DeviceLink,
    output: Nothing,
  }),
  removeDevice: endpoint({
    method: 'DELETE',
    path: '/api/gps/devices/:id',
    summary: 'Remove a GPS device. What it sent is kept',
    access: ADMIN,
    input: z.object({ id: ref('gps_devices') }),
    output: Nothing,
  }),
};
