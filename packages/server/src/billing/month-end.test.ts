import { invoicesApi } from '@haulyard/core/billing/api';
import { receivablesApi } from '@haulyard/core/billing/receivables-api';
import { billingSettingsApi, taxRatesApi } from '@haulyard/core/billing/settings-api';
import { companyApi } from '@haulyard/core/company/api';
import { paymentsApi } from '@haulyard/core/payments/api';
import { pricesApi } from '@haulyard/core/prices/api';
import { reportsApi } from '@haulyard/core/reports/api';
import { priceRow } from '../testing/hauler';
import { serverForFile } from '../testing/server';
import { billingRun } from './billing-run';
import { haulerWithBooks } from './testing/books';

const server = serverForFile();

const MARCH = { from: '2027-03-01', to: '2027-03-31' };
const APRIL = { from: '2027-04-01', to: '2027-04-30' };

test("a month's tax is summed by rate, and later voids, credits and bounces leave that month as it was", async () => {
  const books = await haulerWithBooks(server);
  const { call } = books;
  const siteId = books.site.id;
  const rates = [
    await call(taxRatesApi.save, { name: 'GST', rate: '5' }),
    await call(taxRatesApi.save, { name: 'QST', rate: '9.975' }),
  ];
  await call(billingSettingsApi.setSite, { siteId, schedule: null, taxRateIds: rates.map(({ id }) => id) });
  const [voided, credited] = [await books.issued(14_000, { siteId }), await books.issued(10_000, { siteId })];
  const lost = await books.issued(5000, { customerId: (await books.addCustomer('=Birch')).customer.id });
  const cheque = await books.cheque(6000);
  await books.completed();
  await books.completed({ size: 30 });
  const march = await call(receivablesApi.monthEnd, MARCH);
  expect(march).toEqual({
    owedAtStart: 0,
    movements: { invoice: 32_595, payment: -6000 },
    sales: { other: 29_000 },
    taxes: [
      { name: 'GST', rate: '5', base: 24_000, amount: 1200 },
      { name: 'QST', rate: '9.975', base: 24_000, amount: 2395 },
    ],
    untaxed: 5000,
    receipts: [{ method: 'cheque', received: 6000, returned: 0 }],
    drafted: 35_000,
    unpriced: 1,
  });

  server.setTime('2027-04-02T15:00Z');
  const reason = 'Agreed';
  await call(invoicesApi.void, { id: voided.id, reason });
  await call(invoicesApi.credit, {
    id: credited.id,
    reason,
    lines: [{ id: credited.lines[0]!.id, amount: 2000 }],
  });
  await call(invoicesApi.writeOff, { id: lost.id, reason });
  await call(paymentsApi.bounce, { id: cheque.id, reason });
  expect(await call(receivablesApi.monthEnd, MARCH)).toEqual(march);
  expect(await (await call(receivablesApi.monthEndCsv, MARCH)).text()).toContain("'=Birch,50.00");
  expect((await (await call(receivablesApi.monthEndCsv, APRIL)).text()).trim().split('\r\n')).toEqual([
    'Receivables,With tax',
    'Owed at the start,265.95',
    'Invoices,-160.97',
    'Credit notes,-23.00',
    'Write-offs,-50.00',
    '"Refunds, bounces and disputes",60.00',
    'Owed at the end,91.98',
    '',
    'Sales,Net of credits',
    'Other,-160.00',
    'Sales before tax,-160.00',
    '',
    'Sales tax,Sales,Tax',
    'GST (5%),-160.00,-8.00',
    'QST (9.975%),-160.00,-15.97',
    'Not taxed,0.00,0.00',
    'Tax charged,,-23.97',
    '',
    'Money received,Received,Returned,Kept',
    'Check,0.00,60.00,-60.00',
    'All payments,0.00,60.00,-60.00',
    '',
    'Owed on 2027-04-30,Amount',
    'Acme Roofing,91.98',
  ]);

  const first = await call(receivablesApi.journal, { ...APRIL, limit: 2 });
  const rest = await call(receivablesApi.journal, { ...APRIL, cursor: first.nextCursor! });
  expect([...first.items, ...rest.items].map(({ sales, tax, amount }) => [sales, tax, amount])).toEqual([
    [-14_000, -2097, -16_097],
    [-2000, -300, -2300],
    [null, null, -5000],
    [null, null, 6000],
  ]);
});

test("a monthly customer's March is revenue in March and a sale in April, and both come to the same cent", async () => {
  const books = await haulerWithBooks(server);
  const { call, customerId } = books;
  await call(companyApi.update, { taxRate: '8.25' });
  await call(billingSettingsApi.update, { fuelPercent: '4' });
  await call(billingSettingsApi.setPreferences, { customerId, schedule: 'monthly', discountPercent: '5' });
  await call(pricesApi.save, {
    rows: [priceRow({ serviceType: 'delivery', price: 42_550, includedDays: 7, dailyRent: 1500 })],
  });
  await books.completed({ serviceType: 'delivery' });
  server.setTime('2027-03-05T15:00Z');
  const swap = await books.completed({ tons: '3.24' });
  server.setTime('2027-04-01T15:00Z');
  await billingRun.run(server.services);
  await books.weigh(swap.id, '2.3');
  await books.cheque(100_000);

  expect(await call(receivablesApi.monthEnd, MARCH)).toMatchObject({ taxes: [], untaxed: 0, drafted: 0 });
  expect(await call(receivablesApi.monthEnd, APRIL)).toMatchObject({
    sales: { haul: 77_550, discount: -3878, fuel: 3102, overage: 1800, rent: 34_500 },
    taxes: [{ base: 113_074, amount: 9794 - 465 }],
    movements: { invoice: 128_508, credit: -6105, payment: -100_000 },
  });
  expect((await call(reportsApi.summary, MARCH)).current.figures.revenue).toBe(113_074);
  expect(await books.balance()).toBe(22_403);
});
