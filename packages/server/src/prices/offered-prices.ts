import type { SavedPrice } from '@haulyard/core/prices/api';
import { type OfferedPrice, PriceRow } from '@haulyard/core/prices/prices';
import type { Work } from '../runtime/work';

/** Today's rows for one customer, or with null for the public. */
export async function offeredPrices(work: Work, customerId: string | null): Promise<OfferedPrice[]> {
  const rows = await work.db
    .selectFrom('prices')
    .selectAll()
    .where((eb) => eb.or([eb('customerId', 'is', null), eb('customerId', '=', customerId)]))
    .execute();
  return rows.map((row) => ({
    ...PriceRow.parse(row),
    own: row.customerId !== null,
    tonUnit: work.company.tonUnit,
  }));
}

/** One customer's own rows, or with null the company's. */
export function priceList({ db }: Work, customerId: string | null): Promise<SavedPrice[]> {
  return db
    .selectFrom('prices')
    .selectAll()
    .where('customerId', customerId ? '=' : 'is', customerId)
    .orderBy('size')
    .orderBy('serviceType')
    .execute();
}
