import { Size } from '../company/company';
import { Decimal, Price, text } from '../contract/fields';
import { PriceRow } from '../prices/prices';
import type { FieldName } from './fields';
import type { Row } from './row';
import type { Sheet } from './sheet';
import { DAYS, nameKey, SERVICES, TONS, YARDS } from './words';

export type Terms = Omit<PriceRow, 'serviceType' | 'size' | 'material'>;

export interface ListedPrice extends Omit<PriceRow, keyof Terms> {
  row: Row<FieldName<'prices'>>;
  /** Empty for the company's own list. */
  customer: string;
  /** Only those that the file has a column for, so that a list of prices alone leaves the rent as it is. */
  terms: Partial<Terms>;
}

export function readPrices(sheet: Sheet<'prices'>): ListedPrice[] {
  const prices = new Map<string, ListedPrice>();
  for (const row of sheet.rows) {
    row.require('service', 'size', 'price');
    const has = (field: FieldName<'prices'>): boolean => sheet.columns.has(field);
    const material = row.text('material', text(60));
    const price: ListedPrice = {
      row,
      customer: row.text('customer', text(200)),
      serviceType: row.word('service', SERVICES)!,
      size: row.whole('size', Size, YARDS)!,
      material: /^(|any|all)( materials?)?$/i.test(material) ? null : material,
      terms: {
        price: row.money('price', Price)!,
        ...(has('includedTons') && {
          includedTons: row.check('includedTons', Decimal, row.decimal('includedTons', TONS) ?? '0')!,
        }),
        ...(has('overage') && { overagePerTon: row.money('overage', Price) ?? 0 }),
        ...(has('includedDays') && {
          includedDays: row.whole('includedDays', PriceRow.shape.includedDays, DAYS) ?? 0,
        }),
        ...(has('dailyRent') && { dailyRent: row.money('dailyRent', Price) ?? 0 }),
      },
    };
    if (!row.sound) continue;
    const key = nameKey([price.serviceType, price.size, price.material, price.customer].join('|'));
    const earlier = prices.get(key);
    if (!earlier) prices.set(key, price);
    else if (JSON.stringify(earlier.terms) !== JSON.stringify(price.terms))
      row.refuse('price', `Row ${earlier.row.number} prices the same job differently. Keep one.`);
  }
  return [...prices.values()];
}
