import { receivablesApi } from '@haulyard/core/billing/receivables-api';
import { billingSettingsApi } from '@haulyard/core/billing/settings-api';
import { mailApi } from '@haulyard/core/mail/api';
import { serverForFile } from '../testing/server';
import { billingRun } from './billing-run';
import { haulerWithBooks } from './testing/books';

const server = serverForFile();

test('an invoice due on 31 March in Los Angeles is overdue only once it is April there', async () => {
  const books = await haulerWithBooks(server, { timezone: 'America/Los_Angeles' });
  const { id } = await books.issued(50_000);
  server.setTime('2027-04-01T02:00Z');
  expect(await books.invoice(id)).toMatchObject({ dueDate: '2027-03-31', status: 'sent' });
  expect(await books.invoices({ status: 'overdue' })).toEqual([]);
  server.setTime('2027-04-01T07:00Z');
  expect(await books.invoices({ status: 'overdue' })).toMatchObject([{ status: 'overdue' }]);
});

test('debts are aged by days past due, largest first, with credit beside them', async () => {
  const books = await haulerWithBooks(server);
  const birch = (await books.addCustomer('Birch')).customer.id;
  await books.cheque(700);
  await books.issued(10_000, { customerId: birch });
  server.setTime('2027-05-01T15:00Z');
  await books.issued(2000, { customerId: birch });
  const ageing = { current: 2000, to30: 0, to60: 10_000, to90: 0, over90: 0 };
  expect(await books.call(receivablesApi.overview, {})).toMatchObject({ ageing, credit: 700 });
  const first = await books.call(receivablesApi.ageing, { limit: 1 });
  expect(first.items).toMatchObject([{ customerName: 'Birch', balance: 12_000, ageing }]);
  expect((await books.call(receivablesApi.ageing, { cursor: first.nextCursor! })).items).toMatchObject([
    { balance: -700 },
  ]);
});

test("the ledger's running balance carries from page to page", async () => {
  const books = await haulerWithBooks(server);
  const { customerId } = books;
  await books.issued(45_000);
  await books.issued(50_000);
  await books.cheque(60_000);
  const first = await books.call(receivablesApi.ledger, { customerId, limit: 2 });
  const second = await books.call(receivablesApi.ledger, { customerId, cursor: first.nextCursor! });
  expect([...first.items, ...second.items].map(({ balance }) => balance)).toEqual([35_000, 95_000, 45_000]);
});

test('each reminder day sends one mail for all that is overdue, except to those who are excused', async () => {
  const books = await haulerWithBooks(server);
  const excused = (await books.addCustomer('Birch')).customer.id;
  await books.call(billingSettingsApi.update, { reminderDays: [3, 14] });
  await books.call(billingSettingsApi.setPreferences, { customerId: excused, reminders: false });
  for (const customerId of [books.customerId, books.customerId, excused])
    await books.issued(10_000, { customerId });
  await expect(books.call(receivablesApi.remind, { customerId: excused })).rejects.toThrow(
    'Nothing is overdue',
  );
  for (const day of ['02', '03', '03', '04', '15', '16']) {
    server.setTime(`2027-04-${day}T15:00Z`);
    await billingRun.run(server.services);
  }
  const reminder = {
    subject: 'Reminder: $200.00 is overdue to Test Hauling',
    text: expect.stringMatching(/INV-1001[^]*\/pay\/[^]*INV-1002/),
  };
  expect((await books.call(mailApi.list, { aboutId: books.customerId })).items).toMatchObject([
    reminder,
    reminder,
  ]);
  expect((await books.call(mailApi.list, { aboutId: excused })).items).toEqual([]);
});
