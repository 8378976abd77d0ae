import { howToReach } from '@haulyard/core/company/reach';
import { conflict } from '@haulyard/core/contract/errors';
import { NOT_STARTED, STATUS_NAMES } from '@haulyard/core/orders/lifecycle';
import { audit } from '../audit/audit';
import { bookingCancelled } from '../booking/prepay';
import { cancelFollowers } from '../rentals/order-of-work';
import type { Work } from '../runtime/work';
import { moveOrder } from './move-order';
import { lockOrder } from './queries';
import type { OrderRow } from './tables';

/** Once the truck has started, only the office can change an order. */
export function checkCustomerMayChange({ actor, company }: Work, order: OrderRow): void {
  if (actor?.role !== 'customer' || NOT_STARTED.includes(order.status)) return;
  const status = STATUS_NAMES[order.status].toLowerCase();
  throw conflict(`Order ${order.number} is already ${status}. To change it, ${howToReach(company)}.`);
}

export async function cancelOrder(
  work: Work,
  { id, reason }: { id: string; reason?: string },
): Promise<void> {
  const order = await lockOrder(work, id);
  checkCustomerMayChange(work, order);
  await cancelFollowers(work, await moveOrder(work, order, 'cancelled', { reason }));
  await bookingCancelled(work, id);
  await audit(work, 'orders', id, `Cancelled order ${order.number}`);
}
