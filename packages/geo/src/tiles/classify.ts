import type { Tags } from '../osm/elements';

export const MIN_ZOOM = 4;
/** The map stretches these tiles for closer views. */
export const MAX_ZOOM = 14;

/** What a feature is in the tiles. The style draws each `layer` by `kind`. */
export interface Drawn {
  layer:
    | 'land'
    | 'water'
    | 'waterway'
    | 'building'
    | 'road'
    | 'rail'
    | 'runway'
    | 'place'
    | 'label'
    | 'number';
  minZoom: number;
  kind?: string;
  name?: string;
  ref?: string;
  link?: boolean;
  tunnel?: boolean;
  bridge?: boolean;
  oneway?: boolean;
}

function table<T>(rows: [T, string][]): Map<string | undefined, T> {
  return new Map(rows.flatMap(([value, keys]) => keys.split(' ').map((key) => [key, value] as const)));
}

const ROADS = table<[kind: string, minZoom: number]>([
  [['motorway', 5], 'motorway'],
  [['motorway', 7], 'trunk'],
  [['major', 8], 'primary'],
  [['major', 9], 'secondary'],
  [['minor', 10], 'tertiary'],
  [['street', 12], 'residential unclassified living_street road'],
  [['service', 14], 'service track pedestrian'],
  [['path', 14], 'path footway cycleway bridleway steps'],
]);

const LAND = table([
  ['wood', 'wood forest scrub wetland nature_reserve'],
  [
    'park',
    'park garden golf_course pitch playground recreation_ground cemetery grass grassland meadow village_green',
  ],
  [
    'works',
    'industrial quarry landfill construction brownfield railway aerodrome apron waste_transfer_station recycling',
  ],
  ['campus', 'commercial retail school college university hospital'],
  ['sand', 'beach sand'],
  ['parking', 'parking'],
]);

export const SETTLEMENT_ZOOMS = table([
  [4, 'city'],
  [8, 'town'],
  [10, 'village'],
  [11, 'suburb borough'],
  [13, 'hamlet quarter neighbourhood'],
]);

export function classifyPoint(tags: Tags): Drawn | undefined {
  const minZoom = SETTLEMENT_ZOOMS.get(tags.place);
  return minZoom && tags.name ? { layer: 'place', minZoom, kind: tags.place, name: tags.name } : undefined;
}

export function classifyLine(tags: Tags): Drawn | undefined {
  const tunnel = isSet(tags.tunnel);
  if (tags.highway) {
    const link = tags.highway.endsWith('_link');
    const [kind, minZoom] = ROADS.get(tags.highway.replace('_link', '')) ?? [];
    if (!minZoom || tags.footway === 'sidewalk' || tags.footway === 'crossing') return undefined;
    return {
      layer: 'road',
      minZoom: link ? 11 : minZoom,
      kind,
      name: tags.name,
      ref: minZoom <= 8 && !link ? tags.ref?.split(';')[0] : undefined,
      link: link || undefined,
      tunnel,
      bridge: isSet(tags.bridge),
      oneway: tags.oneway === 'yes' || undefined,
    };
  }
  if (tunnel) return undefined;
  if (/^(rail|light_rail|subway|narrow_gauge)$/.test(tags.railway ?? ''))
    return { layer: 'rail', minZoom: tags.service ? 14 : 10 };
  if (tags.aeroway === 'runway' || tags.aeroway === 'taxiway')
    return { layer: 'runway', minZoom: 11, kind: tags.aeroway };
  if (tags.waterway === 'river' || tags.waterway === 'canal')
    return { layer: 'waterway', minZoom: 9, kind: 'river', name: tags.name };
  if (tags.waterway === 'stream') return { layer: 'waterway', minZoom: 13, kind: 'stream', name: tags.name };
  return undefined;
}

export function classifyArea(tags: Tags, squareMeters: number): Drawn | undefined {
  if (isSet(tags.building)) return { layer: 'building', minZoom: squareMeters > 2000 ? 13 : MAX_ZOOM };
  if (tags.natural === 'water' || tags.waterway === 'riverbank' || tags.landuse === 'reservoir') {
    return { layer: 'water', minZoom: zoomWhereSpans(3, squareMeters) };
  }
  const kind = [tags.leisure, tags.landuse, tags.natural, tags.amenity, tags.aeroway]
    .map((value) => LAND.get(value))
    .find(Boolean);
  return kind ? { layer: 'land', minZoom: Math.max(8, zoomWhereSpans(6, squareMeters)), kind } : undefined;
}

/** The name of a park, lake or works, from the zoom at which there is room for it. */
export function areaLabel(tags: Tags, area: Drawn, squareMeters: number): Drawn | undefined {
  if (!tags.name || squareMeters < 1000) return undefined;
  return {
    layer: 'label',
    minZoom: zoomWhereSpans(40, squareMeters),
    kind: area.kind ?? area.layer,
    name: tags.name,
  };
}

function isSet(value: string | undefined): true | undefined {
  return (value !== undefined && value !== 'no') || undefined;
}

function zoomWhereSpans(pixels: number, squareMeters: number): number {
  const METERS_PER_PIXEL_AT_ZOOM_0 = 60_000;
  const zoom = Math.ceil(Math.log2((pixels * METERS_PER_PIXEL_AT_ZOOM_0) / Math.sqrt(squareMeters)));
  return Math.min(MAX_ZOOM, Math.max(MIN_ZOOM, zoom));
}
