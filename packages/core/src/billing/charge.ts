import { z } from 'zod';
import { Amount, Decimal, Percent, text } from '../contract/fields';
import { times } from '../money/money';

export const ChargeKind = z.enum(['haul', 'overage', 'rent', 'dryRun', 'extra', 'fuel', 'discount', 'other']);
export type ChargeKind = z.infer<typeof ChargeKind>;

export const CHARGE_KIND_NAMES: Record<ChargeKind, string> = {
  haul: 'Haul',
  overage: 'Overage',
  rent: 'Daily rent',
  dryRun: 'Dry run',
  extra: 'Extra item',
  fuel: 'Fuel surcharge',
  discount: 'Discount',
  other: 'Other',
};

export const Tax = z.object({ name: text(40), rate: Percent });
export type Tax = z.infer<typeof Tax>;

/** A line as the office types it. A discount has a negative price. */
export const NewLine = z.object({
  kind: ChargeKind,
  desc: text(300),
  qty: Decimal.refine((qty) => Number(qty) !== 0, 'Enter more than zero'),
  unitPrice: Amount,
});
export type NewLine = z.infer<typeof NewLine>;

export interface Charge extends NewLine {
  amount: number;
}

export function charge(kind: ChargeKind, desc: string, unitPrice: number, qty = '1'): Charge {
  return { kind, desc, qty, unitPrice, amount: times(unitPrice, qty) };
}

/** A charge of exactly `amount`: so many at `unitPrice` where that comes out even, and otherwise a lump sum. */
export function chargeOf(amount: number, { kind, desc, qty, unitPrice }: NewLine): Charge {
  return Number(qty) > 0 && times(unitPrice, qty) === amount
    ? { kind, desc, qty, unitPrice, amount }
    : charge(kind, desc, amount);
}
