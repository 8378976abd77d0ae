import { extraItemsApi } from '@haulyard/core/billing/settings-api';
import { driverApi } from '@haulyard/core/driver/api';
import { filesApi } from '@haulyard/core/files/api';
import { fleetApi } from '@haulyard/core/fleet/api';
import { ordersApi } from '@haulyard/core/orders/api';
import type { Page } from '@playwright/test';
import QRCode from 'qrcode';
import sharp from 'sharp';
import {
  addPhoto,
  arrive,
  DRIVERS_PHONE,
  expectQueued,
  openStop,
  startShift,
  startStop,
} from './support/driving';
import { press } from './support/forms';
import { expect, expectAccessible, test } from './support/test';

const PHONE = { ...DRIVERS_PHONE, serviceWorkers: 'block' } as const;
const choose = (page: Page, name: string) => page.getByRole('radio', { name, exact: true }).click();

/** Stands in for the camera, with a picture of a container's label. */
async function pointCameraAt(page: Page, code: string) {
  await page.evaluate(
    async (src) => {
      const label = Object.assign(new Image(), { src });
      await label.decode();
      const canvas = Object.assign(document.createElement('canvas'), { width: 480, height: 480 });
      setInterval(() => canvas.getContext('2d')!.drawImage(label, 0, 0), 100);
      navigator.mediaDevices.getUserMedia = async () => canvas.captureStream();
    },
    await QRCode.toDataURL(code, { width: 480, margin: 10 }),
  );
}

test('a swap is scanned, signed for and completed, and its scale ticket follows @driver', async ({
  hauler,
  openAs,
}) => {
  const { call } = hauler.admin;
  const mattress = await call(extraItemsApi.save, { name: 'Mattress', price: 2500 });
  const { id } = await hauler.assigned({ notes: 'Gate code 4411' });
  const page = await openAs(hauler.driver, undefined, PHONE);
  await startShift(page);
  await page.context().setGeolocation({ latitude: 39.795, longitude: -89.65 });
  await expect
    .poll(async () => (await call(fleetApi.positions, {})).positions)
    .toMatchObject([{ lat: 39.795 }]);
  await startStop(page);
  await expect(page.getByText('Gate code 4411')).toBeVisible();
  await expectAccessible(page);
  await page.evaluate(
    () => void (window.open = (url) => ((document.body.dataset.opened = String(url)), null)),
  );
  await press(page, 'Navigate');
  await expect(page.locator('body')).toHaveAttribute('data-opened', /destination=39.8%2C-89.64$/);

  await arrive(page);
  await press(page, 'Complete');
  await pointCameraAt(page, '2041');
  await press(page, 'Scan container dropped');
  await expect(page.getByRole('textbox', { name: 'Container dropped' })).toHaveValue('2041');
  await press(page, 'One more: Mattress');
  await press(page, 'Get a signature');
  const pad = page.getByRole('img', { name: 'Signature pad' });
  await pad.dragTo(pad, { sourcePosition: { x: 30, y: 150 }, targetPosition: { x: 300, y: 60 } });
  await press(page, 'Done');
  await expect(page.getByRole('button', { name: 'Remove the signature' })).toBeVisible();
  await expectAccessible(page);
  await press(page, 'Complete stop');
  await press(page, 'Enter it');
  await page.getByRole('textbox', { name: 'Container collected' }).fill('2017');
  await press(page, 'Complete stop');

  await expect(page.getByText('Full, not yet tipped')).toBeVisible();
  await openStop(page, '20 yd from Acme Roofing');
  await page.getByLabel('Gross').fill('41,260');
  await page.getByLabel('Tare').fill('34780');
  await press(page, 'Save ticket');
  await expect(page.getByText('Did you mean 6480 lb (3.24 tons)?')).toBeVisible();
  await expectAccessible(page);
  await choose(page, 'lb');
  await addPhoto(page);
  await press(page, 'Save ticket');
  await expect(page.getByText('1 of 1 done')).toBeVisible();
  await expect(page.getByText('Full, not yet tipped')).toBeHidden();
  await expectQueued(page, 0);

  const order = await call(ordersApi.get, { id });
  expect(order).toMatchObject({
    results: [
      { droppedCode: '2041', collectedCode: '2017', extras: [{ itemId: mattress.id, quantity: '1' }] },
    ],
    ticket: { netTons: '3.24', photoId: expect.any(String) },
  });
  const signature = await call(filesApi.download, { id: order.results[0]!.signatureId! });
  const [ink] = (await sharp(await signature.arrayBuffer()).stats()).channels;
  expect([ink!.min < 50, ink!.mean > 200]).toEqual([true, true]);

  await press(page, 'Profile');
  await expect(page.getByRole('group', { name: 'Hauls today' })).toContainText('1');
  await expect(page.getByText('Allowed')).toHaveCount(3);
  await expectAccessible(page);
  await press(page, 'Sign out');
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect
    .poll(async () => (await hauler.driver.call(driverApi.day, {})).shifts[0]?.endedAt)
    .toBeTruthy();
});

