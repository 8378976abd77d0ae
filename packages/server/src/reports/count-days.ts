import { addDays, momentAt } from '@haulyard/core/calendar/dates';
import { SERVICE_STEPS, ServiceType } from '@haulyard/core/orders/service';
import { windowBounds } from '@haulyard/core/orders/window';
import { type Range, split } from '@haulyard/core/reports/range';
import { type Measure, MEASURES } from '@haulyard/core/reports/sums';
import { type RawBuilder, sql } from 'kysely';
import type { Work } from '../runtime/work';

const COLLECTING = ServiceType.options.filter((service) => SERVICE_STEPS[service].collects);

/** A stop left open longer than this was forgotten, and its times say nothing. */
const LONGEST_SECONDS = 8 * 3600;

const FORMULAS: Record<Measure, RawBuilder<unknown>> = {
  entries: sql`1`,
  jobs: sql`completed::int`,
  unpriced: sql`(completed and not priced)::int`,
  onTime: sql`(completed and on_time)::int`,
  failures: sql`(not completed)::int`,
  revenue: sql`revenue`,
  drafted: sql`drafted`,
  tipping: sql`cost`,
  timedMinutes: sql`round(truck_seconds / 60)`,
  untimed: sql`(completed is not null and truck_seconds is null)::int`,
  laterTips: sql`(loaded and truck_seconds is not null and tipped_later)::int`,
  siteSeconds: sql`round(site_seconds)`,
  siteVisits: sql`(site_seconds is not null)::int`,
  loads: sql`loaded::int`,
  unweighed: sql`(loaded and net_kg is null)::int`,
  uncosted: sql`(loaded and cost is null)::int`,
  kg: sql`net_kg`,
  costedKg: sql`case when cost is not null then net_kg end`,
};
const measures = MEASURES.map((name) => sql.ref(name));

/** Replaces what is stored for these days with what the records now say. */
export async function countDays(work: Work, days: Range): Promise<void> {
  const { db } = work;
  const within = sql`date between ${days.from} and ${days.to}`;
  await sql`with gone as (delete from report_work where ${within}) delete from report_days where ${within}`.execute(
    db,
  );
  await sql`
    with stops as (${await stopsOn(work, days)}), charges as (${chargesOn(days)})
    insert into report_work (
      date, position, customer_id, site_id, order_id, invoice_id, size, truck_id, driver_id, fail_reason, material,
      facility_id, ${sql.join(measures)}
    )
    select date, row_number() over (partition by date order by completed_at, number, billed_order, invoice_id),
      customer_id, site_id, coalesce(stops.order_id, billed_order), invoice_id, coalesce(stops.size, charges.size),
      case when completed is null then charges.truck_id else stops.truck_id end, driver_id, fail_reason, material,
      facility_id, ${sql.join(MEASURES.map((name) => sql`coalesce(${FORMULAS[name]}, 0)`))}
    from stops full join charges using (date, customer_id, billed_order)`.execute(db);
  await sql`
    insert into report_days (
      summed_by, date, position, size, truck_id, driver_id, fail_reason, material, facility_id, ${sql.join(measures)}
    )
    select case 0 when grouping(size) then 'size' when grouping(truck_id) then 'truck'
        when grouping(driver_id) then 'driver' when grouping(fail_reason) then 'reason' else 'load' end,
      date, row_number() over (), size, truck_id, driver_id, fail_reason, material, facility_id,
      ${sql.join(measures.map((name) => sql`sum(${name})`))}
    from report_work where ${within}
    group by date, grouping sets (size, truck_id, driver_id, fail_reason, (material, facility_id))
    order by 1, date`.execute(db);
}

async function stopsOn({ db, company: { timezone } }: Work, days: Range): Promise<RawBuilder<unknown>> {
  const midnights = split(days, 'day').map(({ from }) => momentAt(timezone, from));
  const accepted = sql<boolean>`standing = 'accepted'
    and completed_at >= ${midnights[0]} and completed_at < ${momentAt(timezone, addDays(days.to, 1))}`;
  // Days and windows are worked out here, since PostgreSQL's list of time zones need not match ours.
  const slots = await db
    .selectFrom('stopResults')
    .innerJoin('orders', 'orders.id', 'stopResults.orderId')
    .select(['requestedDate', 'window'])
    .distinct()
    .where(accepted)
    .execute();
  const windows = slots.map((slot) => ({
    day: slot.requestedDate,
    name: slot.window,
    ...windowBounds(slot, timezone),
  }));
  const secondsSince = (moment: RawBuilder<unknown>): RawBuilder<unknown> => sql`(
    select seconds from extract(epoch from completed_at - ${moment}) as seconds
    where seconds between 0 and ${LONGEST_SECONDS})`;
  // Rebooking clears an order's times, so a failed attempt's start is found in its history.
  const failedStart = sql`(
    select case when "to" = 'enRoute' then at end from status_events
    where order_id = orders.id and "to" <> 'onSite'
      and id < (select min(id) from status_events where order_id = orders.id and "to" = 'failed' and at = completed_at)
    order by id desc limit 1)`;

  return sql`
    select date, completed_at, orders.number, completed, loaded, customer_id, site_id, size, result.order_id, result.truck_id,
      driver_id, fail_reason, tickets.facility_id, net_kg, cost, quote is not null as priced,
      case when loaded then coalesce(tickets.material, result.material) end as material,
      coalesce(tipped_at > completed_at, true) as tipped_later,
      coalesce(arrived_at, completed_at) >= opens and coalesce(arrived_at, completed_at) < closes as on_time,
      ${secondsSince(sql`case when completed then started_at else ${failedStart} end`)} as truck_seconds,
      ${secondsSince(sql`case when completed then arrived_at end`)} as site_seconds,
      case row_number() over (partition by date, result.order_id order by completed desc, completed_at desc)
        when 1 then result.order_id end as billed_order
    from stop_results as result
      join orders on orders.id = result.order_id
      cross join lateral (
        select ${days.from}::date + width_bucket(completed_at, ${midnights}::timestamptz[]) - 1 as date,
          outcome = 'completed' as completed, outcome = 'completed' and service_type = any(${COLLECTING}) as loaded
      ) as stop
      left join tickets on tickets.order_id = result.order_id and loaded
      left join jsonb_to_recordset(${JSON.stringify(windows)})
        as slot (day date, name text, opens timestamptz, closes timestamptz)
        on slot.day = requested_date and slot.name = "window"
    where ${accepted}`;
}

/** A credit's lines carry the day of the work that they lower, so it lands there. */
function chargesOn({ from, to }: Range): RawBuilder<unknown> {
  return sql`
    select service_date as date, invoices.customer_id, line.order_id as billed_order,
      case when line.order_id is null then invoice_id end as invoice_id,
      coalesce(orders.size, (select size from rentals where id = line.rental_id)) as size,
      case when orders.status = 'completed' then orders.truck_id end as truck_id,
      sum(amount) filter (where invoices.status <> 'draft') as revenue,
      sum(amount) filter (where invoices.status = 'draft') as drafted
    from invoice_lines as line
      join invoices on invoices.id = invoice_id
      left join orders on orders.id = line.order_id
    where service_date between ${from} and ${to} and invoices.kind in ('invoice', 'credit') and invoices.status <> 'void'
    group by 1, 2, 3, 4, 5, 6`;
}
