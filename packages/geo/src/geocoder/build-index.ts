import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import Flatbush from 'flatbush';
import { BlobWriter } from '../blob-file';
import { boxAround, boxCenter, lowest, metersBetween, rounded, type LonLat } from '../geometry';
import type { Address, Gazetteer } from './gazetteer';
import { INDEX_FILES, type AddressIndex, type Entry, type House } from './index-format';
import { houseLabel } from './labels';
import { fold, numberOf, takesNumberFirst, termsOf } from './words';

/** Pieces of one name in touching cells of about 700 m are one street. */
const CELL_DEGREES = 0.007;
/** The same number this close by is the same house, mapped twice or listed for each flat. */
const SAME_HOUSE_METERS = 250;
const MAX_REACHES = 4;

export async function buildIndex(
  gazetteer: Gazetteer,
  folder: string,
): Promise<{ streets: number; addresses: number }> {
  const townsNear = townFinder(gazetteer.settlements);
  const termIds = new Map<string, number>();
  const idsOf = (texts: Iterable<string>): number[] =>
    [...texts].flatMap(termsOf).map((term) => termIds.get(term) ?? termIds.set(term, termIds.size).size - 1);
  const entries: Entry[] = [];
  const add = (entry: Omit<Entry, 'terms' | 'context'>, context: string[]): void => {
    entries.push({ ...entry, terms: idsOf([entry.name]), context: [...new Set(idsOf(new Set(context)))] });
  };

  const blobs = new BlobWriter(join(folder, INDEX_FILES.houses));
  const numbers: number[] = [];
  try {
    for (const street of gazetteer.streets.values()) {
      for (const cluster of clusters([...street.roads, ...street.addresses])) {
        const roads = cluster.filter((part) => 'name' in part);
        const addresses = cluster.filter((part) => 'number' in part);
        const points = (roads.length > 0 ? roads : addresses).map((part) => part.point);
        const middle = boxCenter(boxAround(points));
        const center = rounded(lowest(points, (point) => metersBetween(point, middle))!);
        const statedTown = commonest(addresses.map((address) => address.town));
        const houses = distinctHouses(addresses).map(({ number, point, town, postcode }): House => [
          number,
          ...rounded(point),
          town || statedTown || (townsNear(point)[0] ?? ''),
          postcode,
        ]);
        add(
          {
            kind: 'street',
            name:
              commonest(roads.map((road) => road.name)) ||
              commonest(addresses.map((address) => address.street)),
            locality: statedTown || (townsNear(center)[0] ?? ''),
            center,
            ...(houses.length > 0 && {
              houses: blobs.add(Buffer.from(JSON.stringify(houses))),
              numbers: [numbers.length, houses.length],
            }),
          },
          [...houses.flatMap(([, , , town, postcode]) => [town, postcode]), ...townsNear(center)],
        );
        for (const [number] of houses) numbers.push(numberOf(number));
      }
    }
  } finally {
    blobs.close();
  }

  const streets = entries.length;
  const numberFirst = entries.filter((entry) => takesNumberFirst(entry.name)).length > streets / 4;
  for (const { name, point } of gazetteer.settlements)
    add({ kind: 'settlement', name, locality: '', center: rounded(point) }, []);
  for (const { name, point, address } of gazetteer.landmarks) {
    const towns = [address?.town ?? '', ...townsNear(point)].filter(Boolean);
    const locality = [address && houseLabel(address.number, address.street, numberFirst), towns[0]]
      .filter(Boolean)
      .join(', ');
    add({ kind: 'landmark', name, locality, center: rounded(point) }, [locality, ...towns]);
  }

  const index: AddressIndex = { numberFirst, terms: [...termIds.keys()], entries };
  await writeFile(join(folder, INDEX_FILES.entries), JSON.stringify(index));
  await writeFile(join(folder, INDEX_FILES.numbers), Uint32Array.from(numbers));
  return { streets, addresses: numbers.length };
}

/** The settlements that someone might name for a point, the likeliest first. */
function townFinder(settlements: Gazetteer['settlements']): (point: LonLat) => string[] {
  if (settlements.length === 0) return () => [];
  const index = new Flatbush(settlements.length);
  for (const { point } of settlements) index.add(...point);
  index.finish();
  return (point) =>
    index
      .neighbors(...point, 24)
      .map((i) => ({
        ...settlements[i]!,
        reaches: metersBetween(point, settlements[i]!.point) / 1000 / settlements[i]!.reach,
      }))
      .filter(({ reaches }) => reaches < MAX_REACHES)
      .sort((a, b) => a.reaches - b.reaches)
      .filter(({ reaches }, rank) => rank === 0 || (rank < 3 && reaches < 1.2))
      .map(({ name }) => name);
}

function clusters<Part extends { point: LonLat }>(parts: Part[]): Part[][] {
  const ROW = 100_000;
  const cells = new Map<number, Part[]>();
  for (const part of parts) {
    const key = Math.floor(part.point[0] / CELL_DEGREES) + Math.floor(part.point[1] / CELL_DEGREES) * ROW;
    (cells.get(key) ?? cells.set(key, []).get(key)!).push(part);
  }
  const found: Part[][] = [];
  for (const start of cells.keys()) {
    const reached = new Set([start]);
    for (const key of reached) {
      for (const row of [-ROW, 0, ROW])
        for (const column of [-1, 0, 1]) if (cells.has(key + row + column)) reached.add(key + row + column);
    }
    found.push([...reached].flatMap((key) => cells.get(key)!));
    for (const key of reached) cells.delete(key);
  }
  return found;
}

function distinctHouses(addresses: Address[]): Address[] {
  const byNumber = new Map<string, Address[]>();
  for (const address of addresses) {
    const key = fold(address.number);
    const namesakes = byNumber.get(key) ?? byNumber.set(key, []).get(key)!;
    const twin = namesakes.find((other) => metersBetween(other.point, address.point) < SAME_HOUSE_METERS);
    if (!twin) namesakes.push(address);
    else [twin.town, twin.postcode] = [twin.town || address.town, twin.postcode || address.postcode];
  }
  return [...byNumber.values()].flat().sort((a, b) => numberOf(a.number) - numberOf(b.number));
}

function commonest(values: string[]): string {
  const counts = new Map<string, number>();
  for (const value of values) if (value) counts.set(value, (counts.get(value) ?? 0) + 1);
  return lowest(counts, ([, count]) => -count)?.[0] ?? '';
}
