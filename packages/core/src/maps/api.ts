import { z } from 'zod';
import { SIGNED_IN } from '../accounts/roles';
import { endpoint } from '../contract/endpoint';
import { Latitude, Longitude, optionalText } from '../contract/fields';

export const LonLat = z.tuple([Longitude, Latitude]);
export type LonLat = z.infer<typeof LonLat>;

export const GeocodeResult = z.object({
  label: z.string(),
  center: LonLat,
  /** How closely `center` stands for what was typed. Below `address`, the form suggests checking the pin. */
  precision: z.enum(['address', 'street', 'place']),
});
export type GeocodeResult = z.infer<typeof GeocodeResult>;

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
};
