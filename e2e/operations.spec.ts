import { companyApi } from '@haulyard/core/company/api';
import { freePort } from '../packages/server/src/database/private-cluster';
import { createTeardown } from '../packages/server/src/runtime/teardown';
import { spawnServer } from '../packages/server/src/testing/command';
import { stockedHauler } from '../packages/server/src/testing/hauler';
import { press } from './support/forms';
import { expect, expectAccessible, middayZone, test } from './support/test';

const teardown = createTeardown();
test.afterEach(teardown.run);

/** These need a server to themselves: to be its operator, or to kill it. */
async function ownServer() {
  const variables = { HAULYARD_DATA: test.info().outputPath('data'), PORT: String(await freePort()) };
  const start = async () => teardown.keep(await spawnServer(variables));
  const server = await start();
  return { server, start, hauler: await stockedHauler(server, { timezone: middayZone() }) };
}

test('while the server is down the app shows what it had, and then recovers by itself', async ({
  openAs,
}) => {
  const { server, start, hauler } = await ownServer();
  await hauler.order();
  const page = await openAs(hauler.admin, '/orders', { baseURL: server.url });
  const orders = page.getByRole('row', { name: 'Acme Roofing' });
  await expect(orders).toHaveCount(1);

  await server.stop('SIGKILL');
  await expect(page.getByText("Can't reach the server. Last updated")).toBeVisible();
  await expect(orders).toHaveCount(1);
  await start();
  await hauler.order();
  await expect(orders).toHaveCount(2);
  await expect(page.getByText('Last updated')).toBeHidden();

  await page.route('**/api/**', (route) => route.abort());
  await page.reload();
  await expect(page.getByText("Can't sign in right now. Last updated")).toBeVisible();
  await expect(orders.first()).toBeVisible();
});

test("the operator makes a backup and replaces the map, and the app's errors reach the log", async ({
  openAs,
}) => {
  const { server, hauler } = await ownServer();
  const page = await openAs(hauler.admin, '/settings/backups', { baseURL: server.url });
  await press(page, 'Back up now');
  await expect(page.getByText('On request')).toBeVisible();
  await expectAccessible(page);

  await page.goto('/settings/map');
  async function upload(file) {
    const [chooser] = await Promise.all([
      page.waitForEvent('filechooser'),
      page.getByRole('button', { name: /Upload|Choose/ }).click(),
    ]);
    await chooser.setFiles(file);
  }
  await upload({ name: 'notes.osm.pbf', mimeType: 'text/plain', buffer: Buffer.from('not a map at all') });
  await expect(page.getByRole('alert')).toContainText('OpenStreetMap');
  await expect(page.getByText('Sample town', { exact: true })).toBeVisible();
  await upload('packages/geo/sample/springfield.osm.pbf');
  await expect(page.getByText('Sample town', { exact: true })).toBeHidden({ timeout: 90_000 });
  await hauler.admin.call(companyApi.update, { yard: { address: 'Pikesville', lat: 39.38, lon: -76.73 } });
  await expect(page.getByText('Your yard is outside this map')).toBeVisible();

  let logged = '';
  server.process.stderr!.removeAllListeners('data').on('data', (chunk) => (logged += chunk));
  await page.evaluate(() =>
    dispatchEvent(new ErrorEvent('error', { error: new RangeError('Private words') })),
  );
  await expect.poll(() => logged).toContain('"platform":"browser","fault":{"class":"RangeError"');
  expect(logged).not.toContain('Private words');
});
