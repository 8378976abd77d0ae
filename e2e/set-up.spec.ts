import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { PASSWORD } from '../packages/server/src/testing/hauler';
import { choose, fill, press, SIZES, submit } from './support/forms';
import { expect, expectAccessible, test } from './support/test';

async function signUp(page: Page) {
  await page.goto('/sign-up');
  await fill(page, {
    'Your name': 'Test Admin',
    Email: `${randomUUID()}@example.test`,
    Password: PASSWORD,
    'Company name': 'Test Hauling',
  });
  await press(page, 'Create company');
  await expect(page.getByRole('heading', { name: 'Welcome to Haulyard' })).toBeVisible();
}

test('a new admin signs up, and Orders, Fleet and Billing are empty @check-01', async ({ page }) => {
  await signUp(page);
  const states = {
    Orders: 'No orders yet — create your first order',
    Fleet: 'No trucks — add a truck',
    Billing: 'Connect accounting to sync invoices',
  };
  for (const [name, words] of Object.entries(states)) {
    await page.getByRole('navigation').getByRole('link', { name, exact: true }).click();
    await expect(page.getByText(words).first()).toBeVisible();
    await expectAccessible(page);
  }
});

for (const [size, options] of SIZES) {
  test.describe(size, () => {
    test.use(options);

    test('the checklist leads a new admin to their first order @office', async ({ page }) => {
      await signUp(page);
      await expectAccessible(page);
      const dialog = page.getByRole('dialog');

      await press(page, 'Set yard');
      await choose(dialog, 'Yard address', '120 Quarry Rd', '120 Quarry');
      await submit(page, 'Save yard');

      await press(page, 'Set prices');
      await fill(dialog, { Rental: '400', Swap: '350', 'Tons included': '2' });
      await press(dialog, 'Save prices');
      await expect(dialog.getByRole('alert')).toHaveText('Enter an amount');
      await fill(dialog, { 'Each ton over': '60' });
      await expectAccessible(page);
      await submit(page, 'Save prices');

      await press(page, 'Add truck');
      await fill(dialog, { Name: 'Truck 1' });
      await submit(page, 'Add truck');

      await press(page, 'Add containers');
      await fill(dialog, { 'First number': '2001', 'Last number': '2012' });
      await submit(page, 'Add 12 containers');

      await press(page, 'Invite driver');
      await expect(dialog.getByRole('combobox', { name: 'Truck' })).toHaveValue('Truck 1');
      await fill(dialog, { Name: 'Test Driver' });
      await press(dialog, 'Create invite');
      await submit(page, 'Done');

      await expect(page.getByText('Test Hauling is ready to haul')).toBeVisible();
      await page.getByRole('link', { name: 'Sizes and prices' }).click();
      await expect(page.getByText('2 t included, then $60.00 a ton')).toHaveCount(3);
    });
  });
}
