import type { NoticeKind } from '@haulyard/core/notices/notice';
import { enqueue } from '../jobs/job';
import type { OrderRow } from '../orders/tables';
import type { Work } from '../runtime/work';
import { confirmOrders, SETTLE_MS } from './confirm-orders';
import { sendOnTheWay, sendResult } from './progress';
import { lastSent } from './send-notice';
import type { NoticeTables } from './tables';

/** A Start that reaches the server later than this came from a phone with no signal, and the truck may have been and gone. */
const FRESH_MS = 10 * 60_000;

/** Tells an order's customer in the app, and by mail and text where it matters. `order` is locked. */
export async function notify(
  work: Work,
  order: OrderRow,
  kind: NoticeKind,
  { at = work.now, reason = '' }: { at?: Date; reason?: string } = {},
): Promise<void> {
  if (work.quiet) return;
  const { id: orderId, customerId, requestedDate, window } = order;
  const delivery = await deliveryOf(work, order, kind, at);
  await work.db
    .insertInto('notices')
    .values({ customerId, orderId, kind, requestedDate, window, byUserId: work.actor?.id, at, delivery })
    .execute();
  work.changed('notices', undefined, { customerId });

  if (delivery === 'waiting')
    await enqueue(
      work,
      confirmOrders,
      { customerId },
      { key: customerId, runAt: new Date(+work.now + SETTLE_MS) },
    );
  if (delivery === 'sent')
    await (kind === 'onTheWay' ? sendOnTheWay(work, orderId) : sendResult(work, orderId, reason));
}

async function deliveryOf(
  work: Work,
  order: OrderRow,
  kind: NoticeKind,
  at: Date,
): Promise<NoticeTables['notices']['delivery']> {
  switch (kind) {
    case 'confirmed':
    case 'moved':
    case 'delayed':
    case 'cancelled':
      // With no actor it is a recurring order, which was agreed once and for all.
      return work.actor ? 'waiting' : null;
    case 'onTheWay':
    case 'done':
    case 'failed': {
      if (kind === 'onTheWay' && +work.now - +at > FRESH_MS) return null;
      const last = await lastSent(work, order.id);
      return last?.kind === kind && last.requestedDate === order.requestedDate ? null : 'sent';
    }
    default:
      return null;
  }
}
