import { z } from 'zod';
import { Amount } from '../contract/fields';
import { sum } from '../money/money';
import { methodName, PaymentMethod } from '../payments/payment';
import type { Range } from '../reports/range';
import { CHARGE_KIND_NAMES, ChargeKind } from './charge';
import { taxLabel, TaxTotal } from './totals';

const MOVEMENT_NAMES = {
  opening: 'Opening balances',
  invoice: 'Invoices',
  credit: 'Credit notes',
  writeOff: 'Write-offs',
  payment: 'Payments',
  return: 'Refunds, bounces and disputes',
};
const Movement = z.enum(Object.keys(MOVEMENT_NAMES) as (keyof typeof MOVEMENT_NAMES)[]);

/** A period's ledger entries, summed. A void counts against its kind on the day of the void. */
export const MonthEnd = z.object({
  owedAtStart: Amount,
  movements: z.partialRecord(Movement, Amount),
  sales: z.partialRecord(ChargeKind, Amount),
  taxes: z.array(TaxTotal),
  untaxed: Amount,
  receipts: z.array(z.object({ method: PaymentMethod, received: Amount, returned: Amount })),
  /** Work up to the period's end that still waits in drafts, before tax. */
  drafted: Amount,
  /** Orders up to then that wait for a price. */
  unpriced: z.int(),
});
export type MonthEnd = z.infer<typeof MonthEnd>;

export interface SummaryRow {
  label: string;
  amounts: (number | null)[];
  isTotal?: boolean;
}

export interface Summary {
  title: string;
  /** Of the label, and then of each amount. */
  headings: string[];
  rows: SummaryRow[];
}

export const monthEndFileName = ({ from, to }: Range): string => `Month end ${from} to ${to}`;

function rowsOf<Key extends string>(
  names: Record<Key, string>,
  amounts: Partial<Record<Key, number>>,
): SummaryRow[] {
  return (Object.keys(names) as Key[]).flatMap((key) =>
    amounts[key] ? { label: names[key], amounts: [amounts[key]] } : [],
  );
}

const columnSum = (rows: SummaryRow[], column = 0): number =>
  sum(rows.map(({ amounts }) => amounts[column] ?? 0));

/** The tables of a month end: the same on screen and as CSV. */
export function summariesOf(period: MonthEnd, country: string): Summary[] {
  const total = (label: string, ...amounts: SummaryRow['amounts']): SummaryRow => ({
    label,
    amounts,
    isTotal: true,
  });
  const owed = [
    { label: 'Owed at the start', amounts: [period.owedAtStart] },
    ...rowsOf(MOVEMENT_NAMES, period.movements),
  ];
  const sales = rowsOf(CHARGE_KIND_NAMES, period.sales);
  const taxes = [
    ...period.taxes.map((tax) => ({ label: taxLabel(tax), amounts: [tax.base, tax.amount] })),
    { label: 'Not taxed', amounts: [period.untaxed, 0] },
  ];
  const receipts = period.receipts.map(({ method, received, returned }) => ({
    label: methodName(method, country),
    amounts: [received, returned, received - returned],
  }));
  return [
    {
      title: 'Receivables',
      headings: ['Entries', 'With tax'],
      rows: [...owed, total('Owed at the end', columnSum(owed))],
    },
    {
      title: 'Sales',
      headings: ['Charge', 'Net of credits'],
      rows: [...sales, total('Sales before tax', columnSum(sales))],
    },
    {
      title: 'Sales tax',
      headings: ['Rate', 'Sales', 'Tax'],
      // One sale can bear several rates, so the sales do not add up.
      rows: [...taxes, total('Tax charged', null, columnSum(taxes, 1))],
    },
    {
      title: 'Money received',
      headings: ['Paid by', 'Received', 'Returned', 'Kept'],
      rows: [...receipts, total('All payments', ...[0, 1, 2].map((column) => columnSum(receipts, column)))],
    },
  ];
}
