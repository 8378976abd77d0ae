import type { OutputOf, ParsedInputOf } from '@haulyard/core/contract/endpoint';
import type { Page } from '@haulyard/core/contract/fields';
import type { recurringApi, RecurringService } from '@haulyard/core/recurring/api';
import { type Holiday, nextVisits } from '@haulyard/core/recurring/visits';
import { type RawBuilder, type SelectQueryBuilder, sql } from 'kysely';
import { jsonObjectFrom } from 'kysely/helpers/postgres';
import { paged } from '../database/paging';
import type { Database } from '../database/tables';
import type { Work } from '../runtime/work';

type Described = Omit<RecurringService, 'nextOn'>;

export function notEnded({ today }: Work): RawBuilder<boolean> {
  return sql`(ends_on is null or ends_on >= ${today})`;
}

export function listHolidays({ db }: Work): Promise<OutputOf<typeof recurringApi.holidays>> {
  return db.selectFrom('holidays').selectAll().orderBy('date').execute();
}

function selectServices({ db }: Work): SelectQueryBuilder<Database, 'recurringServices', Described> {
  return db
    .selectFrom('recurringServices')
    .selectAll('recurringServices')
    .select((eb) => [
      sql<string>`(select name from customers where customers.id = recurring_services.customer_id)`.as(
        'customerName',
      ),
      jsonObjectFrom(
        eb
          .selectFrom('sites')
          .select(['label', 'address'])
          .whereRef('sites.id', '=', 'recurringServices.siteId'),
      )
        .$notNull()
        .as('site'),
      eb
        .selectFrom('trucks')
        .select('name')
        .whereRef('trucks.id', '=', 'recurringServices.truckId')
        .as('truckName'),
    ]);
}

function withNextVisit(work: Work, service: Described, holidays: Holiday[]): RecurringService {
  return { ...service, nextOn: nextVisits(service, holidays, work.today, 1)[0]?.date ?? null };
}

export async function listRecurring(
  work: Work,
  { customerId, ended, ...page }: ParsedInputOf<typeof recurringApi.list>,
): Promise<Page<RecurringService>> {
  let query = selectServices(work).where(notEnded(work), '=', !ended);
  if (customerId) query = query.where('customerId', '=', customerId);
  const { items, nextCursor } = await paged(query, { by: ['createdAt', 'id'], direction: 'desc' }, page);
  const holidays = await listHolidays(work);
  return { items: items.map((service) => withNextVisit(work, service, holidays)), nextCursor };
}

export async function getRecurring(
  work: Work,
  { id }: { id: string },
): Promise<OutputOf<typeof recurringApi.get>> {
  const service = await selectServices(work).where('id', '=', id).executeTakeFirstOrThrow();
  const orders = await work.db
    .selectFrom('recurringVisits')
    .innerJoin('orders', 'orders.id', 'recurringVisits.orderId')
    .select(['orders.id', 'number', 'serviceType', 'requestedDate', 'status'])
    .where('serviceId', '=', id)
    .orderBy('dueOn', 'desc')
    .limit(30)
    .execute();
  return { ...withNextVisit(work, service, await listHolidays(work)), orders };
}
