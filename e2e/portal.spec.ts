import { randomUUID } from 'node:crypto';
import { addDays } from '@haulyard/core/calendar/dates';
import { customersApi } from '@haulyard/core/customers/api';
import { stopCommands } from '@haulyard/core/driver/api';
import { filesApi } from '@haulyard/core/files/api';
import { fleetApi } from '@haulyard/core/fleet/api';
import { ordersApi } from '@haulyard/core/orders/api';
import { providersApi } from '@haulyard/core/payments/online-api';
import { pricesApi } from '@haulyard/core/prices/api';
import { stopsApi } from '@haulyard/core/stops/api';
import type { Page } from '@playwright/test';
import { SAMPLE_TWILIO_KEYS } from '../packages/server/src/notices/testing/twilio-stand-in';
import { STRIPE_KEY } from '../packages/server/src/payments/testing/stripe-stand-in';
import { type Hauler, priceRow } from '../packages/server/src/testing/hauler';
import { photoFile } from './support/driving';
import { choose, press, submit } from './support/forms';
import { payOnStripe } from './support/paying';
import { test as base, expect, expectAccessible, PHONE } from './support/test';

const test = base.extend<{ openPortal(path?: string): Promise<Page> }>({
  openPortal: ({ hauler, openAs }, use) =>
    use(async (path) =>
      openAs(await hauler.addUser('customer', { customerId: hauler.customer.id }), path, PHONE),
    ),
});

const setOff = ({ driver }: Hauler, id: string) =>
  driver.call(stopCommands.start, { id, at: new Date().toISOString() });

