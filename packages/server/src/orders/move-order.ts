import { conflict } from '@haulyard/core/contract/errors';
import { noticeKindOf } from '@haulyard/core/notices/notice';
import { canMove, ENDED, type OrderStatus, STATUS_NAMES, UNASSIGNED } from '@haulyard/core/orders/lifecycle';
import type { Updateable } from 'kysely';
import { resolveAlert } from '../alerts/alerts';
import { nextVersion } from '../database/versions';
import { routeChanged } from '../fleet/etas';
import { notify } from '../notices/notify';
import { followDelivery } from '../rentals/advance-rental';
import type { Work } from '../runtime/work';
import { keepTrackingLink } from '../tracking/links';
import { orderChanged } from './order-changed';
import type { OrderRow, OrderTables } from './tables';

type OrderEdit = Updateable<OrderTables['orders']>;

export interface MoveDetails {
  /** When it happened, which for a phone that was offline is not now. */
  at?: Date;
  reason?: string;
  /** Other columns that change with the status. */
  set?: OrderEdit;
}

/** The only way that an order's status changes. `order` comes from `lockOrder`. */
export async function moveOrder(
  work: Work,
  order: OrderRow,
  to: OrderStatus,
  { at = work.now, reason, set }: MoveDetails = {},
): Promise<OrderRow> {
  if (!canMove(order.status, to)) {
    const [now, wanted] = [order.status, to].map((status) => STATUS_NAMES[status].toLowerCase());
    throw conflict(
      order.status === to
        ? `Order ${order.number} is already ${now}.`
        : `Order ${order.number} is ${now}, so it can't be marked ${wanted}.`,
    );
  }
  const moved = await work.db
    .updateTable('orders')
    .set({ ...columnsFor(to, at), ...set, status: to, version: nextVersion })
    .where('id', '=', order.id)
    .returningAll()
    .executeTakeFirstOrThrow();
  if (order.status === 'failed') await resolveAlert(work, 'stopFailed', order.id);
  await recordStatus(work, order.status, moved, { at, reason });
  for (const truckId of new Set([order.truckId, moved.truckId]))
    if (truckId) await routeChanged(work, truckId);
  return moved;
}

function columnsFor(to: OrderStatus, at: Date): OrderEdit {
  if (ENDED.includes(to))
    return { endedAt: at, etaAt: null, ...(to === 'cancelled' && { truckId: null, sequence: null }) };
  if (to === 'enRoute') return { startedAt: at, arrivedAt: null, endedAt: null };
  if (to === 'onSite') return { arrivedAt: at, endedAt: null };
  const afresh = { startedAt: null, arrivedAt: null, endedAt: null, etaAt: null };
  return UNASSIGNED.includes(to) ? { ...afresh, truckId: null, sequence: null, pinnedTo: null } : afresh;
}

/** Everything that follows from a new status. */
export async function recordStatus(
  work: Work,
  from: OrderStatus | null,
  order: OrderRow,
  { at, reason }: { at: Date; reason?: string },
): Promise<void> {
  await work.db
    .insertInto('statusEvents')
    .values({ orderId: order.id, from, to: order.status, reason, byUserId: work.actor?.id, at })
    .execute();
  await keepTrackingLink(work, from, order);
  if (from === null || from === 'cancelled' || order.status === 'cancelled')
    await followDelivery(work, order);
  await notify(work, order, noticeKindOf(from, order.status), { at, reason });
  await orderChanged(work, order);
}
