import type { TrailPoint } from './api';
import { ARRIVAL_METERS } from './arrival';
import { metersBetween } from './fix';

/** Longer than any traffic light. */
const SHORTEST_HALT_SECONDS = 180;

/** Where a truck stood, from when, and for how long. */
export interface Halt extends TrailPoint {
  seconds: number;
}

export function haltsIn(trail: readonly TrailPoint[]): Halt[] {
  const stays: Halt[] = [];
  for (const point of trail) {
    const stay = stays.at(-1);
    if (!stay || metersBetween(stay, point) > ARRIVAL_METERS) stays.push({ ...point, seconds: 0 });
    else stay.seconds = (Date.parse(point.recordedAt) - Date.parse(stay.recordedAt)) / 1000;
  }
  return stays.filter(({ seconds }) => seconds >= SHORTEST_HALT_SECONDS);
}
