import { z } from 'zod';
import { text } from '../contract/fields';

export const GPS_KINDS = ['samsara', 'motive', 'geotab', 'traccar', 'osmand', 'json'] as const;
export const SENSOR_KINDS = ['thingsStack', 'chirpStack', 'sensorJson'] as const;

export const SourceKind = z.enum([...GPS_KINDS, ...SENSOR_KINDS]);
export type SourceKind = z.infer<typeof SourceKind>;

export const SOURCE_NAMES: Record<SourceKind, string> = {
  samsara: 'Samsara',
  motive: 'Motive',
  geotab: 'Geotab',
  traccar: 'Traccar server',
  osmand: 'Traccar Client or OsmAnd',
  json: 'Another GPS system',
  thingsStack: 'The Things Stack',
  chirpStack: 'ChirpStack',
  sensorJson: 'Haulyard sensors',
};

export const SpeedUnit = z.enum(['knots', 'metersPerSecond', 'kph', 'mph']);
export type SpeedUnit = z.infer<typeof SpeedUnit>;

// It goes into a header, where nothing else is allowed.
const ApiKey = text(500).regex(/^[!-~]*$/, 'Paste the key alone, with no spaces');

/** What a provider that we poll asks for. */
export const Credentials = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('samsara'), apiKey: ApiKey, region: z.enum(['us', 'eu']).default('us') }),
  z.object({ kind: z.literal('motive'), apiKey: ApiKey }),
  z.object({
    kind: z.literal('geotab'),
    database: text(200),
    userName: text(200),
    password: z.string('Fill this in').min(1, 'Fill this in').max(200),
  }),
]);
export type Credentials = z.infer<typeof Credentials>;

export const SourceSettings = z.discriminatedUnion('kind', [
  z.object({ kind: z.enum(['json', 'traccar', ...SENSOR_KINDS]) }),
  z.object({ kind: z.literal('osmand'), speedUnit: SpeedUnit.default('knots') }),
  ...Credentials.options,
]);
export type SourceSettings = z.infer<typeof SourceSettings>;

export type PolledKind = Credentials['kind'];
export type PushKind = Exclude<SourceKind, PolledKind>;

export function isPolled(kind: SourceKind): kind is PolledKind {
  return kind === 'samsara' || kind === 'motive' || kind === 'geotab';
}
