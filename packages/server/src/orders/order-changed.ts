import type { Audience } from '../realtime/hub';
import type { Work } from '../runtime/work';

interface OrderRef {
  id: string;
  customerId: string;
}

/** An order's customer, and every driver who has had it: one who has just lost it must hear too. */
export async function audienceOf(work: Work, order: OrderRef): Promise<Audience> {
  const drivers = await work.db
    .selectFrom('orderDrivers')
    .select('driverId')
    .where('orderId', '=', order.id)
    .execute();
  return { customerId: order.customerId, userIds: drivers.map(({ driverId }) => driverId) };
}

export async function orderChanged(work: Work, order: OrderRef): Promise<void> {
  work.changed('orders', order.id, await audienceOf(work, order));
}
