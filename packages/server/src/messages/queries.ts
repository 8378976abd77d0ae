import { pathOf } from '@haulyard/core/contract/client';
import type { OutputOf, ParsedInputOf } from '@haulyard/core/contract/endpoint';
import { filesApi } from '@haulyard/core/files/api';
import type { Heading, Message, messagesApi } from '@haulyard/core/messages/api';
import { jobName } from '@haulyard/core/orders/service';
import type { SelectQueryBuilder } from 'kysely';
import { paged } from '../database/paging';
import type { Database } from '../database/tables';
import type { UserWork, Work } from '../runtime/work';
import { openThread } from './open-thread';

type Api = typeof messagesApi;

export async function messagesById({ db }: Work, ids: string[]): Promise<Map<string, Message>> {
  const rows = await db
    .selectFrom('messages')
    .innerJoin('threads', 'threads.id', 'messages.threadId')
    .innerJoin('users', 'users.id', 'messages.senderId')
    // Two joins, since under row-level security one on their coalesce cannot use the index.
    .leftJoin('orders as stop', 'stop.id', 'threads.orderId')
    .leftJoin('orders as about', 'about.id', 'messages.aboutOrderId')
    .select(['messages.id', 'threadId', 'threads.kind', 'position', 'senderId', 'body', 'photoId', 'sentAt'])
    .select(['users.name as senderName', 'users.role as senderRole'])
    .select(({ fn }) => [
      fn.coalesce('stop.id', 'about.id').as('orderId'),
      fn.coalesce('stop.number', 'about.number').as('orderNumber'),
    ])
    .where((eb) => eb('messages.id', '=', eb.fn.any(eb.val(ids))))
    .execute();
  return new Map(
    rows.map((row) => [
      row.id,
      { ...row, attachmentUrl: row.photoId && pathOf(filesApi.download, { id: row.photoId }) },
    ]),
  );
}

/** The threads that concern the caller. */
export function ownThreads({ db, actor }: UserWork): SelectQueryBuilder<Database, 'threads', object> {
  const threads = db.selectFrom('threads');
  if (actor.role === 'customer') return threads.where('threads.customerId', '=', actor.customerId);
  if (actor.role !== 'driver') return threads;
  return threads.where(({ eb, or, exists, selectFrom }) =>
    or([
      eb('threads.kind', '=', 'dispatch'),
      exists(
        selectFrom('threadDrivers')
          .select('driverId')
          .whereRef('threadDrivers.threadId', '=', 'threads.id')
          .where('driverId', '=', actor.id),
      ),
    ]),
  );
}

async function headingsOf({ db, company }: Work, ids: string[]): Promise<Map<string, Heading>> {
  const headings = new Map([[company.id, { title: 'Dispatch', subtitle: 'The office and every driver' }]]);
  if (ids.length === 0) return headings;
  const orders = await db
    .selectFrom('orders')
    .innerJoin('customers', 'customers.id', 'orders.customerId')
    .innerJoin('sites', 'sites.id', 'orders.siteId')
    .select(['orders.id', 'orders.number', 'serviceType', 'size', 'customers.name', 'sites.address'])
    .where('orders.id', 'in', ids)
    .execute();
  for (const order of orders) {
    const subtitle = `${jobName(order)} · ${order.address}`;
    headings.set(order.id, { title: `Order ${order.number} · ${order.name}`, subtitle });
  }
  const customers = await db.selectFrom('customers').select(['id', 'name']).where('id', 'in', ids).execute();
  for (const { id, name } of customers)
    headings.set(id, { title: name, subtitle: 'The customer reads this' });
  return headings;
}

export async function listThreads(
  work: UserWork,
  input: ParsedInputOf<Api['threads']>,
): Promise<OutputOf<Api['threads']>> {
  const threads = ownThreads(work)
    .innerJoin('messages', (join) =>
      join.onRef('messages.threadId', '=', 'threads.id').onRef('position', '=', 'lastPosition'),
    )
    .select(['threads.id', 'kind', 'messages.id as lastId']);
  const dispatch = await threads.where('threads.id', '=', work.company.id).execute();
  const { items, nextCursor } = await paged(
    threads.where('kind', 'in', input.kind ? [input.kind] : ['order', 'customer']),
    { by: ['lastAt', 'threads.id'], direction: 'desc' },
    input,
  );
  const headings = await headingsOf(
    work,
    items.map(({ id }) => id),
  );
  const last = await messagesById(
    work,
    [...dispatch, ...items].map(({ lastId }) => lastId),
  );
  return {
    items: items.map((thread) => ({
      ...thread,
      ...headings.get(thread.id)!,
      last: last.get(thread.lastId)!,
    })),
    lastInDispatch: dispatch[0] ? last.get(dispatch[0].lastId)! : null,
    nextCursor,
  };
}

export async function listMessages(
  work: UserWork,
  input: ParsedInputOf<Api['list']>,
): Promise<OutputOf<Api['list']>> {
  const thread = openThread(work, input);
  const { items, nextCursor } = await paged(
    work.db.selectFrom('messages').select('id').where('threadId', '=', thread.id),
    { by: ['position'], direction: 'desc' },
    input,
  );
  const ids = items.map(({ id }) => id);
  const messages = await messagesById(work, ids);
  const heading = (await headingsOf(work, [thread.id])).get(thread.id)!;
  return { ...heading, items: ids.map((id) => messages.get(id)!), nextCursor };
}
