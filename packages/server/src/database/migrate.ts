import { readdir, readFile } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { Logger, runMigrations } from 'graphile-worker';
import { type Migration, Migrator, sql } from 'kysely';
import type { Pool } from 'pg';
import { shipped } from '../paths';
import { messageOf, OperatorError } from '../runtime/operator-error';
import type { Db } from './connect';

const FOLDER = shipped('packages/server/migrations');

async function getMigrations(): Promise<Record<string, Migration>> {
  const migrations = (await readdir(FOLDER)).map((file): [string, Migration] => [
    basename(file, '.sql'),
    { up: async (db) => void (await sql.raw(await readFile(join(FOLDER, file), 'utf8')).execute(db)) },
  ]);
  return Object.fromEntries(migrations);
}

/** Applies what is missing in one transaction, under a lock, so that several processes can start at once. */
export async function migrate(db: Db, pool: Pool): Promise<void> {
  await runMigrations({ pgPool: pool, logger: new Logger(() => () => {}) });
  const { error } = await new Migrator({
    db: db.withoutPlugins(),
    provider: { getMigrations },
  }).migrateToLatest();
  if (error)
    throw new OperatorError(`The database could not be upgraded, and is unchanged: ${messageOf(error)}`);
}
