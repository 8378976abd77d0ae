import { z } from 'zod';
import { addDays, daysBetween, weekdayOf } from '../calendar/dates';

const Weekday = z.int('Choose a day').min(1).max(7);
export const WEEKDAY_NAMES = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday'];
export const WEEK_NAMES = ['first', 'second', 'third', 'fourth', 'last'];
const LAST_WEEK = 5;

export const Pattern = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('weekly'),
    everyWeeks: z.int('Enter weeks').min(1, 'Enter 1 to 52').max(52, 'Enter 1 to 52'),
    weekdays: z.array(Weekday).min(1, 'Choose at least one day').max(7),
  }),
  /** In a month too short for `day`, it is the last day. */
  z.object({
    kind: z.literal('dayOfMonth'),
    day: z.int('Enter a day').min(1, 'Enter 1 to 31').max(31, 'Enter 1 to 31'),
  }),
  /** Week 5 is the month's last such day. */
  z.object({
    kind: z.literal('weekdayOfMonth'),
    week: z.int('Choose a week').min(1).max(LAST_WEEK),
    weekday: Weekday,
  }),
]);
export type Pattern = z.infer<typeof Pattern>;

const dayOf = (date: string): number => Number(date.slice(8));
const monthEndsWithin = (date: string, days: number): boolean => dayOf(addDays(date, days)) < dayOf(date);

export function fallsOn(pattern: Pattern, startsOn: string, date: string): boolean {
  if (date < startsOn) return false;
  switch (pattern.kind) {
    case 'weekly': {
      // Weeks are counted from that of the first visit, so a start on Friday does not skip the Monday after.
      const start = weekdayOf(startsOn);
      const firstMonday = addDays(startsOn, (Math.max(...pattern.weekdays) < start ? 8 : 1) - start);
      const week = Math.floor(daysBetween(firstMonday, date) / 7);
      return pattern.weekdays.includes(weekdayOf(date)) && week % pattern.everyWeeks === 0;
    }
    case 'dayOfMonth':
      return dayOf(date) === pattern.day || (dayOf(date) < pattern.day && monthEndsWithin(date, 1));
    case 'weekdayOfMonth':
      if (weekdayOf(date) !== pattern.weekday) return false;
      return pattern.week === LAST_WEEK
        ? monthEndsWithin(date, 7)
        : Math.ceil(dayOf(date) / 7) === pattern.week;
  }
}

/** "Every Tuesday", "Every 2 weeks on Mon, Thu" or "Monthly on the last Friday". */
export function patternText(pattern: Pattern): string {
  if (pattern.kind === 'dayOfMonth')
    return `Monthly on ${pattern.day === 31 ? 'the last day' : `day ${pattern.day}`}`;
  if (pattern.kind === 'weekdayOfMonth')
    return `Monthly on the ${WEEK_NAMES[pattern.week - 1]} ${WEEKDAY_NAMES[pattern.weekday - 1]}`;
  const names = WEEKDAY_NAMES.filter((_, index) => pattern.weekdays.includes(index + 1));
  const days = names.length === 1 ? names[0] : names.map((name) => name.slice(0, 3)).join(', ');
  return pattern.everyWeeks === 1 ? `Every ${days}` : `Every ${pattern.everyWeeks} weeks on ${days}`;
}
