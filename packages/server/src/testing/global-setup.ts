import { execFileSync } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pino } from 'pino';
import { connect } from '../database/connect';
import { migrate } from '../database/migrate';
import { startPrivateCluster } from '../database/private-cluster';
import { shipped } from '../paths';

/** One PostgreSQL for the run, with a migrated template that each test server copies. */
export default async function setUp() {
  execFileSync(
    'node',
    ['--input-type=module', '-e', "import { build, HEADLESS } from './scripts/prepare.mjs'; build(HEADLESS)"],
    { cwd: shipped('') },
  );
  const folder = await mkdtemp(join(tmpdir(), 'haulyard-test-'));
  const cluster = await startPrivateCluster(folder, ['fsync=off', 'max_connections=300']);
  globalThis.stopTestCluster = async () => {
    await cluster.stop();
    await rm(folder, { recursive: true, force: true });
  };
  try {
    const { db, pool } = await connect(
      cluster.url.replace(/postgres$/, 'template1'),
      pino({ level: 'silent' }),
    );
    await migrate(db, pool).finally(() => pool.end());
  } catch (error) {
    await globalThis.stopTestCluster();
    throw error;
  }
  process.env.TEST_DATABASE_URL = cluster.url;
  process.env.TEST_FOLDER = folder;
}
