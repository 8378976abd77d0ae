import type { z } from 'zod';
import { type TaxRules, taxesOn, totalsOf } from '../billing/totals';
import { dueFor } from '../billing/work-charges';
import type { Format } from '../company/format';
import { Amount } from '../contract/fields';
import { sum } from '../money/money';
import { type OfferedPrice, Quote, quoteFrom } from '../prices/prices';
import { allowanceText } from '../prices/terms';

/** What one container costs from its delivery to its pickup. */
export const FullPrice = Quote.omit({ tonUnit: true }).extend({ fuel: Amount, tax: Amount, total: Amount });
export type FullPrice = z.infer<typeof FullPrice>;

/**
 * Worked out as the two invoices will be, each rounded by itself, so that a prepayment settles them to the cent.
 * Null where the list lacks either price.
 */
export function fullPrice(
  offered: readonly OfferedPrice[],
  { size, material }: { size: number; material: string },
  { fuelPercent, ...rules }: Pick<TaxRules, 'companyRate' | 'taxableKinds'> & { fuelPercent: string },
): FullPrice | null {
  const delivery = quoteFrom(offered, { serviceType: 'delivery', size, material });
  const pickup = quoteFrom(offered, { serviceType: 'pickup', size, material });
  if (!delivery || !pickup) return null;

  const plainHaul = {
    orderId: '',
    job: '',
    material,
    completed: true,
    weighed: false,
    netKg: null,
    extras: [],
    failures: [],
  };
  const terms = { fuelPercent, discountPercent: '0', dryRunFee: 0, extraItems: {} };
  const invoices = [delivery, pickup].map((quote) =>
    totalsOf(
      Object.values(dueFor({ ...plainHaul, quote }, terms).charges).map(({ kind, amount }) => ({
        amount,
        taxes: taxesOn(kind, { ...rules, exempt: false, siteRates: null }),
      })),
    ),
  );
  const price = delivery.price + pickup.price;
  const tax = sum(invoices.map((invoice) => invoice.tax));
  const total = sum(invoices.map((invoice) => invoice.total));
  const { includedDays, dailyRent } = delivery;
  const { includedTons, overagePerTon } = pickup;
  return {
    price,
    fuel: total - tax - price,
    tax,
    total,
    includedDays,
    dailyRent,
    includedTons,
    overagePerTon,
  };
}

/** The days and the tons that it includes, and what more costs. */
export function includedText(price: FullPrice, format: Format): string[] {
  return (['delivery', 'pickup'] as const).map((serviceType) =>
    allowanceText({ ...price, serviceType }, format),
  );
}
