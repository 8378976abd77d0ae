import { addDays, momentAt } from '@haulyard/core/calendar/dates';
import type { Choices, Day, DriverTruck, Load, Stop } from '@haulyard/core/driver/day';
import { endOf, LONGEST_SHIFT_MS } from '@haulyard/core/driver/shifts';
import { UNDER_WAY } from '@haulyard/core/orders/lifecycle';
import type { Leg } from '@haulyard/core/planner/legs';
import { sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import { selectOrders } from '../orders/queries';
import { truckLegs } from '../planner/truck-legs';
import type { UserWork } from '../runtime/work';

/** As many as a phone keeps with ease. Any other number can still be typed or scanned. */
const MAX_CONTAINERS = 5000;

export async function readDay(work: UserWork): Promise<Day> {
  const { db, actor, today } = work;
  const midnight = momentAt(work.company.timezone, today).getTime();
  const since = new Date(midnight - LONGEST_SHIFT_MS).toISOString();
  const shifts = await db
    .selectFrom('shifts')
    .selectAll()
    .where('userId', '=', actor.id)
    .where('startedAt', '>=', since)
    .orderBy('startedAt')
    .execute();
  const stops = await stopsOf(work);
  return {
    date: today,
    stops,
    legs: await legsOf(work, stops),
    loads: await loadsOf(work),
    trucks: await trucksOf(work),
    shifts: shifts.filter((shift) => endOf(shift) >= midnight),
    inspections: await db
      .selectFrom('inspections')
      .select(['truckId', 'kind', 'at'])
      .where('userId', '=', actor.id)
      .where('at', '>=', since)
      .execute(),
  };
}

/** Today's, and the one that the driver was at when midnight passed. */
async function stopsOf(work: UserWork): Promise<Stop[]> {
  const orders = await selectOrders(work)
    .select((eb) => [
      eb
        .selectFrom('customers')
        .select('phone')
        .whereRef('customers.id', '=', 'orders.customerId')
        .as('customerPhone'),
      eb
        .selectFrom('containers')
        .select('code')
        .whereRef('containers.id', '=', 'orders.containerId')
        .as('code'),
      sql<
        string[]
      >`array(select code from containers where site_id = orders.site_id order by size <> orders.size, code)`.as(
        'codesOnSite',
      ),
      eb
        .selectFrom('stopResults')
        .select('failReason')
        .whereRef('orderId', '=', 'orders.id')
        .where('standing', '=', 'accepted')
        .orderBy('completedAt', 'desc')
        .limit(1)
        .as('failReason'),
    ])
    .where('requestedDate', 'in', [addDays(work.today, -1), work.today])
    .where((eb) => eb.or([eb('requestedDate', '=', work.today), eb('status', 'in', UNDER_WAY)]))
    .where(sql`driver_on(truck_id, requested_date)`, '=', work.actor.id)
    .orderBy('requestedDate')
    .orderBy('truckId')
    .orderBy('sequence')
    .execute();
  return orders.map((order) => ({
    ...order,
    containerCode: order.code,
    phone: order.site.contactPhone || (order.customerPhone ?? ''),
  }));
}

async function legsOf(work: UserWork, stops: Stop[]): Promise<Leg[]> {
  const legs: Leg[] = [];
  for (const truckId of new Set(stops.map((stop) => stop.truckId!)))
    legs.push(...((await truckLegs(work, work.today, truckId)).get(truckId) ?? []));
  return legs;
}

function loadsOf({ db, actor }: UserWork): Promise<Load[]> {
  return db
    .selectFrom('stopResults as report')
    .innerJoin('orders', 'orders.id', 'report.orderId')
    .innerJoin('customers', 'customers.id', 'orders.customerId')
    .select([
      'orders.id',
      'orders.number',
      'orders.size',
      'orders.facilityId',
      'customers.name as customerName',
    ])
    .select(['report.material', 'report.collectedCode', 'report.completedAt as collectedAt'])
    .where('report.driverId', '=', actor.id)
    .where('report.awaitsTicket', '=', true)
    .orderBy('report.completedAt')
    .execute();
}

function trucksOf({ db, today }: UserWork): Promise<DriverTruck[]> {
  return db
    .selectFrom('trucks')
    .leftJoin('users', (join) => join.on('users.id', '=', sql<string>`driver_on(trucks.id, ${today})`))
    .select(['trucks.id', 'trucks.name', 'plate', 'users.id as driverId', 'users.name as driverName'])
    .select((eb) =>
      jsonArrayFrom(
        eb
          .selectFrom('defects')
          .innerJoin('inspections', 'inspections.id', 'defects.inspectionId')
          .select(['part', 'note', 'safeToDrive'])
          .whereRef('inspections.truckId', '=', 'trucks.id')
          .where('repair', 'is', null)
          .orderBy('inspections.at'),
      ).as('openDefects'),
    )
    .where('archived', '=', false)
    .orderBy(sql`length(trucks.name)`)
    .orderBy('trucks.name')
    .execute();
}

export async function readChoices({ db }: UserWork): Promise<Choices> {
  return {
    containers: await db
      .selectFrom('containers')
      .select(['code', 'size'])
      .where('status', 'in', ['inYard', 'inTransit'])
      .where('archived', '=', false)
      .orderBy('code')
      .limit(MAX_CONTAINERS)
      .execute(),
    facilities: await db
      .selectFrom('facilities')
      .select(['id', 'name', 'address', 'lat', 'lon'])
      .where('archived', '=', false)
      .orderBy('name')
      .execute(),
  };
}
