import { sql } from 'kysely';
import type { Work } from '../runtime/work';

/** A customer's thread has the customer's id, so when two customers become one, their messages are woven into one thread. */
export async function mergeCustomerThreads({ db }: Work, duplicateId: string, keptId: string): Promise<void> {
  const moved = await sql`
    insert into threads (id, kind, customer_id, last_position, last_at)
    select ${keptId}, kind, ${keptId}, last_position, last_at from threads where id = ${duplicateId}
    on conflict (company_id, id) do update
    set last_position = threads.last_position + excluded.last_position,
      last_at = greatest(threads.last_at, excluded.last_at)`.execute(db);
  if (!moved.numAffectedRows) return;

  // By way of negative positions, since two messages may not share one even for a moment.
  await sql`
    update messages set thread_id = ${keptId}, position = -woven.position
    from (
      select id, row_number() over (order by sent_at, position) as position
      from messages where thread_id in (${keptId}, ${duplicateId})
    ) as woven
    where woven.id = messages.id`.execute(db);
  await sql`update messages set position = -position where thread_id = ${keptId}`.execute(db);
  await sql`
    insert into thread_reads (thread_id, user_id, position)
    select ${keptId}, user_id, position from thread_reads where thread_id = ${duplicateId}
    on conflict (company_id, thread_id, user_id) do update
    set position = thread_reads.position + excluded.position`.execute(db);
  await db.deleteFrom('threads').where('id', '=', duplicateId).execute();
}
