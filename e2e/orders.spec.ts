import { addDays } from '@haulyard/core/calendar/dates';
import { customersApi } from '@haulyard/core/customers/api';
import { ordersApi } from '@haulyard/core/orders/api';
import { stopsApi } from '@haulyard/core/stops/api';
import { choose, fromMenu, press, submit } from './support/forms';
import { expect, expectAccessible, PHONE, test } from './support/test';

test('an order at a suggested address gets a located site, and is requested @check-02', async ({
  hauler,
  openAs,
}) => {
  const page = await openAs(hauler.admin, '/orders');
  await page.getByRole('link', { name: 'New order' }).click();
  await page.getByRole('combobox', { name: 'Customer', exact: true }).fill('Peña Builders');
  await page.getByRole('option', { name: 'New customer' }).click();
  const address = page.getByRole('combobox', { name: 'Site address' });
  await address.fill('120 Quarry');
  await address.blur();
  await page.getByRole('radio', { name: 'Delivery' }).click();
  await page.getByRole('radio', { name: '20 yd' }).click();
  await expect(page.getByText('$400.00')).toBeVisible();
  await expect(page.getByText('3 containers of this size free')).toBeVisible();
  await page.getByRole('button', { name: 'Create order' }).click();
  await expect(page.getByText('Pick a suggestion, or drop a pin')).toBeVisible();
  await expectAccessible(page);

  await address.click();
  await page.getByRole('option', { name: '120 Quarry Rd' }).click();
  await page.getByLabel('Requested date').fill('2020-01-01');
  await page.getByRole('button', { name: 'Create order' }).click();
  await expect(page.getByText('This date is in the past.')).toBeVisible();
  await page.getByLabel('Requested date').fill(hauler.today());
  await page.getByRole('button', { name: 'Create order' }).click();

  await expect(page.getByRole('heading', { name: 'Order 1001' })).toBeVisible();
  await expect(page.getByRole('row', { name: 'Peña Builders' })).toContainText('Requested');
  const [order] = (await hauler.admin.call(ordersApi.list, {})).items;
  expect(order!.site).toMatchObject({ lat: expect.closeTo(39.8, 2), lon: expect.closeTo(-89.64, 2) });
});

test('a swap is taken by keyboard, edited, completed for the driver and corrected @office', async ({
  hauler,
  openAs,
}) => {
  const { call } = hauler.admin;
  await hauler.completed({ serviceType: 'delivery' });
  await call(customersApi.update, { id: hauler.customer.id, requiresPo: true });
  const page = await openAs(hauler.admin, '/orders/new');
  const panel = page.getByRole('region', { name: 'Details' });
  await expect(panel.getByRole('combobox', { name: 'Customer' })).toBeFocused();
  await page.keyboard.type('acme\n');
  await expect(panel.getByText('$350.00')).toBeVisible();
  await page.keyboard.press('Enter');
  await expect(panel.getByLabel('PO number')).toBeFocused();
  await page.keyboard.type('JB-77\n');
  await expect(page.getByRole('heading', { name: 'Order 1002' })).toBeVisible();
  const [order] = (await call(ordersApi.list, {})).items;

  await panel.getByRole('link', { name: 'Edit' }).click();
  await panel.getByLabel('Order notes').fill('Mine');
  await call(ordersApi.update, { id: order!.id, notes: 'Theirs', poNumber: 'JB-78' });
  await expect(panel.getByText('none → Theirs')).toBeVisible();
  await panel.getByRole('button', { name: 'Save changes' }).click();
  await expect(panel.getByRole('alert')).toContainText('Someone else');
  await panel.getByRole('button', { name: 'Keep mine' }).click();
  await panel.getByRole('button', { name: 'Save changes' }).click();
  await expect(panel.getByText('JB-78', { exact: true })).toBeVisible();
  await expect(panel.getByText('Theirs → Mine')).toBeVisible();

  await fromMenu(page, 'Complete for the driver');
  await page.getByRole('textbox', { name: 'Net weight' }).fill('2.3');
  await page.getByRole('button', { name: 'Complete order' }).click();
  await panel.getByRole('button', { name: 'Correct the ticket' }).click();
  await page.getByRole('textbox', { name: 'Net weight' }).fill('3.2');
  await page.getByRole('button', { name: 'Save ticket' }).click();
  await expect(panel.getByText('2.3 → 3.2')).toBeVisible();
  await panel.getByRole('button', { name: 'Correct the report' }).click();
  await page.getByRole('combobox', { name: 'Container left' }).click();
  await page.getByRole('option', { name: '2041' }).click();
  await page.getByRole('button', { name: 'Save correction' }).click();
  await expect(panel.getByRole('link', { name: '2041' })).toBeVisible();
  await expectAccessible(page);

  await page.getByRole('link', { name: 'Change log' }).click();
  await expect(page.getByRole('row', { name: 'Corrected the ticket of order 1002' })).toContainText(
    'Test Admin',
  );
  await page.keyboard.press('/');
  await page.getByRole('combobox', { name: 'Search everything' }).fill('jb78');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('heading', { name: 'Order 1002' })).toBeVisible();
});

