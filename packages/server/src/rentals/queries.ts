import type { OutputOf, ParsedInputOf } from '@haulyard/core/contract/endpoint';
import type { Page } from '@haulyard/core/contract/fields';
import { OPEN } from '@haulyard/core/orders/lifecycle';
import type { Rental, rentalsApi } from '@haulyard/core/rentals/api';
import { type RawBuilder, type SelectQueryBuilder, sql } from 'kysely';
import { jsonArrayFrom, jsonObjectFrom } from 'kysely/helpers/postgres';
import { type Keyset, paged } from '../database/paging';
import type { Database } from '../database/tables';
import type { UserWork, Work } from '../runtime/work';
import { matching } from '../search/matching';
import type { RentalRow } from './tables';

const ORDER_COLUMNS = ['orders.id', 'number', 'serviceType', 'requestedDate', 'orders.status'] as const;

function daysLeft(work: Work): RawBuilder<number | null> {
  return sql`case when rentals.status = 'active' then nullif(included_days, 0) - (${work.today}::date - started_on) end`;
}

function overdue(work: Work): RawBuilder<boolean> {
  return sql`(coalesce(${daysLeft(work)} < 0, false) and not exists (
    select from orders where rental_id = rentals.id and service_type = 'pickup' and orders.status = any(${OPEN})
  ))`;
}

function selectRentals(work: Work): SelectQueryBuilder<Database, 'rentals', RentalRow & Rental> {
  return work.db
    .selectFrom('rentals')
    .selectAll('rentals')
    .select((eb) => [
      sql<string>`(select name from customers where customers.id = rentals.customer_id)`.as('customerName'),
      jsonObjectFrom(eb.selectFrom('sites').selectAll().whereRef('sites.id', '=', 'rentals.siteId'))
        .$notNull()
        .as('site'),
      eb
        .selectFrom('containers')
        .select('code')
        .whereRef('containers.id', '=', 'rentals.containerId')
        .as('containerCode'),
      jsonArrayFrom(
        eb
          .selectFrom('orders')
          .select(ORDER_COLUMNS)
          .whereRef('rentalId', '=', 'rentals.id')
          .where('orders.status', 'in', OPEN)
          .orderBy('requestedDate')
          .orderBy('number'),
      ).as('openOrders'),
      sql<number | null>`coalesce(ended_on, ${work.today}) - started_on`.as('daysOut'),
      daysLeft(work).as('daysLeft'),
      overdue(work).as('overdue'),
    ]);
}

const KEYSETS: Record<'active' | 'booked' | 'ended', Keyset> = {
  active: { by: ['startedOn', 'id'], direction: 'asc' },
  booked: { by: ['createdAt', 'id'], direction: 'asc' },
  ended: { by: ['endedOn', 'id'], direction: 'desc' },
};

export function listRentals(
  work: UserWork,
  input: ParsedInputOf<typeof rentalsApi.list>,
): Promise<Page<Rental>> {
  const customerId = work.actor.customerId ?? input.customerId;
  let query = selectRentals(work).where('status', '=', input.status);
  if (customerId) query = query.where('customerId', '=', customerId);
  if (input.siteId) query = query.where('siteId', '=', input.siteId);
  if (input.size) query = query.where('size', '=', input.size);
  const { q } = input;
  if (q)
    query = query.where(({ or }) =>
      or([
        matching('customerId', 'customers', q),
        matching('siteId', 'sites', q),
        matching('containerId', 'containers', q),
      ]),
    );
  if (input.overdue) query = query.where(overdue(work));
  return paged(query, KEYSETS[input.status], input);
}

export async function getRental(
  work: Work,
  { id }: { id: string },
): Promise<OutputOf<typeof rentalsApi.get>> {
  const rental = await selectRentals(work).where('id', '=', id).executeTakeFirstOrThrow();
  const orders = await work.db
    .selectFrom('orders')
    .select(ORDER_COLUMNS)
    .where('rentalId', '=', id)
    .orderBy('requestedDate', 'desc')
    .orderBy('number', 'desc')
    .execute();
  return { ...rental, orders };
}

export function countRentals(work: Work): Promise<OutputOf<typeof rentalsApi.counts>> {
  return work.db
    .selectFrom('rentals')
    .select(({ fn }) => [
      fn.countAll<number>().filterWhere('status', '=', 'active').as('active'),
      fn.countAll<number>().filterWhere('status', '=', 'booked').as('booked'),
      fn.countAll<number>().filterWhere(overdue(work)).as('overdue'),
    ])
    .where('status', 'in', ['active', 'booked'])
    .executeTakeFirstOrThrow();
}
