import { momentAt } from '@haulyard/core/calendar/dates';
import type { Point } from '@haulyard/core/contract/fields';
import { carryEtas } from '@haulyard/core/fleet/eta';
import type { RouteLeg } from '@haulyard/core/fleet/map-api';
import { isStale } from '@haulyard/core/fleet/staleness';
import { ON_A_TRUCK } from '@haulyard/core/orders/lifecycle';
import { windowBounds } from '@haulyard/core/orders/window';
import { hoursOn } from '@haulyard/core/planner/facilities';
import { isUnderWay, type Leg } from '@haulyard/core/planner/legs';
import type { Route } from '@haulyard/geo/routing/straight-line';
import { LRUCache } from 'lru-cache';
import type { Maps, Vehicle } from '../maps/maps';
import type { OrderRow } from '../orders/tables';
import { getSettings } from '../planner/settings';
import { truckLegs, truckLoads } from '../planner/truck-legs';
import type { Services } from '../runtime/services';
import { inCompany, type Work } from '../runtime/work';

/** Only the first leg starts from a moving truck. The rest would be routed again, unchanged, every 30 seconds. */
const fixedRoutes = new LRUCache<string, Route>({
  maxSize: 300_000,
  sizeCalculation: ({ line }) => line.length + 5,
});

export async function fixedRoute(maps: Maps, from: Point, to: Point, truck: Vehicle): Promise<Route> {
  const key = [
    maps.region().info.id,
    from.lat,
    from.lon,
    to.lat,
    to.lon,
    truck.heightMeters,
    truck.weightKg,
  ].join();
  const route = fixedRoutes.get(key) ?? (await maps.route(from, to, truck));
  fixedRoutes.set(key, route);
  return route;
}

type Stop = Pick<OrderRow, 'id' | 'status' | 'sequence' | 'requestedDate' | 'window' | 'arrivedAt'> &
  Record<'address' | 'customerName', string>;

/** A truck, where it is, and what it has left to do. Times are epoch milliseconds. */
interface Journey extends Vehicle {
  id: string;
  marker: (Point & { recordedAt: string }) | null;
  leavesAt: number;
  legs: (Leg & { order: Stop | null; notBefore: number | undefined })[];
}

/** As in a plan, a truck that has yet to begin waits for the working day, though its tracker reports all night. */
async function departures(work: Work, truckIds: string[]): Promise<(truckId: string) => number> {
  const { company, today, now } = work;
  const dayStarts = momentAt(company.timezone, today, (await getSettings(work)).dayStarts);
  if (now >= dayStarts) return () => +now;
  const begun = await truckLoads(work, today, truckIds);
  return (truckId) => +(begun.has(truckId) ? now : dayStarts);
}

async function readJourneys(work: Work, truckIds: string[]): Promise<Journey[]> {
  const trucks = await work.db
    .selectFrom('trucks')
    .leftJoin('truckPositions', 'truckPositions.truckId', 'trucks.id')
    .select(['id', 'heightMeters', 'weightKg', 'lat', 'lon', 'recordedAt'])
    .where('id', 'in', truckIds)
    .execute();
  const stops = await work.db
    .selectFrom('orders')
    .innerJoin('sites', 'sites.id', 'orders.siteId')
    .innerJoin('customers', 'customers.id', 'orders.customerId')
    .select(['orders.id', 'truckId', 'orders.status', 'sequence', 'requestedDate', 'window', 'arrivedAt'])
    .select(['sites.address', 'customers.name as customerName'])
    .where('truckId', 'in', truckIds)
    .where('orders.status', 'in', ON_A_TRUCK)
    .orderBy('startedAt')
    .execute();
  // A stop that was started before midnight keeps its own day's route.
  const dates = new Map(
    stops.filter(isUnderWay).map(({ truckId, requestedDate }) => [truckId, requestedDate]),
  );
  const days = new Map<string, Map<string, Leg[]>>();
  for (const date of new Set([work.today, ...dates.values()]))
    days.set(date, await truckLegs(work, date, truckIds));

  const { timezone } = work.company;
  const departureOf = await departures(work, truckIds);
  const facilities = await work.db.selectFrom('facilities').select(['id', 'hours']).execute();
  const hours = hoursOn(facilities, timezone, work.today);
  const orders = new Map<string | null, Stop>(stops.map((stop) => [stop.id, stop]));
  return trucks.map(({ lat, lon, recordedAt, ...truck }) => ({
    ...truck,
    marker: recordedAt ? { lat: lat!, lon: lon!, recordedAt } : null,
    leavesAt: dates.has(truck.id) ? +work.now : departureOf(truck.id),
    legs: (days.get(dates.get(truck.id) ?? work.today)!.get(truck.id) ?? []).map((leg) => {
      const order = (leg.kind === 'site' && orders.get(leg.orderId)) || null;
      // A driver who has set off is not waiting for the window.
      const waits = order?.status === 'assigned' && order.window === 'pm';
      const notBefore = waits ? +windowBounds(order, timezone).opens : hours.get(leg.facilityId!)?.[0];
      return { ...leg, order, notBefore };
    }),
  }));
}

async function timed({ maps, clock }: Services, truck: Journey): Promise<RouteLeg[]> {
  const { marker, leavesAt, legs } = truck;
  const routes = await Promise.all(
    legs.map((leg, at) =>
      at > 0 ? fixedRoute(maps, legs[at - 1]!, leg, truck) : maps.route(marker ?? leg, leg, truck),
    ),
  );
  const etas = carryEtas(
    leavesAt,
    legs.map(({ workSeconds, order, notBefore }, at) => ({
      driveSeconds: routes[at]!.seconds,
      source: routes[at]!.source,
      staySeconds: workSeconds,
      notBefore,
      arrivedAt: order?.status === 'onSite' ? Date.parse(order.arrivedAt!) : undefined,
    })),
  );
  const fresh = marker && !isStale(marker.recordedAt, clock.now());
  return legs.map((leg, index) => {
    const { at, source } = etas[index]!;
    return { ...leg, ...routes[index]!, eta: fresh ? { at: new Date(at).toISOString(), source } : null };
  });
}

/** Every site, facility and yard call that each truck has left, timed from where it is. No connection is held to route. */
export async function routesAhead(
  services: Services,
  companyId: string,
  truckIds: string[],
): Promise<Map<string, RouteLeg[]>> {
  const journeys = await inCompany(services, companyId, (work) => readJourneys(work, truckIds));
  const routes = new Map<string, RouteLeg[]>();
  for (const journey of journeys) routes.set(journey.id, await timed(services, journey));
  return routes;
}
