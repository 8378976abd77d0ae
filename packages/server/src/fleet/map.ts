import type { MapContainer, MapTruck } from '@haulyard/core/fleet/map-api';
import { sql } from 'kysely';
import type { Work } from '../runtime/work';
import { isSilent } from '../sensors/queries';
import { BY_TRUCK_NAME } from '../trucks/queries';
import { currentStopOf } from './queries';

export async function mapTrucks({ db, today }: Work): Promise<MapTruck[]> {
  const { rows } = await sql<MapTruck>`
    select trucks.id, trucks.name, (select name from users where id = driver.id) as driver_name, (
      select row_to_json(stop) from (
        select status, service_type, size, customers.name as customer_name
        from (${currentStopOf(sql`trucks.id`, today)}) as orders join customers on customers.id = customer_id
      ) as stop
    ) as stop
    from trucks, driver_on(trucks.id, ${today}) as driver (id)
    where not archived
    order by ${BY_TRUCK_NAME}`.execute(db);
  return rows;
}

export async function mapContainers({ db, now }: Work): Promise<MapContainer[]> {
  const rows = await db
    .selectFrom('containers')
    .innerJoin('sites', 'sites.id', 'containers.siteId')
    .innerJoin('customers', 'customers.id', 'sites.customerId')
    .leftJoin('sensors', 'sensors.id', 'containers.sensorId')
    .select(['containers.id', 'code', 'size', 'movedAt', 'customers.name as customerName'])
    .select(['sites.id as siteId', 'sites.address', 'sites.lat', 'sites.lon'])
    .select(['lastFillPct', 'lastFillAt', 'lastSeenAt', 'linkedAt', 'ready'])
    .where('containers.archived', '=', false)
    .orderBy('sortCode')
    .execute();
  return rows
    .map((row) => {
      // A reading from before it was left here is of another customer's load.
      const fillPct = (row.lastFillAt ?? '') >= (row.movedAt ?? '') ? row.lastFillPct : null;
      return { ...row, fillPct, ready: fillPct !== null && row.ready === true, offline: isSilent(row, now) };
    })
    .sort((one, other) => (other.fillPct ?? -1) - (one.fillPct ?? -1));
}
