import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { freePort } from '../database/private-cluster';
import { haulyard, spawnServer } from '../testing/command';
import { emptyHauler, signedIn } from '../testing/hauler';
import { createDatabase } from '../testing/server';

const newFolder = () => ({ HAULYARD_DATA: join(process.env.TEST_FOLDER, randomUUID()) });
const refusal = (words) => ({ status: 1, stdout: '', stderr: expect.stringMatching(words) });

test('the private database serves one server, stops with it, and keeps its data', async () => {
  const folder = newFolder();
  const pidFile = join(folder.HAULYARD_DATA, 'postgres/data/postmaster.pid');
  let server = await spawnServer(folder);
  try {
    const { admin } = await emptyHauler(server);
    const DATABASE_URL = await createDatabase();
    const [sameFolder, samePort] = await Promise.all([
      haulyard(['start'], { ...folder, PORT: '0' }),
      haulyard(['start'], {
        ...newFolder(),
        DATABASE_URL,
        PORT: new URL(server.url).port,
      }),
    ]);
    expect(sameFolder).toEqual(refusal(/already running.*HAULYARD_DATA/));
    expect(samePort).toEqual(refusal(/is in use.*PORT=/));

    expect(existsSync(pidFile)).toBe(true);
    await server.stop('SIGINT');
    expect([server.process.exitCode, existsSync(pidFile)]).toEqual([0, false]);

    server = await spawnServer(folder);
    expect((await signedIn(server, admin.email)).id).toBe(admin.id);
  } finally {
    await server.stop();
  }
}, 120_000);

test('an unreachable database or a malformed setting is named', async () => {
  const DATABASE_URL = `postgres://nobody@127.0.0.1:${await freePort()}/haulyard`;
  expect(await haulyard(['start'], { ...newFolder(), DATABASE_URL })).toEqual(
    refusal(/Can't use PostgreSQL.*DATABASE_URL/),
  );
  expect(await haulyard(['start'], { ...newFolder(), PORT: 'eighty' })).toEqual(
    refusal(/PORT: must be a port number/),
  );
});
