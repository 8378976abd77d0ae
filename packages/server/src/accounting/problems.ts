import type { accountingApi, Fix, SyncProblem } from '@haulyard/core/accounting/api';
import { formatFor } from '@haulyard/core/company/format';
import type { ParsedInputOf } from '@haulyard/core/contract/endpoint';
import { conflict } from '@haulyard/core/contract/errors';
import { sql } from 'kysely';
import { audit } from '../audit/audit';
import type { Work } from '../runtime/work';
import { startSync } from './queue';
import { liveConnection, saveConnection, syncsChanged } from './session';
import type { SyncRow } from './tables';

export async function listProblems(
  { db, company }: Work,
  { recordId }: { recordId?: string },
): Promise<SyncProblem[]> {
  const rows = await db
    .selectFrom('accountingSyncs as sync')
    .leftJoin('invoices', 'invoices.id', 'recordId')
    .leftJoin('payments', 'payments.id', 'recordId')
    .innerJoin('customers', (join) =>
      join.on('customers.id', '=', sql`coalesce(invoices.customer_id, payments.customer_id, record_id)`),
    )
    .select(['sync.kind', 'recordId', 'error', 'fix', 'invoices.number', 'payments.amount'])
    .select(['customers.id as customerId', 'customers.name as customerName'])
    .where((eb) => eb.and({ state: 'error', recordId }))
    .orderBy('sync.position')
    .limit(100)
    .execute();
  return rows.map(({ number, amount, error, fix, ...row }) => ({
    ...row,
    title: number ?? (amount ? `Payment of ${formatFor(company).money(amount)}` : 'Customer'),
    error: error!,
    fix: fix!,
  }));
}

export async function failPending(work: Work, error: string, fix: Fix): Promise<void> {
  await work.db
    .updateTable('accountingSyncs')
    .set({ state: 'error', error, fix })
    .where('state', '=', 'pending')
    .execute();
  syncsChanged(work);
}

/** What was waiting is kept, and shows why it has stopped. */
export async function endConnection(work: Work, status: 'expired' | 'disconnected'): Promise<void> {
  await work.db
    .updateTable('accountingConnections')
    .set({ status, retryAt: null })
    .where('status', '=', 'connected')
    .execute();
  await failPending(work, 'QuickBooks was disconnected before this was synced.', 'reconnect');
}

/** Queues the failed records that fit `only` again, and syncs both ways without waiting out a back-off. */
export async function syncNow(
  work: Work,
  only: Partial<Pick<SyncRow, 'recordId' | 'fix'>> = {},
): Promise<void> {
  await liveConnection(work);
  await work.db
    .updateTable('accountingSyncs')
    .set((eb) => ({ state: 'pending', error: null, fix: null, misses: 0, turn: eb('turn', '+', 1) }))
    .where((eb) => eb.and({ ...only, state: 'error' }))
    .execute();
  await saveConnection(work, { misses: 0, retryAt: null, wantsChanges: true });
  await startSync(work, { retryAt: null });
}

export async function retry(
  work: Work,
  { recordId, how }: ParsedInputOf<typeof accountingApi.retry>,
): Promise<void> {
  if (how === 'retry') return syncNow(work, { recordId });
  const { kind } = await work.db
    .updateTable('accountingSyncs')
    .set(how === 'resend' ? { sent: null } : { state: 'synced', error: null, fix: null, keptByHand: true })
    .where((eb) => eb.and({ recordId, fix: how }))
    .returning('kind')
    .executeTakeFirstOrThrow(() => conflict("That doesn't settle this record's problem, or it has none."));
  const summary =
    how === 'resend' ? "Sent it again, over QuickBooks' copy" : 'Took over its entry in QuickBooks';
  await audit(work, kind === 'payment' ? 'payments' : 'invoices', recordId, summary);
  await syncNow(work, { recordId });
}
