import { inRing, type LonLat } from '../src/geometry';
import type { Tags } from '../src/osm/elements';
import { crossing, distance, Scatter, type Spot } from './plane';

export interface Road {
  tags: Tags;
  line: Spot[];
}

/** The town as it is drawn, feature by feature. */
export class Town {
  readonly roads: Road[] = [];
  /** Everything that is not a junction-forming road. An area's line ends on its first spot. */
  readonly shapes: Road[] = [];
  readonly points: { tags: Tags; spot: Spot }[] = [];
  readonly roadSpots = new Scatter();
  /** The river, the railway and the highway, which only main roads cross. */
  readonly barriers = new Scatter();
  private readonly grounds: LonLat[][] = [];

  /** Adds a road, joining its ends to roads close by and making a junction wherever it crosses one. */
  addRoad(tags: Tags, drawn: Spot[]): Spot[] {
    const line = drawn.map(
      (spot, i) => ((i === 0 || i === drawn.length - 1) && this.roadSpots.nearest(spot, 45)) || spot,
    );
    for (const { line: other } of this.roads) {
      for (let i = 1; i < line.length; i++) {
        for (let j = 1; j < other.length; j++) {
          const ends = [other[j - 1]!, other[j]!];
          if (ends.includes(line[i - 1]!) || ends.includes(line[i]!)) continue;
          const cut = crossing(line[i - 1]!, line[i]!, ends[0]!, ends[1]!);
          if (!cut) continue;
          const junction = ends.find((end) => distance(end, cut) < 3) ?? cut;
          if (junction === cut) other.splice(j, 0, cut);
          const replaced = [i - 1, i].find((k) => distance(line[k]!, cut) < 3 && drawn.includes(line[k]!));
          line.splice(replaced ?? i, replaced === undefined ? 0 : 1, junction);
        }
      }
    }
    this.addJoinedRoad(tags, line);
    return line;
  }

  /** Adds a road that already shares its junctions' spots. */
  addJoinedRoad(tags: Tags, line: Spot[]): void {
    this.roads.push({ tags, line });
    this.roadSpots.add(line);
  }

  addArea(tags: Tags, ring: Spot[]): void {
    this.shapes.push({ tags, line: [...ring, ring[0]!] });
  }

  /** An area that houses and side streets keep out of. */
  addGround(tags: Tags, ring: Spot[]): void {
    this.addArea(tags, ring);
    this.grounds.push(ring.map(({ x, y }) => [x, y]));
  }

  isOpen(spot: Spot): boolean {
    return !this.barriers.nearest(spot, 75) && !this.grounds.some((ring) => inRing([spot.x, spot.y], ring));
  }
}
