// Runs every step of a phone build that needs no SDK: autolinking, codegen, Metro and the Hermes compiler.
import { execFileSync } from 'node:child_process';
import { existsSync, mkdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

const app = fileURLToPath(new URL('.', import.meta.url));
const modules = join(app, '../../node_modules');
const out = join(app, '../../.cache/native');
const PLATFORMS = ['ios', 'android'];

const run = (program, args) =>
  execFileSync(program, args, { cwd: app, encoding: 'utf8', maxBuffer: 2 ** 26, stdio: 'pipe' });
const reactNative = (...args) => run(process.execPath, [join(modules, 'react-native/cli.js'), ...args]);

rmSync(out, { recursive: true, force: true });
mkdirSync(out, { recursive: true });

const linked = JSON.parse(reactNative('config')).dependencies;
const { dependencies } = JSON.parse(readFileSync(join(app, 'package.json'), 'utf8'));
for (const platform of PLATFORMS) {
  const native = Object.keys(dependencies).filter((name) => existsSync(join(modules, name, 'android')));
  const missed = native.filter((name) => !linked[name]?.platforms[platform]);
  if (missed.length > 0) throw new Error(`Autolinking for ${platform} misses ${missed.join(', ')}.`);

  reactNative('codegen', '--platform', platform, '--outputPath', join(out, platform));

  const bundle = join(out, `${platform}.js`);
  reactNative(
    'bundle',
    '--platform',
    platform,
    '--dev',
    'false',
    '--entry-file',
    'index.js',
    '--bundle-output',
    bundle,
    // Release builds leave minifying to Hermes.
    '--minify',
    'false',
  );
  const hermesc = join(
    modules,
    'hermes-compiler/hermesc',
    process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
    'hermesc',
  );
  run(hermesc, ['-w', '-O', '-emit-binary', '-out', `${bundle}.hbc`, bundle]);
  const megabytes = (statSync(`${bundle}.hbc`).size / 1e6).toFixed(1);
  console.log(`${platform}: ${native.length} native libraries linked, ${megabytes} MB of Hermes bytecode`);
}
