import { formatFor } from '@haulyard/core/company/format';
import { headline, type NoticeKind } from '@haulyard/core/notices/notice';
import type { Order } from '@haulyard/core/orders/api';
import type { Job } from '../jobs/job';
import { selectOrders } from '../orders/queries';
import { inCompany, type Work } from '../runtime/work';
import { lastSent, portalButton, sendNotice } from './send-notice';

/** How long a customer's bookings must stand unchanged before they are mailed. */
export const SETTLE_MS = 60_000;

/**
 * One mail for all that dispatch has just booked, moved or cancelled for a customer. It tells how the orders stand
 * now, so a change that was undone is never heard of.
 */
export const confirmOrders: Job<{ customerId: string }> = {
  name: 'confirmOrders',
  attempts: 10,
  run: ({ services, companyId }, { customerId }) =>
    inCompany(services, companyId, async (work) => {
      const news = await takeNews(work, customerId);
      if (news.length > 0) await sendNews(work, customerId, news);
    }),
};

type News = Order & { kind: NoticeKind };

async function takeNews(work: Work, customerId: string): Promise<News[]> {
  const waiting = await work.db
    .updateTable('notices')
    .set({ delivery: null })
    .where((eb) => eb.and({ customerId, delivery: 'waiting' }))
    .returning(['id', 'orderId'])
    .execute();
  const latest = new Map(waiting.sort((a, b) => a.id - b.id).map(({ orderId, id }) => [orderId, id]));
  const orders = await selectOrders(work)
    .where((eb) => eb('id', '=', eb.fn.any(eb.val([...latest.keys()]))))
    .orderBy('requestedDate')
    .orderBy('number')
    .execute();

  const news: News[] = [];
  for (const order of orders) {
    const kind = await newsOf(work, order);
    if (!kind) continue;
    await work.db
      .updateTable('notices')
      .set({ delivery: 'sent' })
      .where('id', '=', latest.get(order.id)!)
      .execute();
    news.push({ ...order, kind });
  }
  return news;
}

async function newsOf(work: Work, order: Order): Promise<NoticeKind | null> {
  const told = await lastSent(work, order.id);
  if (order.status === 'cancelled') return told?.kind === 'cancelled' ? null : 'cancelled';
  if (order.status !== 'scheduled' && order.status !== 'assigned') return null;
  if (!told || told.kind === 'cancelled' || told.kind === 'failed') return 'confirmed';
  return told.requestedDate === order.requestedDate && told.window === order.window ? null : 'moved';
}

async function sendNews(work: Work, customerId: string, news: News[]): Promise<void> {
  const format = formatFor(work.company);
  const titleOf = (order: News): string => `Order ${order.number}: ${headline(order, format)}`;
  const only = news.length === 1 ? news[0] : undefined;
  const allConfirmed = news.every(({ kind }) => kind === 'confirmed');
  const shown = news.slice(0, 3).map((order) => `${headline(order, format)} (${order.site.address}).`);
  await sendNotice(work, customerId, {
    group: 'confirmed',
    subject: only
      ? titleOf(only)
      : `${news.length} orders ${allConfirmed ? 'are confirmed' : 'have changed'}`,
    aboutId: only?.id,
    paragraphs: news.map((order) => `${titleOf(order)}.\n${order.site.address}`),
    button: await portalButton(work, customerId, only ? `/orders/${only.id}` : '/orders'),
    brief: shown.join(' ') + (news.length > shown.length ? ` And ${news.length - shown.length} more.` : ''),
  });
}
