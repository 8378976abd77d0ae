import { isStale, STALE_AFTER_MS } from '@haulyard/core/fleet/staleness';
import { ON_A_TRUCK } from '@haulyard/core/orders/lifecycle';
import { sql } from 'kysely';
import { enqueue, type Job, type Schedule } from '../jobs/job';
import { orderChanged } from '../orders/order-changed';
import type { OrderRow } from '../orders/tables';
import { inCompany, type Work } from '../runtime/work';
import { routeAhead } from './route-ahead';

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

/** Screens hear of it only if it changed. An order that someone is editing is left for the next round. */
async function setEta(
  work: Work,
  stop: { id: string; truckId: string },
  eta: Pick<OrderRow, 'etaAt' | 'etaSource'>,
): Promise<void> {
  const order = await work.db
    .selectFrom('orders')
    .select(['id', 'customerId', 'etaAt', 'etaSource'])
    .where((eb) => eb.and(stop))
    .where('status', 'in', ON_A_TRUCK)
    .forNoKeyUpdate()
    .skipLocked()
    .executeTakeFirst();
  if (!order || (order.etaAt === eta.etaAt && order.etaSource === eta.etaSource)) return;
  await work.db.updateTable('orders').set(eta).where('id', '=', order.id).execute();
  await orderChanged(work, order);
}

export const refreshEtas: Job<{ truckIds: string[] }> = {
  name: 'refreshEtas',
  attempts: 2,
  async run({ services, companyId }, { truckIds }) {
    for (const truckId of truckIds) {
      const legs = await routeAhead(services, companyId, truckId);
      await inCompany(services, companyId, async (work) => {
        for (const { order, eta } of legs)
          if (order && eta)
            await setEta(work, { id: order.id, truckId }, { etaAt: eta.at, etaSource: eta.source });
      });
    }
  },
};

/** A truck that has gone silent could be anywhere, so its stops lose their ETAs until it reports again. */
export const forgetStaleEtas: Schedule = {
  name: 'forgetStaleEtas',
  cron: '* * * * *',
  async run(services) {
    const { rows } = await sql<{ companyId: string; id: string; truckId: string }>`
      select company_id, id, truck_id from orders join truck_positions using (company_id, truck_id)
      where status in ('assigned', 'enRoute', 'onSite') and eta_at is not null
        and recorded_at <= ${new Date(+services.clock.now() - STALE_AFTER_MS)}`.execute(
      services.allCompanies,
    );
    for (const { companyId, ...stop } of rows)
      await inCompany(services, companyId, (work) => setEta(work, stop, { etaAt: null, etaSource: null }));
  },
};
