import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { customersApi } from '@haulyard/core/customers/api';
import { operationsApi } from '@haulyard/core/operations/api';
import { faultOf } from '@haulyard/core/operations/fault';
import pg from 'pg';
import { spawnServer } from '../testing/command';
import { eventually } from '../testing/eventually';
import { emptyHauler } from '../testing/hauler';
import { createDatabase } from '../testing/server';

const items = [];
const rollbar = createServer(async (request, response) => {
  items.push({ token: request.headers['x-rollbar-access-token'], bytes: await text(request) });
  response.end('{"err":0,"result":{"uuid":"1"}}');
});
let server, hauler, DATABASE_URL;
let logged = '';

beforeAll(async () => {
  await once(rollbar.listen(0, '127.0.0.1'), 'listening');
  DATABASE_URL = await createDatabase();
  server = await spawnServer({
    DATABASE_URL,
    HAULYARD_DATA: join(process.env.TEST_FOLDER, randomUUID()),
    LOG_LEVEL: 'info',
    METRICS_TOKEN: 'for-the-collector',
    ROLLBAR_TOKEN: 'server-token',
    ROLLBAR_ENDPOINT: `http://127.0.0.1:${rollbar.address().port}/api/1/item/`,
  });
  server.process.stderr.removeAllListeners('data').on('data', (chunk) => (logged += chunk));
  hauler = await emptyHauler(server);
});
afterAll(() => server.stop().finally(() => rollbar.close()));

async function nextItem() {
  await eventually(() => expect(items).toHaveLength(1));
  const { token, bytes } = items.pop();
  expect(token).toBe('server-token');
  expect(bytes).not.toMatch(
    /Private|example\.test|555-0100|127\.0\.0\.1|Test (Admin|driver)|eyJ|SLUG|node_modules/,
  );
  const { data } = JSON.parse(bytes);
  expect(Object.keys(data).sort()).toEqual([
    'body',
    'code_version',
    'custom',
    'environment',
    'level',
    'uuid',
  ]);
  expect(data.body.trace.frames.length).toBeGreaterThan(0);
  return data;
}

test("a server error reaches Rollbar with the company and role, and nothing of anyone's data", async () => {
  const database = new pg.Client(DATABASE_URL);
  await database.connect();
  await database.query(`
    create function quote_row() returns trigger language plpgsql as 'begin raise exception ''Broke on %'', new; end';
    create trigger broken before insert on customers for each row execute function quote_row()`);
  await database.end();
  const customer = { name: 'Private Person', billingEmail: 'private@example.test', phone: '217-555-0100' };
  await expect(hauler.admin.call(customersApi.create, customer)).rejects.toMatchObject({ status: 500 });
  const { custom, body } = await nextItem();
  expect(custom).toEqual({
    platform: 'server',
    route: '/api/customers',
    companyId: hauler.companyId,
    role: 'admin',
  });
  expect(body.trace.exception.message).toBe('P0001');
});

test("an error in the app reaches Rollbar without its message or the page's address", async () => {
  const driver = await hauler.addUser('driver');
  const error = new TypeError('No gate code for\n    at Private (private@example.test.js:1:1)');
  error.stack = `TypeError: ${error.message}\n    at render (https://haul.example.test/assets/Stop-1a.js?k=SLUG:7:9)\n    at https://haul.example.test/t/SLUG:1:2`;
  await driver.call(operationsApi.reportFault, { platform: 'android', fault: faultOf(error) });
  const { custom, body } = await nextItem();
  expect(custom).toEqual({ platform: 'android', companyId: hauler.companyId, role: 'driver' });
  expect(body.trace).toEqual({
    exception: { class: 'TypeError' },
    frames: [{ filename: 'Stop-1a.js', lineno: 7, colno: 9, method: 'render' }],
  });
});

test('the log and the metrics name routes, never tokens or tracking slugs', async () => {
  await fetch(`${server.url}/api/track/${'SLUG'.padEnd(22, 'x')}?key=SLUG`);
  await eventually(() => expect(logged).toContain('"route":"/api/track/:slug"'));
  expect((await fetch(`${server.url}/metrics`)).status).toBe(401);
  const metrics = await (
    await fetch(`${server.url}/metrics`, { headers: { authorization: 'Bearer for-the-collector' } })
  ).text();
  expect(metrics).toMatch(
    /haulyard_request_seconds_count{method="GET",route="\/api\/track\/:slug",status="\d+"} 1/,
  );
  expect(metrics).toContain('haulyard_jobs_failed 0');
  expect(logged + metrics).not.toMatch(/SLUG|eyJ/);
});
