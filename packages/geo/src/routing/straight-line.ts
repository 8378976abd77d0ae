import { metersBetween, type LonLat } from '../geometry';

const DETOUR = 1.3;
const METERS_PER_SECOND = 40 / 3.6;

export interface Trip {
  meters: number;
  seconds: number;
  source: 'road' | 'straightLine';
}

export interface Route extends Trip {
  line: LonLat[];
}

/** The estimate where no road is known: the distance as the crow flies, times 1.3, at 40 km/h. */
export function straightLine(from: LonLat, to: LonLat): Route {
  const meters = metersBetween(from, to) * DETOUR;
  return {
    meters: Math.round(meters),
    seconds: Math.round(meters / METERS_PER_SECOND),
    source: 'straightLine',
    line: [from, to],
  };
}
