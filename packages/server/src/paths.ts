import { fileURLToPath } from 'node:url';

// This file and the bundle that holds it lie equally deep, so the same path finds the root from both.
const root = new URL('../../../', import.meta.url);

/** A file that ships with Haulyard, by its path from the package's root. */
export function shipped(path: string): string {
  return fileURLToPath(new URL(path, root));
}

/** The built form of `NAME.worker.ts`, to run as a thread or a child process. */
export function workerScript(name: string): string {
  return shipped(`packages/server/dist/${name}.worker.js`);
}
