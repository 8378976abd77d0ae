// Brings a checkout up to date: installs its packages and builds what has changed. It must run before any is installed.
import { spawnSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const root = fileURLToPath(new URL('..', import.meta.url));

const NOT_SOURCE = /^(node_modules|dist|ios|android|\..*)$|\.test\.tsx?$/;

/** Each package that is built, with the packages whose source goes into it. */
const BUILDS = {
  geo: ['geo'],
  server: ['core', 'geo', 'server'],
  app: ['core', 'app'],
  track: ['core', 'track'],
};

/** Runs a program in the checkout, and exits if it fails. Its output is progress, so it goes to stderr. */
export function run(program, args, options = {}) {
  const { status, error } = spawnSync(program, args, {
    cwd: root,
    stdio: ['inherit', process.stderr, 'inherit'],
    ...options,
  });
  if (error) console.error(error.message);
  if (status !== 0) process.exit(status ?? 1);
}

function digest(paths, hash = createHash('sha256')) {
  for (const path of paths) {
    const full = join(root, path);
    if (statSync(full).isFile()) hash.update(path).update(readFileSync(full));
    else
      digest(
        readdirSync(full)
          .filter((name) => !NOT_SOURCE.test(name))
          .map((name) => join(path, name)),
        hash,
      );
  }
  return hash;
}

/** What the command needs when it serves no pages. */
export const HEADLESS = ['geo', 'server'];

export function install() {
  // npm writes this record of what it installed last, so an older one means that the lock file has changed since.
  const installed = statSync(join(root, 'node_modules/.package-lock.json'), { throwIfNoEntry: false });
  if (installed && installed.mtimeMs >= statSync(join(root, 'package-lock.json')).mtimeMs) return;
  console.error('Installing packages…');
  run('npm', [
    ...(installed ? ['install', '--no-save'] : ['ci']),
    '--include=dev',
    '--ignore-scripts',
    '--loglevel=error',
  ]);
}

export function build(names = Object.keys(BUILDS)) {
  mkdirSync(join(root, '.cache'), { recursive: true });
  for (const name of names) {
    const stamp = join(root, '.cache', `${name}.built`);
    const sources = digest(['package-lock.json', ...BUILDS[name].map((one) => `packages/${one}`)]).digest(
      'hex',
    );
    const built =
      existsSync(join(root, 'packages', name, 'dist')) && existsSync(stamp) && readFileSync(stamp, 'utf8');
    if (built === sources) continue;
    console.error(`Building the ${name}…`);
    rmSync(stamp, { force: true });
    run('npm', ['run', '-s', 'build', '--if-present', '-w', `packages/${name}`]);
    writeFileSync(stamp, sources);
  }
}
