import { carryEtas } from '@haulyard/core/fleet/eta';
import { isUnderWay, type Leg, routeLegs } from '@haulyard/core/planner/legs';
import type { TimedStop, Timetable, Totals } from '@haulyard/core/planner/proposal';
import type { Trip } from '../maps/maps';
import { type Day, type DayStop, type DayTruck, worthInSeconds } from './day';
import type { Travel } from './travel-times';

/** Times the rest of a truck's day, with `toDo` after the stop under way, by the rules of the driver's route and ETAs. */
export function timetableOf(day: Day, travel: Travel, truck: DayTruck, toDo: readonly DayStop[]): Timetable {
  const { depot, hours, noon } = day;
  const stops = new Map([...truck.underWay, ...toDo].map((stop) => [stop.id, stop]));
  const { visits, doneAt } = drive(
    day,
    travel,
    truck,
    routeLegs([...stops.values()], truck.load, depot),
    stops,
  );

  const timed: TimedStop[] = [];
  const totals: Totals = {
    stops: stops.size,
    seconds: 0,
    meters: 0,
    yardTrips: 0,
    tippingCost: 0,
    lateStops: 0,
  };
  for (const [index, { leg, trip, at }] of visits.entries()) {
    const stop = stops.get(leg.orderId!);
    totals.seconds += trip.seconds + leg.workSeconds;
    totals.meters += trip.meters;
    if (!stop) continue;
    if (leg.kind === 'yard' && (index > 0 || trip.meters > 0)) totals.yardTrips++;
    if (leg.kind === 'site') {
      if (stop.window === 'am' && at >= noon) totals.lateStops++;
      const offMap = [travel.between(depot.yard, stop), travel.between(stop, depot.yard)].some(
        ({ source }) => source !== 'road',
      );
      timed.push({
        orderId: stop.id,
        facilityId: null,
        arrivesAt: new Date(at).toISOString(),
        offMap,
        missesFacility: false,
      });
    }
    if (leg.facilityId) {
      totals.tippingCost += day.pricesFor(stop).get(leg.facilityId)!;
      const missesFacility = at > (hours.get(leg.facilityId)?.[1] ?? Infinity);
      Object.assign(timed.at(-1)!, { facilityId: leg.facilityId, missesFacility });
    }
  }
  return { stops: timed, totals, backAt: new Date(doneAt).toISOString() };
}

/** When a truck has done what it is committed to. */
export function freeAt(day: Day, travel: Travel, truck: DayTruck): number {
  return drive(day, travel, truck, truck.committed, new Map(truck.underWay.map((stop) => [stop.id, stop])))
    .doneAt;
}

function drive(
  { noon, hours }: Day,
  travel: Travel,
  { from, readyAt }: DayTruck,
  legs: Leg[],
  stops: Map<string, DayStop>,
): { visits: { leg: Leg; trip: Trip; at: number }[]; doneAt: number } {
  const trips = legs.map((leg, at) => travel.between(legs[at - 1] ?? from, leg));
  const steps = legs.map(({ kind, orderId, facilityId, workSeconds }, at) => {
    const site = kind === 'site' ? stops.get(orderId!) : undefined;
    return {
      driveSeconds: trips[at]!.seconds,
      source: trips[at]!.source,
      staySeconds: workSeconds,
      notBefore:
        site && !isUnderWay(site)
          ? Math.max(site.window === 'pm' ? noon : 0, site.notBefore ?? 0)
          : hours.get(facilityId!)?.[0],
      arrivedAt: site?.arrivedAt ? Date.parse(site.arrivedAt) : undefined,
    };
  });
  const etas = carryEtas(readyAt, [...steps, { driveSeconds: 0, source: 'road', staySeconds: 0 }]);
  return {
    visits: legs.map((leg, at) => ({ leg, trip: trips[at]!, at: etas[at]!.at })),
    doneAt: etas.at(-1)!.at,
  };
}

/** What a plan minimises: truck time and tipping, in seconds. */
export function costOf(day: Day, { totals }: Timetable): number {
  return totals.seconds + worthInSeconds(day, totals.tippingCost);
}

export function missedFacilities({ stops }: Timetable): number {
  return stops.filter(({ missesFacility }) => missesFacility).length;
}

export function overtimeSeconds({ endsAt }: Day, { stops, backAt }: Timetable): number {
  return stops.length > 0 ? Math.max(0, Date.parse(backAt) - endsAt) / 1000 : 0;
}
