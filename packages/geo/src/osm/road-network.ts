import type { OsmElement, OsmNode, OsmRelation, OsmWay, Tags } from './elements';
import type { NodeTable } from './node-table';

const DRIVABLE =
  /^((motorway|trunk|primary|secondary|tertiary)(_link)?|unclassified|residential|living_street|service|road|track)$/;
/** Tags that make a node matter to a driver: gates, signals, limits. */
const NODE_KEYS = ['highway', 'barrier', 'access', 'railway', 'ford', 'maxheight', 'maxweight', 'maxwidth'];

/** The part of an extract that the road graph is built from, given back sorted and with no dangling references. */
export class RoadNetwork {
  private readonly ways: { id: number; tags: Tags; stretches: number[][] }[] = [];
  private readonly nodeTags = new Map<number, Tags>();
  private readonly restrictions: OsmRelation[] = [];

  constructor(private readonly nodes: NodeTable) {}

  addNode({ id, tags = {} }: OsmNode): void {
    if (NODE_KEYS.some((key) => key in tags)) this.nodeTags.set(id, tags);
  }

  /** Whether the way is one to drive on. */
  addWay({ id, tags = {} }: OsmWay, stretches: number[][]): boolean {
    const drivable = DRIVABLE.test(tags.highway ?? '') || tags.route === 'ferry';
    if (drivable) this.ways.push({ id, tags, stretches });
    return drivable;
  }

  addRelation(relation: OsmRelation): void {
    if (relation.tags?.type?.startsWith('restriction')) this.restrictions.push(relation);
  }

  /** Numbered afresh from 1, which also mends repeated and negative ids. */
  *elements(): Generator<OsmElement> {
    const used = new Uint8Array(this.nodes.size);
    for (const way of this.ways) for (const rows of way.stretches) for (const row of rows) used[row] = 1;
    for (let row = 0; row < used.length; row++) {
      if (!used[row]) continue;
      const [lon, lat] = this.nodes.pointAt(row);
      yield { type: 'node', id: row + 1, lon, lat, tags: this.nodeTags.get(this.nodes.idAt(row)) };
    }

    const newWayIds = new Map<number, number>();
    let id = 0;
    for (const way of this.ways.sort((a, b) => a.id - b.id)) {
      if (newWayIds.has(way.id)) continue;
      newWayIds.set(way.id, id + 1);
      for (const rows of way.stretches)
        yield { type: 'way', id: ++id, tags: way.tags, refs: rows.map((row) => row + 1) };
    }

    for (const restriction of this.restrictions) {
      const members = restriction.members.map((member) => ({
        ...member,
        ref: member.type === 'node' ? this.nodes.rowOf(member.ref) + 1 : (newWayIds.get(member.ref) ?? 0),
      }));
      if (members.every((member) => member.ref > 0)) yield { ...restriction, id: ++id, members };
    }
  }
}
