import { metersBetween, between, pointInside, type LonLat } from '../geometry';
import type { Tags } from '../osm/elements';
import type { ShapeSink } from '../osm/read-extract';
import type { Line, Polygon } from '../osm/rings';
import { termsOf } from './words';

export interface Address {
  number: string;
  street: string;
  town: string;
  postcode: string;
  point: LonLat;
}

/** Everything of one name, wherever in the region it is. */
export interface NamedStreet {
  roads: { name: string; point: LonLat }[];
  addresses: Address[];
}

/** How far each kind of settlement lends its name to streets that state none, in kilometres. */
const REACH_KM: Tags = { city: '8', town: '4', village: '2', suburb: '1.5', borough: '1.5', hamlet: '0.6' };
const LANDMARK_KEYS = [
  'amenity',
  'shop',
  'leisure',
  'landuse',
  'building',
  'tourism',
  'office',
  'industrial',
  'place',
];
const NOT_A_STREET = /^(footway|cycleway|path|steps|bridleway|platform|proposed|corridor|bus_stop)$/;
const ROAD_POINT_METERS = 400;

/** Collects what can be searched for while an extract is read. */
export class Gazetteer implements ShapeSink {
  readonly streets = new Map<string, NamedStreet>();
  readonly settlements: { name: string; point: LonLat; reach: number }[] = [];
  readonly landmarks: { name: string; point: LonLat; address?: Address }[] = [];
  private readonly byName = new Map<string, NamedStreet>();

  point(tags: Tags, point: LonLat): void {
    const street = tags['addr:street'] ?? tags['addr:place'];
    const town = tags['addr:city'] ?? tags['addr:town'] ?? tags['addr:suburb'] ?? '';
    const addresses = street
      ? (tags['addr:housenumber']?.split(/[;,]/) ?? [])
          .map((number) => ({
            number: number.trim(),
            street,
            town,
            postcode: tags['addr:postcode'] ?? '',
            point,
          }))
          .filter((address) => address.number)
      : [];
    for (const address of addresses) this.addAddress(address);

    const { name, place } = tags;
    if (!name) return;
    const reach = Number(REACH_KM[place ?? '']);
    if (reach) this.settlements.push({ name, point, reach });
    else if (LANDMARK_KEYS.some((key) => key in tags))
      this.landmarks.push({ name, point, address: addresses[0] });
  }

  line(tags: Tags, line: Line): void {
    // A building whose outline was left open, or is cut by the edge of the extract.
    if (!tags.highway && tags['addr:housenumber']) this.point(tags, line[0]!);
    if (!tags.highway || NOT_A_STREET.test(tags.highway)) return;
    // Country roads are often known by their number alone.
    const name = tags.name ?? (tags.highway.startsWith('motorway') ? undefined : tags.ref?.split(';')[0]);
    if (!name) return;
    const { roads } = this.street(name);
    let untilNext = 0;
    for (let i = 1; i < line.length; i++) {
      const meters = metersBetween(line[i - 1]!, line[i]!);
      if (i === 1) untilNext = Math.min(meters / 2, ROAD_POINT_METERS);
      for (; untilNext < meters; untilNext += ROAD_POINT_METERS) {
        roads.push({ name, point: between(line[i - 1]!, line[i]!, untilNext / meters) });
      }
      untilNext -= meters;
    }
  }

  area(tags: Tags, [outer]: Polygon): void {
    if (tags.highway) this.line(tags, outer!);
    if (tags.name || tags['addr:housenumber']) this.point(tags, pointInside(outer!));
  }

  addAddress(address: Address): void {
    this.street(address.street).addresses.push(address);
  }

  /** "N Main St" and "North Main Street" are one street. */
  private street(name: string): NamedStreet {
    let street = this.byName.get(name);
    if (street) return street;
    const key = termsOf(name).join('');
    street = this.streets.get(key) ?? { roads: [], addresses: [] };
    this.streets.set(key, street);
    this.byName.set(name, street);
    return street;
  }
}
