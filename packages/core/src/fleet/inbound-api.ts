import { z } from 'zod';
import { endpoint } from '../contract/endpoint';
import { Download, Nothing } from '../contract/fields';
import { Receipt } from './api';
import type { PushKind } from './sources';

// A body is taken as bytes, so that one bad message is dropped and counted, and never refuses the others with it.
const posted = { method: 'POST', access: 'public', upload: { maxBytes: 1024 * 1024 } } as const;
const KEYED = "Send the source's key as a Bearer token";
// OsmAnd has no headers to set, and reads a reply's body as a command.
const osmand = { path: '/api/gps/osmand/:key', input: z.object({ key: z.string() }), output: Download };

/** Where other systems send their data. */
export const inboundApi = {
  json: endpoint({
    ...posted,
    path: '/api/gps/pings',
    summary: `Report {deviceId, lat, lon, speedKph, heading, recordedAt} as JSON, or a list of them. ${KEYED}`,
    input: Nothing,
    output: Receipt,
  }),
  traccar: endpoint({
    ...posted,
    path: '/api/gps/traccar',
    summary: `Take a position that a Traccar server forwards as JSON. ${KEYED}`,
    input: Nothing,
    output: Receipt,
  }),
  osmand: endpoint({
    ...posted,
    ...osmand,
    summary: 'Take a position from Traccar Client, as a form or JSON',
  }),
  osmandQuery: endpoint({
    ...osmand,
    method: 'GET',
    access: 'public',
    summary: 'Take a position from OsmAnd, in the query',
  }),
  sensorJson: endpoint({
    ...posted,
    path: '/api/sensors/readings',
    summary: `Report {deviceId, fillPct or distanceMm, battery, lat, lon, recordedAt} as JSON, or a list of them. ${KEYED}`,
    input: Nothing,
    output: Receipt,
  }),
  thingsStack: endpoint({
    ...posted,
    path: '/api/sensors/things-stack',
    summary: `Take a JSON webhook from The Things Stack. ${KEYED}`,
    input: Nothing,
    output: Receipt,
  }),
  chirpStack: endpoint({
    ...posted,
    path: '/api/sensors/chirpstack',
    summary: `Take a JSON event from ChirpStack's HTTP integration. ${KEYED}`,
    input: z.object({ event: z.string().default('up') }),
    output: Receipt,
  }),
} satisfies Record<PushKind | 'osmandQuery', unknown>;
