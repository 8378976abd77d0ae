import Flatbush from 'flatbush';
import { boxAround, inRing, lowest, metersBetween, signedArea, type LonLat } from '../geometry';

export type Line = LonLat[];
/** An outer ring, then its holes. */
export type Polygon = Line[];

export function isClosed(line: Line): boolean {
  return line.length > 3 && String(line[0]) === String(line.at(-1));
}

/** Joins lines that share an end. Coastlines keep their direction; the members of a multipolygon may be turned. */
export function joinLines(lines: Line[], { turn }: { turn: boolean }): Line[] {
  const unused = new Set(lines);
  const byEnd = new Map<string, Line[]>();
  for (const line of lines) {
    for (const end of [String(line[0]), String(line.at(-1))])
      byEnd.set(end, [...(byEnd.get(end) ?? []), line]);
  }
  const extend = (chain: Line, backwards: boolean): void => {
    while (!isClosed(chain)) {
      const end = String(chain.at(-1));
      const startsHere = (line: Line): boolean => String(line[0]) === end;
      const next = byEnd
        .get(end)
        ?.find((line) => unused.has(line) && (turn || startsHere(line) !== backwards));
      if (!next) return;
      unused.delete(next);
      for (const point of (startsHere(next) ? next : next.toReversed()).slice(1)) chain.push(point);
    }
  };
  const chains: Line[] = [];
  for (const line of unused) {
    unused.delete(line);
    const chain = [...line];
    extend(chain, false);
    extend(chain.reverse(), true);
    chains.push(chain.reverse());
  }
  return chains;
}

/** Makes rings of the pieces that the edge of an extract left open, by bridging each end to the nearest other end. */
export function bridgeGaps(pieces: Line[]): Line[] {
  const unused = new Set(pieces);
  const rings: Line[] = [];
  for (const piece of unused) {
    unused.delete(piece);
    let ring = piece;
    for (;;) {
      const gapTo = (point: LonLat): number => metersBetween(ring.at(-1)!, point);
      const gap = (line: Line): number => Math.min(gapTo(line[0]!), gapTo(line.at(-1)!));
      const next = lowest(unused, gap);
      if (!next || gapTo(ring[0]!) <= gap(next)) break;
      unused.delete(next);
      ring = ring.concat(gapTo(next[0]!) === gap(next) ? next : next.toReversed());
    }
    if (ring.length > 2) rings.push([...ring, ring[0]!]);
  }
  return rings;
}

/** Gives each hole to the smallest outer ring around it. */
export function nestRings(outers: Line[], holes: Line[]): Polygon[] {
  const polygons = outers.map((outer) => [outer]);
  if (outers.length === 0 || holes.length === 0) return polygons;
  const index = new Flatbush(outers.length);
  for (const outer of outers) index.add(...boxAround(outer));
  index.finish();
  const areas = outers.map((outer) => Math.abs(signedArea(outer)));
  for (const hole of holes) {
    // A hole may touch its outer ring at a corner, so two of its points get a say.
    const probes = [hole[0]!, hole[hole.length >> 1]!];
    const around = index
      .search(...boxAround(probes))
      .filter((i) => probes.some((probe) => inRing(probe, outers[i]!)));
    polygons[lowest(around, (i) => areas[i]!) ?? -1]?.push(hole);
  }
  return polygons;
}
