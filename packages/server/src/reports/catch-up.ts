import { addDays, dateIn } from '@haulyard/core/calendar/dates';
import type { Range } from '@haulyard/core/reports/range';
import { sql } from 'kysely';
import { lock } from '../database/locks';
import { forEachCompany, type Schedule } from '../jobs/job';
import type { Services } from '../runtime/services';
import { inCompany, type Work } from '../runtime/work';
import { countDays } from './count-days';

const DAYS_AT_ONCE = 14;
const ALL_TIME: Range = { from: '1900-01-01', to: '2300-01-01' };

/**
 * Counts again each day of `range` that the database's triggers have marked. It commits a few days at a time, so a
 * request that runs out of time leaves less for the next.
 */
export async function catchUp(
  transact: (operation: (work: Work) => Promise<string | null>) => Promise<string | null>,
  { from, to }: Range,
): Promise<void> {
  // Never turning back, so that work which keeps arriving cannot hold a report up.
  for (let last: string | null = to; last;) {
    const rest: Range = { from, to: last };
    last = await transact((work) => countLatest(work, rest));
  }
}

export function catchUpCompany(services: Services, companyId: string): Promise<void> {
  return catchUp((operation) => inCompany(services, companyId, operation), ALL_TIME);
}

/** Leaves little to count when a report is opened. */
export const keepCounting: Schedule = {
  name: 'countReportDays',
  cron: '*/10 * * * *',
  run: (services) => forEachCompany(services, (companyId) => catchUpCompany(services, companyId)),
};

/** Gives the day before those that it counted, or null if none was stale. */
async function countLatest(work: Work, { from, to }: Range): Promise<string | null> {
  const { db, company } = work;
  const stale = await sql`
    select where exists (select from report_marks where date is null or date between ${from} and ${to})
      or not exists (select from report_zones where timezone = ${company.timezone})`.execute(db);
  if (stale.rows.length === 0) return null;

  await lock(work, 'reports');
  await markAllInNewZone(work);
  await dateMarks(work);
  // Marks go before the records are read, so a write that commits in between keeps its own.
  const { rows } = await sql<Range>`
    with taken as (
      delete from report_marks where date between ${from} and ${to}
        and date > (select max(date) from report_marks where date between ${from} and ${to}) - ${DAYS_AT_ONCE}::int
      returning date
    )
    select min(date) as "from", max(date) as "to" from taken having count(*) > 0`.execute(db);
  if (!rows[0]) return null;
  await countDays(work, rows[0]);
  return addDays(rows[0].from, -1);
}

async function markAllInNewZone({ db, company: { timezone } }: Work): Promise<void> {
  const moved = await db
    .insertInto('reportZones')
    .values({ timezone })
    .onConflict((clash) =>
      clash.column('companyId').doUpdateSet({ timezone }).where('reportZones.timezone', '!=', timezone),
    )
    .returning('timezone')
    .executeTakeFirst();
  if (!moved) return;
  // No zone is a whole day from UTC.
  await sql`
    insert into report_marks (date)
    select generate_series(min(first), max(last), '1 day') from (
      select min(completed_at)::date - 1, max(completed_at)::date + 1 from stop_results where standing = 'accepted'
      union all select min(service_date), max(service_date) from invoice_lines
      union all select min(date), max(date) from report_work
    ) as spans (first, last)`.execute(db);
}

/** Turns the marks that name a moment into marks of the company's dates. */
async function dateMarks({ db, company }: Work): Promise<void> {
  const { rows } = await sql<{ first: string; last: string }>`
    with taken as (delete from report_marks where date is null returning at)
    select min(at) as first, max(at) as last from taken
    group by date_bin('12 hours', at, 'epoch')`.execute(db);
  const dates = rows.flatMap(({ first, last }) => [first, last]).map((at) => dateIn(company.timezone, at));
  await sql`insert into report_marks (date) select distinct unnest(${dates}::date[])`.execute(db);
}
