import { addDays, weekdayOf } from '../calendar/dates';
import type { BookingSettings } from './settings';

const DAYS_OFFERED = 28;

export function deliveryDays(today: string, { leadDays, weekdays }: BookingSettings): string[] {
  const days = Array.from({ length: DAYS_OFFERED }, (_, index) => addDays(today, leadDays + index));
  return days.filter((day) => weekdays.includes(weekdayOf(day)));
}

/**
 * Of `days`, those from which one more container can be spared. A booking has no end date, so the container must be
 * free on every later day too, or Monday's booking would take the one that is promised for Wednesday.
 */
export function daysWithSpare(
  days: string[],
  stock: readonly { date: string; free: number | null }[],
): string[] {
  const short = stock.filter(({ free }) => (free ?? 0) < 1);
  return days.filter((day) => short.every(({ date }) => date < day));
}
