import { invoicesApi } from '@haulyard/core/billing/api';
import { billingSettingsApi, extraItemsApi, taxRatesApi } from '@haulyard/core/billing/settings-api';
import { companyApi } from '@haulyard/core/company/api';
import { customersApi } from '@haulyard/core/customers/api';
import { pricesApi } from '@haulyard/core/prices/api';
import { stopsApi } from '@haulyard/core/stops/api';
import { lockOrder } from '../orders/queries';
import { inCompany } from '../runtime/work';
import { finishStop } from '../stops/accept-report';
import { priceRow, QUARRY_ROAD } from '../testing/hauler';
import { serverForFile } from '../testing/server';
import { haulerWithBooks } from './testing/books';

const server = serverForFile();

test('3.2 t with 2 included at $60 a ton bills exactly $72.00', async () => {
  const books = await haulerWithBooks(server);
  const order = await books.completed({ tons: '3.2', poNumber: '778' });
  expect(await books.invoices()).toMatchObject([
    {
      number: 'INV-1001',
      status: 'sent',
      orderId: order.id,
      poNumber: '778',
      dueDate: '2027-03-31',
      total: 42_200,
      lines: [
        { kind: 'haul', amount: 35_000 },
        { kind: 'overage', qty: '1.2', unitPrice: 6000, amount: 7200 },
      ],
    },
  ]);
});

test('gross 41,260 lb less tare 34,780 lb bills $74.40 of overage', async () => {
  const books = await haulerWithBooks(server);
  const { id } = await books.assigned();
  await books.call(stopsApi.complete, { id, ticket: { gross: '41260', tare: '34780', unit: 'lb' } });
  await expect(books.weigh(id, '21')).rejects.toThrow('very heavy');
  await expect(books.weigh(id, '6480')).rejects.toThrow('Did you mean 6480 lb');
  expect(await books.invoices()).toMatchObject([{ lines: [{}, { qty: '1.24', amount: 7440 }] }]);
});

test('a load with no ticket waits for review, and goes out when the ticket comes', async () => {
  const books = await haulerWithBooks(server);
  const { id } = await books.completed();
  expect(await books.invoices({ status: 'review' })).toMatchObject([
    { number: null, reviews: [{ kind: 'ticket' }] },
  ]);
  await books.weigh(id, '3');
  expect(await books.invoices()).toMatchObject([{ status: 'sent', total: 41_000, reviews: [] }]);
});

test('with no price for a 30 yd swap, a draft names it, and bulk issue leaves it', async () => {
  const books = await haulerWithBooks(server);
  const order = await books.completed({ size: 30, tons: '4' });
  const [draft] = await books.invoices({ orderId: order.id });
  expect(draft).toMatchObject({ status: 'draft', reviews: [{ message: 'No price for a 30 yd swap' }] });
  expect(await books.call(invoicesApi.issueMany, { ids: [draft!.id] })).toMatchObject({ issued: 0 });
  await expect(books.call(invoicesApi.issue, { id: draft!.id })).rejects.toThrow('more than zero');
  await expect(books.call(invoicesApi.priceOrder, { orderId: order.id })).rejects.toThrow(
    'still has no price',
  );

  const price = { price: 45_000, includedTons: '3', overagePerTon: 6000 };
  await books.call(invoicesApi.priceOrder, { orderId: order.id, price });
  expect(await books.invoices()).toMatchObject([{ id: draft!.id, status: 'sent', total: 51_000 }]);
});

test('50 completions at once, some rolled back, leave no gap or repeat in the numbers', async () => {
  const books = await haulerWithBooks(server);
  const sites = [books.site, (await books.addCustomer('B')).site, (await books.addCustomer('C')).site];
  const orders = [];
  for (let at = 0; at < 50; at++)
    orders.push(await books.order({ serviceType: 'delivery', siteId: sites[at % 3]!.id }));
  await Promise.allSettled(
    orders.map(({ id }, at) =>
      inCompany(server.services, books.companyId, async (work) => {
        await finishStop(work, await lockOrder(work, id), {}, work.now);
        if (at % 5 === 0) throw new Error('Rolled back');
      }),
    ),
  );
  const { items } = await books.call(invoicesApi.list, {});
  expect(items.map(({ number }) => number).sort()).toEqual(
    Array.from({ length: 40 }, (_, at) => `INV-${1001 + at}`),
  );
});

test.each([
  ['3', [40_000, 38_000, 6000]],
  ['1.5', [40_000, 38_000]],
])('a flat-rate rental whose free pickup weighs %s t', async (tons, totals) => {
  const books = await haulerWithBooks(server);
  const rows = [
    priceRow({ serviceType: 'delivery', price: 40_000 }),
    priceRow({ serviceType: 'swap', price: 35_000 }),
    priceRow({ serviceType: 'pickup', price: 0 }),
  ];
  await books.call(pricesApi.save, { rows });
  await books.completed({ serviceType: 'delivery' });
  await books.call(pricesApi.save, { rows: rows.map((row) => ({ ...row, price: 99_900 })) });
  await books.completed({ tons: '2.5' });
  await books.weigh((await books.completed({ serviceType: 'pickup' })).id, tons);
  expect((await books.invoices()).map(({ total }) => total)).toEqual(totals);
});

