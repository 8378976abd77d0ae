import { randomUUID } from 'node:crypto';
import { addDays } from '@haulyard/core/calendar/dates';
import { driverApi, stopCommands } from '@haulyard/core/driver/api';
import type { Day } from '@haulyard/core/driver/day';
import { overlay } from '@haulyard/core/driver/overlay';
import { openShift, secondsOnShift } from '@haulyard/core/driver/shifts';
import { stockedHauler } from '../testing/hauler';
import { serverForFile, TEST_START } from '../testing/server';
import { officeView, TICKET } from './testing/outcomes';
import { phone } from './testing/phone';

const server = serverForFile();
const at = TEST_START;

test("a driver gets today's own stops in order, with the yard and facility between them, and no price", async () => {
  const hauler = await stockedHauler(server);
  const stops = [
    await hauler.assigned({ facilityId: hauler.facility.id }),
    await hauler.assigned({ serviceType: 'delivery' }),
  ];
  await hauler.assigned({ requestedDate: addDays(hauler.today(), 1) });
  await hauler.order();

  const day = await hauler.driver.call(driverApi.day, {});
  expect(day.stops.map(({ id }) => id)).toEqual(stops.map(({ id }) => id));
  expect(day.legs.map(({ kind }) => kind)).toEqual(['yard', 'site', 'facility', 'site', 'yard']);
  expect(JSON.stringify([day, await hauler.driver.call(driverApi.choices, {})])).not.toMatch(
    /price|rate|overage/i,
  );
  expect((await (await hauler.addUser('driver')).call(driverApi.day, {})).stops).toEqual([]);
});

test('a load is listed on later days too, until it has its ticket', async () => {
  const hauler = await stockedHauler(server);
  const { call } = hauler.driver;
  const { id } = await hauler.assigned();
  await call(stopCommands.complete, { id, at, collectedCode: '2017' });
  server.setTime('2027-03-04T15:00:00Z');
  expect(await call(driverApi.day, {})).toMatchObject({ stops: [], loads: [{ id, collectedCode: '2017' }] });

  const weigh = (net: string, unit: 'lb' | 'shortTon', confirmed = false) =>
    call(stopCommands.ticket, { id, at, ticket: { net, unit, confirmed } });
  await expect(weigh('3.2', 'lb')).rejects.toThrow('Did you mean 3.2 tons?');
  await expect(weigh('22', 'shortTon')).rejects.toThrow('very heavy');
  await weigh('22', 'shortTon', true);
  expect((await call(driverApi.day, {})).loads).toEqual([]);
});

test('after each step, the day that the phone shows offline is the day that the server comes to', async () => {
  const hauler = await stockedHauler(server);
  const { call } = hauler.driver;
  const [a, b, c] = [
    await hauler.assigned(),
    await hauler.assigned({ serviceType: 'delivery' }),
    await hauler.assigned(),
  ];
  const morning = await call(driverApi.day, {});
  const outbox = phone().startApp(call);
  const gist = ({ stops, loads }: Day) => [
    stops.map(({ id, status }) => [id, status]),
    loads.map(({ id }) => id),
  ];
  const steps = [
    ['start', b],
    ['start', a],
    ['arrive', a],
    ['complete', a],
    ['fail', b],
    ['ticket', a],
    ['start', b],
    ['skip', c],
    ['complete', b],
  ] as const;
  const details = {
    fail: { failReason: 'Locked gate' },
    skip: { reason: 'Out of time' },
    ticket: { ticket: TICKET },
  };

  for (const [step, { id }] of steps) {
    await outbox.add(
      stopCommands[step],
      { id, at, ...details[step as keyof typeof details] },
      { lane: id, label: step },
    );
    const shown = overlay(morning, await outbox.load());
    await outbox.flush();
    expect(gist(shown)).toEqual(gist(await call(driverApi.day, {})));
  }
  expect((await officeView(hauler, b.id)).results.map(({ outcome }) => outcome).sort()).toEqual([
    'completed',
    'failed',
  ]);
  expect((await officeView(hauler, c.id)).events.at(-1)).toMatchObject({
    to: 'scheduled',
    reason: 'Skipped: Out of time',
  });
});

test("a driver who takes over a truck gets its stops for that day, and ends its last driver's shift", async () => {
  const hauler = await stockedHauler(server);
  const { id } = await hauler.assigned();
  await hauler.driver.call(driverApi.startShift, { id: randomUUID(), truckId: hauler.truck.id, at });
  const relief = await hauler.addUser('driver');
  await relief.call(driverApi.startShift, { id: randomUUID(), truckId: hauler.truck.id, at, takeOver: true });
  expect(await relief.call(driverApi.day, {})).toMatchObject({
    stops: [{ id }],
    shifts: [{ endedAt: null }],
  });
  expect(await hauler.driver.call(driverApi.day, {})).toMatchObject({ stops: [], shifts: [{ endedAt: at }] });

  server.setTime('2027-03-02T15:00:00Z');
  expect((await relief.call(driverApi.day, {})).trucks).toMatchObject([{ driverId: hauler.driver.id }]);
});

test('a shift that was never ended is over after 16 hours', async () => {
  const { driver, truck } = await stockedHauler(server);
  await driver.call(driverApi.startShift, { id: randomUUID(), truckId: truck.id, at });
  const { shifts } = await driver.call(driverApi.day, {});
  const hour = (hours: number) => new Date(Date.parse(at) + hours * 3_600_000);
  expect([15, 17].map((hours) => Boolean(openShift(shifts, hour(hours))))).toEqual([true, false]);
  expect(secondsOnShift(shifts, hour(-1), hour(30))).toBe(16 * 3600);
});
