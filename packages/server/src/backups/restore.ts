import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { checkKnownMigrations, migrate, pendingMigrations } from '../database/migrate';
import { liveProcesses } from '../operations/presence';
import { messageOf, OperatorError } from '../runtime/operator-error';
import type { Storage } from '../runtime/services';
import { keepBackup } from './keep-backup';
import { runPostgresTool } from './postgres-tool';
import { DUMP, FILES, type Manifest, verifySnapshot } from './snapshot';

/** Refuses a backup that is damaged, empty or too new, before anything is touched. */
export async function proveBackup(folder: string): Promise<Manifest> {
  const manifest = await verifySnapshot(folder);
  if (manifest.companies === 0) throw new OperatorError('The backup is empty: it holds no company.');
  await checkKnownMigrations(manifest.migrations, 'backup');
  return manifest;
}

/** Replaces the database in one transaction. Gives the path of the backup that holds what was there. */
export async function restore(
  storage: Storage,
  folder: string,
  manifest: Manifest,
  scratch: string,
): Promise<string | undefined> {
  const db = storage.allCompanies;
  let replaced: string | undefined;
  if ((await pendingMigrations(db)).fresh) {
    // A dump names the cluster's roles but does not make them. The migrations do.
    await migrate(db, storage.pool);
  } else {
    if (storage.config.databaseUrl && (await liveProcesses(db)).length > 0)
      throw new OperatorError('Haulyard is running on this database. Stop all of its processes first.');
    replaced = await keepBackup(storage, 'restore').catch((error: unknown) => {
      throw new OperatorError(
        `The present data could not be saved first (${messageOf(error)}). Restore into an empty data folder or database instead.`,
      );
    });
  }

  const script = join(scratch, 'restore.sql');
  await runPostgresTool(storage, 'pg_restore', () => ['--no-owner', `--file=${script}`, join(folder, DUMP)]);
  // A file never changes, so adding the backup's disturbs nothing if the database then fails.
  for (const name in manifest.parts) {
    if (name.startsWith(FILES))
      await storage.files.put(name.slice(FILES.length), await readFile(join(folder, name)));
  }
  await runPostgresTool(storage, 'psql', (database) => [
    database,
    '--no-psqlrc',
    '--quiet',
    '--single-transaction',
    '--set=ON_ERROR_STOP=1',
    '--command=set client_min_messages = error; drop schema public, graphile_worker cascade; create schema public',
    `--file=${script}`,
    '--command=analyze',
  ]);
  return replaced;
}
