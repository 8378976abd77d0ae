import type { OutputOf, ParsedInputOf } from '@haulyard/core/contract/endpoint';
import { invalid } from '@haulyard/core/contract/errors';
import type { Page } from '@haulyard/core/contract/fields';
import type { customersApi, ListedCustomer, Site } from '@haulyard/core/customers/api';
import { sql } from 'kysely';
import { paged } from '../database/paging';
import { priceList } from '../prices/offered-prices';
import type { UserWork, Work } from '../runtime/work';
import { matching } from '../search/matching';

export function listCustomers(
  { db }: Work,
  { q, archived, creditHold, ...page }: ParsedInputOf<typeof customersApi.list>,
): Promise<Page<ListedCustomer>> {
  let query = db
    .selectFrom('customers')
    .selectAll()
    .select([
      sql<number>`(select count(*) from sites where customer_id = customers.id and not archived)`.as(
        'siteCount',
      ),
      sql<number>`(select count(*) from rentals where customer_id = customers.id and status = 'active')`.as(
        'containersOut',
      ),
    ])
    .where('archived', '=', archived);
  if (creditHold) query = query.where(sql<boolean>`credit_hold`);
  if (q) query = query.where(matching('id', 'customers', q));
  return paged(query, { by: ['sortName', 'id'], direction: 'asc' }, page);
}

export async function getCustomer(
  work: UserWork,
  { id }: { id: string },
): Promise<OutputOf<typeof customersApi.get>> {
  const customer = await work.db
    .selectFrom('customers')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  const notes = work.actor.role === 'customer' ? '' : customer.notes;
  return { ...customer, notes, priceList: await priceList(work, id) };
}

/** A site at which new work may be recorded. */
export function siteInUse({ db }: Work, id: string): Promise<Site> {
  return db
    .selectFrom('sites')
    .innerJoin('customers', 'customers.id', 'sites.customerId')
    .selectAll('sites')
    .where((eb) => eb.and({ 'sites.id': id, 'sites.archived': false, 'customers.archived': false }))
    .executeTakeFirstOrThrow(() => invalid('siteId', 'This customer or site is archived.'));
}
