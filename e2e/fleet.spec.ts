import { containersApi } from '@haulyard/core/containers/api';
import { customersApi } from '@haulyard/core/customers/api';
import { fleetApi } from '@haulyard/core/fleet/api';
import { ordersApi } from '@haulyard/core/orders/api';
import { stopsApi } from '@haulyard/core/stops/api';
import type { Page } from '@playwright/test';
import type { Hauler } from '../packages/server/src/testing/hauler';
import { DRIVERS_PHONE, startShift, startStop } from './support/driving';
import { press } from './support/forms';
import { expect, expectAccessible, PHONE, test } from './support/test';

const minutesAgo = (minutes: number) => new Date(Date.now() - minutes * 60_000).toISOString();
const ping = (minutes: number, lat = 39.79) => ({
  lat,
  lon: -89.66,
  speedKph: 48,
  recordedAt: minutesAgo(minutes),
});
const drive = ({ driver, truck }: Hauler, ...pings: ReturnType<typeof ping>[]) =>
  driver.call(fleetApi.postPings, { truckId: truck.id, pings });

/** Connects a system on an Integrations page, and posts as it would with the address and key that were shown. */
async function connect(page: Page, system: string) {
  await press(page, 'Connect');
  await page.getByRole('menuitem', { name: system }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Connect' }).click();
  const shown = (name: string) => page.getByRole('textbox', { name, exact: true }).inputValue();
  const [url, key] = [await shown('Address'), await shown('Key')];
  await press(page, 'Done');
  return (data: object) => page.request.post(url, { data, headers: { authorization: `Bearer ${key}` } });
}

test('starting a stop mails a link whose page shows the truck, until it is revoked @check-04', async ({
  hauler,
  openAs,
  mailbox,
  page,
}) => {
  const foreman = `foreman-${hauler.companyId}@example.test`;
  await hauler.admin.call(customersApi.addContact, {
    customerId: hauler.customer.id,
    name: 'Foreman',
    email: foreman,
  });
  const { id } = await hauler.assigned();
  const phone = await openAs(hauler.driver, undefined, DRIVERS_PHONE);
  await startShift(phone);
  await startStop(phone);
  await expect.poll(async () => (await hauler.admin.call(ordersApi.get, { id })).status).toBe('enRoute');

  const linkSentTo = (address: string) =>
    /http\S+\/t\/[\w-]{22}/.exec(
      mailbox
        .sentTo(address)
        .map(({ text }) => text)
        .join(' '),
    )?.[0];
  await expect.poll(() => linkSentTo(hauler.customer.billingEmail)).toBeTruthy();
  const link = linkSentTo(hauler.customer.billingEmail);
  await expect.poll(() => linkSentTo(foreman)).toBe(link);

  await page.setViewportSize(PHONE.viewport);
  await page.goto(link);
  await expect(page.getByRole('heading', { name: /^Arriving (about|roughly) \d/ })).toBeVisible();
  await expect(page.getByRole('img', { name: 'The truck' })).toBeInViewport();
  await expect(page.getByRole('link', { name: 'Call' })).toHaveAttribute('href', 'tel:2175550100');
  await expectAccessible(page);

  const office = await openAs(hauler.admin, `/orders/${id}`);
  await expect(office.getByRole('textbox', { name: 'Link', exact: true })).toHaveValue(link);
  await press(office, 'Revoke');
  await press(office, 'Revoke link');
  await expect(page.getByRole('heading', { name: 'This tracking link is no longer active' })).toBeVisible();
  await expect(page.getByRole('img', { name: 'The truck' })).toBeHidden();
  await press(office, 'Send a new link');
  await expect(office.getByText(/^Sent: mail to/)).toContainText(foreman);
});

test('a truck turns stale after 10 minutes with no word, and recovers with its next ping @check-05', async ({
  hauler,
  openAs,
}) => {
  await drive(hauler, ping(2));
  const page = await openAs(hauler.admin);
  await page.clock.install();
  await page.goto('/fleet');
  const truck = page.getByRole('button', { name: /^Truck 1/ });
  await expect(truck).toContainText('Idle');

  await page.clock.fastForward('06:00');
  await expect(truck).toContainText('Idle');
  await page.clock.fastForward('02:00');
  await expect(truck).toContainText(/Last seen \d+ min ago.*Stale/);
  await drive(hauler, ping(-2));
  await expect(truck).toContainText('Idle');
});

test('a truck opens to its route, and its day can be replayed', async ({ hauler, openAs }) => {
  await hauler.assigned();
  await drive(hauler, ping(30, 39.78), ping(25, 39.79), ping(13, 39.79), ping(0, 39.81));
  const page = await openAs(hauler.admin, '/fleet');
  await page.getByRole('button', { name: /^Truck 1/ }).click();
  const route = page.getByRole('region', { name: 'Truck 1' });
  await expect(route.getByRole('link', { name: /Swap the 20 yd/ })).toContainText(/Acme Roofing.*\d:\d\d/);
  await expect(route).toContainText('Tip at County Landfill');
  await expectAccessible(page);

  await press(page, 'Replay');
  await expect(page.getByText('2.1 mi, 1 halt')).toBeVisible();
  const slider = page.getByRole('slider', { name: 'Time of day' });
  await page.getByRole('button', { name: /, 12 min$/ }).click();
  await expect(slider).toHaveAttribute('aria-valuenow', '17');
  await slider.click();
  await expect(slider).toHaveAttribute('aria-valuenow', '50');
  await slider.press('PageUp');
  await expect(slider).toHaveAttribute('aria-valuenow', '60');
  await page.getByRole('radio', { name: '600×' }).click();
  await press(page, 'Play');
  await expect(slider).toHaveAttribute('aria-valuenow', '100');
});

test('an admin connects a GPS system, links the device that reports through it, and replaces its key', async ({
  hauler,
  openAs,
}) => {
  const page = await openAs(hauler.admin, '/integrations/gps');
  const post = await connect(page, 'Another GPS system');
  const report = () => post({ deviceId: 'unit-7', ...ping(0) });
  await report();
  await press(page, 'Link to truck');
  await page.getByRole('combobox', { name: 'Truck' }).click();
  await page.getByRole('option', { name: 'Truck 1' }).click();
  await press(page, 'Link device');
  await expect(page.getByText('Truck 1 · unit-7')).toBeVisible();
  await expect(page.getByText('From a device that is not linked: 1')).toBeVisible();
  expect(await (await report()).json()).toEqual({ accepted: 1, dropped: {} });
  await expectAccessible(page);

  await press(page, 'Actions for Another GPS system');
  await page.getByRole('menuitem', { name: 'Replace key' }).click();
  await press(page, 'Replace key');
  await press(page, 'Done');
  expect((await report()).status()).toBe(401);
});

test('a reading of 90% alerts the dispatcher, shows on the container, and one tap orders the swap @check-10', async ({
  hauler,
  openAs,
}) => {
  const { call } = hauler.admin;
  await call(stopsApi.complete, {
    id: (await hauler.assigned({ serviceType: 'delivery' })).id,
    droppedCode: '2041',
  });
  const [container] = (await call(containersApi.list, { q: '2041' })).items;
  const admin = await openAs(hauler.admin, '/integrations/sensors');
  const post = await connect(admin, 'Haulyard sensors');
  await admin.goto(`/containers/${container.id}`);
  await press(admin, 'Link sensor');
  await admin.getByLabel('Device ID').fill('hy-0042');
  await admin.getByRole('dialog').getByRole('button', { name: 'Link sensor' }).click();
  await expect(admin.getByText('No reading yet')).toBeVisible();

  const dispatcher = await openAs(await hauler.addUser('dispatcher'), '/alerts');
  await expect(dispatcher.getByText('Nothing needs attention')).toBeVisible();
  await post({ deviceId: 'HY-0042', fillPct: 90, battery: 80 });
  await expect(dispatcher.getByRole('group', { name: 'Ready for pickup: container 2041' })).toContainText(
    '90% full · Acme Roofing',
  );
  await expect(
    admin.getByRole('region', { name: 'Details' }).getByText('90%', { exact: true }),
  ).toBeVisible();
  await expectAccessible(dispatcher);

  await press(dispatcher, 'Order swap');
  await expect(dispatcher.getByText('Nothing needs attention')).toBeVisible();
  await expect(admin.getByRole('link', { name: /^Order \d+ will empty it/ })).toBeVisible();
});