test.each([true, false])(
  'a dry-run fee waits for review, without holding up the second attempt (charged: %s)',
  async (charge) => {
    const books = await haulerWithBooks(server);
    await books.call(billingSettingsApi.update, { dryRunFee: 9500 });
    const { id } = await books.assigned();
    await books.call(stopsApi.fail, { id, failReason: 'Locked gate' });
    await books.call(stopsApi.complete, { id, ticket: { net: '2', unit: 'shortTon' } });
    const [fee, haul] = await books.invoices();
    expect(fee).toMatchObject({
      status: 'draft',
      total: 9500,
      reviews: [{ message: expect.stringContaining('Locked gate') }],
    });
    expect(haul).toMatchObject({ status: 'sent', total: 35_000 });

    await books.call(invoicesApi.decide, { id: fee!.reviews[0]!.id, charge });
    await books.weigh(id, '1.9');
    expect(await books.invoices()).toMatchObject([
      { total: 35_000 },
      ...(charge ? [{ status: 'sent', total: 9500 }] : []),
    ]);
  },
);

test('extra items, the fuel surcharge and a discount are billed, and taxed by kind', async () => {
  const books = await haulerWithBooks(server);
  const { call, customerId } = books;
  await call(companyApi.update, { taxRate: '10' });
  await call(billingSettingsApi.update, { fuelPercent: '4.5', taxableKinds: ['haul'] });
  await call(billingSettingsApi.setPreferences, { customerId, discountPercent: '10' });
  const mattress = await call(extraItemsApi.save, { name: 'Mattress', price: 2500 });
  const { id } = await books.assigned();
  await call(stopsApi.complete, { id, extras: [{ itemId: mattress.id, quantity: '2' }] });
  await call(extraItemsApi.save, { ...mattress, price: 9900 });
  await call(billingSettingsApi.update, { fuelPercent: '20' });
  await books.weigh(id, '2');

  const [invoice] = await books.invoices();
  expect(Object.fromEntries(invoice!.lines.map(({ kind, amount }) => [kind, amount]))).toEqual({
    haul: 35_000,
    discount: -3500,
    fuel: 1575,
    extra: 5000,
  });
  expect(invoice).toMatchObject({ subtotal: 38_075, tax: 3150 });
  expect(await books.driver.call(extraItemsApi.names, {})).toEqual([
    { id: mattress.id, name: 'Mattress', archived: false },
  ]);
});

test("a site's rates replace the company's, drafts follow them, and an exempt customer pays none", async () => {
  const books = await haulerWithBooks(server);
  const { call } = books;
  await call(companyApi.update, { taxRate: '10', autoSend: false });
  const school = await call(customersApi.create, { name: 'School', taxExempt: true });
  const yard = await call(customersApi.addSite, { customerId: school.id, ...QUARRY_ROAD });
  await books.completed({ tons: '2' });
  await books.completed({ tons: '2', siteId: yard.id });
  expect(await books.invoices()).toMatchObject([{ tax: 3500 }, { tax: 0 }]);

  const county = await call(taxRatesApi.save, { name: 'County', rate: '2' });
  await call(billingSettingsApi.setSite, { siteId: books.site.id, schedule: null, taxRateIds: [county.id] });
  await server.runJobs();
  expect(await books.invoices()).toMatchObject([{ taxes: [{ name: 'County', amount: 700 }] }, { tax: 0 }]);
  await expect(call(taxRatesApi.remove, county)).rejects.toThrow('used at 1 site');
});

test('a line taken off a draft is not billed again, and an edit from an old version is refused', async () => {
  const books = await haulerWithBooks(server);
  await books.call(companyApi.update, { autoSend: false });
  const order = await books.completed({ tons: '3.2' });
  const [draft] = await books.invoices();
  const edit = {
    ...draft!,
    lines: [draft!.lines[0]!, { kind: 'discount' as const, desc: 'Late', qty: '1', unitPrice: -5000 }],
  };
  await books.call(invoicesApi.edit, edit);
  await expect(books.call(invoicesApi.edit, edit)).rejects.toMatchObject({ code: 'changed' });
  await books.weigh(order.id, '3.2');
  expect(await books.call(invoicesApi.issueMany, { ids: [draft!.id] })).toEqual({ issued: 1, skipped: [] });
  expect(await books.invoices()).toMatchObject([{ total: 30_000, lines: [{}, { orderId: order.id }] }]);
});

test('the database refuses any change to what an issued invoice prints', async () => {
  const books = await haulerWithBooks(server);
  const { id } = await books.issued(10_000);
  for (const change of [
    "update invoices set due_date = '2030-01-01' where id = $1",
    'delete from invoices where id = $1',
    'update invoice_lines set amount = 1 where invoice_id = $1',
    'delete from invoice_lines where invoice_id = $1',
  ])
    await expect(server.services.pool.query(change, [id])).rejects.toThrow('cannot change');
});
