import { z } from 'zod';
import { count } from '../company/format';

export const RentalStatus = z.enum(['booked', 'active', 'ended', 'cancelled']);
export type RentalStatus = z.infer<typeof RentalStatus>;

/** "3 days left", "Last day" or "2 days over". */
export function daysLeftText(daysLeft: number): string {
  if (daysLeft === 0) return 'Last day';
  return `${count(Math.abs(daysLeft), 'day')} ${daysLeft > 0 ? 'left' : 'over'}`;
}
