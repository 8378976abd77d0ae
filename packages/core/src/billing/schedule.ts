import { DateTime } from 'luxon';
import { z } from 'zod';
import { addDays, weekdayOf } from '../calendar/dates';

export const Schedule = z.enum(['eachOrder', 'weekly', 'monthly']);
export type Schedule = z.infer<typeof Schedule>;

export const SCHEDULE_NAMES: Record<Schedule, string> = {
  eachOrder: 'As each order is completed',
  weekly: 'Weekly, on Monday',
  monthly: 'Monthly, on the 1st',
};

export function firstOfMonth(date: string): string {
  return `${date.slice(0, 8)}01`;
}

export function lastMonthEnd(today: string): string {
  return addDays(firstOfMonth(today), -1);
}

/** What a statement covers unless other dates are chosen. */
export function usualStatementPeriod(today: string): { from: string; to: string } {
  return { from: firstOfMonth(lastMonthEnd(today)), to: today };
}

/** The day on which work done on `date` is invoiced, or null for at once. */
export function invoiceDay(schedule: Schedule, date: string): string | null {
  if (schedule === 'eachOrder') return null;
  if (schedule === 'weekly') return addDays(date, 8 - weekdayOf(date));
  return DateTime.fromISO(firstOfMonth(date), { zone: 'utc' }).plus({ months: 1 }).toFormat('yyyy-MM-dd');
}

/** Whether an invoice has passed one of `reminderDays` after its due date since it was last reminded of. */
export function reminderIsDue(
  { dueDate, remindedOn }: { dueDate: string | null; remindedOn: string | null },
  reminderDays: readonly number[],
  today: string,
): boolean {
  if (!dueDate) return false;
  return reminderDays
    .map((days) => addDays(dueDate, days))
    .some((day) => day <= today && day > (remindedOn ?? ''));
}
