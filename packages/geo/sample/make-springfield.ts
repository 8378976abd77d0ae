// Draws the fictional sample town. Run it with `npm run sample -w @haulyard/geo` and commit the file it writes.
import { METERS_PER_DEGREE } from '../src/geometry';
import type { OsmNode, OsmWay, Tags } from '../src/osm/elements';
import { writePbf } from '../src/osm/write-pbf';
import { seededRandom } from '../src/seeded-random';
import { addBuildings } from './buildings';
import { HIGHWAY, layOut, RAILWAY, RIVER } from './plan';
import { Scatter, type Spot } from './plane';
import { growSuburbs } from './suburbs';
import { Town, type Road } from './town';

const ORIGIN = { lon: -89.64, lat: 39.8 };
const [river, railway, highway] = [new Scatter(RIVER), new Scatter(RAILWAY), new Scatter(HIGHWAY)];

/** The town's two traps for trucks: a weak bridge on Mill St, and a low one over Quarry Rd. */
function crossingTags(name: string | undefined, spot: Spot): Tags | undefined {
  if (river.nearest(spot, 60))
    return { bridge: 'yes', layer: '1', maxweight: name === 'Mill St' ? '10' : undefined };
  if (highway.nearest(spot, 30)) return { bridge: 'yes', layer: '1' };
  if (name === 'Quarry Rd' && railway.nearest(spot, 25))
    return { maxheight: '3.4', tunnel: 'yes', layer: '-1' };
  return undefined;
}

function splitAtCrossings({ tags, line }: Road): Road[] {
  const pieces: Road[] = [];
  line.slice(1).forEach((spot, i) => {
    const from = line[i]!;
    const pieceTags = {
      ...tags,
      ...crossingTags(tags.name, { x: (from.x + spot.x) / 2, y: (from.y + spot.y) / 2 }),
    };
    if (JSON.stringify(pieces.at(-1)?.tags) === JSON.stringify(pieceTags)) pieces.at(-1)!.line.push(spot);
    else pieces.push({ tags: pieceTags, line: [from, spot] });
  });
  return pieces;
}

const town = new Town();
const random = seededRandom(1);
layOut(town);
growSuburbs(town, random);
addBuildings(town, random);

const nodes = new Map<Spot, OsmNode>();
function nodeAt(spot: Spot): OsmNode {
  const lon = ORIGIN.lon + spot.x / (METERS_PER_DEGREE * Math.cos((ORIGIN.lat * Math.PI) / 180));
  const lat = ORIGIN.lat + spot.y / METERS_PER_DEGREE;
  return nodes.get(spot) ?? nodes.set(spot, { type: 'node', id: nodes.size + 1, lon, lat }).get(spot)!;
}
for (const { tags, spot } of town.points) nodeAt(spot).tags = tags;
const ways = [...town.roads.flatMap(splitAtCrossings), ...town.shapes].map(({ tags, line }, i): OsmWay => ({
  type: 'way',
  id: i + 1,
  tags,
  refs: line.map((spot) => nodeAt(spot).id),
}));
writePbf('sample/springfield.osm.pbf', [...nodes.values(), ...ways], 9);
