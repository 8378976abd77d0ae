import type { ImportKind } from '@haulyard/core/imports/kinds';
import { listRecords } from '@haulyard/core/imports/list-records';
import type { ImportSettings } from '@haulyard/core/imports/settings';
import { Sheet } from '@haulyard/core/imports/sheet';
import { stringify } from 'csv-stringify/sync';
import fc from 'fast-check';
import { zipSync } from 'fflate';
import iconv from 'iconv-lite';
import writeXlsx from 'write-excel-file/node';
import { toCsv } from '../exports/csv';
import { readTable } from './read-file';
import { DESKTOP_CUSTOMERS, lines, ONLINE_CUSTOMERS } from './testing/files';

async function read(kind: ImportKind, file: Buffer, settings: ImportSettings = {}) {
  const sheet = new Sheet(kind, (await readTable(kind, file)).grid, settings, 'USD');
  return {
    records: listRecords(sheet),
    problems: sheet.problems,
    notes: sheet.notes,
    questions: [...sheet.questions.values()],
  };
}

test.each([
  ['Online', ONLINE_CUSTOMERS],
  ['Desktop', DESKTOP_CUSTOMERS],
])("QuickBooks %s's layout gives each customer's name, email and whole balance", async (_, file) => {
  expect((await read('customers', file)).records).toMatchObject([
    { name: 'Acme Roofing', billingEmail: 'ap@acme.test', openingBalance: '450.00' },
    { name: 'Peña Builders', billingEmail: 'office@pena.test', openingBalance: '1250.50' },
    { name: "O'Hara & Sons", billingEmail: null, openingBalance: '-50.00' },
  ]);
});

test('separators, encodings, letter case, titles and decimal commas make no difference', async () => {
  const names = ['Peña Builders', 'Smith, Jones; Co', 'The "Big" Dig', 'Müller | Söhne'];
  const style = fc.record({
    delimiter: fc.constantFrom(',', ';', '\t', '|'),
    record_delimiter: fc.constantFrom('\n', '\r\n', '\r'),
    quoted: fc.boolean(),
  });
  const cents = fc.array(fc.integer({ min: -1e9, max: 1e9 }), { minLength: 4, maxLength: 4 });
  const encodings = fc.constantFrom('utf8', 'utf16', 'windows-1252');
  await fc.assert(
    fc.asyncProperty(
      style,
      encodings,
      fc.constantFrom('en-US', 'de-DE'),
      fc.boolean(),
      cents,
      async (options, encoding, locale, titled, amounts) => {
        const rows = names.map((name, at) => [
          name,
          (amounts[at]! / 100).toLocaleString(locale, { minimumFractionDigits: 2 }),
        ]);
        const top = titled
          ? [['Customers, all'], [''], ['NAME', ' open_balance ']]
          : [['Name', 'Open Balance']];
        const { records } = await read(
          'customers',
          iconv.encode(stringify([...top, ...rows], options), encoding),
        );
        expect(records).toMatchObject(
          names.map((name, at) => ({ name, openingBalance: (amounts[at]! / 100).toFixed(2) })),
        );
      },
    ),
    { seed: 8, numRuns: 150 },
  );
});

test("an address's lines follow their numbers, wherever their columns stand", async () => {
  const { records } = await read(
    'customers',
    lines('Bill to 3,Bill to 2,Bill to 1,Customer', 'Springfield,8 Mill St,Acme,Acme'),
  );
  expect(records).toMatchObject([{ billingAddress: '8 Mill St, Springfield' }]);
});

test('a customer is never taken for a total or an empty cell, and what is left out is named', async () => {
  expect(
    await read(
      'customers',
      lines('Name,Email,Balance', 'Total,ap@total.test,"$1,250"', 'Nan,,#N/A', 'TOTAL,,"$1,250"'),
    ),
  ).toMatchObject({
    records: [{ name: 'Total', openingBalance: '1250.00' }, { name: 'Nan' }],
    notes: [{ row: 4 }, { row: 3, column: 'Balance' }],
    questions: [],
  });
});

test('a first and last name is the customer where there is no firm, and otherwise its contact', async () => {
  const { records } = await read(
    'customers',
    lines('First Name,Last Name,Company', 'Ann,Lee,', 'Bob,Ray,Ray Roofing'),
  );
  expect(records).toMatchObject([
    { name: 'Ann Lee', contacts: [] },
    { name: 'Ray Roofing', contacts: [{ name: 'Bob Ray' }] },
  ]);
  expect((await read('customers', lines('First,Last', 'Ann,Lee'))).records).toMatchObject([
    { name: 'Ann Lee' },
  ]);
});

