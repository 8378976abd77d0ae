import { randomBytes } from 'node:crypto';
import { mkdir, readdir, rename, rm, stat, writeFile } from 'node:fs/promises';
import { basename, join, resolve } from 'node:path';
import { MapInputError } from '../map-input-error';
import { buildRegion, type BuildOptions } from './build-region';
import { download } from './download';
import { CURRENT_FILE, currentRegionInfo, type RegionInfo } from './region-folder';

const ABANDONED_MS = 24 * 60 * 60 * 1000;

export interface ImportOptions extends BuildOptions {
  /** The path or http(s) address of an .osm.pbf file. */
  source: string;
  mapsFolder: string;
  /** By default, the file's name. */
  name?: string;
  sample?: boolean;
}

/**
 * Builds a region beside the one in use and swaps it in with one rename, so readers see the old map or the new one and a
 * failure changes nothing. Imports may run at once: the last to finish wins.
 */
export async function importRegion({
  source,
  mapsFolder,
  name,
  sample = false,
  ...options
}: ImportOptions): Promise<RegionInfo> {
  const isUrl = /^https?:\/\//i.test(source);
  for (const path of [isUrl ? undefined : source, options.addressFile]) {
    if (path !== undefined && !(await stat(path).catch(() => undefined))?.isFile())
      throw new MapInputError(`There is no file at ${path}.`);
  }
  const id = randomBytes(6).toString('hex');
  const building = resolve(mapsFolder, `building-${id}`);
  await mkdir(building, { recursive: true });
  try {
    const file = isUrl ? join(building, 'download.osm.pbf') : source;
    if (isUrl) await download(source, file, (share) => options.onProgress?.('download', share));
    const built = await buildRegion(file, building, options);
    if (isUrl) await rm(file);

    const previous = currentRegionInfo(mapsFolder);
    const fileName = name ?? basename(isUrl ? new URL(source).pathname : source);
    const info = {
      id,
      name: fileName.replace(/(-latest)?(\.osm)?\.pbf$/i, ''),
      sample,
      importedAt: new Date().toISOString(),
      ...built,
    };
    await writeFile(join(building, CURRENT_FILE), JSON.stringify(info));
    await rename(building, join(mapsFolder, id));
    await rename(join(mapsFolder, id, CURRENT_FILE), join(mapsFolder, CURRENT_FILE));
    await removeOldBuilds(mapsFolder, previous);
    return info;
  } finally {
    await rm(building, { recursive: true, force: true });
  }
}

/** The previous build stays, because a running server may be in the middle of a route on it. */
async function removeOldBuilds(mapsFolder: string, previous: RegionInfo | undefined): Promise<void> {
  for (const name of await readdir(mapsFolder)) {
    const isBuild = /^[0-9a-f]{12}$/.test(name);
    if (
      !(isBuild || name.startsWith('building-')) ||
      name === previous?.id ||
      name === currentRegionInfo(mapsFolder)?.id
    )
      continue;
    const path = join(mapsFolder, name);
    const changedAt = (await stat(path).catch(() => undefined))?.mtimeMs ?? Infinity;
    const cutoff = isBuild ? Date.parse(previous?.importedAt ?? '') : Date.now() - ABANDONED_MS;
    if (changedAt < cutoff) await rm(path, { recursive: true, force: true });
  }
}
