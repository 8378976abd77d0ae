import { ApiError, invalid, unavailable } from '@haulyard/core/contract/errors';
import { Id } from '@haulyard/core/contract/fields';
import { advances, type ProviderName } from '@haulyard/core/payments/payment';
import { resolveAlert } from '../alerts/alerts';
import { accountChanged } from '../billing/ledger';
import type { Exchange } from '../http/route';
import { messageOf } from '../runtime/operator-error';
import { transactIn } from '../runtime/transact';
import type { Work } from '../runtime/work';
import { alertOffice } from './alert-office';
import { mailOutcome } from './mail-outcome';
import type { PaymentEvent, ProviderEvent, ReturnEvent } from './provider';
import { providerNamed } from './providers';
import { lockPayment } from './queries';
import { confirmPayment } from './record-payment';
import { addReturn, moveReturn } from './returns';
import { keepMethod } from './saved-methods';
import type { PaymentRow } from './tables';

/** The only way by which an online payment comes to count. */
export async function takeWebhook(
  { services, bytes, request }: Exchange,
  { provider: name, companyId }: { provider: ProviderName; companyId: string },
): Promise<void> {
  const transact = transactIn(services, companyId);
  const provider = await transact((work) => providerNamed(work, name));
  if (!provider) throw invalid('provider', 'This provider is not connected.');
  const events = await provider.parseWebhook(bytes, request.headers).catch((error: unknown) => {
    if (error instanceof ApiError) throw error;
    // Reading an event takes a call to the provider, which sends it again after this answer.
    services.log.warn({ reason: messageOf(error), companyId }, 'A payment webhook could not be read');
    throw unavailable("The provider couldn't be asked about this event. Send it again.");
  });
  for (const event of events) await transact((work) => applyEvent(work, name, event));
}

/** Safe to repeat, in any order. An event about a payment that is not this company's is passed over. */
export async function applyEvent(work: Work, source: ProviderName, event: ProviderEvent): Promise<void> {
  if (event.type === 'methodSaved') return keepMethod(work, event);
  const ours = work.db
    .selectFrom('payments')
    .select('id')
    .where((eb) => eb.and({ id: event.paymentId, source }));
  if (!Id.safeParse(event.paymentId).success || !(await ours.executeTakeFirst())) return;
  const payment = await lockPayment(work, event.paymentId);
  if (event.type === 'return') return applyReturn(work, payment, event);

  const { amount, currency, status, providerPaymentId, method = payment.method, failure } = event;
  if (amount !== payment.amount || currency !== work.company.currency)
    throw invalid('amount', 'The amount or currency differs from that of the payment.');
  await movePayment(work, payment, status, { providerPaymentId, method, failure });
}

/** Every step of an online payment passes through here, once. `payment` comes from `lockPayment`. */
export async function movePayment(
  work: Work,
  payment: PaymentRow,
  status: PaymentEvent['status'],
  news: Partial<Pick<PaymentRow, 'providerPaymentId' | 'method' | 'reference' | 'failure'>> = {},
): Promise<void> {
  // A payment that was taken back has been counted before.
  if (payment.returned > 0 || !advances(payment.status, status)) return;
  const moved = await work.db
    .updateTable('payments')
    .set({ ...news, status, date: work.today, failure: status === 'failed' ? news.failure : null })
    .where('id', '=', payment.id)
    .returningAll()
    .executeTakeFirstOrThrow();
  accountChanged(work, payment.customerId);
  if (status === 'confirmed') await confirmPayment(work, moved);
  if (status === 'confirmed' || status === 'failed') await mailOutcome(work, moved);
  if (payment.status === 'failed') await resolveAlert(work, 'paymentProblem', payment.id);
  if (status === 'failed' && payment.source === 'stripe')
    await alertOffice(work, moved, {
      what: 'Payment failed',
      amount: moved.amount,
      reason: moved.failure ?? '',
    });
}

async function applyReturn(work: Work, payment: PaymentRow, event: ReturnEvent): Promise<void> {
  const { kind, amount, reason, providerId, returnId } = event;
  const all = await work.db
    .selectFrom('paymentReturns')
    .selectAll()
    .where('paymentId', '=', payment.id)
    .execute();
  // A refund that was given up on, yet went through, is entered anew.
  const known =
    all.find((one) => one.providerId === providerId) ??
    all.find(({ id, status }) => id === returnId && status === 'pending');
  if (known)
    await work.db.updateTable('paymentReturns').set({ providerId }).where('id', '=', known.id).execute();
  await moveReturn(
    work,
    known ?? (await addReturn(work, payment, { kind, amount, reason, providerId })),
    event.status,
  );
}
