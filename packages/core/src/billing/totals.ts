import Big from 'big.js';
import type { z } from 'zod';
import { Amount } from '../contract/fields';
import { percentOf, sum } from '../money/money';
import { type ChargeKind, Tax } from './charge';

/** One rate's tax on the lines that it applies to. */
export const TaxTotal = Tax.extend({ base: Amount, amount: Amount });
export type TaxTotal = z.infer<typeof TaxTotal>;

export interface Totals {
  subtotal: number;
  taxes: TaxTotal[];
  tax: number;
  total: number;
}

interface TaxedLine {
  amount: number;
  taxes: Tax[];
}

const keyOf = ({ name, rate }: Tax): string => `${Big(rate).toFixed()} ${name}`;

function withTaxes(subtotal: number, taxes: TaxTotal[]): Totals {
  const tax = sum(taxes.map(({ amount }) => amount));
  return { subtotal, taxes, tax, total: subtotal + tax };
}

/** Each rate is charged on the sum of its lines, and rounded once. No tax is charged on another. */
export function totalsOf(lines: readonly TaxedLine[]): Totals {
  const bases = new Map<string, Tax & { base: number }>();
  for (const { amount, taxes } of lines) {
    for (const tax of taxes)
      bases.set(keyOf(tax), { ...tax, base: (bases.get(keyOf(tax))?.base ?? 0) + amount });
  }
  const taxes = [...bases.values()].map((tax) => ({ ...tax, amount: percentOf(tax.base, tax.rate) }));
  return withTaxes(sum(lines.map(({ amount }) => amount)), taxes);
}

/**
 * The totals of a credit note, given the taxes of its invoice and of that invoice's earlier credits. However the
 * credits are split, their rounding gives back no more tax than was charged, and the last one gives back the rest.
 */
export function creditTotals(lines: readonly TaxedLine[], standing: readonly TaxTotal[]): Totals {
  const { subtotal, taxes } = totalsOf(lines);
  return withTaxes(
    subtotal,
    taxes.map((tax) => {
      const same = standing.filter((other) => keyOf(other) === keyOf(tax));
      const allThatIsLeft = 0 - sum(same.map(({ amount }) => amount));
      const isLast = sum(same.map(({ base }) => base)) + tax.base <= 0;
      return { ...tax, amount: isLast ? allThatIsLeft : Math.max(tax.amount, allThatIsLeft) };
    }),
  );
}

export interface TaxRules {
  exempt: boolean;
  companyRate: string;
  taxableKinds: readonly ChargeKind[];
  /** Null where the site has no rates of its own. */
  siteRates: Tax[] | null;
}

export function taxesOn(kind: ChargeKind, { exempt, companyRate, taxableKinds, siteRates }: TaxRules): Tax[] {
  // A discount lowers the price of hauling, so it is taxed as hauling is.
  if (exempt || !taxableKinds.includes(kind === 'discount' ? 'haul' : kind)) return [];
  return (siteRates ?? [{ name: 'Tax', rate: companyRate }]).filter(({ rate }) => Number(rate) > 0);
}

export function taxLabel({ name, rate }: Tax): string {
  return `${name} (${Big(rate).toFixed()}%)`;
}
