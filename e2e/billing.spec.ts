import { billingSettingsApi, extraItemsApi } from '@haulyard/core/billing/settings-api';
import { companyApi } from '@haulyard/core/company/api';
import { stopsApi } from '@haulyard/core/stops/api';
import { dialog, test } from './support/billing';
import { arrive, completeStop, DRIVERS_PHONE, startShift, startStop } from './support/driving';
import { choose, fromMenu, press } from './support/forms';
import { expect, expectAccessible, PHONE } from './support/test';

test('with 2 t included and $60 a ton, a 3.2 t completion makes an invoice with a $72 overage line @check-07 @billing', async ({
  books,
  openAs,
}) => {
  await books.assigned({ serviceType: 'pickup' });
  const driver = await openAs(books.driver, undefined, DRIVERS_PHONE);
  await startShift(driver);
  await startStop(driver);
  await arrive(driver);
  await completeStop(driver, { collected: '2017', photos: 1, tons: '3.2' });

  const office = await openAs(books.admin, '/billing');
  await office.getByText('INV-1001').click();
  await expect(office.getByRole('region', { name: 'Details' })).toContainText(
    'Overage: 3.2 t, 2 t included1.2 × $60.00$72.00',
  );
  await expect(office.getByRole('group', { name: 'Total' })).toContainText('$372.00');
});

for (const [size, options] of [
  ['wide', {}],
  ['narrow', PHONE],
] as const) {
  test(`the office prices a draft, charges a dry run and issues what is ready, ${size} @billing`, async ({
    books,
    openAs,
  }) => {
    await books.call(companyApi.update, { autoSend: false });
    await books.call(billingSettingsApi.update, { dryRunFee: 9500 });
    await books.completed({ size: 30, tons: '3' });
    await books.completed();
    await books.call(stopsApi.fail, { id: (await books.assigned()).id, failReason: 'Locked gate' });
    const page = await openAs(books.admin, '/billing?tab=review', options);

    await page.getByText('No price for a 30 yd swap').click();
    await expect(page.getByText('Order 1001', { exact: true })).toBeVisible();
    await press(page, 'Set price');
    await dialog(page).getByLabel('Price', { exact: true }).fill('450');
    await press(dialog(page), 'Set price');
    await expect(page.getByRole('group', { name: 'Total' })).toContainText('$450.00');
    await expectAccessible(page);
    await page.goBack();
    await page.getByText('Charge for the failed stop? Locked gate').click();
    await press(page, 'Charge');
    await expect(page.getByRole('button', { name: 'Waive' })).toBeHidden();
    await page.goBack();

    await press(page, 'Issue 2 ready');
    await expect(dialog(page)).toContainText('Issue 2 invoices for $545.00?');
    await press(dialog(page), 'Issue');
    await expect(page.getByText('Issued 2 invoices')).toBeVisible();
    expect(await books.invoices({ status: 'draft' })).toMatchObject([{ reviews: [{ kind: 'ticket' }] }]);
  });

  test(`one check pays two invoices and leaves credit, and reopens them when it bounces, ${size} @billing`, async ({
    books,
    openAs,
  }) => {
    await books.issued(45_000);
    await books.issued(50_000);
    const page = await openAs(books.admin, '/billing?tab=payments', options);
    if (size === 'wide') await press(page, 'Record payment');
    else await fromMenu(page, 'Record payment', 'New');
    await choose(page, 'Customer', 'Acme Roofing');
    await dialog(page).getByRole('checkbox', { name: 'INV-1002' }).click();
    await expect(dialog(page).getByLabel('Amount')).toHaveValue('500.00');
    await dialog(page).getByLabel('Amount').fill('1000');
    await dialog(page).getByLabel('Reference').fill('4471');
    await expect(dialog(page)).toContainText('$50.00 stays as credit');
    await expectAccessible(page);
    await press(dialog(page), 'Record payment');

    await page.getByText('Check 4471').click();
    await expect(page.getByText('Kept as credit')).toBeVisible();
    await fromMenu(page, 'Bounced or mistaken…');
    await dialog(page).getByLabel('Reason').fill('No funds');
    await press(dialog(page), 'Take back');
    await expect(page.getByText('Taken back', { exact: true })).toBeVisible();
    await page.goto('/billing?tab=receivables');
    await expect(page.getByRole('group', { name: 'Unpaid' })).toContainText('$950.00');
    await expectAccessible(page);

    await press(page, 'Month end');
    await expect(page.getByText('Nothing was invoiced or paid in this period.')).toBeVisible();
    await fromMenu(page, 'This month', 'Last month');
    await expect(page.getByLabel('Receivables', { exact: true })).toContainText(
      'Invoices$950.00Payments-$1,000.00Refunds, bounces and disputes$1,000.00Owed at the end$950.00',
    );
    await expect(page.getByText('Taken back: Check 4471')).toBeVisible();
    await expectAccessible(page);
  });
}

