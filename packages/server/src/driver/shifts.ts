import { dateIn } from '@haulyard/core/calendar/dates';
import type { ParsedInputOf } from '@haulyard/core/contract/endpoint';
import type { driverApi } from '@haulyard/core/driver/api';
import { LONGEST_SHIFT_MS } from '@haulyard/core/driver/shifts';
import { type RawBuilder, sql } from 'kysely';
import { audit } from '../audit/audit';
import { lock } from '../database/locks';
import type { UserWork } from '../runtime/work';
import { driverOn, rememberDrivers } from '../trucks/drivers';
import { phoneTime } from './phone-time';

function endingAt(at: Date): RawBuilder<string> {
  return sql`greatest(started_at, least(${at}::timestamptz, started_at + ${LONGEST_SHIFT_MS} * interval '1 ms'))`;
}

export async function startShift(
  work: UserWork,
  input: ParsedInputOf<typeof driverApi.startShift>,
): Promise<void> {
  const { db, actor } = work;
  const { id, truckId, takeOver } = input;
  const startedAt = phoneTime(work, input.at);
  await lock(work, 'dispatch');
  if (await db.selectFrom('shifts').select('id').where('id', '=', id).executeTakeFirst()) return;

  await db
    .updateTable('shifts')
    .set({ endedAt: endingAt(startedAt) })
    .where('userId', '=', actor.id)
    .where('endedAt', 'is', null)
    .execute();
  await db.insertInto('shifts').values({ id, truckId, startedAt, userId: actor.id }).execute();
  if (takeOver) await takeTruck(work, truckId, startedAt);
  work.changed('shifts', id, { userIds: [actor.id] });
}

/** Makes the truck the driver's for the day, in place of any other, unless someone has set out in it since. */
async function takeTruck(work: UserWork, truckId: string, at: Date): Promise<void> {
  const { db, actor } = work;
  const date = dateIn(work.company.timezone, at);
  const later = await db
    .selectFrom('shifts')
    .select('id')
    .where('truckId', '=', truckId)
    .where('startedAt', '>', at.toISOString())
    .executeTakeFirst();
  if (later || (await driverOn(work, truckId, date)) === actor.id) return;

  const left = (await trucksDrivenOn(work, date)).map((other) => ({ truckId: other, date, driverId: null }));
  await db
    .insertInto('truckDays')
    .values([...left, { truckId, date, driverId: actor.id }])
    .onConflict((clash) =>
      clash
        .columns(['companyId', 'date', 'truckId'])
        .doUpdateSet({ driverId: (eb) => eb.ref('excluded.driverId') }),
    )
    .execute();
  await rememberDrivers(work, truckId);
  await audit(work, 'trucks', truckId, 'Took over a truck for the day');
  work.changed('trucks', truckId, { roles: ['driver'] });
}

async function trucksDrivenOn({ db, actor }: UserWork, date: string): Promise<string[]> {
  const trucks = await db
    .selectFrom('trucks')
    .select('id')
    .where(sql`driver_on(id, ${date})`, '=', actor.id)
    .execute();
  return trucks.map(({ id }) => id);
}

export async function endShift(
  work: UserWork,
  { id, at }: ParsedInputOf<typeof driverApi.endShift>,
): Promise<void> {
  await work.db
    .updateTable('shifts')
    .set({ endedAt: endingAt(phoneTime(work, at)) })
    .where('id', '=', id)
    .where('endedAt', 'is', null)
    .execute();
  work.changed('shifts', id, { userIds: [work.actor.id] });
}

/** The truck that the driver was in at a moment: their shift's, or else the one that they had that day. */
export async function truckAt(work: UserWork, at: Date): Promise<string | null> {
  const shift = await work.db
    .selectFrom('shifts')
    .select('truckId')
    .where('userId', '=', work.actor.id)
    .where((eb) => eb.between('startedAt', new Date(+at - LONGEST_SHIFT_MS).toISOString(), at.toISOString()))
    .orderBy('startedAt', 'desc')
    .limit(1)
    .executeTakeFirst();
  return shift?.truckId ?? (await trucksDrivenOn(work, dateIn(work.company.timezone, at)))[0] ?? null;
}
