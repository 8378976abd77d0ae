import type { OutputOf, ParsedInputOf } from '@haulyard/core/contract/endpoint';
import { forbidden } from '@haulyard/core/contract/errors';
import type { ordersApi } from '@haulyard/core/orders/api';
import { type Haul, type OfferedPrice, type Quote, quoteFrom } from '@haulyard/core/prices/prices';
import { offeredPrices } from '../prices/offered-prices';
import { rentalToJoin } from '../rentals/rental-for-order';
import type { RentalRow } from '../rentals/tables';
import type { Work } from '../runtime/work';

const FLAT = { includedTons: '0', overagePerTon: 0, includedDays: 0, dailyRent: 0 };

/** The prices frozen with a rental come before today's. */
export function listQuote(rental: RentalRow | undefined, offered: OfferedPrice[], haul: Haul): Quote | null {
  return quoteFrom(rental?.prices ?? [], haul) ?? quoteFrom(offered, haul);
}

/** An agreed price keeps the list's allowances. Where the list has none, it is a flat price. */
export function withAgreedPrice(
  work: Work,
  quote: Quote | null,
  price: number | null | undefined,
): Quote | null {
  if (price == null) return quote;
  if (!work.actor || work.actor.role === 'customer') throw forbidden('Only the office can set a price.');
  return { ...(quote ?? { ...FLAT, tonUnit: work.company.tonUnit }), price };
}

export async function quoteOrder(
  work: Work,
  { siteId, ...haul }: ParsedInputOf<typeof ordersApi.quote>,
): Promise<OutputOf<typeof ordersApi.quote>> {
  const site = siteId
    ? await work.db
        .selectFrom('sites')
        .select(['id', 'customerId'])
        .where('id', '=', siteId)
        .executeTakeFirst()
    : undefined;
  const offered = await offeredPrices(
    work,
    site?.customerId ?? work.actor?.customerId ?? haul.customerId ?? null,
  );
  const rental =
    site && haul.serviceType !== 'delivery'
      ? await rentalToJoin(work, { ...haul, siteId: site.id })
      : undefined;
  return { quote: listQuote(rental, offered, haul), rentalId: rental?.id ?? null };
}
