import { z } from 'zod';
import { addDays, momentAt } from '../calendar/dates';

export const Window = z.enum(['am', 'pm', 'any']);
export type Window = z.infer<typeof Window>;

export const WINDOW_NAMES: Record<Window, string> = { am: 'Morning', pm: 'Afternoon', any: 'Any time' };

export interface Slot {
  requestedDate: string;
  window: Window;
}

/** From `opens` up to, but not including, `closes`. */
export function windowBounds(
  { requestedDate, window }: Slot,
  timezone: string,
): { opens: Date; closes: Date } {
  return {
    opens: momentAt(timezone, requestedDate, window === 'pm' ? '12:00' : '00:00'),
    closes:
      window === 'am'
        ? momentAt(timezone, requestedDate, '12:00')
        : momentAt(timezone, addDays(requestedDate, 1)),
  };
}

export function isOnTime(slot: Slot, arrivedAt: Date, timezone: string): boolean {
  const { opens, closes } = windowBounds(slot, timezone);
  return arrivedAt >= opens && arrivedAt < closes;
}
