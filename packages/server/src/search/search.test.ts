import { invoicesApi } from '@haulyard/core/billing/api';
import { customersApi } from '@haulyard/core/customers/api';
import { ordersApi } from '@haulyard/core/orders/api';
import { searchApi } from '@haulyard/core/search/api';
import { stopsApi } from '@haulyard/core/stops/api';
import { emptyHauler, type Hauler, stockedHauler } from '../testing/hauler';
import { serverForFile } from '../testing/server';

const server = serverForFile();

let hauler: Hauler;
const titles = async (q, { admin } = hauler) =>
  (await admin.call(searchApi.search, { q })).hits.map(({ title }) => title);

beforeAll(async () => {
  hauler = await stockedHauler(server);
  const { call } = hauler.admin;
  const { id: customerId } = await call(customersApi.create, {
    name: "O'Hara & Peña",
    phone: '(217) 555-0142',
  });
  await call(customersApi.addContact, { customerId, name: 'Site office', phone: '3125550177' });
  const { id } = await hauler.assigned({ poNumber: 'JB-4471/2' });
  await call(stopsApi.complete, { id, ticket: { number: '0088213', net: '3.2', unit: 'shortTon' } });
});

test.each([
  ['roof ac', 'Acme Roofing'],
  ['ohara PENA', "O'Hara & Peña"],
  ['O’Hara', "O'Hara & Peña"],
  ['2175550142', "O'Hara & Peña"],
  ['+1 217 555 0142', "O'Hara & Peña"],
  ['555-0142', "O'Hara & Peña"],
  ['(312) 555-0177', 'Site office'],
  ['120 quar', '120 Quarry Rd, Springfield'],
  ['#1001', 'Order 1001 · Swap 20 yd'],
  ['jb4471', 'Order 1001 · Swap 20 yd'],
  ['PO 4471', 'Order 1001 · Swap 20 yd'],
  ['2041', 'Container 2041'],
  ['88213', 'Ticket 0088213'],
])('"%s" finds %s first', async (q, title) => {
  expect((await titles(q))[0]).toBe(title);
});

test('an invoice is found by its number', async () => {
  const [{ number }] = (await hauler.admin.call(invoicesApi.list, {})).items;
  expect(await titles(number)).toContain(number);
});

test.each(['%', '_', '\\', "'; --", 'acme peña', '99999999999', 'x'.repeat(200)])(
  '"%s" finds nothing',
  async (q) => {
    expect(await titles(q)).toEqual([]);
  },
);

test('it follows edits and deletions, and keeps to the company', async () => {
  const { id } = await hauler.order({ poNumber: 'FIRST' });
  await hauler.admin.call(ordersApi.update, { id, poNumber: 'SECOND' });
  expect([await titles('first'), await titles('second')]).toEqual([[], ['Order 1002 · Swap 20 yd']]);
  expect(await titles('second', await emptyHauler(server))).toEqual([]);
  await hauler.admin.call(ordersApi.remove, { id });
  expect(await titles('second')).toEqual([]);
});
