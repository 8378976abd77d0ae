import { daysBetween } from '@haulyard/core/calendar/dates';
import { formatFor } from '@haulyard/core/company/format';
import { conflict, unavailable } from '@haulyard/core/contract/errors';
import { LONGEST_DEBIT_DAYS } from '@haulyard/core/payments/payment';
import { audit } from '../audit/audit';
import { accountChanged } from '../billing/ledger';
import type { Exchange } from '../http/route';
import { movePayment } from './apply-events';
import { bundledWebhook } from './bundled/bundled-provider';
import { lockPayment } from './queries';

/** The office says whether announced money has come, and the bundled provider passes that on as its webhook. */
export async function settlePayment(
  { asCaller, request }: Exchange,
  { id, received }: { id: string; received: boolean },
): Promise<void> {
  const { payment, webhook } = await asCaller(async (work) => {
    const payment = await lockPayment(work, id);
    if (payment.status === (received ? 'confirmed' : 'failed')) return {};
    if (payment.status !== 'pending') throw conflict('This payment is no longer pending.');
    if (payment.source === 'bundled') {
      const { id: companyId, currency } = work.company;
      const type = received ? 'payments.confirmed' : 'payments.failed';
      const event = { type, paymentId: payment.id, amount: payment.amount, currency } as const;
      return { payment, webhook: bundledWebhook(work.services, companyId, event) };
    }
    // If Stripe's news was lost for good, the invoice must not stay unpayable.
    if (received || daysBetween(payment.date, work.today) <= LONGEST_DEBIT_DAYS)
      throw conflict('Stripe reports how this payment ends. A bank debit takes up to four business days.');
    await movePayment(work, payment, 'failed', { failure: 'It never arrived.' });
    return { payment };
  });
  if (!payment) return;
  // In process, since a server behind a proxy often cannot reach its own public address.
  if (webhook && (await request.server.inject(webhook)).statusCode !== 200)
    throw unavailable('The payment could not be updated. Try again.');
  await asCaller(async (work) => {
    const amount = formatFor(work.company).money(payment.amount);
    await audit(work, 'payments', id, `Marked a payment of ${amount} as ${received ? '' : 'not '}received`);
    accountChanged(work, payment.customerId);
  });
}
