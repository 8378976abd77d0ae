import { conflict } from '@haulyard/core/contract/errors';
import { UNASSIGNED } from '@haulyard/core/orders/lifecycle';
import { jobName } from '@haulyard/core/orders/service';
import pg from 'pg';
import { audit } from '../audit/audit';
import type { Work } from '../runtime/work';
import { orderChanged } from './order-changed';
import { getOrder, lockOrder } from './queries';
import { releaseRental } from './release-rental';

const FOREIGN_KEY_VIOLATION = '23503';

/** A report, a container move or a charge is history, and its foreign key keeps the order. */
export async function deleteOrder(work: Work, id: string): Promise<void> {
  const order = await lockOrder(work, id);
  if (!UNASSIGNED.includes(order.status))
    throw conflict(`Only an unassigned order can be deleted, and order ${order.number} is past that.`);
  const { customerName } = await getOrder(work, id);
  await releaseRental(work, order);
  await orderChanged(work, order);
  await audit(work, 'orders', id, `Deleted order ${order.number}, ${jobName(order)} for ${customerName}`);
  try {
    await work.db.deleteFrom('orders').where('id', '=', id).execute();
  } catch (error) {
    if (!(error instanceof pg.DatabaseError && error.code === FOREIGN_KEY_VIOLATION)) throw error;
    throw conflict(
      `Order ${order.number} has work or charges on record, so it can't be deleted. Cancel it instead.`,
    );
  }
}
