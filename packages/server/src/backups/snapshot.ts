// A backup is a folder: manifest.json, database.dump (pg_dump's custom format) and files/COMPANY/ID.
import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { link, mkdir, readFile, stat, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { z } from 'zod';
import { isMissingFile } from '../files/file-store';
import { fileKey } from '../files/files';
import { OperatorError } from '../runtime/operator-error';
import type { Storage } from '../runtime/services';
import { VERSION } from '../version';
import { runPostgresTool } from './postgres-tool';

export const DUMP = 'database.dump';
export const FILES = 'files/';
const MANIFEST = 'manifest.json';

const Manifest = z.object({
  format: z.literal(1),
  version: z.string(),
  madeAt: z.string(),
  migrations: z.array(z.string()),
  companies: z.int(),
  parts: z
    .record(
      z.string().regex(/^(database\.dump|files\/[\da-f-]{36}\/[\da-f-]{36})$/),
      z.object({ bytes: z.int(), sha256: z.string() }),
    )
    .refine((parts) => DUMP in parts),
});
export type Manifest = z.infer<typeof Manifest>;
type Part = Manifest['parts'][string];

async function describePart(path: string): Promise<Part> {
  const hash = createHash('sha256');
  for await (const chunk of createReadStream(path)) hash.update(chunk);
  return { bytes: (await stat(path)).size, sha256: hash.digest('hex') };
}

export async function readManifest(folder: string): Promise<Manifest> {
  try {
    return Manifest.parse(JSON.parse(await readFile(join(folder, MANIFEST), 'utf8')));
  } catch {
    throw new OperatorError('This is not a whole Haulyard backup: its manifest is missing or unreadable.');
  }
}

export function sizeOf({ parts }: Manifest): number {
  return Object.values(parts).reduce((sum, { bytes }) => sum + bytes, 0);
}

/** Dumps the database, and lists its files as of the same instant. */
async function dump(
  storage: Storage,
  path: string,
): Promise<Pick<Manifest, 'migrations' | 'companies'> & { keys: string[] }> {
  const client = await storage.pool.connect();
  try {
    await client.query('begin isolation level repeatable read read only');
    const { rows } = await client.query(`
      select pg_export_snapshot() as snapshot, (select count(*) from companies) as companies,
        array(select name::text from kysely_migration order by name) as migrations`);
    const { snapshot, ...contents } = rows[0];
    const files = await client.query('select company_id, id from files');
    // Without --enable-row-security only a superuser could dump. The owner's policy shows it every row.
    await runPostgresTool(storage, 'pg_dump', (database) => [
      database,
      `--file=${path}`,
      `--snapshot=${snapshot}`,
      '--format=custom',
      '--compress=1',
      '--enable-row-security',
      '--exclude-table-data=processes',
    ]);
    return { ...contents, keys: files.rows.map((file) => fileKey(file.company_id, file.id)) };
  } finally {
    client.release(true);
  }
}

/** Stored files never change, so those in the `previous` backup are hard-linked and take no more room. */
export async function writeSnapshot(storage: Storage, folder: string, previous?: string): Promise<Manifest> {
  await mkdir(folder, { recursive: true, mode: 0o700 });
  const madeAt = storage.clock.now().toISOString();
  const { keys, ...contents } = await dump(storage, join(folder, DUMP));
  const parts: Manifest['parts'] = { [DUMP]: await describePart(join(folder, DUMP)) };
  const before = previous ? (await readManifest(previous)).parts : {};

  for (const key of keys) {
    const name = FILES + key;
    const path = join(folder, name);
    await mkdir(dirname(path), { recursive: true });
    const linked =
      before[name] &&
      (await link(join(previous!, name), path).then(
        () => before[name],
        () => undefined,
      ));
    try {
      if (!linked) await writeFile(path, await storage.files.get(key), { flush: true });
      parts[name] = linked ?? (await describePart(path));
    } catch (error) {
      // One lost photo must not stop every later backup.
      if (!isMissingFile(error)) throw error;
      storage.log.warn({ key }, 'A stored file is missing, so the backup lacks it');
    }
  }
  const manifest: Manifest = { format: 1, version: VERSION, madeAt, ...contents, parts };
  await writeFile(join(folder, MANIFEST), JSON.stringify(manifest), { flush: true });
  return manifest;
}

export async function verifySnapshot(folder: string): Promise<Manifest> {
  const manifest = await readManifest(folder);
  for (const [name, { sha256 }] of Object.entries(manifest.parts)) {
    const found = await describePart(join(folder, name)).catch(() => undefined);
    if (found?.sha256 !== sha256)
      throw new OperatorError(
        `The backup is damaged: ${name} is ${found ? 'not what was saved' : 'missing'}.`,
      );
  }
  return manifest;
}
