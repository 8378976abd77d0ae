import { companyApi } from '@haulyard/core/company/api';
import { filesApi } from '@haulyard/core/files/api';
import { providersApi } from '@haulyard/core/payments/online-api';
import type { Page } from '@playwright/test';
import { openBooking } from '../packages/server/src/booking/testing/storefront';
import { STRIPE_KEY } from '../packages/server/src/payments/testing/stripe-stand-in';
import { photoFile } from './support/driving';
import { press } from './support/forms';
import { payOnStripe } from './support/paying';
import { expect, expectAccessible, PHONE, test } from './support/test';

const DESK = { viewport: { width: 1440, height: 900 }, hasTouch: false, isMobile: false };

test.use(PHONE);

async function fillIn(page: Page, name: string) {
  await page.getByRole('combobox', { name: 'Delivery address' }).fill('120 Quarry');
  await page.getByRole('option', { name: '120 Quarry Rd' }).click();
  await page.getByRole('radio', { name: /20 yd \$700\.00/ }).click();
  const firstDate = page.getByRole('radiogroup', { name: 'Delivery date' }).getByRole('radio').first();
  await expect(firstDate).toBeInViewport();
  await firstDate.click();
  await expect(page.getByLabel('Phone')).toBeInViewport();
  await page.getByLabel('Name').fill(name);
  await page.getByLabel('Email').fill('home@example.test');
  await page.getByLabel('Phone').fill('217-555-0177');
  await page.getByRole('checkbox', { name: 'I accept these terms' }).click();
}

test(
  'the hauler opens booking, and a homeowner books, prepays and shows on the board',
  { tag: '@portal' },
  async ({ hauler, openAs, page, stripe }) => {
    await hauler.admin.call(providersApi.connectStripe, { secretKey: STRIPE_KEY });
    const { slug } = await openBooking(hauler, {
      enabled: false,
      leadDays: 0,
      weekdays: [1, 2, 3, 4, 5, 6, 7],
    });
    await page.goto(`/book/${slug}`);
    await expect(page.getByText('Online booking is not open')).toBeVisible();

    const office = await openAs(hauler.admin, '/settings/booking', DESK);
    await office.getByRole('switch', { name: 'Take bookings online' }).click();
    await press(office, 'Save');
    await page.goto(await office.getByRole('textbox', { name: 'Link for your website' }).inputValue());
    await expectAccessible(office);

    await fillIn(page, 'Test Homeowner');
    await expectAccessible(page);
    await press(page, 'Book and pay $700.00');
    await payOnStripe(page, stripe);
    await expect(page.getByRole('heading', { name: 'We have your booking' })).toBeVisible();
    await expect(page.getByText('Paid', { exact: true })).toBeVisible();
    await expectAccessible(page);

    await office.getByRole('link', { name: 'Dispatch' }).click();
    await office.getByText('Test Homeowner').click();
    const details = office.getByRole('region', { name: 'Details' });
    await expect(details).toContainText('Requested');
    await expect(details).toContainText('Prepaid $700.00');
  },
);

test('two people cannot take the last container', { tag: '@portal' }, async ({ hauler, page, context }) => {
  for (const _ of [1, 2]) await hauler.order({ serviceType: 'delivery' });
  const logo = await hauler.admin.call(
    filesApi.uploadImage,
    { id: crypto.randomUUID() },
    { body: new Uint8Array(await photoFile()) },
  );
  await hauler.admin.call(companyApi.update, { logoFileId: logo.id });
  const { slug } = await openBooking(hauler);
  const second = await context.newPage();
  for (const visitor of [page, second]) {
    await visitor.goto(`/book/${slug}`);
    await fillIn(visitor, 'Test Homeowner');
  }
  await expect
    .poll(() => page.locator('img[src$="/logo"]').evaluate((image: HTMLImageElement) => image.naturalWidth))
    .toBeGreaterThan(0);
  await press(page, 'Book');
  await expect(page.getByRole('heading', { name: 'We have your booking' })).toBeVisible();
  await press(second, 'Book');
  await expect(second.getByRole('alert')).toContainText('no longer free for a 20 yd container');
  await expect(second.getByText('call Test Hauling on 217-555-0100')).toBeVisible();
});
