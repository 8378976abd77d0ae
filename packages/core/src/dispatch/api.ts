import { z } from 'zod';
import { OFFICE } from '../accounts/roles';
import { endpoint } from '../contract/endpoint';
import { CalendarDate, Download, Id, Latitude, Longitude, Nothing, ref } from '../contract/fields';
import { LonLat } from '../maps/api';
import { Board } from './board';

export const MAX_ROAD_POINTS = 120;

export const TruckRoute = z.object({
  truckId: ref('trucks'),
  /** The stops still to do, in order. One that the truck has now, and that no route names, becomes unassigned. */
  orderIds: z.array(ref('orders')).max(500),
  /** The same list as the caller last saw it. If it has changed since, nothing is saved. */
  was: z.array(Id).max(500).optional(),
});
export type TruckRoute = z.infer<typeof TruckRoute>;

export const NewRoutes = z.object({
  date: CalendarDate,
  /** The board's version. If it has changed since, nothing is saved. */
  version: z.string().max(100).optional(),
  routes: z.array(TruckRoute).min(1).max(500),
});
export type NewRoutes = z.infer<typeof NewRoutes>;

export const dispatchApi = {
  board: endpoint({
    method: 'GET',
    path: '/api/dispatch/board',
    summary: "Get a day's orders by truck, with those that have none",
    access: OFFICE,
    topics: ['orders', 'trucks', 'users', 'customers'],
    input: z.object({ date: CalendarDate }),
    output: Board,
  }),
  assign: endpoint({
    method: 'POST',
    path: '/api/dispatch/assign',
    summary: "Put orders at the end of a truck's route, each on its own date",
    access: OFFICE,
    input: z.object({ orderIds: z.array(ref('orders')).min(1).max(500), truckId: ref('trucks') }),
    output: Nothing,
  }),
  setRoutes: endpoint({
    method: 'PUT',
    path: '/api/dispatch/routes',
    summary: 'Set the whole routes of some trucks for a date, all or nothing',
    access: OFFICE,
    input: NewRoutes,
    output: z.object({ version: z.string() }),
  }),
  setDriver: endpoint({
    method: 'PUT',
    path: '/api/dispatch/driver',
    summary: "Name a truck's driver for one date. They leave any other truck that day",
    access: OFFICE,
    input: z.object({ date: CalendarDate, truckId: ref('trucks'), driverId: ref('users').nullable() }),
    output: Nothing,
  }),
  road: endpoint({
    method: 'GET',
    path: '/api/dispatch/road',
    summary: "Get a truck's way by road through some points",
    access: OFFICE,
    topics: ['trucks', 'maps'],
    input: z
      .object({
        truckId: ref('trucks'),
        lats: z.array(Latitude).min(2).max(MAX_ROAD_POINTS),
        lons: z.array(Longitude).min(2).max(MAX_ROAD_POINTS),
      })
      .refine(({ lats, lons }) => lats.length === lons.length, 'Give a longitude for each latitude'),
    output: z.object({
      legs: z.array(
        z.object({ line: z.array(LonLat), byRoad: z.boolean(), meters: z.number(), seconds: z.number() }),
      ),
    }),
  }),
  routeSheet: endpoint({
    method: 'GET',
    path: '/api/dispatch/route-sheet',
    summary: "Get a day's route sheets as a PDF, for one truck or for all",
    access: OFFICE,
    input: z.object({ date: CalendarDate, truckId: ref('trucks').optional() }),
    output: Download,
  }),
};
