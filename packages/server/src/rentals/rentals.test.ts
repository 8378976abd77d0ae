import { companyApi } from '@haulyard/core/company/api';
import { containersApi } from '@haulyard/core/containers/api';
import { ordersApi } from '@haulyard/core/orders/api';
import { pricesApi } from '@haulyard/core/prices/api';
import { rentalsApi } from '@haulyard/core/rentals/api';
import { stopsApi } from '@haulyard/core/stops/api';
import { priceRow, stockedHauler } from '../testing/hauler';
import { serverForFile } from '../testing/server';

const server = serverForFile();

const ALREADY_OUT = {
  size: 20,
  material: 'Mixed waste',
  startedOn: '2027-02-20',
  includedDays: 7,
  dailyRent: 1500,
};

async function withRentalOut() {
  const hauler = await stockedHauler(server);
  const row = priceRow({ serviceType: 'delivery', price: 40_000, includedDays: 7, dailyRent: 1500 });
  await hauler.admin.call(pricesApi.save, { rows: [row] });
  const { rentalId } = await hauler.completed({ serviceType: 'delivery' });
  return { ...hauler, call: hauler.admin.call, id: rentalId! };
}

test('a rental counts its days from the drop, and is overdue past those included until a pickup is booked', async () => {
  const { call, order, id } = await withRentalOut();
  server.setTime('2027-03-09T05:00:00Z');
  expect(await call(rentalsApi.get, { id })).toMatchObject({ daysOut: 7, daysLeft: 0, overdue: false });

  server.setTime('2027-03-10T15:00:00Z');
  expect((await call(rentalsApi.list, { overdue: true })).items).toMatchObject([
    { id, daysOut: 9, daysLeft: -2 },
  ]);
  expect(await call(rentalsApi.counts, {})).toEqual({ active: 1, overdue: 1, booked: 0 });

  await order({ serviceType: 'pickup' });
  expect((await call(rentalsApi.list, {})).items).toMatchObject([
    { overdue: false, openOrders: [{ serviceType: 'pickup' }] },
  ]);
});

test("a rental is found by its customer's or its site's words", async () => {
  const { call } = await withRentalOut();
  const found = async (q: string) => (await call(rentalsApi.list, { q })).items.length;
  expect(await Promise.all(['roof', '120 quarry', 'mill'].map(found))).toEqual([1, 1, 0]);
});

test('a customer lists only their own rentals', async () => {
  const { addCustomer, addUser, customer, id } = await withRentalOut();
  const own = await addUser('customer', { customerId: customer.id });
  const other = await addUser('customer', { customerId: (await addCustomer('Other')).customer.id });
  expect((await own.call(rentalsApi.list, {})).items).toMatchObject([{ id, daysLeft: 7 }]);
  expect((await other.call(rentalsApi.list, {})).items).toEqual([]);
});

test('a rental can be extended until it ends, but not from a stale version', async () => {
  const { call, completed, id } = await withRentalOut();
  await call(rentalsApi.update, { id, version: 1, includedDays: 14 });
  await expect(call(rentalsApi.update, { id, version: 1, includedDays: 3 })).rejects.toMatchObject({
    code: 'changed',
  });
  expect(await call(rentalsApi.get, { id })).toMatchObject({ daysLeft: 14 });

  await completed({ serviceType: 'pickup', tons: '1' });
  await expect(call(rentalsApi.update, { id, includedDays: 30 })).rejects.toThrow('has ended');
  expect((await call(rentalsApi.list, { status: 'ended' })).items).toMatchObject([
    { includedDays: 14, daysLeft: null },
  ]);
});

test('a container is taken from the day of its delivery until the day after its pickup', async () => {
  const { call, order } = await withRentalOut();
  await order({ serviceType: 'pickup', requestedDate: '2027-03-05' });
  await order({ serviceType: 'delivery', requestedDate: '2027-03-03' });
  const free = async (date: string) =>
    (await call(containersApi.availability, { date })).map((size) => size.free);

  expect(await free('2027-03-02')).toEqual([2, null]);
  expect(await free('2027-03-03')).toEqual([1, null]);
  expect(await free('2027-03-05')).toEqual([1, null]);
  expect(await free('2027-03-06')).toEqual([2, null]);

  await call(companyApi.update, { numbersContainers: false });
  await call(containersApi.setOwned, {
    counts: [
      { size: 20, owned: 1 },
      { size: 30, owned: 4 },
    ],
  });
  expect(await free('2027-03-03')).toEqual([-1, 4]);
});

