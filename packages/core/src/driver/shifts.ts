import type { Day, Shift } from './day';

/** A shift that its driver forgot to end is over after this long, and stops sharing where they are. */
export const LONGEST_SHIFT_MS = 16 * 3_600_000;

/** When it ended, or will end by itself, in epoch milliseconds. */
export function endOf({ startedAt, endedAt }: Pick<Shift, 'startedAt' | 'endedAt'>): number {
  return Math.min(endedAt ? Date.parse(endedAt) : Infinity, Date.parse(startedAt) + LONGEST_SHIFT_MS);
}

export function openShift(shifts: readonly Shift[], now: Date): Shift | undefined {
  return shifts.findLast((shift) => !shift.endedAt && endOf(shift) > now.getTime());
}

export function secondsOnShift(shifts: readonly Shift[], from: Date, to: Date): number {
  const within = (shift: Shift): number =>
    Math.max(0, Math.min(endOf(shift), +to) - Math.max(Date.parse(shift.startedAt), +from));
  return shifts.reduce((total, shift) => total + within(shift), 0) / 1000;
}

export function needsPreTrip({ inspections }: Day, shift: Shift): boolean {
  return !inspections.some(
    ({ kind, truckId, at }) =>
      kind === 'preTrip' && truckId === shift.truckId && Date.parse(at) >= Date.parse(shift.startedAt),
  );
}
