import { execFileSync } from 'node:child_process';
import { readdirSync } from 'node:fs';
import { shipped } from '../paths';

test('the npm package holds the whole command, its migrations and the sample town', () => {
  const listing = execFileSync('npm', ['pack', '--dry-run', '--json', '--ignore-scripts'], {
    cwd: shipped(''),
    stdio: 'pipe',
  });
  const packed = JSON.parse(String(listing))[0].files.map(({ path }) => path);
  const needed = ['server/dist', 'server/migrations', 'geo/dist'].flatMap((folder) =>
    readdirSync(shipped(`packages/${folder}`)).map((name) => `packages/${folder}/${name}`),
  );
  expect(packed).toEqual(expect.arrayContaining([...needed, expect.stringMatching(/\.osm\.pbf$/)]));
});
