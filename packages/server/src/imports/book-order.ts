import type { OrderDetails } from '@haulyard/core/imports/read-orders';
import { createOrder } from '../orders/create-order';
import { moveOrder } from '../orders/move-order';
import type { Work } from '../runtime/work';

/** The rental of the container that an order names, if that is out at its site. */
export async function rentalOf(
  { db }: Work,
  siteId: string,
  order: OrderDetails,
): Promise<string | undefined> {
  if (!order.container || order.serviceType === 'delivery') return undefined;
  const rental = await db
    .selectFrom('rentals')
    .select('id')
    .where((eb) => eb.and({ siteId, size: order.size, status: 'active' }))
    .where('containerId', '=', db.selectFrom('containers').select('id').where('code', '=', order.container))
    .executeTakeFirst();
  return rental?.id;
}

/** Its date was agreed before Haulyard, so it is scheduled, and the customer is not told again. */
export async function bookOrder(work: Work, siteId: string, details: OrderDetails): Promise<void> {
  const { container, notes, requestedDate, ...fields } = details;
  const rentalId = await rentalOf(work, siteId, details);
  const quietly = { ...work, quiet: true };
  const order = await createOrder(quietly, {
    ...fields,
    siteId,
    rentalId,
    // Its day may have passed while its site waited for a pin.
    requestedDate: requestedDate < work.today ? work.today : requestedDate,
    notes: container && !rentalId ? `${notes}\nContainer ${container}`.trim() : notes,
  });
  await moveOrder(quietly, order, 'scheduled', { reason: 'Imported', set: { askedFor: requestedDate } });
}
