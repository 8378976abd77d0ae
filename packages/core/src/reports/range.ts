import { z } from 'zod';
import { addDays, daysBetween } from '../calendar/dates';
import type { Format } from '../company/format';
import { CalendarDate } from '../contract/fields';

const MAX_YEARS = 10;

/** The company's days from `from` to `to`, both included. */
export const Range = z
  .object({ from: CalendarDate, to: CalendarDate })
  .refine(({ from, to }) => !(daysBetween(from, to) < 0), {
    path: ['to'],
    error: 'The last day is before the first',
  })
  .refine(({ from, to }) => !(daysBetween(from, to) > MAX_YEARS * 366), {
    path: ['to'],
    error: `A report covers at most ${MAX_YEARS} years`,
  });
export type Range = z.infer<typeof Range>;

export const Step = z.enum(['day', 'week', 'month']);
export type Step = z.infer<typeof Step>;
export const STEP_NAMES: Record<Step, string> = { day: 'Day', week: 'Week', month: 'Month' };

/** The first of the month that is `later` months after that of `date`. */
function monthStart(date: string, later = 0): string {
  const day = new Date(date);
  return new Date(Date.UTC(day.getUTCFullYear(), day.getUTCMonth() + later)).toISOString().slice(0, 10);
}

const lastDays = (days: number) => (to: string) => ({ from: addDays(to, 1 - days), to });
const soFar = (months: number) => (to: string) => ({
  from: monthStart(to, -(new Date(to).getUTCMonth() % months)),
  to,
});
const lastWhole = (months: number) => (today: string) => {
  const { from } = soFar(months)(today);
  return { from: monthStart(from, -months), to: addDays(from, -1) };
};

export const PRESETS = {
  today: { name: 'Today', on: lastDays(1) },
  '7days': { name: 'Last 7 days', on: lastDays(7) },
  '30days': { name: 'Last 30 days', on: lastDays(30) },
  month: { name: 'This month', on: soFar(1) },
  lastMonth: { name: 'Last month', on: lastWhole(1) },
  quarter: { name: 'This quarter', on: soFar(3) },
  lastQuarter: { name: 'Last quarter', on: lastWhole(3) },
  year: { name: 'This year', on: soFar(12) },
  lastYear: { name: 'Last year', on: lastWhole(12) },
  '12months': { name: 'Last 12 months', on: (to) => ({ from: monthStart(to, -11), to }) },
} satisfies Record<string, { name: string; on: (today: string) => Range }>;
export type Preset = keyof typeof PRESETS;

const isWholeMonths = ({ from, to }: Range): boolean =>
  from.endsWith('-01') && addDays(to, 1).endsWith('-01');

/** As many days just before it. A month or more from the 1st goes back by whole months, so that the months line up. */
export function periodBefore(range: Range): Range {
  const { from, to } = range;
  if (!from.endsWith('-01') || addDays(to, 1) < monthStart(from, 1))
    return { from: addDays(from, -1 - daysBetween(from, to)), to: addDays(from, -1) };
  const months = split(range, 'month').length;
  const monthEnd = addDays(from, -1);
  const sameDay = addDays(monthStart(monthEnd), daysBetween(monthStart(to), to));
  return {
    from: monthStart(from, -months),
    to: isWholeMonths(range) || sameDay > monthEnd ? monthEnd : sameDay,
  };
}

export function usualStep({ from, to }: Range): Step {
  const days = daysBetween(from, to);
  return days <= 62 ? 'day' : days <= 130 ? 'week' : 'month';
}

/** Weeks count from the range's first day, so that they line up with those of the period before. */
export function split({ from, to }: Range, step: Step): Range[] {
  const parts: Range[] = [];
  for (let first = from; first <= to;) {
    const next = step === 'month' ? monthStart(first, 1) : addDays(first, step === 'week' ? 7 : 1);
    parts.push({ from: first, to: next > to ? to : addDays(next, -1) });
    first = next;
  }
  return parts;
}

/** "Mar 14, 2027", "March 2027" or "Mar 1 – Mar 14, 2027". */
export function rangeName(range: Range, { date, locale }: Format): string {
  const { from, to } = range;
  if (from === to) return date(from);
  const first = (options: Intl.DateTimeFormatOptions): string =>
    new Date(from).toLocaleDateString(locale, { timeZone: 'UTC', ...options });
  if (isWholeMonths(range) && monthStart(to) === from) return first({ month: 'long', year: 'numeric' });
  const sameYear = from.slice(0, 4) === to.slice(0, 4);
  return `${sameYear ? first({ month: 'short', day: 'numeric' }) : date(from)} – ${date(to)}`;
}
