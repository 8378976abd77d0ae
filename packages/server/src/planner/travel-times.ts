import type { Point } from '@haulyard/core/contract/fields';
import { straightLine } from '@haulyard/geo/routing/straight-line';
import type { Schedule } from '../jobs/job';
import type { Trip, Vehicle } from '../maps/maps';
import type { Services } from '../runtime/services';
import { inCompany } from '../runtime/work';
import type { Drives } from './drives';

const SEARCHES_A_CALL = 12;
const MAX_KEPT_TRIPS = 1500;
const KEPT_DAYS = 60;
const NEVER_DRIVEN = 1_000_000;

/** The drives between a day's places. */
export interface Travel {
  /** `[from][to]`, by index. */
  seconds(): number[][];
  indexOf(place: Point): number;
  between(from: Point, to: Point): Trip;
}

type Pair = [from: number, to: number];

const keyOf = ({ lat, lon }: Point): string => `${Math.round(lat * 1e5)},${Math.round(lon * 1e5)}`;

/** Routes the drives that are not yet kept. No connection is held while it routes. */
export async function measureTravel(
  services: Services,
  companyId: string,
  vehicle: Vehicle,
  drives: Drives[],
  onProgress?: (share: number) => Promise<unknown>,
): Promise<Travel> {
  const { places, indexOf, pairs } = numbered(drives);
  const keys = places.map(keyOf);
  const roads = [services.maps.region().info.id, vehicle.heightMeters, vehicle.weightKg].join(' ');
  const rows = await inCompany(services, companyId, ({ db }) =>
    db
      .selectFrom('travelTimes')
      .select(['origin', 'trips'])
      .where('roads', '=', roads)
      .where('origin', 'in', keys)
      .execute(),
  );
  const byOrigin = new Map(rows.map(({ origin, trips }) => [origin, trips]));
  const kept = keys.map((key) => new Map(byOrigin.get(key)?.map((trip) => [trip[0], trip])));

  const batches = inBatches(
    pairs.filter(([from, to]) => !kept[from]!.has(keys[to]!)),
    places.length,
  );
  for (const [done, { sources, targets }] of batches.entries()) {
    await onProgress?.(done / batches.length);
    const [starts, ends] = [sources, targets].map((some) => some.map((at) => places[at]!));
    const found = await services.maps.matrix(starts!, ends!, vehicle);
    const changed = sources.map((from, row) => {
      for (const [column, { seconds, meters, source }] of found[row]!.entries()) {
        const destination = keys[targets[column]!]!;
        kept[from]!.set(destination, [destination, seconds, meters, source === 'road']);
      }
      return {
        roads,
        origin: keys[from]!,
        trips: JSON.stringify([...kept[from]!.values()].slice(-MAX_KEPT_TRIPS)),
      };
    });
    await inCompany(services, companyId, ({ db, now }) =>
      db
        .insertInto('travelTimes')
        // In one order, so that two plans never wait for each other's rows.
        .values(
          changed.sort((a, b) => (a.origin < b.origin ? -1 : 1)).map((row) => ({ ...row, updatedAt: now })),
        )
        .onConflict((clash) =>
          clash
            .columns(['companyId', 'roads', 'origin'])
            .doUpdateSet(({ ref }) => ({ trips: ref('excluded.trips'), updatedAt: now })),
        )
        .execute(),
    );
  }

  function tripOf(from: number, to: number): Trip {
    if (from === to) return { seconds: 0, meters: 0, source: 'road' };
    const trip = kept[from]!.get(keys[to]!);
    if (trip?.[3]) return { seconds: trip[1], meters: trip[2], source: 'road' };
    return straightLine([places[from]!.lon, places[from]!.lat], [places[to]!.lon, places[to]!.lat]);
  }
  return {
    indexOf,
    between: (from, to) => tripOf(indexOf(from), indexOf(to)),
    seconds() {
      const matrix = places.map((_, from) => places.map((_, to): number => (from === to ? 0 : NEVER_DRIVEN)));
      for (const [from, to] of pairs) matrix[from]![to] = tripOf(from, to).seconds;
      return matrix;
    },
  };
}

function numbered(drives: Drives[]): { places: Point[]; indexOf: Travel['indexOf']; pairs: Pair[] } {
  const byKey = new Map(drives.flat(2).map((place) => [keyOf(place), place]));
  const indexes = new Map([...byKey.keys()].map((key, at) => [key, at]));
  const indexOf: Travel['indexOf'] = (place) => indexes.get(keyOf(place))!;
  const pairs = drives.flatMap((ends) => {
    const [sources, targets] = ends.map((some) => [...new Set(some.map(indexOf))]);
    return sources!.flatMap((from) => targets!.filter((to) => to !== from).map((to): Pair => [from, to]));
  });
  return { places: [...byKey.values()], indexOf, pairs };
}

/** One search finds all the drives from a place, or all those to it, so each pair joins whichever has more to find. */
function inBatches(pairs: Pair[], places: number): { sources: number[]; targets: number[] }[] {
  const [leaving, arriving] = [new Int32Array(places), new Int32Array(places)];
  for (const [from, to] of pairs) [leaving[from], arriving[to]] = [leaving[from]! + 1, arriving[to]! + 1];
  const outward: Pair[][] = [];
  const inward: Pair[][] = [];
  for (const pair of pairs) {
    const [from, to] = pair;
    (leaving[from]! >= arriving[to]! ? (outward[from] ??= []) : (inward[to] ??= [])).push(pair);
  }
  return [outward, inward]
    .map((sparse) => Object.values(sparse))
    .flatMap((searches) =>
      Array.from({ length: Math.ceil(searches.length / SEARCHES_A_CALL) }, (_, at) => {
        const batch = searches.slice(at * SEARCHES_A_CALL, (at + 1) * SEARCHES_A_CALL).flat();
        return {
          sources: [...new Set(batch.map(([from]) => from))],
          targets: [...new Set(batch.map(([, to]) => to))],
        };
      }),
    );
}

export const forgetOldTravelTimes: Schedule = {
  name: 'forgetOldTravelTimes',
  cron: '41 3 * * *',
  async run({ allCompanies, clock }) {
    const before = new Date(+clock.now() - KEPT_DAYS * 86_400_000);
    await allCompanies.deleteFrom('travelTimes').where('updatedAt', '<', before.toISOString()).execute();
  },
};
