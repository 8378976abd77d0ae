import { execFile } from 'node:child_process';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { majorVersionIn, requirePostgres } from '../database/postgres-programs';
import { messageOf, OperatorError } from '../runtime/operator-error';
import type { Storage } from '../runtime/services';

/** An older pg_dump refuses the server, and a newer one writes settings that the server does not know. */
async function closestPrograms({ pool }: Storage): Promise<string> {
  const { rows } = await pool.query("select current_setting('server_version_num')::int / 10000 as major");
  const installed = await Promise.all(
    (await requirePostgres()).map(async (folder) => ({ folder, major: await majorVersionIn(folder) })),
  );
  const [closest] = installed.filter(({ major }) => major >= rows[0].major).sort((a, b) => a.major - b.major);
  if (!closest)
    throw new OperatorError(
      `Backups need the programs of PostgreSQL ${rows[0].major}. Install that version.`,
    );
  return closest.folder;
}

/** Runs one of PostgreSQL's programs. `args` is given the database's address, without its password. */
export async function runPostgresTool(
  storage: Storage,
  program: 'pg_dump' | 'pg_restore' | 'psql',
  args: (database: string) => string[],
): Promise<void> {
  // Other users of the machine can read a command line, but not its environment.
  const url = new URL(storage.databaseUrl);
  const env = { ...process.env, ...(url.password && { PGPASSWORD: decodeURIComponent(url.password) }) };
  url.password = '';
  const path = join(await closestPrograms(storage), program);
  await promisify(execFile)(path, args(`--dbname=${url}`), { env }).catch((error: { stderr?: string }) => {
    throw new OperatorError(`${program} failed: ${error.stderr?.trim() || messageOf(error)}`);
  });
}
