import type { Point } from '@haulyard/core/contract/fields';
import type { LayerSpecification } from '@maplibre/maplibre-react-native';
import type { Theme } from '../ui/theme';
import type { MapLine, MapMarker, MapViewProps } from './map-types';

export type Bounds = [west: number, south: number, east: number, north: number];

/** A move of the camera. A new object is a new move. */
export type Shot = { bounds: Bounds; center?: undefined } | { center: [number, number]; zoom: number };

/** What both platforms' canvases draw. */
export interface CanvasProps {
  label: string;
  styleUrl: string;
  markers: GeoJSON.FeatureCollection;
  lines: GeoJSON.FeatureCollection;
  layers: Record<'lines' | 'markers', LayerSpecification[]>;
  shot: Shot | undefined;
  onMarkerPress?: (id: string) => void;
  onMapPress?: (point: Point) => void;
  onFail: () => void;
}

export const STREET_ZOOM = 15;
export const FIT_PADDING = 48;

const LETTERS: Partial<Record<MapMarker['kind'], string>> = { yard: 'Y', facility: 'F' };
const STACKING: Record<MapMarker['kind'], number> = { facility: 0, yard: 1, container: 2, stop: 3, truck: 4 };

export function drawMarkers(
  markers: readonly MapMarker[],
  { colors, tones }: Theme,
): GeoJSON.FeatureCollection {
  const features = markers.map(
    ({
      id,
      point,
      kind,
      tone,
      label = LETTERS[kind] ?? '',
      caption = '',
      heading,
      selected = false,
    }): GeoJSON.Feature => {
      const color = tone === 'neutral' ? colors.muted : tone ? tones[tone].text : colors.main;
      const hollow = kind === 'container' || kind === 'facility';
      const arrow = !label && heading != null;
      const radius =
        label.length > 2 ? 14 : kind === 'truck' ? 12 : label ? 10 : tone === 'neutral' ? 3.5 : 7;
      return {
        type: 'Feature',
        geometry: { type: 'Point', coordinates: [point.lon, point.lat] },
        properties: {
          id,
          caption,
          selected,
          color,
          radius,
          label: arrow ? '>' : label,
          turn: arrow ? heading - 90 : 0,
          size: arrow ? 17 : label.length > 2 ? 10 : 11,
          fill: hollow ? colors.surface : color,
          edge: hollow ? color : colors.surface,
          ink: hollow ? color : colors.surface,
          // Among its kind, one that says more lies on top.
          rank: STACKING[kind] + (label ? 0.4 : 0) + (caption ? 0.2 : 0) + (selected ? 10 : 0),
        },
      };
    },
  );
  return { type: 'FeatureCollection', features };
}

export function drawLines(lines: readonly MapLine[], { colors, tones }: Theme): GeoJSON.FeatureCollection {
  const features = lines
    .filter(({ path }) => path.length > 1)
    .map(({ path, tone, dashed = false, faint }): GeoJSON.Feature => ({
      type: 'Feature',
      geometry: { type: 'LineString', coordinates: [...path] },
      properties: { dashed, color: tone ? tones[tone].text : colors.main, opacity: faint ? 0.3 : 0.85 },
    }));
  return { type: 'FeatureCollection', features };
}

export function layersFor({ colors }: Theme): CanvasProps['layers'] {
  const line = (dashed: boolean): LayerSpecification => ({
    id: dashed ? 'lines-dashed' : 'lines-solid',
    type: 'line',
    source: 'lines',
    filter: ['==', ['get', 'dashed'], dashed],
    layout: { 'line-cap': 'round', 'line-join': 'round' },
    paint: {
      'line-color': ['get', 'color'],
      'line-opacity': ['get', 'opacity'],
      'line-width': 3,
      ...(dashed && { 'line-dasharray': [1, 2] }),
    },
  });
  const source = 'markers';
  return {
    lines: [line(false), line(true)],
    markers: [
      {
        id: 'markers-halo',
        type: 'circle',
        source,
        filter: ['==', ['get', 'selected'], true],
        paint: {
          'circle-radius': ['+', ['get', 'radius'], 9],
          'circle-color': ['get', 'color'],
          'circle-opacity': 0.25,
        },
      },
      {
        id: 'markers-disc',
        type: 'circle',
        source,
        layout: { 'circle-sort-key': ['get', 'rank'] },
        paint: {
          'circle-radius': ['get', 'radius'],
          'circle-color': ['get', 'fill'],
          'circle-stroke-color': ['get', 'edge'],
          'circle-stroke-width': 2,
        },
      },
      {
        id: 'markers-caption',
        type: 'symbol',
        source,
        layout: {
          'text-field': ['get', 'caption'],
          'text-font': ['Noto Sans Bold'],
          'text-size': 11,
          'text-anchor': 'top',
          'text-radial-offset': ['/', ['+', ['get', 'radius'], 5], 11],
          'symbol-sort-key': ['-', 0, ['get', 'rank']],
        },
        paint: { 'text-color': colors.text, 'text-halo-color': colors.surface, 'text-halo-width': 1.5 },
      },
      {
        id: 'markers-label',
        type: 'symbol',
        source,
        layout: {
          'text-field': ['get', 'label'],
          'text-font': ['Noto Sans Bold'],
          'text-size': ['get', 'size'],
          'text-rotate': ['get', 'turn'],
          'text-padding': 0,
          'symbol-sort-key': ['-', 0, ['get', 'rank']],
        },
        paint: { 'text-color': ['get', 'ink'] },
      },
    ],
  };
}

/** The shot that shows everything, never closer than a few streets. */
export function frame({ fit, markers = [], lines = [] }: MapViewProps): Shot | undefined {
  const places = fit?.map(({ lon, lat }) => [lon, lat] as const) ?? [
    ...markers.map(({ point }) => [point.lon, point.lat] as const),
    ...lines.flatMap(({ path }) => path),
  ];
  if (places.length === 0) return undefined;
  const [west, south, east, north] = places.reduce<Bounds>(
    ([w, s, e, n], [lon, lat]) => [Math.min(w, lon), Math.min(s, lat), Math.max(e, lon), Math.max(n, lat)],
    [180, 90, -180, -90],
  );
  if (east - west < 0.004 && north - south < 0.003)
    return { center: [(west + east) / 2, (south + north) / 2], zoom: STREET_ZOOM };
  return { bounds: [west, south, east, north] };
}
