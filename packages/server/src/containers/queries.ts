import type { Container, containersApi, ListedContainer } from '@haulyard/core/containers/api';
import type { ParsedInputOf } from '@haulyard/core/contract/endpoint';
import type { Page } from '@haulyard/core/contract/fields';
import { type SelectQueryBuilder, sql } from 'kysely';
import { jsonObjectFrom } from 'kysely/helpers/postgres';
import { paged } from '../database/paging';
import type { Database } from '../database/tables';
import type { Work } from '../runtime/work';

export function selectContainers({ db }: Work): SelectQueryBuilder<Database, 'containers', ListedContainer> {
  return db
    .selectFrom('containers')
    .selectAll('containers')
    .select((eb) => [
      jsonObjectFrom(
        eb
          .selectFrom('sites')
          .innerJoin('customers', 'customers.id', 'sites.customerId')
          .select(['label', 'address', 'lat', 'lon', 'customerId', 'name as customerName'])
          .whereRef('sites.id', '=', 'containers.siteId'),
      ).as('site'),
      eb.selectFrom('trucks').select('name').whereRef('trucks.id', '=', 'containers.truckId').as('truckName'),
    ]);
}

export function lockContainer({ db }: Work, id: string): Promise<Container> {
  return db
    .selectFrom('containers')
    .selectAll()
    .where('id', '=', id)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow();
}

export function listContainers(
  work: Work,
  { q, status, size, archived, ...page }: ParsedInputOf<typeof containersApi.list>,
): Promise<Page<ListedContainer>> {
  let query = selectContainers(work).where('archived', '=', archived);
  if (q) query = query.where(sql<boolean>`strpos(code, ${q.toUpperCase()}) > 0`);
  if (status) query = query.where('status', '=', status);
  if (size) query = query.where('size', '=', size);
  return paged(query, { by: ['sortCode', 'id'], direction: 'asc' }, page);
}
