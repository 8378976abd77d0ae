import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { unzipSync } from 'fflate';
import { CONTAINERS, DESKTOP_CUSTOMERS, lines, PRICES } from '../packages/server/src/imports/testing/files';
import { emptyHauler } from '../packages/server/src/testing/hauler';
import { expect, expectAccessible, PHONE, test } from './support/test';

async function choose(page: Page, button: string, buffer: Buffer) {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: button }).click();
  await (await chooser).setFiles({ name: 'list.csv', mimeType: 'text/csv', buffer });
}

async function downloaded(page: Page, button: string) {
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: button }).click();
  return readFile(await (await download).path());
}

test('a new hauler moves in from files of customers, prices and containers @import', async ({
  server,
  openAs,
}) => {
  const page = await openAs((await emptyHauler(server)).admin, '/import');
  await expect(page.getByRole('button', { name: 'Download the archive' })).toBeVisible();
  await expectAccessible(page);
  const files = [
    ['customers', DESKTOP_CUSTOMERS, /Peña Builders.*\$1,250\.50/],
    ['prices', PRICES, /Delivery 20 yd.*\$400\.00/],
    ['containers', CONTAINERS, /0017.*Acme Roofing.*Mar 14, 2026/],
  ] as const;
  for (const [kind, file, row] of files) {
    await choose(page, `Choose file of ${kind}`, file);
    await expect(page.getByRole('row', { name: row })).toBeVisible();
    await expectAccessible(page);
    await page.getByRole('button', { name: new RegExp(`Import \\d ${kind}`) }).click();
    await page.getByRole('link', { name: 'Import more' }).click();
  }

  await choose(page, 'Choose file of customers', DESKTOP_CUSTOMERS);
  await expect(page.getByRole('button', { name: 'Nothing new to import' })).toBeDisabled();
  await page.getByRole('link', { name: 'Rentals' }).click();
  await expect(page.getByRole('row', { name: /0017/ })).toContainText('Oak School');
});

test('an awkward file is remapped, corrected and answered, and its unknown address gets a pin @import', async ({
  hauler,
  openAs,
}) => {
  const page = await openAs(hauler.admin, '/import');
  const orders = (service: string) =>
    lines('Who;Address;Service;Size;Date', `Acme Roofing;Lot 14, Phase 2;${service};20;03/04/2099`);
  await choose(page, 'Choose file of orders', orders('Teleport'));
  await page.getByRole('combobox', { name: 'Customer' }).click();
  await page.getByRole('option', { name: 'Who' }).click();
  await expect(page.getByText('Row 2, Service')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Import', exact: true })).toBeDisabled();
  await expectAccessible(page);

  await choose(page, 'Another file', orders('Drop off'));
  await expect(page.getByText('Who, Address, Service, Size, Date')).toBeVisible();
  await page.getByRole('radio', { name: 'Day first' }).click();
  await expect(page.getByRole('row', { name: /Delivery 20 yd/ })).toContainText('Apr 3, 2099');
  await page.getByRole('button', { name: 'Import 1 order' }).click();

  await page.getByRole('link', { name: 'Drop pins' }).click();
  await page.getByText('Lot 14, Phase 2', { exact: true }).click();
  await page.getByRole('dialog').locator('canvas').click();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Save site' }).click();
  await expect(page.getByText('Every imported address has its pin')).toBeVisible();
  await page.goto('/orders');
  await expect(page.getByRole('row', { name: /Lot 14, Phase 2/ })).toContainText('Scheduled');
});

test("a landfill's list shows the ticket that we lack, on a phone @import", async ({ hauler, openAs }) => {
  await hauler.completed({ tons: '3.24' });
  const page = await openAs(hauler.admin, '/import', { ...PHONE, colorScheme: 'dark' });
  await choose(
    page,
    'Choose file of tickets',
    lines('Ticket,Date,Net', `4411,${hauler.today()},6480`, `4412,${hauler.today()},900`),
  );
  await page.getByRole('radio', { name: 'Pounds' }).click();
  await expect(page.getByText('No order has this ticket')).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('tab', { name: 'Matches' }).click();
  await expect(page.getByText('Order 1001 has 3.24 tons')).toBeVisible();
});

test('a list is saved with its filters, and everything as one archive @export', async ({
  hauler,
  openAs,
}) => {
  await hauler.completed({ tons: '1' });
  await hauler.order();
  const page = await openAs(hauler.admin, '/orders?status=requested');
  expect(String(await downloaded(page, 'Export as CSV')).match(/^\d+/gm)).toEqual(['1002']);
  await page.getByRole('link', { name: 'Import and export' }).click();
  expect(unzipSync(await downloaded(page, 'Download the archive'))).toHaveProperty(['records/orders.csv']);
});
