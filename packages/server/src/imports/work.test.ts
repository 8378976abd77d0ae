import { customersApi } from '@haulyard/core/customers/api';
import { importsApi } from '@haulyard/core/imports/api';
import { stopsApi } from '@haulyard/core/stops/api';
import { emptyHauler, QUARRY_ROAD, stockedHauler } from '../testing/hauler';
import { serverForFile } from '../testing/server';
import { CONTAINERS, DESKTOP_CUSTOMERS, lines, PRICES } from './testing/files';
import { importer } from './testing/importer';

const server = serverForFile();

async function working() {
  const hauler = await stockedHauler(server);
  return { ...hauler, ...importer(server, hauler.admin), call: hauler.admin.call };
}

const containerAt = (address: string) =>
  lines('Container,Size,Customer,Address,Dropped', `77,20,Acme Roofing,"${address}",2027-02-15`);
const ordersAt = (address: string, ...jobs: string[]) =>
  lines('Customer,Address,Service,Size,Date', ...jobs.map((job) => `Acme Roofing,"${address}",${job}`));

test('containers keep their zeros, and one that is out starts a rental at the site that came with its customer', async () => {
  const { bringIn, stored } = importer(server, (await emptyHauler(server)).admin);
  await bringIn('customers', DESKTOP_CUSTOMERS);
  await bringIn('prices', PRICES);
  await bringIn('containers', CONTAINERS);
  const [site, ...otherSites] = await stored('sites');
  expect(otherSites).toEqual([]);
  expect(await stored('containers', 'code')).toMatchObject([
    { code: '0017', size: 20, status: 'deployed', site_id: site.id },
    { code: '0018', size: 30, status: 'inYard' },
    { code: 'R-204', size: 20, status: 'maintenance' },
  ]);
  expect((await bringIn('containers', CONTAINERS)).counts).toEqual({ unchanged: 3 });
  expect(await stored('rentals')).toMatchObject([
    { status: 'active', started_on: '2026-03-14', included_days: 7, daily_rent: 1500 },
  ]);
});

test('rent that was billed before the move is not billed again', async () => {
  const { bringIn, stored, completed } = await working();
  await bringIn('prices', PRICES);
  await bringIn('containers', containerAt('120 Quarry Road'), { pastRent: 'billed' });
  server.setTime('2027-03-04T15:00:00Z');
  await completed({ serviceType: 'pickup', tons: '1' });
  expect(await stored('invoices')).toMatchObject([{ status: 'sent', total: 30_000 + 3 * 1500 }]);
});

test('a price list changes only the terms that it has columns for', async () => {
  const { bringIn, stored } = await working();
  const file = lines(
    'Service,Size,Price,Customer',
    'Exchange,20 yd,375,',
    'Swap,20,300,acme roofing',
    'Pickup,20,300,',
  );
  expect((await bringIn('prices', file)).counts).toEqual({ new: 1, updated: 1, unchanged: 1 });
  expect((await stored('prices', 'price')).filter((row) => row.service_type === 'swap')).toMatchObject([
    { price: 30_000, included_tons: '2', overage_per_ton: 6000 },
    { price: 37_500, included_tons: '2', overage_per_ton: 6000, customer_id: null },
  ]);
  expect((await bringIn('prices', file)).counts).toEqual({ unchanged: 3 });
});

test("a dispatcher's file cannot add to the company's sizes", async () => {
  const { preview } = importer(server, await (await working()).addUser('dispatcher'));
  const { problems } = await preview('containers', lines('Container,Size', '1,40'));
  expect(problems.first).toEqual([
    { row: 2, column: 'Size', message: expect.stringContaining('An admin can add it') },
  ]);
});

test('orders are scheduled once each, a pickup joins its delivery, and nobody is mailed', async () => {
  const { bringIn, preview, stored } = await working();
  const file = ordersAt(
    '120 Quarry Rd',
    'Pickup,20,3/20/2027',
    'Delivery,20,3/2/2027',
    'Delivery,20,3/2/2027',
  );
  expect((await bringIn('orders', file)).counts).toEqual({ new: 3 });
  server.setTime('2027-03-10T15:00:00Z');
  expect((await bringIn('orders', file)).counts).toEqual({ unchanged: 3 });

  const orders = await stored('orders', 'number');
  expect(orders).toMatchObject(
    ['2027-03-02', '2027-03-02', '2027-03-20'].map((date) => ({ requested_date: date, status: 'scheduled' })),
  );
  expect([orders[0].rental_id, orders[1].rental_id]).toContain(orders[2].rental_id);
  expect(await stored('mails')).toEqual([]);
  const unpriced = await preview(
    'orders',
    ordersAt('120 Quarry Rd', 'Delivery,30,2027-04-09', 'Delivery,20,2027-04-09'),
  );
  expect(unpriced.notes.first).toMatchObject([
    { row: 2, message: expect.stringContaining('30 yd has no price') },
  ]);
  const late = await preview('orders', ordersAt('120 Quarry Rd', 'Swap,20,2027-03-09'));
  expect(late.problems.first).toEqual([{ row: 2, column: 'Date', message: 'Mar 9, 2027 is in the past.' }]);
});

