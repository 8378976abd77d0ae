import { randomUUID } from 'node:crypto';
import { join } from 'node:path';
import { runOnce } from 'graphile-worker';
import pg from 'pg';
import { features } from '../features';
import { runnerOptions } from '../jobs/runner';
import { readConfig, type Variables } from '../runtime/config';
import { type Server, type ServerOptions, startServer } from '../runtime/start-server';

/** 09:00 on Monday 1 March 2027 in Chicago. */
export const TEST_START = '2027-03-01T15:00:00.000Z';

/** An empty, migrated database on the run's PostgreSQL. */
export async function createDatabase(): Promise<string> {
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  const client = new pg.Client(process.env.TEST_DATABASE_URL);
  await client.connect();
  await client.query(`create database ${name}`).finally(() => client.end());
  return process.env.TEST_DATABASE_URL!.replace(/postgres$/, name);
}

export interface TestServer extends Server {
  /** Sets the server's clock, which otherwise stands still. */
  setTime(moment: string | Date): void;
  /** Runs every waiting job once, due or not, and the jobs that those add. */
  runJobs(): Promise<void>;
}

/** The real server on a database of its own. */
export async function startTestServer(
  variables: Variables = {},
  options: ServerOptions = {},
): Promise<TestServer> {
  let now = new Date(TEST_START);
  const config = readConfig({
    PORT: '0',
    LOG_LEVEL: 'error',
    HAULYARD_DATA: join(process.env.TEST_FOLDER!, randomUUID()),
    DATABASE_URL: variables.DATABASE_URL ?? (await createDatabase()),
    ...variables,
  });
  const server = await startServer(config, { clock: { now: () => now }, jobs: false, ...options });
  return {
    ...server,
    setTime: (moment) => void (now = new Date(moment)),
    async runJobs() {
      await server.services.pool.query(
        'update graphile_worker._private_jobs set run_at = least(run_at, now())',
      );
      await runOnce({ ...runnerOptions(server.services, features), concurrency: 1 });
    },
  };
}

/** One server for the tests of a file, its clock set back before each. Each test makes a company of its own. */
export function serverForFile(variables: () => Variables | Promise<Variables> = () => ({})): TestServer {
  const server = {} as TestServer;
  beforeAll(async () => void Object.assign(server, await startTestServer(await variables())));
  beforeEach(() => server.setTime(TEST_START));
  afterAll(() => server.stop());
  return server;
}
