import { join } from 'node:path';
import { backupSettings, keepBackup } from '../backups/keep-backup';
import { connect } from '../database/connect';
import { migrate, pendingMigrations } from '../database/migrate';
import { startPrivateCluster } from '../database/private-cluster';
import { diskStore } from '../files/file-store';
import { smtpMailer } from '../mail/mailer';
import { openMaps } from '../maps/maps';
import { openLog } from '../operations/log';
import { openHub } from '../realtime/hub';
import type { Config } from './config';
import { makeDataFolder } from './data-folder';
import { repeat } from './repeat';
import { createSecrets, keptSecret } from './secrets';
import type { Clock, Services, Storage } from './services';
import { createTeardown, type Teardown } from './teardown';

export interface ServiceOptions {
  clock?: Clock;
  demo?: Services['demo'];
}

/** Opens the files and the database, starting the private one if need be. */
export async function openStorage(config: Config, teardown: Teardown, clock?: Clock): Promise<Storage> {
  const { log, flush } = openLog(config);
  teardown.add(flush);
  await makeDataFolder(config.dataFolder);
  const files = config.variables.S3_BUCKET
    ? (await import('../files/s3-store')).s3Store(config.variables)
    : diskStore(join(config.dataFolder, 'files'));

  let databaseUrl = config.databaseUrl;
  const cluster = databaseUrl ? undefined : await startPrivateCluster(config.dataFolder);
  if (cluster) teardown.add(cluster.stop);
  const { db, pool } = await connect((databaseUrl ??= cluster!.url), log);
  teardown.add(() => pool.end());
  if (cluster) {
    const check = (): Promise<unknown> => pool.query('select').catch(cluster.revive);
    teardown.add(repeat(1000, check, (err) => log.warn({ err }, 'PostgreSQL could not be restarted')));
  }
  return {
    config,
    clock: clock ?? { now: () => new Date() },
    log,
    databaseUrl,
    allCompanies: db,
    pool,
    files,
  };
}

/** Opens the storage, migrates it, and builds what rests on it. */
export async function openServices(
  config: Config,
  teardown: Teardown,
  options: ServiceOptions = {},
): Promise<Services> {
  const storage = await openStorage(config, teardown, options.clock);
  const { fresh, pending } = await pendingMigrations(storage.allCompanies);
  if (backupSettings(config).keptDays > 0 && !fresh && pending.length > 0)
    storage.log.warn({ backup: await keepBackup(storage, 'upgrade') }, 'Backed up before the upgrade');
  await migrate(storage.allCompanies, storage.pool);

  const hub = openHub(storage.pool, storage.databaseUrl, storage.log);
  teardown.add(hub.close);
  const maps = openMaps(config.dataFolder);
  teardown.add(maps.close);

  return {
    ...storage,
    publicUrl: config.publicUrl ?? `http://localhost:${config.port}`,
    secrets: createSecrets(config.secret ?? keptSecret(join(config.dataFolder, 'secret.key'))),
    hub,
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
