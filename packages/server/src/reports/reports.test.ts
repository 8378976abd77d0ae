import { invoicesApi } from '@haulyard/core/billing/api';
import { companyApi } from '@haulyard/core/company/api';
import { dispatchApi } from '@haulyard/core/dispatch/api';
import { stopCommands } from '@haulyard/core/driver/api';
import { ordersApi } from '@haulyard/core/orders/api';
import { reportsApi } from '@haulyard/core/reports/api';
import { SheetName, SHEETS } from '@haulyard/core/reports/sheets';
import { parse } from 'csv-parse/sync';
import { inCompany } from '../runtime/work';
import { serverForFile } from '../testing/server';
import { haulerWithReports } from './testing/owner';

const server = serverForFile();
const onMonday = (time) => `2027-03-01T${time}:00-06:00`;

async function drive({ driver }, { id }, [start, arrive, end], report) {
  await driver.call(stopCommands.start, { id, at: onMonday(start) });
  await driver.call(stopCommands.arrive, { id, at: onMonday(arrive) });
  await driver.call(stopCommands[report.failReason ? 'fail' : 'complete'], {
    id,
    at: onMonday(end),
    ...report,
  });
}

const addMiles = ({ companyId, truck }, miles) =>
  inCompany(server.services, companyId, ({ db }) =>
    db
      .insertInto('truckDistances')
      .values({ date: '2027-03-01', truckId: truck.id, meters: miles * 1609.344 })
      .execute(),
  );

test("a job's margin is its revenue before tax, less tipping and truck time at the hourly cost", async () => {
  const owner = await haulerWithReports(server);
  await owner.call(companyApi.update, { taxRate: '10' });
  const order = await owner.assigned({ window: 'am' });
  server.setTime(onMonday('17:00'));
  await drive(owner, order, ['11:20', '11:50', '12:05'], {
    ticket: { facilityId: owner.sorter.id, net: '3.2', unit: 'shortTon' },
  });

  const earned = { revenue: 42_200, tipping: 16_000, truckCost: 9000, margin: 17_200 };
  expect(await owner.figures()).toMatchObject({
    ...earned,
    marginRate: 40.8,
    onTime: 100,
    onSite: 15,
    costPerTon: 5000,
  });
  for (const sheet of ['jobs', 'customerMargins', 'sizeMargins', 'truckMargins'])
    expect(await owner.sheet(sheet)).toMatchObject([earned]);
  await owner.changeSettings({ hourlyCost: 40_000 });
  expect(await owner.figures()).toMatchObject({ truckCost: 30_000, margin: -3800 });
});

test('a late upload, a corrected weight and a void all land on the day of the work', async () => {
  const owner = await haulerWithReports(server);
  const order = await owner.assigned();
  server.setTime('2027-04-02T15:00Z');
  const monday = () => owner.figures('2027-03-01');
  expect((await monday()).jobs).toBeNull();

  await drive(owner, order, ['23:00', '23:20', '23:30'], { ticket: { net: '3.2', unit: 'shortTon' } });
  expect(await monday()).toMatchObject({ jobs: 1, tons: 3.2, revenue: 42_200 });
  await owner.weigh(order.id, '2.3');
  expect(await monday()).toMatchObject({ tons: 2.3, revenue: 36_800 });
  const april = await owner.call(reportsApi.summary, { from: '2027-04-01', to: '2027-04-30' });
  expect([april.before.figures.revenue, april.current.figures.revenue]).toEqual([36_800, null]);
  await owner.call(invoicesApi.void, { id: (await owner.invoices())[0].id, reason: 'A favour' });
  expect(await monday()).toMatchObject({ jobs: 1, revenue: 0 });
});

test('a failed attempt keeps its reason and its truck time after the order is rebooked and done', async () => {
  const owner = await haulerWithReports(server);
  const order = await owner.assigned({ window: 'am' });
  server.setTime(onMonday('10:30'));
  await drive(owner, order, ['10:00', '10:20', '10:25'], { failReason: 'Locked gate' });
  await owner.call(ordersApi.schedule, { orderIds: [order.id], requestedDate: '2027-03-01' });
  await owner.call(dispatchApi.assign, { orderIds: [order.id], truckId: owner.truck.id });
  server.setTime(onMonday('17:00'));
  await drive(owner, order, ['13:00', '13:20', '13:30'], {});

  expect(await owner.sheet('reasons')).toEqual([{ name: 'Locked gate', failures: 1 }]);
  expect(await owner.sheet('driverHauls')).toEqual([
    { name: 'Test driver', jobs: 1, failures: 1, onTime: 0, onSite: 10 },
  ]);
  // The load is still to be tipped, which is allowed 20 minutes. A minute costs $2.
  expect((await owner.sheet('jobs')).map(({ truckCost }) => truckCost)).toEqual([50 * 200, 25 * 200]);
  expect(await owner.sheet('stops', { only: 'late' })).toMatchObject([{ result: 'Outside its window' }]);
});

