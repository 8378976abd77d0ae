import { accountsApi } from '@haulyard/core/accounts/api';
import { addDays } from '@haulyard/core/calendar/dates';
import { stopCommands } from '@haulyard/core/driver/api';
import { fleetApi } from '@haulyard/core/fleet/api';
import { ordersApi } from '@haulyard/core/orders/api';
import type { Page } from '@playwright/test';
import { officeView } from '../packages/server/src/driver/testing/outcomes';
import {
  addPhoto,
  arrive,
  completeStop,
  DRIVERS_PHONE,
  expectQueued,
  openStop,
  photoFile,
  startShift,
  startStop,
} from './support/driving';
import { press } from './support/forms';
import { expect, expectAccessible, signIn, test } from './support/test';

const SWAP = { dropped: '2041', collected: '2017' };

/** Whether one of the app's IndexedDB databases holds something that matches. */
async function stored(page: Page, database: string, pattern: RegExp) {
  const contents = await page.evaluate(async (name) => {
    const done = <Result>(request: IDBRequest<Result>) =>
      new Promise<Result>((resolve) => (request.onsuccess = () => resolve(request.result)));
    const db = await done(indexedDB.open(name));
    const store = db.objectStoreNames[0]!;
    return JSON.stringify(await done(db.transaction(store).objectStore(store).getAll()));
  }, database);
  return pattern.test(contents);
}

async function loseSignal(page: Page) {
  await expect(page.getByRole('link', { name: /^Stop 1/ })).toBeVisible();
  await page.waitForFunction(() => navigator.serviceWorker.controller, null, { timeout: 0 });
  for (const read of [/driver\/day/, /driver\/choices/])
    await expect.poll(() => stored(page, 'haulyard-cache', read)).toBe(true);
  await page.context().setOffline(true);
}

test('a stop completed offline with a photo and 3.2 tons is queued, then sent @check-06 @driver', async ({
  hauler,
  openAs,
}) => {
  const { id } = await hauler.assigned();
  const page = await openAs(hauler.driver, undefined, DRIVERS_PHONE);
  await loseSignal(page);
  await startShift(page);
  await startStop(page);
  await arrive(page);
  await completeStop(page, { ...SWAP, photos: 1, tons: '3.2' });
  await expectQueued(page, 1);
  await expect(page.getByText('Saved on this phone')).toBeVisible();
  expect((await hauler.admin.call(ordersApi.get, { id })).status).toBe('assigned');

  await page.reload();
  await expectQueued(page, 1);
  await expect(page.getByText('1 of 1 done')).toBeVisible();
  await expect(page.getByText('Saving your location to send later')).toBeVisible();
  await expectAccessible(page);

  await page.context().setOffline(false);
  await expectQueued(page, 0);
  expect(await hauler.admin.call(ordersApi.get, { id })).toMatchObject({
    status: 'completed',
    results: [{ netTons: '3.2', photoIds: [expect.any(String)], disposalSite: 'County Landfill' }],
  });
  await expect
    .poll(async () => (await hauler.admin.call(fleetApi.positions, {})).positions)
    .toMatchObject([{ truckId: hauler.truck.id, lat: 39.79 }]);

  await hauler.assigned({ serviceType: 'pickup' });
  const notified = async () =>
    (await (await navigator.serviceWorker.ready).getNotifications()).map(({ body }) => body);
  await expect.poll(() => page.evaluate(notified)).toEqual(['Added: Pickup 20 yd for Acme Roofing']);
});