test.describe('in the portal', { tag: '@portal' }, () => {
  test('a container shows its days and is swapped in two taps, until the account is put on hold', async ({
    hauler,
    openPortal,
  }) => {
    const { call } = hauler.admin;
    await call(pricesApi.save, {
      rows: [priceRow({ serviceType: 'delivery', price: 40_000, includedDays: 7, dailyRent: 1500 })],
    });
    const { id, rentalId } = await hauler.assigned({ serviceType: 'delivery' });
    await call(stopsApi.complete, {
      id,
      droppedCode: '2017',
      at: new Date(Date.now() - 3 * 86_400_000).toISOString(),
    });
    const page = await openPortal();
    const container = page.getByRole('group', { name: '20 yd at 120 Quarry Rd' });
    await expect(page.getByText('Test Hauling')).toBeVisible();
    await expect(container).toContainText(/4 days left.*Out 3 days/);
    await expectAccessible(page);

    await press(page, 'Swap');
    await expect(page.getByRole('group', { name: 'Your price' })).toContainText('$350.00');
    await press(page, 'Send request');
    await expect(container).toContainText(/Swap · Tomorrow\s*Requested/);
    expect((await call(ordersApi.list, { status: ['requested'] })).items).toMatchObject([{ rentalId }]);

    await call(customersApi.update, { id: hauler.customer.id, creditHold: true });
    await expect(page.getByText('To order, call Test Hauling on 217-555-0100.')).toBeVisible();
    await expect(page.getByRole('button', { name: 'Swap' })).toBeHidden();
  });

  test('a pickup of a size that is not on the site is queried', async ({ hauler, openPortal }) => {
    const { id } = await hauler.assigned({ serviceType: 'delivery' });
    await hauler.admin.call(stopsApi.complete, { id });
    const page = await openPortal('/orders/new');
    await choose(page, 'Service', 'Pickup');
    await choose(page, 'Size', '30 yd');
    const query = page.getByText('we show a 20 yd at this site');
    await expect(query).toContainText('and no 30 yd');
    await choose(page, 'Size', '20 yd');
    await expect(query).toBeHidden();
  });

  test("an order for a new site shows the customer's own price, and can be changed and cancelled", async ({
    hauler,
    openPortal,
  }) => {
    await hauler.admin.call(pricesApi.save, {
      customerId: hauler.customer.id,
      rows: [priceRow({ serviceType: 'delivery', price: 37_500 })],
    });
    const page = await openPortal();
    await expect(page.getByText('No orders yet')).toBeVisible();
    await press(page, 'New order');
    await choose(page, 'Site', 'New site');
    await page.getByRole('combobox', { name: 'Address' }).fill('120 Quarry');
    await page.getByRole('option', { name: '120 Quarry Rd' }).click();
    await page.getByLabel('Site name').fill('Back lot');
    await press(page, 'Add site');
    await expect(page.getByRole('combobox', { name: 'Site' })).toHaveValue('Back lot');
    await choose(page, 'Size', '20 yd');
    await expect(page.getByRole('group', { name: 'Your price' })).toContainText('$375.00');
    await expectAccessible(page);
    await press(page, 'Send request');

    await press(page, 'Change');
    const requestedDate = addDays(hauler.today(), 3);
    await page.getByLabel('Date').fill(requestedDate);
    await page.getByRole('radio', { name: 'Morning' }).click();
    await submit(page, 'Save');
    await press(page, 'Cancel');
    await press(page, 'Cancel order');
    await expect(page.getByRole('list', { name: 'Timeline' })).toContainText('Cancelled');
    expect((await hauler.admin.call(ordersApi.list, {})).items).toMatchObject([
      { requestedDate, window: 'am', site: { label: 'Back lot' } },
    ]);
  });

  test('an order is followed live from its start to its photo, ticket and notices', async ({
    hauler,
    openPortal,
  }) => {
    const { id } = await hauler.assigned();
    const page = await openPortal(`/orders/${id}`);
    await expect(page.getByRole('button', { name: 'Change' })).toBeVisible();
    await setOff(hauler, id);
    await expect(page.getByRole('button', { name: 'Change' })).toBeHidden();
    await press(page, 'Track the truck');
    await expect(page.getByText("Waiting for the truck's position")).toBeVisible();
    await hauler.driver.call(fleetApi.postPings, {
      truckId: hauler.truck.id,
      pings: [{ lat: 39.79, lon: -89.66, recordedAt: new Date().toISOString() }],
    });
    await expect(page.getByText(/^Arriving (about|roughly)/)).toBeVisible();
    await expect(page.getByLabel('Your trucks and sites').first()).toBeVisible();
    await expectAccessible(page);

    const photo = await hauler.driver.call(
      filesApi.uploadImage,
      { id: randomUUID(), orderId: id },
      { body: new Uint8Array(await photoFile()) },
    );
    await hauler.admin.call(stopsApi.complete, {
      id,
      photoIds: [photo.id],
      ticket: { number: 'T-881', net: '3.2', unit: 'shortTon' },
    });
    await expect(page.getByText('No truck is on the way')).toBeVisible();
    await press(page, 'Notices, 5 unread');
    await page.getByRole('link', { name: 'Swap 20 yd is done' }).waitFor();
    await expectAccessible(page);
    await page.getByRole('link', { name: 'Swap 20 yd is done' }).click();
    for (const text of ['3.2 t', 'T-881']) await expect(page.getByText(text, { exact: true })).toBeVisible();
    await expect(page.getByRole('button', { name: 'Photo 1' }).locator('img')).toBeAttached();
    await expectAccessible(page);
  });

  test('two of three invoices are paid together, and the third is downloaded', async ({
    hauler,
    openPortal,
    stripe,
  }) => {
    await hauler.admin.call(providersApi.connectStripe, { secretKey: STRIPE_KEY });
    for (const serviceType of ['delivery', 'swap', 'pickup'] as const)
      await hauler.completed({ serviceType, tons: serviceType === 'delivery' ? undefined : '1' });
    const page = await openPortal('/invoices');
    await expect(page.getByRole('button', { name: 'Pay $1,050.00' })).toBeVisible();
    await expect(page.getByRole('button', { name: 'Add card or bank' })).toBeVisible();
    await expectAccessible(page);
    await press(page, 'Choose invoices');
    for (const name of ['$400.00', '$300.00']) await page.getByRole('checkbox', { name }).click();
    await press(page, 'Pay $700.00');
    await payOnStripe(page, stripe);

    await expect(page.getByRole('button', { name: 'Pay $350.00' })).toBeVisible();
    await page.getByRole('link', { name: '$350.00' }).click();
    const download = page.waitForEvent('download');
    await page.getByRole('button', { name: 'PDF' }).click();
    expect((await download).suggestedFilename()).toMatch(/\.pdf$/);
  });

  test('a contact is added, chosen for texts, and texted once the hauler connects Twilio', async ({
    hauler,
    openAs,
    openPortal,
    twilio,
  }) => {
    const office = await openAs(hauler.admin, '/integrations');
    await office.getByRole('link', { name: 'Text messages' }).click();
    await office.getByLabel('Account SID').fill(SAMPLE_TWILIO_KEYS.accountSid);
    await office.getByLabel('Auth token', { exact: true }).fill(SAMPLE_TWILIO_KEYS.authToken);
    await office.getByLabel('Send from').fill(SAMPLE_TWILIO_KEYS.sender);
    await press(office, 'Connect');
    await expect(office.getByRole('button', { name: 'Disconnect' })).toBeVisible();

    const page = await openPortal('/my-account');
    await press(page, 'Add contact');
    await page.getByLabel('Name').fill('Test Foreman');
    await page.getByLabel('Phone').fill('217-555-0142');
    await submit(page, 'Save');
    await expect(page.getByRole('button', { name: 'Invite' })).toBeVisible();
    await expectAccessible(page);
    await page.getByRole('tab', { name: 'Notices' }).click();
    await press(page, 'Change notices for Test Foreman');
    await page.getByRole('checkbox', { name: 'On the way' }).click();
    await press(page, 'Save');
    await expect(page.getByText('Text: on the way')).toBeVisible();

    await setOff(hauler, (await hauler.assigned()).id);
    await expect(office.getByText('Sent', { exact: true })).toBeVisible();
    expect(twilio.messages.at(-1)).toMatchObject({ To: '+12175550142' });
    await expectAccessible(office);
  });
});
