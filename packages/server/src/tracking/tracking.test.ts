import { ordersApi } from '@haulyard/core/orders/api';
import { stopsApi } from '@haulyard/core/stops/api';
import { trackingApi } from '@haulyard/core/tracking/api';
import { at, northOfSite, pingAt, setStatus } from '../fleet/testing/drive';
import { eventually } from '../testing/eventually';
import { anonymous, stockedHauler } from '../testing/hauler';
import { serverForFile } from '../testing/server';
import { listenAs } from '../testing/socket';

const server = serverForFile();
const INACTIVE = { status: 404, message: 'This tracking link is no longer active' };
const open = (slug: string) => anonymous(server)(trackingApi.open, { slug });

async function underWay() {
  const hauler = await stockedHauler(server);
  const { id } = await setStatus(server, await hauler.assigned(), 'enRoute');
  await pingAt(server, hauler, '09:00', northOfSite(1500));
  await server.runJobs();
  return { hauler, id, slug: (await hauler.admin.call(trackingApi.link, { id })).link.slug };
}

test('a link shows the truck and its ETA, and no ETA once the position is stale', async () => {
  const { slug } = await underWay();
  expect(slug).toHaveLength(22);
  expect(await open(slug)).toMatchObject({
    status: 'enRoute',
    truck: northOfSite(1500),
    eta: { at: expect.any(String) },
  });
  server.setTime(at('09:10'));
  expect(await open(slug)).toMatchObject({ truck: { recordedAt: at('09:00') }, eta: null });
});

test('after its order ends, a link shows the result and no coordinates, for 24 hours', async () => {
  const { hauler, id, slug } = await underWay();
  server.setTime(at('10:00'));
  await hauler.admin.call(stopsApi.complete, { id, ticket: null });
  await setStatus(server, await hauler.assigned(), 'enRoute');
  await pingAt(server, hauler, '10:30', northOfSite(3000));
  const shown = await open(slug);
  expect(shown.status).toBe('completed');
  expect(JSON.stringify(shown)).not.toMatch(/"lat"|"lon"|-89\./);

  server.setTime('2027-03-02T09:59-06:00');
  expect((await open(slug)).status).toBe('completed');
  server.setTime('2027-03-02T10:00-06:00');
  await expect(open(slug)).rejects.toMatchObject(INACTIVE);
});

test('a revoked link stays dead when a new one is sent, and none is sent for a cancelled order', async () => {
  const { hauler, id, slug } = await underWay();
  const { call } = hauler.admin;
  expect((await call(trackingApi.resend, { id })).slug).toBe(slug);
  await call(trackingApi.revoke, { id });
  const renewed = await call(trackingApi.resend, { id });
  expect(renewed.mail.recipients).toEqual([hauler.customer.billingEmail]);
  await expect(open(slug)).rejects.toMatchObject(INACTIVE);

  await call(ordersApi.cancel, { id });
  expect(await open(renewed.slug)).toMatchObject({ status: 'cancelled', truck: null });
  await expect(call(trackingApi.resend, { id })).rejects.toMatchObject({ status: 409 });
});

test('a customer hears where a truck is only while it is under way to them', async () => {
  const hauler = await stockedHauler(server);
  const customer = await hauler.addUser('customer', { customerId: hauler.customer.id });
  const order = await hauler.assigned();
  const { hints } = await listenAs(server, customer);
  await pingAt(server, hauler, '09:00', northOfSite(2000));
  expect(await customer.call(trackingApi.active, {})).toEqual([]);

  server.setTime(at('09:30'));
  await setStatus(server, order, 'enRoute');
  await pingAt(server, hauler, '09:15', northOfSite(1800));
  await pingAt(server, hauler, '09:31', northOfSite(1500));
  const heard = () => hints.filter(({ topic }) => topic === 'fleet').flatMap(({ data }) => data);
  await eventually(() => expect(heard()).toMatchObject([{ recordedAt: at('09:31') }]));
});
