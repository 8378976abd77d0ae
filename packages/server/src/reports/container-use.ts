import { dateIn, daysBetween } from '@haulyard/core/calendar/dates';
import type { SheetRow } from '@haulyard/core/reports/api';
import { figuresOf } from '@haulyard/core/reports/figures';
import type { Range } from '@haulyard/core/reports/range';
import { NO_SUMS, type Sums } from '@haulyard/core/reports/sums';
import { type RawBuilder, sql } from 'kysely';
import type { Work } from '../runtime/work';
import type { Reading } from './reading';

export const outDuring = ({ from, to }: Range): RawBuilder<boolean> =>
  sql`(started_on <= ${to} and (status = 'active' or status = 'ended' and ended_on >= ${from}))`;

export const USE_SUMS = sql`
  sum(owned)::float8 as container_days, sum(rented)::float8 as days_out,
  sum(greatest(owned - rented, 0))::float8 as idle_days`;

/** A row for each size and day, from the first rental up to today. Rentals tell it for unnumbered containers too. */
export function containerDays({ company, today }: Work, { from, to }: Range): RawBuilder<unknown> {
  const stock = company.numbersContainers
    ? sql`select size, count(*) as owned from containers where not archived group by size`
    : sql`select size, owned from container_counts`;
  return sql`(
    with stays as (
      select size, greatest(started_on, ${from}) as first, ended_on, count(*) as many
      from rentals where ${outDuring({ from, to })} group by 1, 2, 3
    ), changes as (
      select size, date, sum(change) as change
      from stays, lateral (values (first, many), (ended_on + 1, -many)) as steps (date, change) group by 1, 2
    ), sizes as (
      select size, coalesce(owned, 0) as owned
      from (${stock}) as stock full join (select distinct size from stays) as rented using (size)
    ), calendar as (
      select ${from}::date + generate_series(0, ${daysBetween(from, to < today ? to : today)}::int) as date
    )
    select size, date, owned, sum(coalesce(change, 0)) over (partition by size order by date) as rented
    from sizes cross join calendar left join changes using (size, date)
    where date >= least(
      (select min(started_on) from rentals where status = 'active'),
      (select min(started_on) from rentals where status = 'ended'))
  )`;
}

export async function containerUseBySize(reading: Reading, range: Range): Promise<SheetRow[]> {
  const { rows } = await sql<Partial<Sums> & { size: number; owned: number }>`
    select size, owned, ${USE_SUMS} from ${containerDays(reading, range)} as days group by size, owned`.execute(
    reading.db,
  );
  return rows.map(({ size, owned, ...sums }) => ({
    id: String(size),
    cells: {
      name: `${size} yd`,
      owned,
      ...figuresOf(['containerUse', 'daysOut', 'idleDays'], { ...NO_SUMS, ...sums }, reading.basis),
    },
  }));
}

/** One that has never moved has no day to count from. */
export async function idleContainers({ db, company, today }: Work): Promise<SheetRow[]> {
  const inYard = await db
    .selectFrom('containers')
    .select(['id', 'code', 'size', 'movedAt'])
    .where((eb) => eb.and({ status: 'inYard', archived: false }))
    .execute();
  return inYard.map(({ id, code, size, movedAt }) => ({
    id,
    link: `/containers/${id}`,
    cells: {
      name: code,
      size: `${size} yd`,
      idleDays: movedAt && daysBetween(dateIn(company.timezone, movedAt), today),
    },
  }));
}
