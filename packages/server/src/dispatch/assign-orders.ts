import { sql } from 'kysely';
import { lock } from '../database/locks';
import { lockOrder } from '../orders/queries';
import type { Work } from '../runtime/work';
import { getCarrier, putOnTruck } from './put-on-truck';

export async function assignOrders(
  work: Work,
  { orderIds, truckId }: { orderIds: string[]; truckId: string },
): Promise<void> {
  await lock(work, 'dispatch');
  const truck = await getCarrier(work, truckId);
  for (const id of new Set(orderIds)) {
    const order = await lockOrder(work, id);
    const { sequence } = await work.db
      .selectFrom('orders')
      .select(sql<number>`coalesce(max(sequence), 0) + 1`.as('sequence'))
      .where('truckId', '=', truckId)
      .where('requestedDate', '=', order.requestedDate)
      .executeTakeFirstOrThrow();
    await putOnTruck(work, order, truck, sequence);
  }
}
