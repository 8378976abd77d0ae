import { customersApi } from '@haulyard/core/customers/api';
import { trucksApi } from '@haulyard/core/trucks/api';
import { emptyHauler } from '../testing/hauler';
import { serverForFile } from '../testing/server';

const server = serverForFile();

test('a write sent five times at once with one key takes effect once', async () => {
  const { admin } = await emptyHauler(server);
  const send = (name) => admin.call(customersApi.create, { name }, { idempotencyKey: 'one' });
  const replies = await Promise.all(Array.from({ length: 5 }, () => send('Acme')));
  expect(new Set(replies.map(({ id }) => id)).size).toBe(1);
  await expect(send('Another name')).rejects.toMatchObject({ status: 409, code: 'keyReused' });
  expect((await admin.call(customersApi.list, {})).items).toHaveLength(1);
});

test('a refused write leaves its key free', async () => {
  const { admin } = await emptyHauler(server);
  const send = (name) => admin.call(trucksApi.create, { name }, { idempotencyKey: 'one' });
  await expect(send('')).rejects.toMatchObject({ status: 400, fields: { name: 'Fill this in' } });
  await expect(send('Truck 1')).resolves.toMatchObject({ name: 'Truck 1' });
});

test('a write that the database holds up answers 503, and its retry takes effect once', async () => {
  const { admin } = await emptyHauler(server);
  const send = () => admin.call(trucksApi.create, { name: 'Truck 1' }, { idempotencyKey: 'slow' });
  const blocker = await server.services.pool.connect();
  await blocker.query('begin; lock table trucks');
  const refusal = await send().catch((error) => error);
  await blocker.query('rollback').finally(() => blocker.release());
  expect(refusal).toMatchObject({ status: 503 });
  await send();
  expect(await admin.call(trucksApi.list, {})).toHaveLength(1);
});

test('the OpenAPI document marks public operations, and pages carry a content security policy', async () => {
  const { paths } = await (await fetch(`${server.url}/openapi.json`)).json();
  expect(paths['/api/auth/sign-up'].post.security).toEqual([]);
  expect(paths['/geocode'].get.security).toEqual([{ accessToken: [] }]);
  const { headers, status } = await fetch(`${server.url}/healthz`);
  expect(status).toBe(200);
  expect(headers.get('content-security-policy')).toContain("script-src 'self';");
  expect(headers.get('x-content-type-options')).toBe('nosniff');
});
