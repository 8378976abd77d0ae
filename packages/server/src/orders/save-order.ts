import type { Updateable } from 'kysely';
import { nextVersion } from '../database/versions';
import type { Work } from '../runtime/work';
import { orderChanged } from './order-changed';
import type { OrderRow, OrderTables } from './tables';

/** Changes anything but the status, which is `moveOrder`'s. `order` comes from `lockOrder`. */
export async function saveOrder(
  work: Work,
  order: OrderRow,
  set: Omit<Updateable<OrderTables['orders']>, 'status'>,
): Promise<OrderRow> {
  await orderChanged(work, order);
  return work.db
    .updateTable('orders')
    .set({ ...set, version: nextVersion })
    .where('id', '=', order.id)
    .returningAll()
    .executeTakeFirstOrThrow();
}
