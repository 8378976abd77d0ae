import { invoicesApi } from '@haulyard/core/billing/api';
import type { BillingSettings } from '@haulyard/core/billing/settings';
import { billingSettingsApi } from '@haulyard/core/billing/settings-api';
import { customersApi } from '@haulyard/core/customers/api';
import { ordersApi } from '@haulyard/core/orders/api';
import { pricesApi } from '@haulyard/core/prices/api';
import { rentalsApi } from '@haulyard/core/rentals/api';
import { stopsApi } from '@haulyard/core/stops/api';
import { transactIn } from '../runtime/transact';
import { priceRow, QUARRY_ROAD } from '../testing/hauler';
import { serverForFile } from '../testing/server';
import { billingRun, runBilling } from './billing-run';
import { haulerWithBooks } from './testing/books';

const server = serverForFile();
const on = (date: string) => server.setTime(`2027-${date}T15:00Z`);
const runOn = (date: string) => (on(date), billingRun.run(server.services));

/** A container dropped today, with 7 days included and then $15 a day. */
async function rented(settings: Partial<BillingSettings> = {}, schedule?: 'monthly') {
  const books = await haulerWithBooks(server);
  await books.call(billingSettingsApi.update, settings);
  await books.call(billingSettingsApi.setPreferences, { customerId: books.customerId, schedule });
  await books.call(pricesApi.save, {
    rows: [
      priceRow({ serviceType: 'delivery', price: 40_000, includedDays: 7, dailyRent: 1500 }),
      priceRow({ serviceType: 'swap', price: 35_000 }),
      priceRow({ serviceType: 'pickup', price: 0 }),
    ],
  });
  const { rentalId } = await books.completed({ serviceType: 'delivery' });
  const rents = async () =>
    (await books.invoices()).flatMap(({ lines }) =>
      lines.filter(({ kind }) => kind === 'rent').map(({ amount }) => amount),
    );
  return { ...books, rentalId: rentalId!, rents };
}

test.each([
  ['askedFor', 6000],
  ['pickup', 10_500],
] as const)(
  'dropped on the 1st, asked for the 12th and collected on the 15th, rent ending at %s is %i cents',
  async (rentEnds, rent) => {
    const books = await rented({ rentEnds });
    on('03-12');
    const { id } = await books.assigned({ serviceType: 'pickup' });
    on('03-15');
    await books.call(stopsApi.complete, { id, ticket: { net: '1', unit: 'shortTon' } });
    expect(await books.rents()).toEqual([rent]);
  },
);

test('191 hours across the change to summer time are 8 days of rent', async () => {
  on('03-10');
  const books = await rented();
  server.setTime('2027-03-18T14:00Z');
  await books.completed({ serviceType: 'pickup', tons: '1' });
  expect(await books.rents()).toEqual([1500]);
});

test.each([
  [false, 19_500],
  [true, 9000],
])(
  'with swapRestartsDays %s, 20 days with a swap on the 10th cost %i cents',
  async (swapRestartsDays, rent) => {
    const books = await rented({ swapRestartsDays });
    on('03-11');
    await books.completed({ tons: '1' });
    on('03-21');
    await books.completed({ serviceType: 'pickup', tons: '1' });
    expect(await books.rents()).toEqual([rent]);
  },
);

test('a long rental is billed each month and at pickup, every day of it once', async () => {
  const books = await rented();
  for (const date of ['03-31', '04-01', '04-01', '04-02', '05-03']) await runOn(date);
  expect(await books.call(invoicesApi.earnings, { rentalIds: [books.rentalId] })).toMatchObject([
    { billed: 40_000 + 53 * 1500, unbilled: 3 * 1500 },
  ]);
  on('05-05');
  await books.completed({ serviceType: 'pickup', tons: '1' });
  await runOn('06-01');
  expect(await books.rents()).toEqual([23 * 1500, 30 * 1500, 5 * 1500]);
});

