import { billOrder } from '../billing/bill-order';
import type { OrderRow } from '../orders/tables';
import type { Work } from '../runtime/work';

/** Runs whenever an order's recorded work changes. Each step brings its own records in line, so it is safe to repeat. */
export async function afterWork(work: Work, order: OrderRow): Promise<void> {
  await billOrder(work, order);
  work.changed('tickets', order.id, { customerId: order.customerId });
}
