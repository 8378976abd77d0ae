import { z } from 'zod';
import { OFFICE } from '../accounts/roles';
import { endpoint } from '../contract/endpoint';
import { Id, Instant, Nothing, Point, ref } from '../contract/fields';
import { LonLat } from '../maps/api';
import { Order } from '../orders/api';
import { Leg } from '../planner/legs';
import { EtaSource } from './eta';

export const MapTruck = z.object({
  id: Id,
  name: z.string(),
  driverName: z.string().nullable(),
  /** The stop that it has started, or else its next. */
  stop: Order.pick({ status: true, serviceType: true, size: true, customerName: true }).nullable(),
});
export type MapTruck = z.infer<typeof MapTruck>;

export const MapContainer = Point.extend({
  id: Id,
  code: z.string(),
  size: z.int(),
  siteId: Id,
  address: z.string(),
  customerName: z.string(),
  /** Null without a reading since it was left there. */
  fillPct: z.int().nullable(),
  ready: z.boolean(),
  offline: z.boolean(),
});
export type MapContainer = z.infer<typeof MapContainer>;

export const RouteLeg = Leg.extend({
  order: Order.pick({ id: true, status: true, sequence: true, customerName: true })
    .extend({ address: z.string() })
    .nullable(),
  /** The way there, from the leg before or from the truck. */
  line: z.array(LonLat),
  source: EtaSource,
  /** Null while the truck has no fresh position. */
  eta: z.object({ at: Instant, source: EtaSource }).nullable(),
});
export type RouteLeg = z.infer<typeof RouteLeg>;

export const fleetMapApi = {
  trucks: endpoint({
    method: 'GET',
    path: '/api/fleet/trucks',
    summary: "List the trucks in use, with today's driver and the stop that each is on",
    access: OFFICE,
    topics: ['trucks', 'orders', 'users'],
    input: Nothing,
    output: z.array(MapTruck),
  }),
  containers: endpoint({
    method: 'GET',
    path: '/api/fleet/containers',
    summary: 'List the containers that are on sites, fullest first',
    access: OFFICE,
    topics: ['containers', 'sensors', 'customers'],
    input: Nothing,
    output: z.array(MapContainer),
  }),
  route: endpoint({
    method: 'GET',
    path: '/api/fleet/trucks/:truckId/route',
    summary: 'Get everywhere that a truck has yet to go today, by road and with times',
    access: OFFICE,
    topics: ['orders'],
    input: z.object({ truckId: ref('trucks') }),
    output: z.array(RouteLeg),
  }),
};
