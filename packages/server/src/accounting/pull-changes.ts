import { pullPayment } from './pull-payment';
import { queueSync } from './queue';
import type { Transaction } from './quickbooks/entities';
import { NeedsPerson } from './quickbooks/faults';
import { saveConnection, type Session } from './session';

/** A change may reach the feed a little after its time. Reading one twice does no harm. */
const OVERLAP_MS = 5 * 60_000;

/** Takes in payments that were entered in QuickBooks, and notices where ours were changed or deleted there. */
export async function pullChanges(session: Session): Promise<void> {
  const { books, connection, transact } = session;
  await transact((work) => saveConnection(work, { wantsChanges: false }));
  try {
    const since = new Date(Date.parse(connection.readUntil ?? connection.setUpAt!) - OVERLAP_MS);
    const { changed, time } = await books.changes(['Invoice', 'CreditMemo', 'Payment'], since);
    for (const sale of [...(changed.Invoice ?? []), ...(changed.CreditMemo ?? [])])
      await checkOurs(session, sale);
    for (const payment of changed.Payment ?? [])
      if (!(await checkOurs(session, payment))) await pullPayment(session, payment);
    await transact((work) =>
      saveConnection(work, { readUntil: time, syncedAt: work.now, failure: null, misses: 0 }),
    );
  } catch (error) {
    const isRefusal = error instanceof NeedsPerson;
    await transact((work) =>
      saveConnection(work, isRefusal ? { failure: error.message } : { wantsChanges: true }),
    );
    if (!isRefusal) throw error;
  }
}

/** Whether Haulyard sent it. If so, it is compared again wherever its total and its state no longer agree. */
function checkOurs({ transact, toMinor }: Session, { Id, TotalAmt, status }: Transaction): Promise<boolean> {
  return transact(async (work) => {
    const ours = await work.db
      .selectFrom('accountingSyncs as sync')
      .leftJoin('invoices', (join) =>
        join
          .onRef('invoices.id', '=', 'recordId')
          .on('sync.kind', '=', 'invoice')
          .on('invoices.status', '!=', 'void'),
      )
      .leftJoin('payments', 'payments.id', 'recordId')
      .select(['sync.kind', 'recordId', 'state', 'fix', 'total', 'amount', 'returned', 'source'])
      .where('remoteId', '=', Id)
      .executeTakeFirst();
    if (!ours || ours.source === 'accounting') return false;
    const total = Math.abs(ours.total ?? (ours.amount ?? 0) - (ours.returned ?? 0));
    const differs = status === 'Deleted' || toMinor(TotalAmt) !== total;
    if (differs ? ours.state === 'synced' : ours.fix === 'resend')
      await queueSync(work, ours.kind, [ours.recordId]);
    return true;
  });
}
