import { once } from 'node:events';
import { request } from 'node:http';
import { pathOf } from '@haulyard/core/contract/client';
import { customersApi } from '@haulyard/core/customers/api';
import { importsApi } from '@haulyard/core/imports/api';
import { MAX_IMPORT_BYTES } from '@haulyard/core/imports/kinds';
import writeXlsx from 'write-excel-file/node';
import { emptyHauler, stockedHauler } from '../testing/hauler';
import { serverForFile } from '../testing/server';
import { DESKTOP_CUSTOMERS, lines, ONLINE_CUSTOMERS } from './testing/files';
import { importer } from './testing/importer';

const server = serverForFile();

async function newcomer() {
  const { admin } = await emptyHauler(server);
  return { ...importer(server, admin), call: admin.call };
}

test('a preview saves nothing, and the import then brings customers with sites, contacts and balances', async () => {
  const { preview, run, stored } = await newcomer();
  const checked = await preview('customers', DESKTOP_CUSTOMERS);
  expect(checked).toMatchObject({ status: 'checked', counts: { new: 3 } });
  expect(checked.totals).toContainEqual({ label: 'Opening balances', value: '$1,650.50' });
  expect(await stored('customers')).toEqual([]);

  expect(await run(checked)).toMatchObject({ status: 'done' });
  expect(await stored('customers', 'name')).toMatchObject([
    { name: 'Acme Roofing', billing_email: 'ap@acme.test', terms_days: 30 },
    { name: "O'Hara & Sons", billing_email: null, billing_address: '41 Elm Ave, Holyoke, MA 01040' },
    { name: 'Peña Builders', terms_days: 15 },
  ]);
  expect(await stored('sites')).toMatchObject([{ label: 'Oak School', lat: expect.closeTo(39.79, 1) }]);
  expect(await stored('contacts')).toMatchObject([{ email: 'boss@acme.test' }]);
  expect(await stored('invoices', 'total')).toMatchObject(
    [-5000, 45_000, 125_050].map((balance) => ({ kind: 'opening', balance, tax: 0 })),
  );
  expect(await stored('mails')).toEqual([]);
});

test('the same list in two layouts makes each balance once, and a second run changes nothing', async () => {
  const { bringIn, stored } = await newcomer();
  const everything = () =>
    Promise.all(
      ['customers', 'sites', 'contacts', 'invoices', 'audit_entries'].map((table) => stored(table)),
    );
  for (const file of [DESKTOP_CUSTOMERS, ONLINE_CUSTOMERS]) await bringIn('customers', file);
  expect(await stored('invoices')).toHaveLength(3);
  const before = await everything();
  for (const file of [DESKTOP_CUSTOMERS, ONLINE_CUSTOMERS])
    expect((await bringIn('customers', file)).counts).toEqual({ unchanged: 3 });
  expect(await everything()).toEqual(before);
});

test('a file fills in what a customer lacks, and replaces nothing', async () => {
  const { bringIn, stored, call } = await newcomer();
  await call(customersApi.create, { name: 'ACME  Roofing', billingEmail: 'new@acme.test' });
  const { counts, notes } = await bringIn('customers', ONLINE_CUSTOMERS);
  expect(counts).toEqual({ new: 2, updated: 1 });
  expect(notes.first).toEqual([
    { row: 5, column: 'Email', message: expect.stringContaining('new@acme.test') },
    { row: 8, column: null, message: expect.stringContaining('looks like a total') },
  ]);
  expect((await stored('customers', 'name'))[0]).toMatchObject({
    billing_email: 'new@acme.test',
    phone: '217-555-0101',
  });
});

test('a balance that may include invoices made here is left out, unless it is dated before them', async () => {
  const hauler = await stockedHauler(server);
  await hauler.completed({ tons: '1' });
  const { preview } = importer(server, hauler.admin);
  const file = lines('Name,Balance', 'Acme Roofing,350');
  expect((await preview('customers', file)).counts).toEqual({ unchanged: 1 });
  expect((await preview('customers', file, { balanceDate: '2027-02-28' })).counts).toEqual({ updated: 1 });
});

test('one bad cell is named by row and column, and holds back the whole file', async () => {
  const { preview, run, stored, call } = await newcomer();
  const checked = await preview('customers', lines('Name,Open Balance', '=Good,10', '', 'Bad,lots'));
  expect(checked.problems.first).toEqual([
    { row: 4, column: 'Open Balance', message: "“lots” isn't a number." },
  ]);
  await expect(run(checked)).rejects.toMatchObject({ status: 409 });
  expect(await stored('customers')).toEqual([]);
  expect(await (await call(importsApi.report, { id: checked.id })).text()).toMatch(
    /4,Problem,Open Balance.*\r\n2,New,'=Good/,
  );
});

test('columns with unknown headings are chosen by hand, and remembered for that layout alone', async () => {
  const { preview, bringIn, stored } = await newcomer();
  const file = lines('Saldo;Kunde', '1.250,50;Peña Builders');
  expect((await preview('customers', file)).problems.first[0]!.message).toContain(
    'No column is headed “Customer”',
  );
  await bringIn('customers', file, {
    forHeadings: 'Saldo,Kunde',
    columns: [
      { field: 'customer', column: 1 },
      { field: 'balance', column: 0 },
    ],
  });
  expect(await stored('invoices')).toMatchObject([{ bill_to: 'Peña Builders', total: 125_050 }]);
  expect((await preview('customers', file)).counts).toEqual({ unchanged: 1 });
  expect((await preview('customers', ONLINE_CUSTOMERS)).counts).toEqual({ new: 2, updated: 1 });
});

test('a failure in the last write leaves none of the earlier ones', async () => {
  const { bringIn, stored } = await newcomer();
  await server.services.pool.query('alter table ledger_entries add check (amount <> 66600)');
  server.services.log.level = 'silent';
  expect(await bringIn('customers', lines('Name,Balance', 'First,1', 'Last,666'))).toMatchObject({
    status: 'failed',
  });
  server.services.log.level = 'error';
  expect(await stored('customers')).toEqual([]);
});

test('a workbook is imported from the sheet that holds the list', async () => {
  const { bringIn, stored } = await newcomer();
  const workbook = await writeXlsx([
    { sheet: 'Tips', data: [['How to use this export']] },
    {
      sheet: 'List',
      data: [
        ['Customer', 'Balance'],
        ['Peña Builders', 1250.4999999999998],
      ],
    },
  ]).toBuffer();
  expect(await bringIn('customers', workbook)).toMatchObject({
    status: 'done',
    sheet: 'List',
    sheets: ['Tips', 'List'],
  });
  expect(await stored('invoices')).toMatchObject([{ total: 125_050, issued_on: '2027-03-01' }]);
});

test('a file past the limit is refused before any of it is sent', async () => {
  const { admin } = await emptyHauler(server);
  const upload = request(server.url + pathOf(importsApi.upload, { kind: 'customers', fileName: 'big.csv' }), {
    method: 'POST',
    headers: {
      authorization: `Bearer ${admin.tokens.accessToken}`,
      'content-type': 'text/csv',
      'content-length': MAX_IMPORT_BYTES + 1,
    },
  });
  upload.flushHeaders();
  const [response] = await once(upload, 'response');
  upload.destroy();
  expect(response.statusCode).toBe(413);
});
