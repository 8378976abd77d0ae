import type { InputOf } from '@haulyard/core/contract/endpoint';
import { fleetApi } from '@haulyard/core/fleet/api';
import { sourcesApi } from '@haulyard/core/fleet/sources-api';
import type { Hauler } from '../../testing/hauler';

type Office = Pick<Hauler, 'admin'>;

/** Connects a source. `send` posts to it with its key, as the other system would. */
export async function connectSource({ admin }: Office, settings: InputOf<typeof sourcesApi.add>['settings']) {
  const source = await admin.call(sourcesApi.add, { name: `Our ${settings.kind}`, settings });
  return {
    ...source,
    link: (deviceId: string, truckId: string) =>
      admin.call(sourcesApi.linkDevice, { sourceId: source.id, deviceId, truckId }),
    shown: async () => (await admin.call(sourcesApi.list, {})).sources.find(({ id }) => id === source.id)!,
    async send(body: unknown, { authorization = `Bearer ${source.key}`, query = '' } = {}) {
      const response = await fetch(source.url + query, {
        method: 'POST',
        headers: { authorization, 'content-type': 'application/json' },
        body: typeof body === 'string' ? body : JSON.stringify(body),
      });
      return { status: response.status, ...(await response.json()) };
    },
  };
}

export const markerOf = async ({ admin }: Office) => (await admin.call(fleetApi.positions, {})).positions[0];
