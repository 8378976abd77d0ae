import type { SavedPrice } from '@haulyard/core/prices/api';
import { type OfferedPrice, PriceRow } from '@haulyard/core/prices/prices';
import type { Work } from '../runtime/work';

/** The rows of a size or material that is withdrawn are kept, and return with it. */
function onOffer({ company: { sizes, materials } }: Work): (row: PriceRow) => boolean {
  return ({ size, material }) => sizes.includes(size) && (material === null || materials.includes(material));
}

/** Today's rows for one customer, or with null for the public. */
export async function offeredPrices(work: Work, customerId: string | null): Promise<OfferedPrice[]> {
  const rows = await work.db
    .selectFrom('prices')
    .selectAll()
    .where((eb) => eb.or([eb('customerId', 'is', null), eb('customerId', '=', customerId)]))
    .execute();
  return rows.filter(onOffer(work)).map((row) => ({
    ...PriceRow.parse(row),
    own: row.customerId !== null,
    tonUnit: work.company.tonUnit,
  }));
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