test.each([2000, 1000, 0])(
  'a new daily rent of %i cents leaves the days already billed at their price',
  async (dailyRent) => {
    const books = await rented();
    await runOn('04-01');
    await books.call(rentalsApi.update, { id: books.rentalId, dailyRent });
    expect(await books.call(invoicesApi.earnings, { rentalIds: [books.rentalId] })).toMatchObject([
      { unbilled: dailyRent },
    ]);
    await runOn('05-01');
    await books.call(rentalsApi.update, { id: books.rentalId, dailyRent: 1500 });
    on('05-05');
    await books.completed({ serviceType: 'pickup', tons: '1' });
    expect(await books.rents()).toEqual([23 * 1500, 30 * dailyRent, 5 * 1500].filter(Boolean));
  },
);

test('a pickup that was called off, and is rebooked weeks later, ends the rent on its new date', async () => {
  const books = await rented();
  on('03-09');
  const { id } = await books.order({ serviceType: 'pickup' });
  await books.call(ordersApi.cancel, { id });
  on('03-25');
  await books.call(ordersApi.schedule, { orderIds: [id], requestedDate: '2027-03-25' });
  await books.call(stopsApi.complete, { id, ticket: { net: '1', unit: 'shortTon' } });
  expect(await books.rents()).toEqual([17 * 1500]);
});

test.each([
  [true, [21 * 1500, 4 * 1500]],
  [false, [4 * 1500]],
])(
  'rent from before a rental was entered waits for a decision, and later days are billed anyway (charged: %s)',
  async (charge, amounts) => {
    const books = await haulerWithBooks(server);
    await books.call(rentalsApi.addExisting, {
      siteId: books.site.id,
      size: 20,
      material: 'Mixed waste',
      startedOn: '2027-02-01',
      includedDays: 7,
      dailyRent: 1500,
    });
    on('03-05');
    await books.completed({ serviceType: 'pickup', tons: '1' });
    await books.call(invoicesApi.decide, { id: (await books.invoices())[0]!.reviews[0]!.id, charge });
    const [invoice] = await books.invoices({ status: 'sent' });
    expect(invoice!.lines.filter(({ kind }) => kind === 'rent').map(({ amount }) => amount)).toEqual(amounts);
  },
);

test("a monthly customer's hauls and rent go out as one invoice on the morning of the 1st", async () => {
  const books = await rented({}, 'monthly');
  on('03-31');
  await books.completed({ tons: '3.2' });
  server.setTime('2027-04-01T06:00Z');
  await billingRun.run(server.services);
  expect(await books.invoices()).toMatchObject([{ status: 'draft', collectsUntil: '2027-04-01' }]);
  await Promise.all([runOn('04-01'), runOn('04-01')]);
  expect(await books.invoices()).toMatchObject([
    { status: 'sent', orderId: null, total: 40_000 + 42_200 + 23 * 1500 },
  ]);
});

test('weekly invoices are made for each site, and one that lacks a ticket waits for it', async () => {
  const books = await haulerWithBooks(server);
  const { customerId } = books;
  await books.call(billingSettingsApi.setPreferences, { customerId, schedule: 'weekly', perSite: true });
  const other = await books.call(customersApi.addSite, { customerId, ...QUARRY_ROAD, address: '9 Mill St' });
  await books.completed({ tons: '1' });
  on('03-07');
  await books.completed({ tons: '1' });
  const unweighed = await books.completed({ siteId: other.id });
  await runOn('03-08');
  expect(await books.invoices({ status: 'sent' })).toMatchObject([{ total: 70_000 }]);
  await books.weigh(unweighed.id, '1');
  expect(await books.invoices({ status: 'draft' })).toEqual([]);
});

test('an account that cannot be invoiced holds up no other at month end, and leaves no gap in the numbers', async () => {
  const books = await haulerWithBooks(server);
  for (const name of ['First', 'Broken', 'Last']) {
    const { customer, site } = await books.addCustomer(name);
    await books.call(billingSettingsApi.setPreferences, { customerId: customer.id, schedule: 'monthly' });
    await books.completed({ tons: '1', siteId: site.id });
  }
  await server.services.pool.query("alter table invoices add check (bill_to not like 'Broken%')");
  on('04-01');
  await expect(runBilling(transactIn(server.services, books.companyId))).rejects.toThrow(
    'could not be billed',
  );
  expect(await books.invoices()).toMatchObject([
    { customerName: 'Broken', status: 'draft' },
    { customerName: 'First', number: 'INV-1001' },
    { customerName: 'Last', number: 'INV-1002' },
  ]);
});
