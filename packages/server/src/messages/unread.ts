import type { ThreadRef, Unread } from '@haulyard/core/messages/api';
import { sql } from 'kysely';
import type { UserWork } from '../runtime/work';
import { openThread } from './open-thread';
import { ownThreads } from './queries';

const COUNTED_FOR_MS = 30 * 86_400_000;

export function countUnread(work: UserWork): Promise<Unread[]> {
  const { actor, now } = work;
  return ownThreads(work)
    .leftJoin('threadReads as read', (join) =>
      join.onRef('read.threadId', '=', 'threads.id').on('read.userId', '=', actor.id),
    )
    .innerJoin('messages', 'messages.threadId', 'threads.id')
    .select(({ fn }) => ['threads.id as threadId', 'threads.kind', fn.countAll<number>().as('count')])
    .where('lastAt', '>', new Date(+now - COUNTED_FOR_MS).toISOString())
    .where('messages.position', '>', sql<number>`coalesce(read.position, 0)`)
    .where('senderId', '!=', actor.id)
    .groupBy(['threads.id', 'threads.kind'])
    .execute();
}

/** The mark never goes back, nor past the thread's end. */
export async function markRead(work: UserWork, input: ThreadRef & { position: number }): Promise<void> {
  const { id } = openThread(work, input);
  const { numAffectedRows } = await sql`
    insert into thread_reads (thread_id, user_id, position)
    select id, ${work.actor.id}, least(last_position, ${input.position}) from threads where id = ${id}
    on conflict (company_id, thread_id, user_id) do update set position = excluded.position
    where thread_reads.position < excluded.position`.execute(work.db);
  if (numAffectedRows) work.changed('messages', id, { userIds: [work.actor.id] });
}