test('on a phone an order at a pin is taken, found, cancelled, rebooked, repeated and deleted @office', async ({
  hauler,
  openAs,
}) => {
  const page = await openAs(
    hauler.admin,
    `/orders/new?customerId=${hauler.customer.id}&serviceType=delivery&size=20`,
    PHONE,
  );
  const timeline = page.getByRole('list', { name: 'Timeline' });
  const address = page.getByRole('combobox', { name: 'Site address' });
  await expect(address).toHaveValue(hauler.site.address);
  await address.fill('Lot 14, Phase 2');
  await page.getByRole('option', { name: 'Drop a pin' }).click();
  await page.getByRole('dialog').locator('canvas').click();
  await page.getByRole('button', { name: 'Use this spot' }).click();
  await page.getByLabel('Gate notes').fill('Code 4417');
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Create order' }).click();
  await expect(timeline).toContainText('Requested');

  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('link', { name: 'Lot 14, Phase 2' })).toBeVisible();
  await page.getByRole('button', { name: 'Search everything' }).click();
  await page.getByRole('combobox', { name: 'Search everything' }).fill('1001');
  await expect(page.getByRole('option', { name: 'Order 1001' })).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('option', { name: 'Order 1001' }).click();

  await fromMenu(page, 'Cancel order');
  await page.getByLabel('Reason').fill('Rain');
  await page.getByRole('button', { name: 'Cancel order' }).click();
  await page.getByRole('button', { name: 'Rebook' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Rebook' }).click();
  await expect(timeline).toHaveText(/Cancelled.*Rain.*Scheduled/);

  await fromMenu(page, 'Repeat');
  await expect(page.getByLabel('Gate notes')).toHaveValue('Code 4417');
  await page.getByRole('button', { name: 'Create order' }).click();
  await expect(page.getByRole('heading', { name: 'Order 1002' })).toBeVisible();
  await fromMenu(page, 'Delete');
  await page.getByRole('button', { name: 'Delete order' }).click();
  await expect(page.getByText('Order deleted')).toBeVisible();
  expect((await hauler.admin.call(ordersApi.list, {})).items).toMatchObject([
    { number: 1001, site: { address: 'Lot 14, Phase 2', lat: expect.closeTo(39.8, 1) } },
  ]);
});

test('a wrong address is put right from the order, over the board @office', async ({ hauler, openAs }) => {
  await hauler.order();
  const page = await openAs(hauler.admin, '/dispatch?map=off');
  const panel = page.getByRole('region', { name: 'Details' });
  await page.getByRole('link', { name: 'Acme Roofing' }).click();
  await expect(panel.getByText('Order 1001')).toBeVisible();
  await expect(page.getByRole('link', { name: 'Dispatch' })).toHaveAttribute('aria-current', 'page');

  await fromMenu(page, 'Correct the address');
  await choose(page, 'Address', '250 Water St', '250 water');
  await submit(page, 'Save');
  await expect(panel.getByText('250 Water St, Springfield')).toBeVisible();

  await press(panel, 'Edit');
  await choose(panel, 'Site', 'New site');
  await choose(page, 'Address', '120 Quarry Rd', '120 quarry');
  await submit(page, 'Add site');
  await press(panel, 'Save changes');
  await expect(panel.getByText('250 Water St, Springfield → 120 Quarry Rd')).toBeVisible();
});

test('on a phone, Today narrows the orders and More tells of an alert @office', async ({
  hauler,
  openAs,
}) => {
  await hauler.order({ requestedDate: addDays(hauler.today(), 1) });
  const { id } = await hauler.assigned();
  const page = await openAs(hauler.admin, '/orders', PHONE);
  const rows = page.getByRole('link', { name: 'Acme Roofing' });
  await expect(rows).toHaveCount(2);
  await press(page, 'Today');
  await expect(rows).toHaveCount(1);
  await hauler.admin.call(stopsApi.fail, { id, failReason: 'Locked gate' });
  await expect(page.getByRole('link', { name: 'More 1 in Alerts' })).toBeVisible();
});
