import { spawn } from 'node:child_process';
import { existsSync } from 'node:fs';
import { mkdir } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { availableParallelism } from 'node:os';
import { dirname, join } from 'node:path';
import { MapInputError } from '../map-input-error';
import { valhallaConfig } from './valhalla-config';

const PACKAGE = '@valhallajs/valhallajs';
const requirePackage = createRequire(import.meta.url);

/** The calls we make. They run on Node's thread pool, and reject when there is no route. */
export interface Valhalla {
  route(request: object): Promise<{
    routes: { distance: number; duration: number; geometry: { coordinates: [number, number][] } }[];
  }>;
  matrix(
    request: object,
  ): Promise<{ sources_to_targets: { distances: (number | null)[][]; durations: (number | null)[][] } }>;
  locate(request: object): Promise<{ edges: unknown[] | null }[]>;
}

/** The package is optional, and has programs for Linux and Apple silicon only. */
function builderPath(): string | undefined {
  try {
    const path = join(
      dirname(requirePackage.resolve(PACKAGE)),
      process.platform,
      process.arch,
      'valhalla_build_tiles',
    );
    return existsSync(path) ? path : undefined;
  } catch {
    return undefined;
  }
}

export function openValhalla(graphFolder: string): Valhalla | undefined {
  if (!existsSync(graphFolder) || !builderPath()) return undefined;
  const { Actor } = requirePackage(PACKAGE) as { Actor: new (config: object) => Valhalla };
  return new Actor(valhallaConfig(graphFolder));
}

/** Builds the road graph in a child process, since the builder aborts on what it dislikes. False without Valhalla. */
export async function buildGraph(
  roadsFile: string,
  graphFolder: string,
  signal: AbortSignal,
): Promise<boolean> {
  const builder = builderPath();
  if (!builder) return false;
  await mkdir(graphFolder);
  const config = { ...valhallaConfig(graphFolder), logging: { type: 'std_err', color: false } };
  const threads = String(Math.min(4, Math.max(1, availableParallelism() - 1)));
  const child = spawn(
    builder,
    ['--inline-config', JSON.stringify(config), '--concurrency', threads, roadsFile],
    {
      cwd: graphFolder,
      stdio: ['ignore', 'ignore', 'pipe'],
      signal,
    },
  );
  let log = '';
  child.stderr.on('data', (text: Buffer) => (log = (log + text.toString()).slice(-2000)));
  child.on('error', (error) => (log += `\n${error.message}`));
  const code = await new Promise((resolve) => child.on('close', resolve));
  if (code !== 0)
    throw new MapInputError(`The road network could not be built: ${log.trim().split('\n').at(-1)}`);
  return true;
}
