import { sum } from '@haulyard/core/money/money';
import { paymentLabel } from '@haulyard/core/payments/payment';
import type { Funds } from '../billing/allocations';
import { markOf, mirror } from './mirror';
import { customerRef } from './push-customer';
import { quoted } from './quickbooks/client';
import type { Entities, Line } from './quickbooks/entities';
import { NeedsPerson } from './quickbooks/faults';
import type { Session } from './session';
import type { SyncRow } from './tables';

type Payment = Entities['Payment'];

/** What is kept of a payment, set against those of its invoices that QuickBooks has. The rest stays unapplied there. */
export async function pushPayment(session: Session, row: SyncRow): Promise<void> {
  const paymentId = row.recordId;
  const payment = await session.transact(({ db }) =>
    db.selectFrom('payments').selectAll().where('id', '=', paymentId).executeTakeFirstOrThrow(),
  );
  // QuickBooks' own payment may also cover sales that Haulyard never saw, so it is never written to.
  if (payment.source === 'accounting') {
    if (payment.returned === 0) return;
    throw new NeedsPerson(
      'This payment was entered in QuickBooks, and has been refunded or taken back here. Record that there yourself.',
      'byHand',
    );
  }

  const total = payment.amount - payment.returned;
  const fields =
    total === 0
      ? null
      : {
          CustomerRef: await customerRef(session, payment.customerId),
          TxnDate: payment.date,
          TotalAmt: session.toMajor(total),
          PaymentRefNum: payment.reference.slice(0, 21),
          PrivateNote: `${paymentLabel(payment, session.company.country)}. ${markOf(paymentId)}`,
          Line: (await settled(session, { paymentId })).map(({ amount, remoteId }) =>
            lineFor(session, amount, 'Invoice', remoteId),
          ),
        };
  await mirror(session, row, { entity: 'Payment', total, fields, find: () => findMarked(session, row) });
}

/** QuickBooks sets a credit memo against invoices by a payment of nothing that names them all. */
export async function pushCreditUse(session: Session, row: SyncRow): Promise<void> {
  const creditId = row.recordId;
  const credit = await session.transact(({ db }) =>
    db.selectFrom('invoices').selectAll().where('id', '=', creditId).executeTakeFirstOrThrow(),
  );
  const uses = credit.accountingId ? await settled(session, { creditId }) : [];
  const used = sum(uses.map(({ amount }) => amount));
  if (used > 0 && !row.remoteId && !row.requestSeed) {
    // With "Automatically apply credits" on, QuickBooks has done it already.
    const memo = await session.books.read('CreditMemo', credit.accountingId!);
    if (session.toMinor(memo?.RemainingCredit ?? 0) < used) return;
  }
  const fields =
    used === 0
      ? null
      : {
          CustomerRef: await customerRef(session, credit.customerId),
          TxnDate: uses.at(-1)!.date,
          TotalAmt: 0,
          PrivateNote: markOf(creditId),
          Line: [
            ...uses.map(({ amount, remoteId }) => lineFor(session, amount, 'Invoice', remoteId)),
            lineFor(session, used, 'CreditMemo', credit.accountingId!),
          ],
        };
  await mirror(session, row, { entity: 'Payment', total: 0, fields, find: () => findMarked(session, row) });
}

function settled(
  { transact }: Session,
  funds: Funds,
): Promise<{ amount: number; date: string; remoteId: string }[]> {
  return transact(({ db }) =>
    db
      .selectFrom('allocations')
      .innerJoin('invoices', 'invoices.id', 'allocations.invoiceId')
      .select(['amount', 'date', 'accountingId as remoteId'])
      .where((eb) => eb.and(funds))
      .where('accountingId', 'is not', null)
      .orderBy('allocations.position')
      .$narrowType<{ remoteId: string }>()
      .execute(),
  );
}

function lineFor({ toMajor }: Session, amount: number, TxnType: string, TxnId: string): Line {
  return { Amount: toMajor(amount), LinkedTxn: [{ TxnId, TxnType }] };
}

async function findMarked({ books }: Session, { recordId, sent }: SyncRow): Promise<Payment | undefined> {
  const { TxnDate } = JSON.parse(sent!) as Payment;
  const sameDay = await books.query('Payment', `TxnDate = ${quoted(TxnDate)}`);
  return sameDay.find(({ PrivateNote }) => PrivateNote?.includes(markOf(recordId)));
}
