import { invalid } from '@haulyard/core/contract/errors';
import { ON_A_TRUCK } from '@haulyard/core/orders/lifecycle';
import { sql } from 'kysely';
import { nextVersion } from '../database/versions';
import { relieveDriver } from '../driver/end-shifts';
import type { Work } from '../runtime/work';

/** Who drives a truck on a date: the board's choice for that day, or else its usual driver. */
export async function driverOn(work: Work, truckId: string | null, date: string): Promise<string | null> {
  if (!truckId) return null;
  const { rows } = await sql<{ id: string | null }>`select driver_on(${truckId}, ${date}) as id`.execute(
    work.db,
  );
  return rows[0]!.id;
}

export async function checkIsDriver(work: Work, userId: string): Promise<void> {
  const user = await work.db
    .selectFrom('users')
    .select(['role', 'active'])
    .where('id', '=', userId)
    .executeTakeFirst();
  if (user?.role !== 'driver' || !user.active) throw invalid('driverId', 'Choose an active driver.');
}

/** Call it after a truck gains stops or a new driver. From then on the server takes that driver's work for them. */
export async function rememberDrivers(work: Work, truckId: string): Promise<void> {
  await sql`
    insert into order_drivers (order_id, driver_id)
    select id, driver_id from orders, driver_on(truck_id, requested_date) as driver_id
    where truck_id = ${truckId} and status = any(${ON_A_TRUCK}) and driver_id is not null
    on conflict do nothing`.execute(work.db);
}

export async function setUsualDriver(work: Work, truckId: string, driverId: string): Promise<void> {
  await work.db
    .updateTable('trucks')
    .set({ driverId, version: nextVersion })
    .where('id', '=', truckId)
    .execute();
  await usualDriverChanged(work, truckId);
}

export async function usualDriverChanged(work: Work, truckId: string): Promise<void> {
  await rememberDrivers(work, truckId);
  await relieveDriver(work, truckId);
  work.changed('trucks', truckId, { roles: ['driver'] });
  work.changed('orders', undefined, { roles: ['driver'] });
}
