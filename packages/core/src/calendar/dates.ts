import { DateTime } from 'luxon';

/** The calendar date at `moment` in `timezone`. */
export function dateIn(timezone: string, moment: Date | string): string {
  return DateTime.fromJSDate(new Date(moment), { zone: timezone }).toFormat('yyyy-MM-dd');
}

/** The moment at which the clocks of `timezone` read `time` (HH:mm) on `date`. */
export function momentAt(timezone: string, date: string, time = '00:00'): Date {
  return DateTime.fromISO(`${date}T${time}`, { zone: timezone }).toJSDate();
}

const DAY_MS = 86_400_000;

export function addDays(date: string, days: number): string {
  return new Date(Date.parse(date) + days * DAY_MS).toISOString().slice(0, 10);
}

/** Calendar days, so a change of the clocks makes no difference. */
export function daysBetween(from: string, to: string): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

/** Monday is 1 and Sunday is 7. */
export function weekdayOf(date: string): number {
  return new Date(date).getUTCDay() || 7;
}
