import { readdir, readFile } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { Logger, runMigrations } from 'graphile-worker';
import { type Migration, Migrator, sql } from 'kysely';
import type { Pool } from 'pg';
import { shipped } from '../paths';
import { messageOf, OperatorError } from '../runtime/operator-error';
import { VERSION } from '../version';
import type { Db } from './connect';

const FOLDER = shipped('packages/server/migrations');

async function getMigrations(): Promise<Record<string, Migration>> {
  const migrations = (await readdir(FOLDER)).map((file): [string, Migration] => [
    basename(file, '.sql'),
    { up: async (db) => void (await sql.raw(await readFile(join(FOLDER, file), 'utf8')).execute(db)) },
  ]);
  return Object.fromEntries(migrations);
}

export async function checkKnownMigrations(applied: string[], holder: 'database' | 'backup'): Promise<void> {
  const known = await getMigrations();
  if (applied.some((name) => !(name in known)))
    throw new OperatorError(
      `This ${holder} comes from a newer Haulyard than this one (${VERSION}). Upgrade Haulyard first.`,
    );
}

/** `fresh` is a database that Haulyard has never used. One that a newer Haulyard has used is refused. */
export async function pendingMigrations(db: Db): Promise<{ fresh: boolean; pending: string[] }> {
  const used = await sql`select where to_regclass('kysely_migration') is not null`.execute(db);
  const { rows } =
    used.rows.length > 0
      ? await sql<{ name: string }>`select name from kysely_migration`.execute(db)
      : { rows: [] };
  const applied = rows.map(({ name }) => name);
  await checkKnownMigrations(applied, 'database');
  return {
    fresh: applied.length === 0,
    pending: Object.keys(await getMigrations()).filter((name) => !applied.includes(name)),
  };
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
