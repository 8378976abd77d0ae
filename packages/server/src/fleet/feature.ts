import { fleetApi } from '@haulyard/core/fleet/api';
import { openRoute, route } from '../http/route';
import type { Feature } from '../runtime/feature';
import { refreshEtas } from './etas';
import { expirePings, recountDistance, trailOf } from './history';
import { receive } from './pipeline/receive';
import { fromPing } from './protocols/message';
import { latestPositions } from './queries';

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
  ],
  jobs: [refreshEtas, recountDistance],
  schedules: [expirePings],
};
