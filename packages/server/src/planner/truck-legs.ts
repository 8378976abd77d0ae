import { ON_A_TRUCK } from '@haulyard/core/orders/lifecycle';
import { SERVICE_STEPS } from '@haulyard/core/orders/service';
import { isUnderWay, type Leg, type Load, loadAfter, routeLegs } from '@haulyard/core/planner/legs';
import type { Work } from '../runtime/work';

export const STOP_COLUMNS = [
  'orders.id',
  'orders.truckId',
  'orders.serviceType',
  'orders.size',
  'orders.material',
  'orders.status',
  'orders.facilityId',
  'sites.lat',
  'sites.lon',
] as const;

/** What each truck carries, going by the last stop that it finished on `date`. A truck that is left out carries nothing. */
export async function truckLoads(
  work: Work,
  date: string,
  truckId?: string | string[],
): Promise<Map<string, Load>> {
  const lastStops = await work.db
    .selectFrom('orders')
    .innerJoin('sites', 'sites.id', 'orders.siteId')
    .select(STOP_COLUMNS)
    .select((eb) =>
      eb
        .exists(
          eb.selectFrom('stopResults').whereRef('orderId', '=', 'orders.id').where('awaitsTicket', '=', true),
        )
        .as('awaitsTicket'),
    )
    .distinctOn('orders.truckId')
    .where('requestedDate', '=', date)
    .where('orders.status', 'in', ['completed', 'failed'])
    .where('orders.truckId', truckId ? 'in' : 'is not', truckId ? [truckId].flat() : null)
    .orderBy('orders.truckId')
    .orderBy('endedAt', 'desc')
    .orderBy('sequence', 'desc')
    .execute();
  return new Map(
    lastStops.map((stop) => {
      if (stop.status === 'completed') return [stop.truckId!, loadAfter(stop, Boolean(stop.awaitsTicket))];
      // After a dry run it still has what it came with.
      return [stop.truckId!, SERVICE_STEPS[stop.serviceType].drops ? { empty: stop.size } : null];
    }),
  );
}

/** The legs that each truck, or each that is named, has left on `date`. A stop under way comes first, wherever it stands in the route. */
export async function truckLegs(
  work: Work,
  date: string,
  truckId?: string | string[],
): Promise<Map<string, Leg[]>> {
  const loads = await truckLoads(work, date, truckId);
  const facilities = await work.db
    .selectFrom('facilities')
    .selectAll()
    .where('archived', '=', false)
    .execute();
  const stops = await work.db
    .selectFrom('orders')
    .innerJoin('sites', 'sites.id', 'orders.siteId')
    .select(STOP_COLUMNS)
    .where('requestedDate', '=', date)
    .where('orders.status', 'in', ON_A_TRUCK)
    .where('orders.truckId', truckId ? 'in' : 'is not', truckId ? [truckId].flat() : null)
    .orderBy('sequence')
    .execute();
  stops.sort((a, b) => Number(isUnderWay(b)) - Number(isUnderWay(a)));
  const truckIds = new Set([...loads.keys(), ...stops.map((stop) => stop.truckId!)]);
  return new Map(
    [...truckIds].map((id) => {
      const route = stops.filter((stop) => stop.truckId === id);
      return [id, routeLegs(route, loads.get(id) ?? null, { ...work.company, facilities })];
    }),
  );
}
