import { z } from 'zod';
import { Size } from '../company/company';
import { Decimal, Price, text } from '../contract/fields';
import { jobName, ServiceType } from '../orders/service';
import { TonUnit } from '../tickets/weight';

const Terms = z.object({
  price: Price,
  includedTons: Decimal,
  overagePerTon: Price,
  /** Rent is read from the delivery's row. */
  includedDays: z.int('Enter days').min(0).max(3650),
  dailyRent: Price,
});

export const PriceRow = Terms.extend({
  serviceType: ServiceType,
  size: Size,
  /** Null is any material. */
  material: text(60).nullable(),
});
export type PriceRow = z.infer<typeof PriceRow>;

/** The terms that an order was booked on. */
export const Quote = Terms.extend({ tonUnit: TonUnit });
export type Quote = z.infer<typeof Quote>;

/** A row as one customer gets it: their own, or the company's. */
export const OfferedPrice = PriceRow.extend({ tonUnit: TonUnit, own: z.boolean() });
export type OfferedPrice = z.infer<typeof OfferedPrice>;

export interface Haul {
  serviceType: ServiceType;
  size: number;
  material: string;
}

/** A customer's own row beats the company's. Within either, a row for the material beats one for any. */
export function quoteFrom(
  offered: readonly OfferedPrice[],
  { serviceType, size, material }: Haul,
): Quote | null {
  const rank = (row: OfferedPrice): number => (row.own ? 2 : 0) + (row.material ? 1 : 0);
  const [best] = offered
    .filter(
      (row) =>
        row.serviceType === serviceType && row.size === size && (row.material ?? material) === material,
    )
    .sort((a, b) => rank(b) - rank(a));
  return best ? Quote.parse(best) : null;
}

/** "Swap 20 yd" or "Swap 20 yd, Concrete". No two rows of a list share one. */
export function priceName(row: Pick<PriceRow, 'serviceType' | 'size' | 'material'>): string {
  return row.material ? `${jobName(row)}, ${row.material}` : jobName(row);
}

/** By size, then in the order of a rental's life, with a material's own price after the general one. */
export function inListOrder<Row extends PriceRow>(rows: readonly Row[]): Row[] {
  const step = ({ serviceType }: Row): number => ServiceType.options.indexOf(serviceType);
  return [...rows].sort(
    (a, b) => a.size - b.size || step(a) - step(b) || (a.material ?? '').localeCompare(b.material ?? ''),
  );
}

/** The names of the jobs that can be ordered but have no price for any material. */
export function unpricedJobs(rows: readonly PriceRow[], sizes: readonly number[]): string[] {
  const priced = new Set(rows.map(jobName));
  return sizes
    .flatMap((size) => ServiceType.options.map((serviceType) => jobName({ serviceType, size })))
    .filter((name) => !priced.has(name));
}
