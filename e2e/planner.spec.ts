import { addDays } from '@haulyard/core/calendar/dates';
import { facilitiesApi } from '@haulyard/core/facilities/api';
import { plannerApi } from '@haulyard/core/planner/api';
import type { Page } from '@playwright/test';
import { withTown } from '../packages/server/src/planner/testing/planning';
import type { Hauler } from '../packages/server/src/testing/hauler';
import { fromMenu, press } from './support/forms';
import { expect, expectAccessible, PHONE, test } from './support/test';

/** Tomorrow has a whole working day, whenever the test runs. Sites are "1 Test St", "2 Test St" and so on. */
function tomorrowFor(hauler: Hauler) {
  const town = withTown(hauler);
  const date = addDays(hauler.today(), 1);
  const orderAt: typeof town.orderAt = (fields, point) =>
    town.orderAt({ ...fields, requestedDate: date }, point);
  return { ...town, date, orderAt, url: `/dispatch?date=${date}` };
}

const barOf = (page: Page) => page.getByRole('region', { name: 'Plan' });
const cardsOf = (page: Page, lane: string) => page.getByRole('group', { name: lane }).getByRole('link');

test('a dispatcher plans the day, sees what does not fit, accepts and undoes @planner', async ({
  hauler,
  openAs,
}) => {
  const { orderAt, call, url } = tomorrowFor(hauler);
  await orderAt({ serviceType: 'delivery' }, { lat: 39.9, lon: -89.66 });
  await orderAt({ serviceType: 'pickup', window: 'am' });
  await orderAt({ serviceType: 'delivery', size: 30, window: 'pm' });
  const page = await openAs(hauler.admin, '/settings/planning');
  await page.getByLabel('Trucks are back by').fill('12:00');
  await press(page, 'Save settings');
  await expect.poll(async () => (await call(plannerApi.settings, {})).dayEnds).toBe('12:00');

  await page.goto(url);
  await press(page, 'Plan day');
  await expect(barOf(page).getByRole('group', { name: 'Stops' })).toHaveText('Stops2');
  await expect(cardsOf(page, 'Truck 1')).toHaveText([
    /PICKUP.*Tip at County Landfill.*ETA 7:/,
    /DELIVERY.*Off the map/,
  ]);
  await expectAccessible(page);

  await press(page, 'See why');
  await expect(page.getByRole('dialog')).toContainText(/Delivery 30 yd.*There isn't enough of the day left/);
  await press(page, 'Plan with an hour more');
  await expect(cardsOf(page, 'Truck 1')).toHaveCount(3);
  await press(page, 'Accept plan');
  await expect(barOf(page)).toBeHidden();
  await expect(cardsOf(page, 'Truck 1')).toHaveText([/PICKUP.*Assigned/, /DELIVERY 20/, /DELIVERY 30/]);

  await fromMenu(page, 'Undo the last plan', 'Board actions');
  await expect(cardsOf(page, 'Unassigned')).toHaveCount(3);
});

test("on a phone, one truck's plan is compared, outdated by a change, and keeps to pins @planner", async ({
  hauler,
  openAs,
}) => {
  const { orderAt, assign, board, date, url } = tomorrowFor(hauler);
  await assign([await orderAt({ serviceType: 'delivery' }), await orderAt()]);
  const page = await openAs(hauler.admin, url, PHONE);
  await fromMenu(page, 'Plan this truck', 'Actions for Truck 1');
  await expect(barOf(page).getByRole('group', { name: 'Yard trips' })).toHaveText('Yard trips0was 1');
  await expect(cardsOf(page, 'Truck 1')).toHaveText([/SWAP/, /DELIVERY/]);
  await expectAccessible(page);

  await assign([await orderAt({ serviceType: 'pickup', size: 30, window: 'pm' })]);
  await expect(barOf(page)).toContainText('The board changed');
  await expect(cardsOf(page, 'Truck 1')).toHaveText([/DELIVERY/, /SWAP/, /PICKUP/]);
  await press(page, 'Discard');
  await expect(barOf(page)).toBeHidden();

  for (const { number } of (await board(date)).lanes[0]!.stops)
    await fromMenu(page, 'Pin to this truck', `Actions for order ${number}`);
  await expect(page.getByRole('img', { name: 'Pinned' })).toHaveCount(3);
  await press(page, 'Plan day');
  await expect(barOf(page)).toContainText('No better plan was found');
});

test('a plan says what it would unassign, and leads to the facility that a load lacks @planner', async ({
  hauler,
  openAs,
}) => {
  const { orderAt, assign, call, url } = tomorrowFor(hauler);
  const rates = [{ material: 'Wood', perTon: 1000, minimum: 0 }];
  await call(facilitiesApi.update, { id: hauler.facility.id, rates });
  await call(plannerApi.saveSettings, { dayStarts: '07:00', dayEnds: '12:00', hourlyCost: 12_000 });
  await orderAt({ material: 'Soil' });
  const page = await openAs(hauler.admin, `${url}&map=off`);
  await press(page, 'Plan day');
  await expect(barOf(page)).toContainText('No stop could be planned');

  await assign([
    await orderAt({ material: 'Soil' }),
    await orderAt({ serviceType: 'delivery', window: 'pm' }),
  ]);
  await orderAt({ serviceType: 'delivery' });
  await press(page, 'Plan day');
  await expect(
    page.getByText('2 stops left out. Accepting unassigns 1 stop. No facility takes Soil'),
  ).toBeVisible();
  await expect(cardsOf(page, 'Truck 1')).toHaveText([/SWAP/, /DELIVERY.*From Unassigned/]);
  await press(page, 'See why');
  await press(page, 'Open facilities');
  await expect(page.getByRole('heading', { name: 'Facilities' })).toBeVisible();
});

test('planning shows its progress, and can be cancelled @planner', async ({ hauler, openAs }) => {
  const { orderAt, call, date, url } = tomorrowFor(hauler);
  await orderAt();
  const page = await openAs(hauler.admin, `${url}&map=off`);
  // So small a plan is over at once, so the page is kept from hearing that it is.
  await page.route('**/api/planner/plans/current*', async (route) => {
    const { plan } = await call(plannerApi.current, { date });
    const running = plan && { ...plan, status: 'searching', progress: 0.6, proposal: null };
    await route.fulfill({ json: { plan: running, undoableId: null } });
  });
  await press(page, 'Plan day');
  await expect(barOf(page).getByRole('progressbar')).toHaveAttribute('aria-valuenow', '60');
  await press(page, 'Cancel');
  await expect(barOf(page)).toBeHidden();
  expect((await call(plannerApi.current, { date })).plan).toBeNull();
  await expect(cardsOf(page, 'Unassigned')).toHaveCount(1);
  await page.unrouteAll({ behavior: 'wait' });
});

test('a new order shows its best truck and position, and goes there in one click @planner', async ({
  hauler,
  openAs,
}) => {
  const { orderAt, assign, addTruck, board, date } = tomorrowFor(hauler);
  const second = await addTruck('Truck 2');
  await assign(
    [await orderAt({ serviceType: 'pickup' }), await orderAt({ serviceType: 'pickup', size: 30 })],
    second.id,
  );
  const job = new URLSearchParams({
    customerId: hauler.customer.id,
    siteId: hauler.site.id,
    serviceType: 'delivery',
    size: '20',
    date,
  });
  const page = await openAs(hauler.admin, `/orders/new?${job}`);
  await expect(page.getByText('Best fit: Truck 2, stop 2')).toBeVisible();
  await press(page, 'Create order');
  await expect(page.getByRole('button', { name: 'Put it there' })).toBeVisible();
  await expectAccessible(page);
  await press(page, 'Put it there');
  await expect(page.getByRole('link', { name: 'Truck 2, stop 2' })).toBeVisible();
  expect((await board(date)).lanes[1]!.stops.map(({ serviceType }) => serviceType)).toEqual([
    'pickup',
    'delivery',
    'pickup',
  ]);
});

test("the driver's route names the yard and facility calls around each stop @planner", async ({
  hauler,
  openAs,
}) => {
  await hauler.assigned();
  await hauler.assigned({ serviceType: 'dumpAndReturn', size: 30 });
  const page = await openAs(hauler.driver, undefined, PHONE);
  await expect(page.getByRole('link', { name: /Acme Roofing/ })).toHaveText([
    /Before · Yard: load an empty 20 yd.*After · Tip at County Landfill/,
    /Before · Yard: leave the empty 20 yd.*Tip at County Landfill.*Bring the 30 yd back/,
  ]);
});