test('a problem that arises after the preview stops the import', async () => {
  const { preview, run, call, stored } = await working();
  const checked = await preview('orders', ordersAt('120 Quarry Rd', 'Swap,20,2027-03-09'));
  await call(customersApi.create, { name: 'Acme Roofing' });
  expect(await run(checked)).toMatchObject({ status: 'checked', problems: { count: 1 } });
  expect(await stored('orders')).toEqual([]);
});

test.each(['8 Mill St, Holyoke, MA', '8 Mall St, Springfield', 'Lot 14, Phase 2'])(
  '%s is not put on a street that only resembles it',
  async (address) => {
    const { preview } = await working();
    expect((await preview('containers', containerAt(address))).counts).toEqual({ waiting: 1 });
  },
);

test('work at an unknown address waits for its pin, and is known again under the spelling of the file', async () => {
  const { bringIn, call, stored } = await working();
  const bringBoth = async () => [
    (await bringIn('containers', containerAt('Lot 14, Phase 2'))).counts,
    (await bringIn('orders', ordersAt('Lot 14 Phase 2', 'Pickup,20,2027-03-02'))).counts,
  ];
  const unchanged = [{ unchanged: 1 }, { unchanged: 1 }];
  expect(await bringBoth()).toEqual([{ waiting: 1 }, { waiting: 1 }]);
  expect(await bringBoth()).toEqual(unchanged);
  const { items } = await call(importsApi.waitingSites, {});
  expect(items).toMatchObject([{ address: 'Lot 14, Phase 2', containers: 1, orders: 1 }]);

  server.setTime('2027-03-03T15:00:00Z');
  await call(importsApi.pin, { id: items[0]!.id, place: { ...QUARRY_ROAD, address: '14 New Estate Rd' } });
  const [rental] = await stored('rentals');
  expect(rental).toMatchObject({ started_on: '2027-02-15' });
  expect(await stored('orders')).toMatchObject([{ rental_id: rental.id, requested_date: '2027-03-03' }]);
  expect(await bringBoth()).toEqual(unchanged);
  expect(await call(importsApi.waitingSites, {})).toMatchObject({ total: 0 });
});

test('a waiting address is found by a later search, or given up with its container sent to the yard', async () => {
  const { bringIn, call, stored, companyId } = await working();
  await bringIn('customers', lines('Name,Site address', 'Acme Roofing,Nowhere'));
  await server.services.pool.query("update waiting_sites set address = '8 Mill St' where company_id = $1", [
    companyId,
  ]);
  await bringIn('containers', containerAt('Lot 14'));
  await call(importsApi.findAgain, {});
  await server.runJobs();
  expect(await stored('sites')).toHaveLength(2);

  await call(importsApi.dropSite, { id: (await call(importsApi.waitingSites, {})).items[0]!.id });
  expect(await stored('containers')).toContainEqual(
    expect.objectContaining({ code: '77', status: 'inYard' }),
  );
});

test("a facility's list shows tickets that either side lacks, and weights that differ", async () => {
  const { preview, assigned, call, facility } = await working();
  for (const [number, net] of [
    ['4411', '3.24'],
    ['4412', '2.5'],
    ['4413', '1'],
  ] as const) {
    const ticket = { facilityId: facility.id, number, net, unit: 'shortTon' } as const;
    await call(stopsApi.complete, { id: (await assigned()).id, ticket });
  }
  const file = lines(
    'Ticket #,Date,Net lbs',
    'T004411,1-Mar-27,6480',
    'T004412,1-Mar-27,5200',
    'T004499,1-Mar-27,900',
  );
  const { groups, totals } = await preview('tickets', file);
  expect(groups.map(({ verdict, first }) => [verdict, ...first.map(({ title }) => title)])).toEqual([
    ['differs', 'T004412'],
    ['missing', 'T004499'],
    ['unlisted', '4413'],
    ['matched', 'T004411'],
  ]);
  expect(totals).toEqual([
    { label: 'On their list', value: '6.29 t' },
    { label: 'Yours at County Landfill', value: '6.74 t' },
  ]);
});
