import { Role } from '@haulyard/core/accounts/roles';
import { Amount } from '@haulyard/core/contract/fields';
import { customersApi } from '@haulyard/core/customers/api';
import { addUserTo, stockedHauler } from '../testing/hauler';
import { startSampleCompany } from '../testing/sample-company';
import { jsonSchemaOf } from './read-input';
import { exampleOf, referredRows, ROUTES, send } from './testing/every-route';

const PRIVATE = ROUTES.filter(({ endpoint }) => endpoint.access !== 'public');
const admits = ({ access }, role) => Array.isArray(access) && access.includes(role);
const routesFor = (role) => PRIVATE.filter(({ endpoint }) => admits(endpoint, role));

let sample, ids, outsiders, otherCustomer, otherDriver;
beforeAll(async () => {
  sample = await startSampleCompany();
  ids = await referredRows(sample.idIn);
  const { admin } = sample.people;
  const { id: customerId } = await admin.call(customersApi.create, { name: 'A Newcomer' });
  otherCustomer = await addUserTo(sample.server, admin, 'customer', { customerId });
  otherDriver = await addUserTo(sample.server, admin, 'driver');
  const rival = await stockedHauler(sample.server);
  outsiders = {
    admin: rival.admin,
    dispatcher: await rival.addUser('dispatcher'),
    driver: rival.driver,
    customer: await rival.addUser('customer', { customerId: rival.customer.id }),
  };
}, 240_000);
afterAll(() => sample.stop());

async function unexpected(requests, expected) {
  expect(requests.length).toBeGreaterThan(0);
  const found = [];
  for (const { route, person, change } of requests) {
    const { status } = await send(
      sample.server,
      person,
      route.endpoint,
      exampleOf(route.schema, ids, change),
    );
    if (!expected.includes(status)) found.push(`${route.name} ${change?.path.join('.') ?? ''}: ${status}`);
  }
  return found;
}

/** One request for each id that a route takes, naming a row of the sample company. */
const reaching = (person, isClosed = (_table) => true) =>
  routesFor(person.role).flatMap((route) =>
    route.fields
      .filter(({ schema }) => schema.table && isClosed(schema.table))
      .map(({ path, schema }) => ({ route, person, change: { path, value: ids[schema.table] } })),
  );

test('every route that is not declared public refuses a missing or forged token', async () => {
  const [header, claims] = sample.people.admin.tokens.accessToken.split('.');
  const forger = { tokens: { accessToken: `${header}.${claims}.` } };
  const requests = PRIVATE.flatMap((route) => [{ route }, { route, person: forger }]);
  expect(await unexpected(requests, [401])).toEqual([]);
});

test.each(Role.options)('every route that does not admit the role %s refuses it', async (role) => {
  const closed = PRIVATE.filter(({ endpoint }) => !admits(endpoint, role));
  expect(
    await unexpected(
      closed.map((route) => ({ route, person: outsiders[role] })),
      [403],
    ),
  ).toEqual([]);
});

test.each(Role.options)("to another company's %s, every row is missing", async (role) => {
  expect(await unexpected(reaching(outsiders[role]), [404])).toEqual([]);
});

test('another customer and another driver are refused every row', async () => {
  const SHARED_BY_DRIVERS = ['trucks', 'facilities', 'containers', 'extra_items'];
  const filled = new Set();
  for (const table in ids) if ((await sample.idsIn(table)).includes(ids[table])) filled.add(table);
  const requests = [
    ...reaching(otherCustomer, (table) => filled.has(table)),
    ...reaching(otherDriver, (table) => filled.has(table) && !SHARED_BY_DRIVERS.includes(table)),
  ];
  expect(await unexpected(requests, [403])).toEqual([]);
});

test("no list shows the company's work to another company, customer or driver", async () => {
  const tables = ['orders', 'customers', 'rentals', 'invoices', 'payments', 'tickets'];
  const secrets = new Set((await Promise.all(tables.map(sample.idsIn))).flat());
  secrets.delete(otherCustomer.customerId);
  const leaking = async (person) => {
    const found = [];
    for (const { name, endpoint, schema } of routesFor(person.role).filter(({ name }) =>
      name.startsWith('GET'),
    )) {
      const { text } = await send(sample.server, person, endpoint, exampleOf(schema, ids));
      if (
        (text.includes('Acme Roofing') && person.companyId === sample.companyId) ||
        text.match(/[\da-f-]{36}/g)?.some((id) => secrets.has(id))
      )
        found.push(name);
    }
    return found;
  };
  expect((await leaking(sample.people.admin)).length).toBeGreaterThan(5);
  for (const person of [otherCustomer, otherDriver, ...Object.values(outsiders)])
    expect(await leaking(person)).toEqual([]);
});

test('no answer to a driver has room for a price', () => {
  const priced = routesFor('driver').filter(({ endpoint }) =>
    JSON.stringify(jsonSchemaOf(endpoint.output, 'output')).includes(Amount.description),
  );
  expect(priced.map(({ name }) => name)).toEqual([]);
});

test('the only ids that drivers and customers send unchecked are those they make up for new records', () => {
  const unchecked = [...new Set([...routesFor('driver'), ...routesFor('customer')])].flatMap(
    ({ name, fields }) =>
      fields
        .filter(({ schema }) => schema.format === 'uuid' && !schema.table)
        .map(({ path }) => `${name} ${path.join('.')}`),
  );
  expect(unchecked.sort()).toEqual([
    'POST /api/messages id',
    'POST /api/shifts id',
    // An item that the office has since deleted must not refuse a completion.
    'POST /api/stops/:id/complete extras.0.itemId',
    'PUT /api/files/:id id',
  ]);
});
