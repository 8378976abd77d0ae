import { conflict } from '@haulyard/core/contract/errors';
import type { NewDate } from '@haulyard/core/orders/api';
import { ON_A_TRUCK, OPEN } from '@haulyard/core/orders/lifecycle';
import { auditEdit } from '../audit/audit';
import { lock } from '../database/locks';
import { notify } from '../notices/notify';
import { checkInTurn } from '../rentals/order-of-work';
import { rentalToJoin } from '../rentals/rental-for-order';
import type { Work } from '../runtime/work';
import { checkNotPast } from './create-order';
import { moveOrder } from './move-order';
import { lockOrder } from './queries';
import { saveOrder } from './save-order';
import type { OrderRow } from './tables';

type Slot = Omit<NewDate, 'orderIds'>;

/** Changes the date or window. A route belongs to its day, so a new date takes the order off its truck. */
export async function changeSlot(
  work: Work,
  order: OrderRow,
  { askedByCustomer, ...slot }: Slot,
): Promise<OrderRow> {
  const { requestedDate, window = order.window } = slot;
  const newDay = requestedDate !== order.requestedDate;
  if (!newDay && window === order.window) return order;
  if (newDay) checkNotPast(work, requestedDate);
  await auditEdit(work, 'orders', order.id, `Rescheduled order ${order.number}`, order, {
    requestedDate,
    window,
  });
  // Rent ends on the day for which a pickup was asked, and a request that was called off no longer counts.
  const asked =
    newDay && (askedByCustomer || work.actor?.role === 'customer' || order.status === 'cancelled');
  const set = { requestedDate, window, askedFor: asked ? requestedDate : order.askedFor };
  if (newDay && ON_A_TRUCK.includes(order.status)) return moveOrder(work, order, 'scheduled', { set });
  const moved = await saveOrder(work, order, set);
  // A rebooking tells the customer once, when the order is scheduled again.
  if (OPEN.includes(moved.status)) await notify(work, moved, 'moved');
  return moved;
}

/** Confirms an order for a date, which rebooks a failed or cancelled one. `order` comes from `lockOrder`. */
export async function scheduleOrder(work: Work, order: OrderRow, slot: Slot): Promise<OrderRow> {
  if (order.status === 'completed') throw conflict(`Order ${order.number} is already completed.`);
  checkNotPast(work, slot.requestedDate);
  const rebooked = order.status === 'cancelled' || order.status === 'failed';
  // Refuses a service on a container that has since been collected, or a second pickup of it.
  if (rebooked && order.rentalId && order.serviceType !== 'delivery') await rentalToJoin(work, order);
  const moved = await changeSlot(work, order, slot);
  return rebooked || moved.status === 'requested' ? moveOrder(work, moved, 'scheduled') : moved;
}

export async function scheduleOrders(work: Work, { orderIds, ...slot }: NewDate): Promise<void> {
  await lock(work, 'dispatch');
  const moved: OrderRow[] = [];
  for (const id of new Set(orderIds)) moved.push(await scheduleOrder(work, await lockOrder(work, id), slot));
  // Checked last, so that a delivery and its pickup can move together.
  for (const order of moved) await checkInTurn(work, order);
}
