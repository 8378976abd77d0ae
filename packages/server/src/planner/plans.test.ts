import { dispatchApi } from '@haulyard/core/dispatch/api';
import { driverApi } from '@haulyard/core/driver/api';
import { ordersApi } from '@haulyard/core/orders/api';
import { plannerApi } from '@haulyard/core/planner/api';
import { orderIdsOf } from '@haulyard/core/planner/proposal';
import { at, pingAt, setStatus } from '../fleet/testing/drive';
import { emptyHauler } from '../testing/hauler';
import { serverForFile } from '../testing/server';
import { planningHauler } from './testing/planning';

const server = serverForFile();
const YARD = { lat: 39.79, lon: -89.66 };
afterEach(() => jest.restoreAllMocks());

/** One truck, with its stops in an order that sends it to the yard between each two. */
async function wastefulDay() {
  const hauler = await planningHauler(server);
  const ids = [];
  for (const size of [20, 30, 20, 30]) ids.push(await hauler.orderAt({ size }));
  await hauler.assign(ids);
  return { ...hauler, ids, start: (id) => setStatus(server, { id, companyId: hauler.companyId }, 'enRoute') };
}

test('a proposal saves yard trips, changes nothing until it is accepted, and can be undone', async () => {
  const { plan, call, lanes, board, current, ids, facility } = await wastefulDay();
  const before = await board();
  const { id, routes } = await plan();
  const { present, proposed } = routes[0];
  expect([present.totals.yardTrips, proposed.totals.yardTrips]).toEqual([3, 1]);
  expect(proposed.totals.seconds).toBeLessThan(present.totals.seconds - 2400);
  expect(await lanes()).toEqual([ids]);

  await call(plannerApi.accept, { id });
  expect((await board()).lanes[0].stops).toMatchObject(
    orderIdsOf(proposed).map((id) => ({ id, facilityId: facility.id })),
  );
  expect(await plan()).toMatchObject({ improves: false, routes: [{ present: proposed, proposed }] });

  await call(plannerApi.undo, { id: (await current()).undoableId });
  expect(await board()).toEqual(before);
});

test("the driver's route and the live ETAs follow the plan's yard and facility legs", async () => {
  const hauler = await wastefulDay();
  await pingAt(server, hauler, '09:00', YARD);
  const { id, routes } = await hauler.plan();
  await hauler.call(plannerApi.accept, { id });
  await server.runJobs();

  const kinds = 'yard site facility site facility yard site facility site facility yard';
  expect((await hauler.driver.call(driverApi.day, {})).legs.map(({ kind }) => kind).join(' ')).toBe(kinds);
  const { stops } = (await hauler.board()).lanes[0];
  const minutesOff = stops.map(
    ({ etaAt }, at) =>
      Math.abs(Date.parse(etaAt) - Date.parse(routes[0].proposed.stops[at].arrivesAt)) / 60_000,
  );
  expect(Math.max(...minutesOff)).toBeLessThanOrEqual(3);
});

test.each([
  ['a new order', ({ orderAt }) => orderAt()],
  [
    'a move',
    ({ call, today, truck, ids }) =>
      call(dispatchApi.setRoutes, {
        date: today(),
        routes: [{ truckId: truck.id, orderIds: ids.toReversed() }],
      }),
  ],
  ['a pin', ({ call, ids }) => call(plannerApi.pin, { orderId: ids[0], pinned: true })],
  ['an edit', ({ call, ids }) => call(ordersApi.update, { id: ids[0], material: 'Wood' })],
  ['a start on a stop planned for later', ({ start }, planned) => start(planned[2])],
])('a board changed by %s is not overwritten', async (_, change) => {
  const hauler = await wastefulDay();
  const { id, routes } = await hauler.plan();
  await change(hauler, orderIdsOf(routes[0].proposed));
  const changed = await hauler.board();
  expect((await hauler.current()).plan.status).toBe('outdated');
  await expect(hauler.call(plannerApi.accept, { id })).rejects.toMatchObject({
    status: 409,
    code: 'changed',
  });
  expect(await hauler.board()).toEqual(changed);
});

test('a plan cannot be undone once that would take a started stop from its driver', async () => {
  const { plan, call, orderAt, current, companyId } = await planningHauler(server);
  const orderId = await orderAt();
  const { id } = await plan();
  await call(plannerApi.accept, { id });
  await setStatus(server, { id: orderId, companyId }, 'enRoute');
  expect((await current()).undoableId).toBeNull();
  await expect(call(plannerApi.undo, { id })).rejects.toMatchObject({ status: 409 });
});

test('a cancelled plan stops its work, and one that broke or went silent reads as failed', async () => {
  const { call, today, current } = await wastefulDay();
  const start = () => call(plannerApi.start, { date: today() });
  const { matrix } = server.services.maps;
  const { id } = await start();
  const routing = jest.spyOn(server.services.maps, 'matrix').mockImplementationOnce(async (...args) => {
    await call(plannerApi.discard, { id });
    return matrix(...args);
  });
  await server.runJobs();
  expect(routing).toHaveBeenCalledTimes(1);
  expect((await current()).plan).toBeNull();

  routing.mockRejectedValueOnce(new Error('The map is unreadable'));
  await start();
  await server.runJobs();
  expect((await current()).plan.status).toBe('failed');

  await start();
  expect((await current()).plan.status).toBe('measuring');
  server.setTime(at('09:03'));
  expect((await current()).plan.status).toBe('failed');
});

test("travel times are kept, so that only a new site's drives are routed", async () => {
  const { plan, orderAt } = await wastefulDay();
  await plan();
  const routing = jest.spyOn(server.services.maps, 'matrix');
  await plan();
  expect(routing).not.toHaveBeenCalled();
  await orderAt();
  await plan();
  expect(routing.mock.calls.map(([from, to]) => `${from.length} by ${to.length}`)).toEqual([
    '1 by 2',
    '2 by 1',
  ]);
});

test('planning says what it lacks', async () => {
  const { admin, today } = await emptyHauler(server);
  await expect(admin.call(plannerApi.start, { date: today() })).rejects.toThrow('yard');
  const { plan } = await planningHauler(server);
  await expect(plan()).rejects.toThrow('no stops');
  await expect(plan({ date: '2027-02-28' })).rejects.toThrow('That day is over');
});
