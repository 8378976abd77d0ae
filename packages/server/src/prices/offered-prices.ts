import type { SavedPrice } from '@haulyard/core/prices/api';
import { type OfferedPrice, PriceRow } from '@haulyard/core/prices/prices';
import { sql } from 'kysely';
import type { Work } from '../runtime/work';

/** The rows of a size or material that is withdrawn are kept, and return with it. */
function onOffer({ company: { sizes, materials } }: Work): (row: PriceRow) => boolean {
  return ({ size, material }) => sizes.includes(size) && (material === null || materials.includes(material));
}

/** Today's rows for one customer, or with null for the public. */
export async function offeredPrices(work: Work, customerId: string | null): Promise<OfferedPrice[]> {
  return (await offeredPricesOfEach(work, customerId ? [customerId] : []))(customerId);
}

/** The same for several customers, or for all of them, in one query. */
export async function offeredPricesOfEach(
  work: Work,
  customerIds?: string[],
): Promise<(customerId: string | null) => OfferedPrice[]> {
  const rows = await work.db
    .selectFrom('prices')
    .selectAll()
    .$if(!!customerIds, (query) =>
      query.where(sql<boolean>`(customer_id is null or customer_id = any(${customerIds}::uuid[]))`),
    )
    .execute();
  const lists = new Map<string | null, OfferedPrice[]>();
  for (const row of rows.filter(onOffer(work))) {
    const price = { ...PriceRow.parse(row), own: row.customerId !== null, tonUnit: work.company.tonUnit };
    if (!lists.get(row.customerId)?.push(price)) lists.set(row.customerId, [price]);
  }
  return (customerId) => [null, customerId?.toLowerCase() ?? ''].flatMap((owner) => lists.get(owner) ?? []);
}

/** One customer's own rows, or with null the company's. */
export async function priceList(work: Work, customerId: string | null): Promise<SavedPrice[]> {
  const rows = await work.db
    .selectFrom('prices')
    .selectAll()
    .where('customerId', customerId ? '=' : 'is', customerId)
    .orderBy('size')
    .orderBy('serviceType')
    .execute();
  return rows.filter(onOffer(work));
}
