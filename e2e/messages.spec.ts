import { messagesApi } from '@haulyard/core/messages/api';
import type { Page } from '@playwright/test';
import { DRIVERS_PHONE, openStop, photoFile } from './support/driving';
import { press } from './support/forms';
import { expect, expectAccessible, PHONE, test } from './support/test';

async function say(page: Page, body: string) {
  await page.getByRole('textbox', { name: 'Message' }).fill(body);
  await press(page, 'Send');
}

const conversation = (page: Page) => page.getByRole('log', { name: 'Conversation' });

test(
  'the office and a driver talk about a stop, with a photo and unread counts',
  { tag: '@driver' },
  async ({ hauler, openAs }) => {
    const order = await hauler.assigned();
    const office = await openAs(hauler.admin, `/orders/${order.id}`);
    const phone = await openAs(hauler.driver, undefined, DRIVERS_PHONE);
    await say(office, 'The gate code is 4417');
    await expect(phone.getByRole('link', { name: /Messages/ })).toContainText('1');

    await openStop(phone);
    await press(phone, 'Message dispatch (1)');
    await expect(conversation(phone)).toContainText('The gate code is 4417');
    await press(phone, 'Add a photo');
    const chooser = phone.waitForEvent('filechooser');
    await phone.getByRole('menuitem', { name: 'Choose from the gallery' }).click();
    await (await chooser).setFiles({ name: 'gate.jpg', mimeType: 'image/jpeg', buffer: await photoFile() });
    await expect(phone.getByRole('button', { name: 'Remove the photo' })).toBeVisible();
    await say(phone, 'It is <b>chained</b>');

    await expect(conversation(office)).toContainText('It is <b>chained</b>');
    await expect(conversation(office).getByRole('button', { name: /Photo from Test driver/i })).toBeVisible();
    await expect.poll(() => hauler.driver.call(messagesApi.unread, {})).toEqual([]);
    await expectAccessible(phone);
  },
);

test(
  'a message written offline says "Sending…", and arrives once with the signal',
  { tag: '@driver' },
  async ({ hauler, openAs }) => {
    const office = await openAs(hauler.admin, '/messages');
    const phone = await openAs(hauler.driver, '/messages/dispatch', DRIVERS_PHONE);
    await expect(phone.getByText('No messages yet')).toBeVisible();
    await phone.context().setOffline(true);
    await say(phone, 'Flat tire on Quarry Rd');
    await expect(conversation(phone)).toContainText('Sending…');
    await expect(office.getByText('No messages yet')).toBeVisible();

    await phone.context().setOffline(false);
    await expect(conversation(phone)).not.toContainText('Sending…');
    for (const page of [phone, office])
      await expect(conversation(page).getByText('Flat tire on Quarry Rd')).toHaveCount(1);
    await expectAccessible(office);
  },
);

test(
  "a customer writes to the office about an order, apart from that order's staff chat",
  { tag: '@portal' },
  async ({ hauler, openAs }) => {
    const order = await hauler.assigned();
    const office = await openAs(hauler.admin, `/orders/${order.id}`);
    await say(office, 'Slow payer');
    const phone = await openAs(
      await hauler.addUser('customer', { customerId: hauler.customer.id }),
      `/orders/${order.id}`,
      PHONE,
    );
    await press(phone, 'Message');
    await say(phone, 'Can you come before ten?');

    await press(office, 'Message customer (1)');
    await expect(conversation(office)).toContainText(`Order ${order.number}`);
    await say(office, 'Yes, about nine');
    await expect(conversation(phone)).toContainText('Yes, about nine');
    await expect(phone.getByText('Slow payer')).toHaveCount(0);
    await expectAccessible(phone);
  },
);
