import { formatFor } from '@haulyard/core/company/format';
import { conflict } from '@haulyard/core/contract/errors';
import { paymentLabel, returnAdvances, returnName, type ReturnStatus } from '@haulyard/core/payments/payment';
import { resolveAlert } from '../alerts/alerts';
import { audit } from '../audit/audit';
import { applyCredit, release } from '../billing/allocations';
import { accountChanged, post } from '../billing/ledger';
import type { Work } from '../runtime/work';
import { alertOffice } from './alert-office';
import { lockPayment } from './queries';
import type { PaymentRow, ReturnRow } from './tables';

type NewReturn = Pick<ReturnRow, 'kind' | 'amount' | 'reason'> & { providerId?: string };

export function addReturn(work: Work, payment: PaymentRow, fields: NewReturn): Promise<ReturnRow> {
  accountChanged(work, payment.customerId);
  return work.db
    .insertInto('paymentReturns')
    .values({ ...fields, paymentId: payment.id, status: 'pending', date: work.today })
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** Money leaves when a return is done, reopening what it paid, and comes back if that is undone. */
export async function moveReturn(work: Work, before: ReturnRow, status: ReturnStatus): Promise<void> {
  if (!returnAdvances(before.status, status)) return;
  const payment = await lockPayment(work, before.paymentId);
  const { id: paymentId, customerId } = payment;
  // A dispute can name the whole payment although part was refunded. The customer never owes more than they paid.
  const amount =
    status === 'done' ? Math.min(before.amount, payment.amount - payment.returned) : before.amount;
  await work.db.updateTable('paymentReturns').set({ status, amount }).where('id', '=', before.id).execute();
  accountChanged(work, customerId);
  if (status === (before.kind === 'dispute' ? 'done' : 'undone'))
    await alertOffice(work, payment, { ...before, what: returnName({ ...before, status }) });
  else if (status === 'undone') await resolveAlert(work, 'paymentProblem', paymentId);
  const leaving = status === 'done' ? amount : before.status === 'done' ? -amount : 0;
  if (leaving === 0) return;

  if (leaving > payment.unapplied) await release(work, { paymentId }, leaving - payment.unapplied);
  const returned = payment.returned + leaving;
  const isGone = returned === payment.amount;
  if (isGone && before.kind === 'refund') await resolveAlert(work, 'paymentProblem', paymentId);
  await work.db
    .updateTable('payments')
    .set((eb) => ({
      returned,
      unapplied: eb('unapplied', '-', leaving),
      status: !isGone ? 'confirmed' : before.kind === 'refund' ? 'refunded' : 'failed',
      failure: isGone && before.kind !== 'refund' ? before.reason : null,
    }))
    .where('id', '=', paymentId)
    .execute();
  await post(work, {
    kind: leaving > 0 ? 'return' : 'returnUndone',
    customerId,
    paymentId,
    returnId: before.id,
    date: work.today,
    label: `${returnName({ kind: before.kind, status })}: ${paymentLabel(payment, work.company.country)}`,
    amount: leaving,
  });
  await applyCredit(work, customerId);
}

export async function bouncePayment(
  work: Work,
  { id, reason }: { id: string; reason: string },
): Promise<void> {
  const payment = await lockPayment(work, id);
  if (payment.status !== 'confirmed') throw conflict('Only a received payment can be taken back.');
  if (payment.source === 'stripe')
    throw conflict('Stripe reports its own failures. To give this payment back, refund it.');
  const amount = payment.amount - payment.returned;
  await moveReturn(work, await addReturn(work, payment, { kind: 'bounce', amount, reason }), 'done');
  await audit(
    work,
    'payments',
    id,
    `Took back a payment of ${formatFor(work.company).money(amount)}: ${reason}`,
  );
}
