import { fleetApi } from '@haulyard/core/fleet/api';
import { fleetMapApi } from '@haulyard/core/fleet/map-api';
import { sourcesApi } from '@haulyard/core/fleet/sources-api';
import { openRoute, route } from '../http/route';
import type { Feature } from '../runtime/feature';
import { etaRound, forgetStaleEtas, refreshEtas } from './etas';
import { expirePings, recountDistance, trailOf } from './history';
import { mapContainers, mapTrucks } from './map';
import { receive } from './pipeline/receive';
import { fromPing } from './protocols/message';
import { latestPositions } from './queries';
import { routesAhead } from './route-ahead';
import { linkDevice, listDevices, removeDevice } from './sources/devices';
import { inboundRoutes } from './sources/inbound';
import { addSource, removeSource, replaceKey } from './sources/keys';
import { pollProvider, resumePolls } from './sources/poll';
import { openTrackerPort, trackerAddress } from './sources/tracker-port';

export const fleet: Feature = {
  routes: [
    openRoute(fleetApi.postPings, ({ services, caller }, { truckId, pings }) =>
      receive(services, caller!.companyId, {
        sender: { kind: 'phone', driverId: caller!.actor.id },
        messages: pings.map((ping) => ping && fromPing(truckId.toLowerCase(), ping)),
      }),
    ),
    route(fleetApi.positions, async (work) => ({ positions: await latestPositions(work) })),
    route(fleetApi.trail, trailOf),
    route(fleetMapApi.trucks, mapTrucks),
    route(fleetMapApi.containers, mapContainers),
    openRoute(fleetMapApi.route, async ({ services, caller }, { truckId }) =>
      [...(await routesAhead(services, caller!.companyId, [truckId])).values()].flat(),
    ),
    ...inboundRoutes,
    route(sourcesApi.list, async ({ db, services }) => ({
      sources: await db.selectFrom('sources').selectAll().orderBy('createdAt').orderBy('name').execute(),
      trackerPort: trackerAddress(services),
    })),
    route(sourcesApi.add, addSource),
    route(sourcesApi.replaceKey, replaceKey),
    route(sourcesApi.remove, removeSource),
    route(sourcesApi.devices, listDevices),
    route(sourcesApi.linkDevice, linkDevice),
    route(sourcesApi.removeDevice, removeDevice),
  ],
  jobs: [refreshEtas, etaRound, recountDistance, pollProvider],
  schedules: [expirePings, forgetStaleEtas, resumePolls],
  start: openTrackerPort,
};
