import type { Page } from '@haulyard/core/contract/fields';
import type { SheetRow } from '@haulyard/core/reports/api';
import { figuresOf } from '@haulyard/core/reports/figures';
import { sql } from 'kysely';
import { paged } from '../database/paging';
import { outDuring } from './container-use';
import { SITE_NAME } from './groups';
import type { PageQuery } from './list-work';
import type { Reading } from './reading';
import { sumsIn } from './stored';

/** The rows behind distance and truck emissions. */
export async function listDistances({ db, basis }: Reading, query: PageQuery): Promise<Page<SheetRow>> {
  const { from, to, by, key, ascending } = query;
  const days = db
    .selectFrom('truckDistances')
    .innerJoin('trucks', 'trucks.id', 'truckId')
    .select(['date', 'truckId', 'name', 'meters'])
    .where((eb) => eb.between('date', from, to))
    .where('meters', '>', 0)
    .$if(by === 'truck', (all) => all.where(sql<boolean>`truck_id::text = ${key}`));
  const page = await paged(days, { by: ['date', 'truckId'], direction: ascending ? 'asc' : 'desc' }, query);
  const items = page.items.map(({ date, truckId, name, meters }) => ({
    id: `${date} ${truckId}`,
    link: `/fleet/${truckId}/replay?date=${date}`,
    cells: { date, truck: name, ...figuresOf(['distance', 'emitted'], sumsIn({ meters }), basis) },
  }));
  return { ...page, items };
}

/** The rows behind container use. */
export async function listRentals({ db, today }: Reading, query: PageQuery): Promise<Page<SheetRow>> {
  const { from, by, key, ascending } = query;
  const to = query.to < today ? query.to : today;
  if (to < from) return { items: [], nextCursor: null };
  const rentals = db
    .selectFrom('rentals')
    .select(['id', 'size', 'startedOn', 'endedOn'])
    .select([
      sql<string>`(select name from customers where id = customer_id)`.as('customer'),
      sql<string>`(select ${SITE_NAME} from sites where id = site_id)`.as('site'),
      sql<number>`least(ended_on, ${to}) - greatest(started_on, ${from}) + 1`.as('daysOut'),
    ])
    .where(outDuring({ from, to }))
    .$if(by === 'size', (all) => all.where(sql<boolean>`size::text = ${key}`));
  const page = await paged(
    rentals,
    { by: ['startedOn', 'id'], direction: ascending ? 'asc' : 'desc' },
    query,
  );
  const items = page.items.map(({ id, size, startedOn, endedOn, customer, site, daysOut }) => ({
    id,
    link: `/rentals/${id}`,
    cells: { from: startedOn, to: endedOn, customer, site, size: `${size} yd`, daysOut },
  }));
  return { ...page, items };
}
