import type {
  ExpressionSpecification as Expression,
  LayerSpecification as Layer,
  StyleSpecification,
  SymbolLayerSpecification,
} from '@maplibre/maplibre-gl-style-spec';
import { padBox } from '../geometry';
import type { RegionInfo } from '../region/region-folder';
import { MAX_ZOOM, MIN_ZOOM } from './classify';
import { FONTS } from './glyphs';
import { PALETTES, type Palette } from './palette';

const OSM_CREDIT =
  '<a href="https://www.openstreetmap.org/copyright" target="_blank" rel="noopener">© OpenStreetMap contributors</a>';
const SAMPLE_CREDIT = 'Sample map of a fictional town';

/** Widths in pixels at zooms 6, 12, 15 and 19, thinnest road first. */
const ROAD_WIDTHS = {
  service: [0, 0, 1.6, 14],
  street: [0, 0.5, 4.5, 34],
  minor: [0.2, 1.4, 6, 42],
  major: [0.4, 2.2, 7.5, 50],
  motorway: [0.8, 2.6, 7, 50],
};

/** `tiles` and `glyphs` are absolute URL templates. */
export function mapStyle(
  theme: keyof typeof PALETTES,
  region: RegionInfo,
  urls: { tiles: string; glyphs: string },
): StyleSpecification {
  const palette = PALETTES[theme];
  return {
    version: 8,
    name: `Haulyard ${theme}`,
    center: region.center,
    zoom: 12,
    glyphs: urls.glyphs,
    sources: {
      map: {
        type: 'vector',
        tiles: [urls.tiles],
        minzoom: MIN_ZOOM,
        maxzoom: MAX_ZOOM,
        bounds: padBox(region.bounds, 5000),
        attribution: region.sample ? SAMPLE_CREDIT : OSM_CREDIT,
      },
    },
    layers: [
      ...groundLayers(palette),
      ...roadLayers(palette, false),
      ...roadLayers(palette, true),
      ...labelLayers(palette),
    ],
  };
}

function from(layer: string, id = layer): { id: string; source: string; 'source-layer': string } {
  return { id, source: 'map', 'source-layer': layer };
}

function byZoom(...stops: (number | string | Expression)[]): Expression {
  return ['interpolate', ['exponential', 1.5], ['zoom'], ...stops] as Expression;
}

function kindIs(...kinds: string[]): Expression {
  return ['in', ['get', 'kind'], ['literal', kinds]];
}

function groundLayers({
  ground,
  wood,
  park,
  works,
  campus,
  sand,
  parking,
  water,
  ...palette
}: Palette): Layer[] {
  return [
    { id: 'ground', type: 'background', paint: { 'background-color': ground } },
    ...Object.entries({ campus, works, sand, park, wood, parking }).map(([kind, color]): Layer => ({
      ...from('land', kind),
      type: 'fill',
      filter: kindIs(kind),
      paint: { 'fill-color': color },
    })),
    {
      ...from('waterway'),
      type: 'line',
      paint: { 'line-color': water, 'line-width': byZoom(9, 0.8, 18, ['case', kindIs('river'), 16, 4]) },
    },
    { ...from('water'), type: 'fill', paint: { 'fill-color': water } },
    {
      ...from('runway'),
      type: 'line',
      paint: {
        'line-color': palette.streetFar,
        'line-width': byZoom(11, 1, 17, ['case', kindIs('runway'), 60, 14]),
      },
    },
    {
      ...from('building'),
      type: 'fill',
      paint: {
        'fill-color': palette.building,
        'fill-outline-color': byZoom(15, palette.building, 16, palette.buildingEdge),
        'fill-opacity': byZoom(13, 0.3, 15, 1),
      },
    },
    {
      ...from('road', 'path'),
      type: 'line',
      minzoom: 15,
      filter: kindIs('path'),
      paint: { 'line-color': palette.path, 'line-width': byZoom(15, 0.8, 19, 2), 'line-dasharray': [2, 2] },
    },
    {
      ...from('rail'),
      type: 'line',
      paint: { 'line-color': palette.rail, 'line-width': byZoom(10, 0.5, 18, 2) },
    },
    {
      ...from('rail', 'sleepers'),
      type: 'line',
      minzoom: 14,
      paint: { 'line-color': palette.rail, 'line-width': byZoom(14, 3.5, 18, 7), 'line-dasharray': [0.2, 3] },
    },
  ];
}

