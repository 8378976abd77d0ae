import { join } from 'node:path';
import { pino } from 'pino';
import { connect } from '../database/connect';
import { migrate } from '../database/migrate';
import { startPrivateCluster } from '../database/private-cluster';
import { diskStore } from '../files/file-store';
import { smtpMailer } from '../mail/mailer';
import { openMaps } from '../maps/maps';
import { openHub } from '../realtime/hub';
import type { Config } from './config';
import { makeDataFolder } from './data-folder';
import type { Stop } from './feature';
import { createSecrets, keptSecret } from './secrets';
import type { Clock, Services } from './services';

/** Collects what must be stopped, to stop it in reverse. */
export interface Teardown {
  add(stop: Stop): void;
  run: Stop;
}

export function createTeardown(): Teardown {
  const stops: Stop[] = [];
  return {
    add: (stop) => void stops.unshift(stop),
    async run() {
      const failures: unknown[] = [];
      for (const stop of stops.splice(0)) await stop().catch((error: unknown) => failures.push(error));
      if (failures.length > 0) throw failures[0];
    },
  };
}

export interface ServiceOptions {
  clock?: Clock;
  demo?: Services['demo'];
}

/** Opens the database (starting the private one if need be), migrates it, and builds what rests on it. */
export async function openServices(
  config: Config,
  teardown: Teardown,
  options: ServiceOptions = {},
): Promise<Services> {
  const log = pino({ level: config.logLevel }, process.stderr);
  await makeDataFolder(config.dataFolder);

  let databaseUrl = config.databaseUrl;
  if (!databaseUrl) {
    const cluster = await startPrivateCluster(config.dataFolder);
    teardown.add(cluster.stop);
    databaseUrl = cluster.url;
  }
  const { db, pool } = await connect(databaseUrl, log);
  teardown.add(() => pool.end());
  await migrate(db, pool);

  const hub = openHub(pool, databaseUrl, log);
  teardown.add(hub.close);
  const maps = openMaps(config.dataFolder);
  teardown.add(maps.close);

  return {
    config,
    publicUrl: config.publicUrl ?? `http://localhost:${config.port}`,
    clock: options.clock ?? { now: () => new Date() },
    log,
    secrets: createSecrets(config.secret ?? keptSecret(join(config.dataFolder, 'secret.key'))),
    allCompanies: db,
    pool,
    hub,
    files: diskStore(join(config.dataFolder, 'files')),
    mailer: config.smtpUrl ? smtpMailer(config.smtpUrl) : null,
    maps,
    demo: options.demo ?? null,
  };
}

/** For a command that needs the database, whether or not the server is running. */
export async function withServices<Result>(
  config: Config,
  run: (services: Services) => Promise<Result>,
): Promise<Result> {
  const teardown = createTeardown();
  try {
    return await run(await openServices(config, teardown));
  } finally {
    await teardown.run();
  }
}
