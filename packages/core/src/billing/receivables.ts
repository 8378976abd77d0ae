import { z } from 'zod';
import { daysBetween } from '../calendar/dates';
import { Amount, Id } from '../contract/fields';

export const Ageing = z.object({ current: Amount, to30: Amount, to60: Amount, to90: Amount, over90: Amount });
export type Ageing = z.infer<typeof Ageing>;

export const AGEING_BANDS = [
  { key: 'current', name: 'Not yet due', upTo: 0 },
  { key: 'to30', name: '1–30 days', upTo: 30 },
  { key: 'to60', name: '31–60 days', upTo: 60 },
  { key: 'to90', name: '61–90 days', upTo: 90 },
  { key: 'over90', name: 'Over 90 days', upTo: Infinity },
] as const;

/** Unpaid balances by how many days they are past due. */
export function ageingOf(open: readonly { dueDate: string; balance: number }[], today: string): Ageing {
  const ageing = { current: 0, to30: 0, to60: 0, to90: 0, over90: 0 };
  for (const { dueDate, balance } of open) {
    ageing[AGEING_BANDS.find(({ upTo }) => daysBetween(dueDate, today) <= upTo)!.key] += balance;
  }
  return ageing;
}

export function overdueOf({ to30, to60, to90, over90 }: Ageing): number {
  return to30 + to60 + to90 + over90;
}

export const LedgerEntry = z.object({
  id: z.int(),
  date: z.string(),
  label: z.string(),
  /** Positive where the customer owes more. */
  amount: Amount,
  /** What they owed after it. */
  balance: Amount,
  invoiceId: Id.nullable(),
  paymentId: Id.nullable(),
});
export type LedgerEntry = z.infer<typeof LedgerEntry>;

export const JournalEntry = LedgerEntry.omit({ balance: true }).extend({
  customerName: z.string(),
  /** The parts of the amount, for an invoice, a credit note or the void of either. */
  sales: Amount.nullable(),
  tax: Amount.nullable(),
});
export type JournalEntry = z.infer<typeof JournalEntry>;

export interface Share {
  id: string;
  amount: number;
}

/** Fills each share in turn until `amount` runs out. */
export function spread(amount: number, shares: readonly Share[]): Share[] {
  let left = amount;
  return shares.flatMap(({ id, amount: room }) => {
    const taken = Math.min(left, room);
    if (taken <= 0) return [];
    left -= taken;
    return [{ id, amount: taken }];
  });
}
