import { execFileSync } from 'node:child_process';
import { readdirSync, statSync } from 'node:fs';
import { shipped } from '../paths';

test('the npm package holds the whole command, its migrations and the sample town', () => {
  const listing = execFileSync('npm', ['pack', '--dry-run', '--json', '--ignore-scripts'], {
    cwd: shipped(''),
    stdio: 'pipe',
  });
  const packed = JSON.parse(String(listing))[0].files.map(({ path }) => path);
  const needed = ['packages/server/dist', 'packages/server/migrations', 'packages/geo/dist']
    .flatMap((folder) => readdirSync(shipped(folder), { recursive: true }).map((name) => `${folder}/${name}`))
    .filter((path) => statSync(shipped(path)).isFile());
  expect(packed).toEqual(expect.arrayContaining([...needed, expect.stringMatching(/\.osm\.pbf$/)]));
}, 180_000);
