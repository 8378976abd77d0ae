import { customersApi } from '@haulyard/core/customers/api';
import { ordersApi } from '@haulyard/core/orders/api';
import { OPEN } from '@haulyard/core/orders/lifecycle';
import { type NewRecurring, recurringApi } from '@haulyard/core/recurring/api';
import { stockedHauler } from '../testing/hauler';
import { serverForFile } from '../testing/server';
import { makeRecurringOrders } from './feature';

const server = serverForFile();

/** Every Tuesday from Monday 1 March, on the hauler's one truck. */
async function withService(fields: Partial<NewRecurring> = {}) {
  const hauler = await stockedHauler(server);
  const { call } = hauler.admin;
  const { id } = await call(recurringApi.create, {
    siteId: hauler.site.id,
    serviceType: 'swap',
    size: 20,
    material: 'Mixed waste',
    truckId: hauler.truck.id,
    pattern: { kind: 'weekly', everyWeeks: 1, weekdays: [2] },
    startsOn: '2027-03-01',
    ...fields,
  });
  const open = async () => (await call(ordersApi.list, { status: [...OPEN], direction: 'asc' })).items;
  const days = async () => (await open()).map(({ requestedDate }) => Number(requestedDate.slice(8)));
  return { ...hauler, call, id, open, days };
}

function runOn(date: string) {
  server.setTime(`${date}T15:00:00Z`);
  return makeRecurringOrders.run(server.services);
}

test('orders are made two weeks ahead, priced and on their truck, and once however many runs race', async () => {
  const { open, days, truck } = await withService();
  expect((await open())[0]).toMatchObject({
    status: 'assigned',
    truckId: truck.id,
    quote: { price: 35_000 },
  });
  expect(await days()).toEqual([2, 9]);
  await Promise.all([runOn('2027-03-02'), runOn('2027-03-02'), runOn('2027-03-02')]);
  expect(await days()).toEqual([2, 9, 16]);
});

test('an order that the office cancelled, deleted or moved is not made again', async () => {
  const { call, open, days } = await withService({
    truckId: null,
    pattern: { kind: 'weekly', everyWeeks: 1, weekdays: [2, 4] },
  });
  const [cancelled, deleted, moved] = await open();
  await call(ordersApi.cancel, { id: cancelled!.id });
  await call(ordersApi.remove, { id: deleted!.id });
  await call(ordersApi.schedule, { orderIds: [moved!.id], requestedDate: '2027-03-10' });
  await runOn('2027-03-01');
  expect(await days()).toEqual([10, 11]);
});

test('a pause cancels its orders, lifting it makes them again, and an end stops them', async () => {
  const { call, id, days } = await withService();
  await call(recurringApi.update, { id, pauses: [{ from: '2027-03-05', to: null }] });
  expect(await days()).toEqual([2]);
  await call(recurringApi.update, { id, pauses: [], endsOn: '2027-03-09' });
  await runOn('2027-03-10');
  expect(await days()).toEqual([2, 9]);
  expect((await call(recurringApi.list, { ended: true })).items).toMatchObject([{ id, nextOn: null }]);
});

test('a new holiday moves the order already made, and removing it moves the order back', async () => {
  const { call, open, days, truck } = await withService();
  const [, { id }] = await open();
  await call(recurringApi.addHoliday, { date: '2027-03-09', name: 'Closed', yearly: false });
  expect((await open())[1]).toMatchObject({ id, requestedDate: '2027-03-10', truckId: truck.id });
  await call(recurringApi.removeHoliday, { id: (await call(recurringApi.holidays, {}))[0]!.id });
  expect(await days()).toEqual([2, 9]);
});

test("an edit reaches the coming orders, but not over a person's own change or from a stale version", async () => {
  const { call, id, open } = await withService();
  await call(ordersApi.update, { id: (await open())[0]!.id, notes: 'Crane on site' });
  await call(recurringApi.update, { id, version: 1, notes: 'Dock 2', serviceType: 'dumpAndReturn' });
  expect(await open()).toMatchObject([
    { notes: 'Crane on site', quote: { price: 32_500 } },
    { notes: 'Dock 2', serviceType: 'dumpAndReturn' },
  ]);
  await expect(call(recurringApi.update, { id, version: 1, notes: '' })).rejects.toMatchObject({
    code: 'changed',
  });
});

test.each([
  ['creditHold', 'on credit hold'],
  ['requiresPo', 'requires a PO number'],
])('with %s it says why no orders are made, and catches up once that is lifted', async (rule, reason) => {
  const { call, id, customer, days } = await withService();
  await call(customersApi.update, { id: customer.id, [rule]: true });
  await runOn('2027-03-02');
  expect(await days()).toEqual([2, 9]);
  expect((await call(recurringApi.get, { id })).problem).toContain(reason);
  await call(customersApi.update, { id: customer.id, [rule]: false });
  expect(await days()).toEqual([2, 9, 16]);
  expect((await call(recurringApi.get, { id })).problem).toBeNull();
});

test('once its container is picked up, no truck is sent to swap it', async () => {
  const { call, id, completed, days } = await withService();
  await completed({ serviceType: 'delivery' });
  await completed({ serviceType: 'pickup', tons: '1' });
  await runOn('2027-03-01');
  expect(await days()).toEqual([]);
  expect((await call(recurringApi.get, { id })).problem).toContain('picked up');
});

test('when one of two containers is picked up, the service goes on with the other', async () => {
  const { completed, open } = await withService({ startsOn: '2027-03-16' });
  const first = await completed({ serviceType: 'delivery' });
  await runOn('2027-03-02');
  const second = await completed({ serviceType: 'delivery' });
  await completed({ serviceType: 'pickup', rentalId: first.rentalId, tons: '1' });
  await runOn('2027-03-02');
  expect(await open()).toMatchObject([{ requestedDate: '2027-03-16', rentalId: second.rentalId }]);
});
