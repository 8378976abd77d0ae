import { mkdir, mkdtemp, readdir, rename, rm, stat } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import type { Backup, BackupReason } from '@haulyard/core/backups/api';
import { z } from 'zod';
import { type Config, readVariables } from '../runtime/config';
import type { Storage } from '../runtime/services';
import { readManifest, sizeOf, writeSnapshot } from './snapshot';

const DAY_MS = 86_400_000;
const ALWAYS_KEPT = 3;
const UNFINISHED = 'unfinished-';

const Settings = z.object({
  HAULYARD_BACKUPS: z.string().optional(),
  HAULYARD_BACKUP_DAYS: z.coerce.number('must be a number of days').int().min(0).default(14),
});

export function backupSettings({ variables, dataFolder }: Config): { folder: string; keptDays: number } {
  const settings = readVariables(Settings, variables);
  return {
    folder: resolve(settings.HAULYARD_BACKUPS ?? join(dataFolder, 'backups')),
    keptDays: settings.HAULYARD_BACKUP_DAYS,
  };
}

/** The whole backups in the backup folder, the newest first. */
export async function keptBackups(config: Config): Promise<Backup[]> {
  const { folder } = backupSettings(config);
  const backups: Backup[] = [];
  for (const name of await readdir(folder).catch(() => [])) {
    const reason = /^[\dT.-]+Z-(\w+)$/.exec(name)?.[1] as BackupReason | undefined;
    const manifest = reason && (await readManifest(join(folder, name)).catch(() => undefined));
    if (manifest)
      backups.push({ name, reason, madeAt: manifest.madeAt, bytes: sizeOf(manifest), error: null });
  }
  return backups.sort((a, b) => b.name.localeCompare(a.name));
}

/** Adds a backup to the backup folder, and gives its path. */
export async function keepBackup(storage: Storage, reason: BackupReason): Promise<string> {
  const { folder } = backupSettings(storage.config);
  const [newest] = await keptBackups(storage.config);
  await mkdir(folder, { recursive: true, mode: 0o700 });
  const draft = await mkdtemp(join(folder, UNFINISHED));
  try {
    const { madeAt } = await writeSnapshot(storage, draft, newest && join(folder, newest.name));
    const path = join(folder, `${madeAt.replaceAll(':', '-')}-${reason}`);
    await rename(draft, path);
    return path;
  } finally {
    await rm(draft, { recursive: true, force: true });
  }
}

export async function removeOldBackups({ config, clock }: Storage): Promise<void> {
  const { folder, keptDays } = backupSettings(config);
  const old = (await keptBackups(config))
    .slice(ALWAYS_KEPT)
    .filter(({ madeAt }) => Date.parse(madeAt) < +clock.now() - keptDays * DAY_MS)
    .map(({ name }) => name);
  for (const name of await readdir(folder)) {
    if (name.startsWith(UNFINISHED) && (await stat(join(folder, name))).mtimeMs < Date.now() - DAY_MS)
      old.push(name);
  }
  for (const name of old) await rm(join(folder, name), { recursive: true });
}