test("dispatch's changes arrive with an alert, and stops are skipped and failed with reasons @driver", async ({
  hauler,
  openAs,
}) => {
  const page = await openAs(hauler.driver, undefined, PHONE);
  await expect(page.getByText('No stops yet')).toBeVisible();
  const skipped = await hauler.assigned();
  const failed = await hauler.assigned({ serviceType: 'pickup' });
  await expect(page.getByText('Added: Pickup 20 yd for Acme Roofing')).toBeVisible();
  await press(page, 'Got it');

  await openStop(page);
  await press(page, 'Skip');
  await press(page, 'Skip stop');
  await expect(page.getByText('Choose a reason')).toBeVisible();
  await choose(page, 'Out of time');
  await press(page, 'Skip stop');
  await openStop(page, 'Pickup 20 yd');
  await press(page, 'Fail');
  await choose(page, 'Locked gate');
  await expectAccessible(page);
  await press(page, 'Fail stop');
  await expect(page.getByText('1 of 1 done')).toBeVisible();
  await expectQueued(page, 0);

  const lastEvent = async ({ id }: { id: string }) =>
    (await hauler.admin.call(ordersApi.get, { id })).events.at(-1);
  expect(await lastEvent(skipped)).toMatchObject({ to: 'scheduled', reason: 'Skipped: Out of time' });
  expect(await lastEvent(failed)).toMatchObject({ to: 'failed', reason: 'Locked gate' });
  await expect(page.getByText('Your route changed')).toBeHidden();
});

test('a truck is inspected before and after the shift, and the office records the repair @driver', async ({
  hauler,
  openAs,
}) => {
  const page = await openAs(hauler.driver, undefined, PHONE);
  await startShift(page);
  await press(page, 'Inspect');
  await press(page, 'No defects found');
  await press(page, 'End shift');
  await page.getByRole('checkbox', { name: 'Defect: Tarp' }).click();
  await page.getByLabel('What is wrong?').fill('Torn at the rear corner');
  await addPhoto(page);
  await choose(page, 'Safe to drive');
  await expectAccessible(page);
  await press(page, 'Save and end shift');
  await press(page, 'Start shift');
  await expect(page.getByText('Truck 1 is waiting for a repair')).toBeVisible();
  await expectQueued(page, 0);
  expect((await hauler.driver.call(driverApi.day, {})).shifts).toMatchObject([
    { endedAt: expect.any(String) },
  ]);

  const office = await openAs(hauler.admin, '/inspections');
  await expect(office.getByText('No defects')).toBeVisible();
  await office.getByText('Needs repair').click();
  await expect(office.getByText('Torn at the rear corner')).toBeVisible();
  await expectAccessible(office);
  await press(office, 'Record repair');
  await office.getByLabel('What was done').fill('Patched');
  await press(office, 'Close defect');
  await expect(office.getByRole('region', { name: 'Details' }).getByText('Defects closed')).toBeVisible();
});

test('location, the camera and notifications can each be denied @driver', async ({ hauler, openAs }) => {
  await hauler.assigned({ serviceType: 'delivery' });
  const page = await openAs(hauler.driver, undefined, { ...PHONE, permissions: [] });
  await expect(page.getByText('Notifications are off')).toBeVisible();
  await press(page, 'Start shift');
  await expect(page.getByText("Your shift can't start without your location")).toBeVisible();
  await expectAccessible(page);
  await press(page, 'Open Settings');
  await page.context().grantPermissions(['geolocation']);
  await press(page, 'Check again');
  await press(page, 'Start shift');

  await startStop(page);
  await arrive(page);
  await press(page, 'Complete');
  await expect(page.getByText('The camera is turned off.')).toBeVisible();
  await expect(page.getByText('Weight')).toBeHidden();
  await addPhoto(page, 'Gallery');
  await press(page, 'Scan container dropped');
  await expect(page.getByText("Haulyard can't use the camera")).toBeVisible();
});
