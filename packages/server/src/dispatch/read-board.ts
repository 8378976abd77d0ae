import type { Board, BoardStop } from '@haulyard/core/dispatch/board';
import { OPEN } from '@haulyard/core/orders/lifecycle';
import { sql } from 'kysely';
import type { Work } from '../runtime/work';

const MAX_LEFTOVERS = 200;
const byName = new Intl.Collator('en', { numeric: true });

/** A driver's progress through a route leaves it as it is. */
export async function boardVersion({ db }: Work, date: string): Promise<string> {
  const { rows } = await sql<{ version: string }>`
    select md5(coalesce(string_agg(
      concat_ws(' ', id, site_id, service_type, size, material, "window", truck_id, sequence), ',' order by number
    ), '')) as version
    from orders where requested_date = ${date} and status <> 'cancelled'`.execute(db);
  return rows[0]!.version;
}

export async function readBoard(work: Work, date: string): Promise<Board> {
  const { db, today } = work;
  // Read first, so that a change made during the reads below can only make it too old.
  const version = await boardVersion(work, date);
  const cards = db
    .selectFrom('orders')
    // With the limit, each is one look-up by key, whatever the planner makes of the tables' sizes.
    .innerJoinLateral(
      (eb) =>
        eb
          .selectFrom('sites')
          .select(['address', 'lat', 'lon'])
          .whereRef('sites.id', '=', 'orders.siteId')
          .limit(1)
          .as('site'),
      (join) => join.onTrue(),
    )
    .innerJoinLateral(
      (eb) =>
        eb
          .selectFrom('customers')
          .select(['name as customerName', 'creditHold'])
          .whereRef('customers.id', '=', 'orders.customerId')
          .limit(1)
          .as('customer'),
      (join) => join.onTrue(),
    )
    .selectAll(['site', 'customer'])
    .select(['id', 'number', 'status', 'serviceType', 'size', 'material', 'siteId', 'truckId', 'poNumber'])
    .select(['facilityId', 'requestedDate', 'window', 'etaAt', 'arrivedAt', 'endedAt'])
    .select(sql<boolean>`(pinned_to = truck_id) is true`.as('pinned'))
    .select(sql<boolean>`id in (select order_id from stop_results where standing = 'held')`.as('heldReport'));

  const ofTheDay = await cards
    .where('requestedDate', '=', date)
    .orderBy('sequence')
    .orderBy('number')
    .execute();
  const leftovers =
    date < today
      ? []
      : await cards
          .where('status', 'in', [...OPEN, 'failed'])
          .where('requestedDate', '<', today)
          .orderBy('requestedDate', 'desc')
          .orderBy('number')
          .limit(MAX_LEFTOVERS)
          .execute();
  const trucks = await db
    .selectFrom('trucks')
    .select(['id as truckId', 'name', 'sizes', 'archived'])
    .select(sql<string | null>`driver_on(id, ${date})`.as('driverId'))
    .execute();
  const drivers = await db
    .selectFrom('users')
    .select(['id', 'name', 'active'])
    .where('customerId', 'is', null)
    .where('role', '=', 'driver')
    .orderBy('name')
    .execute();

  const byTruck = new Map<string | null, BoardStop[]>([
    [null, []],
    ...trucks.map(({ truckId }): [string, BoardStop[]] => [truckId, []]),
  ]);
  for (const stop of ofTheDay)
    if (stop.status !== 'cancelled' || stop.heldReport) byTruck.get(stop.truckId)?.push(stop);
  const lanes = trucks
    .map((truck) => {
      const driver = drivers.find(({ id, active }) => id === truck.driverId && (active || date < today));
      return {
        ...truck,
        driverId: driver?.id ?? null,
        driverName: driver?.name ?? null,
        stops: byTruck.get(truck.truckId)!,
      };
    })
    .filter(({ archived, stops }) => !archived || stops.length > 0)
    .sort((a, b) => byName.compare(a.name, b.name));
  return {
    date,
    version,
    lanes,
    leftovers,
    unassigned: byTruck.get(null)!,
    drivers: drivers.filter(({ active }) => active),
  };
}
