import { type FirstPrices, firstPriceList } from '@haulyard/core/prices/first-list';
import { updateCompany } from '../company/update-company';
import type { Work } from '../runtime/work';
import { savePrices } from './save-prices';

export async function setUpPrices(work: Work, first: FirstPrices): Promise<void> {
  await updateCompany(work, { sizes: [...work.company.sizes, ...first.sizes.map(({ size }) => size)] });
  await savePrices(work, { rows: firstPriceList(first).map((row) => ({ ...row, version: null })) });
}
