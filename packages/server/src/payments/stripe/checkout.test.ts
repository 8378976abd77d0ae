import { invoicesApi } from '@haulyard/core/billing/api';
import { paymentsApi } from '@haulyard/core/payments/api';
import { onlinePaymentsApi, providersApi } from '@haulyard/core/payments/online-api';
import { stripeForFile } from '../testing/online';

const { server, stripe, connected } = stripeForFile();

test('a card payment counts only once its webhook has come', async () => {
  const books = await connected();
  const { id } = await books.issued(50_000);
  const { url } = await books.pay(id);
  stripe.submit(url!, 'declinedCard');
  await stripe.deliver();
  const session = stripe.submit(url!);
  expect(await books.invoice(id)).toMatchObject({ status: 'sent', balance: 50_000 });
  await stripe.deliver();
  expect(await books.invoice(id)).toMatchObject({ status: 'paid', balance: 0 });
  expect(await books.payments()).toMatchObject([
    { status: 'confirmed', method: 'card', invoiceId: id, providerPaymentId: session.payment_intent },
  ]);
});

test('three presses of Pay make one payment, a pending debit blocks another, and its failure leaves all due', async () => {
  const books = await connected();
  const { id } = await books.issued(50_000);
  const [first, ...others] = await Promise.all([books.pay(id), books.pay(id), books.pay(id)]);
  expect(others).toEqual([first, first]);
  const session = stripe.submit(first.url!, 'bank');
  await stripe.deliver();
  expect(await books.invoice(id)).toMatchObject({ status: 'sent', processing: true });
  await expect(books.pay(id)).rejects.toThrow('already processing');
  await expect(books.call(providersApi.disconnectStripe, {})).rejects.toThrow('still under way');

  stripe.finishDebit(session.payment_intent as string, false);
  await stripe.deliver();
  expect(await books.invoice(id)).toMatchObject({ balance: 50_000, processing: false });
  expect(await books.payments()).toMatchObject([
    { status: 'failed', failure: 'The account has insufficient funds.' },
  ]);
  expect((await books.pay(id)).paymentId).not.toBe(first.paymentId);
});

test('repeated and reordered webhooks count once, and a late failure undoes nothing', async () => {
  const books = await connected();
  const { id } = await books.issued(50_000);
  const intent = stripe.submit((await books.pay(id)).url!, 'bank').payment_intent as string;
  stripe.finishDebit(intent, false);
  stripe.finishDebit(intent, true);
  const events = stripe.outbox.splice(0).reverse();
  await Promise.all([stripe.deliver(events), stripe.deliver(events)]);
  expect(await books.payments()).toMatchObject([{ status: 'confirmed', failure: null }]);
  expect(await books.balance()).toBe(0);
});

test('a webhook that is unsigned, or for another amount or currency, is refused', async () => {
  const books = await connected();
  const { id } = await books.issued(50_000);
  stripe.submit((await books.pay(id)).url!);
  const event = stripe.outbox.at(-1)!;
  const { stripeWebhookUrl } = await books.call(providersApi.status, {});
  expect((await fetch(stripeWebhookUrl, { method: 'POST', body: JSON.stringify(event) })).status).toBe(400);
  for (const change of [{ amount_total: 500 }, { currency: 'cad' }]) {
    const altered = structuredClone(event);
    Object.assign(altered.data.object, change);
    expect(await stripe.deliver([altered])).toEqual([400]);
  }
  expect(await books.balance()).toBe(50_000);
});

test("one company's payment means nothing to another on the same Stripe account", async () => {
  const [books, other] = [await connected(), await connected()];
  stripe.submit((await books.pay((await books.issued(50_000)).id)).url!);
  expect(new Set(await stripe.deliver())).toEqual(new Set([200]));
  expect([await books.balance(), await other.payments()]).toEqual([0, []]);
});

test('while Stripe is down the invoice stays sent, and Pay works when tried again', async () => {
  const books = await connected();
  const { id } = await books.issued(50_000);
  stripe.faults.down = true;
  await expect(books.pay(id)).rejects.toMatchObject({
    status: 503,
    message: expect.stringContaining('Try again'),
  });
  expect(await books.invoice(id)).toMatchObject({ status: 'sent', processing: false });
  stripe.faults.down = false;
  expect(stripe.sessionAt((await books.pay(id)).url!).status).toBe('open');
});

