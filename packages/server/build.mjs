// Bundles the command and its workers with our own packages. Everything from npm stays an import.
import { readdirSync, readFileSync, rmSync } from 'node:fs';
import { basename } from 'node:path';
import { build } from 'esbuild';

const { dependencies, optionalDependencies } = JSON.parse(readFileSync('../../package.json', 'utf8'));
const workers = readdirSync('src', { recursive: true }).filter((path) => path.endsWith('.worker.ts'));

rmSync('dist', { recursive: true, force: true });
await build({
  entryPoints: ['haulyard.ts', ...workers].map((path) => ({ in: `src/${path}`, out: basename(path, '.ts') })),
  outdir: 'dist',
  bundle: true,
  splitting: true,
  format: 'esm',
  platform: 'node',
  target: 'node20',
  external: Object.keys({ ...dependencies, ...optionalDependencies }),
  logLevel: 'warning',
});
