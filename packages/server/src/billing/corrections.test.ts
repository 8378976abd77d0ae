import { invoicesApi } from '@haulyard/core/billing/api';
import { billingSettingsApi } from '@haulyard/core/billing/settings-api';
import { companyApi } from '@haulyard/core/company/api';
import { ordersApi } from '@haulyard/core/orders/api';
import { paymentsApi } from '@haulyard/core/payments/api';
import { serverForFile } from '../testing/server';
import { haulerWithBooks } from './testing/books';

const server = serverForFile();

test('a lower weight makes a credit with its tax and a higher one a further charge, leaving the invoice alone', async () => {
  const books = await haulerWithBooks(server);
  await books.call(companyApi.update, { taxRate: '10' });
  const { id } = await books.completed({ tons: '3.2' });
  await books.call(companyApi.update, { taxRate: '20' });
  await books.weigh(id, '2.3');
  await books.weigh(id, '2.3');
  expect(await books.invoices()).toMatchObject([
    { total: 46_420, balance: 40_480, lines: [{ amount: 35_000 }, { amount: 7200 }] },
    { kind: 'credit', number: 'CN-1001', subtotal: -5400, tax: -540, against: { number: 'INV-1001' } },
  ]);
  await books.weigh(id, '4');
  expect((await books.invoices())[2]).toMatchObject({
    number: 'INV-1002',
    lines: [{ qty: '1.7', amount: 10_200 }],
  });
});

test('a corrected weight credits no more than a discount and earlier credits have left', async () => {
  const books = await haulerWithBooks(server);
  await books.call(billingSettingsApi.setPreferences, {
    customerId: books.customerId,
    discountPercent: '10',
  });
  const order = await books.completed({ tons: '3.2' });
  const { id, lines } = (await books.invoices())[0]!;
  await books.call(invoicesApi.credit, {
    id,
    reason: 'Goodwill',
    lines: [{ id: lines[0]!.id, amount: 35_000 }],
  });
  await books.weigh(order.id, '2');
  expect(await books.balance()).toBe(0);
});

test('with auto-send off, a corrected weight changes the draft in place', async () => {
  const books = await haulerWithBooks(server);
  await books.call(companyApi.update, { autoSend: false });
  const { id } = await books.completed({ tons: '3.2' });
  for (const [tons, overage] of [
    ['4', [{ qty: '2' }]],
    ['2.5', [{ qty: '0.5' }]],
    ['1', []],
  ] as const) {
    await books.weigh(id, tons);
    expect(await books.invoices()).toMatchObject([
      { status: 'draft', lines: [{ kind: 'haul' }, ...overage] },
    ]);
  }
});

test('a weight that the office has already credited by hand is not credited again when the ticket is corrected', async () => {
  const books = await haulerWithBooks(server);
  const order = await books.completed({ tons: '3.2' });
  const { id, lines } = (await books.invoices())[0]!;
  await books.call(invoicesApi.credit, { id, reason: '2.3 t', lines: [{ id: lines[1]!.id, amount: 5400 }] });
  await books.weigh(order.id, '2.3');
  expect(await books.balance()).toBe(36_800);
});

test.each([
  ['changed', '3.2'],
  ['typed', undefined],
])(
  'overage that the office %s on the draft is not billed again when the ticket says the same',
  async (_, tons) => {
    const books = await haulerWithBooks(server);
    await books.call(companyApi.update, { autoSend: false });
    const order = await books.completed({ tons });
    const draft = (await books.invoices())[0]!;
    const overage = {
      ...draft.lines[1],
      kind: 'overage' as const,
      desc: 'Overage',
      qty: '2',
      unitPrice: 6000,
    };
    await books.call(invoicesApi.edit, { ...draft, lines: [draft.lines[0]!, overage] });
    await books.call(invoicesApi.issue, { id: draft.id });
    await books.weigh(order.id, '4');
    expect(await books.invoices()).toMatchObject([{ total: 47_000 }]);
    await books.weigh(order.id, '4.5');
    expect(await books.invoices()).toMatchObject([{ total: 47_000 }, { total: 3000 }]);
  },
);

test("a haul typed on a draft that had no price is its order's, and is not billed again when that is priced", async () => {
  const books = await haulerWithBooks(server);
  const order = await books.completed({ size: 30, tons: '4' });
  const lines = [{ kind: 'haul' as const, desc: '30 yd swap', qty: '1', unitPrice: 45_000 }];
  const edited = await books.call(invoicesApi.edit, { ...(await books.invoices())[0]!, lines });
  expect(edited.lines).toMatchObject([{ orderId: order.id, orderNumber: order.number }]);
  const price = { price: 45_000, includedTons: '3', overagePerTon: 6000 };
  await books.call(invoicesApi.priceOrder, { orderId: order.id, price });
  expect(await books.balance()).toBe(51_000);
});

test('a credit note lowers a write-off, and never writes off a cheque that has bounced since', async () => {
  const books = await haulerWithBooks(server);
  const { id, lines } = await books.issued(50_000);
  const cheque = await books.cheque(49_000);
  await books.call(invoicesApi.writeOff, { id, reason: 'Paid short' });
  await books.call(paymentsApi.bounce, { id: cheque.id, reason: 'No funds' });
  await books.call(invoicesApi.credit, { id, reason: 'Late', lines: [{ id: lines[0]!.id, amount: 400 }] });
  expect(await books.invoice(id)).toMatchObject({
    balance: 49_000,
    credits: [{ total: -400 }, { total: -600 }],
  });
});

test("a PO number that comes after the work is printed on the month's invoice", async () => {
  const books = await haulerWithBooks(server);
  await books.call(billingSettingsApi.setPreferences, { customerId: books.customerId, schedule: 'monthly' });
  const { id } = await books.completed({ tons: '1' });
  await books.completed({ tons: '1' });
  await books.call(ordersApi.update, { id, poNumber: '778' });
  expect(await books.invoices()).toMatchObject([
    { poNumber: '', lines: [{ poNumber: '778' }, { poNumber: '' }] },
  ]);
});

test('a corrected PO number replaces the old one throughout a draft, and leaves an issued invoice alone', async () => {
  const books = await haulerWithBooks(server);
  const printing = (poNumber: string) => ({ poNumber, lines: [{ poNumber }] });
  const order = await books.completed({ tons: '1', poNumber: 'A' });
  await books.call(invoicesApi.void, {
    id: (await books.invoices())[0]!.id,
    reason: 'Wrong PO',
    redraft: true,
  });
  await books.call(ordersApi.update, { id: order.id, poNumber: 'B' });
  const invoices = await books.invoices();
  expect(invoices).toMatchObject([printing('A'), printing('B')]);
  expect(await books.call(invoicesApi.edit, { ...invoices[1]!, poNumber: 'C' })).toMatchObject(printing('C'));
});
