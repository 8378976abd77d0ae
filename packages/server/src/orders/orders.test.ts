import { auditApi } from '@haulyard/core/audit/api';
import { addDays } from '@haulyard/core/calendar/dates';
import { customersApi } from '@haulyard/core/customers/api';
import { ordersApi } from '@haulyard/core/orders/api';
import { rentalsApi } from '@haulyard/core/rentals/api';
import { stopsApi } from '@haulyard/core/stops/api';
import { stockedHauler } from '../testing/hauler';
import { serverForFile } from '../testing/server';

const server = serverForFile();

const JOB = { serviceType: 'delivery', size: 20, material: 'Mixed waste' } as const;
const PIN = { address: 'Lot 14, Phase 2', lat: 39.8, lon: -89.64 };

test('a site with a pin and no known address is saved as typed, with its new customer', async () => {
  const { admin, today } = await stockedHauler(server);
  const order = await admin.call(ordersApi.take, {
    ...JOB,
    requestedDate: today(),
    newCustomer: { name: 'Peña Builders' },
    newSite: PIN,
    access: { gateNotes: 'Code 4417' },
  });
  expect(order).toMatchObject({
    status: 'requested',
    customerName: 'Peña Builders',
    site: { ...PIN, gateNotes: 'Code 4417' },
    quote: { price: 40_000 },
  });
});

test.each([
  ['requestedDate', { requestedDate: '2027-02-28' }],
  ['size', { size: 25 }],
  ['material', { material: 'Asbestos' }],
  ['poNumber', { newCustomer: { name: 'Strict', requiresPo: true } }],
  ['customerId', { newCustomer: null }],
  ['siteId', { newSite: null }],
  ['newSite.lat', { newSite: { address: 'Nowhere', lon: 0 } }],
])('an order refused for its %s leaves no customer behind', async (field, fault) => {
  const { admin, today } = await stockedHauler(server);
  const order = { ...JOB, requestedDate: today(), newCustomer: { name: 'New' }, newSite: PIN, ...fault };
  await expect(admin.call(ordersApi.take, order)).rejects.toMatchObject({
    fields: { [field]: expect.any(String) },
  });
  expect((await admin.call(customersApi.list, {})).items).toHaveLength(1);
});

test('at 23:30 in Los Angeles, that day is not yet in the past', async () => {
  const { order } = await stockedHauler(server, { timezone: 'America/Los_Angeles' });
  server.setTime('2027-03-01T23:30:00-08:00');
  expect(await order({ requestedDate: '2027-03-01' })).toMatchObject({ status: 'requested' });
  server.setTime('2027-03-02T00:00:00-08:00');
  await expect(order({ requestedDate: '2027-03-01' })).rejects.toThrow('in the past');
});

test("an edit requotes the job and is logged, and one from before someone else's is refused", async () => {
  const { admin, order } = await stockedHauler(server);
  const { id, version } = await order();
  await admin.call(ordersApi.update, { id, version, serviceType: 'pickup' });
  await expect(admin.call(ordersApi.update, { id, version, notes: 'x' })).rejects.toMatchObject({
    code: 'changed',
  });
  expect((await admin.call(auditApi.list, { recordId: id })).items).toMatchObject([
    {
      byName: 'Test Admin',
      changes: [
        { field: 'Job', from: 'Swap 20 yd', to: 'Pickup 20 yd' },
        { field: 'Quoted price', from: '$350.00', to: '$300.00' },
      ],
    },
  ]);
});

test('a new date takes an order off its truck, and a new window does not', async () => {
  const { admin, assigned, today, truck } = await stockedHauler(server);
  const { id } = await assigned();
  expect(await admin.call(ordersApi.update, { id, window: 'pm' })).toMatchObject({ truckId: truck.id });
  const moved = await admin.call(ordersApi.update, { id, requestedDate: addDays(today(), 1) });
  expect(moved).toMatchObject({ status: 'scheduled', truckId: null, window: 'pm' });
});

test("a delivery's rental is cancelled and rebooked with it", async () => {
  const { admin, order, today } = await stockedHauler(server);
  const { id, rentalId } = await order(JOB);
  await admin.call(ordersApi.cancel, { id });
  expect(await admin.call(rentalsApi.get, { id: rentalId })).toMatchObject({ status: 'cancelled' });
  await admin.call(ordersApi.schedule, { orderIds: [id], requestedDate: today() });
  expect(await admin.call(rentalsApi.get, { id: rentalId })).toMatchObject({ status: 'booked' });
});

test('only an unassigned order with no work on record can be deleted', async () => {
  const { admin, order, assigned, today } = await stockedHauler(server);
  const fresh = await order(JOB);
  await admin.call(ordersApi.remove, { id: fresh.id });
  await expect(admin.call(ordersApi.get, { id: fresh.id })).rejects.toMatchObject({ status: 404 });

  const { id } = await assigned();
  await expect(admin.call(ordersApi.remove, { id })).rejects.toThrow('Only an unassigned order');
  await admin.call(stopsApi.fail, { id, failReason: 'Locked gate' });
  await admin.call(ordersApi.schedule, { orderIds: [id], requestedDate: today() });
  await expect(admin.call(ordersApi.remove, { id })).rejects.toThrow('Cancel it instead');
});

test('the list narrows by each filter, and pages without a gap', async () => {
  const { admin, order, assigned, addCustomer, truck, today } = await stockedHauler(server);
  const other = await addCustomer('Other');
  const tomorrow = addDays(today(), 1);
  await order({ requestedDate: tomorrow });
  await assigned(JOB);
  await order({ siteId: other.site.id });
  const numbers = async (filter) =>
    (await admin.call(ordersApi.list, filter)).items.map(({ number }) => number);

  expect(await numbers({})).toEqual([1001, 1003, 1002]);
  expect(await numbers({ status: ['requested'], to: today() })).toEqual([1003]);
  expect(await numbers({ customerId: other.customer.id })).toEqual([1003]);
  expect(await numbers({ truckId: truck.id })).toEqual([1002]);
  expect(await numbers({ serviceType: 'swap', from: tomorrow })).toEqual([1001]);
  const { nextCursor: cursor } = await admin.call(ordersApi.list, { limit: 2 });
  expect(await numbers({ cursor })).toEqual([1002]);
});
