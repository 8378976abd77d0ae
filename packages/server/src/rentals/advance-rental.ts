import { dateIn } from '@haulyard/core/calendar/dates';
import { sql } from 'kysely';
import type { OrderRow } from '../orders/tables';
import type { Work } from '../runtime/work';

/** Follows a completed stop, and gives the rental's id. A swap with no known rental starts one, with no rent agreed. */
export async function advanceRental(
  work: Work,
  order: OrderRow,
  droppedId: string | null,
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

  const rental = work.db.updateTable('rentals').where('id', '=', id);
  // Reports can arrive in any order, so the start is the earliest, and an ended rental stays ended.
  await rental.set({ startedOn: sql`least(started_on, ${day}::date)` }).execute();
  if (serviceType === 'pickup') await rental.set({ status: 'ended', endedOn: day }).execute();
  else
    await rental
      .set({ status: 'active', containerId: serviceType === 'dumpAndReturn' ? undefined : droppedId })
      .where('status', '!=', 'ended')
      .execute();
  work.changed('rentals', id, { customerId });
  return id;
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
