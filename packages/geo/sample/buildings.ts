import { DOWNTOWN } from './plan';
import { distance, heading, moved, rectangle, Scatter, type Spot } from './plane';
import { inSuburb } from './suburbs';
import type { Town } from './town';

const METERS_PER_NUMBER = 13;

interface Lot {
  building: string;
  length: number;
  depth: number;
  setback: number;
  /** Metres of street to the next lot. */
  frontage: number;
  chance: number;
}

function lotAt(spot: Spot, random: () => number): Lot {
  const size = (least: number, most: number): number => least + random() * (most - least);
  if (distance(spot, DOWNTOWN) < 430)
    return {
      building: 'commercial',
      length: size(20, 27),
      depth: size(20, 34),
      setback: 10,
      frontage: 29,
      chance: 1,
    };
  if (spot.x > -300 && spot.x < 2200 && spot.y > -1400 && spot.y < 400) {
    return {
      building: 'warehouse',
      length: size(40, 75),
      depth: size(28, 50),
      setback: 18,
      frontage: 92,
      chance: 0.9,
    };
  }
  const inTown = inSuburb(spot, 40) || distance(spot, DOWNTOWN) < 900;
  return {
    building: 'house',
    length: size(12, 18),
    depth: size(9, 13),
    setback: inTown ? 14 : 30,
    frontage: 33,
    chance: inTown ? 0.95 : 0.05,
  };
}

/** Lines each named road with numbered buildings, odd on the left and even on the right. */
export function addBuildings(town: Town, random: () => number): void {
  const taken = new Scatter();
  const addresses = new Set(
    town.shapes.map(({ tags }) => `${tags['addr:housenumber']} ${tags['addr:street']}`),
  );
  const build = (building: string, number: number, street: string, corners: Spot[], center: Spot): void => {
    if (addresses.has(`${number} ${street}`)) return;
    addresses.add(`${number} ${street}`);
    town.addArea(
      { building, 'addr:housenumber': String(number), 'addr:street': street, 'addr:city': 'Springfield' },
      corners,
    );
    taken.add([center, ...corners]);
  };
  build('industrial', 120, 'Quarry Rd', rectangle({ x: 0, y: 0 }, 0, 46, 26), { x: 0, y: 0 });

  for (const { tags, line } of town.roads) {
    if (!tags.name) continue;
    // Quarry Rd's numbers are counted so that they pass 120 at the origin.
    let travelled = tags.name === 'Quarry Rd' ? -2020 : 0;
    let nextLot = travelled + 20;
    for (let i = 1; i < line.length; i++) {
      const [from, angle, length] = [
        line[i - 1]!,
        heading(line[i - 1]!, line[i]!),
        distance(line[i - 1]!, line[i]!),
      ];
      for (; nextLot < travelled + length; nextLot += lotAt(from, random).frontage) {
        for (const side of [1, -1]) {
          const lot = lotAt(from, random);
          const center = moved(from, angle, nextLot - travelled, side * (lot.setback + lot.depth / 2));
          const corners = rectangle(center, angle, lot.length, lot.depth);
          const crowded =
            taken.nearest(center, Math.max(lot.length, lot.depth) * 0.55 + 4) ??
            town.roadSpots.nearest(center, lot.setback + lot.depth / 2 - 1) ??
            corners.find((corner) => town.roadSpots.nearest(corner, 9) || !town.isOpen(corner));
          if (crowded || random() > lot.chance) continue;
          const steps = nextLot / (tags.name === 'Quarry Rd' && nextLot < 0 ? 36 : METERS_PER_NUMBER);
          const first = tags.name === 'Quarry Rd' ? 120 : 100;
          build(lot.building, first + 2 * Math.round(steps) + (side > 0 ? 1 : 0), tags.name, corners, center);
        }
      }
      travelled += length;
    }
  }
}
