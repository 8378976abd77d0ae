import { dateIn } from '@haulyard/core/calendar/dates';
import { NOT_STARTED } from '@haulyard/core/orders/lifecycle';
import { sql } from 'kysely';
import type { OrderRow } from '../orders/tables';
import type { Work } from '../runtime/work';

/** Follows a completed stop, and gives the rental's id. A swap with no known rental starts one, with no rent agreed. */
export async function advanceRental(
  work: Work,
  order: OrderRow,
  { droppedId, collectedId }: Record<'droppedId' | 'collectedId', string | null>,
  at: Date,
): Promise<string | null> {
  const { customerId, siteId, size, material, poNumber, serviceType } = order;
  const day = dateIn(work.company.timezone, at);
  let id = order.rentalId;
  if (!id && (serviceType === 'swap' || serviceType === 'delivery')) {
    ({ id } = await work.db
      .insertInto('rentals')
      .values({ customerId, siteId, size, material, poNumber, status: 'booked' })
      .returning('id')
      .executeTakeFirstOrThrow());
  }
  if (!id) return null;
  if (collectedId && serviceType !== 'dumpAndReturn') await leaveTheOther(work, id, collectedId);

  const rental = work.db.updateTable('rentals').where('id', '=', id);
  // Reports can arrive in any order, so the start is the earliest, and an ended rental stays ended.
  await rental.set({ startedOn: sql`least(started_on, ${day}::date)` }).execute();
  if (serviceType === 'pickup') await rental.set({ status: 'ended', endedOn: day }).execute();
  else
    await rental
      .set({ status: 'active', containerId: serviceType === 'dumpAndReturn' ? undefined : droppedId })
      .where('status', '!=', 'ended')
      .execute();
  if (serviceType !== 'pickup') await passContainerOn(work, id);
  work.changed('rentals', id, { customerId });
  return id;
}

/** Of two like containers on a site, the driver takes the full one. If that was another rental's, it gets the one left. */
async function leaveTheOther(work: Work, rentalId: string, collectedId: string): Promise<void> {
  const { rows } = await sql<{ id: string; customerId: string }>`
    update rentals set container_id = served.container_id from rentals as served
    where served.id = ${rentalId} and rentals.id <> served.id and rentals.status = 'active'
      and (rentals.site_id, rentals.size, rentals.container_id) = (served.site_id, served.size, ${collectedId})
    returning rentals.id, rentals.customer_id`.execute(work.db);
  for (const { id, customerId } of rows) {
    await work.db
      .updateTable('rentals')
      .set({ containerId: collectedId })
      .where('id', '=', rentalId)
      .execute();
    await passContainerOn(work, id);
    work.changed('rentals', id, { customerId });
  }
}

/** Orders booked ahead are for whichever container their rental has by then. */
export async function passContainerOn(work: Work, rentalId: string): Promise<void> {
  const { numAffectedRows } = await sql`
    update orders set container_id = rentals.container_id from rentals
    where rentals.id = ${rentalId} and rental_id = ${rentalId} and orders.status = any(${NOT_STARTED})
      and orders.container_id is distinct from rentals.container_id`.execute(work.db);
  if (numAffectedRows) work.changed('orders', undefined, { roles: ['driver'] });
}

/** A rental that has not begun stands and falls with its delivery. */
export async function followDelivery(work: Work, order: OrderRow): Promise<void> {
  if (order.serviceType !== 'delivery' || !order.rentalId) return;
  const status = order.status === 'cancelled' ? 'cancelled' : 'booked';
  await work.db
    .updateTable('rentals')
    .set({ status })
    .where('id', '=', order.rentalId)
    .where('startedOn', 'is', null)
    .execute();
  work.changed('rentals', order.rentalId, { customerId: order.customerId });
}
