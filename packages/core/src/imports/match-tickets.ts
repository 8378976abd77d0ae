import Big from 'big.js';
import { daysBetween } from '../calendar/dates';
import { toKg, type WeightUnit } from '../tickets/weight';
import { squash } from './columns';

interface Weighed {
  number: string;
  date: string;
  net: string;
  unit: WeightUnit;
}

/** A ticket may be recorded days after the load was tipped, and scales start their numbers again over the years. */
export const MATCH_WITHIN_DAYS = 31;

/** Drivers leave out the letters and zeros that a scale prints before the number. */
export function ticketKey(number: string): string {
  return squash(number).replace(/^[a-z]*0*(?=\d)/, '');
}

/** In the same unit they must be equal. Across units, tons are printed to two places and pounds or kilograms whole. */
export function sameWeight(one: Weighed, other: Weighed): boolean {
  const rounding = ({ unit }: Weighed): string =>
    toKg(unit === 'lb' || unit === 'kg' ? '0.5' : '0.005', unit);
  const gap = Big(toKg(one.net, one.unit)).minus(toKg(other.net, other.unit)).abs();
  return one.unit === other.unit ? gap.eq(0) : gap.lte(rounding(one)) || gap.lte(rounding(other));
}

/**
 * Pairs a facility's tickets with ours, each at most once: by number, and then, for those of ours that have no number,
 * by day and weight.
 */
export function matchTickets<Theirs extends Weighed, Ours extends Weighed>(
  theirs: readonly Theirs[],
  ours: readonly Ours[],
): Map<Theirs, Ours> {
  const free = new Map<string, Set<Ours>>();
  for (const ticket of ours) {
    const key = ticketKey(ticket.number) || `on ${ticket.date}`;
    free.set(key, (free.get(key) ?? new Set<Ours>()).add(ticket));
  }

  const pairs = new Map<Theirs, Ours>();
  const pairBy = (keyOf: (ticket: Theirs) => string, fits: (their: Theirs, our: Ours) => boolean): void => {
    for (const their of theirs) {
      const candidates = pairs.has(their) ? undefined : free.get(keyOf(their));
      const our = candidates && [...candidates].find((candidate) => fits(their, candidate));
      if (our && candidates.delete(our)) pairs.set(their, our);
    }
  };
  const near = (their: Theirs, our: Ours): boolean =>
    Math.abs(daysBetween(their.date, our.date)) <= MATCH_WITHIN_DAYS;
  pairBy(
    ({ number }) => ticketKey(number),
    (their, our) => near(their, our) && sameWeight(their, our),
  );
  pairBy(({ number }) => ticketKey(number), near);
  pairBy(({ date }) => `on ${date}`, sameWeight);
  return pairs;
}
