import { formatFor } from '@haulyard/core/company/format';
import { invalid } from '@haulyard/core/contract/errors';
import { sql } from 'kysely';
import { audit } from '../audit/audit';
import { lock } from '../database/locks';
import { relieveDriver } from '../driver/end-shifts';
import type { Work } from '../runtime/work';
import { checkIsDriver, rememberDrivers } from '../trucks/drivers';

/** Nobody drives two trucks, so the driver leaves any other that they had on that date. */
export async function setDriver(
  work: Work,
  { date, truckId, driverId }: { date: string; truckId: string; driverId: string | null },
): Promise<void> {
  const { db } = work;
  if (date < work.today) throw invalid('date', "That day is over, so its drivers can't be changed.");
  if (driverId) await checkIsDriver(work, driverId);
  await lock(work, 'dispatch');
  const driver = await db.selectFrom('users').select('name').where('id', '=', driverId).executeTakeFirst();
  const trucks = await db
    .selectFrom('trucks')
    .select(['id', 'name'])
    .where(sql<boolean>`id = ${truckId} or driver_on(id, ${date}) = ${driverId}`)
    .execute();
  for (const truck of trucks) {
    const day = { driverId: truck.id === truckId ? driverId : null };
    await db
      .insertInto('truckDays')
      .values({ ...day, truckId: truck.id, date })
      .onConflict((clash) => clash.columns(['companyId', 'date', 'truckId']).doUpdateSet(day))
      .execute();
    if (date === work.today) await relieveDriver(work, truck.id);
    const change = day.driverId
      ? `Put ${driver?.name} on ${truck.name}`
      : `Left ${truck.name} with no driver`;
    await audit(work, 'trucks', truck.id, `${change} for ${formatFor(work.company).date(date)}`);
  }
  await rememberDrivers(work, truckId);
  work.changed('trucks', truckId, { roles: ['driver'] });
}
