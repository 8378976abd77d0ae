import type { ContainerMove, movesApi } from '@haulyard/core/containers/moves-api';
import type { ParsedInputOf } from '@haulyard/core/contract/endpoint';
import type { Page } from '@haulyard/core/contract/fields';
import { type SelectQueryBuilder, sql } from 'kysely';
import { jsonObjectFrom } from 'kysely/helpers/postgres';
import { type Keyset, paged } from '../database/paging';
import type { Database } from '../database/tables';
import type { Work } from '../runtime/work';

const NEWEST_FIRST: Keyset = { by: ['at', 'position'], direction: 'desc' };

function selectMoves({ db }: Work): SelectQueryBuilder<Database, 'containerMoves', ContainerMove> {
  return db
    .selectFrom('containerMoves')
    .selectAll('containerMoves')
    .select((eb) => {
      const order = eb.selectFrom('orders').whereRef('orders.id', '=', 'containerMoves.orderId');
      return [
        sql<string>`(select code from containers where containers.id = container_moves.container_id)`.as(
          'code',
        ),
        order.select('number').as('orderNumber'),
        eb
          .selectFrom('trucks')
          .select('name')
          .whereRef('trucks.id', '=', 'containerMoves.truckId')
          .as('truckName'),
        eb.selectFrom('users').select('name').whereRef('users.id', '=', 'containerMoves.userId').as('byName'),
        jsonObjectFrom(
          eb
            .selectFrom('sites')
            .innerJoin('customers', 'customers.id', 'sites.customerId')
            .select(['sites.id', 'label', 'address', 'name as customerName'])
            .where('sites.id', '=', eb.fn.coalesce('containerMoves.siteId', order.select('orders.siteId'))),
        ).as('site'),
      ];
    });
}

export function listMoves(
  work: Work,
  { id, ...page }: ParsedInputOf<typeof movesApi.list>,
): Promise<Page<ContainerMove>> {
  return paged(selectMoves(work).where('containerId', '=', id), NEWEST_FIRST, page);
}

export function listMismatches(
  work: Work,
  page: ParsedInputOf<typeof movesApi.mismatches>,
): Promise<Page<ContainerMove>> {
  return paged(
    selectMoves(work).where('mismatch', 'is not', null).where('settledAt', 'is', null),
    NEWEST_FIRST,
    page,
  );
}
