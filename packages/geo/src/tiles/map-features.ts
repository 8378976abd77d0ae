import Flatbush from 'flatbush';
import type { Feature, Geometry } from 'geojson';
import { boxAround, pointInside, signedArea, type Box, type LonLat } from '../geometry';
import { NumberList, UNITS_PER_DEGREE } from '../number-list';
import type { Tags } from '../osm/elements';
import type { ShapeSink } from '../osm/read-extract';
import type { Line, Polygon } from '../osm/rings';
import { areaLabel, classifyArea, classifyLine, classifyPoint, MAX_ZOOM, type Drawn } from './classify';

const POINT = 0;
const LINE = 1;
const POLYGON = 2;

/** Everything to be drawn, packed into one array of integers until its tile is cut. */
export class MapFeatures implements ShapeSink {
  /** For each feature: its shape, its number of parts, then each part's length and coordinates. */
  private readonly packed = new NumberList(Int32Array);
  private readonly starts = new NumberList(Int32Array);
  private readonly looks: Drawn[] = [];
  private readonly sharedLooks = new Map<string, Drawn>();
  private index?: Flatbush;

  point(tags: Tags, point: LonLat): void {
    this.add(classifyPoint(tags), POINT, [[point]]);
    const name = tags['addr:housenumber'];
    if (name) this.add({ layer: 'number', minZoom: MAX_ZOOM, name }, POINT, [[point]]);
  }

  line(tags: Tags, line: Line): void {
    this.add(classifyLine(tags), LINE, [line]);
  }

  area(tags: Tags, polygon: Polygon): void {
    const outer = polygon[0]!;
    const squareMeters = Math.abs(signedArea(outer));
    const drawn = classifyArea(tags, squareMeters);
    this.add(drawn, POLYGON, polygon);
    const label = drawn && areaLabel(tags, drawn, squareMeters);
    if (label) this.add(label, POINT, [[pointInside(outer)]]);
    if (tags['addr:housenumber'])
      this.point({ 'addr:housenumber': tags['addr:housenumber'] }, pointInside(outer));
  }

  /** The features in `box` that show at `zoom`. Nothing may be added after the first call. */
  within(box: Box, zoom: number): Feature[] {
    this.index ??= this.buildIndex();
    return this.index
      .search(...box, (i) => this.looks[i]!.minZoom <= zoom)
      .sort((a, b) => a - b)
      .map((i) => ({ type: 'Feature', properties: this.looks[i]!, geometry: this.geometryOf(i) }));
  }

  private add(drawn: Drawn | undefined, shape: number, parts: Line[]): void {
    if (!drawn) return;
    const key = JSON.stringify(drawn);
    this.looks.push(
      this.sharedLooks.get(key) ?? this.sharedLooks.set(key, JSON.parse(key) as Drawn).get(key)!,
    );
    this.starts.push(this.packed.length);
    this.packed.push(shape);
    this.packed.push(parts.length);
    for (const part of parts) {
      this.packed.push(part.length);
      for (const [lon, lat] of part) {
        this.packed.push(Math.round(lon * UNITS_PER_DEGREE));
        this.packed.push(Math.round(lat * UNITS_PER_DEGREE));
      }
    }
  }

  private partsOf(feature: number): Line[] {
    const packed = this.packed.items;
    let at = this.starts.items[feature]! + 1;
    const parts: Line[] = [];
    for (let partsLeft = packed[at++]!; partsLeft > 0; partsLeft--) {
      const part: Line = [];
      for (let left = packed[at++]!; left > 0; left--) {
        part.push([packed[at++]! / UNITS_PER_DEGREE, packed[at++]! / UNITS_PER_DEGREE]);
      }
      parts.push(part);
    }
    return parts;
  }

  private geometryOf(feature: number): Geometry {
    const shape = this.packed.items[this.starts.items[feature]!];
    const parts = this.partsOf(feature);
    if (shape === POINT) return { type: 'Point', coordinates: parts[0]![0]! };
    return shape === LINE
      ? { type: 'LineString', coordinates: parts[0]! }
      : { type: 'Polygon', coordinates: parts };
  }

  private buildIndex(): Flatbush {
    const index = new Flatbush(this.looks.length);
    for (let i = 0; i < this.looks.length; i++) index.add(...boxAround(this.partsOf(i)[0]!));
    index.finish();
    return index;
  }
}
