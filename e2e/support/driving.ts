// A driver's steps, through the screens. None of them loads a page, so all of them work offline.
import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { press } from './forms';
import { expect, PHONE } from './test';

/** For `openAs`: a phone in the test hauler's yard that may use its location. Move it with `setGeolocation`. */
export const DRIVERS_PHONE = {
  ...PHONE,
  permissions: ['geolocation', 'notifications', 'camera'],
  geolocation: { latitude: 39.79, longitude: -89.66 },
};

/** From the Route screen, and back to it. */
export async function startShift(page: Page, truck?: string) {
  await page.getByRole('link', { name: 'Start shift' }).click();
  if (truck) await page.getByRole('radio', { name: truck }).click();
  await page.getByRole('button', { name: 'Start shift' }).click();
  await expect(page.getByText('On shift since')).toBeVisible();
}

/** From the Route screen. `name` is any of the stop's words; without it, the next stop. */
export async function openStop(page: Page, name: string | RegExp = /^Stop \d/) {
  await page.getByRole('link', { name }).click();
}

/** Opens a stop and taps Start. */
export async function startStop(page: Page, name?: string | RegExp) {
  await openStop(page, name);
  await press(page, 'Start');
  await expect(page.getByRole('button', { name: 'Arrived' })).toBeVisible();
}

export async function arrive(page: Page) {
  await press(page, 'Arrived');
}

export function photoFile(background = '#8a7a5a') {
  return sharp({ create: { width: 1200, height: 900, channels: 3, background } })
    .jpeg()
    .toBuffer();
}

/** Adds to the form's first photo field. */
export async function addPhoto(page: Page, button: 'Take photo' | 'Gallery' = 'Gallery', photo?: Buffer) {
  const shown = page.getByRole('button', { name: /^Remove photo/ });
  const add = page.getByRole('button', { name: button }).first();
  await add.waitFor();
  const before = await shown.count();
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), add.click()]);
  await chooser.setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer: photo ?? (await photoFile()) });
  await expect(shown).toHaveCount(before + 1);
}

export interface Done {
  /** Give each container that the service moves, unless the form already has it. */
  dropped?: string;
  collected?: string;
  photos?: number;
  /** Without it, the ticket is left for later. */
  tons?: string;
}

/** From a stop that is on site, to the Route screen. */
export async function completeStop(page: Page, { dropped, collected, photos = 0, tons }: Done = {}) {
  await press(page, 'Complete');
  if (dropped) await page.getByRole('textbox', { name: 'Container dropped' }).fill(dropped);
  if (collected) await page.getByRole('textbox', { name: 'Container collected' }).fill(collected);
  for (let taken = 0; taken < photos; taken++) await addPhoto(page);
  if (tons) {
    await page.getByRole('radio', { name: 'I have the scale ticket' }).click();
    await page.getByLabel('Net weight').fill(tons);
  }
  await press(page, 'Complete stop');
  await expect(page.getByRole('heading', { name: 'Route', exact: true })).toBeVisible();
}

export async function expectQueued(page: Page, stops: number) {
  await expect(page.getByRole('link', { name: `${stops} queued` })).toBeVisible();
}
