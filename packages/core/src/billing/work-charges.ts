import Big from 'big.js';
import { z } from 'zod';
import { Id } from '../contract/fields';
import { percentOf } from '../money/money';
import { type TonUnit, toTons } from '../tickets/weight';
import { type Charge, charge, CHARGE_KIND_NAMES } from './charge';

/** Why a draft waits for a person. */
export const Review = z.object({
  kind: z.enum(['price', 'ticket', 'dryRun', 'earlierRent']),
  orderId: Id.nullable(),
  message: z.string(),
});
export type Review = z.infer<typeof Review>;

/** The others ask whether to charge for something. */
export const lacksFact = ({ kind }: { kind: string }): boolean => kind === 'price' || kind === 'ticket';

/** What the company and the customer's account add to a quote. Frozen when the order is first billed. */
export interface Terms {
  fuelPercent: string;
  discountPercent: string;
  dryRunFee: number;
  extraItems: Record<string, { name: string; price: number }>;
}

export interface RecordedWork {
  orderId: string;
  /** "30 yd swap". */
  job: string;
  material: string;
  quote: { price: number; includedTons: string; overagePerTon: number; tonUnit: TonUnit } | null;
  completed: boolean;
  /** Whether this service ends at a scale. */
  weighed: boolean;
  netKg: string | null;
  extras: { itemId: string; quantity: string }[];
  failures: { id: string; reason: string }[];
}

/** What some work is worth, each charge under a key that stays the same when the facts are corrected. */
export interface Due {
  charges: Record<string, Charge>;
  reviews: Record<string, Review>;
}

export function dueFor(work: RecordedWork, terms: Terms): Due {
  const { orderId, job, quote } = work;
  const due: Due = { charges: {}, reviews: {} };
  const add = (key: string, line: Charge): void => {
    if (line.amount !== 0) due.charges[key] = line;
  };

  for (const { id, reason } of terms.dryRunFee > 0 ? work.failures : []) {
    add(`dryRun ${id}`, charge('dryRun', `Dry run, ${job}`, terms.dryRunFee));
    due.reviews[`dryRun ${id}`] = {
      kind: 'dryRun',
      orderId,
      message: `Charge for the failed stop? ${reason}`.trim(),
    };
  }
  if (!work.completed) return due;

  if (quote) {
    add('haul', charge('haul', `${job}, ${work.material}`, quote.price));
    add(
      'discount',
      charge(
        'discount',
        `Discount, ${terms.discountPercent}%`,
        -percentOf(quote.price, terms.discountPercent),
      ),
    );
    add(
      'fuel',
      charge('fuel', `Fuel surcharge, ${terms.fuelPercent}%`, percentOf(quote.price, terms.fuelPercent)),
    );
    if (work.netKg !== null) add('overage', overage(work.netKg, quote));
    else if (work.weighed && quote.overagePerTon > 0) {
      due.reviews.ticket = { kind: 'ticket', orderId, message: `No scale ticket yet for the ${job}` };
    }
  } else {
    due.reviews.price = { kind: 'price', orderId, message: `No price for a ${job}` };
  }

  for (const { itemId, quantity } of work.extras) {
    const item = terms.extraItems[itemId];
    const qty = Big(due.charges[`extra ${itemId}`]?.qty ?? 0)
      .plus(quantity)
      .toFixed();
    if (item) add(`extra ${itemId}`, charge('extra', item.name, item.price, qty));
  }
  return due;
}

function overage(
  netKg: string,
  { includedTons, overagePerTon, tonUnit }: NonNullable<RecordedWork['quote']>,
): Charge {
  const tons = toTons(netKg, tonUnit);
  const over = Big(tons).minus(includedTons);
  const desc = `Overage: ${tons} t, ${Big(includedTons).toFixed()} t included`;
  return charge('overage', desc, overagePerTon, over.gt(0) ? over.toFixed() : '0');
}

export interface Change {
  key: string;
  /** The charge as it now stands, or as it last stood if nothing is due any more. */
  charge: Charge;
  isNew: boolean;
  /** Why, as a credit note says it. */
  reason: string;
  qty: string;
  amount: number;
  /** What the charge now comes to in all. */
  worth: number;
}

/** By how much each charge has moved since the work was last billed. */
export function changesBetween(before: Due['charges'], after: Due['charges']): Change[] {
  return Object.entries({ ...before, ...after })
    .map(([key, latest]) => ({
      key,
      charge: latest,
      isNew: !before[key],
      reason: `Corrected. ${after[key]?.desc ?? `No ${CHARGE_KIND_NAMES[latest.kind].toLowerCase()} is due`}`,
      qty: Big(after[key]?.qty ?? 0)
        .minus(before[key]?.qty ?? 0)
        .toFixed(),
      amount: (after[key]?.amount ?? 0) - (before[key]?.amount ?? 0),
      worth: after[key]?.amount ?? 0,
    }))
    .filter(({ amount }) => amount !== 0);
}

/**
 * The office may have made a correction by hand before the facts were corrected, so a change takes what is `billed` no
 * further than what the work is worth. Rent is the exception, since each change to it is for other days.
 */
export function lessDoneByHand(change: Change, billed: number): Change {
  if (change.charge.kind === 'rent') return change;
  const [least, most] = [Math.min(change.amount, 0), Math.max(change.amount, 0)];
  const amount = Math.min(most, Math.max(least, change.worth - billed));
  return { ...change, amount, isNew: change.isNew && amount === change.amount };
}
