import { SUBURBS } from './plan';
import { distance, headingAt, moved, STEP, type Spot } from './plane';
import type { Road, Town } from './town';

const NAMES =
  `Oak Maple Pine Cedar Walnut Birch Willow Hickory Sycamore Chestnut Aspen Dogwood Hawthorn Juniper Laurel Magnolia
  Poplar Redbud Spruce Alder Cardinal Meadowlark Heron Finch Sparrow Kestrel Pheasant Quail Robin Wren Clover Bluestem Aster
  Larkspur Primrose Thistle Violet Goldenrod Sunset Highland Lakeview Hillcrest Fairway Brookside Stonegate Fieldstone Ridgeview
  Woodland Parkside Homestead Harvest Lantern Carriage Canterbury Windsor Ashford Bradford Coventry Devon Essex Franklin Grant
  Hamilton Jackson Madison Sherman Taylor Wheeler Cooper Fletcher Mason Tanner Weaver Beacon Summit Timber Saddle Pioneer Amber
  Copper Granite Slate Foxglove Deerfield Badger Bramble Cypress Linden Mulberry Persimmon Sumac Tamarack Hazel Ivy Fern`.split(
    /\s+/,
  );
const CLEARANCE = 62;

/** Grows side streets at right angles from the roads that are there, and then from those. */
export function growSuburbs(town: Town, random: () => number): void {
  const names = new Set<string>();
  const nameFor = (types: string[]): string => {
    for (;;) {
      const name = `${NAMES[names.size % NAMES.length]} ${types[Math.floor(random() * types.length)]}`;
      if (!names.has(name)) return [...names.add(name)].at(-1)!;
      types = [...types, 'Pl', 'Ter', 'Trl'];
    }
  };
  let parents: Road[] = town.roads.filter(({ tags }) => tags.name);
  for (const { spacing, maxSteps } of [
    { spacing: 15, maxSteps: 40 },
    { spacing: 5, maxSteps: 22 },
    { spacing: 6, maxSteps: 12 },
  ]) {
    const before = town.roads.length;
    for (const { line } of parents) {
      for (let i = 4; i < line.length - 1; i += spacing) {
        for (const side of [1, -1]) {
          const grown = grow(town, line[i]!, headingAt(line, i) + (side * Math.PI) / 2, maxSteps);
          if (!grown) continue;
          const types = grown.through
            ? ['Dr', 'Ave', 'St', 'Way']
            : grown.line.length < 10
              ? ['Ct', 'Cir']
              : ['Ln', 'Dr'];
          town.addJoinedRoad({ highway: 'residential', name: nameFor(types) }, grown.line);
        }
      }
    }
    parents = town.roads.slice(before);
  }
}

export function inSuburb(spot: Spot, margin = 0): boolean {
  return SUBURBS.some(({ center, radius }) => distance(spot, center) < radius + margin);
}

/** One street, until it meets another or runs out of room. */
function grow(
  town: Town,
  start: Spot,
  angle: number,
  maxSteps: number,
): { line: Spot[]; through: boolean } | undefined {
  const line = [start];
  while (line.length < maxSteps) {
    const next = moved(line.at(-1)!, angle, STEP);
    if (!inSuburb(next) || !town.isOpen(next)) break;
    if (town.roadSpots.nearest(next, Math.min(CLEARANCE, line.length * STEP * 0.8))) {
      const ahead = [1, 2]
        .map((steps) => town.roadSpots.nearest(moved(next, angle, steps * STEP), 16))
        .find(Boolean);
      if (ahead && line.length > 3) return { line: [...line, next, ahead], through: true };
      break;
    }
    line.push(next);
    // Neighbouring streets bend alike, as they would around a slope.
    angle += 0.075 * Math.sin(next.x / 190 + next.y / 310) + 0.04 * Math.cos(next.y / 130);
  }
  return line.length > 4 ? { line, through: false } : undefined;
}
