import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { spawnServer } from '../../packages/server/src/testing/command';

/** The built `haulyard demo`, with a short history. */
export async function startDemo(days = 10) {
  const folder = await mkdtemp(join(tmpdir(), 'haulyard-demo-'));
  const server = await spawnServer({ HAULYARD_DATA: folder, HAULYARD_DEMO_DAYS: String(days) }, ['demo']);
  return {
    url: server.url,
    async stop() {
      await server.stop();
      await rm(folder, { recursive: true, force: true });
    },
  };
}
