import { existsSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import type { RegionUpload } from '@haulyard/core/maps/api';

const STATE_FILE = 'upload.json';

/** In a file beside the maps, because the import is a process of its own. */
export function saveUploadState(mapsFolder: string, upload: RegionUpload, pid: number = process.pid): void {
  const path = join(mapsFolder, STATE_FILE);
  writeFileSync(`${path}.${process.pid}`, JSON.stringify({ upload, pid }));
  renameSync(`${path}.${process.pid}`, path);
}

export function uploadState(mapsFolder: string): RegionUpload | null {
  const path = join(mapsFolder, STATE_FILE);
  if (!existsSync(path)) return null;
  const { upload, pid } = JSON.parse(readFileSync(path, 'utf8')) as { upload: RegionUpload; pid: number };
  if (upload.state !== 'building' || isRunning(pid)) return upload;
  return {
    state: 'failed',
    reason: 'The import stopped part way, perhaps for lack of memory. Try again, or keep a smaller area.',
  };
}

function isRunning(pid: number): boolean {
  try {
    return process.kill(pid, 0);
  } catch {
    return false;
  }
}
