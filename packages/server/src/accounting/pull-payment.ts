import { type Share, spread } from '@haulyard/core/billing/receivables';
import { dateIn } from '@haulyard/core/calendar/dates';
import { sum } from '@haulyard/core/money/money';
import { sql } from 'kysely';
import { allocate, applyCredit, release } from '../billing/allocations';
import { accountChanged, lockAccounts } from '../billing/ledger';
import { recordPayment, stillOwed } from '../payments/record-payment';
import { bouncePayment } from '../payments/returns';
import type { Work } from '../runtime/work';
import { isMarked } from './mirror';
import { linkCustomer } from './push-customer';
import type { Entities } from './quickbooks/entities';
import { saveSync, type Session } from './session';

type Payment = Entities['Payment'];

/** Records a payment that was entered in QuickBooks. If its amount or payer changes there, it is taken back and recorded anew. */
export async function pullPayment(session: Session, payment: Payment): Promise<void> {
  const { connection, transact, toMinor } = session;
  const { Id, SyncToken, TotalAmt, CustomerRef, Line = [] } = payment;
  const stands =
    payment.status !== 'Deleted' &&
    TotalAmt > 0 &&
    // One of ours, whose create went unanswered.
    !isMarked(payment) &&
    // An older one is in the opening balance, or was entered on both sides. QuickBooks drops a time's milliseconds.
    Date.parse(payment.MetaData.CreateTime) + 1000 > Date.parse(connection.setUpAt!);
  const customerId = stands ? await customerBehind(session, CustomerRef.value) : undefined;
  const paid = Line.flatMap(({ Amount, LinkedTxn: [link] = [] }) =>
    link?.TxnType === 'Invoice' ? { id: link.TxnId, amount: toMinor(Amount) } : [],
  );
  // Leaves out what a bank deposit or a memo changes.
  const sent = JSON.stringify(stands && [CustomerRef.value, TotalAmt, paid]);

  await transact(async (work) => {
    const { db } = work;
    const known = await db
      .selectFrom('accountingSyncs')
      .innerJoin('payments', 'payments.id', 'recordId')
      .select(['id', 'customerId', 'amount', 'sent', 'status', 'returned'])
      .where('remoteId', '=', Id)
      .executeTakeFirst();
    // Recording it anew would undo a refund that was made here.
    if (known?.sent === sent || (stands && known?.returned)) return;
    if (known) {
      await lockAccounts(work, known.customerId);
      await release(work, { paymentId: known.id });
    }
    const sorted = stands
      ? await sortOut(work, customerId, paid, dateIn(work.company.timezone, payment.MetaData.CreateTime))
      : null;
    const amount = sorted
      ? Math.min(toMinor(TotalAmt), totalOf(paid) + toMinor(payment.UnappliedAmt) - sorted.elsewhere)
      : 0;

    if (known && known.customerId === sorted?.payerId && known.amount === amount) {
      await allocate(
        work,
        { paymentId: known.id },
        spread(amount, await stillOwed(work, known.customerId, sorted.invoices)),
      );
      await applyCredit(work, known.customerId);
      accountChanged(work, known.customerId);
      return saveSync(work, { kind: 'payment', recordId: known.id }, { sent });
    }
    if (known) {
      const reason = stands ? 'Changed in QuickBooks' : 'Deleted or voided in QuickBooks';
      if (known.status === 'confirmed') await bouncePayment(work, { id: known.id, reason });
      await db.deleteFrom('accountingSyncs').where('recordId', '=', known.id).execute();
    }
    if (!sorted || amount <= 0) return;
    const { payerId, invoices } = sorted;
    const recordId = await recordPayment(
      work,
      {
        customerId: payerId,
        amount,
        invoices,
        method: 'other',
        reference: payment.PaymentRefNum ?? '',
        date: payment.TxnDate,
      },
      { source: 'accounting', providerPaymentId: `${connection.realmId}/${Id}/${SyncToken}` },
    );
    await saveSync(work, { kind: 'payment', recordId }, { remoteId: Id, sent });
  });
}

/**
 * Splits what it pays into our invoices, and sales that Haulyard knows nothing of, which must not become credit here.
 * Invoices from before the sync are known to us only as what is still owed from that time.
 */
async function sortOut(
  work: Work,
  customerId: string | undefined,
  paid: Share[],
  enteredOn: string,
): Promise<{ payerId: string; invoices: Share[]; elsewhere: number } | null> {
  const { db } = work;
  const ours = await db
    .selectFrom('accountingSyncs')
    .innerJoin('invoices', 'invoices.id', 'recordId')
    .select(['id', 'remoteId', 'customerId'])
    .where('remoteId', '=', sql<string>`any(${paid.map(({ id }) => id)})`)
    .execute();
  const payerId = ours[0]?.customerId ?? customerId;
  if (!payerId) return null;
  await lockAccounts(work, payerId);
  const paidOn = (remoteId: string | null): number =>
    sum(paid.flatMap(({ id, amount }) => (id === remoteId ? amount : [])));
  const invoices = ours.flatMap(({ id, remoteId, customerId }) =>
    customerId === payerId ? { id, amount: paidOn(remoteId) } : [],
  );

  const earlier = await db
    .selectFrom('invoices')
    .select(['id', 'balance as amount'])
    .where((eb) => eb.and({ customerId: payerId, status: 'sent' }))
    .where('syncState', 'is', null)
    .where('balance', '>', 0)
    .where('issuedOn', '<=', enteredOn)
    .orderBy('dueDate')
    .execute();
  const unknown = totalOf(paid) - totalOf(invoices);
  const towardsEarlier = spread(unknown, earlier);
  return {
    payerId,
    invoices: [...invoices, ...towardsEarlier],
    elsewhere: unknown - totalOf(towardsEarlier),
  };
}

const totalOf = (shares: Share[]): number => sum(shares.map(({ amount }) => amount));

/** Ours for one of QuickBooks' customers or their jobs: the one matched to it, or else the only one of its name. */
async function customerBehind(session: Session, remoteId: string): Promise<string | undefined> {
  const { books, transact } = session;
  const matched = await transact(({ db }) =>
    db.selectFrom('customers').select('id').where('accountingRef', '=', remoteId).executeTakeFirst(),
  );
  if (matched) return matched.id;
  const remote = await books.read('Customer', remoteId);
  if (!remote) return undefined;
  if (remote.ParentRef) return customerBehind(session, remote.ParentRef.value);
  return transact(async (work) => {
    const [namesake, rival] = await work.db
      .selectFrom('customers')
      .select('id')
      .where('sortName', '=', sql<string>`lower(${remote.DisplayName})`)
      .where('accountingRef', 'is', null)
      .execute();
    if (!namesake || rival) return undefined;
    await linkCustomer(work, namesake.id, remoteId);
    return namesake.id;
  });
}
