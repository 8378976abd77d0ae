import type { Page } from '@playwright/test';
import { type Books, haulerWithBooks } from '../../packages/server/src/billing/testing/books';
import { middayZone, test as base } from './test';

export const test = base.extend<{ books: Books }>({
  books: async ({ server }, use) => use(await haulerWithBooks(server, { timezone: middayZone() })),
});

export const dialog = (page: Page) => page.getByRole('dialog').last();
