import { inBox, padBox, type Box, type LonLat } from '../geometry';
import { straightLine, type Route } from './straight-line';
import { openValhalla, type Valhalla } from './valhalla';

export interface TruckSize {
  heightMeters?: number | null;
  weightTonnes?: number | null;
}

/** Row `i`, column `j` is the drive from point `i` to point `j`. */
export interface Matrix {
  meters: number[][];
  seconds: number[][];
  /** `straightLine` when any pair had to be estimated. */
  source: Route['source'];
}

type Leg = [meters: number, seconds: number];

/** A loaded roll-off truck: 13 ft 6 in high and 60,000 lb. */
const ROLL_OFF = { height: 4.11, width: 2.6, length: 10.7, weight: 27.2 };
/** Valhalla gives a truck the times of a car. */
const TRUCK_TIME_FACTOR = 1.15;
/** A site may lie a little past the outermost road. Further out, a route would only lead to the edge of the map. */
const EDGE_MARGIN_METERS = 200;
/** No site is entered from a motorway or a tunnel, however close it passes. */
const SITE_ROADS = { max_road_class: 'trunk', exclude_tunnel: true, exclude_ferry: true };
const MATRIX_ROWS_A_CALL = 25;
const MAX_CACHED_LEGS = 250_000;

/** Truck routes on one region's roads. Where it finds none, it answers with the straight-line estimate. */
export class Router {
  private opened?: { valhalla?: Valhalla };
  private readonly covered: Box;
  private legs = new Map<string, Map<string, Leg | null>>();
  private cachedLegs = 0;
  private matrixQueue: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly graphFolder: string,
    bounds: Box,
  ) {
    this.covered = padBox(bounds, EDGE_MARGIN_METERS);
  }

  private get valhalla(): Valhalla | undefined {
    return (this.opened ??= { valhalla: openValhalla(this.graphFolder) }).valhalla;
  }

  async route(from: LonLat, to: LonLat, truck: TruckSize = {}): Promise<Route> {
    if (!inBox(from, this.covered) || !inBox(to, this.covered)) return straightLine(from, to);
    // The quick search keeps to main roads in mid-route, and can miss the way round a low bridge.
    for (const thorough of [false, true]) {
      const reply = await this.valhalla
        ?.route({
          // The start may be a truck on the motorway.
          locations: [{ lon: from[0], lat: from[1] }, site(to)],
          ...costing(truck, thorough),
          format: 'osrm',
          shape_format: 'geojson',
          directions_type: 'none',
        })
        .catch(() => undefined);
      const found = reply?.routes[0];
      if (!found) continue;
      const [meters, seconds] = leg(found.distance, found.duration);
      return { meters, seconds, source: 'road', line: found.geometry.coordinates };
    }
    return straightLine(from, to);
  }

  /** One matrix at a time, so that they never fill the thread pool that files and sign-ins also use. */
  matrix(points: LonLat[], truck: TruckSize = {}): Promise<Matrix> {
    const matrix = this.matrixQueue.then(() => this.buildMatrix(points, truck));
    this.matrixQueue = matrix.catch(() => undefined);
    return matrix;
  }

  private async buildMatrix(points: LonLat[], truck: TruckSize): Promise<Matrix> {
    if (this.cachedLegs > MAX_CACHED_LEGS) [this.legs, this.cachedLegs] = [new Map(), 0];
    const sites = await this.onRoads(
      [...new Map(points.map((point) => [String(point), point])).values()],
      truck,
    );
    const missing = (from: LonLat, to: LonLat): boolean => !this.legsFrom(from, truck).has(String(to));
    // Rows for the new sites, then only the columns that the known sites lack.
    await this.fetchLegs(
      sites.filter((from) => missing(from, from)),
      sites,
      truck,
    );
    const sources = sites.filter((from) => sites.some((to) => missing(from, to)));
    await this.fetchLegs(
      sources,
      sites.filter((to) => sources.some((from) => missing(from, to))),
      truck,
    );

    let source: Matrix['source'] = 'road';
    const keys = points.map(String);
    const rows = points.map((from, i) => {
      const known = this.legsFrom(from, truck);
      return points.map((to, j): Leg => {
        const found = keys[i] === keys[j] ? ([0, 0] satisfies Leg) : known.get(keys[j]!);
        if (found) return found;
        source = 'straightLine';
        const { meters, seconds } = straightLine(from, to);
        return [meters, seconds];
      });
    });
    const column = (part: 0 | 1): number[][] => rows.map((row) => row.map((cell) => cell[part]));
    return { meters: column(0), seconds: column(1), source };
  }

  /** One point far from any road would make Valhalla refuse the whole matrix. */
  private async onRoads(points: LonLat[], truck: TruckSize): Promise<LonLat[]> {
    const inside = points.filter((point) => inBox(point, this.covered));
    const found = await this.valhalla
      ?.locate({ locations: inside.map(site), ...costing(truck) })
      .catch(() => undefined);
    return inside.filter((_, i) => found?.[i]?.edges?.length);
  }

  private legsFrom(from: LonLat, truck: TruckSize): Map<string, Leg | null> {
    const key = `${String(from)} ${truck.heightMeters} ${truck.weightTonnes}`;
    return this.legs.get(key) ?? this.legs.set(key, new Map()).get(key)!;
  }

  private async fetchLegs(sources: LonLat[], targets: LonLat[], truck: TruckSize): Promise<void> {
    const keys = targets.map(String);
    // Valhalla searches once from each point of the shorter side.
    const step = targets.length <= MATRIX_ROWS_A_CALL ? sources.length : MATRIX_ROWS_A_CALL;
    for (let first = 0; first < sources.length; first += step) {
      const rows = sources.slice(first, first + step);
      const reply = await this.valhalla
        ?.matrix({ sources: rows.map(site), targets: targets.map(site), ...costing(truck), verbose: false })
        .catch(() => undefined);
      if (!reply) continue;
      const { distances, durations } = reply.sources_to_targets;
      rows.forEach((from, i) => {
        const known = this.legsFrom(from, truck);
        keys.forEach((key, j) => {
          const [kilometers, seconds] = [distances[i]?.[j], durations[i]?.[j]];
          known.set(key, kilometers == null || seconds == null ? null : leg(kilometers * 1000, seconds));
        });
      });
      this.cachedLegs += rows.length * keys.length;
    }
  }
}

function site([lon, lat]: LonLat): object {
  return { lon, lat, search_filter: SITE_ROADS };
}

function leg(meters: number, carSeconds: number): Leg {
  return [Math.round(meters), Math.round(carSeconds * TRUCK_TIME_FACTOR)];
}

function costing({ heightMeters, weightTonnes }: TruckSize, thorough = false): object {
  const truck = {
    ...ROLL_OFF,
    height: heightMeters ?? ROLL_OFF.height,
    weight: weightTonnes ?? ROLL_OFF.weight,
    disable_hierarchy_pruning: thorough,
  };
  return { costing: 'truck', costing_options: { truck } };
}
