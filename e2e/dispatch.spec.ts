import { stopsApi } from '@haulyard/core/stops/api';
import { trucksApi } from '@haulyard/core/trucks/api';
import type { Hauler } from '../packages/server/src/testing/hauler';
import { before, card, carry, drag, dragByFinger, endOf, expectRoute, lane, within } from './support/board';
import { fromMenu } from './support/forms';
import { expect, expectAccessible, PHONE, test } from './support/test';

/** An order for each name, on Truck 1 or waiting, and an empty Truck 8. */
async function book(hauler: Hauler, onTruck: string[], waiting: string[] = []) {
  await hauler.admin.call(trucksApi.create, { name: 'Truck 8' });
  const orders = [];
  for (const name of [...onTruck, ...waiting]) {
    const { site } = await hauler.addCustomer(name);
    orders.push(await (onTruck.includes(name) ? hauler.assigned : hauler.order)({ siteId: site.id }));
  }
  return orders;
}

test("an order dragged onto a truck is assigned, and is on its driver's route @check-03", async ({
  hauler,
  openAs,
}) => {
  await hauler.order();
  const driver = await openAs(hauler.driver, undefined, PHONE);
  const page = await openAs(hauler.admin);
  await drag(card(page, 'Acme Roofing'), await within(lane(page, 'Truck 1')));

  await expectRoute(page, 'Truck 1', ['Acme Roofing.*Assigned']);
  await expectRoute(page, 'Unassigned', []);
  await expect(driver.getByText('120 Quarry Rd').first()).toBeVisible();
  await card(page, 'Acme Roofing').click();
  await expect(page.getByRole('list', { name: 'Timeline' })).toHaveText(/Requested.*Scheduled.*Assigned/);
});

test('a dispatcher sequences, moves several at once, undoes and filters @office', async ({
  hauler,
  openAs,
}) => {
  const [alder] = await book(hauler, ['Alder', 'Birch'], ['Cedar', 'Dogwood']);
  const page = await openAs(hauler.admin);
  await drag(card(page, 'Cedar'), await before(card(page, 'Birch')));
  await expectRoute(page, 'Truck 1', ['Alder', 'Cedar', 'Birch']);
  await fromMenu(page, 'Move later', 'Actions for order 1003');
  await expectRoute(page, 'Truck 1', ['Alder', 'Birch', 'Cedar']);

  await page.getByRole('checkbox', { name: 'order 1002' }).click();
  await page.getByRole('checkbox', { name: 'order 1004' }).click();
  await expectAccessible(page);
  await drag(card(page, 'Birch'), await within(lane(page, 'Truck 8')));
  await expect(page.getByText('2 stops assigned to Truck 8')).toBeVisible();
  await expectRoute(page, 'Truck 8', ['Dogwood', 'Birch']);
  await page.getByRole('button', { name: 'Undo' }).click();
  await expect(page.getByText('Undone')).toBeVisible();
  await expectRoute(page, 'Truck 1', ['Alder', 'Birch', 'Cedar']);
  await expectRoute(page, 'Unassigned', ['Dogwood']);

  await page.getByRole('button', { name: 'Truck 1', exact: true }).click();
  await expect(page.getByText(/\d mi · .* driving/)).toBeVisible();

  await hauler.admin.call(stopsApi.fail, { id: alder!.id, failReason: 'Locked gate' });
  await page.getByRole('button', { name: 'Needs review 1' }).click();
  await expectRoute(page, 'Truck 1', ['Alder.*Failed']);
  await fromMenu(page, 'Try again', 'Actions for order 1001');
  await page.getByRole('button', { name: 'Needs review 0' }).click();
  await expectRoute(page, 'Truck 1', ['Birch', 'Cedar', 'Alder']);
  await page.getByRole('searchbox', { name: 'Find on this board' }).fill('ced');
  await expectRoute(page, 'Truck 1', ['Cedar']);

  const sheet = page.waitForResponse(/route-sheet/);
  await fromMenu(page, 'Print route sheet', 'Actions for Truck 1');
  expect((await sheet).headers()['content-type']).toBe('application/pdf');
});

test("two dispatchers see each other's moves, and the later of two at once is told @office", async ({
  hauler,
  openAs,
}) => {
  await book(hauler, ['Alder', 'Birch', 'Cedar']);
  const first = await openAs(hauler.admin, '/dispatch?map=off');
  const second = await openAs(await hauler.addUser('dispatcher'), '/dispatch?map=off');

  await carry(card(second, 'Alder'), await endOf(lane(second, 'Truck 1')));
  await drag(card(first, 'Cedar'), await within(lane(first, 'Unassigned')));
  // The news has arrived, yet nothing shifts while a card is in the air.
  await expect(second.getByRole('button', { name: 'Unassigned 1' })).toBeVisible();
  await expectRoute(second, 'Truck 1', ['Alder', 'Birch', 'Cedar']);
  await second.mouse.up();

  await expect(second.getByRole('alert')).toContainText('Someone else has just changed this route');
  for (const page of [first, second]) {
    await expectRoute(page, 'Truck 1', ['Alder', 'Birch']);
    await expectRoute(page, 'Unassigned', ['Cedar']);
  }
});

test('on a phone a finger drags a stop, and one action hands a route over @office', async ({
  hauler,
  openAs,
}) => {
  const [alder] = await book(hauler, ['Alder', 'Birch'], ['Cedar']);
  await hauler.admin.call(stopsApi.complete, { id: alder!.id });
  const page = await openAs(await hauler.addUser('dispatcher'), undefined, PHONE);
  await dragByFinger(card(page, 'Cedar'), await before(card(page, 'Birch')));
  await expectRoute(page, 'Truck 1', ['Alder.*Completed', 'Cedar', 'Birch']);
  await expect(lane(page, 'Truck 1')).toContainText('1 of 3');
  await expectAccessible(page);

  await fromMenu(page, 'Move remaining stops to', 'Actions for Truck 1');
  await page.getByRole('dialog').getByRole('button', { name: 'Truck 8' }).click();
  await expectRoute(page, 'Truck 8', ['Cedar', 'Birch']);
  await fromMenu(page, 'Change driver', 'Actions for Truck 8');
  await page.getByRole('dialog').getByRole('button', { name: 'Test driver' }).click();
  await expect(lane(page, 'Truck 8')).toContainText('Test driver');
  await expect(lane(page, 'Truck 1')).toContainText('No driver');

  await fromMenu(page, 'Reschedule', 'Actions for order 1003');
  await page.getByRole('button', { name: 'Reschedule', exact: true }).click();
  await expectRoute(page, 'Truck 8', ['Birch']);
  await page.getByRole('button', { name: 'Next day' }).click();
  await expectRoute(page, 'Unassigned', ['Cedar']);
});
