import { z } from 'zod';
import { Id } from '../contract/fields';
import type { Board } from '../dispatch/board';
import { type RouteChange, withRoutes } from '../dispatch/moves';

/** Unlike an `Instant` it has no last year, since a route may run past the end of the last date. */
const Forecast = z.iso.datetime();

/** What is left of one route, or of several. */
export const Totals = z.object({
  stops: z.int(),
  /** Driving and working. Waiting is left out. */
  seconds: z.number(),
  meters: z.number(),
  /** Calls at the yard between stops. */
  yardTrips: z.int(),
  /** Estimated from recent tickets' weights, where facilities have prices. */
  tippingCost: z.int(),
  lateStops: z.int(),
});
export type Totals = z.infer<typeof Totals>;

export function sumTotals(all: readonly Totals[]): Totals {
  const sums = Totals.keyof().options.map((name) => [
    name,
    all.reduce((sum, totals) => sum + totals[name], 0),
  ]);
  return Object.fromEntries(sums) as Totals;
}

export const TimedStop = z.object({
  orderId: Id,
  facilityId: Id.nullable(),
  arrivesAt: Forecast,
  /** Its site is off the map, so its drives are straight-line estimates. */
  offMap: z.boolean(),
  /** Its load reaches a facility that has shut. */
  missesFacility: z.boolean(),
});
export type TimedStop = z.infer<typeof TimedStop>;

export const Timetable = z.object({ stops: z.array(TimedStop), totals: Totals, backAt: Forecast });
export type Timetable = z.infer<typeof Timetable>;

export const ProposedRoute = z.object({
  truckId: Id,
  /** The stops still to do, as the board lists them. A timetable starts with the one under way. */
  was: z.array(Id),
  present: Timetable,
  proposed: Timetable,
});
export type ProposedRoute = z.infer<typeof ProposedRoute>;

/** What the office could add, to make room for a stop that was left out. */
export const Lack = z.enum(['time', 'facility']);
export type Lack = z.infer<typeof Lack>;

export const Proposal = z.object({
  routes: z.array(ProposedRoute),
  /** False where no better plan than the present one was found. */
  improves: z.boolean(),
  /** When the trucks must be back. */
  endsAt: Forecast,
  leftOut: z.array(z.object({ orderId: Id, reason: z.string(), lacks: Lack.nullable() })),
  /** "Truck 3 has no driver." */
  unusedTrucks: z.array(z.string()),
});
export type Proposal = z.infer<typeof Proposal>;

export function orderIdsOf({ stops }: Timetable): string[] {
  return stops.map(({ orderId }) => orderId);
}

export function changesOf({ routes }: Proposal): RouteChange[] {
  return routes
    .map(({ truckId, was, proposed }) => ({ truckId, was, orderIds: orderIdsOf(proposed) }))
    .filter(({ was, orderIds }) => was.join() !== orderIds.join());
}

export function proposedStops({ routes }: Proposal): Map<string, TimedStop> {
  return new Map(routes.flatMap(({ proposed }) => proposed.stops.map((stop) => [stop.orderId, stop])));
}

/** The board as it would be, with each stop's planned facility and arrival. */
export function withProposal(saved: Board, proposal: Proposal): Board {
  const board = withRoutes(saved, changesOf(proposal));
  const planned = proposedStops(proposal);
  const lanes = board.lanes.map((lane) => ({
    ...lane,
    stops: lane.stops.map((stop) => {
      const plan = planned.get(stop.id);
      return plan ? { ...stop, facilityId: plan.facilityId, etaAt: plan.arrivesAt } : stop;
    }),
  }));
  return { ...board, lanes };
}
