import { type MonthEnd, monthEndFileName, summariesOf } from '@haulyard/core/billing/month-end';
import type { JournalEntry } from '@haulyard/core/billing/receivables';
import type { receivablesApi } from '@haulyard/core/billing/receivables-api';
import { addDays, momentAt } from '@haulyard/core/calendar/dates';
import type { ParsedInputOf } from '@haulyard/core/contract/endpoint';
import type { Page } from '@haulyard/core/contract/fields';
import { toDecimal } from '@haulyard/core/money/money';
import type { Range } from '@haulyard/core/reports/range';
import { sql } from 'kysely';
import { paged } from '../database/paging';
import { type CsvCell, csvDownload } from '../exports/csv';
import type { Sendable } from '../http/route';
import type { Work } from '../runtime/work';

/** What a ledger `entry` does to the sale of its invoice: adds it, takes it back, or for anything else null. */
const SIGN = sql`case when invoices.kind in ('invoice', 'credit') then case entry.kind when 'void' then -1 else 1 end end`;

/** One statement, so that its sums agree with each other while work goes on. */
export async function monthEnd({ db, company }: Work, { from, to }: Range): Promise<MonthEnd> {
  const { rows } = await sql<MonthEnd>`
    with entries as (
      select entry.amount, entry.invoice_id, entry.payment_id, invoices.taxes, ${SIGN} as sign,
        coalesce(invoices.kind, case entry.kind when 'payment' then 'payment' else 'return' end) as movement
      from ledger_entries entry left join invoices on invoices.id = entry.invoice_id
      where date between ${from} and ${to}
    ), sold as (
      select line.kind, sign * line.amount as amount, line.taxes = '[]' as untaxed
      from entries join invoice_lines line using (invoice_id) where sign is not null
    ), taxes as (
      select name, trim_scale(rate)::text as rate, sum(sign * base) as base, sum(sign * tax.amount) as amount
      from entries, jsonb_to_recordset(entries.taxes) as tax (name text, rate numeric, base bigint, amount bigint)
      group by name, tax.rate
    ), receipts as (
      select method, coalesce(-sum(entries.amount) filter (where movement = 'payment'), 0) as received,
        coalesce(sum(entries.amount) filter (where movement = 'return'), 0) as returned
      from entries join payments on payments.id = payment_id group by method
    )
    select
      (select coalesce(sum(amount), 0)::bigint from ledger_entries where date < ${from}) as owed_at_start,
      (select coalesce(json_object_agg(movement, amount), '{}')
        from (select movement, sum(amount) as amount from entries group by 1) as sums) as movements,
      (select coalesce(json_object_agg(kind, amount), '{}')
        from (select kind, sum(amount) as amount from sold group by 1) as sums) as sales,
      (select coalesce(json_agg(taxes order by name, rate), '[]') from taxes) as taxes,
      (select coalesce(sum(amount), 0)::bigint from sold where untaxed) as untaxed,
      (select coalesce(json_agg(receipts order by received desc, method), '[]') from receipts) as receipts,
      (select coalesce(sum(amount), 0)::bigint from invoices join invoice_lines on invoice_id = invoices.id
        where status = 'draft' and service_date <= ${to}) as drafted,
      (select count(*) from invoice_reviews review join orders on orders.id = order_id
        where review.kind = 'price' and ended_at < ${momentAt(company.timezone, addDays(to, 1))}) as unpriced`.execute(
    db,
  );
  return rows[0]!;
}

/** The screen's tables, and what each customer owed at the end. */
export async function monthEndCsv(work: Work, range: Range): Promise<Sendable> {
  const { country, currency } = work.company;
  const money = (amount: number | null): CsvCell => (amount === null ? null : toDecimal(amount, currency));
  const summaries = summariesOf(await monthEnd(work, range), country);
  const { rows: debtors } = await sql<{ name: string; balance: number }>`
    select name, balance from customers join (
      select customer_id as id, sum(amount)::bigint as balance from ledger_entries where date <= ${range.to} group by 1
    ) as owed using (id) where balance <> 0 order by sort_name`.execute(work.db);
  return csvDownload(monthEndFileName(range), [
    ...summaries.flatMap(({ title, headings, rows }) => [
      [title, ...headings.slice(1)],
      ...rows.map(({ label, amounts }) => [label, ...amounts.map(money)]),
      [],
    ]),
    [`Owed on ${range.to}`, 'Amount'],
    ...debtors.map(({ name, balance }) => [name, money(balance)]),
  ]);
}

export function listJournal(
  { db }: Work,
  { from, to, ...page }: ParsedInputOf<typeof receivablesApi.journal>,
): Promise<Page<JournalEntry>> {
  const entries = db
    .selectFrom('ledgerEntries as entry')
    .leftJoin('invoices', 'invoices.id', 'entry.invoiceId')
    .selectAll('entry')
    .select([
      sql<string>`(select name from customers where id = entry.customer_id)`.as('customerName'),
      sql<number | null>`${SIGN} * subtotal`.as('sales'),
      sql<number | null>`${SIGN} * tax`.as('tax'),
    ])
    .where((eb) => eb.between('date', from, to));
  return paged(entries, { by: ['entry.date', 'entry.id'], direction: 'asc' }, page);
}
