import { minorDigits, times, toDecimal } from '@haulyard/core/money/money';
import type { Updateable } from 'kysely';
import type { Services } from '../runtime/services';
import { type Transact, transactIn } from '../runtime/transact';
import type { Work } from '../runtime/work';
import { QuickBooks } from './quickbooks/client';
import { Disconnected } from './quickbooks/faults';
import type { AccountingTables, ConnectionRow, SyncRow } from './tables';

/** A company's books on both sides. No transaction stays open while QuickBooks is called. */
export interface Session {
  books: QuickBooks;
  connection: ConnectionRow;
  company: Work['company'];
  transact: Transact;
  toMajor(amount: number): number;
  toMinor(amount: number): number;
}

export type SyncKey = Pick<SyncRow, 'kind' | 'recordId'>;

export function connectionOf({ db }: Work): Promise<ConnectionRow | undefined> {
  return db.selectFrom('accountingConnections').selectAll().executeTakeFirst();
}

export async function liveConnection(work: Work): Promise<ConnectionRow> {
  const connection = await connectionOf(work);
  if (connection?.status !== 'connected') throw new Disconnected();
  return connection;
}

export function openSession(services: Services, companyId: string): Promise<Session> {
  const transact = transactIn(services, companyId);
  return transact(async (work) => {
    const { company } = work;
    const connection = await liveConnection(work);
    return {
      books: new QuickBooks(services, companyId, connection.realmId),
      connection,
      company,
      transact,
      toMajor: (amount) => Number(toDecimal(amount, company.currency)),
      toMinor: (amount) => times(10 ** minorDigits(company.currency), amount),
    };
  });
}

export async function saveConnection(
  work: Work,
  edit: Updateable<AccountingTables['accountingConnections']>,
): Promise<void> {
  await work.db.updateTable('accountingConnections').set(edit).execute();
  work.changed('accounting');
}

export async function saveSync(
  { db }: Work,
  { kind, recordId }: SyncKey,
  edit: Updateable<AccountingTables['accountingSyncs']>,
): Promise<void> {
  await db
    .insertInto('accountingSyncs')
    .values({ state: 'synced', ...edit, kind, recordId })
    .onConflict((clash) => clash.columns(['companyId', 'recordId', 'kind']).doUpdateSet(edit))
    .execute();
}

export function syncsChanged(work: Work): void {
  work.changed('accounting');
  work.changed('invoices');
}
