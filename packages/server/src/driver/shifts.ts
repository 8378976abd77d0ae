import { dateIn } from '@haulyard/core/calendar/dates';
import type { ParsedInputOf } from '@haulyard/core/contract/endpoint';
import type { driverApi } from '@haulyard/core/driver/api';
import { LONGEST_SHIFT_MS } from '@haulyard/core/driver/shifts';
import { sql } from 'kysely';
import { lock } from '../database/locks';
import { setDriver } from '../dispatch/set-driver';
import type { UserWork } from '../runtime/work';
import { driverOn } from '../trucks/drivers';
import { endShifts } from './end-shifts';
import { phoneTime } from './phone-time';

export async function startShift(
  work: UserWork,
  input: ParsedInputOf<typeof driverApi.startShift>,
): Promise<void> {
  const { db, actor } = work;
  const { id, truckId, takeOver } = input;
  const startedAt = phoneTime(work, input.at);
  await lock(work, 'dispatch');
  if (await db.selectFrom('shifts').select('id').where('id', '=', id).executeTakeFirst()) return;

  await endShifts(work, sql`user_id = ${actor.id}`, startedAt);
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
  if (later || date !== work.today || (await driverOn(work, truckId, date)) === actor.id) return;
  await setDriver(work, { date, truckId, driverId: actor.id });
}

export async function endShift(
  work: UserWork,
  { id, at }: ParsedInputOf<typeof driverApi.endShift>,
): Promise<void> {
  await endShifts(work, sql`id = ${id}`, phoneTime(work, at));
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
  if (shift) return shift.truckId;
  const truck = await work.db
    .selectFrom('trucks')
    .select('id')
    .where(sql`driver_on(id, ${dateIn(work.company.timezone, at)})`, '=', work.actor.id)
    .executeTakeFirst();
  return truck?.id ?? null;
}
