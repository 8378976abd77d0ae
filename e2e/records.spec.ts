import { addDays, weekdayOf } from '@haulyard/core/calendar/dates';
import { companyApi } from '@haulyard/core/company/api';
import { containersApi } from '@haulyard/core/containers/api';
import { customersApi } from '@haulyard/core/customers/api';
import { facilitiesApi } from '@haulyard/core/facilities/api';
import { ordersApi } from '@haulyard/core/orders/api';
import { WEEKDAY_NAMES } from '@haulyard/core/recurring/pattern';
import { rentalsApi } from '@haulyard/core/rentals/api';
import { stopsApi } from '@haulyard/core/stops/api';
import { trucksApi } from '@haulyard/core/trucks/api';
import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { choose, fill, fromMenu, press, SIZES, submit } from './support/forms';
import { expect, expectAccessible, test } from './support/test';

const shown = (page: Page, text: string) => page.getByText(text).filter({ visible: true }).first();

for (const [size, options] of SIZES) {
  test(`a customer gets a site, a contact, their own price and a duplicate merged in, ${size} @office`, async ({
    hauler,
    openAs,
  }) => {
    const page = await openAs(hauler.admin, '/customers?add=1', options);
    const dialog = page.getByRole('dialog');
    await fill(dialog, { Name: 'Acme' });
    await expect(dialog).toContainText('You already have Acme Roofing');
    await submit(page, 'Add customer');

    await press(page, 'Add contact');
    await fill(dialog, { Name: 'Site office', Phone: '217-555-0142' });
    await submit(page, 'Save');
    await expect(shown(page, '217-555-0142')).toBeVisible();
    await expectAccessible(page);

    await page.getByRole('tab', { name: 'Prices' }).click();
    await shown(page, '$350.00').click();
    await fill(dialog, { Price: '310' });
    await submit(page, 'Save price');
    await expect(page.getByLabel('Their own prices')).toContainText('$310.00');

    await page.getByRole('tab', { name: 'Sites' }).click();
    await press(page, 'Add site');
    await fill(dialog, { Address: 'Nowhere at all', 'Site name': 'Phase 2' });
    await press(dialog, 'Add site');
    await expect(dialog.getByRole('alert')).toHaveText('Pick a suggestion, or drop a pin on the map');
    await choose(dialog, 'Address', '120 Quarry Rd', '120 Quarry');
    await submit(page, 'Add site');

    await fromMenu(page, 'Merge a duplicate');
    await choose(dialog, 'Duplicate', 'Acme Roofing');
    await submit(page, 'Merge');
    expect((await hauler.admin.call(customersApi.list, {})).items).toMatchObject([
      { name: 'Acme', siteCount: 2 },
    ]);
  });

  test(`an overdue rental stands out, shows what it earned, and is picked up, ${size} @office`, async ({
    hauler,
    openAs,
  }) => {
    const { id } = await hauler.admin.call(rentalsApi.addExisting, {
      siteId: hauler.site.id,
      size: 20,
      material: 'Wood',
      startedOn: addDays(hauler.today(), -10),
      includedDays: 7,
      dailyRent: 1500,
    });
    const page = await openAs(hauler.admin, '/rentals?view=overdue', options);
    await expect(shown(page, '$45.00')).toBeVisible();
    await expectAccessible(page);
    await shown(page, '3 days over').click();
    await expect(shown(page, '7 days included, then $15.00 a day')).toBeVisible();
    await page.getByRole('button', { name: 'Pickup', exact: true }).last().click();
    await submit(page, 'Book pickup');
    await expect(shown(page, 'Pickup booked')).toBeVisible();
    expect((await hauler.admin.call(ordersApi.list, {})).items).toMatchObject([
      { rentalId: id, serviceType: 'pickup', material: 'Wood' },
    ]);
  });

  test(`a weekly service makes its orders, and a pause cancels them, ${size} @office`, async ({
    hauler,
    openAs,
  }) => {
    const page = await openAs(hauler.admin, '/recurring?add=1', options);
    const dialog = page.getByRole('dialog');
    await choose(dialog, 'Customer', 'Acme Roofing');
    await choose(dialog, 'Site', '120 Quarry Rd');
    await choose(dialog, 'Size', '20 yd');
    const tomorrow = WEEKDAY_NAMES[weekdayOf(hauler.today()) % 7]!;
    await press(dialog, tomorrow.slice(0, 3));
    await expect(dialog.getByRole('status')).toContainText('Tomorrow');
    await expectAccessible(page);
    await submit(page, 'Start service');

    await shown(page, `Every ${tomorrow}`).click();
    await expect(page.getByText('Scheduled', { exact: true })).toHaveCount(2);
    await press(page, 'Pause');
    await submit(page, 'Pause');
    await expect(page.getByText('Scheduled', { exact: true })).toHaveCount(0);
    await expect(shown(page, 'Paused')).toBeVisible();
  });

  test(`a mistyped number is settled, and the container's history follows, ${size} @office`, async ({
    hauler,
    openAs,
  }) => {
    const { id } = await hauler.assigned({ serviceType: 'delivery' });
    await hauler.admin.call(stopsApi.complete, { id, droppedCode: '2071' });
    const page = await openAs(hauler.admin, '/containers?view=mismatches', options);
    await press(page, 'Settle');
    await page.getByRole('radio', { name: 'It was another' }).click();
    await choose(page, 'The right container', '2017');
    await submit(page, 'Settle');
    await expect(page.getByText('Nothing to settle')).toBeVisible();

    await page.getByRole('tab', { name: 'List' }).click();
    await expect(shown(page, '2017')).toBeVisible();
    await expectAccessible(page);
    await shown(page, '2017').click();
    await expect(shown(page, 'Dropped at 120 Quarry Rd')).toBeVisible();
    expect((await hauler.admin.call(containersApi.choices, {})).map(({ code }) => code)).toEqual([
      '2017',
      '2041',
      '2042',
    ]);
  });
}

