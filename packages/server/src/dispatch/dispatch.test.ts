import { randomUUID } from 'node:crypto';
import { addDays } from '@haulyard/core/calendar/dates';
import { dispatchApi } from '@haulyard/core/dispatch/api';
import { remaining } from '@haulyard/core/dispatch/board';
import { changesFor } from '@haulyard/core/dispatch/moves';
import { lateOn } from '@haulyard/core/dispatch/problems';
import { driverApi } from '@haulyard/core/driver/api';
import { stopsApi } from '@haulyard/core/stops/api';
import { trucksApi } from '@haulyard/core/trucks/api';
import { readPdf } from '../pdf/testing/read-pdf';
import { stockedHauler } from '../testing/hauler';
import { serverForFile } from '../testing/server';

const server = serverForFile();

async function office(stops = 0) {
  const hauler = await stockedHauler(server);
  const { call } = hauler.admin;
  const spare = await call(trucksApi.create, { name: 'Truck 8', sizes: [20] });
  const ids: string[] = [];
  while (ids.length < stops) ids.push((await hauler.assigned()).id);
  const board = (date = hauler.today()) => call(dispatchApi.board, { date });
  const move = (seen, moved, truckId, beforeId = null) =>
    call(dispatchApi.setRoutes, { date: seen.date, routes: changesFor(seen, moved, { truckId, beforeId }) });
  return { ...hauler, call, spare, ids, board, move };
}

test("one move hands a sick driver's remaining stops to another truck, in the same order everywhere", async () => {
  const { call, ids, board, move, spare, addUser, driver, today } = await office(7);
  const relief = await addUser('driver', { truckId: spare.id });
  for (const id of ids.slice(0, 2)) await call(stopsApi.complete, { id });
  await move(await board(), ids.slice(2), spare.id);

  const { lanes } = await board();
  expect(lanes.map(({ stops }) => stops.map(({ id }) => id))).toEqual([ids.slice(0, 2), ids.slice(2)]);
  expect(remaining((await relief.call(driverApi.day, {})).stops)).toEqual(ids.slice(2));
  expect(remaining((await driver.call(driverApi.day, {})).stops)).toEqual([]);
  const sheet = await call(dispatchApi.routeSheet, { date: today(), truckId: spare.id });
  const text = String(await readPdf(Buffer.from(await sheet.arrayBuffer())));
  expect(text.match(/Order \d+/g)).toEqual(lanes[1].stops.map(({ number }) => `Order ${number}`));
  expect(text).not.toContain('$');
});

test('when two dispatchers reorder one truck at once, one wins and the other is told', async () => {
  const { ids, board, move, truck } = await office(3);
  const [a, b, c] = ids;
  const seen = await board();
  const outcomes = await Promise.allSettled([move(seen, [c], truck.id, a), move(seen, [a], truck.id)]);

  expect(outcomes.filter(({ status }) => status === 'rejected')).toMatchObject([
    { reason: { code: 'changed' } },
  ]);
  const winner = outcomes[0].status === 'fulfilled' ? [c, a, b] : [b, c, a];
  expect(remaining((await board()).lanes[0].stops)).toEqual(winner);
});

test('an order that two dispatchers put on different trucks ends up on one', async () => {
  const { order, board, move, truck, spare } = await office();
  const { id } = await order();
  const seen = await board();
  await move(seen, [id], truck.id);
  await expect(move(seen, [id], spare.id)).rejects.toMatchObject({ code: 'changed' });
  expect((await board()).lanes.map(({ stops }) => stops.length)).toEqual([1, 0]);
});

test("a driver's progress is no conflict, unless the stop that ended is the one being moved", async () => {
  const { call, ids, board, move, truck, spare } = await office(3);
  const [a, b, c] = ids;
  const seen = await board();
  await call(stopsApi.fail, { id: a, failReason: 'Locked gate' });
  await expect(move(seen, [a], spare.id)).rejects.toMatchObject({ code: 'changed' });
  await move(seen, [c], truck.id, b);
  expect((await board()).lanes[0].stops).toMatchObject([{ id: a, status: 'failed' }, { id: c }, { id: b }]);
});

test('a move that a truck cannot carry changes nothing', async () => {
  const { order, ids, board, move, spare } = await office(1);
  const large = await order({ size: 30 });
  const before = await board();
  await expect(move(before, [...ids, large.id], spare.id)).rejects.toThrow("Truck 8 can't carry a 30 yd");
  expect(await board()).toEqual(before);
});

test("yesterday's open and failed stops are leftovers, and move to today when given a truck", async () => {
  const { call, ids, board, move, spare, today } = await office(3);
  await call(stopsApi.complete, { id: ids[0] });
  await call(stopsApi.fail, { id: ids[1], failReason: 'Locked gate' });
  const yesterday = await board();
  server.setTime('2027-03-02T15:00:00Z');
  await expect(move(yesterday, [ids[2]], spare.id)).rejects.toThrow('That day is over');

  const seen = await board();
  expect(seen.leftovers.map(({ id }) => id)).toEqual(ids.slice(1));
  await move(seen, ids.slice(1), spare.id);
  const moved = { status: 'assigned', requestedDate: today() };
  expect(await board()).toMatchObject({ leftovers: [], lanes: [{ stops: [] }, { stops: [moved, moved] }] });
});

test('a driver named for a day leaves their own truck for that day alone', async () => {
  const { call, board, spare, driver, today } = await office();
  await call(dispatchApi.setDriver, { date: today(), truckId: spare.id, driverId: driver.id });
  expect((await board()).lanes.map(({ driverId }) => driverId)).toEqual([null, driver.id]);
  expect((await board(addDays(today(), 1))).lanes.map(({ driverId }) => driverId)).toEqual([driver.id, null]);
});

test('a stop is late once its window has closed, or will have by its ETA', async () => {
  const { assigned, board, today } = await office();
  await assigned({ window: 'am' });
  const [stop] = (await board()).lanes[0].stops;
  const lateAt = (time, change = {}) =>
    lateOn(today(), 'America/Chicago', new Date(`2027-03-01T${time}-06:00`))({ ...stop, ...change });
  expect([lateAt('11:59'), lateAt('12:00'), lateAt('12:00', { window: 'pm' })]).toEqual([false, true, false]);
  expect(lateAt('11:00', { etaAt: '2027-03-01T18:10:00Z' })).toBe(true);
  expect(lateAt('12:05', { arrivedAt: '2027-03-01T17:55:00Z' })).toBe(false);
});

test('a route is traced along roads', async () => {
  const { call, truck } = await office();
  const { legs } = await call(dispatchApi.road, {
    truckId: truck.id,
    lats: [39.79, 39.8],
    lons: [-89.66, -89.64],
  });
  expect(legs).toMatchObject([{ byRoad: true }]);
  expect(legs[0].line.length).toBeGreaterThan(2);
});

test("a truck's new usual driver ends the shift of its last, whose phone is no longer the truck", async () => {
  const { admin, driver, truck, addUser } = await stockedHauler(server);
  const at = server.services.clock.now().toISOString();
  await driver.call(driverApi.startShift, { id: randomUUID(), truckId: truck.id, at });
  await admin.call(trucksApi.update, { id: truck.id, driverId: (await addUser('driver')).id });
  expect((await driver.call(driverApi.day, {})).shifts).toMatchObject([{ endedAt: at }]);
});
