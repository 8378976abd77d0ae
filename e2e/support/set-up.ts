import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { PASSWORD } from '../../packages/server/src/testing/hauler';
import { choose, fill, press, submit } from './forms';
import { expect, expectAccessible, middayZone } from './test';

export async function signUp(page: Page) {
  await page.goto('/sign-up');
  await fill(page, {
    'Your name': 'Test Admin',
    Email: `${randomUUID()}@example.test`,
    Password: PASSWORD,
    'Company name': 'Test Hauling',
  });
  const zone = middayZone();
  await page.getByRole('combobox', { name: 'Time zone' }).fill(zone);
  await page.getByRole('option', { name: zone, exact: true }).click();
  await press(page, 'Create company');
  await expect(page.getByRole('heading', { name: 'Welcome to Haulyard' })).toBeVisible();
}

/** Gives the driver's invite code. */
export async function followChecklist(page: Page, yard = '120 Quarry Rd') {
  const dialog = page.getByRole('dialog');

  await press(page, 'Set yard');
  await choose(dialog, 'Yard address', yard, yard);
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
  const code = await dialog.getByLabel('Invite code', { exact: true }).inputValue();
  await submit(page, 'Done');

  await expect(page.getByText('Test Hauling is ready to haul')).toBeVisible();
  return code;
}
