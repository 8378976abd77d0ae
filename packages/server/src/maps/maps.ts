import type { Point } from '@haulyard/core/contract/fields';
import type { GeocodeResult, LonLat } from '@haulyard/core/maps/api';
import { getDistance } from 'geolib';
import type { Logger } from 'pino';
import type { Config } from '../runtime/config';
import type { Stop } from '../runtime/feature';

export interface Vehicle {
  heightMeters: number;
  weightKg: number;
}

export interface Trip {
  meters: number;
  seconds: number;
  source: 'road' | 'straightLine';
}

/** The loaded region. Off the map, trips are straight-line estimates. */
export interface Maps {
  geocode(query: string): Promise<GeocodeResult[]>;
  route(from: Point, to: Point, vehicle?: Vehicle): Promise<Trip & { line: LonLat[] }>;
  /** `[from][to]`. */
  matrix(from: Point[], to: Point[], vehicle?: Vehicle): Promise<Trip[][]>;
  close: Stop;
}

function straightLine(from: Point, to: Point): Trip {
  const meters = Math.round(getDistance(from, to) * 1.3);
  return { meters, seconds: Math.round(meters / (40 / 3.6)), source: 'straightLine' };
}

export async function openMaps(_config: Config, _log: Logger): Promise<Maps> {
  return {
    geocode: async () => [],
    route: async (from, to) => ({
      ...straightLine(from, to),
      line: [
        [from.lon, from.lat],
        [to.lon, to.lat],
      ],
    }),
    matrix: async (from, to) => from.map((start) => to.map((end) => straightLine(start, end))),
    close: async () => {},
  };
}
