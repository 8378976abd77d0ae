import { boxAround, boxOverlap, inBox, padBox, type Box, type LonLat } from '../geometry';
import { MapInputError } from '../map-input-error';
import type { OsmRelation, Tags } from './elements';
import { NodeTable } from './node-table';
import { readPbf } from './read-pbf';
import { bridgeGaps, isClosed, joinLines, nestRings, type Line, type Polygon } from './rings';
import { RoadNetwork } from './road-network';
import { closeCutWater, seaPolygons } from './shores';

/** Kept around a clip box, so that a road which wanders out and back stays whole. */
const CLIP_MARGIN_METERS = 1000;
const SEA_MARGIN_METERS = 5000;
const DRY_LAND_SAMPLES = 500;
/** A file this large without a clip box is a country or more, and would exhaust an ordinary server's memory. */
const MAX_NODES = 120_000_000;

/** Whoever wants the things on the map, with their shapes worked out. */
export interface ShapeSink {
  point(tags: Tags, point: LonLat): void;
  line(tags: Tags, line: Line): void;
  area(tags: Tags, polygon: Polygon): void;
}

export interface Extract {
  /** The area that has roads. */
  bounds: Box;
  /** The area worth drawing: `bounds` and the water around it. */
  frame: Box;
  /** Where the roads are thickest. */
  center: LonLat;
  roads: RoadNetwork;
}

/** Reads an extract in two passes, nodes and relations and then ways, so the order inside the file does not matter. */
export async function readExtract(
  path: string,
  sinks: ShapeSink[],
  { clip, onProgress }: { clip?: Box; onProgress: (share: number) => void },
): Promise<Extract> {
  const keep: Box = clip ? padBox(clip, CLIP_MARGIN_METERS) : [-180, -85, 180, 85];
  const nodes = new NodeTable();
  const roads = new RoadNetwork(nodes);
  const multipolygons: OsmRelation[] = [];
  const blocksWithWays = new Set<number>();
  let statedBox: Box | undefined;

  for await (const block of readPbf(path)) {
    statedBox ??= block.box;
    for (const element of block.elements) {
      if (element.type === 'way') blocksWithWays.add(block.offset);
      else if (element.type === 'relation') {
        if (element.tags?.type === 'multipolygon') multipolygons.push(element);
        else roads.addRelation(element);
      } else if (inBox([element.lon, element.lat], keep)) {
        nodes.add(element);
        if (!element.tags) continue;
        roads.addNode(element);
        for (const sink of sinks) sink.point(element.tags, [element.lon, element.lat]);
      }
    }
    if (nodes.size > MAX_NODES)
      throw new MapInputError('This map is too large. Clip it to the area that you serve.');
    onProgress(block.share * 0.4);
  }
  nodes.sort();

  const members = new Map<number, Line[]>();
  for (const { type, ref } of multipolygons.flatMap((relation) => relation.members)) {
    if (type === 'way') members.set(ref, []);
  }
  const coastlines: Line[] = [];
  const roadPoints: LonLat[] = [];
  const roadBox = boxAround([]);
  let blocksRead = 0;
  for await (const block of readPbf(path, (offset) => blocksWithWays.has(offset))) {
    for (const way of block.elements) {
      if (way.type !== 'way') continue;
      const stretches = nodes.stretches(way.refs);
      if (stretches.length === 0) continue;
      const lines = stretches.map((rows) => rows.map((row) => nodes.pointAt(row)));
      if (members.has(way.id)) members.set(way.id, lines);
      const { tags } = way;
      if (!tags) continue;
      if (roads.addWay(way, stretches) && tags.highway) {
        for (const line of lines) boxAround(line, roadBox);
        roadPoints.push(lines[0]![0]!);
      }
      if (tags.natural === 'coastline') coastlines.push(...lines);
      const ring = way.refs[0] === way.refs.at(-1) && !isLoop(tags) ? closedRing(lines) : undefined;
      for (const sink of sinks) {
        if (ring) sink.area(tags, [ring]);
        else for (const line of lines) sink.line(tags, line);
      }
    }
    onProgress(0.4 + (0.6 * ++blocksRead) / blocksWithWays.size);
  }

  const dryLand = roadPoints.filter((_, i) => i % Math.ceil(roadPoints.length / DRY_LAND_SAMPLES) === 0);
  if (dryLand.length === 0) {
    throw new MapInputError(
      clip
        ? 'The map has no roads inside the clip box. Give it as west, south, east, north in degrees.'
        : 'The map file has no roads. It may be cut off, or hold only one kind of feature.',
    );
  }
  const center = medianOf(dryLand);
  const limit = clip ?? (statedBox && inBox(center, statedBox) ? statedBox : undefined);
  const bounds = (limit && boxOverlap(roadBox, limit)) ?? roadBox;
  const frame = padBox(bounds, SEA_MARGIN_METERS);

  for (const { tags = {}, members: parts } of multipolygons) {
    const chains = (inner: boolean): Line[] =>
      joinLines(
        parts.flatMap(({ type, ref, role }) =>
          type === 'way' && (role === 'inner') === inner ? members.get(ref)! : [],
        ),
        { turn: true },
      );
    const outers = chains(false);
    const cut = outers.filter((chain) => !isClosed(chain));
    const isWater = tags.natural === 'water' || tags.waterway !== undefined;
    const mended = isWater ? closeCutWater(cut, frame, dryLand) : bridgeGaps(cut);
    for (const polygon of nestRings([...outers.filter(isClosed), ...mended], chains(true).filter(isClosed))) {
      for (const sink of sinks) sink.area(tags, polygon);
    }
  }
  for (const polygon of seaPolygons(coastlines, frame, dryLand)) {
    for (const sink of sinks) sink.area({ natural: 'water' }, polygon);
  }
  return { bounds, frame, center, roads };
}

/** A closed way that is a line all the same, such as a roundabout. */
function isLoop(tags: Tags): boolean {
  const linear = tags.highway !== undefined || tags.railway === 'rail' || tags.aeroway === 'taxiway';
  return tags.area === 'no' || (linear && tags.area !== 'yes');
}

function closedRing(stretches: Line[]): Line | undefined {
  const points = stretches.length === 1 ? stretches[0]! : stretches.flat();
  const [first, last] = [points[0]!, points.at(-1)!];
  const ring = first[0] === last[0] && first[1] === last[1] ? points : [...points, first];
  return ring.length > 3 ? ring : undefined;
}

function medianOf(points: LonLat[]): LonLat {
  const median = (axis: 0 | 1): number =>
    points.map((point) => point[axis]).sort((a, b) => a - b)[points.length >> 1]!;
  return [median(0), median(1)];
}