test('a webhook that Stripe cannot be asked about gets 503, and counts when it is sent again', async () => {
  const books = await connected();
  stripe.submit((await books.pay((await books.issued(50_000)).id)).url!);
  const events = stripe.outbox.filter(({ type }) => type === 'checkout.session.completed');
  stripe.faults.down = true;
  expect(await stripe.deliver(events)).toEqual([503]);
  stripe.faults.down = false;
  expect(await stripe.deliver(events)).toEqual([200]);
  expect(await books.balance()).toBe(0);
});

test('an open page is closed when another is opened, a cheque comes, or the invoice is voided', async () => {
  const books = await connected();
  const { id } = await books.issued(50_000);
  const whole = await books.pay(id);
  const part = await books.pay(id, { amount: 40_000 });
  expect(() => stripe.submit(whole.url!)).toThrow('expired');
  await books.cheque(20_000);
  await server.runJobs();
  expect(() => stripe.submit(part.url!)).toThrow('expired');
  const rest = await books.pay(id);
  await books.call(invoicesApi.void, { id, reason: 'Wrong customer' });
  await server.runJobs();
  expect(() => stripe.submit(rest.url!)).toThrow('expired');
});

test('a page that was paid before its webhook came blocks a second one', async () => {
  const books = await connected();
  const { id } = await books.issued(50_000);
  stripe.submit((await books.pay(id)).url!);
  await expect(books.pay(id, { amount: 10_000 })).rejects.toThrow('already processing');
  await stripe.deliver();
  expect(await books.balance()).toBe(0);
});

test('a debit whose outcome never comes can be given up on, but only after ten days', async () => {
  const books = await connected();
  const { id } = await books.issued(50_000);
  const { paymentId, url } = await books.pay(id);
  stripe.submit(url!, 'bank');
  await stripe.deliver();
  const settle = (received: boolean) => books.call(paymentsApi.settle, { id: paymentId, received });
  await expect(settle(false)).rejects.toThrow('Stripe reports');
  server.setTime('2027-03-13T15:00Z');
  await expect(settle(true)).rejects.toThrow('Stripe reports');
  await settle(false);
  expect(await books.invoice(id)).toMatchObject({ processing: false, balance: 50_000 });
});

test("one payment covers several invoices, but never another customer's or more than is due", async () => {
  const books = await connected();
  const invoiceIds = [(await books.issued(45_000)).id, (await books.issued(50_000)).id];
  const theirs = await books.issued(100, { customerId: (await books.addCustomer('Birch')).customer.id });
  await expect(books.pay(theirs.id)).rejects.toMatchObject({ status: 403 });
  await expect(books.pay(invoiceIds[0]!, { amount: 45_001 })).rejects.toThrow('Only $450.00 is due');
  stripe.submit((await books.payer.call(onlinePaymentsApi.start, { invoiceIds })).url!);
  await stripe.deliver();
  expect(await books.payments()).toMatchObject([{ amount: 95_000, unapplied: 0 }]);
});

test('Stripe is asked for whole yen', async () => {
  const books = await connected({ country: 'JP', currency: 'JPY', timezone: 'Asia/Tokyo' });
  const session = stripe.submit((await books.pay((await books.issued(47_200)).id)).url!);
  expect(session).toMatchObject({ amount_total: 47_200, currency: 'jpy' });
  await stripe.deliver();
  expect(await books.balance()).toBe(0);
});

test('a wrong key is refused, a stored one is sealed, and disconnecting closes pages and the endpoint', async () => {
  const books = await connected();
  await expect(books.call(providersApi.connectStripe, { secretKey: 'sk_test_wrong' })).rejects.toThrow(
    'wrong, revoked',
  );
  const { rows } = await server.services.pool.query('select sealed_account from stripe_accounts');
  expect(JSON.stringify(rows)).not.toMatch(/sk_test|whsec/);
  const { url } = await books.pay((await books.issued(50_000)).id);
  expect(await books.call(providersApi.disconnectStripe, {})).toMatchObject({ provider: 'bundled' });
  expect([stripe.sessionAt(url!).status, stripe.endpoints.size]).toEqual(['expired', 0]);
});
