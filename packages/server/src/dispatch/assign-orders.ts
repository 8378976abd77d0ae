import { conflict } from '@haulyard/core/contract/errors';
import { sql } from 'kysely';
import { lock } from '../database/locks';
import { moveOrder } from '../orders/move-order';
import { orderChanged } from '../orders/order-changed';
import { lockOrder } from '../orders/queries';
import type { Work } from '../runtime/work';
import { rememberDrivers } from '../trucks/drivers';

export async function assignOrders(
  work: Work,
  { orderIds, truckId }: { orderIds: string[]; truckId: string },
): Promise<void> {
  await lock(work, 'dispatch');
  for (const id of new Set(orderIds)) {
    let order = await lockOrder(work, id);
    if (order.status === 'completed') throw conflict(`Order ${order.number} is already completed.`);
    if (order.status !== 'scheduled') order = await moveOrder(work, order, 'scheduled');
    const { sequence } = await work.db
      .selectFrom('orders')
      .select(sql<number>`coalesce(max(sequence), 0) + 1`.as('sequence'))
      .where('truckId', '=', truckId)
      .where('requestedDate', '=', order.requestedDate)
      .executeTakeFirstOrThrow();
    await moveOrder(work, order, 'assigned', { set: { truckId, sequence } });
    await rememberDrivers(work, truckId);
    await orderChanged(work, order);
  }
}
