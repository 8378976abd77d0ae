import type { SyncKind } from '@haulyard/core/accounting/api';
import { momentAt } from '@haulyard/core/calendar/dates';
import { type RawBuilder, sql } from 'kysely';
import { enqueue } from '../jobs/job';
import type { Work } from '../runtime/work';
import { connectionOf, syncsChanged } from './session';
import { syncJob } from './sync';
import type { ConnectionRow } from './tables';

const TABLES = { customer: 'customers', invoice: 'invoices', creditUse: 'invoices', payment: 'payments' };

/** Which records belong in QuickBooks. An opening balance is there already, and so is a payment that came from there. */
function belongs({ company }: Work, kind: SyncKind, startsOn: string): RawBuilder<boolean> {
  const isSale = sql<boolean>`kind <> 'opening' and issued_on >= ${startsOn}`;
  return {
    customer: sql<boolean>`true`,
    invoice: isSale,
    creditUse: sql<boolean>`${isSale} and total < 0`,
    payment: sql<boolean>`source <> 'accounting' and status = 'confirmed'
      and (date >= ${startsOn} or created_at >= ${momentAt(company.timezone, startsOn)})`,
  }[kind];
}

/**
 * Marks records as changed, in the transaction that changes them. The sync sends each as it then stands. With no `ids`,
 * it takes all that belong in QuickBooks and were never queued.
 */
export async function queueSync(work: Work, kind: SyncKind, ids?: string[]): Promise<void> {
  const connection = ids?.length === 0 ? undefined : await connectionOf(work);
  if (!connection?.settings) return;
  const isWanted = belongs(work, kind, connection.settings.startsOn);
  const isKnown = sql`exists (select from accounting_syncs sync where record_id = record.id and sync.kind = ${kind})`;
  const { numAffectedRows } = await sql`
    insert into accounting_syncs (kind, record_id)
    select ${kind}, id from ${sql.table(TABLES[kind])} record
    where ${ids ? sql`id = any(${ids}::uuid[]) and (${isWanted} or ${isKnown})` : sql`${isWanted} and not ${isKnown}`}
    order by ${sql.ref(kind === 'customer' ? 'id' : 'position')}
    on conflict (company_id, record_id, kind)
    do update set state = 'pending', error = null, fix = null, misses = 0, turn = accounting_syncs.turn + 1`.execute(
    work.db,
  );
  if (numAffectedRows) await startSync(work, connection);
}

/** For the ledger's entries, and for changes to what pays what. */
export async function moneyMoved(
  work: Work,
  moves: Partial<Record<'invoiceId' | 'paymentId' | 'creditId', string | null>>[],
): Promise<void> {
  await queueSync(
    work,
    'invoice',
    moves.flatMap(({ invoiceId }) => invoiceId ?? []),
  );
  await queueSync(
    work,
    'creditUse',
    moves.flatMap(({ creditId }) => creditId ?? []),
  );
  await queueSync(
    work,
    'payment',
    moves.flatMap(({ paymentId }) => paymentId ?? []),
  );
}

/** New work does not cut a back-off short. The job has no key, on which the company's billing would have to take turns. */
export async function startSync(work: Work, { retryAt }: Pick<ConnectionRow, 'retryAt'>): Promise<void> {
  await enqueue(work, syncJob, { retryAt }, { runAt: retryAt ? new Date(retryAt) : undefined });
  syncsChanged(work);
}
