import { invoicesApi } from '@haulyard/core/billing/api';
import { receivePayment } from '../packages/server/src/accounting/testing/bookkeeper';
import { setUpSync, signInToQuickBooks } from '../packages/server/src/accounting/testing/connected';
import { type StandIn, startQuickBooksStandIn } from '../packages/server/src/accounting/testing/stand-in';
import { test as base, expect, expectAccessible, PHONE } from './support/test';

const test = base.extend<object, { quickBooks: StandIn }>({
  quickBooks: [
    async ({}, use) => {
      const standIn = await startQuickBooksStandIn();
      await use(standIn);
      await standIn.stop();
    },
    { scope: 'worker' },
  ],
  serverVariables: [({ quickBooks }, use) => use(quickBooks.variables), { scope: 'worker' }],
});

test('disconnected mid-sync, an invoice shows its error, and a retry after reconnecting leaves one in QuickBooks @check-08', async ({
  hauler,
  openAs,
  quickBooks,
}) => {
  const realm = quickBooks.addRealm();
  const page = await openAs(hauler.admin, '/billing');
  await page.getByRole('link', { name: 'Connect accounting to sync invoices' }).click();
  await page.getByRole('button', { name: 'Connect to QuickBooks' }).click();
  await page.getByRole('button', { name: 'Connect', exact: true }).click();
  await page.getByRole('combobox', { name: 'Income account' }).click();
  await page.getByRole('option', { name: 'Hauling income' }).click();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Start syncing' }).click();
  await expect(page.getByText('Everything is in QuickBooks')).toBeVisible();

  // QuickBooks saves the invoice, but no answer gets back before the admin disconnects.
  realm.interfere = (call) =>
    call === 'POST invoice' || realm.books.all('Invoice')[0] ? 'loseReply' : undefined;
  await hauler.completed({ tons: '3.2' });
  await expect(page.getByText('QuickBooks is busy or down', { exact: true })).toBeVisible();
  await page.getByRole('button', { name: 'Disconnect' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Disconnect' }).click();
  await expect.poll(() => realm.grant).toBeNull();
  realm.interfere = () => undefined;

  const invoice = async () => (await hauler.admin.call(invoicesApi.list, {})).items[0]!;
  expect(await invoice()).toMatchObject({ syncState: 'error', accountingId: null });
  const url = `/invoices/${(await invoice()).id}`;
  const sync = page.getByRole('group', { name: 'QuickBooks' });
  await page.goto(url);
  await expect(sync).toContainText('Sync error');
  await expectAccessible(page);
  await sync.getByRole('button', { name: 'Reconnect' }).click();
  await page.getByRole('button', { name: 'Connect', exact: true }).click();
  await page.getByRole('link', { name: 'INV-1001' }).click();
  await sync.getByRole('button', { name: 'Retry' }).click();

  await expect(sync).toContainText('Synced');
  expect(realm.books.all('Invoice')).toMatchObject([
    { Id: (await invoice()).accountingId, DocNumber: 'INV-1001', TotalAmt: 422 },
  ]);
});

test('a dispatcher settles a name clash on a phone, and Sync now brings back the payment @quickbooks', async ({
  hauler,
  openAs,
  quickBooks,
}) => {
  const realm = quickBooks.addRealm();
  realm.books.vendors.push('Acme Roofing');
  await signInToQuickBooks(hauler, quickBooks);
  await setUpSync(hauler, realm);
  await hauler.completed({ tons: '1' });

  const page = await openAs(await hauler.addUser('dispatcher'), '/billing', PHONE);
  await page.getByRole('link', { name: 'See why' }).click();
  await expect(page.getByText('is already named “Acme Roofing”')).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Choose a name or match' }).click();
  await page.getByLabel('Name in QuickBooks').fill('Acme Roofing Inc');
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Save and sync' }).click();
  await expect(page.getByText('Everything is in QuickBooks')).toBeVisible();

  receivePayment(realm.books, ...realm.books.all('Invoice'));
  await page.goto('/billing');
  await page.getByRole('button', { name: 'Sync now' }).click();
  await expect(page.getByRole('link', { name: /INV-1001/ })).toContainText('Paid');
  await expectAccessible(page);
});
