import { customersApi } from '@haulyard/core/customers/api';
import { dispatchApi } from '@haulyard/core/dispatch/api';
import { driverApi } from '@haulyard/core/driver/api';
import { fleetApi } from '@haulyard/core/fleet/api';
import { ordersApi } from '@haulyard/core/orders/api';
import { type Hauler, stockedHauler } from '../../testing/hauler';
import { serverForFile } from '../../testing/server';
import { expirePings } from '../history';
import { at, northOfSite, pingAt, setStatus } from '../testing/drive';
import { markerOf } from '../testing/sources';

const server = serverForFile();

const ping = (time: string, meters: number) => ({ ...northOfSite(meters), recordedAt: at(time) });
const post = ({ driver, truck }: Hauler, pings: unknown[]) =>
  driver.call(fleetApi.postPings, { truckId: truck.id, pings: pings as never });
const trailOf = ({ admin, truck }: Hauler) =>
  admin.call(fleetApi.trail, { truckId: truck.id, date: '2027-03-01' });
const distancesOf = ({ truck }: Hauler) =>
  server.services.allCompanies
    .selectFrom('truckDistances')
    .select(['date', 'meters'])
    .where('truckId', '=', truck.id)
    .orderBy('date')
    .execute();

test('late pings leave the marker where it is, and take their place in the history', async () => {
  const hauler = await stockedHauler(server);
  await pingAt(server, hauler, '10:20', northOfSite(3000));
  expect(await post(hauler, [ping('10:06', 600), ping('10:05', 500)])).toEqual({ accepted: 2, dropped: {} });
  expect(await post(hauler, [ping('10:20', 3000), ping('10:07', 700), ping('10:07', 700)])).toEqual({
    accepted: 1,
    dropped: { repeat: 2 },
  });
  expect(await markerOf(hauler)).toMatchObject(ping('10:20', 3000));
  const { pings } = await trailOf(hauler);
  expect(pings.map(({ recordedAt }) => recordedAt)).toEqual(['10:05', '10:06', '10:07', '10:20'].map(at));
});

test('a ping dated 2037 is set aside with the other bad ones, and the rest of its batch moves the marker', async () => {
  const hauler = await stockedHauler(server);
  const good = ping('09:00', 100);
  const receipt = await post(hauler, [
    { ...good, recordedAt: '2037-03-01T15:00:00Z' },
    { ...good, lat: 91 },
    { ...good, lat: 'north' },
    null,
    good,
  ]);
  expect(receipt).toEqual({ accepted: 1, dropped: { future: 1, offTheEarth: 1, unreadable: 2 } });
  expect(await markerOf(hauler)).toMatchObject(good);
});

test('only the started stop arrives, after 60 s within 100 m, and once', async () => {
  const hauler = await stockedHauler(server);
  const beyond = { customerId: hauler.customer.id, address: 'Stop 4', ...northOfSite(2000) };
  const started = await hauler.assigned();
  const later = await hauler.assigned({ siteId: (await hauler.admin.call(customersApi.addSite, beyond)).id });
  await setStatus(server, started, 'enRoute');
  const get = ({ id }: { id: string }) => hauler.admin.call(ordersApi.get, { id });
  const drive = async (way: Record<string, number>) => {
    for (const [time, meters] of Object.entries(way)) await pingAt(server, hauler, time, northOfSite(meters));
  };

  await drive({
    '09:05:00': -50,
    '09:05:20': 90,
    '09:10:00': 2000,
    '09:11:30': 2000,
    '09:20:00': 40,
    '09:20:59': 30,
  });
  expect([(await get(started)).status, (await get(later)).status]).toEqual(['enRoute', 'assigned']);

  await drive({ '09:21:00': 30, '09:23:00': 30 });
  const { events, arrivedAt } = await get(started);
  expect(arrivedAt).toBe(at('09:20'));
  expect(events.filter(({ to }) => to === 'onSite')).toHaveLength(1);
});

test("a driver cannot move another driver's truck", async () => {
  const hauler = await stockedHauler(server);
  const driver = await hauler.addUser('driver');
  expect(await post({ ...hauler, driver }, [ping('09:00', 0)])).toEqual({
    accepted: 0,
    dropped: { otherDriver: 1 },
  });
  expect(await markerOf(hauler)).toBeUndefined();
});

test("a phone's backlog is taken for the hours of its driver's shift, after the truck has gone to another", async () => {
  const hauler = await stockedHauler(server);
  const { admin, driver, truck } = hauler;
  const id = crypto.randomUUID();
  await driver.call(driverApi.startShift, { id, truckId: truck.id, at: at('07:00') });
  await driver.call(driverApi.endShift, { id, at: at('08:00') });
  const relief = await hauler.addUser('driver');
  await admin.call(dispatchApi.setDriver, { date: hauler.today(), truckId: truck.id, driverId: relief.id });
  expect(await post(hauler, [ping('07:30', 0), ping('08:30', 500)])).toEqual({
    accepted: 1,
    dropped: { otherDriver: 1 },
  });
});

test("a day's distance follows the company's midnight, takes in a backlog, and outlives its pings", async () => {
  const hauler = await stockedHauler(server);
  const yesterday = (time: string, meters: number) => ({
    ...northOfSite(meters),
    recordedAt: `2027-02-28T${time}:00-06:00`,
  });
  await post(hauler, [
    yesterday('23:50', -500),
    yesterday('23:55', 0),
    ping('08:00', 0),
    ping('09:00', 1000),
  ]);
  await post(hauler, [ping('08:30', 5000)]);
  await server.runJobs();
  expect((await trailOf(hauler)).meters).toBeCloseTo(9000, -1);

  server.setTime('2027-05-29T15:00:00Z');
  await expirePings.run(server.services);
  expect((await trailOf(hauler)).pings).toHaveLength(3);
  server.setTime('2027-06-08T15:00:00Z');
  await expirePings.run(server.services);
  expect((await trailOf(hauler)).pings).toEqual([]);
  expect(await distancesOf(hauler)).toEqual([
    { date: '2027-02-28', meters: expect.closeTo(500, -1) },
    { date: '2027-03-01', meters: expect.closeTo(9000, -1) },
  ]);
});
