import { type Ageing, ageingOf, type LedgerEntry } from '@haulyard/core/billing/receivables';
import type { Debtor, receivablesApi } from '@haulyard/core/billing/receivables-api';
import type { OutputOf, ParsedInputOf } from '@haulyard/core/contract/endpoint';
import type { Page } from '@haulyard/core/contract/fields';
import { type RawBuilder, sql } from 'kysely';
import { paged } from '../database/paging';
import type { Work } from '../runtime/work';
import { inView } from './list-invoices';
import { billedCustomer } from './queries';
import { preferencesOf } from './settings';

type Api = typeof receivablesApi;
type Open = { dueDate: string; balance: number };

/** What is unsettled either way. It sums to the ledger's balance, and does not grow with the years. */
const openItems = sql<{ customerId: string; balance: number }>`(
  select customer_id, balance from invoices where status = 'sent'
  union all select customer_id, -unapplied from payments where unapplied > 0
)`.as('item');

const balance = sql<number>`coalesce(sum(balance), 0)::bigint`.as('balance');

export async function ageingFor({ db, today }: Work, customerId?: string): Promise<Ageing> {
  const open = await db
    .selectFrom('invoices')
    .select(['dueDate', balance])
    .where(inView('unpaid', today))
    .$if(Boolean(customerId), (all) => all.where('customerId', '=', customerId!))
    .groupBy('dueDate')
    .$castTo<Open>()
    .execute();
  return ageingOf(open, today);
}

export async function overview(work: Work): Promise<OutputOf<Api['overview']>> {
  const held = await work.db
    .selectFrom(openItems)
    .select(balance)
    .where('balance', '<', 0)
    .executeTakeFirstOrThrow();
  return { credit: 0 - held.balance, ageing: await ageingFor(work) };
}

export async function countWaiting({ db, today }: Work): Promise<OutputOf<Api['waiting']>> {
  const { rows } = await sql<OutputOf<Api['waiting']>>`select
    (select count(*) from invoices where ${inView('review', today)}) as to_review,
    (select count(*) from payments where status = 'pending' and source = 'bundled') as to_confirm`.execute(
    db,
  );
  return rows[0]!;
}

export async function listDebtors(
  { db, today }: Work,
  input: ParsedInputOf<Api['ageing']>,
): Promise<Page<Debtor>> {
  const accounts = db
    .selectFrom(openItems)
    .select(['customerId', balance])
    .groupBy('customerId')
    .as('account');
  const query = db
    .selectFrom(accounts)
    .selectAll()
    .select([
      sql<string>`(select name from customers where id = account.customer_id)`.as('customerName'),
      sql<Open[]>`(
        select coalesce(json_agg(json_build_object('due_date', due_date, 'balance', balance)), '[]') from invoices
        where customer_id = account.customer_id and ${inView('unpaid', today)})`.as('open'),
    ]);
  const page = await paged(query, { by: ['balance', 'customerId'], direction: 'desc' }, input);
  return { ...page, items: page.items.map((row) => ({ ...row, ageing: ageingOf(row.open, today) })) };
}

export async function accountOf(
  work: Work,
  { customerId }: { customerId: string },
): Promise<OutputOf<Api['account']>> {
  return {
    ...(await work.db
      .selectFrom(openItems)
      .select(balance)
      .where('customerId', '=', customerId)
      .executeTakeFirstOrThrow()),
    ageing: await ageingFor(work, customerId),
    billingEmail: (await billedCustomer(work, customerId)).billingEmail,
    preferences: await preferencesOf(work, customerId),
  };
}

export async function ledgerSum(
  { db }: Work,
  customerId: string,
  upTo: RawBuilder<boolean>,
): Promise<number> {
  const { total } = await db
    .selectFrom('ledgerEntries')
    .select(sql<number>`coalesce(sum(amount), 0)::bigint`.as('total'))
    .where('customerId', '=', customerId)
    .where(upTo)
    .executeTakeFirstOrThrow();
  return total;
}

export async function listLedger(
  work: Work,
  { customerId, ...input }: ParsedInputOf<Api['ledger']>,
): Promise<Page<LedgerEntry>> {
  const entries = work.db.selectFrom('ledgerEntries').selectAll().where('customerId', '=', customerId);
  const page = await paged(entries, { by: ['date', 'id'], direction: 'desc' }, input);
  const [newest] = page.items;
  let running = newest
    ? await ledgerSum(work, customerId, sql`(date, id) <= (${newest.date}, ${newest.id})`)
    : 0;
  const items = page.items.map((entry) => {
    const after = running;
    running -= entry.amount;
    return { ...entry, balance: after };
  });
  return { ...page, items };
}
