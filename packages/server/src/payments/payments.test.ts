import { invoicesApi } from '@haulyard/core/billing/api';
import { billingSettingsApi } from '@haulyard/core/billing/settings-api';
import { paymentsApi } from '@haulyard/core/payments/api';
import { payLinkApi } from '@haulyard/core/payments/online-api';
import { anonymous } from '../testing/hauler';
import { serverForFile } from '../testing/server';
import { bundledWebhook } from './bundled/bundled-provider';
import { haulerWithPayer } from './testing/online';

const server = serverForFile();

const announce = (url: string) =>
  fetch(url, {
    method: 'POST',
    body: new URLSearchParams({ method: 'cheque', reference: '88' }),
    redirect: 'manual',
  });

test('a $1,000 cheque pays $450 and $500 and leaves $50 of credit, all undone when it bounces', async () => {
  const books = await haulerWithPayer(server);
  const invoices = [await books.issued(45_000), await books.issued(50_000)];
  const cheque = await books.cheque(
    100_000,
    invoices.map(({ id }) => ({ id })),
  );
  expect([cheque.unapplied, await books.balance()]).toEqual([5000, -5000]);
  expect(await books.invoices()).toMatchObject([{ status: 'paid' }, { status: 'paid' }]);
  await books.call(paymentsApi.bounce, { id: cheque.id, reason: 'No funds' });
  expect(await books.invoices()).toMatchObject([{ balance: 45_000 }, { balance: 50_000 }]);
  expect(await books.balance()).toBe(95_000);
});

test('a part payment lowers the balance, the rest can be written off, and credit pays the next invoice', async () => {
  const books = await haulerWithPayer(server);
  const { id } = await books.issued(50_000);
  await books.cheque(49_000);
  expect(await books.invoice(id)).toMatchObject({ status: 'sent', balance: 1000 });
  await books.call(invoicesApi.writeOff, { id, reason: 'Too small to chase' });
  await books.cheque(7000);
  expect(await books.issued(10_000)).toMatchObject({ balance: 3000 });
});

test("the bundled page makes a pending payment that blocks nothing, and the office's word confirms it", async () => {
  const books = await haulerWithPayer(server);
  await books.call(billingSettingsApi.update, { payInstructions: 'Pay to <b>x</b>' });
  const { id } = await books.issued(50_000);
  const { paymentId, url } = await books.pay(id);
  expect(await (await fetch(url!)).text()).toMatch(/Pay \$500\.00[^]*Pay to &lt;b&gt;x/);
  expect((await announce(url!)).headers.get('location')).toBe(`${server.url}/invoices/${id}`);
  await announce(url!);
  expect(await books.invoice(id)).toMatchObject({ status: 'sent', processing: false, announced: 50_000 });
  expect((await books.pay(id)).paymentId).not.toBe(paymentId);

  await Promise.all([1, 2].map(() => books.call(paymentsApi.settle, { id: paymentId, received: true })));
  expect(await books.invoice(id)).toMatchObject({
    status: 'paid',
    announced: 0,
    settlements: [{ label: 'Check 88' }],
  });
  expect(await books.balance()).toBe(0);
});

test('the bundled provider refuses an altered page address, and a webhook that it did not sign as sent', async () => {
  const books = await haulerWithPayer(server);
  const { paymentId, url } = await books.pay((await books.issued(50_000)).id);
  expect((await announce(`${url}x`)).status).toBe(404);
  const event = { type: 'payments.confirmed', paymentId, amount: 50_000, currency: 'USD' } as const;
  const send = async (change: Partial<Parameters<typeof bundledWebhook>[2]>, sent = {}) => {
    const webhook = bundledWebhook(server.services, books.companyId, { ...event, ...change });
    return (await fetch(server.url + webhook.url, { ...webhook, ...sent })).status;
  };
  expect(await send({}, { headers: {} })).toBe(400);
  expect(await send({ type: 'payments.failed' }, { body: JSON.stringify(event) })).toBe(400);
  expect([await send({ amount: 1 }), await send({ currency: 'EUR' })]).toEqual([400, 400]);
  expect(await books.balance()).toBe(50_000);
  expect([await send({}), await send({}), await send({ type: 'payments.failed' })]).toEqual([200, 200, 200]);
  expect(await books.balance()).toBe(0);
});

test('a pay link opens and pays one invoice without signing in, until it is revoked', async () => {
  const books = await haulerWithPayer(server);
  const { id } = await books.issued(50_000);
  const newToken = async () => (await books.call(invoicesApi.payLink, { id })).url.split('/').at(-1)!;
  const token = await newToken();
  const visitor = anonymous(server);
  expect(await visitor(payLinkApi.get, { token })).toMatchObject({
    invoice: { number: 'INV-1001', balance: 50_000 },
  });
  expect((await visitor(payLinkApi.start, { token })).url).toContain('/api/payment-page/');
  await books.call(invoicesApi.revokePayLink, { id });
  for (const endpoint of Object.values(payLinkApi))
    await expect(visitor(endpoint, { token })).rejects.toThrow('no longer active');
  expect(await newToken()).not.toBe(token);
});
