import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import lockfile from 'proper-lockfile';
import type { Stop } from './feature';
import { messageOf, OperatorError } from './operator-error';

const STALE_MS = 5000;

export async function makeDataFolder(folder: string): Promise<void> {
  await mkdir(folder, { recursive: true, mode: 0o700 }).catch((error: unknown) => {
    throw new OperatorError(`Can't make the data folder: ${messageOf(error)}. Set HAULYARD_DATA to another.`);
  });
}

/** Keeps a second server off the folder. It waits out the lock of one that was killed. */
export async function lockDataFolder(folder: string): Promise<Stop> {
  try {
    return await lockfile.lock(folder, {
      lockfilePath: join(folder, 'running.lock'),
      stale: STALE_MS,
      update: 1000,
      retries: { retries: STALE_MS / 500 + 2, factor: 1, minTimeout: 500 },
      // A laptop that slept has missed its updates, but still runs the only server.
      onCompromised: () => {},
    });
  } catch {
    throw new OperatorError(
      `Haulyard is already running on the data folder ${folder}. Stop it first, or set HAULYARD_DATA to another folder.`,
    );
  }
}
