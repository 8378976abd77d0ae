import { readFileSync } from 'node:fs';
import { mapsApi } from '@haulyard/core/maps/api';
import { mapFile, scratchFolder } from '@haulyard/geo/testing/small-map';
import { haulyard } from '../testing/command';
import { eventually } from '../testing/eventually';
import { anonymous, emptyHauler } from '../testing/hauler';
import { serverForFile } from '../testing/server';

const server = serverForFile();
const elmStreet = () => mapFile([[{ highway: 'residential', name: 'Elm Street' }, [10, 50], [10.01, 50]]]);

test('the style names tiles and glyphs that this server serves', async () => {
  const style = JSON.parse(await (await anonymous(server)(mapsApi.style, { theme: 'dark' })).text());
  expect(style.sources.map.attribution).toContain('Sample');
  const tile = await fetch(style.sources.map.tiles[0].replace('{z}/{x}/{y}', '14/4112/6214'));
  expect(await tile.text()).toContain('Quarry Rd');
  const glyphs = await fetch(style.glyphs.replace('{fontstack}/{range}', 'Noto Sans Bold/0-255'));
  expect(await glyphs.text()).toContain('Noto Sans Bold');
});

test("the operator's upload replaces the map, and a foreign file leaves it working", async () => {
  const { call } = (await emptyHauler(server)).admin;
  const outcomeOf = async (body) => {
    await call(mapsApi.upload, { name: 'elm.osm.pbf' }, { body });
    await eventually(async () => expect((await call(mapsApi.region, {})).upload.state).not.toBe('building'));
    return (await call(mapsApi.region, {})).upload;
  };
  const first = async (q) => (await call(mapsApi.geocode, { q })).results[0]?.label;

  expect((await outcomeOf(Buffer.from('name,age\n'))).reason).toContain('not an OpenStreetMap extract');
  expect(await first('120 Quarry Road')).toBe('120 Quarry Rd, Springfield');
  expect(await outcomeOf(readFileSync(elmStreet()))).toEqual({ state: 'done' });
  await eventually(async () => expect(await first('elm')).toBe('Elm Street'));
});

test('the map commands need no database, and name what is wrong with their input', async () => {
  const variables = { HAULYARD_DATA: scratchFolder() };
  const run = (...args) => haulyard(args, variables);
  expect(JSON.parse((await run('route', '-89.64,39.80', '-89.66,39.79')).stdout).source).toBe('road');
  expect((await run('region', 'add', elmStreet())).stdout).toContain('Added town');
  expect(JSON.parse((await run('route', '-89.64,39.80', '-89.66,39.79')).stdout).source).toBe('straightLine');
  expect((await run('geocode', 'elm st', 'zzz')).stdout).toMatch(
    /^\{"results":\[\{"label":"Elm Street".*\n\{"results":\[\]\}\n$/,
  );
  expect(await run('route', '39.8', '1,2')).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('not a longitude and latitude'),
  });
  expect((await run('region', 'add', elmStreet(), '--clip', '11,50,10,51')).stderr).toContain(
    'west, south, east and north',
  );
});
