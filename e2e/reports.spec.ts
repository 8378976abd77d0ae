import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { readPdf } from '../packages/server/src/pdf/testing/read-pdf';
import { haulerWithReports, type Owner } from '../packages/server/src/reports/testing/owner';
import { choose, fill, fromMenu, press, SIZES } from './support/forms';
import { test as base, expect, expectAccessible, middayZone, PHONE } from './support/test';

const test = base.extend<{ owner: Owner }>({
  owner: async ({ server }, use) => use(await haulerWithReports(server, { timezone: middayZone() })),
});

const figure = (page: Page, name: string) =>
  page
    .getByRole('tablist', { name: 'Figures' })
    .getByRole('tab')
    .filter({ has: page.getByText(name, { exact: true }) });
const openTab = (page: Page, name: string) => page.getByRole('tab', { name, exact: true }).click();

async function download(page: Page, button: string) {
  const [file] = await Promise.all([page.waitForEvent('download'), press(page, button)]);
  return readFile(await file.path());
}

test('4 t of concrete and 6 t of mixed waste show a diversion rate of 40.0% @check-11', async ({
  owner,
  openAs,
}) => {
  const page = await openAs(owner.admin, '/reports');
  await expect(figure(page, 'Diversion rate')).toContainText('—');
  await expect(page.getByText('Nothing recorded in this period')).toBeVisible();

  await owner.haul('Concrete', '4');
  await owner.haul('Mixed waste', '6');
  await expect(figure(page, 'Diversion rate')).toContainText('40.0%');
  await expect(figure(page, 'Revenue')).toContainText('$1,060.00');
  await expect(page.getByRole('table', { name: 'Tonnage by material' })).toContainText('Concrete4.00 t');
  await expectAccessible(page);
});

for (const [size, options] of SIZES) {
  test(`the owner reads the chart, opens the rows behind a figure and exports them, ${size} @reports`, async ({
    owner,
    openAs,
  }) => {
    await owner.haul('Concrete', '4', owner.recycler);
    const unweighed = await owner.completed();
    const page = await openAs(owner.admin, '/reports?tab=margin', {
      ...options,
      colorScheme: size === 'wide' ? 'dark' : 'light',
    });
    await expect(figure(page, 'Margin')).toContainText('$540.00');
    await figure(page, 'Tipping cost').click();
    await expect(page.getByText("Each ticket at its facility's rate")).toBeVisible();
    const chart = page.getByRole('slider', { name: 'Tipping cost by day' });
    await chart.click({ position: { x: 1, y: 20 } });
    await expect(chart).toHaveAttribute('aria-valuetext', /^[^:]+: \$0\.00/);
    await chart.press('End');
    await expect(chart).toHaveAttribute('aria-valuetext', /^[^:]+: \$40\.00/);
    await expectAccessible(page);

    await page.getByRole('link', { name: 'See the rows' }).click();
    expect(String(await download(page, 'Export loads as CSV'))).toContain(
      'Concrete,Riverside Recycling,Recycled,40.00,4,4',
    );
    await openTab(page, 'No weight');
    await expect(page.getByText(/Riverside Recycling/)).toBeHidden();
    await expectAccessible(page);
    await page.getByText(/No weight yet/).click();
    await expect(page).toHaveURL(new RegExp(unweighed.id));
  });
}

test('a job with no price is named beside the margin that it lowers @reports', async ({ owner, openAs }) => {
  await owner.completed({ tons: '1' });
  await owner.completed({ size: 30, tons: '1' });
  const page = await openAs(owner.admin, '/reports?tab=margin');
  await press(page, '1 job has no price yet');
  await expect(page.getByRole('row', { name: 'Swap' })).toHaveText([/Swap 30 yd/]);
});

test('a reversed range is refused with the reason, typed or in a link @reports', async ({
  hauler,
  openAs,
}) => {
  const page = await openAs(hauler.admin, '/reports?tab=operations&from=1995-01-01&to=2025-01-01');
  await expect(page.getByText('A report covers at most 10 years')).toBeVisible();
  await fromMenu(page, 'Other dates', 'Choose dates');
  await fill(page, { 'First day': '2025-03-01', 'Last day': '2025-02-01' });
  await press(page, 'Show report');
  await expect(page.getByText('The last day is before the first')).toBeVisible();
  await fill(page, { 'Last day': '2025-03-31' });
  await press(page, 'Show report');
  await expect(page.getByText('February 2025')).toBeVisible();
  await expect(figure(page, 'Jobs completed')).toContainText('—');
  await expectAccessible(page);
});

test('an edited emission factor changes the estimate, which can be negative @reports', async ({
  owner,
  openAs,
}) => {
  await owner.haul('Concrete', '10', owner.recycler);
  const page = await openAs(owner.admin, '/reports?tab=emissions');
  await expect(figure(page, 'Avoided by recycling')).toContainText('0.28 t CO₂e');
  await expect(page.getByRole('row', { name: 'Concrete' })).toContainText('Computed from EPA WARM v15');
  await page.getByRole('link', { name: 'Change', exact: true }).click();
  await fill(page.getByRole('group', { name: 'Concrete' }), { 'Factor if landfilled': '-0.208' });
  await expectAccessible(page);
  await press(page, 'Save settings');
  await expect(page.getByRole('group', { name: 'Concrete' })).toContainText('Your own factors');
  await page.goto('/reports?tab=emissions');
  await expect(figure(page, 'Avoided by recycling')).toContainText('-2.00 t CO₂e');
});

test('a contractor fetches a diversion report from the portal, and the office from the customer @reports', async ({
  owner,
  openAs,
}) => {
  await owner.haul('Concrete', '4', owner.recycler);
  await owner.haul('Mixed waste', '6', owner.sorter);
  const portal = await openAs(
    await owner.addUser('customer', { customerId: owner.customerId }),
    undefined,
    PHONE,
  );
  await portal.getByRole('link', { name: 'Diversion' }).click();
  await expect(portal.getByRole('group', { name: 'Diversion rate' })).toContainText('40.0%');
  await owner.haul('Soil', '5');
  await expect(portal.getByRole('group', { name: 'Diversion rate' })).toContainText('26.7%');
  await expectAccessible(portal);
  expect(readPdf(await download(portal, 'Download PDF'))[0]).toMatch(/26\.7%[^]*76\.0%/);

  const office = await openAs(owner.admin, '/reports?tab=diversion');
  await office.getByRole('row', { name: 'Acme Roofing' }).click();
  await choose(office, 'Site', '120 Quarry Rd');
  await expect(office.getByRole('group', { name: 'By destination' })).toContainText('76.0%');
  expect(String(await download(office, 'Download CSV'))).toMatch(/Acme Roofing,"120 Quarry Rd.*26\.7,76/);
});
