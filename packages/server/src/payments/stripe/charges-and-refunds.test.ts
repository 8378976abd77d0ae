import { alertsApi } from '@haulyard/core/alerts/api';
import { invoicesApi } from '@haulyard/core/billing/api';
import { customersApi } from '@haulyard/core/customers/api';
import { mailApi } from '@haulyard/core/mail/api';
import { paymentsApi } from '@haulyard/core/payments/api';
import { onlinePaymentsApi } from '@haulyard/core/payments/online-api';
import { stripeForFile } from '../testing/online';

const { server, stripe, connected } = stripeForFile();

async function settled() {
  await server.runJobs();
  await stripe.deliver();
}

async function withSaved(instrument: 'card' | 'declinedCard' = 'card', { autopay = true } = {}) {
  const books = await connected();
  const { customerId, payer } = books;
  stripe.submit((await payer.call(onlinePaymentsApi.saveMethod, { customerId })).url, instrument);
  await stripe.deliver();
  if (autopay) await payer.call(onlinePaymentsApi.setAutopay, { customerId, on: true });
  return books;
}

async function paidByCard() {
  const books = await connected();
  const { id: invoiceId } = await books.issued(50_000);
  const { paymentId: id, url } = await books.pay(invoiceId);
  const intentId = stripe.submit(url!).payment_intent as string;
  return {
    ...books,
    id,
    invoiceId,
    intentId,
    refund: (amount: number) => books.call(paymentsApi.refund, { id, amount, reason: 'Goodwill' }),
  };
}

test('a saved card is charged only with consent, which the office cannot give', async () => {
  const books = await withSaved('card', { autopay: false });
  const { customerId } = books;
  expect(await books.call(onlinePaymentsApi.savedMethod, { customerId })).toEqual({
    canSave: true,
    method: { label: 'Visa ending 4242', autopay: null },
  });
  const { id } = await books.issued(50_000);
  await expect(books.call(onlinePaymentsApi.setAutopay, { customerId, on: true })).rejects.toMatchObject({
    status: 403,
  });
  await expect(
    books.call(onlinePaymentsApi.start, { invoiceIds: [id], useSavedMethod: true }),
  ).rejects.toMatchObject({ status: 403 });
  await settled();
  expect(stripe.intents.size).toBe(0);

  const page = await books.pay(id);
  await Promise.allSettled([1, 2, 3].map(() => books.pay(id, { useSavedMethod: true })));
  await settled();
  expect([stripe.intents.size, stripe.sessionAt(page.url!).status, await books.balance()]).toEqual([
    1,
    'expired',
    0,
  ]);
});

test('autopay charges what credit leaves, once, though replies are lost', async () => {
  const books = await withSaved();
  await books.cheque(2200);
  await books.completed({ tons: '3.2' });
  stripe.faults.loseReplies = 2;
  await server.runJobs();
  await settled();
  expect([...stripe.intents.values()]).toMatchObject([{ amount: 40_000 }]);
  expect(await books.invoices()).toMatchObject([{ status: 'paid' }]);
});

test('autopay does not charge for an invoice that was voided first', async () => {
  const books = await withSaved();
  await books.call(invoicesApi.void, { id: (await books.issued(50_000)).id, reason: 'A mistake' });
  await settled();
  expect(stripe.intents.size).toBe(0);
});

test('a declined autopay leaves the invoice payable, and mails the customer a link', async () => {
  const books = await withSaved('declinedCard');
  const { id } = await books.issued(50_000);
  await settled();
  expect(await books.invoice(id)).toMatchObject({ status: 'sent', processing: false });
  const { items } = await books.call(mailApi.list, { aboutId: (await books.payments())[0]!.id });
  expect(items).toMatchObject([{ text: expect.stringMatching(/Your card was declined[^]*\/pay\//) }]);
});

test('removing the saved method ends autopay, and detaches it at Stripe', async () => {
  const books = await withSaved();
  await books.payer.call(onlinePaymentsApi.removeMethod, { customerId: books.customerId });
  await books.issued(50_000);
  await settled();
  expect([stripe.intents.size, [...stripe.methods.values()].at(-1)!.customer]).toEqual([0, null]);
});

test("a charge that is waiting when its customer is merged is not put on the other customer's card", async () => {
  const books = await withSaved();
  const { customer: kept } = await books.addCustomer('Kept');
  stripe.submit((await books.call(onlinePaymentsApi.saveMethod, { customerId: kept.id })).url, 'card');
  await stripe.deliver();
  const { id } = await books.issued(50_000);
  await books.call(customersApi.merge, { id: kept.id, duplicateId: books.customerId });
  await settled();
  expect(stripe.intents.size).toBe(0);
  expect(await books.invoice(id)).toMatchObject({ balance: 50_000, processing: false });
});

test('a refund is sent once though replies are lost, and comes back if it later fails', async () => {
  const paid = await paidByCard();
  await stripe.deliver();
  await paid.refund(20_000);
  await expect(paid.refund(30_001)).rejects.toThrow('At most $300.00');
  stripe.faults.loseReplies = 2;
  await server.runJobs();
  await settled();
  expect([stripe.refunds.size, await paid.balance()]).toEqual([1, 20_000]);
  stripe.failRefund([...stripe.refunds.keys()][0]!);
  await stripe.deliver();
  expect(await paid.invoice(paid.invoiceId)).toMatchObject({ status: 'paid' });
});

test('a refund made in Stripe is recorded though it overtakes its payment, and one that Stripe refuses is shown', async () => {
  const paid = await paidByCard();
  stripe.refund(paid.intentId, 10_000);
  await stripe.deliver(stripe.outbox.splice(0).reverse());
  stripe.refund(paid.intentId, 40_000);
  await paid.refund(5000);
  await settled();
  expect(await paid.call(paymentsApi.get, { id: paid.id })).toMatchObject({
    status: 'refunded',
    returns: [
      { status: 'done' },
      { status: 'undone', reason: expect.stringContaining('greater') },
      { status: 'done' },
    ],
  });
});

test('a dispute reopens the invoice, whatever is repeated, and winning it pays the invoice again', async () => {
  const paid = await paidByCard();
  const dispute = stripe.dispute(paid.intentId);
  const events = stripe.outbox.splice(0);
  await stripe.deliver([...events, ...events]);
  expect(await paid.invoice(paid.invoiceId)).toMatchObject({ status: 'sent', balance: 50_000 });
  expect((await paid.call(alertsApi.list, {})).items).toMatchObject([
    { title: 'Disputed: $500.00, Acme Roofing' },
  ]);
  dispute.win();
  await stripe.deliver([...stripe.outbox.splice(0), ...events]);
  expect(await paid.invoice(paid.invoiceId)).toMatchObject({ status: 'paid' });
});
