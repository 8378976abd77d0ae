import { LONGEST_SHIFT_MS } from '@haulyard/core/driver/shifts';
import { type RawBuilder, sql } from 'kysely';
import type { Work } from '../runtime/work';

export async function endShifts(work: Work, which: RawBuilder<boolean>, at: Date): Promise<void> {
  const latest = sql`started_at + ${LONGEST_SHIFT_MS} * interval '1 ms'`;
  const ended = await work.db
    .updateTable('shifts')
    .set({ endedAt: sql`greatest(started_at, least(${at}::timestamptz, ${latest}))` })
    .where('endedAt', 'is', null)
    .where(which)
    .returning(['id', 'userId'])
    .execute();
  for (const { id, userId } of ended) work.changed('shifts', id, { userIds: [userId] });
}

/** Call it after a truck's driver for today changes. The last driver's phone must no longer be shown as the truck. */
export function relieveDriver(work: Work, truckId: string): Promise<void> {
  const displaced = sql<boolean>`truck_id = ${truckId} and user_id is distinct from driver_on(truck_id, ${work.today})`;
  return endShifts(work, displaced, work.now);
}
