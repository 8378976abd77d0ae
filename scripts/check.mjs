// Runs Jest (`unit`), the browser tests (`e2e`), both and the phone bundles (`all`), or the benchmarks (`bench`).
import { build, HEADLESS, install, run } from './prepare.mjs';

const [what, ...args] = process.argv.slice(2);
const npx = (...command) => run('npx', ['--no', '--', ...command, ...args], { stdio: 'inherit' });

install();
build(what === 'unit' ? HEADLESS : undefined);
if (what === 'unit' || what === 'all') npx('jest');
if (what === 'e2e' || what === 'all') npx('playwright', 'test');
if (what === 'all') run('npm', ['run', '-s', 'native', '-w', 'packages/app'], { stdio: 'inherit' });
if (what === 'bench') npx('tsx', 'bench/run.ts');
