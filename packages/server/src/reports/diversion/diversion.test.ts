import { companyApi } from '@haulyard/core/company/api';
import { facilitiesApi } from '@haulyard/core/facilities/api';
import { diversionApi, reportsApi } from '@haulyard/core/reports/api';
import { parse } from 'csv-parse/sync';
import { readPdf } from '../../pdf/testing/read-pdf';
import { serverForFile } from '../../testing/server';
import { haulerWithReports } from '../testing/owner';

const server = serverForFile();
const rowsOf = async (file) => parse(await file.text(), { bom: true, relax_column_count: true });
const textOf = async (file) =>
  readPdf(new Uint8Array(await file.arrayBuffer()))
    .join(' ')
    .replace(/\s+/g, ' ');

async function project() {
  const owner = await haulerWithReports(server);
  await owner.haul('Concrete', '4', owner.recycler);
  await owner.haul('Mixed waste', '6', owner.sorter);
  await owner.haul('Soil', '5');
  const contractor = await owner.addUser('customer', { customerId: owner.customerId });
  const query = { customerId: owner.customerId, ...owner.todayOnly() };
  return { owner, fetchAs: (endpoint, more = {}) => contractor.call(endpoint, { ...query, ...more }) };
}

test('4 t of concrete and 6 t of mixed waste are 40% diverted, and a range with no tons has no rate', async () => {
  const { haul, figures, completed } = await haulerWithReports(server);
  await completed({ serviceType: 'delivery' });
  expect(await figures()).toMatchObject({ jobs: 1, tons: null, diversion: null, byDestination: null });
  await haul('Concrete', '4');
  await haul('Mixed waste', '6');
  expect(await figures()).toMatchObject({ tons: 10, diversion: 40, byDestination: 0 });
  expect(new Set(Object.values(await figures('2027-01-01', '2027-01-31')))).toEqual(new Set([null]));
});

test("by destination, a mixed load takes its sorter's rate less landfill cover, and soil is left out", async () => {
  const { owner, fetchAs } = await project();
  const report = await fetchAs(diversionApi.get);
  expect(report.total).toEqual({
    loads: 3,
    unweighed: 0,
    tons: 15,
    leftOut: 5,
    diverted: 7.6,
    diversion: 26.7,
    byDestination: 76,
  });
  expect(report.loads.map(({ cells }) => [cells.ticket, cells.facility, cells.fate])).toEqual([
    ['T1001', 'Riverside Recycling', 'Recycled'],
    ['T1002', 'Eastside Sorting', 'Sorted, 60% diverted'],
    ['T1003', 'County Landfill', 'Left out (soil, land clearing)'],
  ]);
  expect(JSON.stringify(report)).not.toMatch(/tipping|revenue|driver/i);

  await owner.call(facilitiesApi.update, { id: owner.sorter.id, diversionPct: null, coverPct: null });
  await owner.call(companyApi.update, { diversionMaterials: ['Concrete', 'Soil'], tonUnit: 'tonne' });
  expect((await fetchAs(diversionApi.get)).total).toMatchObject({
    tons: 13.6078,
    diversion: 60,
    byDestination: 40,
  });
});

test('the PDF and the CSV list every load, one without a weight too, with both rates', async () => {
  const { owner, fetchAs } = await project();
  await owner.completed({ material: 'Wood' });
  const pdf = await textOf(await fetchAs(diversionApi.pdf));
  for (const words of [
    '26.7%',
    '76.0%',
    '1 load has no weight yet',
    'T1002 Mixed waste Eastside Sorting',
    'Wood — No weight yet',
    'awards no LEED points',
  ])
    expect(pdf).toContain(words);

  const rows = await rowsOf(await fetchAs(diversionApi.csv));
  expect(rows[0]).toContain('Tonnage (short tons)');
  expect(rows[2].slice(3)).toEqual([
    'T1002',
    'Mixed waste',
    'Eastside Sorting',
    'Sorted, 60% diverted',
    '6',
    '3.6',
  ]);
  expect(rows[4].slice(3)).toEqual(['', 'Wood', '', 'No weight yet', '', '']);
  expect(rows[7].slice(4)).toEqual(['4', '1', '15', '5', '7.6', '26.7', '76']);
});

test("a report holds one customer's loads, and only its own sites can narrow it", async () => {
  const { owner, fetchAs } = await project();
  const other = await owner.addCustomer('Other Builders');
  await owner.haul('Wood', '1', owner.recycler, other.site.id);
  expect((await fetchAs(diversionApi.get, { siteId: owner.site.id })).loads).toHaveLength(3);
  await expect(fetchAs(diversionApi.pdf, { siteId: other.site.id })).rejects.toMatchObject({ status: 403 });
  const crossed = { customerId: owner.customerId, siteId: other.site.id, ...owner.todayOnly() };
  await expect(owner.call(diversionApi.get, crossed)).rejects.toThrow('not a site of Acme Roofing');
});

test.each([
  ['=1+1', "'=1+1"],
  ['<b>x</b>', '<b>x</b>'],
])('a customer named %s is plain text in every file', async (name, inCsv) => {
  const { addCustomer, haul, call, todayOnly, facility } = await haulerWithReports(server);
  const { customer, site } = await addCustomer(name);
  await haul('Concrete', '1', facility, site.id);
  const query = { customerId: customer.id, ...todayOnly() };
  expect((await rowsOf(await call(reportsApi.csv, { sheet: 'customerMargins', ...todayOnly() })))[1][0]).toBe(
    inCsv,
  );
  expect((await rowsOf(await call(diversionApi.csv, query))).flat()).toContain(inCsv);
  expect(await textOf(await call(diversionApi.pdf, query))).toContain(`Customer ${name}`);
});