test("QuickBooks' marks for an exempt customer, an inactive one and a fax number are understood", async () => {
  const { records } = await read(
    'customers',
    lines(
      'Customer,Sales Tax Code,Phone numbers',
      'School District,Non,Phone: 217-555-0101 Fax: 217-555-0199',
      'Old Co (deleted),Tax,',
      'Reseller,RSL,',
    ),
  );
  expect(records).toMatchObject([
    { taxExempt: true, phone: '217-555-0101', contacts: [], notes: 'Fax: 217-555-0199' },
    { name: 'Old Co', taxExempt: false, archived: true },
    { taxExempt: false, notes: 'Sales Tax Code: RSL' },
  ]);
});

test.each([
  ['Acme:5 Oak St', 'Acme,5 Oak St'],
  ['Acme:5 Oak St', '5 Oak St,5 Oak St'],
  ['Acme:5 Oak St', '5 Oak St,'],
  ['Acme:Maple Court:Bldg 2', 'Bldg 2,5 Oak St'],
])('the job %s, shipped to %s, keeps its street and nothing else', async (job, shipTo) => {
  const file = lines('Customer,Ship to 1,Ship to 2,Ship to 3', `${job},${shipTo},Springfield`);
  expect((await read('customers', file)).records).toMatchObject([
    { sites: [{ address: '5 Oak St, Springfield' }] },
  ]);
});

test('any bytes give a result or a refusal in words', async () => {
  const text = fc
    .string({ unit: fc.constantFrom(...'",;\n\r\t a1.-/:é\0', 'Name', 'Size', 'Date') })
    .map((typed) => Buffer.from(typed));
  await fc.assert(
    fc.asyncProperty(fc.oneof(text, fc.uint8Array()), (bytes) =>
      read('customers', Buffer.from(bytes)).then(
        () => true,
        (error) => error.constructor.name === 'UnreadableFile',
      ),
    ),
    { seed: 8, numRuns: 300 },
  );
});

test('a date that reads two ways follows the rest of its file, or is asked about', async () => {
  const tickets = (...dates: string[]) =>
    lines('Ticket,Date,Tons', ...dates.map((date, at) => `${at},${date},2`));
  expect((await read('tickets', tickets('03/04/2026', '25/04/2026'))).records[0]).toMatchObject({
    date: '2026-04-03',
  });
  expect(await read('tickets', tickets('03/04/2026'))).toMatchObject({
    records: [],
    questions: [{ choice: 'dateOrder', row: 2, column: 'Date', answer: null }],
  });
  expect((await read('tickets', tickets('03/04/2026'), { dateOrder: 'monthFirst' })).records).toMatchObject([
    { date: '2026-03-04' },
  ]);
});

test.each([
  ['Net (lb)', '6480'],
  ['Net tons', '6.48'],
])('6,480 under %s is a weight that a truck can carry', async (heading, net) => {
  expect(
    (await read('tickets', lines(`Ticket;Date;${heading}`, '1;2026-03-04;6,480'))).records,
  ).toMatchObject([{ net }]);
});

test("a workbook's dates and numbers are read as they are", async () => {
  const date = { value: new Date('2026-03-04'), format: 'dd/mm/yyyy' };
  const workbook = await writeXlsx([
    ['Ticket', 'Date', 'Tons'],
    ['007', date, 1.234],
  ]).toBuffer();
  expect((await read('tickets', workbook)).records).toEqual([
    { number: '007', date: '2026-03-04', net: '1.234', unit: 'shortTon' },
  ]);
});

test('text that an export guarded from spreadsheets comes back as it was', async () => {
  const exported = toCsv([
    ['Customer', 'Phone'],
    ['=1+1', '+1 217 555 0101'],
  ]);
  expect((await read('customers', Buffer.from(exported))).records).toMatchObject([
    { name: '=1+1', phone: '+1 217 555 0101' },
  ]);
});

test.each([
  ['an open quote', lines('Name,Phone', 'Acme,1', '"Peña,2', 'Last,3'), 'Row 3 has a quotation mark'],
  [
    'a zip that is no workbook',
    Buffer.from(zipSync({ 'a.txt': new Uint8Array(1) })),
    "isn't an Excel workbook",
  ],
  ['too many columns', lines('a,'.repeat(300)), 'limit of 200 columns'],
  ['only empty rows', lines(',,', ''), 'The file is empty'],
])('a file with %s is refused with its cause', async (_, file, cause) => {
  await expect(read('customers', file)).rejects.toThrow(cause);
});
