import { randomUUID } from 'node:crypto';
import { archiveApi, listExport, type ListName, LISTS } from '@haulyard/core/exports/api';
import { filesApi } from '@haulyard/core/files/api';
import { parse } from 'csv-parse/sync';
import { unzipSync } from 'fflate';
import sharp from 'sharp';
import { type Books, haulerWithBooks } from '../billing/testing/books';
import { lines } from '../imports/testing/files';
import { importer } from '../imports/testing/importer';
import { emptyHauler } from '../testing/hauler';
import { serverForFile } from '../testing/server';

const server = serverForFile();

const fileOf = async ({ admin }: Pick<Books, 'admin'>, name: ListName, filter = {}) =>
  Buffer.from(await (await admin.call(listExport(name), filter)).arrayBuffer());
const rowsOf = (file: Uint8Array) =>
  parse<Record<string, string>>(Buffer.from(file), { columns: true, bom: true });

test('every list exports, in words and plain numbers, and no text as a formula', async () => {
  const hauler = await haulerWithBooks(server);
  const { site } = await hauler.addCustomer('=1+1');
  await hauler.completed({ tons: '3.2', siteId: site.id });
  await hauler.order();
  await hauler.cheque(5000);
  const theirs = { customerId: hauler.customerId };
  const filters: Partial<Record<ListName, object>> = {
    ledger: theirs,
    sites: theirs,
    entries: { from: hauler.today(), to: hauler.today() },
  };
  for (const name of Object.keys(LISTS) as ListName[]) {
    const file = await fileOf(hauler, name, filters[name]);
    expect(`${name}: ${file}`).not.toMatch(/undefined|null|\[object|[\da-f]{8}-[\da-f]{4}-|\dT\d/);
  }
  expect(rowsOf(await fileOf(hauler, 'orders', { status: ['completed'] }))).toMatchObject([
    { Customer: "'=1+1", Service: 'Swap', Status: 'Completed', Ended: '2027-03-01 09:00', Price: '350.00' },
  ]);
  expect(
    rowsOf(await fileOf(hauler, 'receivables'))
      .map(({ Balance }) => Balance)
      .sort(),
  ).toEqual(['-50.00', '422.00']);
  await expect(
    (await hauler.addUser('customer', { customerId: hauler.customerId })).call(listExport('orders'), {}),
  ).rejects.toMatchObject({ status: 403 });
});

test('a list longer than a page exports whole, and imports into another company as it was', async () => {
  const [hauler, other] = [await haulerWithBooks(server), await emptyHauler(server)];
  const names = Array.from({ length: 1100 }, (_, at) => `Builder ${at},+1 217 555 0101,Net 15`);
  await importer(server, hauler.admin).bringIn('customers', lines('Name,Phone,Terms', ...names));
  expect(rowsOf(await fileOf(hauler, 'customers'))).toHaveLength(1101);
  for (const name of ['customers', 'prices', 'containers'] as const) {
    const file = await fileOf(hauler, name);
    await importer(server, other.admin).bringIn(name, file);
    expect(rowsOf(await fileOf(other, name))).toMatchObject(
      rowsOf(file).map(({ Sites: _count, ...row }) => row),
    );
  }
});

test("the archive has the company's records and photos, and neither credentials nor another company's rows", async () => {
  await (await haulerWithBooks(server)).addCustomer('Not Ours');
  const { call, completed } = await haulerWithBooks(server);
  await completed({ tons: '3.2' });
  const photo = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'red' } })
    .jpeg()
    .toBuffer();
  const { id } = await call(filesApi.uploadImage, { id: randomUUID() }, { body: new Uint8Array(photo) });

  const link = server.url + (await call(archiveApi.link, {})).path;
  const entries = unzipSync(new Uint8Array(await (await fetch(link)).arrayBuffer()));
  expect(rowsOf(entries['records/invoices.csv']!)).toMatchObject([{ number: 'INV-1001', total: '42200' }]);
  expect(rowsOf(entries['records/sites.csv']!)).toMatchObject([{ lon: '-89.64' }]);
  expect(Object.keys(entries)).toEqual(
    expect.arrayContaining(['records/gps_pings.csv', 'records/messages.csv']),
  );
  expect([...entries[`files/${id}.jpeg`]!]).toEqual([
    ...new Uint8Array(await (await call(filesApi.download, { id })).arrayBuffer()),
  ]);
  expect(Buffer.concat(Object.values(entries)).toString()).not.toMatch(/Not Ours|argon2|_hash|sealed_/);

  server.setTime('2027-03-01T15:03:00Z');
  expect((await fetch(link)).status).toBe(403);
});
