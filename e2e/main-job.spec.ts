import { randomUUID } from 'node:crypto';
import { extractPath, hasExtracts } from '@haulyard/geo/testing/extracts';
import type { Browser } from '@playwright/test';
import { haulyard } from '../packages/server/src/testing/command';
import { PASSWORD } from '../packages/server/src/testing/hauler';
import { card, drag, expectRoute, lane, within } from './support/board';
import { arrive, completeStop, DRIVERS_PHONE, startShift, startStop } from './support/driving';
import { choose, fill, press } from './support/forms';
import { startAlone } from './support/servers';
import { followChecklist, signUp } from './support/set-up';
import { expect, test } from './support/test';

async function runMainJob(
  browser: Browser,
  baseURL: string,
  { yard, site }: { yard: string; site: string },
  geolocation = DRIVERS_PHONE.geolocation,
) {
  const office = await (await browser.newContext({ baseURL })).newPage();
  await signUp(office);
  const code = await followChecklist(office, yard);

  await office.getByRole('link', { name: /order/ }).last().click();
  await choose(office, 'Customer', 'New customer', 'Acme Roofing');
  await choose(office, 'Site address', site, site);
  await office.getByRole('radio', { name: 'Swap' }).click();
  await press(office, 'Create order');
  await expect(office.getByRole('heading', { name: 'Order 1001' })).toBeVisible();
  await office.getByRole('navigation').getByRole('link', { name: 'Dispatch' }).click();
  await drag(card(office, 'Acme Roofing'), await within(lane(office, 'Truck 1')));
  await expectRoute(office, 'Truck 1', ['Acme Roofing']);

  const driver = await (await browser.newContext({ baseURL, ...DRIVERS_PHONE, geolocation })).newPage();
  await driver.goto(`/invite/${code}`);
  await fill(driver, { Email: `${randomUUID()}@example.test`, Password: PASSWORD });
  await press(driver, 'Accept invite');
  await startShift(driver);
  await startStop(driver);
  await expectRoute(office, 'Truck 1', ['En route']);
  await arrive(driver);
  await expectRoute(office, 'Truck 1', ['On site']);
  await card(office, 'Acme Roofing').click();
  await completeStop(driver, { dropped: '2001', collected: '2002', photos: 1, tons: '3.2' });

  await office.getByRole('link', { name: 'INV-1001' }).click();
  await expect(office.getByText('$72.00')).toBeVisible();
  await expect(office.getByText('$422.00').last()).toBeVisible();
  for (const page of [office, driver]) await page.context().close();
}

test('a new hauler takes an order, dispatches it, hauls it and invoices it @main-job', ({
  browser,
  server,
}) => runMainJob(browser, server.url, { yard: 'Main St', site: '120 Quarry Rd' }));

test('the same works at real addresses, after a region is added @main-job', async ({ browser }) => {
  test.skip(!hasExtracts, 'The OpenStreetMap extracts are not beside the checkout');
  test.slow();
  const server = await startAlone({});
  try {
    const added = await haulyard(['region', 'add', extractPath('us-md-pikesville.osm.pbf')], {
      HAULYARD_DATA: server.dataFolder,
    });
    expect(added.status).toBe(0);
    await runMainJob(
      browser,
      server.url,
      { yard: 'Old Court Road', site: '1301 Reisterstown Road' },
      { latitude: 39.378, longitude: -76.73 },
    );
  } finally {
    await server.stop();
  }
});
