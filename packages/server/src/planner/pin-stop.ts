import { conflict } from '@haulyard/core/contract/errors';
import { ON_A_TRUCK } from '@haulyard/core/orders/lifecycle';
import { lockOrder } from '../orders/queries';
import type { Work } from '../runtime/work';

export async function pinStop(
  work: Work,
  { orderId, pinned }: { orderId: string; pinned: boolean },
): Promise<void> {
  const { id, number, status, truckId } = await lockOrder(work, orderId);
  if (!ON_A_TRUCK.includes(status)) throw conflict(`Order ${number} is not on a truck's route.`);
  await work.db
    .updateTable('orders')
    .set({ pinnedTo: pinned ? truckId : null })
    .where('id', '=', id)
    .execute();
  work.changed('orders', id);
}
