import { z } from 'zod';
import { daysBetween } from '../calendar/dates';
import { sum } from '../money/money';

export const RentEnds = z.enum(['askedFor', 'pickup']);
export type RentEnds = z.infer<typeof RentEnds>;

/** A rental that has been out this long at a month's end is billed its rent so far. */
export const LONG_RENTAL_DAYS = 28;

export interface Stay {
  /** The day of the drop, which is day 0. */
  startedOn: string;
  includedDays: number;
  /** The days on which the included days began again. */
  restartedOn: readonly string[];
}

/** The days beyond those included, from the drop up to `through`. */
export function rentDays({ startedOn, includedDays, restartedOn }: Stay, through: string): number {
  const starts = [startedOn, ...restartedOn.filter((day) => day > startedOn && day < through).sort()];
  return sum(
    starts.map((start, index) =>
      Math.max(0, daysBetween(start, starts[index + 1] ?? through) - includedDays),
    ),
  );
}

export interface PricedDays {
  days: number;
  price: number;
}

/** Prices a rental's days of rent, earliest first. Those `charged` before keep their price when the rent changes. */
export function priceDays(days: number, price: number, charged: readonly PricedDays[]): PricedDays[] {
  const closed = charged.at(-1)?.price === price ? charged.slice(0, -1) : charged;
  let left = days;
  return [...closed, { days, price }].flatMap((run) => {
    const taken = Math.min(run.days, left);
    left -= taken;
    return taken > 0 ? { ...run, days: taken } : [];
  });
}

/** By default a customer pays nothing for the days that the hauler took to come. */
export function lastDayOfRent(day: string, pickupAskedFor: string | undefined, rentEnds: RentEnds): string {
  return rentEnds === 'askedFor' && pickupAskedFor && pickupAskedFor < day ? pickupAskedFor : day;
}
