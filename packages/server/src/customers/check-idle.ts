import { conflict } from '@haulyard/core/contract/errors';
import { OPEN } from '@haulyard/core/orders/lifecycle';
import { notEnded } from '../recurring/queries';
import type { Work } from '../runtime/work';

/** Nothing can be ordered for an archived customer or site, so a container left there could never be collected. */
export async function checkIdle(
  work: Work,
  name: string,
  column: 'customerId' | 'siteId',
  id: string,
): Promise<void> {
  const { db } = work;
  const service = await db
    .selectFrom('recurringServices')
    .select('id')
    .where(column, '=', id)
    .where(notEnded(work))
    .executeTakeFirst();
  if (service) throw conflict(`${name} has a recurring service. End it first.`);
  const order = await db
    .selectFrom('orders')
    .select('number')
    .where(column, '=', id)
    .where('status', 'in', OPEN)
    .limit(1)
    .executeTakeFirst();
  if (order) throw conflict(`Order ${order.number} for ${name} is still open. Complete or cancel it first.`);
  const rental = await db
    .selectFrom('rentals')
    .select('size')
    .where(column, '=', id)
    .where('status', '=', 'active')
    .limit(1)
    .executeTakeFirst();
  if (rental) throw conflict(`${name} still has a ${rental.size} yd container. Pick it up first.`);
}