test('work outlasts a killed app and a lost session, and arrives once after sign-in @driver', async ({
  hauler,
  openAs,
}) => {
  const { id } = await hauler.assigned({ serviceType: 'delivery' });
  await hauler.driver.call(stopCommands.arrive, { id, at: new Date().toISOString() });
  const first = await openAs(hauler.driver, undefined, DRIVERS_PHONE);
  const phone = first.context();
  await loseSignal(first);
  await openStop(first);
  await press(first, 'Complete');
  await press(first, '2041');
  await addPhoto(first, 'Take photo');
  await addPhoto(first);
  await expect.poll(() => stored(first, 'haulyard-work', /"photoIds":\["[^"]+","/)).toBe(true);

  await first.reload();
  await expect(first.getByRole('button', { name: /^Remove photo/ })).toHaveCount(2);
  await press(first, 'Complete stop');
  await expectQueued(first, 1);
  await first.close();
  const closedAt = new Date().toISOString();
  const password = 'a new password ends every session';
  await hauler.driver.call(accountsApi.changePassword, { currentPassword: hauler.driver.password, password });

  await phone.setOffline(false);
  await phone.route('**/complete', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  const page = await phone.newPage();
  await signIn(page, { ...hauler.driver, password });
  await expectQueued(page, 0);
  const order = await officeView(hauler, id);
  expect(order).toMatchObject({ results: [{ droppedCode: '2041', photoIds: { length: 2 } }], invoices: 1 });
  expect(order.endedAt! < closedAt).toBe(true);
});

test('work on a cancelled stop is held for dispatch, and work that is refused needs attention @driver', async ({
  hauler,
  openAs,
}) => {
  const cancelled = await hauler.assigned();
  const refused = await hauler.assigned({ serviceType: 'delivery' });
  const page = await openAs(hauler.driver, undefined, DRIVERS_PHONE);
  await loseSignal(page);
  await startStop(page, 'Delivery 20 yd');
  await press(page, 'Back');
  await startStop(page, 'Swap 20 yd');
  await arrive(page);
  await completeStop(page, { ...SWAP, photos: 1, tons: '3.2' });
  await expectQueued(page, 2);
  await hauler.admin.call(ordersApi.cancel, { id: cancelled.id });
  await hauler.admin.call(ordersApi.schedule, {
    orderIds: [refused.id],
    requestedDate: addDays(hauler.today(), 1),
  });
  await hauler.admin.call(ordersApi.remove, { id: refused.id });

  await page.context().setOffline(false);
  await expect(
    page.getByText(`Order ${cancelled.number} was cancelled. Dispatch has your report`),
  ).toBeVisible();
  await press(page, 'OK');
  await expect(page.getByText('was cancelled.')).toBeHidden();
  await press(page, 'Open outbox');
  await expect(page.getByText('or was deleted')).toBeVisible();
  await expectAccessible(page);
  await press(page, 'Discard');
  await press(page, 'Discard it');
  await expect(page.getByText('The office has everything')).toBeVisible();
  expect(await officeView(hauler, cancelled.id)).toMatchObject({ status: 'cancelled', invoices: 0 });

  const office = await openAs(hauler.admin);
  await press(office, '1 held report');
  await expect(office.getByText('3.2 t of mixed waste')).toBeVisible();
  await press(office, 'Accept report');
  await expect(office.getByText('Nothing to settle')).toBeVisible();
  expect(await officeView(hauler, cancelled.id)).toMatchObject({ status: 'completed', invoices: 1 });
});

test('a full phone says so, and keeps what was typed @driver', async ({ hauler, page, server }) => {
  const { id } = await hauler.assigned({ serviceType: 'delivery' });
  const browser = await page.context().newCDPSession(page);
  const setRoom = (quotaSize: number) =>
    browser.send('Storage.overrideQuotaForOrigin', { origin: server.url, quotaSize });
  await page.setViewportSize(DRIVERS_PHONE.viewport);
  await page.goto('/healthz');
  await setRoom(20e6);
  await signIn(page, hauler.driver);
  await page.goto(`/stops/${id}/complete`);
  await press(page, '2041');
  await setRoom(1);
  // Chromium looks at its quota again only for a write beyond the room that it last saw.
  await page.evaluate(
    () =>
      new Promise((resolve) => {
        const open = indexedDB.open('filler');
        open.onupgradeneeded = () =>
          open.result.createObjectStore('filler').put(new Blob([new Uint8Array(21e6)]), 1);
        open.onerror = open.onsuccess = resolve;
      }),
  );

  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), press(page, 'Gallery')]);
  await chooser.setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer: await photoFile() });
  const warning = page.getByText('Not saved: this device has no room.');
  await expect(warning).toHaveCount(1);
  await press(page, 'Complete stop');
  await expect(warning).toHaveCount(2);
  await expectQueued(page, 0);

  await setRoom(1e9);
  await press(page, 'Complete stop');
  await expect
    .poll(async () => (await officeView(hauler, id)).results)
    .toMatchObject([{ droppedCode: '2041' }]);
});

test('the app has a manifest and icons for the home screen @driver', async ({ page }) => {
  await page.goto('/sign-in');
  const { errors, data } = await (await page.context().newCDPSession(page)).send('Page.getAppManifest');
  const manifest = JSON.parse(data!);
  expect(errors).toEqual([]);
  expect(manifest).toMatchObject({ name: 'Haulyard', display: 'standalone', start_url: '/' });
  for (const { src } of manifest.icons)
    expect((await page.request.get(src)).headers()['content-type']).toBe('image/png');
});