test("an edit never overwrites someone else's, and keeps what was typed @office", async ({
  hauler,
  openAs,
}) => {
  const { admin, truck } = hauler;
  const page = await openAs(admin, `/trucks/${truck.id}`);
  const dialog = page.getByRole('dialog');
  await press(page, 'Edit');
  await fill(dialog, { 'Height, feet': '12', 'Height, inches': '0' });
  await admin.call(trucksApi.update, { id: truck.id, plate: 'THEIRS' });
  await press(dialog, 'Save');
  await expect(dialog.getByRole('alert')).toContainText('Someone else has just changed this truck');
  await press(dialog, 'Show their change');
  await expect(dialog.getByLabel('Plate')).toHaveValue('THEIRS');
  await submit(page, 'Save');
  expect(await admin.call(trucksApi.list, {})).toMatchObject([{ plate: 'THEIRS', heightMeters: 3.66 }]);
});

test('a facility gets rates and hours, and once used is archived in place of deleted @office', async ({
  hauler,
  openAs,
}) => {
  await hauler.completed({ tons: '2' });
  const page = await openAs(hauler.admin, `/facilities/${hauler.facility.id}`);
  await press(page, 'Edit');
  await press(page, 'Concrete');
  await press(page, 'Sat');
  await fill(page, { 'Concrete, a ton': '12.50', 'Saturday, closes': '12:00' });
  await expectAccessible(page);
  await submit(page, 'Save');
  await fromMenu(page, 'Delete');
  await submit(page, 'Delete');
  await submit(page, 'Archive');
  await expect(page.getByText('County Landfill is archived')).toBeVisible();
  expect(await hauler.admin.call(facilitiesApi.list, {})).toMatchObject([
    {
      archived: true,
      rates: [{ material: 'Concrete', perTon: 1250 }],
      hours: [{ weekday: 6, closes: '12:00' }],
    },
  ]);
});

test('an admin adds a size, a diversion material and a logo @office', async ({ hauler, openAs }) => {
  const page = await openAs(hauler.admin, '/settings/containers');
  await press(page, 'Another size');
  await fill(page, { 'Cubic yards': '12' });
  await submit(page, 'Add');
  await press(page, 'Another material');
  await fill(page, { Name: 'Drywall' });
  await submit(page, 'Add');
  await press(page.getByRole('group', { name: 'Diversion materials' }), 'Drywall');
  await expectAccessible(page);
  await press(page, 'Save settings');
  await expect(page.getByText('Settings saved')).toBeVisible();

  await page.goto('/settings/company');
  const buffer = await sharp({ create: { width: 80, height: 40, channels: 3, background: 'green' } })
    .png()
    .toBuffer();
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), press(page, 'Choose a logo')]);
  await chooser.setFiles({ name: 'logo.png', mimeType: 'image/png', buffer });
  await expect(page.getByRole('button', { name: 'Change logo' })).toBeVisible();
  await press(page, 'Save settings');
  await expect(page.getByText('Settings saved')).toBeVisible();
  expect(await hauler.admin.call(companyApi.get, {})).toMatchObject({
    sizes: [12, 20, 30],
    diversionMaterials: expect.arrayContaining(['Concrete', 'Drywall']),
    logoFileId: expect.any(String),
  });
});
