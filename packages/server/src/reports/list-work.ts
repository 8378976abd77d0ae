import type { Page } from '@haulyard/core/contract/fields';
import { jobName } from '@haulyard/core/orders/service';
import type { SheetQuery, SheetRow } from '@haulyard/core/reports/api';
import { figuresOf, isFigure } from '@haulyard/core/reports/figures';
import { NO_KEY, SHEETS } from '@haulyard/core/reports/sheets';
import { type RawBuilder, type Selectable, sql } from 'kysely';
import { paged } from '../database/paging';
import { GROUPINGS, SITE_NAME } from './groups';
import type { Reading } from './reading';
import { stored, sumsIn } from './stored';
import type { ReportTables } from './tables';

export type PageQuery = SheetQuery & { cursor?: string; limit: number };

type WorkRow = Selectable<ReportTables['reportWork']> & { fate?: string | null };

/** The rows behind the figures: jobs with their margin, stops, or loads. */
export async function listWork(
  reading: Reading,
  query: PageQuery,
  narrowing?: RawBuilder<boolean>,
): Promise<Page<SheetRow>> {
  const { sheet, from, to, by, key, only, sort = 'date', ascending } = query;
  const { db, basis } = reading;
  // Only its order matters, so it is kept whole by counting in sixtieths.
  const margin = sql`(revenue + drafted - tipping) * 60 - ${basis.hourlyCost}::bigint
    * (timed_minutes + untimed * ${basis.untimedMinutes}::int + later_tips * ${basis.tippingMinutes}::int)`;
  const conditions = [
    sql<boolean>`date between ${from} and ${to}`,
    narrowing,
    sheet === 'loads' && GROUPINGS.material.among,
    sheet === 'stops' && GROUPINGS.driver.among,
    by && sql<boolean>`coalesce(${sql.ref(GROUPINGS[by].column)}::text, ${NO_KEY}) = ${key ?? NO_KEY}`,
    only && (only === 'late' ? sql<boolean>`jobs > on_time` : sql<boolean>`${sql.ref(only)} <> 0`),
  ].filter((condition) => !!condition);
  const { rows } = stored(reading, 'reportWork', SHEETS[sheet].fields.filter(isFigure));
  const page = await paged(
    db
      .selectFrom(sql<WorkRow>`(select *, ${margin} as margin from ${rows} as work)`.as('work'))
      .selectAll()
      .where((eb) => eb.and(conditions)),
    { by: [...new Set([sort, 'date', 'position'])], direction: ascending ? 'asc' : 'desc' },
    query,
  );
  return { ...page, items: await describe(reading, page.items, query) };
}

/** Names are looked up for one page only, after it has been chosen. */
async function describe({ db, basis }: Reading, rows: WorkRow[], { sheet }: SheetQuery): Promise<SheetRow[]> {
  const ids = ['orderId', 'invoiceId', 'customerId', 'siteId', 'truckId', 'driverId', 'facilityId'] as const;
  const listed = sql<Pick<WorkRow, (typeof ids)[number]> & { place: number }>`(
    select * from unnest(${sql.join(ids.map((id) => sql`${rows.map((row) => row[id])}::uuid[]`))})
    with ordinality as listed (${sql.join(ids.map((id) => sql.ref(id)))}, place))`;
  const details = await db
    .selectFrom(listed.as('work'))
    .leftJoin('orders', 'orders.id', 'work.orderId')
    .leftJoin('tickets', 'tickets.orderId', 'work.orderId')
    .leftJoin('invoices', 'invoices.id', 'work.invoiceId')
    .leftJoin('customers', 'customers.id', 'work.customerId')
    .leftJoin('sites', 'sites.id', 'work.siteId')
    .leftJoin('trucks', 'trucks.id', 'work.truckId')
    .leftJoin('users', 'users.id', 'work.driverId')
    .leftJoin('facilities', 'facilities.id', 'work.facilityId')
    .select([
      'orders.serviceType',
      'customers.name as customer',
      'trucks.name as truck',
      'users.name as driver',
    ])
    .select([
      'tickets.number as ticket',
      SITE_NAME.as('site'),
      sql<string | null>`coalesce(orders.number::text, invoices.number)`.as('number'),
      sql<string | null>`coalesce(facilities.name, tickets.disposal_site)`.as('facility'),
    ])
    .orderBy('work.place')
    .execute();
  const figures = SHEETS[sheet].fields.filter(isFigure);
  return rows.map((row, index) => {
    const { serviceType, ...named } = details[index]!;
    return {
      id: `${row.date} ${row.position}`,
      link: row.orderId ? `/orders/${row.orderId}` : `/invoices/${row.invoiceId}`,
      cells: {
        ...named,
        date: row.date,
        job: jobOf(row, serviceType && jobName({ serviceType, size: row.size! })),
        result: row.failures ? `Failed: ${row.failReason}` : row.onTime ? 'On time' : 'Outside its window',
        material: row.material,
        fate: row.unweighed ? 'No weight yet' : (row.fate ?? null),
        ...figuresOf(figures, sumsIn(row), basis),
        ...(row.uncosted > 0 && { tipping: null }),
      },
    };
  });
}

function jobOf({ jobs, failures, size }: WorkRow, haul: string | null): string {
  if (!haul) return size ? `Rent, ${size} yd` : 'Other charges';
  return jobs ? haul : `${haul}, ${failures ? 'failed' : 'charges'}`;
}
