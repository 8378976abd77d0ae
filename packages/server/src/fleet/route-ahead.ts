import type { Point } from '@haulyard/core/contract/fields';
import { carryEtas } from '@haulyard/core/fleet/eta';
import type { RouteLeg } from '@haulyard/core/fleet/map-api';
import { isStale } from '@haulyard/core/fleet/staleness';
import { windowBounds } from '@haulyard/core/orders/window';
import type { Route } from '@haulyard/geo/routing/straight-line';
import { sql } from 'kysely';
import { LRUCache } from 'lru-cache';
import type { Maps, Vehicle } from '../maps/maps';
import { selectOrders } from '../orders/queries';
import { truckLegs } from '../planner/truck-legs';
import type { Services } from '../runtime/services';
import { inCompany } from '../runtime/work';
import { currentStopOf } from './queries';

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

/** Every site, facility and yard call that a truck has left, timed from where it is. No connection is held to route. */
export async function routeAhead(
  services: Services,
  companyId: string,
  truckId: string,
): Promise<RouteLeg[]> {
  const { truck, marker, legs, orders, timezone, now } = await inCompany(
    services,
    companyId,
    async (work) => {
      const { db, today } = work;
      // A stop that was started before midnight keeps its own day's route.
      const { rows } = await currentStopOf(sql`${truckId}`, today).execute(db);
      const date = (rows[0] as { requestedDate: string } | undefined)?.requestedDate ?? today;
      return {
        truck: await db.selectFrom('trucks').selectAll().where('id', '=', truckId).executeTakeFirst(),
        marker: await db
          .selectFrom('truckPositions')
          .selectAll()
          .where('truckId', '=', truckId)
          .executeTakeFirst(),
        legs: (await truckLegs(work, date, truckId)).get(truckId.toLowerCase()) ?? [],
        orders: await selectOrders(work)
          .where('truckId', '=', truckId)
          .where('requestedDate', '=', date)
          .execute(),
        timezone: work.company.timezone,
        now: work.now,
      };
    },
  );
  if (!truck) return [];

  const ahead = await Promise.all(
    legs.map(async (leg, at) => {
      const from = legs[at - 1];
      const order = leg.kind === 'site' ? orders.find(({ id }) => id === leg.orderId) : undefined;
      return {
        ...leg,
        ...(await (from
          ? fixedRoute(services.maps, from, leg, truck)
          : services.maps.route(marker ?? leg, leg, truck))),
        order: order ? { ...order, address: order.site.address } : null,
      };
    }),
  );
  const etas = carryEtas(
    +now,
    ahead.map(({ seconds, source, workSeconds, order }) => ({
      driveSeconds: seconds,
      source,
      staySeconds: workSeconds,
      // A driver who has set off is not waiting for the window.
      notBefore: order?.status === 'assigned' ? +windowBounds(order, timezone).opens : undefined,
      arrivedAt: order?.status === 'onSite' ? Date.parse(order.arrivedAt!) : undefined,
    })),
  );
  const fresh = marker && !isStale(marker.recordedAt, now);
  return ahead.map((leg, index) => {
    const { at, source } = etas[index]!;
    return { ...leg, eta: fresh ? { at: new Date(at).toISOString(), source } : null };
  });
}
