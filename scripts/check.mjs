// Runs Jest (`unit`), the browser tests (`e2e`), both and the phone bundles (`all`), or the benchmarks (`bench`).
import { spawn } from 'node:child_process';
import { constants, setPriority } from 'node:os';
import { build, HEADLESS, install, root, run } from './prepare.mjs';

const [what, ...args] = process.argv.slice(2);
const npx = (...command) => run('npx', ['--no', '--', ...command, ...args], { stdio: 'inherit' });

/** The bundles take minutes, so they are made in the time that the tests leave idle. */
function checkPhoneBundles() {
  const child = spawn(process.execPath, ['packages/app/check-native.mjs'], { cwd: root, stdio: 'inherit' });
  setPriority(child.pid, constants.priority.PRIORITY_LOW);
  child.on('exit', (status) => (process.exitCode = status ?? 1));
  process.on('exit', () => child.kill());
}

install();
build(what === 'unit' ? HEADLESS : undefined);
if (what === 'all') checkPhoneBundles();
if (what === 'unit' || what === 'all') npx('jest');
if (what === 'e2e' || what === 'all') npx('playwright', 'test');
if (what === 'bench') npx('tsx', 'bench/run.ts');
