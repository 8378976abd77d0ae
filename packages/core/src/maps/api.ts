import { z } from 'zod';
import { SIGNED_IN } from '../accounts/roles';
import { endpoint } from '../contract/endpoint';
import { Download, Instant, Latitude, Longitude, Nothing, optionalText, text } from '../contract/fields';

export const LonLat = z.tuple([Longitude, Latitude]);
export type LonLat = z.infer<typeof LonLat>;

export const GeocodeResult = z.object({
  label: z.string(),
  center: LonLat,
  /** How closely `center` stands for what was typed. Below `address`, the form suggests checking the pin. */
  precision: z.enum(['address', 'street', 'place']),
});
export type GeocodeResult = z.infer<typeof GeocodeResult>;

const NOT_A_BOX = 'Give west, south, east and north in degrees, like -76.8,39.3,-76.6,39.5';

/** "-89.64, 39.80" as numbers. */
export function degreesIn(typed: string): number[] {
  return typed.split(',').map((part) => Number(part.trim() || NaN));
}

const Box = z
  .tuple([Longitude, Latitude, Longitude, Latitude])
  .refine(([west, south, east, north]) => west < east && south < north);

export const ClipBox = z
  .string()
  .refine((typed) => Box.safeParse(degreesIn(typed)).success, NOT_A_BOX)
  .transform((typed) => Box.parse(degreesIn(typed)));

export const MAX_REGION_BYTES = 1024 ** 3;

export const IMPORT_STEPS = {
  download: 'Downloading',
  read: 'Reading the file',
  addresses: 'Indexing addresses',
  tiles: 'Drawing the map',
  roads: 'Building the road network',
};

export const RegionUpload = z.discriminatedUnion('state', [
  z.object({
    state: z.literal('building'),
    step: z.enum(Object.keys(IMPORT_STEPS) as (keyof typeof IMPORT_STEPS)[]),
    share: z.number(),
  }),
  z.object({ state: z.literal('failed'), reason: z.string() }),
  z.object({ state: z.literal('done') }),
]);
export type RegionUpload = z.infer<typeof RegionUpload>;

/** A MapLibre style with absolute URLs, centred on the loaded region. It needs no sign-in. */
export function mapStylePath(theme: 'light' | 'dark'): string {
  return `/maps/style/${theme}`;
}

export const mapsApi = {
  geocode: endpoint({
    method: 'GET',
    path: '/geocode',
    summary: 'Suggest addresses for what was typed',
    access: SIGNED_IN,
    input: z.object({ q: optionalText(200) }),
    output: z.object({ results: z.array(GeocodeResult) }),
  }),
  region: endpoint({
    method: 'GET',
    path: '/api/region',
    summary: 'Get the map in use, and how the last upload stands',
    access: 'operator',
    input: Nothing,
    output: z.object({
      region: z.object({
        id: z.string(),
        name: z.string(),
        sample: z.boolean(),
        importedAt: Instant,
        bounds: z.tuple([Longitude, Latitude, Longitude, Latitude]),
        streets: z.int(),
        addresses: z.int(),
        routing: z.boolean(),
      }),
      upload: RegionUpload.nullable(),
    }),
  }),
  upload: endpoint({
    method: 'PUT',
    path: '/api/region',
    summary: 'Upload an .osm.pbf, which replaces the map once it is built',
    access: 'operator',
    upload: { maxBytes: MAX_REGION_BYTES },
    input: z.object({ name: text(), clip: ClipBox.optional() }),
    output: Nothing,
  }),
  style: endpoint({
    method: 'GET',
    path: '/maps/style/:theme',
    summary: "Get the map's MapLibre style",
    access: 'public',
    input: z.object({ theme: z.enum(['light', 'dark']) }),
    output: Download,
  }),
  tile: endpoint({
    method: 'GET',
    path: '/maps/tiles/:build/:z/:x/:y',
    summary: 'Get a vector tile',
    access: 'public',
    input: z.object({ build: z.string(), z: z.int(), x: z.int(), y: z.int() }),
    output: Download,
  }),
  glyphs: endpoint({
    method: 'GET',
    path: '/maps/fonts/:font/:range',
    summary: "Get a range of glyphs for the map's labels",
    access: 'public',
    input: z.object({ font: z.string(), range: z.string().regex(/^\d{1,5}-\d{1,5}$/) }),
    output: Download,
  }),
};
