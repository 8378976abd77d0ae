import { carryEtas, type Leg } from '@haulyard/core/fleet/eta';
import { isStale } from '@haulyard/core/fleet/staleness';
import { ON_A_TRUCK } from '@haulyard/core/orders/lifecycle';
import { enqueue, type Job } from '../jobs/job';
import { orderChanged } from '../orders/order-changed';
import { selectOrders } from '../orders/queries';
import { inCompany, type Work } from '../runtime/work';

/** Call it when a truck's stops or their order change, so that its ETAs need not wait for its next ping. */
export async function routeChanged(work: Work, truckId: string): Promise<void> {
  const marker = await work.db
    .selectFrom('truckPositions')
    .select('recordedAt')
    .where('truckId', '=', truckId)
    .executeTakeFirst();
  if (marker && !isStale(marker.recordedAt, work.now))
    await enqueue(work, refreshEtas, { truckIds: [truckId] }, { key: truckId });
}

export const refreshEtas: Job<{ truckIds: string[] }> = {
  name: 'refreshEtas',
  attempts: 2,
  async run({ services, companyId }, { truckIds }) {
    for (const truckId of truckIds) {
      const { marker, stops } = await inCompany(services, companyId, async (work) => ({
        marker: await work.db
          .selectFrom('truckPositions')
          .selectAll()
          .where('truckId', '=', truckId)
          .executeTakeFirst(),
        stops: await selectOrders(work)
          .where('truckId', '=', truckId)
          .where('status', 'in', ON_A_TRUCK)
          .where('requestedDate', '=', work.today)
          .orderBy('startedAt', (by) => by.desc().nullsLast())
          .orderBy('sequence')
          .execute(),
      }));
      if (!marker || isStale(marker.recordedAt, services.clock.now())) continue;
      const trips = await Promise.all(
        stops.map(({ site }, at) => services.maps.route(stops[at - 1]?.site ?? marker, site)),
      );
      await inCompany(services, companyId, async (work) => {
        const staySeconds = work.company.handlingMinutes * 60;
        const legs = trips.map(({ seconds, source }): Leg => ({
          driveSeconds: seconds,
          source,
          staySeconds,
        }));
        for (const [at, eta] of carryEtas(+work.now, legs).entries()) {
          await work.db
            .updateTable('orders')
            .set({ etaAt: new Date(eta.at), etaSource: eta.source })
            .where('id', '=', stops[at]!.id)
            .where('version', '=', stops[at]!.version)
            .execute();
          await orderChanged(work, stops[at]!);
        }
      });
    }
  },
};
