import { existsSync } from 'node:fs';
import { mkdtemp, rename, rm, stat } from 'node:fs/promises';
import { dirname, join, resolve } from 'node:path';
import * as tar from 'tar';
import { pendingMigrations } from '../database/migrate';
import { readConfig } from '../runtime/config';
import { lockDataFolder, makeDataFolder } from '../runtime/data-folder';
import { openStorage } from '../runtime/open-services';
import { messageOf, OperatorError } from '../runtime/operator-error';
import { createTeardown, type Teardown } from '../runtime/teardown';
import { proveBackup, restore } from './restore';
import { type Manifest, sizeOf, writeSnapshot } from './snapshot';

async function scratchIn(folder: string, teardown: Teardown): Promise<string> {
  const scratch = await mkdtemp(join(folder, '.haulyard-')).catch((error: unknown) => {
    throw new OperatorError(`Can't write in ${folder}: ${messageOf(error)}.`);
  });
  teardown.add(() => rm(scratch, { recursive: true, force: true }));
  return scratch;
}

const contentsOf = (manifest: Manifest): string =>
  `companies: ${manifest.companies}, files: ${Object.keys(manifest.parts).length - 1}, ${(sizeOf(manifest) / 1e6).toFixed(1)} MB`;

export async function backUpTo(file: string): Promise<void> {
  if (existsSync(file)) throw new OperatorError(`${file} already exists. Give the backup a new name.`);
  const teardown = createTeardown();
  try {
    const scratch = await scratchIn(dirname(resolve(file)), teardown);
    const storage = await openStorage(readConfig(), teardown);
    if ((await pendingMigrations(storage.allCompanies)).fresh)
      throw new OperatorError('There is nothing to back up. Check HAULYARD_DATA and DATABASE_URL.');
    const [folder, draft] = [join(scratch, 'backup'), join(scratch, 'backup.tar')];
    const manifest = await writeSnapshot(storage, folder);
    await tar.create({ file: draft, cwd: folder, portable: true, mode: 0o600 }, ['.']);
    await rename(draft, file);
    console.log(`Backed up to ${file} (${contentsOf(manifest)}).`);
    console.error('It does not hold the secret key. Keep a copy of that somewhere else.');
  } finally {
    await teardown.run();
  }
}

/** `source` is a file made by `haulyard backup`, or one of the nightly folders. */
export async function restoreFrom(source: string): Promise<void> {
  const config = readConfig();
  const teardown = createTeardown();
  try {
    if (!existsSync(source)) throw new OperatorError(`There is no backup at ${source}.`);
    await makeDataFolder(config.dataFolder);
    const folder = (await stat(source)).isDirectory() ? source : await scratchIn(config.dataFolder, teardown);
    console.error('Checking the backup…');
    if (folder !== source) {
      const isPlain: tar.TarOptionsWithAliases['filter'] = (_path, entry) =>
        'type' in entry && entry.type === 'File';
      await tar
        .extract({ file: source, cwd: folder, strict: true, filter: isPlain })
        .catch((error: unknown) => {
          throw new OperatorError(`This is not a whole Haulyard backup (${messageOf(error)}).`);
        });
    }
    const manifest = await proveBackup(folder);

    if (!config.databaseUrl) teardown.add(await lockDataFolder(config.dataFolder));
    console.error('Restoring…');
    const storage = await openStorage(config, teardown);
    const replaced = await restore(storage, folder, manifest, await scratchIn(config.dataFolder, teardown));
    console.log(`Restored the backup of ${manifest.madeAt} (${contentsOf(manifest)}).`);
    if (replaced) console.log(`What was there before is kept in ${replaced}.`);
  } catch (error) {
    throw new OperatorError(`${messageOf(error)} Nothing was changed.`);
  } finally {
    await teardown.run();
  }
}
