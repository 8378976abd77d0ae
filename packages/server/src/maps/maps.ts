import { join } from 'node:path';
import type { Point } from '@haulyard/core/contract/fields';
import type { GeocodeResult, LonLat } from '@haulyard/core/maps/api';
import { openRegion, type Region } from '@haulyard/geo/region/open-region';
import type { Vehicle } from '@haulyard/geo/routing/router';
import type { Route, Trip } from '@haulyard/geo/routing/straight-line';
import { shipped } from '../paths';
import type { Stop } from '../runtime/feature';

export type { Trip, Vehicle };

/** The loaded region. Off the map, trips are straight-line estimates. */
export interface Maps {
  region(): Region;
  /** Among equally good matches, the nearest to `near` comes first. */
  geocode(query: string, near?: Point | null): Promise<GeocodeResult[]>;
  route(from: Point, to: Point, vehicle?: Vehicle): Promise<Route>;
  /** `[from][to]`. */
  matrix(from: Point[], to: Point[], vehicle?: Vehicle): Promise<Trip[][]>;
  close: Stop;
}

const LOOK_AGAIN_MS = 250;

const lonLat = ({ lon, lat }: Point): LonLat => [lon, lat];

export function mapsFolderIn(dataFolder: string): string {
  return join(dataFolder, 'maps');
}

/** The region last added, or else the sample town. One that is added while the server runs takes over at once. */
export function openMaps(dataFolder: string): Maps {
  let open: Region | undefined;
  let lookedAt = -Infinity;

  function region(): Region {
    if (performance.now() - lookedAt < LOOK_AGAIN_MS) return open!;
    const latest = openRegion(mapsFolderIn(dataFolder)) ?? openRegion(shipped('packages/geo/dist'))!;
    if (latest.info.id !== open?.info.id) {
      open?.close();
      open = latest;
    }
    lookedAt = performance.now();
    return open;
  }

  return {
    region,
    geocode: async (query, near) => region().geocoder.search(query, near ? { near: lonLat(near) } : {}),
    route: (from, to, vehicle) => region().router.route(lonLat(from), lonLat(to), vehicle),
    matrix: (from, to, vehicle) => region().router.matrix(from.map(lonLat), to.map(lonLat), vehicle),
    close: async () => open?.close(),
  };
}
