import { invalid } from '@haulyard/core/contract/errors';
import type { NewOrder } from '@haulyard/core/orders/api';
import { OPEN } from '@haulyard/core/orders/lifecycle';
import type { ServiceType } from '@haulyard/core/orders/service';
import { type OfferedPrice, quoteFrom } from '@haulyard/core/prices/prices';
import { expressionBuilder } from 'kysely';
import type { Database } from '../database/tables';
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
  if (order.serviceType !== 'delivery') return rentalToJoin(work, order);
  const { siteId, size, material, poNumber } = order;
  const { includedDays, dailyRent } = quoteFrom(offered, order) ?? {};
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
      prices: frozenPrices(offered, size),
      createdAt: work.now,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
}

type Service = Pick<NewOrder, 'siteId' | 'size' | 'serviceType' | 'rentalId'> & { requestedDate?: string };

/** The rental that a service names, or else the site's oldest that will have been delivered by its date. */
export function rentalToJoin(
  { db }: Work,
  { siteId, size, serviceType, rentalId, requestedDate }: Service,
): Promise<RentalRow | undefined> {
  const { not, exists, selectFrom } = expressionBuilder<Database, 'rentals'>();
  const booked = (service: ServiceType) =>
    selectFrom('orders')
      .select('orders.id')
      .whereRef('orders.rentalId', '=', 'rentals.id')
      .where('serviceType', '=', service)
      .where('orders.status', 'in', OPEN);
  let candidates = db
    .selectFrom('rentals')
    .selectAll()
    .where('siteId', '=', siteId)
    .where('size', '=', size)
    .where('status', 'in', ['active', 'booked']);
  if (serviceType === 'pickup') candidates = candidates.where(not(exists(booked('pickup'))));
  if (rentalId)
    return candidates
      .where('id', '=', rentalId)
      .executeTakeFirstOrThrow(() =>
        invalid(
          'rentalId',
          `That rental is not a ${size} yd out at this site, or its pickup is already booked.`,
        ),
      );
  if (requestedDate)
    candidates = candidates.where(not(exists(booked('delivery').where('requestedDate', '>', requestedDate))));
  return candidates.orderBy('startedOn').orderBy('createdAt').limit(1).executeTakeFirst();
}
