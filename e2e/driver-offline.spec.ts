import { fleetApi } from '@haulyard/core/fleet/api';
import { ordersApi } from '@haulyard/core/orders/api';
import type { Page } from '@playwright/test';
import { arrive, completeStop, DRIVERS_PHONE, expectQueued, startShift, startStop } from './support/driving';
import { expect, expectAccessible, test } from './support/test';

const SWAP = { dropped: '2041', collected: '2017' };

async function loseSignal(page: Page) {
  await expect(page.getByRole('link', { name: /^Stop 1/ })).toBeVisible();
  await page.waitForFunction(() => navigator.serviceWorker.controller);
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
});
