import { isStale, STALE_AFTER_MS } from '@haulyard/core/fleet/staleness';
import { ON_A_TRUCK } from '@haulyard/core/orders/lifecycle';
import { sql } from 'kysely';
import { enqueue, type Job, type Schedule } from '../jobs/job';
import type { OrderRow } from '../orders/tables';
import { inCompany, type Work } from '../runtime/work';
import { routesAhead } from './route-ahead';

const ROUND_MS = 2000;
/** Small enough that reading their routes holds up no ping. */
const TRUCKS_AT_A_TIME = 50;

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

type StopEta = Pick<OrderRow, 'id' | 'truckId' | 'etaAt' | 'etaSource'>;

/** Screens hear only of those that changed. An order that someone is editing is left for the next round. */
async function saveEtas(work: Work, etas: StopEta[]): Promise<void> {
  const { rows } = await sql<{ id: string; customerId: string; userIds: string[] }>`
    with changed as materialized (
      select eta.* from json_to_recordset(${JSON.stringify(etas)})
        as eta (id uuid, "truckId" uuid, "etaAt" timestamptz, "etaSource" text)
      join orders on orders.id = eta.id and truck_id = "truckId"
      where status = any(${ON_A_TRUCK}) and (eta_at, eta_source) is distinct from ("etaAt", "etaSource")
      for no key update of orders skip locked
    )
    update orders set eta_at = "etaAt", eta_source = "etaSource" from changed where orders.id = changed.id
    returning orders.id, customer_id, array(select driver_id from order_drivers where order_id = orders.id) as user_ids`.execute(
    work.db,
  );
  for (const { id, ...audience } of rows) work.changed('orders', id, audience);
}

export const refreshEtas: Job<{ truckIds: string[] }> = {
  name: 'refreshEtas',
  attempts: 2,
  async run({ services, companyId }, { truckIds }) {
    for (let first = 0; first < truckIds.length; first += TRUCKS_AT_A_TIME) {
      const routes = await routesAhead(services, companyId, truckIds.slice(first, first + TRUCKS_AT_A_TIME));
      const etas = [...routes].flatMap(([truckId, legs]) =>
        legs.flatMap(({ order, eta }) =>
          order && eta ? { id: order.id, truckId, etaAt: eta.at, etaSource: eta.source } : [],
        ),
      );
      if (etas.length > 0) await inCompany(services, companyId, (work) => saveEtas(work, etas));
    }
  },
};

/** The trucks whose pings ask for ETAs within one round share a job, and so its reads and its commit. */
export function bookEtaRound(work: Work): Promise<void> {
  const from = +work.now - (+work.now % ROUND_MS);
  return enqueue(work, etaRound, { from }, { key: String(from), runAt: new Date(from + ROUND_MS) });
}

export const etaRound: Job<{ from: number }> = {
  name: 'etaRound',
  attempts: 2,
  async run(context, { from }) {
    const asked = await inCompany(context.services, context.companyId, ({ db }) =>
      db
        .selectFrom('truckPositions')
        .select('truckId')
        .where('etasAskedAt', '>=', new Date(from).toISOString())
        .where('etasAskedAt', '<', new Date(from + ROUND_MS).toISOString())
        .execute(),
    );
    await refreshEtas.run(context, { truckIds: asked.map(({ truckId }) => truckId) });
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
      await inCompany(services, companyId, (work) =>
        saveEtas(work, [{ ...stop, etaAt: null, etaSource: null }]),
      );
  },
};
