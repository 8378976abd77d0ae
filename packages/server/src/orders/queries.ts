import type { Order, OrderDetail } from '@haulyard/core/orders/api';
import type { SelectQueryBuilder } from 'kysely';
import { jsonObjectFrom } from 'kysely/helpers/postgres';
import type { Database } from '../database/tables';
import type { Work } from '../runtime/work';
import { resultsOf } from '../stops/queries';
import { ticketOf } from '../tickets/queries';
import type { OrderRow } from './tables';

/** Orders as the API shows them. */
export function selectOrders({ db }: Work): SelectQueryBuilder<Database, 'orders', OrderRow & Order> {
  return db
    .selectFrom('orders')
    .selectAll('orders')
    .select((eb) => [
      eb
        .selectFrom('customers')
        .select('name')
        .whereRef('customers.id', '=', 'orders.customerId')
        .$asScalar()
        .$notNull()
        .as('customerName'),
      eb.selectFrom('trucks').select('name').whereRef('trucks.id', '=', 'orders.truckId').as('truckName'),
      jsonObjectFrom(eb.selectFrom('sites').selectAll().whereRef('sites.id', '=', 'orders.siteId'))
        .$notNull()
        .as('site'),
    ]);
}

export function getOrder(work: Work, id: string): Promise<OrderRow & Order> {
  return selectOrders(work).where('id', '=', id).executeTakeFirstOrThrow();
}

/** Read an order this way before changing it, so that changes take turns. */
export function lockOrder({ db }: Work, id: string): Promise<OrderRow> {
  return db.selectFrom('orders').selectAll().where('id', '=', id).forNoKeyUpdate().executeTakeFirstOrThrow();
}

export async function getOrderDetail(work: Work, id: string): Promise<OrderDetail> {
  const order = await selectOrders(work)
    .select((eb) => [
      eb
        .selectFrom('containers')
        .select('code')
        .whereRef('containers.id', '=', 'orders.containerId')
        .as('containerCode'),
      eb
        .selectFrom('facilities')
        .select('name')
        .whereRef('facilities.id', '=', 'orders.facilityId')
        .as('facilityName'),
    ])
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  const ticket = await ticketOf(work, id);
  const events = await work.db
    .selectFrom('statusEvents')
    .leftJoin('users', 'users.id', 'statusEvents.byUserId')
    .selectAll('statusEvents')
    .select('users.name as byName')
    .where('orderId', '=', id)
    .orderBy('statusEvents.id')
    .execute();
  return { ...order, events, ticket, results: await resultsOf(work, id, ticket) };
}
