import { orUnreadable } from '@haulyard/core/fleet/api';
import { DeviceId, DeviceName } from '@haulyard/core/fleet/device-id';
import { z } from 'zod';
import { type Message, toKph } from '../protocols/message';
import { type Poller, replyOf, request } from './provider';

const PER_PAGE = 100;

const Location = z.object({
  lat: z.number().nullish(),
  lon: z.number().nullish(),
  bearing: z.number().nullish(),
  kph: z.number().nullish(),
  speed: z.number().nullish(),
  located_at: z.string(),
});

const Page = z.object({
  vehicles: z.array(
    orUnreadable(
      z.object({
        vehicle: z.object({ id: DeviceId, number: DeviceName, current_location: Location.nullish() }),
      }),
    ),
  ),
  pagination: z.object({ total: z.number() }),
});

/** Version 3 is current but has only the vehicles with a Vehicle Gateway; version 2 has the rest. */
export const pollMotive: Poller<{ apiKey: string }, { version: 2 | 3; page: number }> = async (
  fetch,
  { apiKey },
  state,
  now,
) => {
  const { version, page } = state ?? { version: 3, page: 1 };
  const url = `https://api.gomotive.com/v${version}/vehicle_locations?per_page=${PER_PAGE}&page_no=${page}`;
  const headers = { 'x-api-key': apiKey, 'x-metric-units': 'false' };
  const { vehicles, pagination } = replyOf('Motive', Page, await request(fetch, 'Motive', url, { headers }));

  const messages = vehicles.map((item): Message => {
    if (!item) return null;
    const { id, number, current_location: location } = item.vehicle;
    return {
      deviceId: id,
      deviceName: number,
      lat: location?.lat,
      lon: location?.lon,
      speedKph: location?.kph ?? toKph(location?.speed, 'mph'),
      heading: location?.bearing,
      at: location ? Date.parse(location.located_at) : now.getTime(),
    };
  });
  if (vehicles.length > 0 && page * PER_PAGE < pagination.total)
    return { messages, state: { version, page: page + 1 }, more: true };
  return { messages, state: { version: version === 3 ? 2 : 3, page: 1 }, more: version === 3 };
};
