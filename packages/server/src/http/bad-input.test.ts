import { once } from 'node:events';
import { createServer } from 'node:net';
import { takesJsonBody } from '@haulyard/core/contract/endpoint';
import { startSampleCompany } from '../testing/sample-company';
import { exampleOf, referredRows, ROUTES, send } from './testing/every-route';

let sample, ids;
beforeAll(async () => {
  sample = await startSampleCompany();
  ids = await referredRows(sample.idIn);
}, 240_000);
afterAll(() => sample.stop());

const callerOf = ({ access }) => sample.people[Array.isArray(access) ? access[0] : 'admin'];
const isRefusal = ({ status, text }) => status >= 400 && status < 500 && JSON.parse(text).message.length > 5;

/** Puts each of `valuesFor(field)` in each field of each operation, and lists the answers that `accept` does not. */
async function faults(valuesFor, accept) {
  const found = [];
  for (const { name, endpoint, schema, fields } of ROUTES) {
    for (const field of fields) {
      const inBody = takesJsonBody(endpoint) && !endpoint.path.includes(`:${field.path[0]}`);
      for (const value of valuesFor(field.schema, inBody)) {
        const input = exampleOf(schema, ids, { path: field.path, value });
        const answer = await send(sample.server, callerOf(endpoint), endpoint, input);
        const sent = JSON.stringify(value).slice(0, 30);
        if (!accept(answer)) found.push(`${name} ${field.path.join('.')}=${sent}: ${answer.status}`);
      }
    }
  }
  return found;
}

test('the OpenAPI document lists exactly the operations tried here', async () => {
  const { paths } = await (await fetch(`${sample.server.url}/openapi.json`)).json();
  const listed = Object.entries(paths).flatMap(([path, methods]) =>
    Object.keys(methods).map((method) => `${method.toUpperCase()} ${path.replace(/{(\w+)}/g, ':$1')}`),
  );
  expect(listed.sort()).toEqual(ROUTES.map(({ name }) => name).sort());
});

test('a wrong type or a NUL in any field is refused with a cause', async () => {
  const wrong = ({ type }, inBody) => [
    'a\0b',
    ...(inBody && type ? [type === 'array' ? { a: 1 } : [[]]] : []),
    ...(['integer', 'number', 'boolean'].includes(type) ? ['many'] : []),
  ];
  // A bad point is dropped and counted instead, so that it never blocks the rest of its batch.
  const isDropped = ({ status, text }) => status === 200 && 'dropped' in JSON.parse(text);
  expect(await faults(wrong, (answer) => isRefusal(answer) || isDropped(answer))).toEqual([]);
}, 240_000);

test('a malformed, deeply nested or huge body is refused with a cause', async () => {
  const found = [];
  for (const { name, endpoint, schema } of ROUTES.filter((route) => takesJsonBody(route.endpoint))) {
    const bodies = {
      cutOff: '{"name": "Acme',
      text: '"Acme"',
      nested: `{"a":${'['.repeat(20_000)}${']'.repeat(20_000)}}`,
      huge: JSON.stringify({ a: 'x'.repeat(endpoint.maxBodyBytes ?? 2 ** 20) }),
    };
    for (const [kind, body] of Object.entries(bodies)) {
      const answer = await send(sample.server, callerOf(endpoint), endpoint, exampleOf(schema, ids), body);
      if (!isRefusal(answer)) found.push(`${name} ${kind}: ${answer.status}`);
    }
  }
  expect(found).toEqual([]);
}, 240_000);

test('no extreme value breaks an operation, and no field makes the server call an address', async () => {
  let calls = 0;
  const listener = createServer((socket) => (calls++, socket.destroy())).listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const address = `127.0.0.1:${listener.address().port}`;

  const extremes = (schema) => {
    if (schema.enum || schema.format === 'uuid') return [];
    if (schema.format === 'date') return ['1990-01-01', '2199-12-31'];
    if (schema.format === 'date-time') return ['1990-01-01T00:00:00+23:59', '2199-12-31T23:59:59Z'];
    if (schema.type === 'array') return [[]];
    if (schema.type === 'string')
      return schema.pattern
        ? ['0', '999999999.999999999']
        : [`http://${address}/`, address, `'"\\%_<b>=😀:*`, '__proto__'];
    return ['integer', 'number'].includes(schema.type)
      ? [schema.minimum ?? -1e300, schema.maximum ?? 1e300]
      : [];
  };
  expect(await faults(extremes, ({ status }) => status !== 500).finally(() => listener.close())).toEqual([]);
  expect(calls).toBe(0);
}, 480_000);
