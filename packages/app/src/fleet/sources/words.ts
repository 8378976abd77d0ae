import type { Format } from '@haulyard/core/company/format';
import { DROP_REASONS, type DropReason, type Drops } from '@haulyard/core/fleet/filter';
import type { SourceKind } from '@haulyard/core/fleet/sources';

/** Counts change with every message, and no hint is sent for them. */
export const KEEP_COUNTING = { refetchInterval: 5000 };

export const OWN_TRACKER = 'Haulyard tracker';
export const PORT_CLOSED =
  "The trackers' port is closed. Whoever runs the server opens it by setting TRACKER_PORT.";

/** What to do at the other end. */
export const SET_UP: Record<SourceKind, string> = {
  samsara: 'In Samsara, make an API token with the Read Vehicle Statistics scope.',
  motive: 'In Motive, make an API key that may read vehicle locations.',
  geotab: 'In MyGeotab, make a user for Haulyard who may view your vehicles.',
  traccar:
    "In Traccar's configuration, set forward.url to this address, forward.header to this header, forward.type to json and forward.retry.enable to true.",
  osmand:
    'In Traccar Client, set the server URL to this address. For the OsmAnd app, add ?id=NAME&lat={0}&lon={1}&timestamp={2}&speed={5} to it. The address holds the key, so keep it private.',
  json: 'Post {deviceId, lat, lon, speedKph, heading, recordedAt} as JSON to this address, one or a list, with the key as a Bearer token.',
  thingsStack:
    'In your application, add a custom webhook in JSON format with this base URL, and turn on uplink messages. Add a header named Authorization with this value.',
  chirpStack:
    'In your application, add an HTTP integration with JSON encoding and this event URL. Add a header named Authorization with this value.',
  sensorJson:
    'Sensors post {deviceId, fillPct, battery, recordedAt} as JSON to this address, one or a list, with the key as a Bearer token.',
};

/** "Sent before: 12 · Dated in the future: 1". */
export function dropsText(dropped: Drops, format: Format): string {
  return Object.entries(dropped)
    .map(([reason, howMany]) => `${DROP_REASONS[reason as DropReason]}: ${format.number(howMany)}`)
    .join(' · ');
}