test('container use counts the days of delivery and pickup, from the first rental up to today', async () => {
  const { completed, figures, sheet } = await haulerWithReports(server);
  const { rentalId } = await completed({ serviceType: 'delivery' });
  server.setTime('2027-03-04T15:00Z');
  await completed({ serviceType: 'pickup', rentalId, tons: '1' });
  server.setTime('2027-03-09T15:00Z');
  await completed({ serviceType: 'delivery' });
  server.setTime('2027-03-10T15:00Z');

  const range = { from: '2027-02-01', to: '2027-03-31' };
  expect(await sheet('containers', range)).toEqual([
    { name: '20 yd', owned: 3, daysOut: 6, idleDays: 24, containerUse: 20 },
  ]);
  expect((await sheet('rentals', range)).map(({ daysOut }) => daysOut)).toEqual([2, 4]);
  expect(await figures('2027-03-03', '2027-03-05')).toMatchObject({ daysOut: 2, idleDays: 7 });
});

test('emissions follow the factors: a saving can be negative, and a material without one is not estimated', async () => {
  const owner = await haulerWithReports(server);
  await owner.call(companyApi.update, { materials: ['Mixed waste', 'Drywall'] });
  await owner.haul('Drywall', '10', owner.recycler);
  await owner.haul('Mixed waste', '5', owner.sorter);
  await addMiles(owner, 100);
  expect(await owner.figures()).toMatchObject({
    distance: 100,
    emitted: 0.203,
    avoided: -0.87,
    netSaving: -1.073,
    unestimated: 3,
  });
  expect(await owner.sheet('savings')).toEqual([
    { name: 'Drywall', diverted: 10, avoided: -0.87, source: 'Computed from EPA WARM v15, drywall' },
    { name: 'Mixed waste', diverted: 3, avoided: 'Not estimated', source: 'No factor' },
  ]);

  await owner.changeSettings({
    fuel: { units: 'us', economy: '10', kgCo2: '10' },
    materials: [{ material: 'Mixed waste', stream: 'mixed', recycled: '-0.5', landfilled: '0.5' }],
  });
  expect(await owner.figures()).toMatchObject({ emitted: 0.1, avoided: 2.13, unestimated: 0 });
});

test('every table pages to the same rows that its CSV holds', async () => {
  const owner = await haulerWithReports(server);
  await owner.completed({ serviceType: 'delivery' });
  await owner.haul('Concrete', '4', owner.recycler);
  await owner.haul('Mixed waste', '6', owner.sorter);
  await drive(owner, await owner.assigned(), ['09:00', '09:00', '09:00'], { failReason: 'Overloaded' });
  await addMiles(owner, 10);
  for (const sheet of SheetName.options) {
    const query = { sheet, ...owner.todayOnly(), sort: SHEETS[sheet].sortable?.at(-1) };
    const ids = new Set();
    for (let cursor; cursor !== null;) {
      const page = await owner.call(reportsApi.sheet, { ...query, cursor, limit: 1 });
      ids.add(page.items[0].id);
      cursor = page.nextCursor;
    }
    const rows = parse(await (await owner.call(reportsApi.csv, query)).text(), { bom: true, columns: true });
    expect([sheet, rows.length]).toEqual([sheet, ids.size]);
    if (sheet === 'figures')
      expect(rows[0]).toMatchObject({ 'Revenue (USD)': '1460.00', 'Distance (mi)': '10' });
  }
});

test('an open transaction holds up neither a completion nor a report, and is counted once it commits', async () => {
  const { companyId, haul, figures } = await haulerWithReports(server);
  const first = await haul('Concrete', '1');
  await inCompany(server.services, companyId, async ({ db }) => {
    await db.updateTable('tickets').set({ netKg: '0' }).where('orderId', '=', first.id).execute();
    await haul('Concrete', '2');
    expect((await figures()).tons).toBe(3);
  });
  expect((await figures()).tons).toBe(2);
});

test('completions and reports at the same moment lose nothing', async () => {
  const { haul, figures } = await haulerWithReports(server);
  await Promise.all(Array.from({ length: 12 }, () => haul('Concrete', '1').then(() => figures())));
  expect(await figures()).toMatchObject({ jobs: 12, tons: 12, revenue: 12 * 35_000 });
});

test('a reversed or absurd range is refused with the reason', async () => {
  const { figures } = await haulerWithReports(server);
  await expect(figures('2027-03-02', '2027-03-01')).rejects.toThrow('The last day is before the first');
  await expect(figures('2007-03-01', '2027-03-01')).rejects.toThrow('at most 10 years');
  await expect(figures('0027-03-01', '2027-03-01')).rejects.toThrow('Check the year');
});
