import { alertsApi } from '@haulyard/core/alerts/api';
import { dispatchApi } from '@haulyard/core/dispatch/api';
import { heldReportsApi, stopCommands } from '@haulyard/core/driver/api';
import { mailApi } from '@haulyard/core/mail/api';
import { ordersApi } from '@haulyard/core/orders/api';
import { stopsApi } from '@haulyard/core/stops/api';
import { trucksApi } from '@haulyard/core/trucks/api';
import { type Hauler, stockedHauler } from '../testing/hauler';
import { serverForFile, TEST_START } from '../testing/server';
import { officeView, TICKET } from './testing/outcomes';

const server = serverForFile();
const minute = (minutes: number) => new Date(Date.parse(TEST_START) + minutes * 60_000).toISOString();
const at = minute(5);
let hauler: Hauler;
let otherTruckId: string;

beforeAll(async () => {
  hauler = await stockedHauler(server);
  otherTruckId = (await hauler.admin.call(trucksApi.create, { name: 'Truck 2' })).id;
});

const TAKEN_AWAY = {
  reassigned: (id: string) =>
    hauler.admin.call(dispatchApi.assign, { orderIds: [id], truckId: otherTruckId }),
  cancelled: (id: string) => hauler.admin.call(ordersApi.cancel, { id }),
};

async function heldFor(id: string) {
  return (await hauler.admin.call(heldReportsApi.list, {})).filter(({ orderId }) => orderId === id);
}

async function alertsAbout(number: number) {
  const { items } = await hauler.admin.call(alertsApi.list, {});
  return items.filter(({ kind, title }) => kind === 'heldReport' && title.includes(`order ${number} `));
}

test("work on a stop that was resequenced and edited applies past midnight, at the phone's time", async () => {
  const { admin, driver, truck } = hauler;
  const [first, second] = [await hauler.assigned(), await hauler.assigned()];
  const { id } = first;
  await admin.call(ordersApi.update, { ...first, notes: 'Use the back gate' });
  const date = hauler.today();
  const { version } = await admin.call(dispatchApi.board, { date });
  await admin.call(dispatchApi.setRoutes, {
    date,
    version,
    routes: [{ truckId: truck.id, orderIds: [second.id, id] }],
  });
  server.setTime(minute(20 * 60));

  expect(await driver.call(stopCommands.complete, { id, at, ticket: TICKET })).toMatchObject({
    outcome: 'applied',
  });
  expect(await officeView(hauler, id)).toMatchObject({ status: 'completed', endedAt: at, invoices: 1 });
});

test('a missing or late Start sends no stale "on the way"', async () => {
  const [missing, late, prompt] = [await hauler.assigned(), await hauler.assigned(), await hauler.assigned()];
  server.setTime(minute(120));
  await hauler.driver.call(stopCommands.complete, { id: missing.id, at });
  await hauler.driver.call(stopCommands.start, { id: late.id, at });
  await hauler.driver.call(stopCommands.start, { id: prompt.id, at: minute(120) });

  const told = async ({ id }: { id: string }) =>
    (await hauler.admin.call(mailApi.list, { aboutId: id })).items.some(({ subject }) =>
      /on the way/.test(subject),
    );
  expect(await Promise.all([missing, late, prompt].map(told))).toEqual([false, false, true]);
  expect((await officeView(hauler, missing.id)).steps).toEqual(['completed']);
});

