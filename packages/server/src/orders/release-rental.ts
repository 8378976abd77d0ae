import { conflict } from '@haulyard/core/contract/errors';
import { followDelivery } from '../rentals/advance-rental';
import type { Work } from '../runtime/work';
import type { OrderRow } from './tables';

/** Cancels the rental that a delivery booked, before the delivery is deleted or becomes another job. */
export async function releaseRental(work: Work, order: OrderRow): Promise<void> {
  if (order.serviceType !== 'delivery' || !order.rentalId) return;
  const follower = await work.db
    .selectFrom('orders')
    .select('number')
    .where('rentalId', '=', order.rentalId)
    .where('id', '!=', order.id)
    .where('status', '!=', 'cancelled')
    .executeTakeFirst();
  if (follower)
    throw conflict(
      `Order ${follower.number} is booked on the container that this one delivers. Cancel it first.`,
    );
  await followDelivery(work, { ...order, status: 'cancelled' });
}
