import { orUnreadable } from '@haulyard/core/fleet/api';
import { DeviceId, DeviceName } from '@haulyard/core/fleet/device-id';
import { z } from 'zod';
import { type Message, toKph } from '../protocols/message';
import { type Poller, replyOf, request } from './provider';

const HOSTS = { us: 'api.samsara.com', eu: 'api.eu.samsara.com' };

const Gps = z.object({
  time: z.string(),
  latitude: z.number(),
  longitude: z.number(),
  headingDegrees: z.number().nullish(),
  speedMilesPerHour: z.number().nullish(),
});

const Feed = z.object({
  data: z.array(
    orUnreadable(z.object({ id: DeviceId, name: DeviceName, gps: z.array(orUnreadable(Gps)).nullish() })),
  ),
  pagination: z.object({ endCursor: z.string(), hasNextPage: z.boolean() }),
});

export const pollSamsara: Poller<{ apiKey: string; region: keyof typeof HOSTS }, { cursor: string }> = async (
  fetch,
  credentials,
  state,
) => {
  const ask = (after?: string): ReturnType<typeof request> => {
    const query = new URLSearchParams({ types: 'gps', ...(after && { after }) });
    return request(
      fetch,
      'Samsara',
      `https://${HOSTS[credentials.region]}/fleet/vehicles/stats/feed?${query}`,
      {
        headers: { authorization: `Bearer ${credentials.apiKey}` },
      },
    );
  };
  let answer = await ask(state?.cursor);
  // A cursor expires after 30 days. Without one, the feed starts again from each vehicle's latest position.
  if (answer.response.status === 400 && state?.cursor) answer = await ask();

  const { data, pagination } = replyOf('Samsara', Feed, answer);
  const messages = data.flatMap((vehicle): Message[] => {
    if (!vehicle) return [null];
    return (vehicle.gps ?? []).map(
      (gps) =>
        gps && {
          deviceId: vehicle.id,
          deviceName: vehicle.name,
          lat: gps.latitude,
          lon: gps.longitude,
          speedKph: toKph(gps.speedMilesPerHour, 'mph'),
          heading: gps.headingDegrees,
          at: Date.parse(gps.time),
        },
    );
  });
  return {
    messages,
    state: { cursor: pagination.endCursor || (state?.cursor ?? '') },
    more: pagination.hasNextPage,
  };
};
