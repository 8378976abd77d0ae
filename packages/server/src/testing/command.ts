import { type ChildProcess, execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { shipped } from '../paths';
import type { Variables } from '../runtime/config';

/** The checkout's build, unless HAULYARD_COMMAND names an installed one. */
export const HAULYARD = process.env.HAULYARD_COMMAND ?? shipped('packages/server/dist/haulyard.js');

// Nothing of the developer's own settings reaches the command.
const environment = (variables: Variables) => ({
  PATH: process.env.PATH,
  HOME: process.env.HOME,
  CI: process.env.CI,
  ...variables,
});

/** Runs the built command to its end. */
export function haulyard(args: string[], variables: Variables = {}) {
  return new Promise<{ status: number; stdout: string; stderr: string }>((resolve) => {
    execFile(
      process.execPath,
      [HAULYARD, ...args],
      { env: environment(variables), maxBuffer: 1 << 28 },
      (error, stdout, stderr) => resolve({ status: error ? Number(error.code ?? 1) : 0, stdout, stderr }),
    );
  });
}

export interface RunningServer {
  url: string;
  process: ChildProcess;
  stop(signal?: NodeJS.Signals): Promise<void>;
}

/** Starts the built server as a process, and waits for it to print its address. */
export async function spawnServer(variables: Variables, args = ['start']): Promise<RunningServer> {
  const child = spawn(process.execPath, [HAULYARD, ...args], {
    env: environment({ PORT: '0', ...variables }),
  });
  const exited = once(child, 'exit');
  let complaints = '';
  child.stderr.on('data', (chunk) => {
    complaints += chunk;
    if (String(chunk).includes('"level":50')) process.stderr.write(chunk);
  });
  for await (const line of createInterface(child.stdout)) {
    const url = /running (?:at|for) (\S+)/.exec(line)?.[1];
    if (!url) continue;
    child.stdout.resume();
    return {
      url,
      process: child,
      stop: async (signal = 'SIGINT') => void (child.kill(signal), await exited),
    };
  }
  await exited;
  throw new Error(`The server did not start:\n${complaints}`);
}
