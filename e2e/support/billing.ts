import type { Locator, Page } from '@playwright/test';
import { type Books, haulerWithBooks } from '../../packages/server/src/billing/testing/books';
import { middayZone, test as base } from './test';

export const test = base.extend<{ books: Books }>({
  books: async ({ server }, use) => use(await haulerWithBooks(server, { timezone: middayZone() })),
});

export const dialog = (page: Page) => page.getByRole('dialog').last();

export const press = (within: Page | Locator, name: string) =>
  within.getByRole('button', { name, exact: true }).click();

export async function menu(page: Page, name: string, button = 'More actions') {
  await press(page, button);
  await page.getByRole('menuitem', { name }).click();
}

export async function choose(page: Page, name: string, option: string) {
  await page.getByRole('combobox', { name, exact: true }).click();
  await page.getByRole('option', { name: option }).click();
}