describe.each([
  ['reassigned', 'assigned', 'was taken off your route.'],
  ['cancelled', 'cancelled', 'was cancelled.'],
] as const)('on a stop that was %s', (change, status, news) => {
  async function takenAway() {
    const order = await hauler.assigned();
    await TAKEN_AWAY[change](order.id);
    server.setTime(minute(10));
    return order;
  }

  test('Start, Arrived and Skip are superseded, and the driver is told', async () => {
    const { id, number } = await takenAway();
    for (const step of ['start', 'arrive', 'skip'] as const) {
      const ruling = await hauler.driver.call(stopCommands[step], { id, at, reason: 'Out of time' });
      expect(ruling).toEqual({ outcome: 'superseded', message: `Order ${number} ${news}` });
    }
    expect((await officeView(hauler, id)).status).toBe(status);
  });

  test('Complete and its later ticket are held, and billed once dispatch accepts them', async () => {
    const { id, number } = await takenAway();
    const ruling = await hauler.driver.call(stopCommands.complete, { id, at, droppedCode: '2041' });
    await hauler.driver.call(stopCommands.ticket, { id, at, ticket: TICKET });
    expect(ruling.outcome).toBe('held');
    expect(await officeView(hauler, id)).toMatchObject({ status, standings: ['held'], invoices: 0 });
    expect(await alertsAbout(number)).toHaveLength(1);
    const [report] = await heldFor(id);
    expect(report).toMatchObject({ droppedCode: '2041', netTons: '3.2', order: { number } });

    const accept = () => hauler.admin.call(heldReportsApi.settle, { id: report!.id, decision: 'accept' });
    await accept();
    await expect(accept()).rejects.toThrow('already been settled');
    expect(await officeView(hauler, id)).toMatchObject({
      status: 'completed',
      endedAt: at,
      truckId: hauler.truck.id,
      ticket: { netTons: '3.2' },
      invoices: 1,
    });
    expect(await alertsAbout(number)).toEqual([]);
  });

  test('Fail is held, and dismissing it leaves the order alone', async () => {
    const { id } = await takenAway();
    await hauler.driver.call(stopCommands.fail, { id, at, failReason: 'Locked gate' });
    const [report] = await heldFor(id);
    await hauler.admin.call(heldReportsApi.settle, { id: report!.id, decision: 'dismiss' });
    expect(await officeView(hauler, id)).toMatchObject({ status, standings: ['dismissed'], invoices: 0 });
  });
});

test('a report on a completed stop is kept as a second one, and gives the weight that was missing', async () => {
  const { id } = await hauler.assigned();
  await hauler.admin.call(stopsApi.complete, { id });
  server.setTime(minute(10));
  expect((await hauler.driver.call(stopCommands.complete, { id, at, ticket: TICKET })).outcome).toBe(
    'duplicate',
  );
  expect(await officeView(hauler, id)).toMatchObject({
    standings: ['accepted', 'duplicate'],
    ticket: { netTons: '3.2' },
    invoices: 1,
  });
});

test("a driver's ticket never replaces the one that the office entered", async () => {
  const { id } = await hauler.assigned();
  await hauler.driver.call(stopCommands.complete, { id, at });
  await hauler.admin.call(stopsApi.saveTicket, { id, ticket: { ...TICKET, net: '2.5' } });
  const ruling = await hauler.driver.call(stopCommands.ticket, { id, at, ticket: TICKET });
  expect(ruling.message).toContain('If 3.2 tons is right, tell dispatch.');
  expect((await officeView(hauler, id)).ticket?.netTons).toBe('2.5');
});

test('a phone whose clock is wrong still has its work taken, at a time that can be true', async () => {
  const [fast, slow] = [await hauler.assigned(), await hauler.assigned()];
  server.setTime(minute(10));
  await hauler.driver.call(stopCommands.complete, { id: fast.id, at: '2037-01-01T00:00:00Z' });
  await hauler.driver.call(stopCommands.complete, { id: slow.id, at: '2001-01-01T00:00:00Z' });
  expect((await officeView(hauler, fast.id)).endedAt).toBe(minute(10));
  expect((await officeView(hauler, slow.id)).endedAt).toBe(slow.createdAt);
});

test('a driver who never had the stop is refused', async () => {
  const { id } = await hauler.assigned();
  const stranger = await hauler.addUser('driver');
  await expect(stranger.call(stopCommands.complete, { id, at })).rejects.toMatchObject({ status: 403 });
});
