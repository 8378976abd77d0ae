import { formatFor } from '@haulyard/core/company/format';
import { conflict, invalid } from '@haulyard/core/contract/errors';
import { sum } from '@haulyard/core/money/money';
import { audit } from '../audit/audit';
import { enqueue } from '../jobs/job';
import type { Work } from '../runtime/work';
import { applyEvent } from './apply-events';
import { movingMoney } from './move-money';
import { takesCards } from './providers';
import { lockPayment } from './queries';
import { addReturn, moveReturn } from './returns';
import type { PaymentRow, ReturnRow } from './tables';

export async function refundPayment(
  work: Work,
  { id, amount, reason }: { id: string; amount: number; reason: string },
): Promise<void> {
  const payment = await lockPayment(work, id);
  if (payment.status !== 'confirmed') throw conflict('Only a received payment can be refunded.');
  if (payment.source === 'stripe' && !(await takesCards(work)))
    throw conflict('This payment came through Stripe. Connect Stripe again to refund it.');
  const { money } = formatFor(work.company);
  const underWay = await work.db
    .selectFrom('paymentReturns')
    .select('amount')
    .where((eb) => eb.and({ paymentId: id, status: 'pending' }))
    .execute();
  const left = payment.amount - payment.returned - sum(underWay.map((one) => one.amount));
  if (amount > left) throw invalid('amount', `At most ${money(left)} is left to refund.`);
  const refund = await addReturn(work, payment, { kind: 'refund', amount, reason });
  if (payment.source === 'stripe')
    await enqueue(work, sendRefund, { id: refund.id, askedAt: work.now.toISOString() });
  else await moveReturn(work, refund, 'done');
  await audit(work, 'payments', id, `Refunded ${money(amount)}: ${reason}`);
}

/** Undefined once the provider has been heard from about this refund. */
async function lockUnanswered(
  work: Work,
  id: string,
): Promise<{ refund: ReturnRow; payment: PaymentRow } | undefined> {
  const query = work.db.selectFrom('paymentReturns').selectAll().where('id', '=', id);
  const payment = await lockPayment(work, (await query.executeTakeFirstOrThrow()).paymentId);
  const refund = await query.executeTakeFirstOrThrow();
  return refund.status === 'pending' && !refund.providerId ? { refund, payment } : undefined;
}

export const sendRefund = movingMoney('sendRefund', {
  async ask(processor, transact, id) {
    const request = await transact(async (work) => {
      const open = await lockUnanswered(work, id);
      return (
        open && {
          returnId: id,
          paymentId: open.payment.id,
          providerPaymentId: open.payment.providerPaymentId!,
          amount: open.refund.amount,
          currency: work.company.currency,
        }
      );
    });
    const event = request && (await processor.refund(request));
    if (event) await transact((work) => applyEvent(work, processor.name, event));
  },
  async giveUp(work, id, reason) {
    const open = await lockUnanswered(work, id);
    if (!open) return;
    await work.db.updateTable('paymentReturns').set({ reason }).where('id', '=', id).execute();
    await moveReturn(work, open.refund, 'undone');
  },
});
