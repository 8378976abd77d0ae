import { usersApi } from '@haulyard/core/accounts/users-api';
import { CLOSE_UNAUTHORIZED } from '@haulyard/core/contract/realtime';
import { eventually } from '../testing/eventually';
import { emptyHauler, stockedHauler } from '../testing/hauler';
import { serverForFile, startTestServer } from '../testing/server';
import { listenAs } from '../testing/socket';

const server = serverForFile();
const hears = ({ hints }, id) => eventually(() => expect(hints).toContainEqual({ topic: 'orders', id }));

test("an order's change reaches the office, its driver and its customer, and nobody else", async () => {
  const hauler = await stockedHauler(server);
  const other = await hauler.addCustomer('Other Builders');
  const listening = (people) => Promise.all(people.map((person) => listenAs(server, person)));
  const told = await listening([
    hauler.admin,
    hauler.driver,
    await hauler.addUser('customer', { customerId: hauler.customer.id }),
  ]);
  const untold = await listening([
    await hauler.addUser('driver'),
    await hauler.addUser('customer', { customerId: other.customer.id }),
    (await emptyHauler(server)).admin,
  ]);
  const { id } = await hauler.assigned();
  // The second order's hints follow the first's, so by then any stray one has arrived.
  const later = await hauler.assigned();
  for (const listener of told) await Promise.all([hears(listener, id), hears(listener, later.id)]);
  expect(untold.flatMap(({ hints }) => hints).filter(({ topic }) => topic === 'orders')).toEqual([]);
});

test('hints cross to another process on the same database', async () => {
  const hauler = await stockedHauler(server);
  const second = await startTestServer(server.services.config.variables);
  try {
    const listener = await listenAs(second, hauler.admin);
    await hears(listener, (await hauler.order()).id);
  } finally {
    await second.stop();
  }
});

test("a wrong token, another site's page and a deactivated user are dropped", async () => {
  const { admin, addUser } = await emptyHauler(server);
  expect(await (await listenAs(server, { tokens: { accessToken: 'wrong' } })).closed).toBe(
    CLOSE_UNAUTHORIZED,
  );
  await expect(listenAs(server, admin, 'https://elsewhere.example.test')).rejects.toThrow('403');
  const driver = await addUser('driver');
  const { closed } = await listenAs(server, driver, server.url);
  await admin.call(usersApi.update, { id: driver.id, active: false });
  expect(await closed).toBe(CLOSE_UNAUTHORIZED);
});
