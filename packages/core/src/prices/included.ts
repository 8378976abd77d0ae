import { count, type Format } from '../company/format';
import type { Quote } from './prices';

/** What a price includes and what costs more, as a customer reads it: "7 days included, then $15.00 a day". */
export function includedText(
  { includedDays, dailyRent, includedTons, overagePerTon }: Omit<Quote, 'price' | 'tonUnit'>,
  format: Format,
): string[] {
  const line = (included: string | null, rate: number, unit: string): string | never[] => {
    const extra = `${format.money(rate)} a ${unit}`;
    if (!included) return rate > 0 ? `Plus ${extra}` : [];
    return rate > 0 ? `${included} included, then ${extra}` : `${included} included`;
  };
  return [
    line(includedDays > 0 ? count(includedDays, 'day') : null, dailyRent, 'day'),
    line(Number(includedTons) > 0 ? format.tons(includedTons) : null, overagePerTon, 'ton'),
  ].flat();
}
