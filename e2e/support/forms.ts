import { expect, type Locator, type Page } from '@playwright/test';
import { PHONE } from './test';

type Scope = Page | Locator;

/** For a flow that is tried on a desk and on a phone. */
export const SIZES = Object.entries({ wide: {}, narrow: PHONE });

export async function fill(scope: Scope, values: Record<string, string>) {
  for (const [label, value] of Object.entries(values))
    await scope.getByLabel(label, { exact: true }).fill(value);
}

/** A button that opens a screen is a link. */
export function press(scope: Scope, name: string) {
  const named = { name, exact: true };
  return scope.getByRole('button', named).or(scope.getByRole('link', named)).click();
}

export async function choose(scope: Scope, name: string, option: string, typed?: string) {
  const select = scope.getByRole('combobox', { name, exact: true });
  await select.click();
  if (typed) await select.fill(typed);
  await select.page().getByRole('option', { name: option }).first().click();
}

/** Presses a dialog's button, and waits for that dialog to close. */
export async function submit(page: Page, name: string) {
  const button = page.getByRole('dialog').getByRole('button', { name, exact: true });
  await button.click();
  await expect(button).toBeHidden();
}

export async function fromMenu(page: Page, item: string, menu = 'More actions') {
  await press(page, menu);
  await page.getByRole('menuitem', { name: item }).click();
}
