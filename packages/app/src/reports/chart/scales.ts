import { nice, ticks } from 'd3-array';

const WANTED_TICKS = 4;

/** Round values from zero or below that enclose every one given. `least` keeps a flat or empty chart calm. */
export function valueTicks(values: (number | null)[], least: number): number[] {
  const known = values.filter((value) => value !== null);
  const [low, high] = [Math.min(0, ...known), Math.max(0, ...known)];
  return ticks(...nice(low, Math.max(high, low + least), WANTED_TICKS), WANTED_TICKS);
}

/** Evenly spaced places among `count`, at most `room` of them. */
export function placeTicks(count: number, room: number): number[] {
  const every = Math.ceil(count / Math.max(1, Math.floor(room)));
  return Array.from({ length: Math.ceil(count / every) }, (_, index) => index * every);
}
