import { randomUUID } from 'node:crypto';
import { alertsApi } from '@haulyard/core/alerts/api';
import { customersApi } from '@haulyard/core/customers/api';
import { messagesApi } from '@haulyard/core/messages/api';
import { ordersApi } from '@haulyard/core/orders/api';
import { pricesApi } from '@haulyard/core/prices/api';
import { haulerWithBooks } from '../billing/testing/books';
import { priceRow, QUARRY_ROAD } from '../testing/hauler';
import { serverForFile } from '../testing/server';

const server = serverForFile();

test('a customer is found by any words of their name, or by a phone number however it is written', async () => {
  const { call } = await haulerWithBooks(server);
  await call(customersApi.create, { name: "O'Hara & Sons 100%", phone: '(217) 555-0142' });
  const found = async (q: string) => (await call(customersApi.list, { q })).items.map(({ name }) => name);
  for (const q of ["sons o'hara", '2175550142', '217-555-0142', '217.555.0142', 'OHARA'])
    expect(await found(q)).toEqual(["O'Hara & Sons 100%"]);
  expect(await found('%')).toEqual([]);
});

test('of two edits from one version, one is saved and the other is told', async () => {
  const { call, customerId: id } = await haulerWithBooks(server);
  const edits = await Promise.allSettled(
    ['A', 'B'].map((notes) => call(customersApi.update, { id, version: 1, notes })),
  );
  const { notes } = await call(customersApi.get, { id });
  expect(edits[notes === 'A' ? 1 : 0]).toMatchObject({ status: 'rejected', reason: { code: 'changed' } });
});

test('an unused customer is deleted; one with an invoice is only archived, once nothing is out', async () => {
  const { call, customerId: id, site, addCustomer, completed, order } = await haulerWithBooks(server);
  await call(customersApi.remove, { id: (await addCustomer('Typo')).customer.id });
  await completed({ serviceType: 'delivery' });
  await expect(call(customersApi.remove, { id })).rejects.toMatchObject({ code: 'inUse' });
  await expect(call(customersApi.removeSite, { id: site.id })).rejects.toMatchObject({ code: 'inUse' });
  await expect(call(customersApi.update, { id, archived: true })).rejects.toThrow('still has a 20 yd');

  await completed({ serviceType: 'pickup', tons: '1' });
  await call(customersApi.update, { id, archived: true });
  expect((await call(customersApi.list, {})).items).toEqual([]);
  await expect(order()).rejects.toThrow('archived');
});

test("a merge moves the duplicate's sites, orders, money, messages and users, and the kept price wins", async () => {
  const {
    call,
    customerId: id,
    addCustomer,
    addUser,
    completed,
    issued,
    balance,
  } = await haulerWithBooks(server);
  const {
    customer: { id: duplicateId },
    site,
  } = await addCustomer('ACME Roofing Inc');
  const user = await addUser('customer', { customerId: duplicateId });
  await call(customersApi.update, { id: duplicateId, phone: '217-555-0142', creditHold: true });
  await call(pricesApi.save, { customerId: id, rows: [priceRow({ serviceType: 'swap', price: 100 })] });
  await call(pricesApi.save, {
    customerId: duplicateId,
    rows: [priceRow({ serviceType: 'swap', price: 200 }), priceRow({ serviceType: 'pickup', price: 300 })],
  });
  const order = await completed({ siteId: site.id, serviceType: 'delivery' });
  for (const customerId of [id, duplicateId]) {
    await issued(5000, { customerId });
    await call(messagesApi.send, { id: randomUUID(), kind: 'customer', customerId, body: 'Hello' });
  }
  const owed = (await balance(id)) + (await balance(duplicateId));

  await call(customersApi.merge, { id, duplicateId });
  expect((await call(customersApi.list, {})).items).toMatchObject([
    { id, phone: '217-555-0142', creditHold: true, siteCount: 2, containersOut: 1 },
  ]);
  expect((await call(pricesApi.list, { customerId: id })).map(({ price }) => price)).toEqual([300, 100]);
  expect(await balance(id)).toBe(owed);
  expect((await user.call(ordersApi.list, {})).items).toMatchObject([{ id: order.id, customerId: id }]);
  expect((await user.call(messagesApi.list, { kind: 'customer', customerId: id })).items).toHaveLength(2);
  await expect(call(customersApi.merge, { id, duplicateId: id })).rejects.toThrow('another customer');
});

test("a customer's own price beats the company's price for a material, and a rental keeps what it was booked at", async () => {
  const { call, customerId, order, addCustomer } = await haulerWithBooks(server);
  const other = await addCustomer('Other');
  await call(pricesApi.saveOne, priceRow({ serviceType: 'swap', material: 'Concrete', price: 50_000 }));
  await call(pricesApi.saveOne, { ...priceRow({ serviceType: 'swap', price: 30_000 }), customerId });
  expect((await order({ siteId: other.site.id, material: 'Concrete' })).quote?.price).toBe(50_000);
  expect((await order({ material: 'Concrete' })).quote?.price).toBe(30_000);

  await order({ serviceType: 'delivery' });
  const rise = { ...priceRow({ serviceType: 'swap', price: 99_900 }), customerId };
  await expect(call(pricesApi.saveOne, { ...rise, version: null })).rejects.toThrow('already has a price');
  await call(pricesApi.saveOne, { ...rise, version: 1 });
  expect((await order()).quote?.price).toBe(30_000);
});

test('the office is alerted to a site that a customer adds or moves, and not to its own', async () => {
  const { call, customerId, addUser } = await haulerWithBooks(server);
  const contractor = await addUser('customer', { customerId });
  const alerts = async () => (await call(alertsApi.list, {})).items;
  const { id, version } = await contractor.call(customersApi.addSite, { customerId, ...QUARRY_ROAD });
  expect(await alerts()).toMatchObject([
    { title: 'Acme Roofing asks for a new site', detail: '120 Quarry Rd, Springfield, 1.3 mi from the yard' },
  ]);
  await contractor.call(customersApi.updateSite, { id, version, address: 'Lot 14', lat: 40.79, lon: -89.66 });
  expect(await alerts()).toMatchObject([{ detail: expect.stringContaining('Lot 14, 69') }]);
  await call(customersApi.removeSite, { id });
  expect(await alerts()).toEqual([]);
});