test("a container's orders keep their turn: delivery, swap, pickup", async () => {
  const { admin, order } = await stockedHauler(server);
  const { id, rentalId } = await order({ serviceType: 'delivery', requestedDate: '2027-03-03' });
  await expect(order({ rentalId, requestedDate: '2027-03-02' })).rejects.toThrow(
    "earlier than the container's delivery on Mar 3, 2027",
  );
  const pickup = await order({ serviceType: 'pickup', requestedDate: '2027-03-05' });
  const requestedDate = '2027-03-06';
  const tooLate = "later than the container's pickup on Mar 5, 2027";
  await expect(order({ rentalId, requestedDate })).rejects.toThrow(tooLate);
  await expect(admin.call(ordersApi.update, { id, requestedDate })).rejects.toThrow(tooLate);
  await expect(admin.call(ordersApi.schedule, { orderIds: [id], requestedDate })).rejects.toThrow(tooLate);
  await admin.call(ordersApi.schedule, { orderIds: [id, pickup.id], requestedDate });
});

test("picking up a container that is not on record leaves a later delivery's rental alone", async () => {
  const { admin, order, completed } = await stockedHauler(server);
  const { rentalId } = await order({ serviceType: 'delivery', requestedDate: '2027-03-03' });
  await completed({ serviceType: 'pickup', tons: '1' });
  expect(await admin.call(rentalsApi.get, { id: rentalId })).toMatchObject({ status: 'booked' });
});

test('a cancelled delivery takes its pickup with it, and an early pickup the swap booked after it', async () => {
  const { call, order, completed } = await withRentalOut();
  const swap = await order({ requestedDate: '2027-03-04' });
  await completed({ serviceType: 'pickup', tons: '1' });
  const delivery = await order({ serviceType: 'delivery' });
  const pickup = await order({ serviceType: 'pickup', requestedDate: '2027-03-05' });
  await call(ordersApi.cancel, { id: delivery.id });

  const lastEvent = async ({ id }) => (await call(ordersApi.get, { id })).events.at(-1);
  expect(await lastEvent(swap)).toMatchObject({ to: 'cancelled', reason: 'Its container was picked up' });
  expect(await lastEvent(pickup)).toMatchObject({ to: 'cancelled', reason: 'Its delivery was cancelled' });
});

test('a pickup that was booked before its rental was recorded ends it', async () => {
  const { admin, order, site } = await stockedHauler(server);
  const pickup = await order({ serviceType: 'pickup' });
  const { id } = await admin.call(rentalsApi.addExisting, { ...ALREADY_OUT, siteId: site.id });
  await admin.call(stopsApi.complete, { id: pickup.id });
  expect(await admin.call(rentalsApi.get, { id })).toMatchObject({ status: 'ended' });
});

test("when the driver takes a site's other container, the rental that goes on has the one left", async () => {
  const { admin, order } = await stockedHauler(server);
  for (const droppedCode of ['2017', '2041'])
    await admin.call(stopsApi.complete, { id: (await order({ serviceType: 'delivery' })).id, droppedCode });
  const { items } = await admin.call(rentalsApi.list, { q: '2017' });
  const { id } = await order({ serviceType: 'pickup', rentalId: items[0].id });
  await admin.call(stopsApi.complete, { id, collectedCode: '2041' });
  expect((await admin.call(rentalsApi.list, {})).items).toMatchObject([{ containerCode: '2017' }]);
});

test("a delivery's new material brings its own rent", async () => {
  const { admin, order } = await stockedHauler(server);
  const rent = { includedDays: 3, dailyRent: 2500 };
  await admin.call(pricesApi.save, {
    rows: [priceRow({ serviceType: 'delivery', material: 'Concrete', price: 50_000, ...rent })],
  });
  const { id, rentalId } = await order({ serviceType: 'delivery' });
  await admin.call(ordersApi.update, { id, material: 'Concrete' });
  expect(await admin.call(rentalsApi.get, { id: rentalId })).toMatchObject(rent);
});

test('a container can join a rental that is already out, unless it still stands on another', async () => {
  const { admin, order, addCustomer } = await stockedHauler(server);
  await admin.call(stopsApi.complete, {
    id: (await order({ serviceType: 'delivery' })).id,
    droppedCode: '2017',
  });
  const [{ containerId }] = (await admin.call(rentalsApi.list, {})).items;
  const siteId = (await addCustomer('Other')).site.id;
  const record = () => admin.call(rentalsApi.addExisting, { ...ALREADY_OUT, siteId, containerId });
  await expect(record()).rejects.toThrow('already out on another rental');

  await admin.call(stopsApi.complete, {
    id: (await order({ serviceType: 'pickup', siteId })).id,
    collectedCode: '2017',
  });
  await record();
  expect((await admin.call(rentalsApi.list, { q: '2017' })).items).toMatchObject([{ siteId }]);
});
