import type { ParsedInputOf } from '@haulyard/core/contract/endpoint';
import type { Page } from '@haulyard/core/contract/fields';
import type { Notice, noticesApi } from '@haulyard/core/notices/api';
import { type RawBuilder, sql } from 'kysely';
import { paged } from '../database/paging';
import type { UserWork } from '../runtime/work';

const MOST_COUNTED = 100;

/** What people did themselves is no news to them. */
function isUnread({ actor }: UserWork): RawBuilder<boolean> {
  return sql`(notices.id > coalesce((select last_id from notice_reads where user_id = ${actor.id}), 0)
    and by_user_id is distinct from ${actor.id})`;
}

export function listNotices(
  work: UserWork,
  page: ParsedInputOf<typeof noticesApi.list>,
): Promise<Page<Notice>> {
  const notices = work.db
    .selectFrom('notices')
    .innerJoin('orders', 'orders.id', 'notices.orderId')
    .innerJoin('sites', 'sites.id', 'orders.siteId')
    .selectAll('notices')
    .select(['number', 'serviceType', 'size', 'address', isUnread(work).as('unread')])
    .where('notices.customerId', '=', work.actor.customerId);
  return paged(notices, { by: ['notices.id'], direction: 'desc' }, page);
}

export async function countUnread(work: UserWork): Promise<{ count: number }> {
  const unread = await work.db
    .selectFrom('notices')
    .select('id')
    .where('customerId', '=', work.actor.customerId)
    .where(isUnread(work))
    .limit(MOST_COUNTED)
    .execute();
  return { count: unread.length };
}

/** The mark never goes back, nor past the newest notice. */
export async function markRead(work: UserWork, { lastId }: { lastId: number }): Promise<void> {
  const { actor } = work;
  await sql`
    insert into notice_reads (user_id, last_id)
    select ${actor.id}, id from notices where customer_id = ${actor.customerId} and id <= ${lastId} order by id desc limit 1
    on conflict (company_id, user_id) do update set last_id = greatest(notice_reads.last_id, excluded.last_id)`.execute(
    work.db,
  );
  work.changed('notices', undefined, { userIds: [actor.id] });
}
