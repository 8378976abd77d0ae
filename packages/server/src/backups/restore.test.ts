import { randomUUID } from 'node:crypto';
import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { invoicesApi } from '@haulyard/core/billing/api';
import { filesApi } from '@haulyard/core/files/api';
import { mailApi } from '@haulyard/core/mail/api';
import { ordersApi } from '@haulyard/core/orders/api';
import { trucksApi } from '@haulyard/core/trucks/api';
import sharp from 'sharp';
import { haulyard } from '../testing/command';
import { emptyHauler, signedIn, stockedHauler } from '../testing/hauler';
import { startTestServer } from '../testing/server';

const scratch = () => join(process.env.TEST_FOLDER, randomUUID());
const file = scratch();
const photoId = randomUUID();
let source, hauler, saved;

async function contentsFor(server) {
  const { call } = await signedIn(server, hauler.admin.email);
  const lists = [ordersApi.list, invoicesApi.list, mailApi.list].map(
    async (list) => (await call(list, {})).items,
  );
  return Promise.all([...lists, call(filesApi.download, { id: photoId }).then((photo) => photo.text())]);
}

async function using(variables, look) {
  const server = await startTestServer(variables);
  return look(server).finally(server.stop);
}

beforeAll(async () => {
  source = await startTestServer();
  hauler = await stockedHauler(source);
  await hauler.completed({ tons: '3.2' });
  const body = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'red' } })
    .jpeg()
    .toBuffer();
  await hauler.admin.call(filesApi.uploadImage, { id: photoId }, { body });
  await source.runJobs();
  saved = await contentsFor(source);
  expect(saved.map(({ length }) => length)).not.toContain(0);
  expect(await haulyard(['backup', file], source.services.config.variables)).toMatchObject({ status: 0 });
}, 120_000);
afterAll(() => source.stop());

test('a backup restores whole under another, unprivileged database user, without the secret key', async () => {
  const secret = await readFile(join(source.services.config.dataFolder, 'secret.key'), 'utf8');
  expect((await readFile(file)).includes(secret)).toBe(false);

  const name = `user_${randomUUID().slice(0, 8)}`;
  await source.services.pool.query(
    `create role ${name} login password 'pass word' in role haulyard_owner, haulyard_tenant`,
  );
  await source.services.pool.query(`create database ${name} owner ${name} template template0`);
  const url = Object.assign(new URL(process.env.TEST_DATABASE_URL), {
    username: name,
    password: 'pass word',
    pathname: name,
  });
  const target = { HAULYARD_DATA: scratch(), DATABASE_URL: url.href };
  expect(await haulyard(['restore', file], target)).toMatchObject({ status: 0 });
  await using(target, async (server) => {
    expect(await contentsFor(server)).toEqual(saved);
    expect(await (await emptyHauler(server)).admin.call(trucksApi.list, {})).toEqual([]);
    await (await signedIn(server, hauler.admin.email)).call(trucksApi.create, { name: 'Bought later' });
  });

  const truckCount = () =>
    using(
      target,
      async (server) => (await (await signedIn(server, hauler.admin.email)).call(trucksApi.list, {})).length,
    );
  const again = await haulyard(['restore', file], target);
  expect(again).toMatchObject({ status: 0 });
  expect(await truckCount()).toBe(1);
  await haulyard(['restore', /kept in (.+)\.$/m.exec(again.stdout)[1]], target);
  expect(await truckCount()).toBe(2);
}, 180_000);

test('a damaged, cut-off, empty or foreign backup is refused, and so is a restore under a running server', async () => {
  const good = await readFile(file);
  const flipped = Buffer.from(good);
  flipped[good.indexOf('PGDMP') + 5000] ^= 1;
  const unused = scratch();
  await using({}, ({ services }) => haulyard(['backup', unused], services.config.variables));

  for (const [bytes, cause] of [
    [flipped, 'database.dump is not what was saved'],
    [good.subarray(0, good.length / 2), 'not a whole Haulyard backup'],
    [Buffer.alloc(0), 'not a whole Haulyard backup'],
    [Buffer.from('name,phone\n'.repeat(200)), 'not a whole Haulyard backup'],
    [await readFile(unused), 'holds no company'],
    [good, 'Stop all of its processes'],
  ]) {
    const path = scratch();
    await writeFile(path, bytes);
    const { status, stderr } = await haulyard(['restore', path], source.services.config.variables);
    expect([status, stderr]).toEqual([1, expect.stringContaining(cause)]);
  }
  expect(await contentsFor(source)).toEqual(saved);
}, 180_000);
