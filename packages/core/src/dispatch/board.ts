import { z } from 'zod';
import { Id } from '../contract/fields';
import { Order } from '../orders/api';
import { ENDED } from '../orders/lifecycle';

/** An order as a card shows it. */
export const BoardStop = Order.pick({
  id: true,
  number: true,
  status: true,
  serviceType: true,
  size: true,
  material: true,
  customerName: true,
  siteId: true,
  facilityId: true,
  requestedDate: true,
  window: true,
  poNumber: true,
  etaAt: true,
  arrivedAt: true,
  endedAt: true,
}).extend({
  address: z.string(),
  lat: z.number(),
  lon: z.number(),
  creditHold: z.boolean(),
  /** A driver's report waits for dispatch to settle it. */
  heldReport: z.boolean(),
  /** The planner leaves it on its truck. */
  pinned: z.boolean(),
});
export type BoardStop = z.infer<typeof BoardStop>;

export const Lane = z.object({
  truckId: Id,
  name: z.string(),
  /** The container sizes it can carry. Empty is all. */
  sizes: z.array(z.int()),
  driverId: Id.nullable(),
  driverName: z.string().nullable(),
  /** In driving order, finished ones included. */
  stops: z.array(BoardStop),
});
export type Lane = z.infer<typeof Lane>;

export const Board = z.object({
  date: z.string(),
  /** Changes when an order joins or leaves the day, or its job, truck or place in a route changes. */
  version: z.string(),
  unassigned: z.array(BoardStop),
  /** Open or failed on a day before today. They show from today on. */
  leftovers: z.array(BoardStop),
  lanes: z.array(Lane),
  drivers: z.array(z.object({ id: Id, name: z.string() })),
});
export type Board = z.infer<typeof Board>;

export function isFinished({ status }: Pick<BoardStop, 'status'>): boolean {
  return ENDED.includes(status);
}

/** The ids of the stops still to do, in order. */
export function remaining(stops: readonly Pick<BoardStop, 'id' | 'status'>[]): string[] {
  return stops.filter((stop) => !isFinished(stop)).map(({ id }) => id);
}

export function allStops({ leftovers, unassigned, lanes }: Board): BoardStop[] {
  return [...leftovers, ...unassigned, ...lanes.flatMap(({ stops }) => stops)];
}

/** Why a truck cannot take a stop, if it cannot. */
export function cannotCarry(truck: Pick<Lane, 'name' | 'sizes'>, { size }: { size: number }): string | null {
  if (truck.sizes.length === 0 || truck.sizes.includes(size)) return null;
  return `${truck.name} can't carry a ${size} yd container.`;
}
