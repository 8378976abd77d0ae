import { count, type Format, formatFor } from '@haulyard/core/company/format';
import { readPrices, type Terms } from '@haulyard/core/imports/read-prices';
import type { Line } from '@haulyard/core/imports/report';
import { priceName, PriceRow } from '@haulyard/core/prices/prices';
import { savePrices } from '../prices/save-prices';
import { KnownCustomers } from './known-customers';
import { Offer } from './offer';
import { inBatches, insertAll, type Planner, type Step } from './plan';

type OwnedPrice = PriceRow & { customerId: string | null };

const NO_TERMS: Terms = { price: 0, includedTons: '0', overagePerTon: 0, includedDays: 0, dailyRent: 0 };
const TERMS = Object.keys(NO_TERMS) as (keyof Terms)[];

const keyOf = (price: Omit<OwnedPrice, keyof Terms>): string => `${price.customerId} ${priceName(price)}`;

export const planPrices: Planner<'prices'> = async (work, sheet) => {
  const format = formatFor(work.company);
  const customers = await KnownCustomers.of(work);
  const offer = new Offer(work);
  const all = await work.db.selectFrom('prices').selectAll().execute();
  const savedPrices = new Map(all.map((price) => [keyOf(price), price]));

  const lines: Line[] = [];
  const added: OwnedPrice[] = [];
  const edits: Step[] = [];
  for (const { row, customer, terms, ...job } of readPrices(sheet)) {
    const customerId = customer
      ? (customers.find(row, customer)?.id ??
        row.refuse(
          'customer',
          `${customer} isn't one of your customers. Check the name, or import customers first.`,
        ))
      : null;
    offer.size(row, job.size);
    job.material &&= offer.material(row, job.material);
    if (!row.sound) continue;

    const saved = savedPrices.get(keyOf({ ...job, customerId }));
    // A customer's own price must not lose the usual overage and rent just because the file has no column for them.
    const usual = [job.material, null]
      .map((material) => savedPrices.get(keyOf({ ...job, material, customerId: null })))
      .find(Boolean);
    const price = PriceRow.parse({ ...(saved ?? usual ?? NO_TERMS), ...job, ...terms });
    const differs = saved && TERMS.some((term) => Number(saved[term]) !== Number(price[term]));
    if (!saved) added.push({ ...price, customerId });
    if (differs) edits.push(() => savePrices(work, { customerId, rows: [price] }));
    const was = saved && saved.price !== price.price && `was ${format.money(saved.price)}`;
    lines.push({
      row: row.number,
      verdict: !saved ? 'new' : differs ? 'updated' : 'unchanged',
      title: priceName(price),
      detail: [customer, ...allowances(format, price), was].filter(Boolean).join(' · '),
      figure: format.money(price.price),
    });
  }
  const inserts = inBatches(added, (batch) => insertAll(work, 'prices', batch));
  return { lines, totals: [], steps: [...offer.steps(), ...inserts, ...edits] };
};

function allowances({ money, tons }: Format, terms: Terms): (string | false)[] {
  return [
    terms.overagePerTon > 0 && `${tons(terms.includedTons)}, then ${money(terms.overagePerTon)} a ton`,
    terms.dailyRent > 0 && `${count(terms.includedDays, 'day')}, then ${money(terms.dailyRent)} a day`,
  ];
}
