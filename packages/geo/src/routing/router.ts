import { inBox, padBox, type Box, type LonLat } from '../geometry';
import { straightLine, type Route, type Trip } from './straight-line';
import { openValhalla, type Valhalla } from './valhalla';

export interface Vehicle {
  heightMeters: number;
  weightKg: number;
}

/** A loaded roll-off truck: 13 ft 6 in high and 60,000 lb. */
const ROLL_OFF: Vehicle = { heightMeters: 4.11, weightKg: 27_200 };
/** Valhalla gives a truck the times of a car. */
const TRUCK_TIME_FACTOR = 1.15;
/** A site may lie a little past the outermost road. Further out, a route would only lead to the edge of the map. */
const EDGE_MARGIN_METERS = 200;
/** No site is entered from a motorway or a tunnel, however close it passes. */
const SITE_ROADS = { max_road_class: 'trunk', exclude_tunnel: true, exclude_ferry: true };
const MATRIX_ROWS_A_CALL = 25;

/** Truck routes on one region's roads. Where it finds none, it answers with the straight-line estimate. */
export class Router {
  private opened?: { valhalla?: Valhalla };
  private readonly covered: Box;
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

  async route(from: LonLat, to: LonLat, truck: Vehicle = ROLL_OFF): Promise<Route> {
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
      if (found) return { ...byRoad(found.distance, found.duration), line: found.geometry.coordinates };
    }
    return straightLine(from, to);
  }

  /** `[from][to]`. */
  async matrix(from: LonLat[], to: LonLat[], truck: Vehicle = ROLL_OFF): Promise<Trip[][]> {
    const trips = from.map((start) =>
      to.map((end): Trip => {
        const { meters, seconds, source } = straightLine(start, end);
        return { meters, seconds, source };
      }),
    );
    const [rows, columns] = [await this.onRoads(from, truck), await this.onRoads(to, truck)];
    // Valhalla searches once from each point of the shorter side.
    const step = columns.length <= MATRIX_ROWS_A_CALL ? rows.length : MATRIX_ROWS_A_CALL;
    for (let first = 0; first < rows.length && columns.length > 0; first += step) {
      const some = rows.slice(first, first + step);
      const reply = await this.inTurn(() =>
        this.valhalla!.matrix({
          sources: some.map((row) => site(from[row]!)),
          targets: columns.map((column) => site(to[column]!)),
          ...costing(truck),
          verbose: false,
        }),
      );
      reply?.sources_to_targets.distances.forEach((kilometers, i) =>
        columns.forEach((column, j) => {
          const seconds = reply.sources_to_targets.durations[i]?.[j];
          if (seconds != null) trips[some[i]!]![column] = byRoad(kilometers[j]! * 1000, seconds);
        }),
      );
    }
    return trips;
  }

  /** One matrix at a time, so that they never fill the thread pool that files and sign-ins also use. */
  private inTurn<Reply>(call: () => Promise<Reply>): Promise<Reply | undefined> {
    const reply = this.matrixQueue.then(call).catch(() => undefined);
    this.matrixQueue = reply;
    return reply;
  }

  /** The indexes of the points near a road. One far from any would make Valhalla refuse the whole matrix. */
  private async onRoads(points: LonLat[], truck: Vehicle): Promise<number[]> {
    const inside = [...points.keys()].filter((at) => inBox(points[at]!, this.covered));
    const found = await this.valhalla
      ?.locate({ locations: inside.map((at) => site(points[at]!)), ...costing(truck) })
      .catch(() => undefined);
    return inside.filter((_, i) => found?.[i]?.edges?.length);
  }
}

function site([lon, lat]: LonLat): object {
  return { lon, lat, search_filter: SITE_ROADS };
}

function byRoad(meters: number, carSeconds: number): Trip {
  return { meters: Math.round(meters), seconds: Math.round(carSeconds * TRUCK_TIME_FACTOR), source: 'road' };
}

function costing({ heightMeters, weightKg }: Vehicle, thorough = false): object {
  const truck = {
    height: heightMeters,
    weight: weightKg / 1000,
    width: 2.6,
    length: 10.7,
    disable_hierarchy_pruning: thorough,
  };
  return { costing: 'truck', costing_options: { truck } };
}
