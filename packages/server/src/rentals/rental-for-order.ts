import { invalid } from '@haulyard/core/contract/errors';
import type { NewOrder } from '@haulyard/core/orders/api';
import { OPEN } from '@haulyard/core/orders/lifecycle';
import { type OfferedPrice, quoteFrom } from '@haulyard/core/prices/prices';
import type { Work } from '../runtime/work';
import type { RentalRow } from './tables';

export function frozenPrices(offered: OfferedPrice[], size: number): string {
  return JSON.stringify(offered.filter((row) => row.size === size));
}

/** A delivery books a rental, freezing today's prices for it. Other services join one, if any is known. */
export async function rentalForOrder(
  work: Work,
  order: NewOrder,
  customerId: string,
  offered: OfferedPrice[],
): Promise<RentalRow | undefined> {
  const { siteId, size, material, poNumber, rentalId } = order;
  if (order.serviceType === 'delivery') {
    const { includedDays, dailyRent } = quoteFrom(offered, order) ?? {};
    const prices = frozenPrices(offered, size);
    return work.db
      .insertInto('rentals')
      .values({
        customerId,
        siteId,
        size,
        material,
        poNumber,
        status: 'booked',
        includedDays,
        dailyRent,
        prices,
        createdAt: work.now,
      })
      .returningAll()
      .executeTakeFirstOrThrow();
  }

  const candidates = work.db
    .selectFrom('rentals')
    .selectAll()
    .where('siteId', '=', siteId)
    .where('size', '=', size)
    .where('status', 'in', ['active', 'booked'])
    .$if(order.serviceType === 'pickup', (query) =>
      query.where(({ not, exists, selectFrom }) =>
        not(
          exists(
            selectFrom('orders')
              .select('orders.id')
              .whereRef('orders.rentalId', '=', 'rentals.id')
              .where('serviceType', '=', 'pickup')
              .where('orders.status', 'in', OPEN),
          ),
        ),
      ),
    );
  if (!rentalId) return candidates.orderBy('startedOn').orderBy('createdAt').limit(1).executeTakeFirst();
  return candidates
    .where('id', '=', rentalId)
    .executeTakeFirstOrThrow(() =>
      invalid(
        'rentalId',
        `That rental is not a ${size} yd out at this site, or its pickup is already booked.`,
      ),
    );
}