/** All edges go under all surfaces, so that junctions run together. Bridges are a second deck on top. */
function roadLayers(palette: Palette, bridges: boolean): Layer[] {
  return [true, false].flatMap((edge) =>
    Object.entries(ROAD_WIDTHS).map(([kind, widths]): Layer => {
      const rank = kind === 'motorway' ? kind : kind === 'major' || kind === 'minor' ? 'major' : 'street';
      const edgeWidths = rank === 'street' ? [0, 0, 1.4, 2.5] : [0.4, 1.2, 1.8, 3];
      const stops = [6, 12, 15, 19].flatMap((zoom, i): (number | Expression)[] => [
        zoom,
        ['+', ['*', widths[i]!, ['case', ['has', 'link'], 0.55, 1]], edge ? edgeWidths[i]! : 0],
      ]);
      // From afar a white street would vanish into the ground.
      const surface =
        rank === 'street' ? byZoom(12.5, palette.streetFar, 13.5, palette.street) : palette[rank];
      return {
        ...from('road', [kind, bridges && 'bridge', edge && 'edge'].filter(Boolean).join('-')),
        type: 'line',
        filter: ['all', kindIs(kind), ['==', ['has', 'bridge'], bridges]],
        layout: { 'line-cap': bridges && edge ? 'butt' : 'round', 'line-join': 'round' },
        paint: {
          'line-color': edge ? palette[`${rank}Edge`] : surface,
          'line-width': byZoom(...stops),
          'line-opacity': ['case', ['has', 'tunnel'], 0.4, 1],
        },
      };
    }),
  );
}

/** Later labels win where two would collide. */
function labelLayers({ text, mutedText, waterText, halo }: Palette): Layer[] {
  type Label = Partial<Pick<SymbolLayerSpecification, 'filter' | 'minzoom' | 'maxzoom'>>;
  const label = (
    layer: string,
    id: string,
    color: string | Expression,
    shown: Label,
    layout: SymbolLayerSpecification['layout'],
  ): Layer => ({
    ...from(layer, `${id}-label`),
    type: 'symbol',
    ...shown,
    layout: { 'text-field': ['get', 'name'], 'text-font': [FONTS.regular], 'text-max-width': 8, ...layout },
    paint: { 'text-color': color, 'text-halo-color': halo, 'text-halo-width': 1.3 },
  });
  const alongLine = {
    'symbol-placement': 'line',
    'symbol-spacing': 320,
    'text-size': byZoom(13, 10.5, 18, 13.5),
  } as const;
  const bold = { 'text-font': [FONTS.bold] };
  return [
    label('number', 'number', mutedText, { minzoom: 17 }, { 'text-size': 10.5 }),
    label(
      'road',
      'oneway',
      mutedText,
      { minzoom: 16, filter: ['all', ['has', 'oneway'], ['!', kindIs('path')]] },
      {
        ...alongLine,
        'symbol-spacing': 140,
        'text-field': '›',
        'text-keep-upright': false,
      },
    ),
    label('waterway', 'river', waterText, { minzoom: 12 }, { ...alongLine, 'text-letter-spacing': 0.08 }),
    label(
      'label',
      'area',
      ['case', kindIs('water'), waterText, mutedText],
      { filter: ['any', ['!', kindIs('building', 'parking')], ['>=', ['zoom'], 16]] },
      {
        'text-size': 11,
        'text-padding': 10,
      },
    ),
    label('road', 'street', mutedText, { minzoom: 14, filter: kindIs('street', 'service') }, alongLine),
    label('road', 'road', mutedText, { minzoom: 12, filter: kindIs('minor', 'major') }, alongLine),
    label(
      'road',
      'route',
      mutedText,
      { minzoom: 9, filter: ['all', ['has', 'ref'], kindIs('motorway')] },
      {
        ...alongLine,
        ...bold,
        'symbol-spacing': 500,
        'text-field': ['get', 'ref'],
        'text-rotation-alignment': 'viewport',
        'text-padding': 30,
      },
    ),
    label(
      'place',
      'district',
      mutedText,
      { minzoom: 11.5, maxzoom: 16, filter: ['!', kindIs('city', 'town', 'village')] },
      {
        'text-size': byZoom(12, 10, 15, 12),
        'text-transform': 'uppercase',
        'text-letter-spacing': 0.1,
        'text-padding': 12,
      },
    ),
    label(
      'place',
      'village',
      text,
      { maxzoom: 16, filter: kindIs('village') },
      { 'text-size': byZoom(10, 11, 15, 15) },
    ),
    label(
      'place',
      'town',
      text,
      { maxzoom: 15, filter: kindIs('town') },
      { ...bold, 'text-size': byZoom(8, 11, 14, 16) },
    ),
    label(
      'place',
      'city',
      text,
      { maxzoom: 15, filter: kindIs('city') },
      { ...bold, 'text-size': byZoom(5, 12, 13, 18) },
    ),
  ];
}
