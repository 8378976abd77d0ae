import { count, type Format } from '@haulyard/core/company/format';
import type { PriceRow } from '@haulyard/core/prices/prices';

export function rentText(
  { includedDays, dailyRent }: Pick<PriceRow, 'includedDays' | 'dailyRent'>,
  format: Format,
): string {
  const rent = dailyRent > 0 ? `${format.money(dailyRent)} a day` : 'no rent';
  if (includedDays > 0) return `${count(includedDays, 'day')} included, then ${rent}`;
  return dailyRent > 0 ? rent : 'No rent';
}

/** What a price includes, and what more costs: days for a delivery, tons for a load. */
export function allowanceText(row: Omit<PriceRow, 'size' | 'material'>, format: Format): string {
  if (row.serviceType === 'delivery') return rentText(row, format);
  if (row.overagePerTon === 0) return 'Any weight';
  const overage = `${format.money(row.overagePerTon)} a ton`;
  return Number(row.includedTons) > 0
    ? `${format.tons(row.includedTons)} included, then ${overage}`
    : `Plus ${overage}`;
}
