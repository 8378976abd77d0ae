import {
  boxAround,
  inBox,
  inRing,
  lowest,
  metersBetween,
  signedArea,
  type Box,
  type LonLat,
} from '../geometry';
import { bridgeGaps, isClosed, joinLines, nestRings, type Line, type Polygon } from './rings';

/** A cut shore whose ends are further apart than this belongs to a lake that reaches off the map. */
const GREAT_LAKE_GAP_METERS = 5000;

/**
 * OpenStreetMap has no sea, only coastlines with the water on their right. The sea is what they enclose together with
 * the edge of `box`. `dryLand` is a sample of points on roads: a broken coastline must not flood them.
 */
export function seaPolygons(coastlines: Line[], box: Box, dryLand: LonLat[]): Polygon[] {
  const chains = joinLines(coastlines, { turn: false });
  const rings = chains.filter(isClosed);
  const islands = rings.filter((ring) => signedArea(ring) > 0);
  const inlandSeas = rings.filter((ring) => signedArea(ring) < 0);
  const shores = chains.filter((chain) => !isClosed(chain));
  const edge = boxAround(islands.flat(), [...box]);
  const seas = shores.length > 0 ? closeAlongEdge(shores, edge) : islands.length > 0 ? [cornersOf(edge)] : [];
  return nestRings([...seas, ...inlandSeas], islands).filter((polygon) => !floods(polygon, dryLand));
}

/** The outer rings of a lake or river of which the extract holds only pieces. */
export function closeCutWater(pieces: Line[], box: Box, dryLand: LonLat[]): Line[] {
  const [shore] = pieces;
  if (shore && pieces.length === 1 && metersBetween(shore[0]!, shore.at(-1)!) > GREAT_LAKE_GAP_METERS) {
    const sides = [shore, shore.toReversed()].flatMap((line) => closeAlongEdge([line], box));
    const wet = sides.filter((ring) => !floods([ring], dryLand));
    if (wet.length === 1) return wet;
  }
  return bridgeGaps(pieces).filter((ring) => !floods([ring], dryLand));
}

/** Bridges and piers put a few roads over any water; a polygon on the wrong side of its shore covers many. */
function floods([outer, ...holes]: Polygon, dryLand: LonLat[]): boolean {
  const box = boxAround(outer!);
  const wet = dryLand.filter(
    (point) => inBox(point, box) && inRing(point, outer!) && !holes.some((hole) => inRing(point, hole)),
  );
  return wet.length > Math.max(3, dryLand.length * 0.04);
}

/** Clockwise from the north-west, closed. */
function cornersOf([west, south, east, north]: Box): Line {
  return [
    [west, north],
    [east, north],
    [east, south],
    [west, south],
    [west, north],
  ];
}

/** Runs each shore out to the nearest edge, then follows the edge clockwise, water on the right, to the next shore. */
function closeAlongEdge(shores: Line[], frame: Box): Line[] {
  const box = boxAround(shores.flat(), [...frame]);
  const [west, south, east, north] = box;
  const corners = cornersOf(box);
  // `along` counts sides clockwise from the north-west corner, from 0 to 4.
  const onEdge = ([lon, lat]: LonLat): { point: LonLat; along: number } => {
    const x = (lon - west) / (east - west);
    const y = (north - lat) / (north - south);
    const sides: { point: LonLat; along: number }[] = [
      { point: [lon, north], along: x },
      { point: [east, lat], along: 1 + y },
      { point: [lon, south], along: 3 - x },
      { point: [west, lat], along: 4 - y },
    ];
    return lowest(sides, ({ point }) => metersBetween(point, [lon, lat]))!;
  };
  const unused = new Set(
    shores.map((line) => ({ line, start: onEdge(line[0]!), end: onEdge(line.at(-1)!) })),
  );
  const rings: Line[] = [];
  for (const first of unused) {
    let ring: Line = [];
    let shore = first;
    do {
      unused.delete(shore);
      ring = ring.concat([shore.start.point], shore.line, [shore.end.point]);
      const from = shore.end.along;
      const clockwise = (to: typeof first): number => (to.start.along - from + 4) % 4;
      shore = lowest([first, ...unused], clockwise) ?? first;
      for (let corner = Math.floor(from) + 1; corner < from + clockwise(shore); corner++)
        ring.push(corners[corner % 4]!);
    } while (shore !== first);
    rings.push([...ring, ring[0]!]);
  }
  return rings;
}