test('an invoice of free lines is issued, downloaded, credited, and voided into a new draft @billing', async ({
  books,
  openAs,
}) => {
  const page = await openAs(books.admin, '/billing');
  await expect(page.getByText('No invoices yet')).toBeVisible();
  await press(page, 'New invoice');
  await choose(page, 'Customer', 'Acme Roofing');
  await page.getByLabel('Description').fill('Site clean-up');
  await page.getByLabel('Quantity').fill('2.5');
  await page.getByLabel('Price', { exact: true }).fill('80');
  await press(page, 'Save draft');
  await press(page, 'Edit');
  await press(page, 'Add line');
  const second = page.getByRole('group', { name: 'Line 2' });
  await second.getByLabel('Description').fill('Goodwill');
  await second.getByRole('combobox', { name: 'Kind' }).click();
  await page.getByRole('option', { name: 'Discount' }).click();
  await second.getByLabel('Price').fill('20');
  await expectAccessible(page);
  await press(page, 'Save draft');
  await expect(page.getByRole('group', { name: 'Total' })).toContainText('$180.00');

  await press(page, 'Issue and send');
  await expect(page.getByRole('button', { name: /Invoice INV-1001 from Test Hauling/ })).toContainText(
    'Sent',
  );
  const [download] = await Promise.all([page.waitForEvent('download'), press(page, 'Download PDF')]);
  expect(download.suggestedFilename()).toBe('INV-1001.pdf');

  await fromMenu(page, 'Credit…');
  await dialog(page).getByLabel('Site clean-up').fill('30');
  await dialog(page).getByLabel('Reason').fill('Finished early');
  await press(page, 'Issue credit note');
  await expect(page.getByRole('group', { name: 'Balance due' })).toContainText('$150.00');

  await fromMenu(page, 'Void…');
  await dialog(page).getByLabel('Reason').fill('Wrong PO');
  await dialog(page).getByRole('checkbox', { name: 'Copy its lines' }).click();
  await press(dialog(page), 'Void');
  await expect(page.getByRole('heading', { name: 'Draft invoice' })).toBeVisible();
  await expect(page.getByRole('group', { name: 'Total' })).toContainText('$150.00');
});

test("a surcharge, an extra item and a site's tax rate reach a customer's monthly draft @billing", async ({
  books,
  openAs,
}) => {
  const page = await openAs(books.admin, '/settings/billing');
  await page.getByRole('textbox', { name: 'Fuel surcharge' }).fill('10');
  await press(page, 'Save');
  await expect(page.getByText('Billing rules saved')).toBeVisible();
  await press(page, 'Add rate');
  await dialog(page).getByLabel('Name').fill('City tax');
  await dialog(page).getByLabel('Rate', { exact: true }).fill('2');
  await press(page, 'Save rate');
  await expect(page.getByRole('button', { name: 'Delete City tax' })).toBeVisible();
  await expectAccessible(page);

  await page.goto('/prices/extra-items');
  await press(page, 'Add item');
  await dialog(page).getByLabel('Name').fill('Mattress');
  await dialog(page).getByLabel('Price each').fill('15');
  await press(page, 'Save item');
  await expect(page.getByText('$15.00 each')).toBeVisible();

  await page.goto(`/customers/${books.customerId}?tab=sites`);
  await page.getByRole('button', { name: /actions.*Quarry/i }).click();
  await page.getByRole('menuitem', { name: 'Tax and billing' }).click();
  await page.getByRole('checkbox', { name: "Use the company's tax rate" }).click();
  await press(page, 'City tax (2%)');
  await press(dialog(page), 'Save');
  await page.getByRole('tab', { name: 'Billing' }).click();
  await press(page, 'Change invoicing');
  await choose(page, 'When to invoice', 'Monthly');
  await press(dialog(page), 'Save');
  await expect(page.getByRole('dialog')).toHaveCount(0);

  const extras = (await books.call(extraItemsApi.list, {})).map(({ id }) => ({ itemId: id, quantity: '2' }));
  await books.call(stopsApi.complete, { id: (await books.assigned({ serviceType: 'delivery' })).id, extras });
  await expect(page.getByText('Not yet issued')).toBeVisible();
  await expect(page.getByText('$479.40')).toBeVisible();
  await expectAccessible(page);
});

test('refunding a credit note warns of a new debt only beyond the credit @billing', async ({
  books,
  openAs,
}) => {
  const order = await books.completed({ tons: '3.2' });
  const cheque = await books.cheque(42_200);
  await books.weigh(order.id, '2.3');
  const page = await openAs(books.admin, `/payments/${cheque.id}`);
  await fromMenu(page, 'Refund…');
  await dialog(page).getByLabel('Amount').fill('60');
  await expect(dialog(page)).toContainText('will owe $6.00 again');
  await dialog(page).getByLabel('Amount').fill('54');
  await expect(dialog(page)).not.toContainText('will owe');
});
