import { notFound } from '@haulyard/core/contract/errors';
import type { Insertable } from 'kysely';
import { moneyMoved } from '../accounting/queue';
import { lock } from '../database/locks';
import { owesLess } from '../payments/close-pages';
import type { Work } from '../runtime/work';
import type { BillingTables, InvoiceRow } from './tables';

export type NewEntry = Insertable<BillingTables['ledgerEntries']>;

/** Every issue, void, credit, payment, refund and bounce passes through here, once. */
export async function post(work: Work, ...entries: NewEntry[]): Promise<void> {
  await work.db.insertInto('ledgerEntries').values(entries).execute();
  await moneyMoved(work, entries);
  for (const entry of entries) {
    accountChanged(work, entry.customerId);
    if (entry.amount < 0) await owesLess(work, entry.customerId);
  }
}

export function accountChanged(work: Work, customerId: string): void {
  work.changed('invoices', undefined, { customerId });
  work.changed('payments', undefined, { customerId });
}

/** Whatever changes a customer's invoices or payments holds this first, so that such changes take turns. */
export async function lockAccounts(work: Work, ...customerIds: string[]): Promise<void> {
  for (const id of [...new Set(customerIds)].sort()) await lock(work, `account ${id.toLowerCase()}`);
}

/** Reads a record with its account locked. A merge may give it to another customer while this waits. */
export async function withAccountLocked<Row extends { customerId: string }>(
  work: Work,
  query: { executeTakeFirstOrThrow(error: () => Error): Promise<Row> },
): Promise<Row> {
  for (let locked: string | undefined; ;) {
    const row = await query.executeTakeFirstOrThrow(() => notFound());
    if (row.customerId === locked) return row;
    locked = row.customerId;
    await lockAccounts(work, locked);
  }
}

export function lockInvoice(work: Work, id: string): Promise<InvoiceRow> {
  return withAccountLocked(work, work.db.selectFrom('invoices').selectAll().where('id', '=', id));
}
