import { followChecklist, signUp } from './support/set-up';
import { expect, expectAccessible, PHONE, test } from './support/test';

test('a new admin signs up, and Orders, Fleet and Billing are empty @check-01', async ({ page }) => {
  await page.setViewportSize({ width: 1440, height: 900 });
  await signUp(page);
  await expect(page.getByText('Finish setting up')).toBeVisible();
  for (const name of ['Change log', 'Settings'])
    await expect(page.getByRole('link', { name })).toBeInViewport({ ratio: 1 });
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

test.describe(() => {
  test.use(PHONE);

  test('the checklist leads a new admin to their first order, on a phone too @office', async ({ page }) => {
    await signUp(page);
    await expectAccessible(page);
    await followChecklist(page);
    await page.getByRole('link', { name: 'Sizes and prices' }).click();
    await expect(page.getByText('2 t included, then $60.00 a ton')).toHaveCount(3);

    await page.goto('/users?invite=1');
    await page.getByLabel('Name', { exact: true }).fill('Second Driver');
    await page.getByRole('button', { name: 'Create invite' }).click();
    await expect(page.getByText('This link opens only on this computer')).toBeVisible();
  });
});
