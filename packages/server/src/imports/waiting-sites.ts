import type { Place } from '@haulyard/core/company/company';
import type { OutputOf, ParsedInputOf } from '@haulyard/core/contract/endpoint';
import { ApiError, notFound } from '@haulyard/core/contract/errors';
import type { importsApi } from '@haulyard/core/imports/api';
import { type Selectable, sql } from 'kysely';
import { audit } from '../audit/audit';
import { addSite } from '../customers/add-site';
import { paged } from '../database/paging';
import type { Job } from '../jobs/job';
import { inCompany, type Work } from '../runtime/work';
import { bookOrder } from './book-order';
import { findAddress } from './find-address';
import { lockImports, recordsImported } from './import-file';
import { placeContainers } from './place-containers';
import { inBatches } from './plan';
import type { ImportTables } from './tables';

type List = typeof importsApi.waitingSites;

export async function listWaitingSites({ db }: Work, input: ParsedInputOf<List>): Promise<OutputOf<List>> {
  const sites = db
    .selectFrom('waitingSites as site')
    .innerJoin('customers', 'customers.id', 'site.customerId')
    .select(['site.id', 'label', 'address', 'customers.name as customerName'])
    .select([
      sql<number>`jsonb_array_length(containers)`.as('containers'),
      sql<number>`jsonb_array_length(orders)`.as('orders'),
    ]);
  const counts = await db
    .selectFrom('waitingSites')
    .select([sql<number>`count(*)`.as('total'), sql<number>`count(*) filter (where rank = 0)`.as('withWork')])
    .executeTakeFirstOrThrow();
  return {
    ...counts,
    ...(await paged(sites, { by: ['rank', 'address', 'site.id'], direction: 'asc' }, input)),
  };
}

async function takeOffList(work: Work, id: string): Promise<Selectable<ImportTables['waitingSites']>> {
  await lockImports(work);
  recordsImported(work);
  return work.db
    .deleteFrom('waitingSites')
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow(() => notFound());
}

export async function pinSite(work: Work, { id, place }: { id: string; place: Place }): Promise<void> {
  const { customerId, label, address, containers, orders } = await takeOffList(work, id);
  const { id: siteId } = await addSite(work, { customerId, label, ...place });
  if (address !== place.address)
    await work.db.insertInto('siteSpellings').values({ siteId, address }).execute();
  const placements = containers.map((container) => ({ ...container, customerId, siteId }));
  for (const step of inBatches(placements, (batch) => placeContainers(work, batch))) await step();
  for (const order of orders) await bookOrder(work, siteId, order);
}

export async function dropSite(work: Work, { id }: { id: string }): Promise<void> {
  const { customerId, address, containers } = await takeOffList(work, id);
  for (const { code, size, notes } of containers)
    await work.db
      .insertInto('containers')
      .values({ code, size, notes })
      .onConflict((clash) => clash.doNothing())
      .execute();
  await audit(work, 'customers', customerId, `Gave up the imported address ${address}`);
}

export const findWaitingSites: Job<null> = {
  name: 'findWaitingSites',
  attempts: 2,
  async run({ services, companyId }) {
    const waiting = await inCompany(services, companyId, ({ db }) =>
      db.selectFrom('waitingSites').select(['id', 'address']).execute(),
    );
    for (const { id, address } of waiting) {
      await inCompany(services, companyId, async (work) => {
        const found = await findAddress(work, address);
        if (found) await pinSite(work, { id, place: { address, ...found.pin } });
      }).catch((error: unknown) => {
        // It goes on waiting, and whoever pins it is told why its orders are refused.
        if (!(error instanceof ApiError)) throw error;
      });
    }
  },
};
