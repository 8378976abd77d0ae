import { z } from 'zod';
import { addDays, weekdayOf } from '../calendar/dates';
import type { Format } from '../company/format';
import { CalendarDate, text } from '../contract/fields';
import { fallsOn, Pattern } from './pattern';

/** Orders are made this many days ahead. */
export const DAYS_AHEAD = 14;
/** A visit that a holiday would move further than this is skipped. */
export const FURTHEST_MOVE = 7;

export const Holiday = z.object({ date: CalendarDate, name: text(60), yearly: z.boolean() });
export type Holiday = z.infer<typeof Holiday>;

export const OnHoliday = z.enum(['next', 'previous', 'skip', 'keep']);
export type OnHoliday = z.infer<typeof OnHoliday>;

export const ON_HOLIDAY_NAMES: Record<OnHoliday, string> = {
  next: 'Go the next working day',
  previous: 'Go the working day before',
  skip: 'Skip the visit',
  keep: 'Go anyway',
};

/** Both days are included. With no `to` it lasts until it is lifted. */
export const Pause = z
  .object({ from: CalendarDate, to: CalendarDate.nullable() })
  .refine(({ from, to }) => !to || to >= from, { path: ['to'], error: 'This is before the first day' });
export type Pause = z.infer<typeof Pause>;

export const Timetable = z.object({
  pattern: Pattern,
  startsOn: CalendarDate,
  /** The last day on which a visit may fall. */
  endsOn: CalendarDate.nullable(),
  pauses: z.array(Pause).max(50),
  onHoliday: OnHoliday,
});
export type Timetable = z.infer<typeof Timetable>;

export interface Visit {
  /** The pattern's own day, which names the visit whatever a holiday does to it. */
  dueOn: string;
  date: string;
}

export function hasEnded({ endsOn }: Pick<Timetable, 'endsOn'>, today: string): boolean {
  return endsOn !== null && endsOn < today;
}

export function pauseOn({ pauses }: Pick<Timetable, 'pauses'>, date: string): Pause | undefined {
  return pauses.find(({ from, to }) => from <= date && date <= (to ?? date));
}

export function pauseText({ from, to }: Pause, format: Format): string {
  return to ? `${format.date(from)} to ${format.date(to)}` : `From ${format.date(from)} until resumed`;
}

export function isHoliday(holidays: readonly Holiday[], day: string): boolean {
  return holidays.some(({ date, yearly }) => (yearly ? date.slice(5) === day.slice(5) : date === day));
}

/** The visits from `from` through `to`, at most one a day. A day's answer never depends on the range asked for. */
export function visitsBetween(
  timetable: Timetable,
  holidays: readonly Holiday[],
  from: string,
  to: string,
): Visit[] {
  const { pattern, startsOn, endsOn } = timetable;
  const running = (date: string): boolean =>
    date >= startsOn && date <= (endsOn ?? date) && !pauseOn(timetable, date);
  const byDate = new Map<string, Visit>();
  const last = addDays(to, FURTHEST_MOVE);
  for (let dueOn = addDays(from, -FURTHEST_MOVE); dueOn <= last; dueOn = addDays(dueOn, 1)) {
    if (!running(dueOn) || !fallsOn(pattern, startsOn, dueOn)) continue;
    const date = isHoliday(holidays, dueOn) ? insteadOfHoliday(timetable, holidays, dueOn) : dueOn;
    if (!date || date < from || date > to || !running(date)) continue;
    // A day's own visit stands for any that is moved onto it.
    if (date === dueOn || !byDate.has(date)) byDate.set(date, { dueOn, date });
  }
  return [...byDate.values()].sort((a, b) => a.date.localeCompare(b.date));
}

/** Working days are Monday to Friday. */
function insteadOfHoliday(
  { onHoliday }: Timetable,
  holidays: readonly Holiday[],
  dueOn: string,
): string | undefined {
  if (onHoliday === 'keep') return dueOn;
  if (onHoliday === 'skip') return undefined;
  const step = onHoliday === 'next' ? 1 : -1;
  return Array.from({ length: FURTHEST_MOVE }, (_, index) => addDays(dueOn, step * (index + 1))).find(
    (date) => weekdayOf(date) <= 5 && !isHoliday(holidays, date),
  );
}

/** The next few visits, looking up to about three years ahead. */
export function nextVisits(
  timetable: Timetable,
  holidays: readonly Holiday[],
  today: string,
  howMany: number,
): Visit[] {
  const from = timetable.startsOn > today ? timetable.startsOn : today;
  const visits: Visit[] = [];
  for (let day = 0; day < 1100 && visits.length < howMany; day += 35) {
    const start = addDays(from, day);
    if (start > (timetable.endsOn ?? start) || pauseOn(timetable, start)?.to === null) break;
    visits.push(...visitsBetween(timetable, holidays, start, addDays(start, 34)));
  }
  return visits.slice(0, howMany);
}
