import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { startPrivateCluster } from '../../packages/server/src/database/private-cluster';
import type { Variables } from '../../packages/server/src/runtime/config';
import { createTeardown, type Teardown } from '../../packages/server/src/runtime/teardown';
import { spawnServer } from '../../packages/server/src/testing/command';
import { startRelay } from '../../packages/server/src/testing/relay';
import { startSeaweed } from './seaweed';

async function inNewFolder(start: (folder: string, teardown: Teardown) => Promise<string>) {
  const teardown = createTeardown();
  const dataFolder = await mkdtemp(join(tmpdir(), 'haulyard-e2e-'));
  teardown.add(() => rm(dataFolder, { recursive: true, force: true }));
  try {
    return { url: await start(dataFolder, teardown), dataFolder, stop: teardown.run };
  } catch (error) {
    await teardown.run();
    throw error;
  }
}

/** The built command, on its own data folder and PostgreSQL. */
export const startAlone = (variables: Variables, args = ['start']) =>
  inNewFolder(
    async (folder, { keep }) => keep(await spawnServer({ ...variables, HAULYARD_DATA: folder }, args)).url,
  );

export const startDemo = (days = 10) => startAlone({ HAULYARD_DEMO_DAYS: String(days) }, ['demo']);

/** Two API processes behind a load balancer and a worker, which share only PostgreSQL and an S3 bucket. */
export const startCluster = (variables: Variables) =>
  inNewFolder(async (folder, { keep }) => {
    const apis: string[] = [];
    const url = `http://${keep(await startRelay(apis)).host}`;
    const shared = {
      ...variables,
      ...keep(await startSeaweed(join(folder, 's3'))).variables,
      DATABASE_URL: keep(await startPrivateCluster(folder)).url,
      HAULYARD_SECRET: randomUUID(),
      HAULYARD_OPEN_SIGN_UP: 'true',
      PUBLIC_URL: url,
    };
    const run = async (name: string, ...args: string[]) =>
      keep(await spawnServer({ ...shared, HAULYARD_DATA: join(folder, name) }, args)).url;
    const [one, other] = await Promise.all([
      run('one', 'start', '--no-jobs'),
      run('other', 'start', '--no-jobs'),
      run('worker', 'worker'),
    ]);
    apis.push(one, other);
    return url;
  });
