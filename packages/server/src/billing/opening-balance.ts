import { randomUUID } from 'node:crypto';
import { charge } from '@haulyard/core/billing/charge';
import { invoiceTitle, NUMBER_PREFIXES } from '@haulyard/core/billing/invoice';
import { sql } from 'kysely';
import { nextNumber } from '../database/counters';
import type { Work } from '../runtime/work';
import { applyCredit } from './allocations';
import { lockAccounts, post } from './ledger';

const SUMMARY = 'Balance brought forward';

/**
 * What customers owed, or were owed if negative, before Haulyard: up to 1,000 at once, one each. It can be paid, and is
 * neither revenue nor taxed.
 */
export async function addOpeningBalances(
  work: Work,
  balances: { customerId: string; amount: number }[],
  date = work.today,
): Promise<void> {
  const { db } = work;
  const rows = balances.filter(({ amount }) => amount !== 0).map((row) => ({ ...row, id: randomUUID() }));
  if (rows.length === 0) return;
  // PostgreSQL holds only a few thousand locks, so only accounts that have something to offset take one.
  const { rows: inUse } = await sql<{ id: string }>`
    select id from unnest(${rows.map(({ customerId }) => customerId)}::uuid[]) as account (id)
    where exists (select from ledger_entries where customer_id = account.id offset 0)`.execute(db);
  await lockAccounts(work, ...inUse.map(({ id }) => id));

  await db
    .insertInto('invoices')
    .values(
      rows.map(({ id, customerId, amount }) => ({
        id,
        customerId,
        kind: 'opening',
        summary: SUMMARY,
        subtotal: amount,
        total: amount,
      })),
    )
    .execute();
  await db
    .insertInto('invoiceLines')
    .values(
      rows.map(({ id, amount }) => ({
        ...charge('other', SUMMARY, amount),
        invoiceId: id,
        serviceDate: date,
      })),
    )
    .execute();
  const first = await nextNumber(work, 'opening', rows.length);
  const numbers = rows.map((_, index) => `${NUMBER_PREFIXES.opening}-${first + index}`);
  await sql`
    update invoices set number = given.number, status = 'sent', balance = total, issued_on = ${date},
      due_date = case when total > 0 then ${date}::date end, bill_to = (select name from customers where id = customer_id)
    from unnest(${rows.map(({ id }) => id)}::uuid[], ${numbers}::text[]) as given (id, number)
    where invoices.id = given.id and invoices.id = any(${rows.map(({ id }) => id)}::uuid[])`.execute(db);
  await post(
    work,
    ...rows.map(({ id, customerId, amount }, index) => ({
      kind: 'issue' as const,
      customerId,
      invoiceId: id,
      date,
      label: invoiceTitle({ kind: 'opening', number: numbers[index]! }),
      amount,
    })),
  );
  for (const { id } of inUse) await applyCredit(work, id);
}
